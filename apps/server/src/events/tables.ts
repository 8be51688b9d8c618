import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    events: CommunityRow & {
      title: string;
      startsAt: number;
      capacity: number;
      place: string;
      description: string;
    };
    eventSignups: CommunityRow & { eventId: string; userId: string };
  }
}

export async function createEventTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'events')
    .addColumn('title', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('place', 'text', required)
    .addColumn('description', 'text', required)
    .execute();
  await addIndex(db, 'events', ['communityId', 'startsAt', 'id']);

  await communityTable(db, 'eventSignups')
    .addColumn('eventId', 'text', column => refersTo('events')(column).onDelete('cascade'))
    .addColumn('userId', 'text', refersTo('users'))
    .execute();
  await addIndex(db, 'eventSignups', ['eventId', 'userId'], 'unique');
  await addIndex(db, 'eventSignups', ['eventId', 'createdAt', 'id']);
  await addIndex(db, 'eventSignups', ['userId']);
}
