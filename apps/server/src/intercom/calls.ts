import { problems } from '@smart-community/core/api/problem';
import { callApi, callProblems } from '@smart-community/core/intercom/calls';
import { LONGEST_CALL, statusAt } from '@smart-community/core/intercom/status';
import type { Part } from '@smart-community/core/streams/protocol';
import { MINUTE } from '@smart-community/core/time';
import { findDoorToOpen } from '../doors/queries';
import { unlockDoor } from '../doors/unlock';
import { holdMembership } from '../people/hold-membership';
import { homeOf, type Caller } from '../platform/caller';
import { takeTurn, type Db } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { stewardOf } from '../steward/assignments';
import { linkTo } from '../streams/tickets';
import { isRung, partIn, presentCall, selectCalls, type NamedCall } from './queries';
import { announceEnd, endCalls, ring } from './ringing';

const STEWARD_CALLS_PER_PERSON: RateLimit = { max: 5, per: 10 * MINUTE };

function findCall(db: Db, { communityId }: Caller, id: string): Promise<NamedCall | undefined> {
  return selectCalls(db)
    .where('intercomCalls.communityId', '=', communityId)
    .where('intercomCalls.id', '=', id)
    .executeTakeFirst();
}

async function getCall(db: Db, caller: Caller, id: string): Promise<NamedCall> {
  const call = await findCall(db, caller, id);
  if (!call || !(isRung(caller, call) || call.callerId === caller.userId)) throw problems.notFound();
  return call;
}

function requirePart(call: NamedCall, caller: Caller, now: number): Part {
  const part = partIn(call, caller, now);
  if (part) return part;
  throw statusAt(call, now) === 'answered' ? callProblems.taken() : callProblems.over();
}

export function addCallRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(callApi.callSteward, ({ caller, body }) => {
    const { communityId, userId, sessionId } = caller;
    const { unitId, membershipId } = homeOf(caller, body.unitId);
    const id = idOfNew('call', caller, body.requestId);
    return store.write(async tx => {
      await holdMembership(tx, membershipId);
      const repeated = await findCall(tx, caller, id);
      if (repeated) return presentCall(repeated, caller, tx.now);
      const steward = await stewardOf(tx, unitId, tx.now);
      if (!steward || steward.userId === userId) throw callProblems.noSteward();
      limiter.spend(STEWARD_CALLS_PER_PERSON, userId);
      const { id: lineId } = await tx
        .selectFrom('memberships')
        .select('id')
        .where(where => where.and({ communityId, userId: steward.userId, role: 'staff', status: 'active' }))
        .executeTakeFirstOrThrow(callProblems.noSteward);
      await endCalls(server, tx, call => call('callerId', '=', userId));
      const ends = { lineId, unitId, callerId: userId, callerSession: sessionId, stewardId: steward.userId };
      return presentCall(
        await ring(server, tx, { id, communityId, kind: 'steward', ...ends }),
        caller,
        tx.now,
      );
    });
  });

  router.add(callApi.link, async ({ caller, params }) => {
    const call = await getCall(store.read, caller, params.id);
    requirePart(call, caller, clock.now());
    return linkTo(server, 'roomId', call.roomId, { sessionId: caller.sessionId });
  });

  router.add(callApi.answer, ({ caller, params }) =>
    store.write(async tx => {
      await takeTurn(tx, 'intercomCalls', params.id);
      const call = await getCall(tx, caller, params.id);
      const part = requirePart(call, caller, tx.now);
      if (part === 'serve') throw callProblems.notToYou();
      if (part === 'watch') {
        const { userId: answeredBy, sessionId: answeredSession } = caller;
        const answer = {
          status: 'answered' as const,
          answeredBy,
          answeredSession,
          endsAt: tx.now + LONGEST_CALL,
        };
        await tx.updateTable('intercomCalls').set(answer).where('id', '=', call.id).execute();
        announceEnd(server, tx, { ...call, ...answer });
      }
      return presentCall(await getCall(tx, caller, call.id), caller, tx.now);
    }),
  );

  router.add(callApi.open, async ({ caller, params, body }) => {
    const call = await getCall(store.read, caller, params.id);
    const now = clock.now();
    if (statusAt(call, now) === 'answered') requirePart(call, caller, now);
    const door = call.doorId && (await findDoorToOpen(store.read, call.doorId));
    if (!door) throw callProblems.noDoor();
    const refusal = partIn(call, caller, now) ? undefined : 'call_over';
    await unlockDoor(server, caller, door, { ...body, method: 'intercom', refusal });
    await store.write(tx =>
      tx.updateTable('intercomCalls').set({ doorOpened: 1 }).where('id', '=', call.id).execute(),
    );
    return { result: 'ok' };
  });

  router.add(callApi.hangUp, ({ caller, params }) =>
    store.write(async tx => {
      await takeTurn(tx, 'intercomCalls', params.id);
      const call = await getCall(tx, caller, params.id);
      // A phone that was too late to answer must not end the call of the one that did.
      const part = partIn(call, caller, tx.now);
      if (part) await endCalls(server, tx, row => row('id', '=', call.id), part !== 'serve');
      return {};
    }),
  );
}
