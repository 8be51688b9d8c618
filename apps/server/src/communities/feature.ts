import { accountApi } from '@smart-community/core/accounts/api';
import { communityApi } from '@smart-community/core/communities/api';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { anyContains, fetchPage } from '../platform/database/paging';
import { rooms } from '../platform/live';
import type { Feature } from '../platform/server';
import { communityColumns } from './queries';
import { createCommunityTables } from './tables';

declare module '../platform/hooks' {
  interface HookPayloads {
    communityChanged: { communityId: string };
  }
}

export const communities: Feature = {
  migrations: { '0010-communities': createCommunityTables },
  tables: { communities: 'none', serverSecrets: 'none' },
  register({ router, store, live, clock, hooks }) {
    router.add(communityApi.search, ({ caller: { vouchedBy }, query }) => {
      let found = store.read.selectFrom('communities').select(communityColumns);
      if (query.search) found = found.where(anyContains(['name', 'city'], query.search));
      if (vouchedBy) found = found.where('id', '=', vouchedBy);
      return fetchPage(found, { by: ['name', 'id'], direction: 'asc' }, query, community => community);
    });

    router.add(communityApi.update, ({ caller, body }) =>
      store.write(async tx => {
        const { communityId } = caller;
        await tx.updateTable('communities').set(body).where('id', '=', communityId).execute();
        await hooks.run('communityChanged', tx, { communityId });
        await audit(tx, caller, phrase('Changed the community’s details', '修改了小区资料'));
        live.stale(tx, rooms.applicants(communityId), accountApi.me);
        return { id: communityId, ...body };
      }),
    );

    router.add(communityApi.overview, ({ caller: { communityId } }) => {
      const db = store.read;
      const total = db.fn.countAll<number>().as('total');
      const doors = db
        .selectFrom('doors')
        .where('doors.communityId', '=', communityId)
        .where('retiredAt', 'is', null);
      return db
        .selectNoFrom([
          db.selectFrom('units').select(total).where('communityId', '=', communityId).$asScalar().as('units'),
          db
            .selectFrom('memberships')
            .select(total)
            .where('communityId', '=', communityId)
            .where('status', '=', 'pending')
            .$asScalar()
            .as('applications'),
          doors.select(total).$asScalar().as('doors'),
          doors
            .innerJoin('gateways', 'gateways.id', 'doors.gatewayId')
            .select(total)
            .where('onlineUntil', '>', clock.now())
            .$asScalar()
            .as('doorsOnline'),
        ])
        .executeTakeFirstOrThrow();
    });
  },
};
