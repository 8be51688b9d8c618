import { MINUTE, SECOND } from '../time';

export const RING_TIMEOUT = 45 * SECOND;
export const LONGEST_CALL = 10 * MINUTE;

export const callStatuses = ['ringing', 'answered', 'missed', 'ended'] as const;
export type CallStatus = (typeof callStatuses)[number];

export const isLive = (status: CallStatus): boolean => status === 'ringing' || status === 'answered';

/** A call lapses by the clock alone, so server and phone agree without hearing from each other. */
export function statusAt(call: { status: CallStatus; endsAt: number }, now: number): CallStatus {
  if (now < call.endsAt || !isLive(call.status)) return call.status;
  return call.status === 'ringing' ? 'missed' : 'ended';
}
