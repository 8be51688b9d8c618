import { z } from 'zod';
import { refuse } from './api/fields';
import type { Reading } from './imports/cells';
import { phrase } from './phrase';

/** ¥9,999,999.99, which a 32-bit column holds. */
export const MAX_CENTS = 999_999_999;

/** `1200.00`: what an amount field starts with when a stored amount is edited. */
export function plainAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `¥1,200.00` */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '-' : ''}¥${plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

export const amountFaults = {
  notAmount: phrase('Enter an amount in yuan, such as 120.50', '请输入金额（元），例如 120.50'),
  negative: phrase('An amount cannot be negative', '金额不能为负数'),
  comma: phrase(
    'A comma there could mean decimals or thousands. Use a point for decimals, as in 120.50',
    '无法判断逗号是小数点还是千位分隔符，请用小数点，例如 120.50',
  ),
  decimals: phrase('Use at most two decimals, as in 120.50', '最多两位小数，例如 120.50'),
  tooLarge: phrase(`At most ${formatCents(MAX_CENTS)}`, `最多 ${formatCents(MAX_CENTS)}`),
};

/** Reads yuan as cents. Only digits are joined, so no float takes part. */
export function readAmount(typed: string): Reading<number> {
  const bare = typed
    .normalize('NFKC')
    .trim()
    // A Chinese keyboard's full stop.
    .replace(/。/g, '.')
    .replace(/^(¥|CNY|RMB|人民币)\s*|\s?(元整?|圆整?|块|yuan|CNY|RMB|¥)$/gi, '');
  if (/^[-−]\s*¥?[\d.]/.test(bare)) return { fault: amountFaults.negative };
  const [, whole = '', decimals = ''] = /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/.exec(bare) ?? [];
  if (!whole && !decimals) {
    return { fault: /^[\d.]+,[\d,.]+$/.test(bare) ? amountFaults.comma : amountFaults.notAmount };
  }
  if (decimals.length > 2) return { fault: amountFaults.decimals };
  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_CENTS ? { fault: amountFaults.tooLarge } : { value: cents };
}

/** Yuan as people type it, parsed into integer cents. Zero is allowed. */
export const typedAmount: z.ZodType<number, string | number> = z
  .union([z.string().max(40), z.number()])
  .transform((typed, context) => {
    const reading = readAmount(String(typed));
    return 'fault' in reading ? refuse(context, reading.fault) : reading.value;
  });
