import { base64urlnopad, hex } from '@scure/base';
import type { Signed } from '@smart-community/core/bluetooth/messages';
import { joinBytes } from '@smart-community/core/bytes';
import * as crypto from 'react-native-quick-crypto';

// Keys are kept raw. These are the fixed DER headers that make them PKCS #8 and SPKI.
const PRIVATE_HEADER = hex.decode('302e020100300506032b657004220420');
const PUBLIC_HEADER = hex.decode('302a300506032b6570032100');

const wrapped = (header: Uint8Array, key: string): crypto.Buffer =>
  crypto.Buffer.from(joinBytes(header, base64urlnopad.decode(key)));

const privateKeyOf = (secretKey: string): crypto.PrivateKeyObject =>
  crypto.createPrivateKey({ key: wrapped(PRIVATE_HEADER, secretKey), format: 'der', type: 'pkcs8' });

/** An Ed25519 pair, each half in base64url. */
export function newKeyPair(): { secretKey: string; publicKey: string } {
  const secretKey = base64urlnopad.encode(Uint8Array.from(crypto.randomBytes(32)));
  const spki = crypto.createPublicKey(privateKeyOf(secretKey)).export({ format: 'der', type: 'spki' });
  return { secretKey, publicKey: base64urlnopad.encode(Uint8Array.from(spki).slice(PUBLIC_HEADER.length)) };
}

export function sign(secretKey: string, message: Uint8Array): Uint8Array {
  return Uint8Array.from(crypto.sign(null, message, privateKeyOf(secretKey)));
}

export function isSignedBy(publicKey: string, { signed, signature }: Signed): boolean {
  const key = crypto.createPublicKey({ key: wrapped(PUBLIC_HEADER, publicKey), format: 'der', type: 'spki' });
  return crypto.verify(null, signed, key, signature);
}
