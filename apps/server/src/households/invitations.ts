import { householdApi } from '@smart-community/core/people/households';
import {
  INVITATION_LIFETIME,
  invitationProblems,
  type Invitation,
} from '@smart-community/core/people/invitations';
import { staffApi } from '@smart-community/core/people/staff';
import type { UnitAddress } from '@smart-community/core/people/units';
import { HOUR, toIso } from '@smart-community/core/time';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import { findUser } from '../accounts/users';
import { addressOf } from '../people/members';
import type { Db, Row, Tables, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';

export const INVITATIONS_PER_PERSON: RateLimit = { max: 60, per: HOUR };

export type InvitationRow = Row<'invitations'> &
  Nullable<UnitAddress> & { communityName: string; inviterName: string };
type InvitationQuery = SelectQueryBuilder<Tables, 'invitations', InvitationRow>;

/** Those that can still be accepted: not expired, and from someone who is still a member. */
export function selectInvitations(db: Db, now: number): InvitationQuery {
  return db
    .selectFrom('invitations')
    .innerJoin('communities', 'communities.id', 'invitations.communityId')
    .innerJoin('users', 'users.id', 'invitations.invitedBy')
    .innerJoin('memberships as seat', 'seat.id', 'invitations.inviterSeatId')
    .leftJoin('units', 'units.id', 'invitations.unitId')
    .selectAll('invitations')
    .select([
      'communities.name as communityName',
      'users.name as inviterName',
      'building',
      'entrance',
      'number',
    ])
    .where('invitations.expiresAt', '>', now)
    .where(where =>
      where('seat.endsAt', 'is', null).or('seat.endsAt', '>', now),
    ) as unknown as InvitationQuery;
}

export function presentInvitation(row: InvitationRow): Invitation {
  const { id, communityId, communityName, inviterName, name, title } = row;
  return {
    ...{ id, communityId, communityName, inviterName, name, title },
    to: row.address,
    unit: addressOf(row),
    endsAt: toIso(row.endsAt),
    expiresAt: toIso(row.expiresAt),
  };
}

async function announceInvitation(server: Server, tx: Tx, invitation: Row<'invitations'>): Promise<void> {
  const { communityId, invitedBy, title, address } = invitation;
  const watchers = [rooms.user(communityId, invitedBy), rooms.staff(communityId, 'staff.manage')];
  server.live.stale(tx, watchers, title ? staffApi.invitations : householdApi.get);
  const invitee = await findUser(tx, address);
  // The invitee may be in none of this community's rooms yet.
  if (invitee) tx.afterCommit(() => server.cluster.publish('rightsChanged', { userId: invitee.id }));
}

/** Deletes the invitations with these fields, and answers how many there were. */
export async function dropInvitations(
  server: Server,
  tx: Tx,
  match: Partial<Row<'invitations'>>,
): Promise<number> {
  const dropped = await tx
    .deleteFrom('invitations')
    .where(where => where.and(match))
    .returningAll()
    .execute();
  for (const invitation of dropped) await announceInvitation(server, tx, invitation);
  return dropped.length;
}

/** The letter holds none of the inviter's words, so that it is no way to write to strangers. */
function sendLetter(server: Server, { address, communityName }: InvitationRow): void {
  const { courier, log } = server;
  if (!courier.canReach(address)) return;
  courier
    .send({
      to: address,
      subject: `${communityName}: 邀请 Invitation`,
      text: `您收到了 ${communityName} 的邀请，请登录后接受。You are invited to ${communityName}. Sign in to accept: ${server.publicUrl()}`,
    })
    .catch((err: unknown) => log.warn({ err }, 'An invitation could not be sent. It still shows at sign-in'));
}

type Offer = Omit<Row<'invitations'>, 'id' | 'createdAt' | 'expiresAt'>;

/** Replaces any earlier invitation of that address to that place. Take the unit's or the community's turn first. */
export async function invite(server: Server, tx: Tx, offer: Offer): Promise<Invitation> {
  const { communityId, address, unitId, endsAt } = offer;
  const userId = (await findUser(tx, address))?.id ?? '';
  const seat = await tx
    .selectFrom('memberships')
    .select('id')
    .where(where => where.and({ communityId, userId, unitId, status: 'active' }))
    .executeTakeFirst();
  if (seat) throw invitationProblems.alreadyIn();
  await dropInvitations(server, tx, { communityId, address, unitId });
  const id = newId();
  const expiresAt = Math.min(tx.now + INVITATION_LIFETIME, endsAt ?? Infinity);
  await tx
    .insertInto('invitations')
    .values({ ...offer, id, expiresAt, createdAt: tx.now })
    .execute();
  const invitation = await selectInvitations(tx, tx.now)
    .where('invitations.id', '=', id)
    .executeTakeFirstOrThrow();
  await announceInvitation(server, tx, invitation);
  tx.afterCommit(() => sendLetter(server, invitation));
  return presentInvitation(invitation);
}
