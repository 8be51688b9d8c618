import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { QuestionType } from '@smart-community/core/surveys/questions';
import { SECOND } from '@smart-community/core/time';
import { serverNow } from '../../../data/server-clock';
import { useCommunityTime } from '../../hooks/account';

export const typeNames: Record<QuestionType, Phrase> = {
  single: phrase('Single choice', '单选'),
  multi: phrase('Multiple choice', '多选'),
  text: phrase('Text', '文字'),
};

/** The phone knows the server's time only roughly, and a survey closed this moment should look it. */
export const hasClosed = (closesAt: string): boolean => Date.parse(closesAt) <= serverNow() + SECOND;

/** "Closes: Tomorrow 18:00", or "Closed: …". */
export function useClosingLabel(): (closesAt: string) => Phrase {
  const { moment } = useCommunityTime();
  return closesAt => {
    const { en, zh } = moment(closesAt);
    return hasClosed(closesAt)
      ? phrase(`Closed: ${en}`, `已于${zh}截止`)
      : phrase(`Closes: ${en}`, `${zh}截止`);
  };
}
