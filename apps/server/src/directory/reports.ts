import { problems } from '@smart-community/core/api/problem';
import { directoryApi, reportReasonNames, type ServicePhone } from '@smart-community/core/directory/entries';
import { directoryManageApi } from '@smart-community/core/directory/manage';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { HOUR, toIso } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { notify, notifyStaff } from '../inbox/notify';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

const REPORTS_PER_PERSON = { max: 10, per: HOUR };

const outcomes = {
  fixed: phrase('The number you reported was corrected', '您反馈的电话已更正'),
  right: phrase('The office checked the number you reported, and it is right', '您反馈的电话经核对无误'),
  removed: phrase('The number you reported was removed', '您反馈的电话已删除'),
};

function refreshQueue({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.staff(communityId, 'directory.manage'), directoryManageApi.reports);
}

/** Closes an entry's reports, and tells those who made them how it ended. */
export async function closeReports(
  server: Server,
  tx: Tx,
  { id, communityId, label }: ServicePhone,
  outcome: keyof typeof outcomes,
): Promise<void> {
  const closed = await tx
    .deleteFrom('servicePhoneReports')
    .where('phoneId', '=', id)
    .returning('userId')
    .execute();
  if (closed.length === 0) return;
  await notify(server, tx, {
    communityId,
    userIds: closed.map(({ userId }) => userId),
    topic: 'office',
    title: outcomes[outcome],
    body: phrase(label, label),
    link: { screen: 'Directory' },
  });
  refreshQueue(server, tx, communityId);
}

export function addReportRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(directoryApi.report, ({ caller: { communityId, userId, isActive }, params, body }) => {
    limiter.spend(REPORTS_PER_PERSON, userId);
    return store.write(async tx => {
      await takeTurn(tx, 'communities', communityId);
      const phone = await tx
        .selectFrom('servicePhones')
        .select(['entry', 'publicEntry'])
        .where(where => where.and({ communityId, id: params.id }))
        .executeTakeFirst();
      if (!phone || !(isActive || phone.publicEntry)) throw problems.notFound();
      const earlier = await tx
        .selectFrom('servicePhoneReports')
        .select('id')
        .where('phoneId', '=', params.id)
        .limit(1)
        .executeTakeFirst();
      await tx
        .insertInto('servicePhoneReports')
        .values({ ...body, id: newId(), communityId, userId, phoneId: params.id, createdAt: tx.now })
        .onConflict(conflict => conflict.columns(['phoneId', 'userId']).doUpdateSet(body))
        .execute();
      // A dead number draws many reports, and staff need only hear of the first.
      if (!earlier) {
        await notifyStaff(server, tx, {
          communityId,
          permission: 'directory.manage',
          topic: 'office',
          title: phrase('A service phone was reported', '有住户反馈服务电话问题'),
          body: joinPhrases([
            (JSON.parse(phone.entry) as ServicePhone).label,
            reportReasonNames[body.reason],
          ]),
          link: { screen: 'DirectoryReview' },
        });
      }
      refreshQueue(server, tx, communityId);
      return {};
    });
  });

  router.add(directoryManageApi.reports, ({ caller, query }) =>
    fetchPage(
      store.read
        .selectFrom('servicePhoneReports as reports')
        .innerJoin('users', 'users.id', 'reports.userId')
        .select(['reports.id', 'phoneId', 'reason', 'note', 'reports.createdAt', 'users.name as reporter'])
        .where('reports.communityId', '=', caller.communityId),
      { by: ['reports.id'], direction: 'asc' },
      query,
      report => ({ ...report, createdAt: toIso(report.createdAt) }),
    ),
  );
}
