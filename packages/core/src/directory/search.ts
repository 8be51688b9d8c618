import { categoryNames, linesOf, type ServicePhone } from './entries';

const fold = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();

const digitsOf = (text: string): string => text.replace(/\D/g, '');

function haystackOf(entry: ServicePhone): string {
  const syllables = fold(entry.pinyin).split(' ');
  const { en, zh } = categoryNames[entry.category];
  const names = [...entry.otherNumbers, ...entry.rota].map(({ name }) => name);
  return [
    fold([entry.label, entry.note, en, zh, ...names].join('\n')),
    syllables.join(''),
    syllables.map(syllable => syllable[0]).join(''),
    ...linesOf(entry).flatMap(({ number, extension, dial }) => [
      digitsOf(number + (extension ?? '')),
      digitsOf(dial),
    ]),
  ].join('\n');
}

// An entry's text is prepared once, and stays prepared for as long as the entry is unchanged.
const haystacks = new WeakMap<ServicePhone, string>();

/** A test for entries that hold every word of the search: in text, pinyin, initials or digits. */
export function matcherFor(search: string): (entry: ServicePhone) => boolean {
  const typed = fold(search).trim();
  const words = typed.replace(/'/g, '').split(/\s+/);
  const digits = /^[\d\s+().\p{Pd}]+$/u.test(typed) ? digitsOf(typed.replace(/^(\+|00)86/, '')) : '';
  return entry => {
    let haystack = haystacks.get(entry);
    if (haystack === undefined) haystacks.set(entry, (haystack = haystackOf(entry)));
    if (digits) return haystack.includes(digits) || haystack.includes(typed);
    return haystack.includes(typed) || words.every(word => haystack.includes(word));
  };
}
