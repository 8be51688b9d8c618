import { alertApi, ESCALATION_MINUTES } from '@smart-community/core/care/alerts';
import { MINUTE } from '@smart-community/core/time';
import { notify } from '../inbox/notify';
import { staffWith } from '../people/members';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import type { Recipient } from './circle';
import { sendDueLetters } from './letters';
import { wordsOf } from './words';

type AlertRow = Row<'careAlerts'>;
export type NewAlert = Omit<AlertRow, 'createdAt' | 'escalateAt' | 'staffTold' | 'ackBy' | 'ackAt'>;

async function tell(server: Server, tx: Tx, alert: AlertRow, recipients: Recipient[]): Promise<void> {
  if (recipients.length === 0) return;
  const { id, communityId, type, at } = alert;
  const shared = { alertId: id, communityId, at, isOpen: 1, letterDueAt: tx.now, letterTurns: 0 } as const;
  const added = await tx
    .insertInto('alertRecipients')
    .values(recipients.map(recipient => ({ ...shared, ...recipient })))
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .execute();
  const userIds = added.map(({ userId }) => userId);
  const words = await wordsOf(tx, alert);
  const phones = userIds.map(userId => rooms.user(communityId, userId));
  server.live.emit(tx, phones, 'alert:new', { communityId, id, type, title: words.title });
  server.live.stale(tx, phones, alertApi.list);
  await notify(server, tx, { ...words, communityId, userIds, topic: 'care', link: { screen: 'CareAlerts' } });
  tx.afterCommit(() => sendDueLetters(server));
}

/** Makes the phones of everyone who has this alert fetch it again. */
export async function showChange({ live }: Server, tx: Tx, { id, communityId }: AlertRow): Promise<void> {
  const told = await tx.selectFrom('alertRecipients').select('userId').where('alertId', '=', id).execute();
  live.stale(
    tx,
    told.map(({ userId }) => rooms.user(communityId, userId)),
    alertApi.list,
  );
}

/** Acts once, and not at all if someone has acknowledged first. */
async function escalate(server: Server, tx: Tx, id: string): Promise<void> {
  const alert = await tx
    .updateTable('careAlerts')
    .set({ escalateAt: null, staffTold: 1 })
    .where(where => where.and({ id, staffTold: 0 }))
    .where('ackAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!alert) return;
  await showChange(server, tx, alert);
  const staff = await staffWith(tx, alert.communityId, 'care.respond');
  await tell(
    server,
    tx,
    alert,
    staff.map(userId => ({ userId, via: 'staff' })),
  );
}

/** Stores an alert once and tells its recipients. With nobody to tell, it goes to staff at once. */
export async function raiseAlert(
  server: Server,
  tx: Tx,
  fields: NewAlert,
  recipients: Recipient[],
): Promise<void> {
  const escalateAt = fields.type === 'sos' ? fields.at + ESCALATION_MINUTES * MINUTE : null;
  const alert = await tx
    .insertInto('careAlerts')
    .values({ ...fields, escalateAt, staffTold: 0, createdAt: tx.now })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!alert) return;
  await tell(server, tx, alert, recipients);
  if (recipients.length === 0 || (escalateAt ?? Infinity) <= tx.now) await escalate(server, tx, alert.id);
}

export async function escalateDue(server: Server, now: number): Promise<void> {
  const { store } = server;
  const due = await store.read.selectFrom('careAlerts').select('id').where('escalateAt', '<=', now).execute();
  for (const { id } of due) await store.write(tx => escalate(server, tx, id));
}
