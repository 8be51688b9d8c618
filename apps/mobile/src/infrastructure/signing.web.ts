import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import type { Signed } from '@smart-community/core/bluetooth/messages';

const { encode, decode } = base64urlnopad;

export function newKeyPair(): { secretKey: string; publicKey: string } {
  const { secretKey, publicKey } = ed25519.keygen();
  return { secretKey: encode(secretKey), publicKey: encode(publicKey) };
}

export function sign(secretKey: string, message: Uint8Array): Uint8Array {
  return ed25519.sign(message, decode(secretKey));
}

export function isSignedBy(publicKey: string, { signed, signature }: Signed): boolean {
  return ed25519.verify(signature, signed, decode(publicKey));
}
