import { displayAddress } from '@smart-community/core/accounts/api';
import { signInApi, signInProblems } from '@smart-community/core/accounts/sign-in';
import { titleRanks } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { HOUR, toIso } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { selectInvitations } from '../households/invitations';
import { notify } from '../inbox/notify';
import type { Caller } from '../platform/caller';
import type { Db, Tx } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { vouchCovers } from './authenticate';
import { CODE_LIFETIME, issueCode } from './codes';
import type { Vouch } from './tables';
import { addressColumn, findUser, getUser } from './users';

const CODES_PER_CLERK: RateLimit = { max: 240, per: HOUR };

/** False if the address belongs to staff who are not outranked, or to a member of another community. */
export async function mayVouchFor(db: Db, vouch: Vouch, address: string): Promise<boolean> {
  if (vouch.vouchedBy === null) return true;
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['communityId', 'title'])
    .where(`users.${addressColumn(address)}`, '=', address)
    .where('status', 'in', ['pending', 'active'])
    .execute();
  return memberships.every(membership => vouchCovers(vouch, membership));
}

/** A newcomer would sign in and find nothing, since a vouched sign-in cannot see such an invitation. */
async function isInvitedTooHigh(tx: Tx, vouch: Vouch, address: string): Promise<boolean> {
  if (await findUser(tx, address)) return false;
  const invitations = await selectInvitations(tx, tx.now)
    .where('address', '=', address)
    .where('invitations.communityId', '=', vouch.vouchedBy)
    .execute();
  return invitations.some(invitation => !vouchCovers(vouch, invitation));
}

async function warnHousehold(server: Server, tx: Tx, caller: Caller, address: string): Promise<void> {
  const user = await findUser(tx, address);
  if (!user) return;
  const housemates = await tx
    .selectFrom('memberships as theirs')
    .innerJoin('memberships as housemate', 'housemate.occupancyId', 'theirs.occupancyId')
    .select('housemate.userId')
    .where('theirs.userId', '=', user.id)
    .where('theirs.communityId', '=', caller.communityId)
    .where('theirs.status', '=', 'active')
    .where('housemate.status', '=', 'active')
    .execute();
  const clerk = await getUser(tx, caller.userId);
  const name = user.name || displayAddress(address);
  await notify(server, tx, {
    communityId: caller.communityId,
    userIds: [user.id, ...housemates.map(({ userId }) => userId)],
    topic: 'security',
    title: phrase('The office issued a sign-in code', '物业发放了登录验证码'),
    body: phrase(
      `${clerk.name} issued a code for ${name}. If nobody asked for it, tell the office at once.`,
      `${clerk.name} 为 ${name} 发放了验证码。如非本人申请，请立即联系物业。`,
    ),
  });
}

export function addOfficeCodeRoute(server: Server): void {
  server.router.add(signInApi.officeCode, ({ caller, body: { to } }) => {
    server.limiter.spend(CODES_PER_CLERK, caller.userId);
    return server.store.write(async tx => {
      const vouch = { vouchedBy: caller.communityId, voucherRank: titleRanks[caller.title!] };
      if (!(await mayVouchFor(tx, vouch, to))) throw signInProblems.noOfficeCode();
      if (await isInvitedTooHigh(tx, vouch, to)) throw signInProblems.invitedTooHigh();
      const code = await issueCode(tx, to, vouch);
      const shown = displayAddress(to);
      await audit(tx, caller, phrase(`Issued a sign-in code for ${shown}`, `为 ${shown} 发放了登录验证码`));
      await warnHousehold(server, tx, caller, to);
      return { to, code, expiresAt: toIso(tx.now + CODE_LIFETIME) };
    });
  });
}
