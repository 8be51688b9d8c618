import { normalizeAddress } from '@smart-community/core/accounts/address';
import { signInApi, signInProblems } from '@smart-community/core/accounts/sign-in';
import { titleRanks } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { DAY } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { createCommunity } from '../communities/queries';
import { addMember } from '../people/lifecycle';
import type { Db, Store, Tx } from '../platform/database/store';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';
import { startSession } from './sessions';
import { addressColumn, ensureUser } from './users';

const LINK_LIFETIME = DAY;
/** A link proves the operator's trust, not the address, so its sign-in stays within one community. */
const OPERATOR_RANK = titleRanks.admin + 1;

/** The token rides in the fragment, which browsers send to no server or proxy log. */
export async function issueSetupLink(
  store: Store,
  baseUrl: string,
  membershipId: string | null = null,
): Promise<string> {
  const token = newSecret();
  await store.write(tx =>
    tx
      .insertInto('setupLinks')
      .values({ hash: fingerprint(token), membershipId, expiresAt: tx.now + LINK_LIFETIME })
      .execute(),
  );
  return `${baseUrl}/#setup=${token}`;
}

/** A link for the first community, which replaces any earlier one. Null once a community exists. */
export async function firstSetupLink(store: Store, baseUrl: string): Promise<string | null> {
  if (await store.read.selectFrom('communities').select('id').limit(1).executeTakeFirst()) return null;
  await store.write(tx => tx.deleteFrom('setupLinks').execute());
  return issueSetupLink(store, baseUrl);
}

/** The communities of which this phone or e-mail is an admin. */
export function adminSeatsOf(db: Db, typed: string): Promise<{ membershipId: string; community: string }[]> {
  const address = normalizeAddress(typed) ?? typed;
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select(['memberships.id as membershipId', 'communities.name as community'])
    .where(`users.${addressColumn(address)}`, '=', address)
    .where('title', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
}

async function spendLink(tx: Tx, token: string): Promise<string | null> {
  const link = await tx
    .deleteFrom('setupLinks')
    .where('hash', '=', fingerprint(token))
    .where('expiresAt', '>', tx.now)
    .returning('membershipId')
    .executeTakeFirstOrThrow(signInProblems.deadLink);
  return link.membershipId;
}

export function addSetupRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(signInApi.inspectLink, async ({ body }) => {
    const link = await store.read
      .selectFrom('setupLinks')
      .select('membershipId')
      .where('hash', '=', fingerprint(body.token))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirstOrThrow(signInProblems.deadLink);
    return { purpose: link.membershipId ? 'recover' : 'create' };
  });

  router.add(signInApi.setUp, ({ body: { token, adminName, to, deviceName, ...details } }) =>
    store.write(async tx => {
      if (await spendLink(tx, token)) throw signInProblems.deadLink();
      const communityId = await createCommunity(tx, details);
      const userId = await ensureUser(tx, to, adminName);
      await addMember(server, tx, { communityId, userId, role: 'staff', title: 'admin' });
      await audit(tx, { communityId, userId }, phrase('Created the community', '创建了小区'));
      return startSession(tx, { userId, deviceName, vouchedBy: communityId, voucherRank: OPERATOR_RANK });
    }),
  );

  router.add(signInApi.recover, ({ body: { token, deviceName } }) =>
    store.write(async tx => {
      const admin = await tx
        .selectFrom('memberships')
        .select(['communityId', 'userId'])
        .where('id', '=', (await spendLink(tx, token)) ?? '')
        .where('status', '=', 'active')
        .executeTakeFirstOrThrow(signInProblems.deadLink);
      await audit(tx, admin, phrase('Signed in with a link from the operator', '通过运维人员提供的链接登录'));
      return startSession(tx, {
        userId: admin.userId,
        deviceName,
        vouchedBy: admin.communityId,
        voucherRank: OPERATOR_RANK,
      });
    }),
  );
}
