import { may, permissionHolders, type Title } from '@smart-community/core/people/permissions';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { ticketApi, ticketProblems, type Ticket } from '@smart-community/core/tickets/api';
import { deskReaders, type TicketStatus } from '@smart-community/core/tickets/rules';
import { ticketLabel, ticketStatusNames } from '@smart-community/core/tickets/wording';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../audit/record';
import { photoIdsOf, showPhotos } from '../photos/attach';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Tables, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { claimTicket, moveTicket, tellPeople } from './changes';
import { presentTicket, selectTickets, summarise, type TicketRow } from './queries';

interface Worker {
  id: string;
  name: string;
  title: Title;
}

function selectWorkers(
  db: Db,
  communityId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'users', Worker> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'users.name', 'title'])
    .where('communityId', '=', communityId)
    .where('status', '=', 'active')
    .where('title', 'in', permissionHolders['tickets.work'])
    .$narrowType<{ title: Title }>();
}

/** Takes turns with a change to the worker's post, which would otherwise miss the ticket that it must hand back. */
async function holdWorker(tx: Tx, communityId: string, userId: string): Promise<Worker> {
  const worker = selectWorkers(tx, communityId).where('userId', '=', userId);
  const post = await worker.select('memberships.id as membershipId').executeTakeFirst();
  if (post) await takeTurn(tx, 'memberships', post.membershipId);
  return worker.executeTakeFirstOrThrow(ticketProblems.notAWorker);
}

/** A complaint's photos are for managers, and for whoever has the job now. */
async function showPhotosTo(tx: Tx, ticket: TicketRow, workerId: string): Promise<void> {
  if (ticket.desk === 'feedback')
    await showPhotos(tx, photoIdsOf(ticket), { access: 'tickets.manage', workerId });
}

const news = {
  assigned: phrase('Your request has been assigned', '您的工单已派单'),
  in_progress: phrase('Work on your request has started', '您的工单正在处理'),
  done: phrase('Your request is done. Please rate it', '您的工单已完成，请评价'),
  closed: phrase('The office has closed your request', '物业已关闭您的工单'),
} satisfies Partial<Record<TicketStatus, Phrase>>;

export function addDispatchRoutes(server: Server): void {
  const { router, store, clock } = server;

  /** Moves the ticket, tells its sender and notes who did it. */
  async function advance(
    tx: Tx,
    caller: Caller,
    ticket: TicketRow,
    move: { status: keyof typeof news; userId?: string; assigneeId?: string },
  ): Promise<Ticket> {
    await moveTicket(server, tx, ticket, move);
    const title = news[move.status];
    await tellPeople(server, tx, ticket, { to: [ticket.userId], except: caller.userId, title });
    const [what, status] = [ticketLabel(ticket), ticketStatusNames[move.status]];
    await audit(
      tx,
      caller,
      phrase(`Marked ${what.en} as ${status.en}`, `将工单 ${what.zh} 标记为${status.zh}`),
    );
    return presentTicket(tx, caller, ticket.id, tx.now);
  }

  router.add(ticketApi.board, ({ caller, query }) => {
    const { desk, stage, assignee } = query;
    const now = clock.now();
    let tickets = selectTickets(store.read, caller.communityId).where('desk', '=', desk);
    if (assignee === 'me' || !may(caller.title, deskReaders[desk]))
      tickets = tickets.where('assigneeId', '=', caller.userId);
    const newest = ['tickets.createdAt', 'tickets.id'] as const;
    return fetchPage(
      stage === 'open'
        ? tickets.where('closesAt', 'is', null)
        : tickets.where('closesAt', stage === 'done' ? '>' : '<=', now),
      { by: stage === 'open' ? [...newest] : ['closesAt', ...newest], direction: 'desc' },
      query,
      row => summarise(row, now),
    );
  });

  router.add(ticketApi.workers, ({ caller, query }) =>
    fetchPage(
      selectWorkers(store.read, caller.communityId),
      { by: ['users.name', 'users.id'], direction: 'asc' },
      query,
      worker => worker,
    ),
  );

  router.add(ticketApi.assign, ({ caller, params, body: { assigneeId } }) =>
    store.write(async tx => {
      await holdWorker(tx, caller.communityId, assigneeId);
      const ticket = await claimTicket(tx, caller, params.id, 'assign');
      await showPhotosTo(tx, ticket, assigneeId);
      const title = phrase('You have a new job', '您有新的派单');
      await tellPeople(server, tx, ticket, { to: [assigneeId], except: caller.userId, title });
      return advance(tx, caller, ticket, { status: 'assigned', userId: assigneeId, assigneeId });
    }),
  );

  for (const [action, status] of [
    ['start', 'in_progress'],
    ['finish', 'done'],
  ] as const) {
    router.add(ticketApi[action], ({ caller, params }) =>
      store.write(async tx => {
        const { userId } = caller;
        const ticket = await claimTicket(tx, caller, params.id, action);
        return advance(tx, caller, ticket, { status, userId, assigneeId: ticket.assigneeId ?? userId });
      }),
    );
  }

  router.add(ticketApi.close, ({ caller, params }) =>
    store.write(async tx =>
      advance(tx, caller, await claimTicket(tx, caller, params.id, 'close'), { status: 'closed' }),
    ),
  );
}
