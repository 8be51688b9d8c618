import {
  decodeResult,
  encodeProof,
  kinds,
  PROTOCOL_VERSION,
  type Occasion,
  type Sign,
  type Signed,
} from './messages';
import { Gatherer, toPackets } from './packets';

const RESEND_AFTER = 250;

/** One connection to a door. Packets may be lost, repeated or reordered. */
export interface Link {
  /** Rejects once the connection is gone. */
  send(packet: Uint8Array): Promise<unknown>;
  listen(listener: (packet: Uint8Array) => void): void;
}

export interface BluetoothTap {
  doorId: string;
  keyId: string;
  requestId: string;
  sign: Sign;
  isFromDoor(result: Signed): boolean;
  /** Milliseconds until the tap is dead. Zero once it is no longer wanted. */
  timeLeft(): number;
}

/** Resolves with the door's signed reason, or with null if none came in time. Rejects if the link breaks. */
export async function askDoor(link: Link, tap: BluetoothTap): Promise<string | null> {
  const challenges = new Gatherer(kinds.challenge);
  const results = new Gatherer(kinds.result);
  let outgoing = toPackets(kinds.hello, Uint8Array.of(PROTOCOL_VERSION));
  let asked: { occasion: Occasion; proof: Uint8Array } | undefined;
  let reason: string | null = null;
  let wake = (): void => {};

  link.listen(packet => {
    if (asked) {
      const message = results.add(packet);
      const result = message && decodeResult(asked.occasion, asked.proof, message);
      if (!result || !tap.isFromDoor(result)) return;
      reason = result.reason;
    } else {
      const challenge = challenges.add(packet);
      const timeLeft = Math.floor(tap.timeLeft());
      if (!challenge || timeLeft <= 0) return;
      const occasion = { doorId: tap.doorId, challenge };
      const proof = encodeProof(occasion, { keyId: tap.keyId, requestId: tap.requestId, timeLeft }, tap.sign);
      asked = { occasion, proof };
      outgoing = toPackets(kinds.proof, proof);
    }
    wake();
  });

  // The door answers a repeat as it answered the first, so only this side needs a timer.
  while (reason === null && tap.timeLeft() > 0) {
    const answered = new Promise<void>(resolve => (wake = resolve));
    for (const packet of outgoing) if (reason === null) await link.send(packet);
    const timer = setTimeout(wake, RESEND_AFTER);
    await answered;
    clearTimeout(timer);
  }
  return reason;
}
