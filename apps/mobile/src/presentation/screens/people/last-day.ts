import { lastDayBefore } from '@smart-community/core/people/terms';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { useCommunityTime } from '../../hooks/account';

interface LastDay {
  /** `YYYY-MM-DD`, or empty, as a form holds it. */
  date(endsAt: string | null): string;
  words(endsAt: string | null): Phrase | null;
}

/** People think of the last day that they may stay, and not of the midnight after it. */
export function useLastDay(): LastDay {
  const { timeZone, day } = useCommunityTime();
  const date = (endsAt: string | null): string => (endsAt ? lastDayBefore(endsAt, timeZone) : '');
  return {
    date,
    words(endsAt) {
      if (!endsAt) return null;
      const { en, zh } = day(date(endsAt));
      return phrase(`Last day: ${en}`, `${zh}到期`);
    },
  };
}
