import type { Access } from '@smart-community/core/api/route';
import { photoProblems } from '@smart-community/core/files/api';
import type { Tx } from '../platform/database/store';

/** Who may see a photo besides the person who took it. */
export interface PhotoAudience {
  access: Access;
  /** A household that sees it whatever `access` says. */
  occupancyId?: string;
  /** Someone who sees it for as long as they are on the staff. */
  workerId?: string;
}

/**
 * Shows the owner's uploads to an audience. One in use is refused, since deleting either use would take
 * it from the other. `mayShare` allows it for the same audience, where the caller's clean-up expects that.
 */
export async function attachPhotos(
  tx: Tx,
  owner: { userId: string; communityId: string },
  photoIds: string[],
  audience: PhotoAudience,
  { mayShare = false }: { mayShare?: boolean } = {},
): Promise<void> {
  if (photoIds.length === 0) return;
  const attachment = { communityId: owner.communityId, audience: JSON.stringify(audience) };
  const attached = await tx
    .updateTable('photos')
    .set(attachment)
    .where('id', 'in', photoIds)
    .where('userId', '=', owner.userId)
    .where(where =>
      where.or([where('communityId', 'is', null), ...(mayShare ? [where.and(attachment)] : [])]),
    )
    .executeTakeFirst();
  if (Number(attached.numUpdatedRows) < new Set(photoIds).size) throw photoProblems.missing();
}

/** For a row that keeps its photos as a JSON list. */
export function photoIdsOf({ photoIds }: { photoIds: string }): string[] {
  return JSON.parse(photoIds) as string[];
}

/** Gives attached photos another audience, when that of whatever shows them changes. */
export async function showPhotos(tx: Tx, photoIds: string[], audience: PhotoAudience): Promise<void> {
  if (photoIds.length === 0) return;
  await tx
    .updateTable('photos')
    .set({ audience: JSON.stringify(audience) })
    .where('id', 'in', photoIds)
    .execute();
}

export async function deletePhotos(tx: Tx, photoIds: string[]): Promise<void> {
  if (photoIds.length > 0) await tx.deleteFrom('photos').where('id', 'in', photoIds).execute();
}
