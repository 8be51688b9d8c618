import type { Sign } from '@smart-community/core/bluetooth/messages';
import { createPrivateKey, createPublicKey, hkdfSync, sign } from 'node:crypto';

const PKCS8_ED25519 = Buffer.from('302e020100300506032b657004220420', 'hex');

/** Derived from the pairing key, so it needs no storage of its own and ends when that key does. */
export function signingKeyOf(pairingKey: string): { publicKey: string; sign: Sign } {
  const seed = Buffer.from(hkdfSync('sha256', pairingKey, '', 'bluetooth results', 32));
  const key = createPrivateKey({ key: Buffer.concat([PKCS8_ED25519, seed]), format: 'der', type: 'pkcs8' });
  return {
    publicKey: createPublicKey(key).export({ format: 'jwk' }).x!,
    sign: message => sign(null, message, key),
  };
}
