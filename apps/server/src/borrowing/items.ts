import { problems } from '@smart-community/core/api/problem';
import { lendItemApi, loanProblems } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { fetchPage } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { declineRequest, holdItem, selectItems, selectLoans } from './queries';

export function addItemRoutes(server: Server): void {
  const { router, store, clock, live } = server;
  const announce = (tx: Tx, communityId: string): void =>
    live.stale(tx, rooms.community(communityId), lendItemApi.list);

  router.add(lendItemApi.list, ({ caller, query }) =>
    fetchPage(
      selectItems(store.read, caller.communityId, clock.now()),
      { by: ['name', 'id'], direction: 'asc' },
      query,
      item => item,
    ),
  );

  router.add(lendItemApi.create, ({ caller, body: { requestId, ...details } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const id = idOfNew('lend item', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'lendItems', { ...details, id });
      if (isNew) {
        await audit(
          tx,
          caller,
          phrase(`Added ${details.name} to the items to borrow`, `添加了借用物品“${details.name}”`),
        );
        announce(tx, communityId);
      }
      return holdItem(tx, communityId, id);
    }),
  );

  router.add(lendItemApi.update, ({ caller, params: { id }, body: { name, note, total } }) =>
    store.write(async tx => {
      const before = await holdItem(tx, caller.communityId, id);
      const held = before.total - before.available;
      if (total < held)
        throw problems.invalid(
          'total',
          phrase(`At least ${held}, the number lent or requested`, `已借出或被申请 ${held} 件，总数不能更少`),
        );
      await tx.updateTable('lendItems').set({ name, note, total }).where('id', '=', id).execute();
      await audit(
        tx,
        caller,
        phrase(`Changed the item ${name}, with ${total} in all`, `修改了借用物品“${name}”，共 ${total} 件`),
      );
      announce(tx, caller.communityId);
      return { id, name, note, total, available: total - held };
    }),
  );

  router.add(lendItemApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const { name } = await holdItem(tx, communityId, id);
      const loans = selectLoans(tx, communityId, tx.now).where('itemId', '=', id);
      for (const request of await loans.where('stage', '=', 'requested').execute())
        await declineRequest(server, tx, request);
      // Checked last, so that a hand-over under way is seen.
      if (await loans.where('stage', '=', 'out').executeTakeFirst()) throw loanProblems.stillOut();
      await tx.updateTable('lendItems').set({ removedAt: tx.now }).where('id', '=', id).execute();
      await audit(tx, caller, phrase(`Removed ${name} from the items to borrow`, `删除了借用物品“${name}”`));
      announce(tx, communityId);
      return {};
    }),
  );
}
