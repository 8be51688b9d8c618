import { inboxApi, type InboxTopic } from '@smart-community/core/inbox/api';
import { DAY, HOUR } from '@smart-community/core/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Person } from '../platform/caller';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import { fetchPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Feature } from '../platform/server';
import { presentMessage } from './notify';

const KEPT_FOR = 180 * DAY;

declare module '../platform/database/store' {
  interface Tables {
    inboxMessages: CommunityRow & {
      userId: string;
      topic: InboxTopic;
      content: string;
      readAt: number | null;
    };
  }
}

async function createInboxTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'inboxMessages')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('topic', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('readAt', 'bigint')
    .execute();
  await addIndex(db, 'inboxMessages', ['userId', 'createdAt', 'id']);
  await addIndex(db, 'inboxMessages', ['createdAt']);
}

const addressedTo =
  ({ userId, vouchedBy }: Person) =>
  (where: ExpressionBuilder<Tables, 'inboxMessages'>): Expression<SqlBool> =>
    where.and({ userId, ...(vouchedBy && { communityId: vouchedBy }) });

export const inbox: Feature = {
  migrations: { '0050-inbox': createInboxTable },
  tables: { inboxMessages: { by: 'userId', onDeletion: 'erase' } },
  register({ router, store, live, sweeps }) {
    router.add(inboxApi.list, ({ caller, query }) =>
      fetchPage(
        store.read.selectFrom('inboxMessages').selectAll().where(addressedTo(caller)),
        { by: ['createdAt', 'id'], direction: 'desc' },
        query,
        presentMessage,
      ),
    );

    router.add(inboxApi.unread, ({ caller }) =>
      store.read
        .selectFrom('inboxMessages')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where(addressedTo(caller))
        .where('readAt', 'is', null)
        .executeTakeFirstOrThrow(),
    );

    router.add(inboxApi.markRead, ({ caller, body }) =>
      store.write(async tx => {
        await tx
          .updateTable('inboxMessages')
          .set({ readAt: tx.now })
          .where(addressedTo(caller))
          .where('readAt', 'is', null)
          .where('createdAt', '<=', Date.parse(body.upTo))
          .execute();
        const ownPhones = caller.memberships.map(({ communityId }) => rooms.user(communityId, caller.userId));
        live.stale(tx, ownPhones, inboxApi.unread);
        return {};
      }),
    );

    sweeps.add('old inbox messages', HOUR, now =>
      store.write(tx =>
        tx
          .deleteFrom('inboxMessages')
          .where('createdAt', '<', now - KEPT_FOR)
          .execute(),
      ),
    );
  },
};
