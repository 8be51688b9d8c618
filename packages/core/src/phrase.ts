export const languages = ['en', 'zh'] as const;
export type Language = (typeof languages)[number];

/** Words in every supported language. Carrying both lets each reader's device choose. */
export type Phrase = Record<Language, string>;

export function phrase(en: string, zh: string): Phrase {
  return { en, zh };
}

/** A plain string is somebody's own text, which reads the same in every language. */
export function say(words: Phrase | string, language: Language): string {
  return typeof words === 'string' ? words : words[language];
}

/** Joins the parts that are present. */
export function joinPhrases(
  parts: (Phrase | string | false | null | undefined)[],
  separator = ' · ',
): Phrase {
  const join = (language: Language): string =>
    parts.flatMap(part => (part ? [say(part, language)] : [])).join(separator);
  return phrase(join('en'), join('zh'));
}

/** The language that a locale or an `Accept-Language` header puts first. */
export function languageOf(locale: string | undefined): Language {
  return locale?.trimStart().toLowerCase().startsWith('zh') ? 'zh' : 'en';
}
