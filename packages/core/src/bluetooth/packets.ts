import { joinBytes } from '../bytes';

/** What the smallest Bluetooth link carries at a time: a header byte and nineteen more. */
export const PACKET_BYTES = 20;
const PIECE_BYTES = PACKET_BYTES - 1;

/** The header's high half names the message, and its low half the piece. Sizes are fixed. */
export interface MessageKind {
  code: number;
  bytes: number;
}

const pieceCount = ({ bytes }: MessageKind): number => Math.ceil(bytes / PIECE_BYTES);

export function toPackets(kind: MessageKind, message: Uint8Array): Uint8Array[] {
  return Array.from({ length: pieceCount(kind) }, (_, index) =>
    joinBytes(
      Uint8Array.of(kind.code * 16 + index),
      message.slice(index * PIECE_BYTES, (index + 1) * PIECE_BYTES),
    ),
  );
}

export function isFirstPacket(kind: MessageKind, packet: Uint8Array): boolean {
  return packet[0] === kind.code * 16;
}

/** Gathers one kind of message from packets in any order, with repeats, and ignores all others. */
export class Gatherer {
  private readonly pieces = new Map<number, Uint8Array>();

  constructor(private readonly kind: MessageKind) {}

  /** The message, whenever this packet belongs to it and no piece is missing. */
  add(packet: Uint8Array): Uint8Array | null {
    const index = (packet[0] ?? -1) - this.kind.code * 16;
    const count = pieceCount(this.kind);
    const size = Math.min(PIECE_BYTES, this.kind.bytes - index * PIECE_BYTES);
    if (index < 0 || index >= count || packet.length !== size + 1) return null;
    this.pieces.set(index, packet.slice(1));
    if (this.pieces.size < count) return null;
    return joinBytes(...Array.from({ length: count }, (_, each) => this.pieces.get(each)!));
  }
}
