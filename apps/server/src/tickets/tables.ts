import type { Desk, TicketKind, TicketStatus } from '@smart-community/core/tickets/rules';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    tickets: CommunityRow & {
      userId: string;
      unitId: string;
      kind: TicketKind;
      desk: Desk;
      category: string;
      text: string;
      location: string | null;
      /** JSON `string[]`. */
      photoIds: string;
      /** May still say `done` after `closesAt`. Read it through `statusAt`. */
      status: TicketStatus;
      assigneeId: string | null;
      rating: number | null;
      /** Null while there is work to do. */
      closesAt: number | null;
    };
    /** Each change of status after `submitted`, except the closing. */
    ticketSteps: CommunityRow & {
      ticketId: string;
      status: TicketStatus;
      /** Who took the step, or for `assigned` who got the ticket. */
      userId: string | null;
    };
    ticketReplies: CommunityRow & { ticketId: string; userId: string; position: number; text: string };
  }
}

export async function createTicketTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'tickets')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('kind', 'text', required)
    .addColumn('desk', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('location', 'text')
    .addColumn('photoIds', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('assigneeId', 'text', mayReferTo('users'))
    .addColumn('rating', 'integer')
    .addColumn('closesAt', 'bigint')
    .execute();
  await addIndex(db, 'tickets', ['userId', 'communityId', 'createdAt', 'id']);
  await addIndex(db, 'tickets', ['communityId', 'desk', 'closesAt', 'createdAt', 'id']);
  await addIndex(db, 'tickets', ['communityId', 'assigneeId', 'desk', 'closesAt', 'createdAt', 'id']);
  await addIndex(db, 'tickets', ['status', 'closesAt']);

  const partOfTicket = (name: string): ReturnType<typeof communityTable> =>
    communityTable(db, name).addColumn('ticketId', 'text', column =>
      refersTo('tickets')(column).onDelete('cascade'),
    );
  await partOfTicket('ticketSteps')
    .addColumn('status', 'text', required)
    .addColumn('userId', 'text', mayReferTo('users'))
    .execute();
  await addIndex(db, 'ticketSteps', ['ticketId']);
  await partOfTicket('ticketReplies')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('position', 'integer', required)
    .addColumn('text', 'text', required)
    .execute();
  await addIndex(db, 'ticketReplies', ['ticketId', 'position'], 'unique');
}
