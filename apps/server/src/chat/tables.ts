import type { Side, ThreadKind } from '@smart-community/core/chat/api';
import type { ColumnDefinitionBuilder } from 'kysely';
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
    chatThreads: CommunityRow & {
      kind: ThreadKind;
      /** The unit for a steward's thread, and the listing for an enquiry. */
      subjectId: string;
      unitId: string;
      askerId: string;
      answererId: string;
      lastPosition: number;
    };
    /** One person's place in a thread. Two rows to a thread let one index serve each inbox. */
    chatSeats: CommunityRow & {
      threadId: string;
      userId: string;
      otherId: string;
      kind: ThreadKind;
      side: Side;
      readPosition: number;
      /** Null until the first message. */
      lastAt: number | null;
      /** When to ring the bell, if the thread is still unread by then. */
      notifyAt: number | null;
    };
    chatMessages: CommunityRow & { threadId: string; position: number; authorId: string; text: string };
  }
}

const partOfThread = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  refersTo('chatThreads')(column).onDelete('cascade');

export async function createChatTables(db: AnyDb): Promise<void> {
  await communityTable(db, 'chatThreads')
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('askerId', 'text', refersTo('users'))
    .addColumn('answererId', 'text', refersTo('users'))
    .addColumn('lastPosition', 'integer', required)
    .execute();
  await addIndex(db, 'chatThreads', ['askerId', 'subjectId', 'answererId'], 'unique');

  await communityTable(db, 'chatSeats')
    .addColumn('threadId', 'text', partOfThread)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('otherId', 'text', refersTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('side', 'text', required)
    .addColumn('readPosition', 'integer', required)
    .addColumn('lastAt', 'bigint')
    .addColumn('notifyAt', 'bigint')
    .execute();
  await addIndex(db, 'chatSeats', ['threadId', 'userId'], 'unique');
  await addIndex(db, 'chatSeats', ['userId', 'communityId', 'kind', 'lastAt', 'threadId']);
  await addIndex(db, 'chatSeats', ['notifyAt']);

  await communityTable(db, 'chatMessages')
    .addColumn('threadId', 'text', partOfThread)
    .addColumn('position', 'integer', required)
    .addColumn('authorId', 'text', refersTo('users'))
    .addColumn('text', 'text', required)
    .execute();
  await addIndex(db, 'chatMessages', ['threadId', 'position'], 'unique');
  await addIndex(db, 'chatMessages', ['authorId']);
}
