import { z } from 'zod';
import { phrase, type Phrase } from '../phrase';

/** Refuses a value from inside a zod transform or refinement, in both languages. */
export function refuse(context: z.RefinementCtx, words: Phrase, path: PropertyKey[] = []): never {
  context.addIssue({ code: 'custom', message: words.en, params: { words }, path });
  return z.NEVER;
}

/** The options that give `.refine()` its message in both languages. */
export function because(en: string, zh: string, path: PropertyKey[] = []): z.core.$ZodCustomParams {
  return { error: en, params: { words: phrase(en, zh) }, path };
}

// PostgreSQL cannot store NUL, and half a surrogate pair is not text.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. */
export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine(
      value => !UNSTORABLE.test(value),
      because('Contains a character that is not text', '含有无效字符'),
    );
}

export function text(max: number): z.ZodString {
  return optionalText(max).min(1);
}

export const id = z.uuid();
export const instant = z.iso.datetime({ offset: true });
/** An ISO 8601 time on the wire, epoch milliseconds once parsed. */
export const instantInput = instant.transform(value => Date.parse(value));
export const calendarDate = z.iso.date();
export const timeOfDay = z
  .string()
  .refine(
    value => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value),
    because('Use HH:MM', '请使用 HH:MM 格式'),
  );
export const phraseSchema = z.object({ en: z.string(), zh: z.string() });
/** Chosen by the client, so that a retried request acts once. */
export const requestId = text(100).optional();
export const done = z.object({});

/** A number, or its digits as typed: full-width, or with thousands separators. */
export function typedNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform((value, context) => {
      if (typeof value === 'number') return value;
      const digits = value.normalize('NFKC').trim();
      if (digits === '') return refuse(context, phrase('Enter a number', '请输入数字'));
      if (/^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(digits)) return Number(digits.replace(/,/g, ''));
      return refuse(
        context,
        phrase('Enter a number in digits, with a dot for any decimals', '请输入数字，小数点用“.”'),
      );
    })
    .pipe(schema);
}

/** Treats a missing, null or blank field as "none". */
export function orNone<Out, In>(schema: z.ZodType<Out, In>): z.ZodType<Out | null, In | null | undefined> {
  const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';
  return z
    .preprocess((value: In | null | undefined) => (isBlank(value) ? null : value), schema.nullable())
    .default(null) as z.ZodType<Out | null, In | null | undefined>;
}
