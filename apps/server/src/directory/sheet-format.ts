import {
  categories,
  categoryNames,
  numberLabel,
  type Category,
  type Line,
  type ServicePhone,
} from '@smart-community/core/directory/entries';
import { entryFields, type EntryDetails } from '@smart-community/core/directory/manage';
import { readNumber } from '@smart-community/core/directory/numbers';
import { describeHoliday, readHoliday, readHours } from '@smart-community/core/directory/written-hours';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { describeHours, type WeeklyHours } from '@smart-community/core/weekly-hours';
import type { Column } from '../imports/columns';
import type { SheetRow } from '../imports/row';

const column = (en: string, zh: string, synonyms = ''): Column => ({
  heading: phrase(en, zh),
  synonyms: synonyms.split(',').filter(Boolean),
});

export const columns = {
  label: { ...column('Name', '名称', 'label,service,服务名称,服务项目,部门,单位,项目'), required: true },
  number: {
    ...column(
      'Number',
      '电话',
      'phone,phone number,telephone,tel,联系电话,电话号码,服务电话,号码,联系方式,手机',
    ),
    required: true,
  },
  extension: column('Extension', '分机', 'ext,分机号'),
  category: column('Category', '分类', 'type,类别,类型'),
  hours: column('Hours', '服务时间', 'opening hours,工作时间,营业时间,值班时间,时间'),
  note: column('Note', '备注', 'notes,remarks,说明'),
  buildings: column('Buildings', '服务楼栋', 'building,楼栋'),
  emergency: column('Emergency', '紧急电话', '紧急'),
  membersOnly: column('Members only', '仅住户可见'),
  fallback: column('When closed, call', '休息时改拨', 'fallback'),
  otherNumbers: column('Further numbers', '其他号码', 'other numbers,备用电话'),
  holidays: column('Holidays', '节假日'),
  rota: column('Duty rota', '值班表', 'rota'),
} satisfies Record<string, Column>;
export type ColumnKey = keyof typeof columns;
type Row = SheetRow<ColumnKey>;

/** What one row says. A blank cell is left out, and so keeps what is stored. */
export interface PhoneRow {
  details: Partial<EntryDetails> & Pick<EntryDetails, 'label' | 'number' | 'extension' | 'dial'>;
  isPersonal: boolean;
  /** The fallback's name, or empty for none. */
  fallback: string | undefined;
}

const NONE = /^([-–—/]+|none|n\/a|无)$/i;
const [YES, NO] = [/^(y|yes|true|1|是|√|✓)$/i, /^(n|no|false|0|否|×|)$/i];
const yesOrNo = (value: boolean): Phrase => (value ? phrase('Yes', '是') : phrase('No', '否'));

const categoryWords: Partial<Record<Category, RegExp>> = {
  emergency: /emergenc|紧急|应急/i,
  security: /security|guard|安保|保安|门岗|秩序/i,
  repairs: /repair|maintenance|维修|工程/i,
  utilities: /utilit|公用|水电|燃气/i,
  health: /health|medical|医疗|卫生/i,
  office: /office|management|物业|客服/i,
  other: /other|其他|其它/i,
};

function categoryIn(row: Row, text: string): Category {
  const names = categories.map(category => categoryNames[category]);
  const choices = joinPhrases([phrase('Choose one of:', '请选择：'), joinPhrases(names, ', ')], ' ');
  const found = (Object.keys(categoryWords) as Category[]).find(name => categoryWords[name]!.test(text));
  return found ?? row.refuse(choices, 'category');
}

function flagIn(row: Row, key: ColumnKey, text: string): boolean {
  return YES.test(text) || (!NO.test(text) && row.refuse(phrase('Write Yes or No', '请填写“是”或“否”'), key));
}

function hoursIn(row: Row, key: ColumnKey, text: string): WeeklyHours {
  const example = phrase(
    'Write hours such as Mon-Fri 08:30-17:30, or 24 hours',
    '请写成“周一至周五 08:30-17:30”或“24小时”',
  );
  return readHours(text) ?? row.refuse(example, key);
}

