import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { instantAt, MINUTE } from '../time';
import { describeHours, isWithinHours, week } from '../weekly-hours';
import { helpOnDuty, listingsAt, opennessOf, presentAt } from './answering';
import { contactCard } from './contact-card';
import { DIAL_LINK, numberLabel } from './entries';
import { entryInput } from './manage';
import { readNumber } from './numbers';
import { matcherFor } from './search';
import { describeHoliday, readHoliday, readHours } from './written-hours';

const seeded = { seed: 5, numRuns: 500 };
const ZONE = 'Asia/Shanghai';
const entry = (label: string, { fallbackId = null, pinyin = '', ...fields } = {}) => ({
  ...entryInput.parse({ label, number: '010-5555 0100', ...fields }),
  ...{ id: label, communityId: '', order: 0, checkedAt: '', fallbackId, pinyin },
});
const at = (wall: string) => presentAt(Date.parse(`${wall}+08:00`), ZONE);
const daily = (from: string, to: string) => [{ days: week, from, to }];

const clock = fc
  .integer({ min: 0, max: 47 })
  .map(half => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
const anyHours = fc.array(fc.record({ days: fc.subarray(week, { minLength: 1 }), from: clock, to: clock }), {
  minLength: 1,
  maxLength: 4,
});

describe('numbers', () => {
  const accepted = [
    ['13800138000', '138 0013 8000', 'tel:+8613800138000'],
    ['\u202d+86 138-0013-8000\u202c', '138 0013 8000', 'tel:+8613800138000'],
    ['００８６ １３８００１３８０００', '138 0013 8000', 'tel:+8613800138000'],
    ['8613800138000', '138 0013 8000', 'tel:+8613800138000'],
    ['（010）5555 0100', '010-5555 0100', 'tel:+861055550100'],
    ['+86 (0)10 5555.0100', '010-5555 0100', 'tel:+861055550100'],
    ['0571—5550100', '0571-555 0100', 'tel:+865715550100'],
    ['010-55550102转8', '010-5555 0102 ext. 8', 'tel:+861055550102,8'],
    ['010-55550102 分机：801', '010-5555 0102 ext. 801', 'tel:+861055550102,801'],
    ['010 5555 0102, Ext. 08', '010-5555 0102 ext. 08', 'tel:+861055550102,08'],
    ['01055550102x8', '010-5555 0102 ext. 8', 'tel:+861055550102,8'],
    ['010-55550102-8', '010-5555 0102 ext. 8', 'tel:+861055550102,8'],
    ['400 555 0103', '400-555-0103', 'tel:4005550103'],
    ['+86 800-555-0103', '800-555-0103', 'tel:8005550103'],
    ['110', '110', 'tel:110'],
    ['+86 12345', '12345', 'tel:12345'],
    ['95598', '95598', 'tel:95598'],
    ['010-12345', '010-12345', 'tel:01012345'],
    ['001 (202) 555-0123', '+1 202 555 0123', 'tel:+12025550123'],
    ['+44 (0)20 7946 0018', '+44 20 7946 0018', 'tel:+442079460018'],
  ];

  test.each(accepted)('%s is shown as %s', (typed, shown, dial) => {
    const reading = readNumber(typed);
    expect([numberLabel(reading).en, reading.dial]).toEqual([shown, dial]);
    expect(readNumber(numberLabel(reading).zh)).toEqual(reading);
  });

  test.each([
    ['55550100', /area code/],
    ['1055550100', /area code/],
    ['1380013800', /11 digits/],
    ['400-555-010', /too few or too many/],
    ['110,119', /one phone number/],
    ['010-55550100/55550101', /too few or too many/],
    ['*#06#', /one phone number/],
    ['https://example.com/110', /one phone number/],
    ['1.38001E+10', /one phone number/],
    ['010-55550100 x 1234567', /1 to 6 digits/],
  ])('%s is refused with the reason', (typed, reason) => {
    expect(readNumber(typed).refusal.en).toMatch(reason);
  });

  test('whatever surrounds a number, only a phone number reaches the dial link', () => {
    const noise = fc.oneof(
      fc.constantFrom('', ' ', ',', '#', '转', '+', '00', '-1'),
      fc.string({ unit: 'binary' }),
    );
    const number = fc.constantFrom(...accepted.map(([typed]) => typed));
    fc.assert(
      fc.property(noise, number, noise, noise, (before, typed, after, extension) => {
        const reading = readNumber(before + typed + after, extension);
        return 'refusal' in reading || DIAL_LINK.test(reading.dial);
      }),
      { ...seeded, numRuns: 5000 },
    );
  });
});

describe('who answers', () => {
  const office = entry('Office', {
    category: 'office',
    hours: [{ days: [1, 2, 3, 4, 5], from: '08:30', to: '17:30' }],
    holidays: [
      { first: '2027-02-05', last: '2027-02-12' },
      { first: '2027-02-14', last: '2027-02-14', from: '09:00', to: '12:00' },
    ],
    fallbackId: 'Night',
  });
  const night = entry('Night', { hours: daily('20:00', '08:00'), fallbackId: 'Office' });

  test.each([
    ['2027-01-08T17:29', true, '2027-01-08 17:30'],
    ['2027-01-08T17:30', false, '2027-01-11 08:30'],
    ['2027-02-05T10:00', false, '2027-02-14 09:00'],
    ['2027-02-14T11:00', true, '2027-02-14 12:00'],
  ])('the office at %s', (wall, isOpen, change) => {
    const { changesAt, ...state } = opennessOf(office, at(wall));
    expect([state.isOpen, `${changesAt.date} ${changesAt.time}`]).toEqual([isOpen, change]);
  });

  test('a holiday does not cut short the night that began before it', () => {
    const resting = {
      ...night,
      holidays: [{ first: '2027-01-09', last: '2027-01-09', from: null, to: null }],
    };
    expect(opennessOf(resting, at('2027-01-09T07:00')).isOpen).toBe(true);
    expect(opennessOf(resting, at('2027-01-10T07:00')).isOpen).toBe(false);
  });

  test('it agrees with the door rule, and the state turns at the minute that it names', () => {
    fc.assert(
      fc.property(anyHours, fc.nat(14 * 1440), (hours, minutes) => {
        const now = Date.UTC(2027, 0, 1) + minutes * MINUTE;
        const { isOpen, changesAt } = opennessOf({ hours }, presentAt(now, ZONE));
        expect(isOpen).toBe(isWithinHours(hours, now, ZONE));
        if (!changesAt) return;
        const [hour, minute] = changesAt.time.split(':').map(Number);
        const change = instantAt(changesAt.date, hour * 60 + minute, ZONE);
        expect([change - MINUTE, change].map(then => isWithinHours(hours, then, ZONE))).toEqual([
          isOpen,
          !isOpen,
        ]);
      }),
      seeded,
    );
  });

  test('a closed entry names its fallback only while that answers, and a loop ends', () => {
    expect(listingsAt([office, night], at('2027-01-08T23:00'))[0].instead.id).toBe('Night');
    expect(listingsAt([office, night], at('2027-01-08T19:00'))[0].instead).toBeNull();
  });

  test('help is one’s own building’s guard, then any guard, then the office, and never 110', () => {
    const guard = (label, fields) => entry(label, { category: 'security', ...fields });
    const entries = [
      guard('Police', { number: '110' }),
      guard('Gate', { hours: daily('06:00', '12:00') }),
      guard('Tower 3', { buildings: ['3栋'], hours: daily('06:00', '10:00') }),
      office,
    ];
    const help = (time, mine) => helpOnDuty(listingsAt(entries, at(`2027-01-08T${time}`)), mine).id;
    expect([help('09:00', ['3']), help('09:00', ['1']), help('11:00', ['3']), help('13:00', ['3'])]).toEqual([
      'Tower 3',
      'Gate',
      'Gate',
      'Office',
    ]);
  });
});

describe('written hours', () => {
  test.each([
    ['24小时', '24 hours'],
    ['7×24h', '24 hours'],
    ['８：３０～１７：３０', 'Daily 08:30–17:30'],
    ['20:00至次日8:00', 'Daily 20:00–08:00'],
    [
      '周一至周五 9:00-12:00，14:00-17:30；周六 9点-11点半',
      'Mon–Fri 09:00–12:00; Mon–Fri 14:00–17:30; Sat 09:00–11:30',
    ],
    ['Saturday to Monday 9am-5pm', 'Mon, Sat, Sun 09:00–17:00'],
  ])('%s', (written, meant) => expect(describeHours(readHours(written)).en).toBe(meant));

  test.each(['9-5', '9:00-5:00', 'by appointment', '08:30-17:30 周日除外'])('%s is not guessed at', written =>
    expect(readHours(written)).toBeNull(),
  );

  test.each(['en', 'zh'])('what is written in %s is read back', language => {
    fc.assert(
      fc.property(anyHours, hours => void expect(readHours(describeHours(hours)[language])).toEqual(hours)),
      seeded,
    );
    for (const times of [
      { from: null, to: null },
      { from: '09:00', to: '12:00' },
    ]) {
      for (const last of ['2027-02-05', '2027-02-12']) {
        const holiday = { first: '2027-02-05', last, ...times };
        expect(readHoliday(describeHoliday(holiday)[language])).toEqual(holiday);
      }
    }
  });
});

test('search finds an entry by label, pinyin, initials or digits', () => {
  const desk = entry('物业前台', { pinyin: 'wu ye qian tai' });
  const finds = search => matcherFor(search)(desk);
  expect(
    ['前台', 'wuye', 'Qian tai', "wu'ye", 'WYQT', '５５５５-０１', '+86 10 5555', ''].filter(
      word => !finds(word),
    ),
  ).toEqual([]);
  expect(['维修', 'wx', '0199', '.*'].filter(finds)).toEqual([]);
});

test('a contact card keeps a label and note as text', () => {
  const card = contactCard(entry('Gate; north', { note: 'a\nTEL:110', extension: '8' }), 'Maple, East');
  expect(card.split('\r\n').slice(3, 7)).toEqual([
    'FN:Gate\\; north',
    'ORG:Maple\\, East',
    'TEL;TYPE=WORK:+861055550100,8',
    'NOTE:a\\nTEL:110',
  ]);
});
