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

/** Shows the owner's uploads to an audience. A photo keeps the one audience that it first got. */
export async function attachPhotos(
  tx: Tx,
  owner: { userId: string; communityId: string },
  photoIds: string[],
  audience: PhotoAudience,
): Promise<void> {
  if (photoIds.length === 0) return;
  const attachment = { communityId: owner.communityId, audience: JSON.stringify(audience) };
  const attached = await tx
    .updateTable('photos')
    .set(attachment)
    .where('id', 'in', photoIds)
    .where('userId', '=', owner.userId)
    .where(where => where.or([where('communityId', 'is', null), where.and(attachment)]))
    .executeTakeFirst();
  if (Number(attached.numUpdatedRows) < new Set(photoIds).size) throw photoProblems.missing();
}

export async function deletePhotos(tx: Tx, photoIds: string[]): Promise<void> {
  if (photoIds.length > 0) await tx.deleteFrom('photos').where('id', 'in', photoIds).execute();
}
