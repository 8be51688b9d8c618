import { addIndex, mayReferTo, refersTo, required, type AnyDb } from '../platform/database/migrations';

/** Who stood behind a code or a sign-in, when it was not proved by a sent code. */
export interface Vouch {
  vouchedBy: string | null;
  /** The voucher's rank. The sign-in never gains a title of that rank or above. */
  voucherRank: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    users: { id: string; name: string; phone: string | null; email: string | null; createdAt: number };
    /** One signed-in phone or browser. */
    sessions: Vouch & {
      id: string;
      userId: string;
      deviceName: string;
      /** Names the chain of refresh tokens, so that the reuse of any old one is recognised. */
      chainHash: string;
      refreshHash: string;
      previousHash: string | null;
      /** Of the request that spent the previous token. */
      requestHash: string | null;
      salt: string;
      refreshedAt: number;
      createdAt: number;
    };
    accessTokens: { hash: string; sessionId: string; expiresAt: number };
    signInCodes: Vouch & { address: string; source: string; hash: string; tries: number; expiresAt: number };
    setupLinks: { hash: string; membershipId: string | null; expiresAt: number };
  }
}

export async function createAccountTables(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text', column => column.unique())
    .addColumn('email', 'text', column => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('deviceName', 'text', required)
    .addColumn('vouchedBy', 'text', mayReferTo('communities'))
    .addColumn('voucherRank', 'integer')
    .addColumn('chainHash', 'text', column => column.notNull().unique())
    .addColumn('refreshHash', 'text', required)
    .addColumn('previousHash', 'text')
    .addColumn('requestHash', 'text')
    .addColumn('salt', 'text', required)
    .addColumn('refreshedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);
  await db.schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', column => column.primaryKey())
    .addColumn('sessionId', 'text', column => column.notNull().references('sessions.id').onDelete('cascade'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'accessTokens', ['sessionId']);
  await addIndex(db, 'accessTokens', ['expiresAt']);
  await db.schema
    .createTable('signInCodes')
    .addColumn('address', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('vouchedBy', 'text', mayReferTo('communities'))
    .addColumn('voucherRank', 'integer')
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodes_key', ['address', 'source'])
    .execute();
  await db.schema
    .createTable('setupLinks')
    .addColumn('hash', 'text', column => column.primaryKey())
    .addColumn('membershipId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
