import { problems } from '@smart-community/core/api/problem';
import { noticeApi } from '@smart-community/core/notices/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { renderRichText } from '../rich-text/render';
import { getNotice } from './reading';

export function addEditingRoutes({ router, store, live }: Server): void {
  async function announce(tx: Tx, caller: Caller, verb: Phrase, title: string): Promise<void> {
    await audit(tx, caller, phrase(`${verb.en} the notice “${title}”`, `${verb.zh}公告“${title}”`));
    live.stale(tx, rooms.applicants(caller.communityId), noticeApi.list, noticeApi.get);
  }

  router.add(noticeApi.create, async ({ caller, body: { title, body, requestId } }) => {
    const id = idOfNew('notice', caller, requestId);
    const text = await renderRichText(body);
    return store.write(async tx => {
      const isNew = await insertOnce(tx, caller, 'notices', { id, title, ...text });
      if (isNew) await announce(tx, caller, phrase('Published', '发布了'), title);
      return getNotice(tx, caller, id);
    });
  });

  router.add(noticeApi.update, async ({ caller, params: { id }, body: { title, body } }) => {
    const text = await renderRichText(body);
    return store.write(async tx => {
      await tx
        .updateTable('notices')
        .set({ title, ...text })
        .where('id', '=', id)
        .where('communityId', '=', caller.communityId)
        .returning('id')
        .executeTakeFirstOrThrow(problems.notFound);
      await announce(tx, caller, phrase('Changed', '修改了'), title);
      return getNotice(tx, caller, id);
    });
  });

  router.add(noticeApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const { title } = await tx
        .deleteFrom('notices')
        .where('id', '=', params.id)
        .where('communityId', '=', caller.communityId)
        .returning('title')
        .executeTakeFirstOrThrow(problems.notFound);
      await announce(tx, caller, phrase('Deleted', '删除了'), title);
      return {};
    }),
  );
}
