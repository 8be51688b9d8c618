import type { Page, PageQuery } from '@smart-community/core/api/paging';
import { problems } from '@smart-community/core/api/problem';
import { phrase } from '@smart-community/core/phrase';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { isWrongType, refuseOn } from './store';

const cursorValues = z.array(z.union([z.string().regex(/^[^\0]*$/), z.int()]));

export function cursorAfter(position: unknown[]): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

const badCursor = (): Error =>
  problems.invalid('cursor', phrase('Use the `next` of the page before', '请使用上一页返回的 next'));

export function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    return cursorValues.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

interface Order<DB, TB extends keyof DB> {
  /** Selected, non-null columns that together are unique. Give them an index. */
  by: StringReference<DB, TB>[];
  direction: 'asc' | 'desc';
}

/** One page by keyset, which costs the same however deep it lies. */
export async function fetchPage<DB, TB extends keyof DB, Selected, Item>(
  query: SelectQueryBuilder<DB, TB, Selected>,
  { by, direction }: Order<DB, TB>,
  { limit, cursor }: PageQuery,
  present: (row: Selected) => Item,
): Promise<Page<Item>> {
  let paged = by.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(limit + 1);
  if (cursor) {
    const columns = sql.join(by.map(column => sql.ref(column)));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(sql<SqlBool>`(${columns}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`);
  }
  const rows = (await paged
    .execute()
    .catch(refuseOn(error => Boolean(cursor) && isWrongType(error), badCursor))) as Selected[];
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : null;
  const position = last && by.map(column => last[column.slice(column.indexOf('.') + 1)]);
  return {
    items: rows.slice(0, limit).map(present),
    next: position && cursorAfter(position),
  };
}

/** Whether any of the columns contains `search`, in any case. `%` and `_` are plain characters. */
export function anyContains(columns: string[], search: string): Expression<SqlBool> {
  const pattern = `%${search.normalize('NFKC').toLowerCase().replace(/[!%_]/g, '!$&')}%`;
  const tests = columns.map(column => sql`lower(${sql.ref(column)}) like ${pattern} escape '!'`);
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}

/** Splits a list so that no statement exceeds either engine's limit on parameters. */
export function inSlices<Item>(items: Item[], size = 500): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
