import type { NearbyPlace } from '@smart-community/core/nearby/api';
import {
  addIndex,
  communityTable,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    places: CommunityRow & NearbyPlace;
  }
}

export async function createPlaceTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'places')
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('address', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .execute();
  await addIndex(db, 'places', ['communityId', 'name', 'id']);
}
