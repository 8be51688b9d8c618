import type { DeskPerson } from '@smart-community/core/doors/desk';
import { titleNames } from '@smart-community/core/people/permissions';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';

export const personSearchLabel = phrase('Name, pinyin, phone or unit', '姓名、拼音、手机号或房号');

export function describePerson({ unit, title, phoneEnding }: DeskPerson): Phrase {
  return joinPhrases([
    unit && unitLabel(unit),
    title && titleNames[title],
    phoneEnding && phrase(`phone ends ${phoneEnding}`, `尾号 ${phoneEnding}`),
  ]);
}
