import fc from 'fast-check';
import { generateKeyPairSync, sign, verify } from 'node:crypto';
import { create } from 'qrcode';
import { expect, test } from 'vitest';
import { decodeMyCode, encodeMyCode, isMyCodeCurrent } from './my-code';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');
const encode = claim => encodeMyCode(claim, message => sign(null, message, privateKey));
const isGenuine = (text: string) => {
  const code = decodeMyCode(text);
  return code !== null && verify(null, code.signed, publicKey, code.signature);
};
const claims = fc.record({
  userId: fc.uuid(),
  keyId: fc.stringMatching(/^[A-Z2-7]{16}$/),
  issuedAt: fc.integer({ min: 0, max: 2 ** 36 }).map(seconds => seconds * 1000),
});
const seeded = { seed: 3 };

test('a code holds its user, key and time, and fits QR version 6 at level M', () => {
  fc.assert(
    fc.property(claims, claim => {
      const text = encode(claim);
      expect(decodeMyCode(text)).toMatchObject(claim);
      expect(isGenuine(text)).toBe(true);
      expect(create(text, { errorCorrectionLevel: 'M' }).version).toBeLessThanOrEqual(6);
    }),
    seeded,
  );
});

test('no damaged, cut short or made-up text passes', () => {
  fc.assert(
    fc.property(
      claims,
      fc.nat(153),
      fc.stringMatching(/^[A-Z2-7a=]$/),
      fc.string(),
      (claim, at, letter, noise) => {
        const text = encode(claim);
        fc.pre(text[at] !== letter);
        const damaged = text.slice(0, at) + letter + text.slice(at + 1);
        expect([damaged, text.slice(0, at), text + letter, noise].filter(isGenuine)).toEqual([]);
      },
    ),
    { ...seeded, numRuns: 500 },
  );
});

test.each([
  [-15_001, false],
  [-15_000, true],
  [60_000, true],
  [89_999, true],
  [90_000, false],
])('at %i ms after its time, a code being current is %s', (age, isCurrent) => {
  expect(isMyCodeCurrent({ issuedAt: 1_000_000 }, 1_000_000 + age)).toBe(isCurrent);
});
