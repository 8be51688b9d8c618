import { because, text } from '../api/fields';

const PROVINCES = '京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼';
/** What keyboards set to traditional characters give for a plate's own. */
const TRADITIONAL = '滬雲遼魯蘇贛晉陝閩貴粵寧瓊掛學';
const SIMPLIFIED = '沪云辽鲁苏赣晋陕闽贵粤宁琼挂学';

const SERIAL = '[A-HJ-NP-Z\\d]';
const ENERGY = '[A-HJK]';
const ORDINARY = new RegExp(`^[${PROVINCES}][A-Z]${SERIAL}{4}(${SERIAL}|[挂学警港澳])$`);
const NEW_ENERGY = new RegExp(`^[${PROVINCES}][A-Z](${ENERGY}${SERIAL}\\d{4}|\\d{5}${ENERGY})$`);

/** `other` covers embassy, military and foreign plates, and typing mistakes. It is allowed, with a warning. */
export type PlateFormat = 'ordinary' | 'newEnergy' | 'other';

export function plateFormat(plate: string): PlateFormat {
  if (ORDINARY.test(plate)) return 'ordinary';
  return NEW_ENERGY.test(plate) ? 'newEnergy' : 'other';
}

/** The form that look-ups compare, in which O is 0 and I is 1. */
export function plateKey(plate: string): string {
  return plate.replace(/O/g, '0').replace(/I/g, '1');
}

/** One spelling for `沪a·12345`, `沪Ａ １２３４５` and `沪A I2345`. */
export function readPlate(typed: string): string {
  const bare = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cf}\p{Pd}·•・‧∙⋅●.。_]/gu, '')
    .replace(/\p{L}/gu, letter => SIMPLIFIED[TRADITIONAL.indexOf(letter)] ?? letter);
  // A mainland serial has no I or O, but other plates may.
  const mainland = bare.slice(0, 2) + plateKey(bare.slice(2));
  return plateFormat(mainland) === 'other' ? bare : mainland;
}

/** As it is printed on the car: `沪A·12345`. */
export function plateLabel(plate: string): string {
  return plateFormat(plate) === 'other' ? plate : `${plate.slice(0, 2)}·${plate.slice(2)}`;
}

/** The one field for a plate, on a vehicle and on a visitor's pass. */
export const typedPlate = text(20)
  .transform(readPlate)
  .refine(
    plate => /^[\p{L}\p{N}]{1,20}$/u.test(plate),
    because('Use only the plate’s letters and digits', '请只填写车牌上的文字和数字'),
  );
