import { base32nopad } from '@scure/base';
import { parse as uuidToBytes, stringify as bytesToUuid } from 'uuid';
import { ascii, joinBytes } from '../bytes';
import { SECOND } from '../time';
import { KEY_ID_BYTES, SIGNATURE_BYTES } from './phone-keys';

export const MY_CODE_REFRESH = 60 * SECOND;
export const MY_CODE_VALIDITY = 90 * SECOND;
/** How far a phone's estimate of the time may run ahead of the checker's clock. */
export const MY_CODE_FUTURE_TOLERANCE = 15 * SECOND;

const PREFIX = 'MC';
/** 154 capitals and digits: all that QR version 6 holds at level M. */
const SHAPE = /^MC[A-Z2-7]{152}$/;
const USER_ID_BYTES = 16;
const TIME_BYTES = 5;
/** Keeps a signature made for anything else from passing as a code. */
const PURPOSE = ascii('smart-community my-code 1');

export interface MyCodeClaim {
  userId: string;
  keyId: string;
  /** Epoch milliseconds. The code keeps whole seconds. */
  issuedAt: number;
}

export interface MyCode extends MyCodeClaim {
  /** The bytes that `signature` must be the key's Ed25519 signature of. */
  signed: Uint8Array;
  signature: Uint8Array;
}

function claimBytes({ userId, keyId, issuedAt }: MyCodeClaim): Uint8Array {
  const seconds = Math.floor(issuedAt / SECOND);
  const time = Uint8Array.from({ length: TIME_BYTES }, (_, index) =>
    Math.floor(seconds / 256 ** (TIME_BYTES - 1 - index)),
  );
  return joinBytes(uuidToBytes(userId), base32nopad.decode(keyId), time);
}

export function encodeMyCode(claim: MyCodeClaim, sign: (message: Uint8Array) => Uint8Array): string {
  const bytes = claimBytes(claim);
  return PREFIX + base32nopad.encode(joinBytes(bytes, sign(joinBytes(PURPOSE, bytes))));
}

/** Null for anything that is not shaped like a My Code. It checks neither signature nor time. */
export function decodeMyCode(text: string): MyCode | null {
  if (!SHAPE.test(text)) return null;
  const bytes = base32nopad.decode(text.slice(PREFIX.length));
  const claim = bytes.slice(0, -SIGNATURE_BYTES);
  try {
    return {
      userId: bytesToUuid(claim.slice(0, USER_ID_BYTES)),
      keyId: base32nopad.encode(claim.slice(USER_ID_BYTES, USER_ID_BYTES + KEY_ID_BYTES)),
      issuedAt: claim.slice(-TIME_BYTES).reduce((sum, byte) => sum * 256 + byte, 0) * SECOND,
      signed: joinBytes(PURPOSE, claim),
      signature: bytes.slice(-SIGNATURE_BYTES),
    };
  } catch {
    // The first sixteen bytes are no UUID.
    return null;
  }
}

export function isMyCodeCurrent({ issuedAt }: Pick<MyCodeClaim, 'issuedAt'>, now: number): boolean {
  return issuedAt <= now + MY_CODE_FUTURE_TOLERANCE && now < issuedAt + MY_CODE_VALIDITY;
}

/** A code is one request at each door, which makes it good once there. */
export function requestIdOfMyCode({ keyId, issuedAt }: MyCodeClaim, doorId: string): string {
  return `code:${keyId}:${issuedAt}:${doorId}`;
}
