import { codeCheckApi, judgeCode, type ListedKey } from '@smart-community/core/doors/code-checks';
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

export function addCheckRoutes({ router, store, clock }: Server): void {
  router.add(codeCheckApi.check, async ({ caller, body }) => {
    const code = decodeMyCode(body.code);
    if (!code) return { verdict: 'invalid', person: null };
    const now = clock.now();
    const [holder] = await admittedKeys(store.read, caller.communityId, [code.keyId], now);
    const verdict = judgeCode(code, holder?.key, now, isSignedBy);
    if (!holder || verdict !== 'may_enter') return { verdict, person: null };
    // The name comes from the key. The user id in the code is only what the phone says.
    const members = await selectMembers(store.read)
      .where('memberships.id', 'in', holder.membershipIds)
      .orderBy('memberships.id')
      .execute();
    return { verdict, person: { name: members[0]?.name ?? '', places: members.map(placeOf) } };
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
