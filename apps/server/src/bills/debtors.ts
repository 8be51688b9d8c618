import { billApi, owedStatuses } from '@smart-community/core/bills/api';
import { debtorOf } from '@smart-community/core/bills/debtor';
import { nextPeriod } from '@smart-community/core/bills/period';
import { groupBy } from '@smart-community/core/group-by';
import { formatCents } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { instantAt } from '@smart-community/core/time';
import { timeZoneOf } from '../communities/queries';
import { notify, notifyStaff, type Notification } from '../inbox/notify';
import { getUnit } from '../people/units';
import type { Db, Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import type { BillFacts } from './tables';

type Owed = Pick<BillFacts, 'communityId' | 'unitId' | 'occupancyId'>;
export const billViews = [billApi.list, billApi.get, billApi.total];

/** Gives the occupancy that owes for a period of any of these units. */
export async function findDebtors(
  db: Db,
  communityId: string,
  unitIds: string[],
): Promise<(unitId: string, period: string) => string | null> {
  const timezone = await timeZoneOf(db, communityId);
  const all = await db
    .selectFrom('occupancies')
    .select(['id', 'unitId', 'createdAt', 'endedAt'])
    .where('unitId', 'in', unitIds)
    .execute();
  const stays = groupBy(all, stay => stay.unitId);
  const starts = new Map<string, number>();
  const startOf = (period: string): number =>
    starts.get(period) ?? starts.set(period, instantAt(`${period}-01`, 0, timezone)).get(period)!;
  return (unitId, period) =>
    debtorOf(stays.get(unitId) ?? [], { start: startOf(period), end: startOf(nextPeriod(period)) });
}

/** Who hears of these bills: the households' owners and tenants, or for a vacant unit its owners. */
export async function payersOf(db: Db, bills: Owed[]): Promise<string[]> {
  if (bills.length === 0) return [];
  const households = bills.flatMap(({ occupancyId }) => occupancyId ?? []);
  const vacant = bills.flatMap(({ occupancyId, unitId }) => (occupancyId ? [] : unitId));
  const seats = await db
    .selectFrom('memberships')
    .select(['userId', 'status', 'role', 'tenure', 'occupancyId'])
    .where(where =>
      where.or([
        ...(households.length > 0 ? [where('occupancyId', 'in', households)] : []),
        ...(vacant.length > 0
          ? [where.and([where('unitId', 'in', vacant), where('tenure', '=', 'owner')])]
          : []),
      ]),
    )
    .execute();
  return seats
    .filter(({ status, role }) => status === 'active' && role === 'resident')
    .map(({ userId }) => userId);
}

/** Refreshes the screens of the office, and of everyone in the unit. */
export async function announceBill({ live }: Server, tx: Tx, { communityId, unitId }: Owed): Promise<void> {
  const members = await tx.selectFrom('memberships').select('userId').where('unitId', '=', unitId).execute();
  const phones = members.map(({ userId }) => rooms.user(communityId, userId));
  live.stale(tx, [...phones, rooms.staff(communityId, 'bills.manage')], ...billViews);
}

export async function namesOfDebtors(db: Db, { occupancyId }: Owed): Promise<string[]> {
  if (!occupancyId) return [];
  const residents = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select('name')
    .where(where => where.and({ occupancyId, role: 'resident' }))
    .where('name', '!=', '')
    .orderBy('memberships.id')
    .execute();
  return residents.map(({ name }) => name);
}

/** Bills that were issued while nobody had joined go to a new household, if their period is its own. */
export async function adoptBills(server: Server, tx: Tx, member: Row<'memberships'>): Promise<void> {
  const { communityId, unitId, occupancyId } = member;
  if (!unitId || !occupancyId || member.status !== 'active' || !member.livesHere) return;
  const waiting = await tx
    .selectFrom('bills')
    .select(['id', 'period'])
    .where('unitId', '=', unitId)
    .where('occupancyId', 'is', null)
    .execute();
  if (waiting.length === 0) return;
  const debtor = await findDebtors(tx, communityId, [unitId]);
  const ids = waiting.filter(({ period }) => debtor(unitId, period) === occupancyId).map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.updateTable('bills').set({ occupancyId }).where('id', 'in', ids).execute();
  await announceBill(server, tx, { communityId, unitId, occupancyId });
}

/** Tells those who leave, and the office, what is still owed. The bills stay theirs. */
export async function reportArrears(
  server: Server,
  tx: Tx,
  { id, communityId, unitId }: Row<'occupancies'>,
): Promise<void> {
  const owed = await tx
    .selectFrom('bills')
    .select('amountCents')
    .where(where => where.and({ unitId, occupancyId: id }))
    .where('status', 'in', owedStatuses)
    .execute();
  if (owed.length === 0) return;
  const total = formatCents(owed.reduce((sum, { amountCents }) => sum + amountCents, 0));
  const place = unitLabel(await getUnit(tx, communityId, unitId));
  const message: Notification = {
    communityId,
    topic: 'office',
    title: phrase('Bills are unpaid after a move-out', '迁出后仍有账单未缴'),
    body: phrase(
      `The household that left ${place.en} still owes ${total}.`,
      `${place.zh} 的迁出住户尚欠 ${total}。`,
    ),
  };
  const leavers = await tx
    .selectFrom('memberships')
    .select('userId')
    .where(where => where.and({ occupancyId: id, role: 'resident' }))
    .where(where =>
      where.or([where('endsAt', '=', tx.now), where('tenure', '=', 'owner').and('status', '=', 'active')]),
    )
    .execute();
  await notify(server, tx, { ...message, userIds: leavers.map(({ userId }) => userId) });
  await notifyStaff(server, tx, { ...message, permission: 'bills.manage' });
  await announceBill(server, tx, { communityId, unitId, occupancyId: id });
}
