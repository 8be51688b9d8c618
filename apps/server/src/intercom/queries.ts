import type { IntercomCall } from '@smart-community/core/intercom/calls';
import { statusAt } from '@smart-community/core/intercom/status';
import { may } from '@smart-community/core/people/permissions';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import type { Part } from '@smart-community/core/streams/protocol';
import { toIso } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import type { HeldMembership, Person } from '../platform/caller';
import type { Db, Row, Tables } from '../platform/database/store';

export type CallRow = Row<'intercomCalls'>;
export type NamedCall = CallRow &
  Record<
    'doorName' | 'callerName' | 'stewardName' | 'answererName' | 'building' | 'entrance' | 'number',
    string | null
  >;

export const LIVE = ['ringing', 'answered'] as const;

export function selectCalls(db: Db): SelectQueryBuilder<Tables, 'intercomCalls', NamedCall> {
  const query = db
    .selectFrom('intercomCalls')
    .leftJoin('doors', 'doors.id', 'intercomCalls.doorId')
    .leftJoin('units', 'units.id', 'intercomCalls.unitId')
    .leftJoin('users as callers', 'callers.id', 'callerId')
    .leftJoin('users as stewards', 'stewards.id', 'stewardId')
    .leftJoin('users as answerers', 'answerers.id', 'answeredBy')
    .selectAll('intercomCalls')
    .select(['doors.name as doorName', 'callers.name as callerName', 'stewards.name as stewardName'])
    .select(['answerers.name as answererName', 'building', 'entrance', 'number']);
  return query as unknown as SelectQueryBuilder<Tables, 'intercomCalls', NamedCall>;
}

/** The lines that ring for these memberships. An owner who has let a home is not rung for it. */
export function linesOf(memberships: HeldMembership[]): string[] {
  return memberships.flatMap(({ id, communityId, status, title, home }) => {
    if (status !== 'active') return [];
    if (home) return home.livesHere ? [home.occupancyId] : [];
    return may(title, 'doors.assist') ? [id, communityId] : [id];
  });
}

export function isRung({ memberships }: Person, call: CallRow): boolean {
  return linesOf(memberships).includes(call.lineId);
}

/** What this phone may do in the call now. Null once it has ended, or another phone has answered. */
export function partIn(call: CallRow, person: Person, now: number): Part | null {
  const status = statusAt(call, now);
  if (status === 'missed' || status === 'ended') return null;
  if (call.callerSession === person.sessionId)
    return person.memberships.some(({ home }) => home?.unitId === call.unitId) ? 'serve' : null;
  if (!isRung(person, call)) return null;
  return status === 'ringing' ? 'watch' : call.answeredSession === person.sessionId ? 'talk' : null;
}

export function callerLabel({ doorName, callerName, building, entrance, number }: NamedCall): Phrase {
  if (doorName) return joinPhrases([doorName]);
  return joinPhrases([callerName, unitLabel({ building: building!, entrance: entrance!, number: number! })]);
}

export function presentCall(call: NamedCall, { userId }: Person, now: number): IntercomCall {
  const { id, communityId, kind, doorId, unitId, roomId } = call;
  const isOutgoing = call.callerId === userId;
  return {
    ...{ id, communityId, kind, doorId, unitId, roomId, isOutgoing },
    status: statusAt(call, now),
    startedAt: toIso(call.createdAt),
    endsAt: toIso(call.endsAt),
    otherEnd: isOutgoing ? joinPhrases([call.stewardName]) : callerLabel(call),
    answeredBy: call.answererName,
  };
}
