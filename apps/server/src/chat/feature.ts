import { chatApi } from '@smart-community/core/chat/api';
import { fetchPage } from '../platform/database/paging';
import type { Feature, Server } from '../platform/server';
import { isOpenByKind } from './kinds';
import { addMessageRoutes } from './messages';
import { createChatTables } from './tables';
import { getSeat, presentThread, seatsOf } from './threads';
import { trackUnread } from './unread';

function addThreadRoutes({ router, store, clock }: Server): void {
  router.add(chatApi.list, ({ caller, query }) => {
    const begun = seatsOf(store.read, caller)
      .where('seat.kind', '=', query.kind)
      .where('seat.lastAt', 'is not', null);
    return fetchPage(
      query.side ? begun.where('seat.side', '=', query.side) : begun,
      { by: ['seat.lastAt', 'seat.threadId'], direction: 'desc' },
      query,
      presentThread,
    );
  });

  router.add(chatApi.get, async ({ caller, params }) => {
    const seat = await getSeat(store.read, caller, params.id);
    return { ...presentThread(seat), isOpen: await isOpenByKind[seat.kind](store.read, seat, clock.now()) };
  });
}

export const chat: Feature = {
  migrations: { '0260-chat': createChatTables },
  tables: {
    chatThreads: { by: 'askerId', onDeletion: 'erase' },
    chatSeats: { by: 'userId', onDeletion: 'erase' },
    chatMessages: { by: 'authorId', onDeletion: 'erase' },
  },
  register(server) {
    addThreadRoutes(server);
    addMessageRoutes(server);
    trackUnread(server);
    // Half a conversation would still tell what the other half said.
    server.hooks.on('accountDeleting', (tx, { userId }) =>
      tx
        .deleteFrom('chatThreads')
        .where('id', 'in', tx.selectFrom('chatSeats').select('threadId').where('userId', '=', userId))
        .execute(),
    );
  },
};
