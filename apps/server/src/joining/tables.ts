import type { ListingStatus } from '@smart-community/core/joining/api';
import type { LivesAs } from '@smart-community/core/people/memberships';
import { sql } from 'kysely';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    listedResidents: CommunityRow & {
      unitId: string;
      name: string;
      phone: string | null;
      email: string | null;
      /** Hashes of the addresses. They outlast an account's deletion, so that an old file revives nothing. */
      phoneKey: string | null;
      emailKey: string | null;
      livesAs: LivesAs;
      endsAt: number | null;
      status: ListingStatus;
      /** Who imported it. They cannot claim it. */
      listedBy: string;
      /** The member whom it turned out to be. */
      userId: string | null;
    };
  }
}

export async function createListTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'listedResidents')
    .addColumn('unitId', 'text', column => refersTo('units')(column).onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('email', 'text')
    .addColumn('phoneKey', 'text')
    .addColumn('emailKey', 'text')
    .addColumn('livesAs', 'text', required)
    .addColumn('endsAt', 'bigint')
    .addColumn('status', 'text', required)
    .addColumn('listedBy', 'text', refersTo('users'))
    .addColumn('userId', 'text', mayReferTo('users'))
    .execute();
  await addIndex(db, 'listedResidents', ['unitId', 'phoneKey'], 'unique');
  // With the searched columns, so that a search that finds little reads only the index.
  await addIndex(db, 'listedResidents', ['communityId', 'status', 'id', 'name', 'email', 'phone', 'unitId']);
  await sql`create unique index "listedResidents_unitId_emailKey" on "listedResidents" ("unitId", "emailKey")
    where "emailKey" is not null`.execute(db);
  for (const column of ['phone', 'email', 'userId', 'endsAt']) {
    await sql`create index ${sql.id(`listedResidents_${column}`)} on "listedResidents" (${sql.id(column)})
      where ${sql.id(column)} is not null`.execute(db);
  }
}
