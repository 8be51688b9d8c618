import type { Title } from '@smart-community/core/people/permissions';
import { sql } from 'kysely';
import {
  addIndex,
  communityTable,
  refersTo,
  required,
  mayReferTo,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';

declare module '../platform/database/store' {
  interface Tables {
    /** Open ones only: an answer, a cancellation or the inviter's leaving deletes the row. */
    invitations: CommunityRow & {
      invitedBy: string;
      /** The membership that gave the right to invite. */
      inviterSeatId: string;
      /** Normalised. No account is made for it until its owner signs in. */
      address: string;
      name: string;
      /** Staff are offered a title, and family a unit. */
      title: Title | null;
      unitId: string | null;
      endsAt: number | null;
      expiresAt: number;
    };
  }
}

export async function createInvitationTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'invitations')
    .addColumn('invitedBy', 'text', refersTo('users'))
    .addColumn('inviterSeatId', 'text', refersTo('memberships'))
    .addColumn('address', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('title', 'text')
    .addColumn('unitId', 'text', mayReferTo('units'))
    .addColumn('endsAt', 'bigint')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'invitations', ['communityId', 'unitId']);
  await addIndex(db, 'invitations', ['inviterSeatId']);
  await sql`create unique index invitations_once on invitations (address, "communityId", coalesce("unitId", ''))`.execute(
    db,
  );
}
