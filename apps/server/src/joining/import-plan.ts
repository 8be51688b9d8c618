import { endOfLastDay } from '@smart-community/core/people/terms';
import { phrase } from '@smart-community/core/phrase';
import { timeZoneOf } from '../communities/queries';
import type { Counts, ImportJob, Line } from '../imports/importer';
import { pacer, readAll } from '../imports/pace';
import { unitFinder } from '../imports/unit-cells';
import type { Db, Row } from '../platform/database/store';
import { fingerprint } from '../platform/secrets';
import type { ResidentRow } from './resident-sheet';

type Entry = Row<'listedResidents'>;
const details = ['name', 'phone', 'email', 'livesAs', 'endsAt'] as const;

/** A new entry, or with `id` a correction to a waiting one. */
export type ListChange = Pick<Entry, (typeof details)[number] | 'unitId' | 'listedBy'> & { id?: string };

export function addressKey(unitId: string, address: string | null): string | null {
  return address && fingerprint(unitId + address).slice(0, 22);
}

async function readEntries(db: Db, communityId: string): Promise<Map<string, Entry[]>> {
  const byUnit = new Map<string, Entry[]>();
  const entries = db.selectFrom('listedResidents').selectAll().where('communityId', '=', communityId);
  await readAll(entries, ['status', 'id'], entry => {
    if (!byUnit.get(entry.unitId)?.push(entry)) byUnit.set(entry.unitId, [entry]);
  });
  return byUnit;
}

/**
 * Pairs one home's rows with its entries: by address, or else by name with a waiting entry that no
 * row has the address of. Correcting a number thus leaves no way in for the holder of the wrong one.
 */
function pairUp(
  unitId: string,
  lines: Line<ResidentRow>[],
  entries: Entry[],
  job: ImportJob,
): Map<Line<ResidentRow>, Entry | undefined> {
  const pairs = new Map<Line<ResidentRow>, Entry | undefined>();
  const taken = new Map<Entry | string, number>();
  for (const line of lines) {
    const keys = [line.item.phone, line.item.email].flatMap(address => addressKey(unitId, address) ?? []);
    const found = entries.filter(entry => keys.some(key => key === entry.phoneKey || key === entry.emailKey));
    const earlier = [...keys, ...found].map(mark => taken.get(mark)).find(Boolean);
    const spent = found.find(({ status }) => status !== 'waiting');
    if (earlier)
      job.reject(
        line,
        phrase(`Row ${earlier} lists this person for this home too`, `第 ${earlier} 行已在该房屋下列出此人`),
      );
    else if (found.length > 1 && !spent)
      job.reject(
        line,
        phrase(
          'The number and the e-mail are listed for two different people',
          '该手机号和邮箱在名单中分属两个人',
        ),
      );
    else pairs.set(line, spent ?? found[0]);
    for (const mark of [...keys, ...found]) taken.set(mark, line.row);
  }
  for (const [line, entry] of pairs) {
    const namesake =
      entry ??
      entries.find(one => one.status === 'waiting' && one.name === line.item.name && !taken.has(one));
    if (namesake) taken.set(namesake, line.row);
    pairs.set(line, namesake);
  }
  return pairs;
}

/** More is a mistake in the file, such as one room number copied down a column. */
const MAX_ROWS_PER_HOME = 20;

async function linesByHome(
  db: Db,
  lines: Line<ResidentRow>[],
  job: ImportJob,
): Promise<Map<string, Line<ResidentRow>[]>> {
  const findUnit = await unitFinder(db, job.caller.communityId);
  const homes = new Map<string, Line<ResidentRow>[]>();
  const pace = pacer();
  for (const line of lines) {
    const unitId = findUnit(line.item.unit);
    if (typeof unitId !== 'string') job.reject(line, unitId);
    else if (homes.get(unitId)?.length === MAX_ROWS_PER_HOME)
      job.reject(
        line,
        phrase(`A home can list ${MAX_ROWS_PER_HOME} people at most`, `每套房屋最多 ${MAX_ROWS_PER_HOME} 人`),
      );
    else homes.set(unitId, [...(homes.get(unitId) ?? []), line]);
    await pace();
  }
  return homes;
}

/** Compares a file with the list. An entry that was claimed or has ended is never touched. */
export async function planList(
  db: Db,
  now: number,
  lines: Line<ResidentRow>[],
  job: ImportJob,
): Promise<Counts & { changes: ListChange[] }> {
  const { communityId, userId: listedBy } = job.caller;
  const [timeZone, stored] = [await timeZoneOf(db, communityId), await readEntries(db, communityId)];
  const ends = new Map<string, number>();
  const endOf = (day: string): number =>
    ends.get(day) ?? ends.set(day, endOfLastDay(day, timeZone)).get(day)!;
  const changes: ListChange[] = [];
  const pace = pacer();
  for (const [unitId, homeLines] of await linesByHome(db, lines, job)) {
    for (const [line, entry] of pairUp(unitId, homeLines, stored.get(unitId) ?? [], job)) {
      if (entry && (entry.status !== 'waiting' || (entry.endsAt ?? Infinity) <= now)) continue;
      const { name, phone, email, lastDay } = line.item;
      // A blank leaves what is stored alone, but for the addresses, which admit people.
      const livesAs = line.item.livesAs ?? entry?.livesAs ?? 'owner';
      const endsAt = lastDay ? endOf(lastDay) : livesAs === 'owner' ? null : (entry?.endsAt ?? null);
      const change = { unitId, listedBy, name, phone, email, livesAs, endsAt };
      if (entry) {
        if (details.some(field => change[field] !== entry[field])) changes.push({ ...change, id: entry.id });
      } else if ((endsAt ?? Infinity) > now) changes.push(change);
      else
        job.reject(
          line,
          phrase(
            `The last day, ${lastDay}, has passed. Correct it or delete the row`,
            `到期日 ${lastDay} 已过，请更正或删除此行`,
          ),
        );
    }
    await pace();
  }
  const updated = changes.filter(({ id }) => id).length;
  return { created: changes.length - updated, updated, unchanged: lines.length - changes.length, changes };
}
