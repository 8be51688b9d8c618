import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** What is stored in place of a token or key, so that a copy of the database signs nobody in. */
export function fingerprint(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
