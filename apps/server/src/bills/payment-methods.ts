import { problems } from '@smart-community/core/api/problem';
import {
  billLimits,
  billProblems,
  paymentMethodApi,
  type PaymentMethod,
} from '@smart-community/core/bills/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import { attachPhotos, deletePhotos } from '../photos/attach';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';

function methodsOf(db: Db, communityId: string): Promise<PaymentMethod[]> {
  return db
    .selectFrom('paymentMethods')
    .select(['id', 'name', 'instructions', 'photoId'])
    .where('communityId', '=', communityId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function addPaymentMethodRoutes({ router, store, live }: Server): void {
  /** Replaces one method, where either side may be none, and lets go of a picture that nothing shows any more. */
  async function replace(
    tx: Tx,
    caller: Caller,
    id: string,
    next: PaymentMethod | null,
    mustExist: boolean,
  ): Promise<void> {
    const { communityId } = caller;
    await takeTurn(tx, 'communities', communityId);
    const methods = await methodsOf(tx, communityId);
    const before = methods.find(method => method.id === id);
    if (!before && mustExist) throw problems.notFound();
    if (!before && methods.length >= billLimits.paymentMethods) throw billProblems.tooManyMethods();
    if (next?.photoId && next.photoId !== before?.photoId)
      await attachPhotos(tx, caller, [next.photoId], { access: 'member' });

    if (!next) await tx.deleteFrom('paymentMethods').where('id', '=', id).execute();
    else if (before) await tx.updateTable('paymentMethods').set(next).where('id', '=', id).execute();
    else
      await tx
        .insertInto('paymentMethods')
        .values({ ...next, communityId, createdAt: tx.now })
        .execute();

    const remaining = [next, ...methods.filter(method => method !== before)];
    if (before?.photoId && !remaining.some(method => method?.photoId === before.photoId))
      await deletePhotos(tx, [before.photoId]);
    // Where the money goes is worth a full record.
    const what: Phrase = next
      ? phrase(
          `Set payment method ${next.name}: ${next.instructions}`,
          `设置了缴费方式 ${next.name}：${next.instructions}`,
        )
      : phrase(`Removed payment method ${before!.name}`, `删除了缴费方式 ${before!.name}`);
    await audit(tx, caller, what);
    live.stale(tx, rooms.community(communityId), paymentMethodApi.list);
  }

  router.add(paymentMethodApi.list, async ({ caller }) => ({
    items: await methodsOf(store.read, caller.communityId),
    next: null,
  }));

  router.add(paymentMethodApi.create, async ({ caller, body: { requestId, ...details } }) => {
    const method = {
      ...details,
      id: idOfNew('payment method', caller, requestId),
    };
    await store.write(tx => replace(tx, caller, method.id, method, false));
    return method;
  });

  router.add(
    paymentMethodApi.update,
    async ({ caller, params: { id }, body: { name, instructions, photoId } }) => {
      const method = { id, name, instructions, photoId };
      await store.write(tx => replace(tx, caller, id, method, true));
      return method;
    },
  );

  router.add(paymentMethodApi.remove, async ({ caller, params }) => {
    await store.write(tx => replace(tx, caller, params.id, null, true));
    return {};
  });
}
