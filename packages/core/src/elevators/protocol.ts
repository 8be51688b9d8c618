import { z } from 'zod';
import { id } from '../api/fields';
import type { Direction } from './floors';
import type { RelayBoard } from './registry';

export interface ElevatorCommand {
  callId: string;
  elevatorId: string;
  floors: number[];
  floor: number;
  direction: Direction;
  /** Null for a simulated elevator. */
  board: RelayBoard | null;
  /** Milliseconds until the deadline. The gateway counts them from before it asked, so it errs early. */
  timeLeft: number;
}

export const callReportSchema = z.object({
  callId: id,
  status: z.enum(['sent', 'coming', 'arrived', 'refused', 'no_response']),
  carFloor: z.int().min(-32768).max(32767).nullable(),
});
export type CallReport = z.output<typeof callReportSchema>;

declare module '../gateways/protocol' {
  interface ServerToGateway {
    /** Carries no command, so hearing it twice or late does no harm. */
    'elevators:waiting': (nothing: null) => void;
  }
  interface GatewayRequests {
    /** The server hands each call over once, and only before its deadline. */
    'elevators:take': { send: null; reply: ElevatorCommand[] };
    'elevators:report': { send: CallReport; reply: null };
    /** A relay of this elevator may be on, and will not confirm that it is off. */
    'elevators:stuck': { send: { elevatorId: string; relay: number }; reply: null };
  }
}
