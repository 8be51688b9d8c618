import { may } from '@smart-community/core/people/permissions';
import { ticketApi } from '@smart-community/core/tickets/api';
import { MINUTE } from '@smart-community/core/time';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { announceTicket, moveTicket } from './changes';

type Match = { communityId: string } & ({ userId: string; unitId: string } | { assigneeId: string });

/** An update that changes nothing, so that each ticket is still open when this write's turn comes. */
function holdOpenTickets(tx: Tx, match: Match): Promise<Row<'tickets'>[]> {
  return tx
    .updateTable('tickets')
    .set({ closesAt: null })
    .where(where => where.and(match))
    .where('closesAt', 'is', null)
    .returningAll()
    .execute();
}

export function followPeopleAndTime(server: Server): void {
  const { hooks, sweeps, store, live } = server;

  hooks.on('membershipEnded', async (tx, { communityId, userId, unitId }) => {
    if (!unitId) return;
    for (const ticket of await holdOpenTickets(tx, { communityId, userId, unitId }))
      await moveTicket(server, tx, ticket, { status: 'closed' });
  });

  // The jobs of someone who leaves, or moves to a post without them, go back on the board.
  hooks.on('membershipChanged', async (tx, { communityId, userId, title, status }) => {
    if (!title) return;
    live.stale(tx, rooms.staff(communityId, 'tickets.manage'), ticketApi.workers);
    if (status === 'active' && may(title, 'tickets.work')) return;
    for (const ticket of await holdOpenTickets(tx, { communityId, assigneeId: userId }))
      await moveTicket(server, tx, ticket, { status: 'submitted', assigneeId: null });
  });

  // Reads already show these as closed. This tells the phones that have one on screen.
  sweeps.add('unrated tickets', MINUTE, now =>
    store.write(async tx => {
      const closed = await tx
        .updateTable('tickets')
        .set({ status: 'closed' })
        .where('status', '=', 'done')
        .where('closesAt', '<=', now)
        .returningAll()
        .execute();
      for (const ticket of closed) announceTicket(server, tx, ticket);
    }),
  );
}
