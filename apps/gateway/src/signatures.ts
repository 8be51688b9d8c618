import { verify } from 'node:crypto';

interface Signed {
  signed: Uint8Array;
  signature: Uint8Array;
}

/** `x` is a phone's raw Ed25519 public key in base64url, as the roster holds it. */
export function isSignedBy(x: string, { signed, signature }: Signed): boolean {
  return verify(null, signed, { key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' }, signature);
}
