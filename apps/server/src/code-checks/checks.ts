import {
  codeCheckApi,
  judgeCode,
  type CodeCheck,
  type ListedKey,
} from '@smart-community/core/doors/code-checks';
import { decodeMyCode, type MyCode } from '@smart-community/core/doors/my-code';
import { toIso } from '@smart-community/core/time';
import { verify } from 'node:crypto';
import { vouchCovers } from '../accounts/authenticate';
import { placeOf, selectMembers } from '../people/members';
import { fetchPage } from '../platform/database/paging';
import type { Db } from '../platform/database/store';
import type { Server } from '../platform/server';

function isSignedBy(x: string, { signed, signature }: MyCode): boolean {
  return verify(null, signed, { key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' }, signature);
}

/** Of these keys, those whose sign-in holds an active membership here, and which memberships those are. */
async function admittedKeys(
  db: Db,
  communityId: string,
  keyIds: string[],
  now: number,
): Promise<{ key: ListedKey; membershipIds: string[] }[]> {
  if (keyIds.length === 0) return [];
  const rows = await db
    .selectFrom('phoneKeys')
    .innerJoin('sessions', 'sessions.id', 'phoneKeys.sessionId')
    .innerJoin('memberships', 'memberships.userId', 'phoneKeys.userId')
    .select(['keyId', 'publicKey', 'vouchedBy', 'voucherRank'])
    .select(['memberships.id', 'memberships.communityId', 'title', 'status', 'endsAt'])
    .where('keyId', 'in', keyIds)
    .execute();
  const held = rows.filter(
    row =>
      row.communityId === communityId &&
      row.status === 'active' &&
      (row.endsAt ?? Infinity) > now &&
      vouchCovers(row, row),
  );
  return keyIds.flatMap(keyId => {
    const own = held.filter(row => row.keyId === keyId);
    if (!own[0]) return [];
    const end = Math.max(...own.map(({ endsAt }) => endsAt ?? Infinity));
    const key = { keyId, publicKey: own[0].publicKey, until: end === Infinity ? null : toIso(end) };
    return { key, membershipIds: own.map(({ id }) => id) };
  });
}

/** Judges a scanned My Code. `userId` is its holder's, and is set only for someone who may enter. */
export async function checkMyCode(
  db: Db,
  communityId: string,
  text: string,
  now: number,
): Promise<CodeCheck & { userId?: string }> {
  const code = decodeMyCode(text);
  if (!code) return { verdict: 'invalid', person: null };
  const [holder] = await admittedKeys(db, communityId, [code.keyId], now);
  const verdict = judgeCode(code, holder?.key, now, isSignedBy);
  if (!holder || verdict !== 'may_enter') return { verdict, person: null };
  // Who it is comes from the key. The user id in the code is only what the phone says.
  const members = await selectMembers(db)
    .where('memberships.id', 'in', holder.membershipIds)
    .orderBy('memberships.id')
    .execute();
  const [first] = members;
  if (!first) return { verdict: 'unknown', person: null };
  return { verdict, person: { name: first.name, places: members.map(placeOf) }, userId: first.userId };
}

export function addCheckRoutes({ router, store, clock }: Server): void {
  router.add(codeCheckApi.check, async ({ caller, body }) => {
    const { verdict, person } = await checkMyCode(store.read, caller.communityId, body.code, clock.now());
    return { verdict, person };
  });

  router.add(codeCheckApi.keys, async ({ caller: { communityId }, query }) => {
    const candidates = store.read
      .selectFrom('phoneKeys')
      .select('keyId')
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('memberships')
            .select('id')
            .whereRef('memberships.userId', '=', 'phoneKeys.userId')
            .where('communityId', '=', communityId)
            .where('status', '=', 'active'),
        ),
      );
    const { items, next } = await fetchPage(
      candidates,
      { by: ['keyId'], direction: 'asc' },
      query,
      row => row.keyId,
    );
    const admitted = await admittedKeys(store.read, communityId, items, clock.now());
    return { items: admitted.map(({ key }) => key), next };
  });
}
