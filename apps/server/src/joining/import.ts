import { displayAddress } from '@smart-community/core/accounts/api';
import { importApi } from '@smart-community/core/imports/api';
import { listingApi } from '@smart-community/core/joining/api';
import { livesAsNames } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { Batches } from '../imports/batches';
import { addImporter } from '../imports/importer';
import { termWords } from '../people/terms';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { addressKey, planList, type ListChange } from './import-plan';
import { residentSheet } from './resident-sheet';

type Standing = Pick<Row<'listedResidents'>, 'status' | 'userId'>;

/** Someone who lives in the home already, or once did, gets an entry that is spent from the start. */
async function standingsIn(tx: Tx, unitIds: string[]): Promise<(change: ListChange) => Standing> {
  const members = await tx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['unitId', 'userId', 'status', 'phone', 'email'])
    .where('unitId', 'in', unitIds)
    .where('occupancyId', 'is not', null)
    .orderBy('memberships.id')
    .execute();
  const standings = new Map<string, Standing>();
  for (const { unitId, userId, status, phone, email } of members) {
    for (const address of [phone, email].filter(Boolean))
      standings.set(`${unitId} ${address}`, { userId, status: status === 'active' ? 'joined' : 'ended' });
  }
  return ({ unitId, phone, email }) =>
    standings.get(`${unitId} ${phone}`) ??
    standings.get(`${unitId} ${email}`) ?? { status: 'waiting', userId: null };
}

async function saveChanges(tx: Tx, communityId: string, changes: ListChange[]): Promise<void> {
  // Taking the units' turns keeps them from being deleted, joined or left until this write ends.
  const units = await tx
    .updateTable('units')
    .set(({ ref }) => ({ areaM2: ref('areaM2') }))
    .where(
      'id',
      'in',
      changes.map(({ unitId }) => unitId),
    )
    .returning('id')
    .execute();
  const unitIds = new Set(units.map(({ id }) => id));
  if (unitIds.size === 0) return;
  const standingOf = await standingsIn(tx, [...unitIds]);
  // A correction replaces its entry, unless that was claimed or ended meanwhile and so stays.
  const corrected = changes.flatMap(({ id }) => id ?? []);
  if (corrected.length > 0)
    await tx
      .deleteFrom('listedResidents')
      .where('id', 'in', corrected)
      .where('status', '=', 'waiting')
      .execute();
  const entries = changes
    .filter(({ unitId }) => unitIds.has(unitId))
    .map(change => ({
      id: newId(),
      ...change,
      ...standingOf(change),
      phoneKey: addressKey(change.unitId, change.phone),
      emailKey: addressKey(change.unitId, change.email),
      communityId,
      createdAt: tx.now,
    }));
  await tx
    .insertInto('listedResidents')
    .values(entries)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function addResidentImport(server: Server): void {
  const batches = new Batches(server, {
    name: 'residents',
    save: saveChanges,
    announce: (tx, communityId) =>
      server.live.stale(tx, rooms.applicants(communityId), listingApi.mine, listingApi.list),
  });
  addImporter(server, {
    ...residentSheet,
    route: importApi.residents,
    subject: phrase('residents', '住户'),
    staged: true,
    describe: ({ unit, name, phone, email, livesAs, lastDay }) =>
      joinPhrases([
        name,
        unitLabel(unit),
        phone && displayAddress(phone),
        email,
        livesAs && livesAsNames[livesAs],
        lastDay && termWords(lastDay),
      ]),
    async plan(db, lines, job) {
      const { communityId } = job.caller;
      await batches.finish(communityId);
      const { changes, ...counts } = await planList(db, server.clock.now(), lines, job);
      return { ...counts, ...(await batches.plan(communityId, changes, job.saving)) };
    },
  });
}
