import { base32nopad } from '@scure/base';
import { parse as uuidToBytes, stringify as bytesToUuid } from 'uuid';
import { ascii, joinBytes } from '../bytes';
import { KEY_ID_BYTES, SIGNATURE_BYTES } from '../doors/phone-keys';

/** A door's service has its `bleId` as UUID, and this one characteristic, written to and notified from. */
export const CHANNEL_UUID = '7c1d5a52-0b6e-4f0a-9d43-5c3f6a1e8b01';
export const PROTOCOL_VERSION = 1;

const REQUEST_ID_BYTES = 16;
const REASON_BYTES = 31;

export const kinds = {
  hello: { code: 1, bytes: 1 },
  challenge: { code: 2, bytes: 16 },
  proof: { code: 3, bytes: KEY_ID_BYTES + REQUEST_ID_BYTES + 2 + SIGNATURE_BYTES },
  result: { code: 4, bytes: REASON_BYTES + SIGNATURE_BYTES },
};

export type Sign = (message: Uint8Array) => Uint8Array;

/** Both signatures cover these, so neither is worth anything at another door or another time. */
export interface Occasion {
  doorId: string;
  challenge: Uint8Array;
}

export interface Proof {
  keyId: string;
  /** A UUID: the one that the same tap sent over the network. */
  requestId: string;
  /** Milliseconds that the tap had left when the challenge arrived. */
  timeLeft: number;
}

export interface Signed {
  /** The bytes that `signature` must be a signature of. */
  signed: Uint8Array;
  signature: Uint8Array;
}

function signedBytes(purpose: string, { doorId, challenge }: Occasion, ...parts: Uint8Array[]): Uint8Array {
  return joinBytes(ascii(`smart-community ${purpose} 1`), uuidToBytes(doorId), challenge, ...parts);
}

export function encodeProof(
  occasion: Occasion,
  { keyId, requestId, timeLeft }: Proof,
  sign: Sign,
): Uint8Array {
  const body = joinBytes(
    base32nopad.decode(keyId),
    uuidToBytes(requestId),
    Uint8Array.of(timeLeft / 256, timeLeft % 256),
  );
  return joinBytes(body, sign(signedBytes('ble-proof', occasion, body)));
}

export function decodeProof(occasion: Occasion, message: Uint8Array): (Proof & Signed) | null {
  const body = message.slice(0, -SIGNATURE_BYTES);
  try {
    return {
      keyId: base32nopad.encode(body.slice(0, KEY_ID_BYTES)),
      requestId: bytesToUuid(body.slice(KEY_ID_BYTES, KEY_ID_BYTES + REQUEST_ID_BYTES)),
      timeLeft: body.slice(-2).reduce((sum, byte) => sum * 256 + byte, 0),
      signed: signedBytes('ble-proof', occasion, body),
      signature: message.slice(-SIGNATURE_BYTES),
    };
  } catch {
    // The request id is no UUID.
    return null;
  }
}

/** The reason goes by name, so that a gateway and an app of different releases still agree. */
export function encodeResult(occasion: Occasion, proof: Uint8Array, reason: string, sign: Sign): Uint8Array {
  const body = ascii(reason.padEnd(REASON_BYTES).slice(0, REASON_BYTES));
  return joinBytes(body, sign(signedBytes('ble-result', occasion, proof, body)));
}

export function decodeResult(
  occasion: Occasion,
  proof: Uint8Array,
  message: Uint8Array,
): Signed & { reason: string } {
  const body = message.slice(0, REASON_BYTES);
  return {
    reason: String.fromCharCode(...body).trimEnd(),
    signed: signedBytes('ble-result', occasion, proof, body),
    signature: message.slice(REASON_BYTES),
  };
}
