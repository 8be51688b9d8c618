import type { InboxMessage } from '@smart-community/core/inbox/api';
import type { Permission } from '@smart-community/core/people/permissions';
import { toIso } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { staffWith } from '../people/members';
import { inSlices } from '../platform/database/paging';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

type Content = Pick<InboxMessage, 'title' | 'body' | 'link'>;
export type Notification = Pick<InboxMessage, 'communityId' | 'topic' | 'title' | 'body'> & Partial<Content>;

export function presentMessage({
  id,
  communityId,
  topic,
  content,
  createdAt,
  readAt,
}: Row<'inboxMessages'>): InboxMessage {
  return {
    id,
    communityId,
    topic,
    ...(JSON.parse(content) as Content),
    createdAt: toIso(createdAt),
    read: readAt !== null,
  };
}

/** Stores a message behind each person's bell, and sends it to their connected phones. */
export async function notify(
  { live }: Server,
  tx: Tx,
  { communityId, userIds, topic, title, body, link = null }: Notification & { userIds: string[] },
): Promise<void> {
  const shared = {
    communityId,
    topic,
    content: JSON.stringify({ title, body, link }),
    createdAt: tx.now,
    readAt: null,
  };
  const rows = [...new Set(userIds)].map(userId => ({ ...shared, id: newId(), userId }));
  for (const slice of inSlices(rows)) await tx.insertInto('inboxMessages').values(slice).execute();
  for (const row of rows)
    live.emit(tx, rooms.user(communityId, row.userId), 'inbox:new', presentMessage(row));
}

/** Tells everyone who lives in a unit now, except one person. */
export async function notifyHousehold(
  server: Server,
  tx: Tx,
  { unitId, except, ...message }: Notification & { unitId: string; except?: string },
): Promise<void> {
  const household = await tx
    .selectFrom('memberships')
    .select('userId')
    .where('unitId', '=', unitId)
    .where('status', '=', 'active')
    .where('livesHere', '=', 1)
    .execute();
  const userIds = household.map(({ userId }) => userId).filter(userId => userId !== except);
  await notify(server, tx, { ...message, userIds });
}

/** Tells all staff who hold a permission. */
export async function notifyStaff(
  server: Server,
  tx: Tx,
  { permission, ...message }: Notification & { permission: Permission },
): Promise<void> {
  await notify(server, tx, { ...message, userIds: await staffWith(tx, message.communityId, permission) });
}
