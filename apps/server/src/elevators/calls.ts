import { problems } from '@smart-community/core/api/problem';
import { deadlineOf, refusalFor } from '@smart-community/core/doors/outcomes';
import { elevatorApi, elevatorProblems, type ElevatorCall } from '@smart-community/core/elevators/api';
import { directionsAt } from '@smart-community/core/elevators/floors';
import { MINUTE, toIso } from '@smart-community/core/time';
import { EventEmitter } from 'node:events';
import type { Caller } from '../platform/caller';
import type { Row } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { floorsOf, getElevator, inNameOrder, mayCall, presentElevator, selectElevators } from './queries';

const CALLS_PER_PERSON: RateLimit = { max: 12, per: MINUTE };

type CallRow = Row<'elevatorCalls'>;

declare module '../platform/cluster' {
  interface ClusterMessages {
    elevatorAnswered: { callId: string };
  }
}

/** Success is only ever the controller's own word. */
function presentCall({
  id,
  elevatorId,
  floor,
  direction,
  status,
  carFloor,
  createdAt,
}: CallRow): ElevatorCall {
  if (status === 'refused') throw elevatorProblems.refused();
  if (status === 'waiting' || status === 'taken' || status === 'no_response') throw elevatorProblems.silent();
  return { id, elevatorId, floor, direction, status, carFloor, at: toIso(createdAt) };
}

export function addCallRoutes({ router, store, clock, limiter, gateways, cluster }: Server): void {
  const answers = new EventEmitter().setMaxListeners(0);
  cluster.on('elevatorAnswered', ({ callId }) => void answers.emit(callId));

  function findCall({ communityId, userId }: Caller, id: string): Promise<CallRow | undefined> {
    return store.read
      .selectFrom('elevatorCalls')
      .selectAll()
      .where(where => where.and({ id, communityId, userId }))
      .executeTakeFirst();
  }

  /** The call once its gateway has reported, or as it stands at the deadline. */
  async function outcomeOf(caller: Caller, { id, deadline }: CallRow): Promise<CallRow | undefined> {
    let wake = (): void => {};
    const woken = new Promise<void>(resolve => (wake = resolve));
    const timer = setTimeout(wake, deadline - clock.now() + 1);
    answers.once(id, wake);
    try {
      const call = await findCall(caller, id);
      if (call?.status !== 'waiting' && call?.status !== 'taken') return call;
      await woken;
      return await findCall(caller, id);
    } finally {
      clearTimeout(timer);
      answers.off(id, wake);
    }
  }

  router.add(elevatorApi.mine, async ({ caller }) => {
    const all = await selectElevators(store.read, caller.communityId).execute();
    return {
      items: inNameOrder(all.filter(row => mayCall(caller, row))).map(row =>
        presentElevator(row, clock.now()),
      ),
      next: null,
    };
  });

  router.add(
    elevatorApi.call,
    async ({ caller, params, body: { floor, direction, requestId, tappedAt } }) => {
      const { communityId, userId } = caller;
      const now = clock.now();
      limiter.spend(CALLS_PER_PERSON, userId);
      const elevator = await getElevator(store.read, communityId, params.id);
      if (!mayCall(caller, elevator)) throw elevatorProblems.noRight();
      if (!directionsAt(floorsOf(elevator), floor).includes(direction)) throw elevatorProblems.noButton();

      const id = idOfNew('elevator call', caller, requestId);
      const deadline = deadlineOf(tappedAt ?? now, now);
      if (deadline !== null) {
        const { gatewayId } = elevator;
        const call = {
          id,
          communityId,
          userId,
          gatewayId,
          elevatorId: elevator.id,
          floor,
          direction,
          deadline,
        };
        await store.write(tx =>
          tx
            .insertInto('elevatorCalls')
            .values({ ...call, status: 'waiting', createdAt: now })
            .onConflict(conflict => conflict.doNothing())
            .execute(),
        );
        gateways.send(gatewayId, 'elevators:waiting', null);
      }

      const first = await findCall(caller, id);
      if (!first && deadline === null) throw refusalFor('stale_tap', { serverTime: toIso(clock.now()) });
      if (first?.elevatorId !== elevator.id || first.floor !== floor || first.direction !== direction)
        throw elevatorProblems.requestReused();
      return presentCall((await outcomeOf(caller, first)) ?? first);
    },
  );

  router.add(elevatorApi.progress, async ({ caller, params }) => {
    const call = await findCall(caller, params.id);
    if (!call) throw problems.notFound();
    return presentCall(call);
  });
}
