import { explainIssue } from '@smart-community/core/api/explain';
import { hasLostDigits, readDate, readNumber, type Reading } from '@smart-community/core/imports/cells';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { z } from 'zod';
import type { Columns } from './columns';

export class RowFault {
  constructor(readonly words: Phrase) {}
}

const QUOTED_LENGTH = 40;

/** One row of a file. Each method gives a cell's meaning, or throws the row's error. */
export class SheetRow<Key extends string> {
  constructor(
    /** Trimmed text, empty where the cell or its whole column is missing. */
    readonly cells: Record<Key, string>,
    private readonly columns: Columns<Key>,
    private readonly mayUseDecimalComma: boolean,
  ) {}

  /** Refuses the row. With `key`, the message starts with that column's heading and what it holds. */
  refuse(words: Phrase, key?: Key): never {
    if (!key) throw new RowFault(words);
    const { heading } = this.columns[key];
    const cell = this.cells[key].slice(0, QUOTED_LENGTH);
    const subject = cell ? phrase(`${heading.en} “${cell}”`, `${heading.zh}“${cell}”`) : heading;
    throw new RowFault(phrase(`${subject.en}: ${words.en}`, `${subject.zh}：${words.zh}`));
  }

  /** Checks the cell, or a `value` made from it, by the schema that the form for one item uses. */
  parse<Schema extends z.ZodType>(
    key: Key,
    schema: Schema,
    value: unknown = this.cells[key],
  ): z.output<Schema> {
    const parsed = schema.safeParse(value);
    return parsed.success ? parsed.data : this.refuse(explainIssue(parsed.error.issues[0]!), key);
  }

  number(key: Key): number | null {
    return this.read(key, cell => readNumber(cell, this.mayUseDecimalComma));
  }

  /** `YYYY-MM-DD` */
  date(key: Key): string | null {
    return this.read(key, readDate);
  }

  /** The text of a phone number, once it is clear that the spreadsheet has not rounded it. */
  digits(key: Key): string {
    const cell = this.cells[key];
    if (!hasLostDigits(cell)) return cell.replace(/^'|(?<=^\d+)\.0$/g, '');
    return this.refuse(
      phrase(
        `The spreadsheet turned the phone number into ${cell} and its digits are lost. Format the column as text and type it again`,
        `表格把电话号码变成了 ${cell}，数字已丢失。请将该列设为文本后重新填写`,
      ),
    );
  }

  /** True too for the marks that people put in a cell that does not apply. */
  isBlank(key: Key): boolean {
    return /^[-–—/]*$|^(n\/a|无)$/i.test(this.cells[key]);
  }

  private read<Value>(key: Key, reader: (cell: string) => Reading<Value>): Value | null {
    if (this.isBlank(key)) return null;
    const reading = reader(this.cells[key].slice(0, QUOTED_LENGTH + 1));
    if ('value' in reading) return reading.value;
    return this.refuse(joinPhrases([phrase('This ', ''), reading.fault], ''), key);
  }
}
