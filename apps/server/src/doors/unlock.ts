import { problems } from '@smart-community/core/api/problem';
import { decideAccess } from '@smart-community/core/doors/access';
import { doorApi, unlockProblems } from '@smart-community/core/doors/api';
import {
  deadlineOf,
  outcomes,
  refusalFor,
  type AccessMethod,
  type AccessReason,
} from '@smart-community/core/doors/outcomes';
import { idOfRequest } from '@smart-community/core/ids';
import { MINUTE, toIso } from '@smart-community/core/time';
import { randomUUID } from 'node:crypto';
import { callerIn, type Caller, type Person } from '../platform/caller';
import { preparedWrite } from '../platform/database/prepared';
import { flag, type Db, type Row } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { doorRightsOf, findDoorFor, type DoorToOpen } from './queries';

const UNLOCKS_PER_PERSON: RateLimit = { max: 60, per: MINUTE };
const UNLOCKS_PER_DOOR: RateLimit = { max: 600, per: MINUTE };

type EventRow = Row<'accessEvents'>;

// Only a tap that was turned back for its clock may be tried again under the same id.
const storeAttempt = preparedWrite((db, event: EventRow) => {
  const { id, communityId, doorId, userId, passId, method, result, reason, staffMaySee, at, pendingUntil } =
    event;
  const outcome = { result, reason, at, pendingUntil };
  return db
    .insertInto('accessEvents')
    .values({ id, communityId, doorId, userId, passId, method, staffMaySee, ...outcome })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(outcome)
        .where('accessEvents.reason', '=', 'stale_tap')
        .where('accessEvents.doorId', '=', doorId),
    );
});

export interface Tap {
  requestId?: string | undefined;
  tappedAt?: number | undefined;
  method?: AccessMethod;
  /** Refuses it whatever the caller's rights, and logs that. */
  refusal?: AccessReason | undefined;
}

/** Decides, stores and sends one attempt. Resolves only on the controller's acknowledgement. */
export async function unlockDoor(server: Server, caller: Caller, door: DoorToOpen, tap: Tap): Promise<void> {
  const { store, clock, limiter, attempts } = server;
  const now = clock.now();
  const decision = decideAccess(door, doorRightsOf(caller), now);
  const deadline = deadlineOf(tap.tappedAt ?? now, now);
  limiter.spend(UNLOCKS_PER_PERSON, caller.userId);
  // Refused taps do not count against the door, or strangers could use its allowance up.
  if (decision.allowed) limiter.spend(UNLOCKS_PER_DOOR, door.id);

  const refusal = decision.allowed
    ? (tap.refusal ?? (deadline === null ? 'stale_tap' : null))
    : decision.reason;
  const actsAsStaff = caller.title !== null && !(decision.allowed && decision.as === 'member');
  const event: EventRow = {
    id: tap.requestId ? idOfRequest(caller.userId, tap.requestId) : randomUUID(),
    communityId: door.communityId,
    doorId: door.id,
    userId: caller.userId,
    passId: null,
    method: tap.method ?? 'app',
    reason: refusal ?? 'no_response',
    result: outcomes[refusal ?? 'no_response'].result,
    staffMaySee: flag(door.kind !== 'home' || actsAsStaff),
    at: now,
    pendingUntil: refusal ? 0 : deadline!,
  };
  const { numAffectedRows } = await storeAttempt(store, event);

  const reason = !numAffectedRows
    ? await outcomeOfRepeat(server, event)
    : (refusal ??
      (await attempts.command(door.gatewayId, {
        attemptId: event.id,
        doorId: door.id,
        deadline: event.pendingUntil,
      })));
  if (reason !== 'opened')
    throw refusalFor(reason, reason === 'stale_tap' ? { serverTime: toIso(clock.now()) } : {});
}

async function outcomeOfRepeat({ store, attempts }: Server, repeat: EventRow): Promise<AccessReason> {
  const first = await store.read
    .selectFrom('accessEvents')
    .selectAll()
    .where('id', '=', repeat.id)
    .executeTakeFirstOrThrow();
  if (first.doorId !== repeat.doorId) throw unlockProblems.requestReused();
  return first.pendingUntil > repeat.at ? attempts.follow(first) : first.reason;
}

/** To anyone who never had a membership there, a community's doors do not exist. */
async function knowsCommunity(
  db: Db,
  { userId, vouchedBy, askedCommunityId, memberships }: Person,
  communityId: string,
): Promise<boolean> {
  if ((vouchedBy ?? communityId) !== communityId || (askedCommunityId ?? communityId) !== communityId)
    return false;
  if (memberships.some(membership => membership.communityId === communityId)) return true;
  const former = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('communityId', '=', communityId)
    .executeTakeFirst();
  return former !== undefined;
}

export function addUnlockRoute(server: Server): void {
  server.router.add(doorApi.unlock, async ({ caller, params, body }) => {
    const door = await findDoorFor(server.store.read, params.id, caller);
    if (!door || !(await knowsCommunity(server.store.read, caller, door.communityId)))
      throw problems.notFound();
    await unlockDoor(server, callerIn(caller, door.communityId), door, body);
    return { result: 'ok' };
  });
}
