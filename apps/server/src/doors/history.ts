import type { Page, PageQuery } from '@smart-community/core/api/paging';
import { doorApi, type AccessEvent, type EventFilter } from '@smart-community/core/doors/api';
import { may } from '@smart-community/core/people/permissions';
import { DAY, instantAt, toIso } from '@smart-community/core/time';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { logRulesOf } from '../door-desk/retention';
import { cursorAfter, fetchPage, readCursor } from '../platform/database/paging';
import type { Db, Tables } from '../platform/database/store';
import type { Server } from '../platform/server';

/** One reader's filtered view of the log, fixed in time so that every page of it agrees. */
export interface LogView extends Pick<EventFilter, 'doorId' | 'userId' | 'result'> {
  communityId: string;
  asStaff: boolean;
  timezone: string;
  since: number;
  /** Exclusive. */
  until: number;
  now: number;
}

export async function viewOfLog(
  { store, clock }: Server,
  { from, to, ...filter }: EventFilter & Pick<LogView, 'communityId' | 'asStaff'>,
): Promise<LogView> {
  const { timezone, days } = await logRulesOf(store.read, filter.communityId);
  const now = clock.now();
  return {
    ...filter,
    timezone,
    now,
    since: Math.max(now - days * DAY, from ? instantAt(from, 0, timezone) : 0),
    until: to ? instantAt(to, 24 * 60, timezone) : Number.MAX_SAFE_INTEGER,
  };
}

type Events = SelectQueryBuilder<Tables, 'accessEvents', { id: string; at: number }>;

type Lead = 'person' | 'door' | 'result' | 'community';

/** Enough rows to tell a rare filter value from a common one. */
const PROBE = 300;

/** The filters that have an index, the usually narrowest first. */
function leadsOf({ userId, doorId, result, asStaff }: LogView): Lead[] {
  const leads: Lead[] = userId ? ['person'] : [];
  if (asStaff && result && result !== 'ok') leads.push('result');
  if (doorId) leads.push('door');
  return leads.length > 0 ? leads : ['community'];
}

/** With several filters, a few rows of each index show which has least to walk through. */
async function narrowestLead(db: Db, view: LogView): Promise<Lead> {
  const leads = leadsOf(view);
  for (const lead of leads.length > 1 ? leads.slice(view.userId ? 1 : 0) : []) {
    const alone = lead === 'door' ? { result: undefined } : { doorId: undefined };
    const [rows] = sourcesOf(db, { ...view, ...alone, userId: undefined, asStaff: lead === 'result' }, lead);
    if (!(await rows!.limit(1).offset(PROBE).executeTakeFirst())) return lead;
  }
  return leads[0]!;
}

/**
 * The queries whose rows together make up a view. The log is too large for a planner's wrong guess, so
 * each is led by one chosen index, and `|| ''` hides the other filters' columns from their indexes.
 */
export function sourcesOf(db: Db, view: LogView, lead = leadsOf(view)[0]!): Events[] {
  const { communityId, doorId, userId, result } = view;
  const equals = (column: string, value: string, isLeading: boolean): ReturnType<typeof sql<SqlBool>> =>
    sql<SqlBool>`${sql.ref(column)}${sql.raw(isLeading ? '' : " || ''")} = ${value}`;
  let events = db
    .selectFrom('accessEvents')
    .select(['id', 'at'])
    .where(equals('communityId', communityId, lead === 'community' || lead === 'result'))
    .where('at', '>=', view.since)
    .where('at', '<', view.until)
    .where('pendingUntil', '<=', view.now);
  // Literals, since a partial index is matched against the statement's text.
  if (view.asStaff) events = events.where(sql<SqlBool>`"staffMaySee" = 1`);
  if (lead === 'result') events = events.where(sql<SqlBool>`result <> 'ok'`);
  if (result) events = events.where(equals('result', result, lead === 'result'));
  if (doorId) events = events.where(equals('doorId', doorId, lead === 'door'));
  if (!userId) return [events];
  const passes = db.selectFrom('passes').select('id').where('hostId', '=', userId);
  const assisted = db.selectFrom('assistedEntries').select('id').where('forUserId', '=', userId);
  return [
    events.where(equals('userId', userId, lead === 'person')),
    events.where('passId', 'in', passes),
    events.where('id', 'in', assisted),
  ];
}

async function describeEvents(db: Db, ids: string[]): Promise<Map<string, AccessEvent>> {
  if (ids.length === 0) return new Map();
  const events = await db
    .selectFrom('accessEvents')
    .innerJoin('doors', 'doors.id', 'accessEvents.doorId')
    .leftJoin('users', 'users.id', 'accessEvents.userId')
    .leftJoin('passes', 'passes.id', 'accessEvents.passId')
    .leftJoin('assistedEntries', 'assistedEntries.id', 'accessEvents.id')
    .leftJoin('users as helped', 'helped.id', 'assistedEntries.forUserId')
    .select(['accessEvents.id', 'doorId', 'doors.name as doorName', 'userId', 'users.name as userName'])
    .select(['passId', 'visitorName', 'helped.name as openedFor', 'method', 'result', 'reason', 'at'])
    .where('accessEvents.id', 'in', ids)
    .execute();
  return new Map(events.map(event => [event.id, { ...event, at: toIso(event.at) }]));
}

export async function readLog(db: Db, whole: LogView, paging: PageQuery): Promise<Page<AccessEvent>> {
  // SQLite seeks to only one of two upper bounds, so the cursor's has to be in the one that it takes.
  const [reached] = paging.cursor ? readCursor(paging.cursor, 2) : [];
  const view = typeof reached === 'number' ? { ...whole, until: Math.min(whole.until, reached + 1) } : whole;
  const pages = await Promise.all(
    sourcesOf(db, view, await narrowestLead(db, view)).map(source =>
      fetchPage(source, { by: ['at', 'id'], direction: 'desc' }, paging, event => event),
    ),
  );
  // A guard who opens for themselves is in two sources.
  const found = [...new Map(pages.flatMap(({ items }) => items).map(event => [event.id, event])).values()];
  if (pages.length > 1) found.sort((one, other) => other.at - one.at || (other.id > one.id ? 1 : -1));
  const shown = found.slice(0, paging.limit);
  const last = found.length > shown.length || pages.some(({ next }) => next) ? shown.at(-1) : undefined;
  const ids = shown.map(({ id }) => id);
  const described = await describeEvents(db, ids);
  return {
    items: ids.flatMap(id => described.get(id) ?? []),
    next: last ? cursorAfter([last.at, last.id]) : null,
  };
}

export function addHistoryRoute(server: Server): void {
  server.router.add(doorApi.events, async ({ caller, query: { mine, limit, cursor, ...filter } }) => {
    const asStaff = may(caller.title, 'log.read') && !mine;
    if (!asStaff && (filter.userId ?? caller.userId) !== caller.userId) return { items: [], next: null };
    const userId = asStaff ? filter.userId : caller.userId;
    const view = await viewOfLog(server, { ...filter, userId, communityId: caller.communityId, asStaff });
    return readLog(server.store.read, view, { limit, cursor });
  });
}
