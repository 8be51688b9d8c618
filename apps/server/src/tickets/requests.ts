import { phrase } from '@smart-community/core/phrase';
import {
  MAX_OPEN_TICKETS,
  MAX_TICKET_REPLIES,
  ticketApi,
  ticketProblems,
  type TicketInput,
} from '@smart-community/core/tickets/api';
import { deskOf, deskReaders } from '@smart-community/core/tickets/rules';
import { ticketLabel } from '@smart-community/core/tickets/wording';
import { DAY } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { holdMembership } from '../people/hold-membership';
import { attachPhotos } from '../photos/attach';
import { homeOf, type Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { announceTicket, claimTicket, moveTicket, tellOffice, tellPeople } from './changes';
import { getTicket, presentTicket, selectTickets, summarise, type TicketRow } from './queries';

/** Sending and withdrawing in a loop would otherwise fill the managers' inboxes. */
const TICKETS_PER_PERSON: RateLimit = { max: 40, per: DAY };

async function storeTicket(server: Server, tx: Tx, caller: Caller, input: TicketInput): Promise<string> {
  const { userId, communityId } = caller;
  const { requestId, photos, unitId: chosenUnitId, ...details } = input;
  const { membershipId, unitId } = homeOf(caller, chosenUnitId);
  const id = idOfNew('ticket', caller, requestId);
  await holdMembership(tx, membershipId);
  const own = tx
    .selectFrom('tickets')
    .select('id')
    .where(where => where.and({ userId, communityId }));
  if (await own.where('id', '=', id).executeTakeFirst()) return id;
  const open = await own.where('unitId', '=', unitId).where('closesAt', 'is', null).execute();
  if (open.length >= MAX_OPEN_TICKETS) throw ticketProblems.tooMany();

  const desk = deskOf(details.kind);
  await attachPhotos(tx, caller, photos, { access: deskReaders[desk] });
  await tx
    .insertInto('tickets')
    .values({
      ...{ id, communityId, userId, unitId, desk, ...details },
      photoIds: JSON.stringify(photos),
      status: 'submitted',
      createdAt: tx.now,
    })
    .execute();
  const ticket = await getTicket(tx, caller, id, tx.now);
  announceTicket(server, tx, ticket);
  await tellOffice(server, tx, ticket, phrase('New from a resident', '收到新的住户工单'));
  return id;
}

async function storeReply(
  server: Server,
  tx: Tx,
  caller: Caller,
  ticket: TicketRow,
  { requestId, text }: { requestId?: string | undefined; text: string },
): Promise<void> {
  const { userId, communityId } = caller;
  const id = idOfNew(`ticket reply ${ticket.id}`, caller, requestId);
  const earlier = await tx
    .selectFrom('ticketReplies')
    .select(['id', 'userId'])
    .where('ticketId', '=', ticket.id)
    .execute();
  if (earlier.some(reply => reply.id === id)) return;
  if (earlier.filter(reply => reply.userId === userId).length >= MAX_TICKET_REPLIES)
    throw ticketProblems.tooManyReplies();
  await tx
    .insertInto('ticketReplies')
    .values({
      id,
      communityId,
      ticketId: ticket.id,
      userId,
      text,
      position: earlier.length,
      createdAt: tx.now,
    })
    .execute();
  announceTicket(server, tx, ticket);
  if (userId === ticket.userId)
    return tellOffice(server, tx, ticket, phrase('A resident has replied', '住户有新的回复'));
  const title = phrase('The office has replied', '物业已回复');
  await tellPeople(server, tx, ticket, { to: [ticket.userId, ticket.assigneeId], except: userId, title });
  const what = ticketLabel(ticket);
  await audit(tx, caller, phrase(`Replied to ${what.en}`, `回复了工单 ${what.zh}`));
}

/** A ticket is its sender's own: their household does not see it. */
export function addRequestRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(ticketApi.create, ({ caller, body }) => {
    limiter.spend(TICKETS_PER_PERSON, caller.userId);
    return store.write(async tx =>
      presentTicket(tx, caller, await storeTicket(server, tx, caller, body), tx.now),
    );
  });

  router.add(ticketApi.list, ({ caller, query }) => {
    let tickets = selectTickets(store.read, caller.communityId).where('tickets.userId', '=', caller.userId);
    if (query.desk) tickets = tickets.where('desk', '=', query.desk);
    return fetchPage(tickets, { by: ['tickets.createdAt', 'tickets.id'], direction: 'desc' }, query, row =>
      summarise(row, clock.now()),
    );
  });

  router.add(ticketApi.get, ({ caller, params }) =>
    presentTicket(store.read, caller, params.id, clock.now()),
  );

  router.add(ticketApi.reply, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      await storeReply(server, tx, caller, await claimTicket(tx, caller, id, 'reply'), body);
      return presentTicket(tx, caller, id, tx.now);
    }),
  );

  router.add(ticketApi.withdraw, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const ticket = await claimTicket(tx, caller, id, 'withdraw');
      await moveTicket(server, tx, ticket, { status: 'closed' });
      const title = phrase('A request was withdrawn', '住户已撤回工单');
      await tellPeople(server, tx, ticket, { to: [ticket.assigneeId], except: caller.userId, title });
      return presentTicket(tx, caller, id, tx.now);
    }),
  );

  router.add(ticketApi.rate, ({ caller, params: { id }, body: { rating } }) =>
    store.write(async tx => {
      await moveTicket(server, tx, await claimTicket(tx, caller, id, 'rate'), { status: 'closed', rating });
      return presentTicket(tx, caller, id, tx.now);
    }),
  );
}
