import type { ServicePhone } from '@smart-community/core/directory/entries';
import {
  directoryProblems,
  entryInput,
  MAX_ENTRIES,
  type EntryDetails,
} from '@smart-community/core/directory/manage';
import { groupBy } from '@smart-community/core/group-by';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import type { ImportJob, Line } from '../imports/importer';
import type { PhoneRow } from './sheet-format';

export interface Change {
  id: string;
  details: EntryDetails;
  isNew: boolean;
}

const defaults = entryInput.parse({ label: '-', number: '110' });

function detailsOf(entry: ServicePhone): EntryDetails {
  const {
    id: _id,
    communityId: _communityId,
    pinyin: _pinyin,
    order: _order,
    checkedAt: _checkedAt,
    ...details
  } = entry;
  return details;
}

function merged({ details, isPersonal }: PhoneRow, old: ServicePhone | undefined): EntryDetails {
  const base = old ? detailsOf(old) : { ...defaults, emergency: details.category === 'emergency' };
  const membersOnly = base.membersOnly || (isPersonal && details.dial !== old?.dial);
  return { ...base, membersOnly, ...details };
}

/** Pairs rows with entries: first those that agree in full, then by name and number, then by a name that only they share. */
function pair(lines: Line<PhoneRow>[], stored: ServicePhone[]): Map<Line<PhoneRow>, ServicePhone> {
  const named = groupBy(stored, ({ label }) => label);
  const rowsNamed = groupBy(lines, ({ item }) => item.details.label);
  const tests: ((row: PhoneRow, entry: ServicePhone) => boolean)[] = [
    (row, entry) =>
      row.details.dial === entry.dial && isDeepStrictEqual(merged(row, entry), detailsOf(entry)),
    (row, entry) => row.details.dial === entry.dial,
    (_row, { label }) => named.get(label)?.length === 1 && rowsNamed.get(label)?.length === 1,
  ];
  const pairs = new Map<Line<PhoneRow>, ServicePhone>();
  const taken = new Set<ServicePhone>();
  for (const test of tests) {
    for (const line of lines.filter(candidate => !pairs.has(candidate))) {
      const entry = named.get(line.item.details.label)?.find(one => !taken.has(one) && test(line.item, one));
      if (entry) taken.add(pairs.set(line, entry).get(line)!);
    }
  }
  return pairs;
}

const repeats = (row: number): Phrase =>
  phrase(
    `Row ${row} has this name and number too, with other details`,
    `与第 ${row} 行的名称和电话相同，但内容不同`,
  );
const unclearFallback = (name: string): Phrase =>
  phrase(
    `When closed, call “${name}”: exactly one other entry must have this name`,
    `休息时改拨“${name}”：须恰好有一条其他电话叫这个名称`,
  );

/** The entries that a file adds or alters. It never deletes one. */
export function changesIn(
  lines: Line<PhoneRow>[],
  stored: ServicePhone[],
  reject: ImportJob['reject'],
): Change[] {
  const pairs = pair(lines, stored);
  const rows = lines.map(line => {
    const old = pairs.get(line);
    return { line, old, id: old?.id ?? newId(), details: merged(line.item, old), isNew: !old };
  });
  const all = [
    ...stored,
    ...rows.filter(({ isNew }) => isNew).map(({ id, details }) => ({ id, label: details.label })),
  ];
  const named = groupBy(all, ({ label }) => label);
  const firstRows = new Map<string, number>();
  let size = stored.length;

  for (const { line, id, details, isNew } of rows) {
    const key = JSON.stringify([details.label, details.dial, details.buildings]);
    const earlier = firstRows.get(key);
    if (earlier === undefined) firstRows.set(key, line.row);
    else if (isNew) reject(line, repeats(earlier));
    if (isNew && ++size === MAX_ENTRIES + 1) reject(line, directoryProblems.full().words);

    const { fallback } = line.item;
    if (fallback === '') details.fallbackId = null;
    if (!fallback) continue;
    const ids = (named.get(fallback) ?? []).map(other => other.id).filter(other => other !== id);
    if (ids.length === 1) details.fallbackId = ids[0]!;
    else if (!ids.includes(details.fallbackId ?? '')) reject(line, unclearFallback(fallback));
  }
  return rows.filter(({ old, details }) => !old || !isDeepStrictEqual(details, detailsOf(old)));
}
