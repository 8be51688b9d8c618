import { required, type AnyDb } from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    communities: {
      id: string;
      name: string;
      city: string;
      lat: number | null;
      lng: number | null;
      timezone: string;
      createdAt: number;
    };
    /** Keys that this installation made for itself, shared by all its server processes. */
    serverSecrets: { name: string; value: string };
  }
}

export async function createCommunityTables(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('communities')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('timezone', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('serverSecrets')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();
}
