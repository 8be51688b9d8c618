import { displayAddress } from '@smart-community/core/accounts/api';
import { profileApi } from '@smart-community/core/accounts/profile';
import { membershipApi, membershipProblems } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { sql } from 'kysely';
import { endSession } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { audit } from '../audit/record';
import { announceMembership, endMembership } from '../people/lifecycle';
import { getMember, placeOf, signsIn } from '../people/members';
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

async function erasePerson(server: Server, tx: Tx, userId: string): Promise<void> {
  const { phone, email } = await getUser(tx, userId);
  await endAllAccess(server, tx, userId);
  await server.hooks.run('accountDeleting', tx, { userId, phone, email });
  await forgetAddresses(tx, { userId, phone, email });
  for (const { name, by, onDeletion } of (await personalTables()).toReversed())
    if (onDeletion === 'erase') await untyped(tx).deleteFrom(name).where(by, '=', userId).execute();
  await tx
    .updateTable('users')
    .set({ name: '', phone: null, email: null })
    .where('id', '=', userId)
    .execute();
}

export function addDeletionRoutes(server: Server): void {
  const { router, store } = server;

  router.add(profileApi.deleteAccount, ({ caller }) =>
    store.write(async tx => {
      await takeTurn(tx, 'users', caller.userId);
      await requireWholeAccount(tx, caller);
      await erasePerson(server, tx, caller.userId);
      return {};
    }),
  );

  router.add(membershipApi.erase, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const member = await getMember(tx, caller.communityId, id);
      const { userId } = member;
      await takeTurn(tx, 'users', userId);
      const held = tx
        .selectFrom('memberships')
        .select('id')
        .where('userId', '=', userId)
        .where('status', '!=', 'removed');
      if (signsIn(member) || (await held.executeTakeFirst())) throw membershipProblems.notErasable();
      await erasePerson(server, tx, userId);
      const home = placeOf(member);
      await audit(
        tx,
        caller,
        phrase(`Erased a former member of ${home.en}`, `清除了${home.zh}一名已迁出成员的资料`),
      );
      return {};
    }),
  );
}
