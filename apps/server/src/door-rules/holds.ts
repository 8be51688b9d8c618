import { problems } from '@smart-community/core/api/problem';
import { accessGroups } from '@smart-community/core/doors/access';
import { refusalFor } from '@smart-community/core/doors/outcomes';
import { doorRulesApi, doorRulesProblems, holdRenewalSchema } from '@smart-community/core/doors/rules';
import { permissionHolders } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import { findDoorToOpen, isOccupied } from '../doors/queries';
import { getDoor } from '../doors/registry';
import { unlockDoor } from '../doors/unlock';
import type { GatewayLink } from '../gateways/hub';
import { notify } from '../inbox/notify';
import type { Db, Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { describeRules } from './hours';

type HoldRow = Row<'doorHolds'>;
type HoldMatch = Partial<Pick<HoldRow, 'id' | 'doorId' | 'gatewayId'>>;

function announceHold({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.staff(communityId, 'doors.watch'), doorRulesApi.get);
}

async function endHolds(server: Server, tx: Tx, match: HoldMatch): Promise<HoldRow[]> {
  const ended = await tx
    .deleteFrom('doorHolds')
    .where(where => where.and(match))
    .where('endsAt', '>', tx.now)
    .returningAll()
    .execute();
  for (const { communityId } of ended) announceHold(server, tx, communityId);
  return ended;
}

/** Ends holds that cannot go on, and tells whoever counts on the door being open. */
async function breakOff(server: Server, match: HoldMatch): Promise<void> {
  const { store, clock } = server;
  // Gateways come and go far more often than doors are held, and a write costs a disk sync.
  const isAnyRunning = await store.read
    .selectFrom('doorHolds')
    .select('id')
    .where(where => where.and(match))
    .where('endsAt', '>', clock.now())
    .executeTakeFirst();
  if (!isAnyRunning) return;
  await store.write(async tx => {
    for (const { communityId, userId, doorId } of await endHolds(server, tx, match)) {
      const { name } = await tx
        .selectFrom('doors')
        .select('name')
        .where('id', '=', doorId)
        .executeTakeFirstOrThrow();
      await notify(server, tx, {
        communityId,
        userIds: [userId],
        topic: 'doors',
        title: phrase(`${name} is no longer held open`, `“${name}”已停止常开`),
        body: phrase(
          'The hold-open was interrupted, so the door locks as usual.',
          '常开已中断，门已恢复正常上锁。',
        ),
      });
    }
  });
}

/** The hold, if all that allowed it still stands: the door's gateway, nobody living behind it, and the holder's title. */
function findSoundHold(db: Db, id: string, gatewayId: string): Promise<Pick<HoldRow, 'endsAt'> | undefined> {
  return db
    .selectFrom('doorHolds')
    .innerJoin('doors', 'doors.id', 'doorHolds.doorId')
    .innerJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'doorHolds.userId')
        .onRef('memberships.communityId', '=', 'doorHolds.communityId'),
    )
    .select('doorHolds.endsAt')
    .where('doorHolds.id', '=', id)
    .where('doors.gatewayId', '=', gatewayId)
    .where(({ not }) => not(isOccupied))
    .where('memberships.status', '=', 'active')
    .where('memberships.title', 'in', permissionHolders['doors.assist'])
    .executeTakeFirst();
}

/** A gateway asks before each pulse, and forgets its holds with its connection. */
export function superviseHolds(server: Server): void {
  const { gateways, store, clock } = server;
  gateways.answer('hold:renew', holdRenewalSchema, async ({ gatewayId }, { holdId, isFailing }) => {
    const hold = !isFailing && (await findSoundHold(store.read, holdId, gatewayId));
    if (hold) return Math.max(0, hold.endsAt - clock.now());
    await breakOff(server, { id: holdId, gatewayId });
    return 0;
  });
  const forget = ({ gatewayId }: GatewayLink): Promise<void> => breakOff(server, { gatewayId });
  gateways.onDisconnect(forget);
  // A server that crashed saw no disconnection.
  gateways.onConnect(forget);
}

export function addHoldRoutes(server: Server): void {
  const { router, store, gateways } = server;

  router.add(doorRulesApi.hold, async ({ caller, params: { id: doorId }, body: { minutes, tappedAt } }) => {
    const { communityId, userId, homes } = caller;
    const door = await findDoorToOpen(store.read, doorId);
    if (door?.communityId !== communityId) throw problems.notFound();
    // The unlock refuses and logs any other occupied home, but would open the caller's own.
    if (door.occupied && homes.some(({ unitId }) => door.groups.includes(accessGroups.unit(unitId))))
      throw refusalFor('occupied_home');
    await unlockDoor(server, caller, door, { tappedAt });
    return store.write(async tx => {
      const { gatewayId } = door;
      const hold = { id: newId(), gatewayId, userId, createdAt: tx.now, endsAt: tx.now + minutes * MINUTE };
      await tx
        .insertInto('doorHolds')
        .values({ ...hold, communityId, doorId })
        .onConflict(conflict => conflict.column('doorId').doUpdateSet(hold))
        .execute();
      const rules = await describeRules(tx, communityId, doorId, tx.now);
      await audit(
        tx,
        caller,
        phrase(`Held ${rules.name} open for ${minutes} min`, `将“${rules.name}”常开 ${minutes} 分钟`),
      );
      announceHold(server, tx, communityId);
      tx.afterCommit(() => gateways.send(gatewayId, 'hold:start', { holdId: hold.id, doorId }));
      return rules;
    });
  });

  router.add(doorRulesApi.release, ({ caller, params: { id: doorId } }) =>
    store.write(async tx => {
      const { name } = await getDoor(tx, caller.communityId, doorId);
      if ((await endHolds(server, tx, { doorId })).length === 0) throw doorRulesProblems.notHeld();
      await audit(tx, caller, phrase(`Ended the hold-open of ${name}`, `结束了“${name}”的常开`));
      return describeRules(tx, caller.communityId, doorId, tx.now);
    }),
  );
}
