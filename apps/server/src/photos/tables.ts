import { addIndex, mayReferTo, refersTo, required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** Kept in the database, so that every server sees them and one backup holds them. */
    photos: {
      id: string;
      userId: string;
      /** Null until the photo is attached to something. */
      communityId: string | null;
      /** A JSON `PhotoAudience`. */
      audience: string | null;
      createdAt: number;
      thumbnail: Buffer;
      full: Buffer;
    };
  }
}

export async function createPhotoTable(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('communityId', 'text', mayReferTo('communities'))
    .addColumn('audience', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .execute();
  await addIndex(db, 'photos', ['userId']);
  await addIndex(db, 'photos', ['communityId', 'createdAt']);
}
