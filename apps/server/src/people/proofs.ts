import { PROOF_LIFETIME } from '@smart-community/core/people/approvals';
import { HOUR } from '@smart-community/core/time';
import { deletePhotos } from '../photos/attach';
import { inSlices } from '../platform/database/paging';
import type { Server } from '../platform/server';

const PHOTOS_PER_WRITE = 20;

/** A photo that backs several applications goes once the last of them has been decided long enough. */
export function expireProofs({ sweeps, store }: Server): void {
  sweeps.add('proof photos', HOUR, async now => {
    const due = await store.read
      .selectFrom('memberships')
      .select('proofId')
      .where('proofId', 'is not', null)
      .groupBy('proofId')
      .having(({ fn }) => fn.max('decidedAt'), '<=', now - PROOF_LIFETIME)
      .having(({ fn, eb }) => eb(fn.count('decidedAt'), '=', fn.countAll()))
      .execute();
    const ids = due.map(({ proofId }) => proofId!);
    for (const slice of inSlices(ids, PHOTOS_PER_WRITE)) await store.write(tx => deletePhotos(tx, slice));
  });
}
