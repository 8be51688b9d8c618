import { z } from 'zod';
import { done, id, instant, typedNumber } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { rightsOf, type DoorRights, type HomeRights } from './access';
import type { AccessReason } from './outcomes';
import { VISIT_LENGTH } from '../passes/status';

export interface RosterPerson {
  userId: string;
  /** Active ones. With no home, it is a staff membership. */
  memberships: { home: HomeRights | null; endsAt: number | null }[];
  /** `asStaff` is false where a vouched sign-in does not reach the person's title. */
  keys: { keyId: string; publicKey: string; asStaff: boolean }[];
}

export interface RosterPass {
  id: string;
  hostId: string;
  unitId: string;
  codeHash: string;
  pinHash: string;
  doorIds: string[];
  validFrom: number;
  validTo: number;
  allowsReentry: boolean;
  firstUsedAt: number | null;
  revoked: boolean;
}

export interface RosterChanges {
  /** A person with no membership is dropped. */
  people: RosterPerson[];
  passes: RosterPass[];
  /** Names a whole copy. At its last part, whatever it did not mention is dropped. */
  copy?: { id: string; isLast: boolean };
  /** Asks the gateway to confirm that it holds every removal up to this time. */
  confirm?: number;
}

declare module '../gateways/protocol' {
  interface ServerToGateway {
    'roster:change': (changes: RosterChanges) => void;
  }
  interface GatewayRequests {
    'roster:confirm': { send: number; reply: null };
    /** Answers for how long the roster may be used with no server. */
    'roster:status': { send: { clockFault: boolean }; reply: number };
  }
}

export function rightsAt({ memberships }: RosterPerson, at: number, asStaff: boolean): DoorRights {
  const current = memberships.filter(({ endsAt }) => endsAt === null || at < endsAt);
  return rightsOf(
    current.flatMap(({ home }) => home ?? []),
    asStaff && current.some(({ home }) => !home),
  );
}

/** Why a pass does not open this door now, apart from its host's own rights. */
export function passRefusal(pass: RosterPass, doorId: string, at: number): AccessReason | null {
  if (pass.revoked) return 'pass_revoked';
  if (at >= pass.validTo) return 'expired';
  if (at < pass.validFrom) return 'not_yet_valid';
  if (!pass.doorIds.includes(doorId)) return 'no_right';
  const isVisitOver =
    !pass.allowsReentry && pass.firstUsedAt !== null && at >= pass.firstUsedAt + VISIT_LENGTH;
  return isVisitOver ? 'code_used' : null;
}

export const readerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('http') }),
  z.object({
    kind: z.literal('serial'),
    path: z
      .string()
      .trim()
      .max(200)
      .regex(/^(\/dev\/(tty\w+|serial\/by-(id|path)\/[\w:+-][\w.:+-]*)|COM\d+)$/),
    baudRate: z.literal([9600, 19_200, 38_400, 57_600, 115_200]),
  }),
]);
export type ReaderInput = z.output<typeof readerSchema>;
/** An HTTP reader proves itself by the token in the path that it posts to. */
export type Reader = Exclude<ReaderInput, { kind: 'http' }> | { kind: 'http'; token: string };

export const offlineInput = z.object({
  offlineHours: typedNumber(
    z
      .int()
      .min(1)
      .max(90 * 24),
  ),
});

export const rosterApi = {
  status: route({
    method: 'GET',
    path: '/rosters',
    summary: 'How current each gateway’s roster and clock are',
    access: 'doors.watch',
    reply: pageOf(
      z.object({
        id,
        name: z.string(),
        simulated: z.boolean(),
        offlineHours: z.number(),
        clockFault: z.boolean(),
        pendingRemovals: z.number(),
        lastSeenAt: instant.nullable(),
      }),
    ),
  }),
  setOfflineHours: route({
    method: 'PUT',
    path: '/gateways/:id/offline-hours',
    summary: 'Set how long a gateway goes on admitting people with no server',
    access: 'doors.manage',
    body: offlineInput,
    reply: done,
  }),
  reader: route({
    method: 'GET',
    path: '/doors/:id/reader',
    summary: 'A door’s code reader',
    access: 'doors.manage',
    reply: readerSchema,
  }),
  setReader: route({
    method: 'PUT',
    path: '/doors/:id/reader',
    summary: 'Set a door’s code reader. An HTTP reader gets a new secret path, shown this once',
    access: 'doors.manage',
    body: readerSchema,
    reply: z.object({ postPath: z.string().nullable() }),
  }),
};
