import type { Nullable } from 'kysely';
import type { UnitAddress } from '@smart-community/core/people/units';
import { setImmediate as nextTurn } from 'node:timers/promises';

export type Findable = Nullable<UnitAddress> & { name: string; phone: string | null };

const MAX_REMEMBERED_NAMES = 50_000;
const HAN = /\p{Script=Han}/u;
const UNIT_WORDS = /building|entrance|room|号楼|单元|[栋幢座楼室号#]/g;

const fold = (text: string): string => text.normalize('NFKC').toLowerCase();
const squeeze = (text: string): string => fold(text).replace(/[\s'·.-]/g, '');
const withoutZeros = (part: string): string => fold(part).replace(/^0+(?=.)/, '');

const spellings = new Map<string, string[]>();

/** The name itself, and for a Chinese one its pinyin and initials. Surnames keep their own readings (曾 is Zeng). */
async function learnSpellings(names: string[]): Promise<void> {
  if (spellings.size > MAX_REMEMBERED_NAMES) spellings.clear();
  for (const [index, name] of names.filter(known => !spellings.has(known)).entries()) {
    const forms = [squeeze(name)];
    if (HAN.test(name)) {
      const { pinyin } = await import('pinyin-pro');
      const sounds = pinyin(name, { toneType: 'none', type: 'array', surname: 'head', v: true });
      forms.push(squeeze(sounds.join('')), squeeze(sounds.map(sound => sound[0]).join('')));
    }
    spellings.set(name, forms);
    if (index % 100 === 99) await nextTurn();
  }
}

/** Rates how well a person fits what was typed: 2 exactly, 1 in part, 0 not at all. */
function raterFor(search: string): (person: Findable) => number {
  const letters = squeeze(search);
  const digits = /^\+?\d{4,}$/.test(letters) ? letters : null;
  const spaced = fold(search)
    .replace(UNIT_WORDS, ' ')
    .split(/[\s·/,-]+/);
  const place = spaced.filter(Boolean).map(withoutZeros).join(' ');
  return ({ name, phone, building, entrance, number }) => {
    const forms = spellings.get(name) ?? [squeeze(name)];
    const places = number
      ? [[number], [building!, number], [building!, entrance!, number]].map(parts =>
          parts.map(part => withoutZeros(fold(part).replace(UNIT_WORDS, ''))).join(' '),
        )
      : [];
    if (forms.includes(letters) || places.includes(place)) return 2;
    const hasDigits = digits !== null && Boolean(phone?.includes(digits));
    return hasDigits || (letters !== '' && forms.some(form => form.includes(letters))) ? 1 : 0;
  };
}

/** Those who match by name, pinyin, initials, phone digits or unit, with exact matches first. */
export async function matchPeople<Person extends Findable>(
  people: Person[],
  search: string,
): Promise<Person[]> {
  await learnSpellings(people.map(({ name }) => name));
  const ratings = people.map(raterFor(search));
  return [2, 1].flatMap(wanted => people.filter((_, index) => ratings[index] === wanted));
}
