import type { RosterPass, RosterPerson } from '@smart-community/core/doors/roster';
import { vouchCovers } from '../accounts/authenticate';
import type { Db, Row } from '../platform/database/store';
import { fingerprint } from '../platform/secrets';

/** What a gateway needs to know of these people: keys and rights, and no names. */
export async function readPeople(db: Db, communityId: string, userIds: string[]): Promise<RosterPerson[]> {
  if (userIds.length === 0) return [];
  const people = new Map<string, RosterPerson>(
    userIds.map(userId => [userId, { userId, memberships: [], keys: [] }]),
  );
  const memberships = await db
    .selectFrom('memberships')
    .leftJoin('units', 'units.id', 'memberships.unitId')
    .select([
      'userId',
      'memberships.communityId',
      'status',
      'title',
      'unitId',
      'livesHere',
      'endsAt',
      'building',
      'entrance',
    ])
    .where('userId', 'in', userIds)
    .execute();
  const titles = new Map<string, Row<'memberships'>['title']>();
  for (const { userId, title, unitId, endsAt, ...row } of memberships) {
    if (row.communityId !== communityId || row.status !== 'active') continue;
    if (title) titles.set(userId, title);
    const home = unitId
      ? { unitId, building: row.building!, entrance: row.entrance!, livesHere: row.livesHere === 1 }
      : null;
    people.get(userId)!.memberships.push({ home, endsAt });
  }
  const keys = await db
    .selectFrom('phoneKeys')
    .innerJoin('sessions', 'sessions.id', 'phoneKeys.sessionId')
    .select(['phoneKeys.userId', 'keyId', 'publicKey', 'vouchedBy', 'voucherRank'])
    .where('phoneKeys.userId', 'in', userIds)
    .execute();
  for (const { userId, keyId, publicKey, ...vouch } of keys) {
    const person = people.get(userId)!;
    if (person.memberships.length === 0 || !vouchCovers(vouch, { communityId, title: null })) continue;
    person.keys.push({
      keyId,
      publicKey,
      asStaff: vouchCovers(vouch, { communityId, title: titles.get(userId) ?? null }),
    });
  }
  return [...people.values()];
}

export function toRosterPass(pass: Row<'passes'>): RosterPass {
  const { id, hostId, unitId, validFrom, validTo, firstUsedAt } = pass;
  return {
    id,
    hostId,
    unitId,
    validFrom,
    validTo,
    firstUsedAt,
    codeHash: fingerprint(pass.code),
    pinHash: fingerprint(pass.pin),
    doorIds: JSON.parse(pass.doorIds) as string[],
    allowsReentry: pass.allowsReentry === 1,
    revoked: pass.revokedAt !== null,
  };
}
