import { problems } from '@smart-community/core/api/problem';
import type { AccessEvent, EventFilter } from '@smart-community/core/doors/api';
import {
  deskApi,
  deskProblems,
  MAX_EXPORTED_EVENTS,
  methodNames,
  nameless,
  resultNames,
} from '@smart-community/core/doors/desk';
import { outcomes } from '@smart-community/core/doors/outcomes';
import { joinPhrases, phrase, say, type Language, type Phrase } from '@smart-community/core/phrase';
import { HOUR, localTime } from '@smart-community/core/time';
import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { audit } from '../audit/record';
import { readLog, sourcesOf, viewOfLog, type LogView } from '../doors/history';
import type { Db } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';

const EXPORTS_PER_PERSON: RateLimit = { max: 30, per: HOUR };
const SLICE = 500;

const headings = [
  phrase('Time', '时间'),
  phrase('Door', '门禁'),
  phrase('Person', '人员'),
  phrase('Visitor', '访客'),
  phrase('Opened for', '代开对象'),
  phrase('Method', '方式'),
  phrase('Result', '结果'),
  phrase('Reason', '原因'),
];

function cellsOf(event: AccessEvent, timezone: string): (Phrase | string)[] {
  const { date, time } = localTime(Date.parse(event.at), timezone);
  const named = (name: string | null): Phrase | string => (name === null ? '' : name || nameless);
  return [
    `${date} ${time}${event.at.slice(16, 19)}`,
    event.doorName,
    named(event.userName),
    event.visitorName ?? '',
    named(event.openedFor),
    methodNames[event.method],
    resultNames[event.result],
    event.result === 'ok' ? '' : outcomes[event.reason].words,
  ];
}

/** In slices, so that unlocks are answered in between. The byte-order mark makes Excel read UTF-8. */
async function* csvOf(db: Db, view: LogView, language: Language): AsyncGenerator<string> {
  const lines = (rows: (Phrase | string)[][]): string =>
    stringify(
      rows.map(cells => cells.map(cell => say(cell, language))),
      { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ },
    );
  yield `\uFEFF${lines([headings])}`;
  let cursor: string | undefined;
  do {
    const { items, next } = await readLog(db, view, { limit: SLICE, cursor });
    yield lines(items.map(event => cellsOf(event, view.timezone)));
    cursor = next ?? undefined;
    await nextTurn();
  } while (cursor);
}

async function countUpToLimit(db: Db, view: LogView): Promise<number> {
  let total = 0;
  for (const source of sourcesOf(db, view)) {
    const { count } = await db
      .selectFrom(source.limit(MAX_EXPORTED_EVENTS + 1).as('found'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
}

async function describeFilter(db: Db, communityId: string, filter: EventFilter): Promise<Phrase> {
  const { doorId, userId, result, from, to } = filter;
  const door =
    doorId &&
    (await db
      .selectFrom('doors')
      .select('name')
      .where(where => where.and({ id: doorId, communityId }))
      .executeTakeFirstOrThrow(problems.notFound));
  const person =
    userId &&
    (await db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select('name')
      .where(where => where.and({ userId, communityId }))
      .executeTakeFirstOrThrow(problems.notFound));
  const days = (from ?? to) && `${from ?? '…'} – ${to ?? '…'}`;
  return joinPhrases([door && door.name, person && person.name, result && resultNames[result], days]);
}

export function addLogExportRoute(server: Server): void {
  const { router, store, limiter } = server;
  router.add(deskApi.exportLog, async ({ caller, query, language }) => {
    const { communityId } = caller;
    limiter.spend(EXPORTS_PER_PERSON, caller.userId);
    const filter = await describeFilter(store.read, communityId, query);
    const view = await viewOfLog(server, { ...query, communityId, asStaff: true });
    const count = await countUpToLimit(store.read, view);
    if (count > MAX_EXPORTED_EVENTS) throw deskProblems.exportTooLarge();
    const what = phrase(`Exported the access log (${count})`, `导出了通行记录（${count} 条）`);
    await store.write(tx => audit(tx, caller, joinPhrases([what, filter.en !== '' && filter])));
    return {
      type: 'text/csv; charset=utf-8',
      name: `access-log-${localTime(view.now, view.timezone).date}.csv`,
      content: Readable.from(csvOf(store.read, view, language), { objectMode: false }),
    };
  });
}
