import { chatApi } from '@smart-community/core/chat/api';
import { photoUrl } from '@smart-community/core/files/api';
import type { UnitAddress } from '@smart-community/core/people/units';
import { rentalApi, type Listing } from '@smart-community/core/rentals/api';
import { toIso } from '@smart-community/core/time';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { deletePhotos, photoIdsOf } from '../photos/attach';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export type ListingRow = Row<'rentalListings'> & UnitAddress;
export type ListingQuery = SelectQueryBuilder<
  Tables & { listing: Tables['rentalListings'] },
  'listing',
  ListingRow
>;

export function selectListings(db: Db, communityId: string): ListingQuery {
  return db
    .selectFrom('rentalListings as listing')
    .innerJoin('units', 'units.id', 'listing.unitId')
    .selectAll('listing')
    .select(['building', 'entrance', 'number'])
    .where('listing.communityId', '=', communityId) as unknown as ListingQuery;
}

/** Leaves out a listing whose owner's tenancy has run out, before a sweep closes it. */
export function openListings(db: Db, communityId: string, now: number): ListingQuery {
  return selectListings(db, communityId)
    .where('listing.status', '=', 'open')
    .where(
      sql<SqlBool>`not exists (select 1 from memberships where id = listing."membershipId" and "endsAt" <= ${now})`,
    );
}

export function presentListing(row: ListingRow): Listing {
  const { id, unitId, ownerId, rentCents, areaM2, status, building, entrance, number } = row;
  return {
    ...{ id, unitId, ownerId, rentCents, areaM2, status, rooms: row.rooms },
    unit: { building, entrance, number },
    photos: photoIdsOf(row).map(photoUrl),
    createdAt: toIso(row.createdAt),
  };
}

export function announceListings({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.community(communityId), rentalApi.list, rentalApi.mine, rentalApi.get, chatApi.get);
}

/** The photos go too: they show the inside of what is about to be somebody else's home. */
export async function closeListings(
  server: Server,
  tx: Tx,
  match: { id: string } | { membershipId: string } | { occupancyId: string },
): Promise<void> {
  const closed = await tx
    .updateTable('rentalListings')
    .set({ status: 'closed' })
    .where(where => where.and({ ...match, status: 'open' }))
    .returning(['id', 'communityId', 'photoIds'])
    .execute();
  for (const { id, communityId, photoIds } of closed) {
    await deletePhotos(tx, photoIdsOf({ photoIds }));
    await tx.updateTable('rentalListings').set({ photoIds: '[]' }).where('id', '=', id).execute();
    announceListings(server, tx, communityId);
  }
}
