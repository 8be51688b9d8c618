import { HOUR, MINUTE } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { getUser } from '../accounts/users';
import { flag, type Db, type Row, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { carersOf, type Recipient } from './circle';
import { doorEventsOf } from './door-events';
import { raiseAlert, type NewAlert } from './raise';

type WatchRow = Row<'careWatches'>;
type Watched = Pick<WatchRow, 'communityId' | 'type' | 'linkId' | 'subjectId' | 'personId'>;

/** Far shorter than any silence, so that the one after an alert is found on time. */
const LOOK_AGAIN = 30 * MINUTE;
const PER_SWEEP = 500;

export const watchIdOf = (ownerId: string, type: WatchRow['type']): string => `${ownerId} ${type}`;

/** Starts, retimes or, with no hours, stops a watch. Retiming does not restart the silence. */
export async function setWatch(tx: Tx, watched: Watched, hours: number | null): Promise<void> {
  const id = watchIdOf((watched.linkId ?? watched.subjectId)!, watched.type);
  if (hours === null) return void (await tx.deleteFrom('careWatches').where('id', '=', id).execute());
  await tx
    .insertInto('careWatches')
    .values({
      ...watched,
      id,
      hours,
      since: tx.now,
      alertedSince: 0,
      dueAt: tx.now + hours * HOUR,
      createdAt: tx.now,
    })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ hours, dueAt: tx.now }))
    .execute();
}

async function isGatewayOffline(
  db: Db,
  { communityId, type, subjectId }: WatchRow,
  now: number,
): Promise<boolean> {
  const inUse =
    type === 'no_access'
      ? db.selectFrom('doors').select('gatewayId').where('communityId', '=', communityId)
      : db
          .selectFrom('careDevices')
          .innerJoin('sensors', 'sensors.id', 'careDevices.sensorId')
          .select('gatewayId')
          .where('subjectId', '=', subjectId);
  const offline = await db
    .selectFrom('gateways')
    .select('id')
    .where('communityId', '=', communityId)
    .where('onlineUntil', '<=', now)
    .where('id', 'in', inUse)
    .executeTakeFirst();
  return offline !== undefined;
}

async function audienceOf(
  db: Db,
  { linkId, subjectId, personId }: WatchRow,
): Promise<[Pick<NewAlert, 'subjectId' | 'unitId' | 'occupancyId'>, Recipient[]]> {
  if (linkId) {
    const link = await db
      .selectFrom('guardianLinks')
      .selectAll()
      .where('id', '=', linkId)
      .executeTakeFirstOrThrow();
    return [
      { subjectId: personId, unitId: null, occupancyId: null },
      [{ userId: link.guardianId, via: 'guardian' }],
    ];
  }
  const subject = await db
    .selectFrom('careSubjects')
    .selectAll()
    .where('id', '=', subjectId)
    .executeTakeFirstOrThrow();
  const { id, unitId, occupancyId } = subject;
  return [{ subjectId: id, unitId, occupancyId }, await carersOf(db, subject)];
}

async function look(server: Server, tx: Tx, id: string): Promise<void> {
  // The update locks the row, so that of two servers one looks and the other finds nothing due.
  const watch = await tx
    .updateTable('careWatches')
    .set({ dueAt: tx.now + LOOK_AGAIN })
    .where('id', '=', id)
    .where('dueAt', '<=', tx.now)
    .returningAll()
    .executeTakeFirst();
  if (!watch) return;
  const { communityId, type, personId, hours } = watch;
  // An attempt still under way is a sign of life too.
  const span = { communityId, userId: personId, since: watch.since, now: Number.MAX_SAFE_INTEGER };
  const [latest] = type === 'no_access' ? await doorEventsOf(tx, span, 1) : [];
  const since = latest ? Date.parse(latest.at) : watch.since;
  const at = since + hours * HOUR;
  const update = tx.updateTable('careWatches').where('id', '=', id);
  if (at > tx.now) return void (await update.set({ since, dueAt: at }).execute());
  if (since <= watch.alertedSince) return;
  await update.set({ since, alertedSince: since }).execute();
  const [about, recipients] = await audienceOf(tx, watch);
  const { name } = await getUser(tx, personId);
  const gatewayOffline = flag(await isGatewayOffline(tx, watch, tx.now));
  const alert = { ...about, id: newId(), communityId, type, personId, name, hours, gatewayOffline, at };
  await raiseAlert(server, tx, alert, recipients);
}

/** One alert for each silence. The access log is read here, so that an unlock does no work for care. */
export async function findSilences(server: Server, now: number): Promise<void> {
  const { store, log } = server;
  const due = await store.read
    .selectFrom('careWatches')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(PER_SWEEP)
    .execute();
  for (const { id } of due) {
    await store
      .write(tx => look(server, tx, id))
      .catch((err: unknown) => log.error({ err }, 'A silence could not be judged and will be tried again'));
  }
}
