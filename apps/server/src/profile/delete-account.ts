import { displayAddress } from '@smart-community/core/accounts/api';
import { profileApi } from '@smart-community/core/accounts/profile';
import { sql } from 'kysely';
import { endSession } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { announceMembership, endMembership } from '../people/lifecycle';
import { takeTurn, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import type { DeletedAccount } from './hooks';
import { personalTables, untyped } from './personal-tables';
import { requireWholeAccount } from './reach';

async function endAllAccess(server: Server, tx: Tx, userId: string): Promise<void> {
  const theirs = tx.selectFrom('memberships').selectAll().where('userId', '=', userId).orderBy('id');
  // Read afresh each time, since ending one membership can end or change others.
  const nextActive = theirs.where('status', '=', 'active');
  for (let held = await nextActive.executeTakeFirst(); held; held = await nextActive.executeTakeFirst())
    await endMembership(server, tx, held);
  for (const application of await theirs.where('status', '=', 'pending').execute())
    await announceMembership(server, tx, { ...application, status: 'removed' });
  const sessions = await tx.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
  for (const { id } of sessions) await endSession(server, tx, { id, userId });
}

/** Names stay in the audit trail: anyone could choose a name that would blank out other entries. */
async function forgetAddresses(tx: Tx, { userId, phone, email }: DeletedAccount): Promise<void> {
  const communities = tx.selectFrom('memberships').select('communityId').where('userId', '=', userId);
  for (const address of [phone, email].filter(known => known !== null)) {
    await tx.deleteFrom('signInCodes').where('address', '=', address).execute();
    // With the space before it, so that li@example.com does not match ali@example.com.
    const shown = ` ${displayAddress(address)}`;
    await tx
      .updateTable('auditEntries')
      .set({ en: sql`replace(en, ${shown}, ' ***')`, zh: sql`replace(zh, ${shown}, ' ***')` })
      .where('communityId', 'in', communities)
      .where('en', 'like', `%${shown}%`)
      .execute();
  }
}

export function addDeletionRoute(server: Server): void {
  server.router.add(profileApi.deleteAccount, async ({ caller }) => {
    const { userId } = caller;
    const erased = (await personalTables()).filter(({ onDeletion }) => onDeletion === 'erase').reverse();
    await server.store.write(async tx => {
      await takeTurn(tx, 'users', userId);
      await requireWholeAccount(tx, caller);
      const { phone, email } = await getUser(tx, userId);
      await endAllAccess(server, tx, userId);
      await server.hooks.run('accountDeleting', tx, { userId, phone, email });
      await forgetAddresses(tx, { userId, phone, email });
      for (const { name, by } of erased) await untyped(tx).deleteFrom(name).where(by, '=', userId).execute();
      await tx
        .updateTable('users')
        .set({ name: '', phone: null, email: null })
        .where('id', '=', userId)
        .execute();
    });
    return {};
  });
}
