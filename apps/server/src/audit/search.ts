import { auditApi } from '@smart-community/core/audit/api';
import { instantAt, toIso } from '@smart-community/core/time';
import { timeZoneOf } from '../communities/queries';
import { anyContains, fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';

export function addAuditRoute({ router, store }: Server): void {
  router.add(auditApi.list, async ({ caller: { communityId }, query }) => {
    let entries = store.read
      .selectFrom('auditEntries')
      .innerJoin('users', 'users.id', 'auditEntries.userId')
      .select(['auditEntries.id', 'auditEntries.createdAt', 'userId', 'users.name', 'en', 'zh'])
      .where('communityId', '=', communityId);
    for (const word of query.search?.match(/\S+/g) ?? [])
      entries = entries.where(anyContains(['users.name', 'en', 'zh'], word));
    if (query.day) {
      const zone = await timeZoneOf(store.read, communityId);
      entries = entries
        .where('auditEntries.createdAt', '>=', instantAt(query.day, 0, zone))
        .where('auditEntries.createdAt', '<', instantAt(query.day, 24 * 60, zone));
    }
    return fetchPage(
      entries,
      { by: ['auditEntries.createdAt', 'auditEntries.id'], direction: 'desc' },
      query,
      ({ id, userId, name, en, zh, createdAt }) => ({
        id,
        userId,
        userName: name,
        what: { en, zh },
        at: toIso(createdAt),
      }),
    );
  });
}
