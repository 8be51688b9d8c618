import {
  decodeProof,
  encodeResult,
  kinds,
  PROTOCOL_VERSION,
  type Occasion,
  type Proof,
  type Sign,
  type Signed,
} from '@smart-community/core/bluetooth/messages';
import { Gatherer, isFirstPacket, toPackets } from '@smart-community/core/bluetooth/packets';
import { UNLOCK_TIMEOUT, type AccessReason } from '@smart-community/core/doors/outcomes';
import type { Clock } from '@smart-community/core/time';
import { randomBytes } from 'node:crypto';

export interface DoorSide {
  doorId: string;
  /** Only time elapsed is used, so a gateway that has lost the date still admits people. */
  clock: Pick<Clock, 'elapsed'>;
  sign: Sign;
  admit(proof: Proof & Signed, timeLeft: () => number): Promise<AccessReason>;
}

/** The door's half of one connection: one challenge, good for one proof. Repeats get the same answers. */
export class Conversation {
  private readonly hellos = new Gatherer(kinds.hello);
  private readonly proofs = new Gatherer(kinds.proof);
  private occasion: (Occasion & { at: number }) | undefined;
  private isSpent = false;
  private result: Uint8Array[] = [];

  constructor(
    private readonly door: DoorSide,
    private readonly send: (packet: Uint8Array) => void,
  ) {}

  async receive(packet: Uint8Array): Promise<void> {
    const { doorId, clock, sign } = this.door;
    if (this.isSpent) {
      if (isFirstPacket(kinds.proof, packet)) this.sendAll(this.result);
      return;
    }
    if (this.hellos.add(packet)?.[0] === PROTOCOL_VERSION) {
      this.occasion ??= { doorId, challenge: randomBytes(kinds.challenge.bytes), at: clock.elapsed() };
      return this.sendAll(toPackets(kinds.challenge, this.occasion.challenge));
    }
    const { occasion } = this;
    const message = occasion && this.proofs.add(packet);
    const proof = message && decodeProof(occasion, message);
    if (!proof) return;

    this.isSpent = true;
    // Counted from before the phone read the challenge, so the door's deadline is never after the phone's.
    const deadline = occasion.at + Math.min(proof.timeLeft, UNLOCK_TIMEOUT);
    const reason = await this.door.admit(proof, () => deadline - clock.elapsed());
    this.result = toPackets(kinds.result, encodeResult(occasion, message, reason, sign));
    this.sendAll(this.result);
  }

  private sendAll(packets: Uint8Array[]): void {
    for (const packet of packets) this.send(packet);
  }
}
