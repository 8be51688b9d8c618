import { phrase, type Phrase } from '../phrase';
import { localTime } from '../time';

/** For the visitor, who may read it on another day: `2027-01-06 18:00 – 20:00`. */
export function windowLabel(validFrom: number, validTo: number, timeZone: string): string {
  const [from, to] = [localTime(validFrom, timeZone), localTime(validTo, timeZone)];
  return `${from.date} ${from.time} – ${to.date === from.date ? '' : `${to.date} `}${to.time}`;
}

export function visitRule(allowsReentry: boolean): Phrase {
  return allowsReentry
    ? phrase('Works again and again until it ends.', '有效期内可多次进入。')
    : phrase('One visit: works for 15 minutes from first use.', '单次来访：首次使用后 15 分钟内有效。');
}
