import { HOUR } from '@smart-community/core/time';
import { getUser } from '../accounts/users';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { changeEntries, erasedEntry, having, naming } from './entries';

/**
 * When the last owner of a home leaves, the owners who never joined have left too, and likewise
 * for tenants. Nothing says whose family an entry is, so those end in either case.
 */
async function endUnclaimed(
  server: Server,
  tx: Tx,
  { unitId, tenure }: Pick<Row<'memberships'>, 'unitId' | 'tenure'>,
): Promise<void> {
  if (!unitId || !tenure) return;
  const remaining = await tx
    .selectFrom('memberships')
    .select('id')
    .where(where => where.and({ unitId, tenure, status: 'active' }))
    .executeTakeFirst();
  if (remaining) return;
  await changeEntries(server, tx, { status: 'ended' }, having({ unitId, status: 'waiting' }), where =>
    where('livesAs', 'in', [tenure, 'family']),
  );
}

/** A tenancy that runs out takes its listed family along, even if the tenant never joined. */
async function endLapsed(server: Server, now: number): Promise<void> {
  const due = await server.store.read
    .selectFrom('listedResidents')
    .select(['id', 'unitId', 'livesAs'])
    .where('endsAt', '<=', now)
    .where('status', '=', 'waiting')
    .execute();
  for (const { id, unitId, livesAs } of due) {
    await server.store.write(async tx => {
      await takeTurn(tx, 'units', unitId);
      await changeEntries(server, tx, { status: 'ended' }, having({ id, status: 'waiting' }), where =>
        where('endsAt', '<=', now),
      );
      const tenants = tx
        .selectFrom('listedResidents')
        .select('id')
        .where(having({ unitId, livesAs, status: 'waiting' }));
      if (livesAs === 'tenant' && !(await tenants.executeTakeFirst()))
        await endUnclaimed(server, tx, { unitId, tenure: livesAs });
    });
  }
}

/** Spends an entry however its person arrives or leaves, so that it is never a way back in. */
export function followMembers(server: Server): void {
  const { hooks } = server;

  async function spend(tx: Tx, { unitId, userId }: Row<'memberships'>): Promise<void> {
    if (!unitId) return;
    const theirs = naming(await getUser(tx, userId));
    await changeEntries(
      server,
      tx,
      { status: 'joined', userId },
      having({ unitId, status: 'waiting' }),
      theirs,
    );
  }
  hooks.on('membershipActivated', spend);
  hooks.on('membershipEnded', async (tx, membership) => {
    const { unitId, userId } = membership;
    if (!unitId) return;
    // They may have taken a listed number since they joined.
    await spend(tx, membership);
    await changeEntries(server, tx, { status: 'ended' }, having({ unitId, userId }));
    await endUnclaimed(server, tx, membership);
  });
  hooks.on('occupancyEnded', (tx, { unitId }) =>
    changeEntries(server, tx, { status: 'ended' }, having({ unitId, status: 'waiting', livesAs: 'family' })),
  );

  // Only where the account has been a member or applied: an office's sign-in code must not reach further.
  hooks.on('accountDeleting', (tx, account) => {
    const { userId } = account;
    const communities = tx.selectFrom('memberships').select('communityId').where('userId', '=', userId);
    return changeEntries(
      server,
      tx,
      erasedEntry,
      where => where.or([where('userId', '=', userId), naming(account)(where)]),
      where => where('communityId', 'in', communities),
    );
  });

  server.sweeps.add('lapsed list entries', HOUR, now => endLapsed(server, now));
}