const linesIn = (text: string): string[] => text.split(/[\r\n]+/).filter(line => line.trim() !== '');

/** Each line is `name | number | members only | hours`, or a bare number. */
function numbersIn(row: Row, key: 'otherNumbers' | 'rota', text: string): object[] {
  return linesIn(text).map(line => {
    const parts = line.split(/[|｜]/).map(part => part.trim());
    const [name, number, membersOnly, hours = ''] = parts.length === 1 ? ['', ...parts] : parts;
    return {
      name,
      number,
      membersOnly: membersOnly ? flagIn(row, key, membersOnly) : null,
      hours: hoursIn(row, key, hours),
    };
  });
}

export function readRow(row: Row): PhoneRow {
  // The CSV export puts an apostrophe before whatever a spreadsheet would run as a formula.
  const textOf = (key: ColumnKey): string => row.cells[key].replace(/^'(?=[=+\-@＝＋－＠])/, '');
  const filled = (key: ColumnKey): string => (NONE.test(textOf(key)) ? '' : textOf(key));
  function optional<Key extends ColumnKey & keyof EntryDetails>(
    key: Key,
    read: (text: string) => unknown,
  ): object {
    return row.cells[key] === '' ? {} : { [key]: row.parse(key, entryFields[key], read(filled(key))) };
  }

  const typed = row.parse('number', entryFields.number, row.digits('number'));
  const reading = readNumber(typed, filled('extension'));
  if ('refusal' in reading) return row.refuse(reading.refusal, 'number');
  const { kind, ...dialable } = reading;
  const holidayExample = phrase(
    'Write 2030-02-02 ~ 2030-02-08 closed, one a line',
    '请写成“2030-02-02 ~ 2030-02-08 休息”，每行一条',
  );
  return {
    details: {
      label: row.parse('label', entryFields.label, textOf('label')),
      ...dialable,
      ...optional('category', text => categoryIn(row, text || 'other')),
      ...optional('hours', text => hoursIn(row, 'hours', text)),
      ...optional('note', text => text),
      ...optional('buildings', text =>
        text.split(/[,，、;；\n]/).filter(name => !/^\s*(all|全部)?\s*$/i.test(name)),
      ),
      ...optional('emergency', text => flagIn(row, 'emergency', text)),
      ...optional('membersOnly', text => flagIn(row, 'membersOnly', text)),
      ...optional('otherNumbers', text => numbersIn(row, 'otherNumbers', text)),
      ...optional('rota', text => numbersIn(row, 'rota', text)),
      ...optional('holidays', text =>
        linesIn(text).map(line => readHoliday(line) ?? row.refuse(holidayExample, 'holidays')),
      ),
    },
    isPersonal: kind === 'mobile',
    fallback: row.cells.fallback === '' ? undefined : filled('fallback'),
  };
}

function writeLine({ name, membersOnly, ...line }: Line, hours?: WeeklyHours): Phrase {
  const rest = joinPhrases([numberLabel(line), yesOrNo(membersOnly), hours && describeHours(hours)], ' | ');
  return joinPhrases([`${name} |`.trim(), rest], ' ');
}

/** The reverse of `readRow`. */
export function writeRow(entry: ServicePhone, fallback = ''): Record<ColumnKey, Phrase | string> {
  return {
    label: entry.label,
    number: entry.number,
    extension: entry.extension ?? '',
    category: categoryNames[entry.category],
    hours: describeHours(entry.hours),
    note: entry.note,
    buildings: entry.buildings.join(', '),
    emergency: yesOrNo(entry.emergency),
    membersOnly: yesOrNo(entry.membersOnly),
    fallback,
    otherNumbers: joinPhrases(
      entry.otherNumbers.map(line => writeLine(line)),
      '\n',
    ),
    holidays: joinPhrases(entry.holidays.map(describeHoliday), '\n'),
    rota: joinPhrases(
      entry.rota.map(shift => writeLine(shift, shift.hours)),
      '\n',
    ),
  };
}
