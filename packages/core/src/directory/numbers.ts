import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { phrase, type Phrase } from '../phrase';
import type { Dialable } from './entries';

export type NumberKind = 'mobile' | 'landline' | 'service';
export type Reading = (Dialable & { kind: NumberKind }) | { refusal: Phrase };

interface Trunk {
  kind: NumberKind;
  number: string;
  digits: string;
}

const refusals = {
  notDigits: phrase(
    'Enter one phone number in digits, such as 010-5555 0100 ext. 8',
    '请只填写一个电话号码，例如 010-5555 0100 转 8',
  ),
  noAreaCode: phrase('Add the area code with its 0, such as 010', '请加上以 0 开头的区号，例如 010'),
  mobileLength: phrase('A mobile number has 11 digits', '手机号应为 11 位'),
  unknown: phrase(
    'This number has too few or too many digits. A foreign one starts with + or 00',
    '号码位数不对。境外号码请以 + 或 00 开头',
  ),
  extension: phrase('An extension is 1 to 6 digits', '分机号应为 1 至 6 位数字'),
  twoExtensions: phrase('The number already has another extension', '号码中已有另一个分机号'),
};

const EXTENSION = /\(?(?:转分机|分机号?|转|轉|分機|extension|ext|x)[\s.:]*(\d+)\)?$/i;
const PUNCTUATION = /[\s\p{Pd}\u2212().·/~_[\]【】]/gu;
const SHORT = '1[0-2]\\d|9\\d\\d|1[0-2]\\d{3}|9[56]\\d{3,4}|95\\d{6}|1010\\d{4}';
const AREA = '10|2\\d|[3-9]\\d\\d';
const SHORT_NUMBER = new RegExp(`^(?:${SHORT})$`);
const CITY_HOTLINE = new RegExp(`^0(${AREA})(1[0-2]\\d|1[0-2]\\d{3}|9[56]\\d{3,4})$`);
const LANDLINE = /^0(?:(10|2\d)([2-9]\d{7})|([3-9]\d\d)([2-9]\d{6,7}))$/;

// libphonenumber knows no short numbers, and would put +86 before a 400 number.
function readChinese(digits: string): Trunk | null {
  if (SHORT_NUMBER.test(digits)) return { kind: 'service', number: digits, digits };
  const tollFree = /^([48]00)(\d{3})(\d{4})$/.exec(digits);
  if (tollFree) return { kind: 'service', number: tollFree.slice(1).join('-'), digits };
  const mobile = /^(?:86|0)?(1[3-9]\d)(\d{4})(\d{4})$/.exec(digits)?.slice(1);
  if (mobile) return { kind: 'mobile', number: mobile.join(' '), digits: `+86${mobile.join('')}` };
  const hotline = CITY_HOTLINE.exec(digits);
  if (hotline) return { kind: 'service', number: `0${hotline[1]}-${hotline[2]}`, digits };
  const [area, local] = LANDLINE.exec(digits)?.slice(1).filter(Boolean) ?? [];
  if (!area || !local) return null;
  const number = `0${area}-${local.slice(0, -4)} ${local.slice(-4)}`;
  return { kind: 'landline', number, digits: `+86${area}${local}` };
}

function readTrunk(typed: string): Trunk | null {
  const digits = typed.replace(PUNCTUATION, '').replace(/^00/, '+');
  if (!/^\+?\d+$/.test(digits)) return null;
  if (digits.startsWith('+86')) return readChinese(digits.slice(3)) ?? readChinese(`0${digits.slice(3)}`);
  if (!digits.startsWith('+')) return readChinese(digits);
  const foreign = parsePhoneNumberFromString(digits);
  if (!foreign?.isPossible()) return null;
  const kind = foreign.getType()?.endsWith('MOBILE') ? 'mobile' : 'landline';
  return { kind, number: foreign.formatInternational(), digits: foreign.number };
}

function whyNot(typed: string): Phrase {
  const digits = typed.replace(PUNCTUATION, '');
  if (!/^\+?\d+$/.test(digits)) return refusals.notDigits;
  if (/^(\+86)?1[3-9]/.test(digits)) return refusals.mobileLength;
  const lacksArea = /^[2-9]\d{6,7}$/.test(digits) || LANDLINE.test(`0${digits}`);
  return lacksArea && !/^[48]00/.test(digits) ? refusals.noAreaCode : refusals.unknown;
}

// Contact apps wrap what they copy in invisible direction marks.
const plain = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

/** Reads a number as typed or pasted. The dial link is built from recognised digits, never from the text. */
export function readNumber(typed: string, typedExtension: string | null = null): Reading {
  const text = plain(typed).replace(/^(tel|电话)\s*:/i, '');
  const marked = EXTENSION.exec(text);
  const main = marked ? text.slice(0, marked.index).replace(/[,;\s]+$/, '') : text;
  let trunk = readTrunk(main);
  let written = marked?.[1];
  // Business cards also write an extension as one more group: 010-55550102-8.
  const grouped = trunk || marked ? null : /^(0.*\d{7})-(\d{1,5})$/.exec(main);
  if (grouped) [trunk, written] = [readTrunk(grouped[1]!), grouped[2]];
  if (!trunk) return { refusal: whyNot(main) };

  const apart = plain(typedExtension ?? '');
  if (written && apart && written !== apart) return { refusal: refusals.twoExtensions };
  const extension = written || apart || null;
  if (extension && !/^\d{1,6}$/.test(extension)) return { refusal: refusals.extension };
  const dial = `tel:${trunk.digits}${extension ? `,${extension}` : ''}`;
  return { kind: trunk.kind, number: trunk.number, extension, dial };
}

/** A mobile number is taken to be somebody's own. */
export function isPersonal(typed: string): boolean {
  const reading = readNumber(typed);
  return 'kind' in reading && reading.kind === 'mobile';
}
