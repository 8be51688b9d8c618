import { accountApi } from '@smart-community/core/accounts/api';
import { problems } from '@smart-community/core/api/problem';
import { HOUR } from '@smart-community/core/time';
import { communityColumns } from '../communities/queries';
import { presentMembership, selectMembers } from '../people/members';
import type { Feature, Server } from '../platform/server';
import { requireWholeAccount } from '../profile/reach';
import { addOfficeCodeRoute } from './office-codes';
import { admitPhones } from './phone-sockets';
import { endSession, IDLE_LIFETIME, rotateTokens, signOut } from './sessions';
import { addSetupRoutes } from './setup-links';
import { addSignInRoutes } from './sign-in';
import { createAccountTables } from './tables';
import { getUser, presentUser } from './users';

function addAccountRoutes(server: Server): void {
  const { router, store } = server;

  router.add(accountApi.me, async ({ caller }) => {
    const user = presentUser(await getUser(store.read, caller.userId));
    if (caller.memberships.length === 0) return { user, communities: [], memberships: [] };
    const [memberships, communities] = await Promise.all([
      selectMembers(store.read)
        .where(
          'memberships.id',
          'in',
          caller.memberships.map(({ id }) => id),
        )
        .orderBy('memberships.id')
        .execute(),
      store.read
        .selectFrom('communities')
        .select(communityColumns)
        .where(
          'id',
          'in',
          caller.memberships.map(({ communityId }) => communityId),
        )
        .orderBy('id')
        .execute(),
    ]);
    return { user, communities, memberships: memberships.map(presentMembership) };
  });

  router.add(accountApi.rename, ({ caller, body }) =>
    store.write(async tx => {
      await requireWholeAccount(tx, caller);
      await tx.updateTable('users').set(body).where('id', '=', caller.userId).execute();
      return presentUser(await getUser(tx, caller.userId));
    }),
  );

  router.add(accountApi.refresh, async ({ body }) => {
    const tokens = await store.write(tx => rotateTokens(server, tx, body.refreshToken, body.requestId));
    if (!tokens) throw problems.signedOut();
    return tokens;
  });

  router.add(accountApi.signOut, async ({ body }) => {
    await store.write(tx => signOut(server, tx, body.refreshToken));
    return {};
  });
}

function forgetExpired(server: Server, now: number): Promise<void> {
  return server.store.write(async tx => {
    for (const table of ['accessTokens', 'signInCodes', 'setupLinks'] as const) {
      await tx.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
    const idle = await tx
      .selectFrom('sessions')
      .select(['id', 'userId'])
      .where('refreshedAt', '<=', now - IDLE_LIFETIME)
      .limit(200)
      .execute();
    for (const session of idle) await endSession(server, tx, session);
  });
}

export const accounts: Feature = {
  migrations: { '0020-accounts': createAccountTables },
  tables: {
    users: { by: 'id', onDeletion: 'keep' },
    sessions: {
      by: 'userId',
      onDeletion: 'erase',
      secret: ['chainHash', 'refreshHash', 'previousHash', 'requestHash', 'salt'],
    },
    accessTokens: 'none',
    signInCodes: 'none',
    setupLinks: 'none',
  },
  register(server) {
    addSignInRoutes(server);
    addOfficeCodeRoute(server);
    addSetupRoutes(server);
    addAccountRoutes(server);
    admitPhones(server);
    server.sweeps.add('expired sign-ins', HOUR, now => forgetExpired(server, now));
  },
};
