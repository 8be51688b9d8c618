import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyMark, type Mark } from './marks';

/** « and » stand for the selection. */
function press(mark: Mark, shown: string) {
  const before = { text: shown.replace(/[«»]/g, ''), start: shown.indexOf('«'), end: shown.indexOf('»') - 1 };
  const { text, start, end } = applyMark(before, mark, 'text');
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each([
  ['bold', 'no« water »today', 'no **«water»** today'],
  ['italic', 'see «»', 'see *«text»*'],
  ['bold', '«one\n\ntwo»', '**«one**\n\n**two»**'],
  ['link', '«here»', '[here](https://«»)'],
  ['heading', 'a\nTi«»tle\nb', 'a\n## Title«»\nb'],
  ['heading', '## Ti«»tle', 'Title«»'],
  ['numbers', '«- a\n- b\n»c', '1. a\n2. b«»\nc'],
  ['bullets', '«»\nb', '- «»\nb'],
] as const)('%s turns %j into %j', (mark, before, after) => {
  expect(press(mark, before)).toBe(after);
});

test('no tool loses a word or leaves the selection outside the text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '水', ' ', '\n', '*', '-', '#') });
  const mark = fc.constantFrom<Mark>('heading', 'bold', 'italic', 'bullets', 'numbers', 'link');
  const letters = (typed: string) => typed.replace(/[^a水]/g, '');
  fc.assert(
    fc.property(fc.record({ text, start: fc.nat(14), end: fc.nat(14) }), mark, (before, tool) => {
      const after = applyMark(before, tool, 'x');
      expect(letters(after.text)).toBe(letters(before.text));
      expect(after.start >= 0 && after.start <= after.end && after.end <= after.text.length).toBe(true);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
