import { alertApi } from '@smart-community/core/care/alerts';
import { guardianApi } from '@smart-community/core/care/guardians';
import { subjectApi } from '@smart-community/core/care/subjects';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { getUser } from '../accounts/users';
import { notify } from '../inbox/notify';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { consentersOf } from './circle';
import { setWatch } from './watches';

export type LinkRow = Row<'guardianLinks'>;

const news = {
  asked: (guardian: string, ward: string): Phrase =>
    phrase(`${guardian} asks to watch over ${ward}.`, `${guardian} 请求守护 ${ward}。`),
  accepted: (guardian: string, ward: string): Phrase =>
    phrase(`${guardian} now watches over ${ward}.`, `${guardian} 已开始守护 ${ward}。`),
  declined: (guardian: string, ward: string): Phrase =>
    phrase(
      `${guardian}’s request to watch over ${ward} was closed.`,
      `${guardian} 守护 ${ward} 的请求已关闭。`,
    ),
  ended: (guardian: string, ward: string): Phrase =>
    phrase(`${guardian} no longer watches over ${ward}.`, `${guardian} 不再守护 ${ward}。`),
};

/** Refreshes both sides' screens, and tells whoever did not do it. */
export async function announceLink(
  server: Server,
  tx: Tx,
  { communityId, guardianId, wardId, askedAs }: LinkRow,
  what: keyof typeof news | null,
  actorId: string,
): Promise<void> {
  const sides = [guardianId, ...(wardId ? await consentersOf(tx, communityId, wardId) : [])];
  const phones = sides.map(userId => rooms.user(communityId, userId));
  server.live.stale(tx, phones, guardianApi.list, subjectApi.list, subjectApi.relatives, alertApi.list);
  if (!what || !wardId) return;
  const [guardian, ward] = [await getUser(tx, guardianId), await getUser(tx, wardId)];
  await notify(server, tx, {
    communityId,
    userIds: sides.filter(userId => userId !== actorId),
    topic: 'care',
    title: phrase('Family Guardianship', '家人守护'),
    body: news[what](guardian.name, (what === 'declined' && askedAs) || ward.name),
    link: { screen: 'Guardianship' },
  });
}

export function watchWard(tx: Tx, { id, communityId, wardId, silenceHours }: LinkRow): Promise<void> {
  return setWatch(
    tx,
    { communityId, type: 'no_access', linkId: id, subjectId: null, personId: wardId! },
    silenceHours,
  );
}

/** Records consent once, and starts timing the silence from now. */
export async function acceptLink(server: Server, tx: Tx, id: string, consentBy: string): Promise<void> {
  const link = await tx
    .updateTable('guardianLinks')
    .set({ consentBy, consentAt: tx.now, askedAs: null })
    .where('id', '=', id)
    .where('consentAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!link) return;
  await watchWard(tx, link);
  await announceLink(server, tx, link, 'accepted', consentBy);
}

/** With the link goes every alert that the guardian had through it. */
export async function endLink(server: Server, tx: Tx, link: LinkRow, actorId: string): Promise<void> {
  const { id, communityId, guardianId, wardId } = link;
  await tx.deleteFrom('guardianLinks').where('id', '=', id).execute();
  const aboutWard = tx.selectFrom('careAlerts').select('id').where('personId', '=', wardId);
  await tx
    .deleteFrom('alertRecipients')
    .where(where => where.and({ userId: guardianId, communityId, via: 'guardian' }))
    .where('alertId', 'in', aboutWard)
    .execute();
  // An sos stays, since it may yet have to reach staff.
  await tx
    .deleteFrom('careAlerts')
    .where('personId', '=', wardId)
    .where('type', '!=', 'sos')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('alertRecipients').select('userId').whereRef('alertId', '=', 'careAlerts.id'))),
    )
    .execute();
  await announceLink(server, tx, link, link.consentAt === null ? 'declined' : 'ended', actorId);
}
