import { sql, type Expression, type SqlBool } from 'kysely';
import { anyContains } from '../platform/database/paging';

/** "3-1202", "3栋1202" and "1202" all find building 3's 1202: each word must match a part. */
export function addressMatches(search: string): Expression<SqlBool> {
  const words = search
    .normalize('NFKC')
    .split(/号楼|单元|building|entrance|[\s栋幢座室/·-]/i)
    .filter(Boolean);
  const tests = words.map((word, index) =>
    anyContains(index === 0 && words.length > 1 ? ['building'] : ['building', 'entrance', 'number'], word),
  );
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}

/** For rows with a `unitId` and a person's `name`, `phone` and `email`. */
export function personOrHomeMatches(communityId: string, search: string): Expression<SqlBool> {
  const digits = search.normalize('NFKC').replace(/[\s-]/g, '');
  // Fewer than four digits are a unit's number, and are in a great many phone numbers.
  const person = /^\+?\d{4,}$/.test(digits)
    ? anyContains(['phone', 'email'], digits)
    : anyContains(['name', 'email'], search);
  const homes = sql`select id from units where "communityId" = ${communityId} and ${addressMatches(search)}`;
  return sql<SqlBool>`(${person} or "unitId" in (${homes}))`;
}
