import { CODE_LENGTH } from '@smart-community/core/accounts/sign-in';
import { MINUTE } from '@smart-community/core/time';
import { randomInt } from 'node:crypto';
import type { Tx } from '../platform/database/store';
import { fingerprint } from '../platform/secrets';
import type { Vouch } from './tables';

export const CODE_LIFETIME = 5 * MINUTE;
const MAX_TRIES = 5;

const unvouched: Vouch = { vouchedBy: null, voucherRank: null };

/** Replaces the address's last code from the same source, so asking for a sent code leaves an office's alone. */
export async function issueCode(tx: Tx, address: string, vouch: Vouch = unvouched): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = { ...vouch, hash: fingerprint(address + code), tries: 0, expiresAt: tx.now + CODE_LIFETIME };
  await tx
    .insertInto('signInCodes')
    .values({ address, source: vouch.vouchedBy ?? 'sent', ...fresh })
    .onConflict(conflict => conflict.columns(['address', 'source']).doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses a code up, or counts a wrong try and answers null. The write must commit either way. */
export async function redeemCode(tx: Tx, address: string, code: string): Promise<Vouch | null> {
  const candidates = await tx
    .updateTable('signInCodes')
    .set(column => ({ tries: column('tries', '+', 1) }))
    .where('address', '=', address)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', tx.now)
    .returningAll()
    .execute();
  const match = candidates.find(({ hash }) => hash === fingerprint(address + code));
  if (!match) return null;
  await tx.deleteFrom('signInCodes').where('address', '=', address).execute();
  return { vouchedBy: match.vouchedBy, voucherRank: match.voucherRank };
}
