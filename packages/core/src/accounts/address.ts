import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { refuse } from '../api/fields';
import { phrase } from '../phrase';

export function isEmail(address: string): boolean {
  return address.includes('@');
}

/** The one spelling of a mobile number (E.164) or e-mail address, or null if it is neither. */
export function normalizeAddress(typed: string): string | null {
  // Contact apps wrap what they copy in invisible direction marks.
  const plain = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (isEmail(plain)) return z.email().safeParse(plain.replace(/。/g, '.').toLowerCase()).data ?? null;
  const number = parsePhoneNumberFromString(plain.replace(/[()]/g, ''), {
    defaultCountry: 'CN',
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}

/** A mobile number or e-mail address that identifies a person. */
export const signInAddress = z
  .string()
  .min(1)
  .max(254)
  .transform(
    (typed, context) =>
      normalizeAddress(typed) ??
      refuse(context, phrase('Enter a mobile number or an e-mail address', '请输入手机号或邮箱地址')),
  );
