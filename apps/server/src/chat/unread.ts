import { chatApi } from '@smart-community/core/chat/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { notify } from '../inbox/notify';
import { takeTurn, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { getSeat, selectSeats, type SeatRow } from './threads';

/** Someone with the thread on screen reads a message within this time, and is not notified of it. */
export const UNREAD_GRACE = 4 * SECOND;

/** The text stays out of the notification, which can show on a locked phone. */
async function ringBell(server: Server, tx: Tx, seat: SeatRow): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('chatSeats')
    .set({ notifyAt: null })
    .where('id', '=', seat.id)
    .where('notifyAt', '<=', tx.now)
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  const isRental = seat.kind === 'rental';
  await notify(server, tx, {
    communityId: seat.communityId,
    userIds: [seat.userId],
    topic: isRental ? 'neighbors' : 'office',
    title: phrase(`New message from ${seat.otherName}`, `${seat.otherName}发来新消息`),
    body: joinPhrases([
      isRental ? phrase('Rental enquiry', '租房咨询') : phrase('Steward chat', '管家对话'),
      unitLabel(seat),
    ]),
    link: { screen: 'Chat', params: { id: seat.threadId } },
  });
}

export function trackUnread(server: Server): void {
  const { router, store, live, sweeps } = server;

  router.add(chatApi.markRead, ({ caller, params, body }) =>
    store.write(async tx => {
      await takeTurn(tx, 'chatThreads', params.id);
      const seat = await getSeat(tx, caller, params.id);
      const readPosition = Math.min(body.upTo, seat.lastPosition);
      if (readPosition <= seat.readPosition) return {};
      await tx
        .updateTable('chatSeats')
        .set({ readPosition, notifyAt: readPosition < seat.lastPosition ? tx.now + UNREAD_GRACE : null })
        .where('id', '=', seat.id)
        .execute();
      live.stale(tx, rooms.user(caller.communityId, caller.userId), chatApi.list);
      return {};
    }),
  );

  sweeps.add('unread chat messages', SECOND, async now => {
    const due = await selectSeats(store.read).where('seat.notifyAt', '<=', now).limit(500).execute();
    for (const seat of due) await store.write(tx => ringBell(server, tx, seat));
  });
}
