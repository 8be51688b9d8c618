import { z } from 'zod';
import { id } from '../api/fields';
import type { DeviceSettings } from '../doors/drivers';
import type { DoorRule } from '../doors/access';
import { accessReasons } from '../doors/outcomes';
import type { Reader } from '../doors/roster';
import { SECOND } from '../time';

/** The Socket.IO namespace that gateways dial, with `{key}` as the handshake's auth. */
export const GATEWAY_NAMESPACE = '/gateway';
export const HEARTBEAT_INTERVAL = 15 * SECOND;
/** A gateway silent for this long shows as offline. */
export const HEARTBEAT_TIMEOUT = 45 * SECOND;
export const MAX_REPORTS_PER_MESSAGE = 500;

export interface GatewayDoor {
  id: string;
  name: string;
  driver: string;
  settings: DeviceSettings;
  rule: DoorRule;
  bleId: string | null;
  reader: Reader;
}

export interface DoorChanges {
  /** True when `doors` is the whole list. */
  complete: boolean;
  doors: GatewayDoor[];
  removedIds: string[];
}

export interface OpenCommand {
  attemptId: string;
  doorId: string;
  /** By the server's clock. */
  deadline: number;
}

const localEntrySchema = z.object({
  userId: id.nullable(),
  passId: id.nullable(),
  method: z.enum(['ble', 'code']),
  at: z.int().min(0),
  staffMaySee: z.boolean(),
});
/** An attempt that began at the door, which the server may not know of. */
export type LocalEntry = z.output<typeof localEntrySchema>;

export const attemptReportSchema = z.object({
  attemptId: id,
  doorId: id,
  reason: z.enum(accessReasons),
  entry: localEntrySchema.optional(),
});
export type AttemptReport = z.output<typeof attemptReportSchema>;
export const attemptReportsSchema = z.array(attemptReportSchema).max(MAX_REPORTS_PER_MESSAGE);

export interface ServerToGateway {
  'doors:change': (changes: DoorChanges) => void;
  'door:open': (command: OpenCommand) => void;
}

/** The server acknowledges each of these with `{reply}` once it is stored, or with `{error}`. */
export interface GatewayRequests {
  /** Answers with the server's clock. */
  heartbeat: { send: null; reply: number };
  'attempts:report': { send: AttemptReport[]; reply: null };
}

export type Acknowledgement<Reply> = { reply: Reply } | { error: string };
