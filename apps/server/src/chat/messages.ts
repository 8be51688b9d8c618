import { chatApi, chatProblems, type ChatMessage } from '@smart-community/core/chat/api';
import { DAY, MINUTE, toIso } from '@smart-community/core/time';
import { getUser } from '../accounts/users';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { isOpenByKind } from './kinds';
import { getSeat, type SeatRow } from './threads';
import { UNREAD_GRACE } from './unread';

const MESSAGES_PER_PERSON: RateLimit[] = [
  { max: 60, per: MINUTE },
  { max: 2000, per: DAY },
];

type MessageRow = Row<'chatMessages'>;

function presentMessage({ id, threadId, position, authorId, text, createdAt }: MessageRow): ChatMessage {
  return { id, threadId, position, authorId, text, at: toIso(createdAt) };
}

async function append(
  { live }: Server,
  tx: Tx,
  seat: SeatRow,
  id: string,
  text: string,
): Promise<MessageRow> {
  const { communityId, threadId, userId: authorId, otherId } = seat;
  const position = seat.lastPosition + 1;
  const message = { id, communityId, threadId, position, authorId, text, createdAt: tx.now };
  await tx.insertInto('chatMessages').values(message).execute();
  await tx.updateTable('chatThreads').set({ lastPosition: position }).where('id', '=', threadId).execute();

  const seats = tx.updateTable('chatSeats').where('threadId', '=', threadId);
  await seats.set({ lastAt: tx.now }).execute();
  await seats.set({ readPosition: position, notifyAt: null }).where('userId', '=', authorId).execute();
  // Only the first unread message rings the bell.
  await seats
    .set({ notifyAt: tx.now + UNREAD_GRACE })
    .where('userId', '=', otherId)
    .where('readPosition', '=', seat.lastPosition)
    .execute();

  const both = [authorId, otherId].map(userId => rooms.user(communityId, userId));
  const { name: authorName } = await getUser(tx, authorId);
  live.emit(tx, both, 'chat:message', { communityId, id, threadId, authorName, text });
  live.stale(tx, both, chatApi.list);
  return message;
}

export function addMessageRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(chatApi.messages, async ({ caller, params, query }) => {
    const { threadId } = await getSeat(store.read, caller, params.id);
    const messages = store.read.selectFrom('chatMessages').selectAll().where('threadId', '=', threadId);
    return fetchPage(messages, { by: ['position'], direction: 'desc' }, query, presentMessage);
  });

  router.add(chatApi.send, ({ caller, params, body: { text, requestId } }) => {
    for (const limit of MESSAGES_PER_PERSON) limiter.spend(limit, caller.userId);
    // Text that was changed after a lost reply is a new message.
    const id = idOfNew(`chat ${params.id} ${text}`, caller, requestId);
    return store.write(async tx => {
      await takeTurn(tx, 'chatThreads', params.id);
      const seat = await getSeat(tx, caller, params.id);
      const earlier = await tx.selectFrom('chatMessages').selectAll().where('id', '=', id).executeTakeFirst();
      if (earlier) return presentMessage(earlier);
      if (!(await isOpenByKind[seat.kind](tx, seat, tx.now))) throw chatProblems.ended();
      return presentMessage(await append(server, tx, seat, id, text));
    });
  });
}
