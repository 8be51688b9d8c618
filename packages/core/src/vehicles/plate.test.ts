import fc from 'fast-check';
import { expect, test } from 'vitest';
import { passDetails } from '../passes/api';
import { plateFormat, plateLabel, readPlate, typedPlate } from './plate';

const seeded = { seed: 20270106, numRuns: 300 };

test.each([
  ['沪a·12345', '沪A12345', 'ordinary'],
  ['　京Ａ－１２３４５ ', '京A12345', 'ordinary'],
  ['粵B・I23o4', '粤B12304', 'ordinary'],
  ['\u202a川O 12345\u202c', '川O12345', 'ordinary'],
  ['鲁Q1234挂', '鲁Q1234挂', 'ordinary'],
  ['粤z.1234港', '粤Z1234港', 'ordinary'],
  ['沪a d12345', '沪AD12345', 'newEnergy'],
  ['沪A·KA1234', '沪AKA1234', 'newEnergy'],
  ['苏E12345f', '苏E12345F', 'newEnergy'],
  ['沪A123456', '沪A123456', 'other'],
  ['沪A1234', '沪A1234', 'other'],
  ['使014·578', '使014578', 'other'],
  ['oi12 abc', 'OI12ABC', 'other'],
])('%s reads as %s, on a vehicle and on a pass', (typed, plate, format) => {
  expect([typedPlate.parse(typed), passDetails.shape.plate.parse(typed)]).toEqual([plate, plate]);
  expect(plateFormat(plate)).toBe(format);
});

test.each(['', '···', '沪A<b>', '沪A12345%', '🚗', 'A'.repeat(21)])('%j is refused', typed => {
  expect(typedPlate.safeParse(typed).success).toBe(false);
});

test('case, width and separators never make a plate another one', () => {
  const fullWidth = (letter: string) =>
    letter < '~' ? String.fromCharCode(letter.charCodeAt(0) + 0xfee0) : letter;
  const slip = fc.record({
    lower: fc.boolean(),
    wide: fc.boolean(),
    gap: fc.constantFrom('', ' ', '·', '-'),
  });
  fc.assert(
    fc.property(
      fc.stringMatching(/^[京沪粤川][A-Z]([A-HJ-NP-Z0-9]{5}|[DF][0-9]{5})$/),
      fc.array(slip, { minLength: 8, maxLength: 8 }),
      (plate, slips) => {
        const typed = [...plate].map((letter, index) => {
          const { lower, wide, gap } = slips[index];
          const cased = lower ? letter.toLowerCase() : letter;
          return (wide ? fullWidth(cased) : cased) + gap;
        });
        expect([readPlate(typed.join('')), readPlate(plateLabel(plate))]).toEqual([plate, plate]);
        expect(plateFormat(plate)).not.toBe('other');
      },
    ),
    seeded,
  );
});
