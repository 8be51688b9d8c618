import { phrase, type Phrase } from '../phrase';
import { MINUTE } from '../time';

export const passStatuses = ['active', 'used', 'expired', 'revoked'] as const;
export type PassStatus = (typeof passStatuses)[number];

export const passStatusNames: Record<PassStatus, Phrase> = {
  active: phrase('Active', '有效'),
  used: phrase('Used', '已使用'),
  expired: phrase('Expired', '已过期'),
  revoked: phrase('Revoked', '已撤销'),
};

/** A pass without re-entry works for this long from its first use, to get from the gate to the lobby. */
export const VISIT_LENGTH = 15 * MINUTE;

/** Times are epoch milliseconds. */
export interface PassLife {
  validTo: number;
  allowsReentry: boolean;
  firstUsedAt: number | null;
  revokedAt: number | null;
}

/** Derived at each read, so that expiry needs no sweep. A pass that has yet to start is active. */
export function statusOf(
  { validTo, allowsReentry, firstUsedAt, revokedAt }: PassLife,
  now: number,
): PassStatus {
  if (revokedAt !== null) return 'revoked';
  if (now >= validTo) return 'expired';
  return firstUsedAt === null || allowsReentry ? 'active' : 'used';
}

/** The instant from which no door takes the pass. */
export function worksUntil({ validTo, allowsReentry, firstUsedAt, revokedAt }: PassLife): number {
  const visitEnd = firstUsedAt === null || allowsReentry ? Infinity : firstUsedAt + VISIT_LENGTH;
  return Math.min(validTo, visitEnd, revokedAt ?? Infinity);
}
