import { headingKey } from '@smart-community/core/imports/cells';
import type { Phrase } from '@smart-community/core/phrase';
import { SPARE_ROWS } from './sheet';

export interface Column {
  /** As the template has it. Both languages are always recognised. */
  heading: Phrase;
  /** Other headings for it, the surest first. Case, spaces and anything in brackets are ignored. */
  synonyms: string[];
  /** The file must have this column, and no row may leave it blank. */
  required?: boolean;
  /** A blank means "as above", as long as the columns before it that fill down are blank too. */
  fillsDown?: boolean;
}
export type Columns<Key extends string> = Record<Key, Column>;

export interface Header<Key extends string> {
  /** Its index among the sheet's rows. */
  index: number;
  cells: string[];
  positions: Map<Key, number>;
  missing: Key[];
  /** Columns whose heading is there twice, so that it is unclear which to read. */
  repeated: Key[];
}

/** Finds known headings among a row's cells. */
export class Headings<Key extends string> {
  readonly keys: Key[];
  private readonly names: Map<Key, string[]>;

  constructor(private readonly columns: Columns<Key>) {
    this.keys = Object.keys(columns) as Key[];
    const namesOf = ({ heading, synonyms }: Column): string[] =>
      [heading.en, heading.zh, ...synonyms].map(headingKey);
    this.names = new Map(this.keys.map(key => [key, namesOf(columns[key])]));
  }

  match(cells: string[], index = 0): Header<Key> {
    const found = cells.map(headingKey);
    const positions = new Map<Key, number>();
    const repeated: Key[] = [];
    for (const [key, names] of this.names) {
      const name = names.find(candidate => found.includes(candidate));
      if (name === undefined) continue;
      positions.set(key, found.indexOf(name));
      if (found.lastIndexOf(name) !== found.indexOf(name)) repeated.push(key);
    }
    const missing = this.keys.filter(key => this.columns[key].required && !positions.has(key));
    return { index, cells, positions, missing, repeated };
  }

  /** The row near the top that names the most columns. Whatever is above it is a title. */
  findIn(rows: string[][]): Header<Key> {
    return rows
      .slice(0, SPARE_ROWS)
      .map((cells, index) => this.match(cells, index))
      .reduce((best, next) => (next.positions.size > best.positions.size ? next : best), this.match([]));
  }
}
