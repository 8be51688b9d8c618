import { displayAddress } from '@smart-community/core/accounts/api';
import { profileApi, profileProblems } from '@smart-community/core/accounts/profile';
import { signInProblems } from '@smart-community/core/accounts/sign-in';
import { problems } from '@smart-community/core/api/problem';
import { phrase } from '@smart-community/core/phrase';
import { HOUR, toIso } from '@smart-community/core/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { redeemCode } from '../accounts/codes';
import { endSession } from '../accounts/sessions';
import { presentUser } from '../accounts/users';
import { notify } from '../inbox/notify';
import type { Person } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { isUniqueViolation, refuseOn, type Db, type Tables } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { reachesWholeAccount } from './reach';

const NUMBER_TRIES_PER_PERSON: RateLimit = { max: 20, per: HOUR };

type SessionFilter = (where: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool>;

/** Someone who lost their phone gets a code at the office, so a vouched sign-in may end others within its reach. */
async function withinReach(db: Db, caller: Person): Promise<SessionFilter> {
  const { userId, sessionId } = caller;
  const isWhole = await reachesWholeAccount(db, caller);
  return where => where.and(isWhole ? { userId } : { id: sessionId });
}

export function addSessionRoutes(server: Server): void {
  const { router, store } = server;

  router.add(profileApi.phones, async ({ caller, query }) =>
    fetchPage(
      store.read
        .selectFrom('sessions')
        .select(['id', 'deviceName', 'vouchedBy', 'createdAt', 'refreshedAt'])
        .where(await withinReach(store.read, caller)),
      { by: ['createdAt', 'id'], direction: 'desc' },
      query,
      ({ id, deviceName, vouchedBy, createdAt, refreshedAt }) => ({
        id,
        deviceName,
        isThisOne: id === caller.sessionId,
        byOffice: vouchedBy !== null,
        createdAt: toIso(createdAt),
        lastUsedAt: toIso(refreshedAt),
      }),
    ),
  );

  router.add(profileApi.signOutPhone, ({ caller, params }) =>
    store.write(async tx => {
      const session = await tx
        .selectFrom('sessions')
        .select(['id', 'userId'])
        .where('id', '=', params.id)
        .where(await withinReach(tx, caller))
        .executeTakeFirstOrThrow(problems.notFound);
      await endSession(server, tx, session);
      return {};
    }),
  );
}

export function addNumberRoute(server: Server): void {
  server.router.add(profileApi.changeNumber, async ({ caller, body: { to, code } }) => {
    // Otherwise a clerk could move the account to a number of their own, and be rid of the vouch.
    if (caller.vouchedBy) throw profileProblems.needsSentCode();
    server.limiter.spend(NUMBER_TRIES_PER_PERSON, caller.userId);
    const user = await server.store.write(async tx => {
      const proof = await redeemCode(tx, to, code);
      if (!proof || proof.vouchedBy) return null;
      const changed = await tx
        .updateTable('users')
        .set({ phone: to })
        .where('id', '=', caller.userId)
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(refuseOn(isUniqueViolation, profileProblems.numberTaken));
      for (const { communityId } of caller.memberships.slice(0, 1)) {
        await notify(server, tx, {
          communityId,
          userIds: [caller.userId],
          topic: 'security',
          title: phrase('Your number was changed', '您的手机号已更换'),
          body: phrase(
            `You now sign in with ${displayAddress(to)}. If this was not you, tell the office at once.`,
            `今后请使用 ${displayAddress(to)} 登录。如非本人操作，请立即联系物业。`,
          ),
          link: { screen: 'SignedInPhones' },
        });
      }
      return changed;
    });
    if (!user) throw signInProblems.wrongCode();
    return presentUser(user);
  });
}
