import type { Listing, WallTime } from '@smart-community/core/directory/answering';
import { numberLabel, type Category, type ServicePhone } from '@smart-community/core/directory/entries';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { addDays } from '@smart-community/core/time';
import { dayNames, describeHours } from '@smart-community/core/weekly-hours';
import { dayLabel } from '@smart-community/core/moments';
import type { IconName } from '../../components/Icon';

export const directoryTitle = phrase('Service phones', '服务电话');
export const searchLabel = phrase('Name, pinyin or number', '名称、拼音或号码');
export const membersOnlyLabel = phrase('Members only', '仅住户可见');

const categoryIcons: Record<Category, IconName> = {
  office: 'business',
  security: 'shield',
  repairs: 'plumbing',
  utilities: 'bolt',
  health: 'local-hospital',
  emergency: 'emergency',
  other: 'contact-phone',
};
const nationalIcons: Record<string, IconName> = {
  110: 'local-police',
  119: 'local-fire-department',
  120: 'medical-services',
};

export function iconOf({ number, category, label }: ServicePhone): IconName {
  return (
    nationalIcons[number] ?? (/\blifts?\b|elevator|电梯/i.test(label) ? 'elevator' : categoryIcons[category])
  );
}

export const callLabel = (name: string): Phrase => phrase(`Call ${name}`, `呼叫${name}`);

function timeLabel({ daysAhead, date, time }: WallTime, plainDays: number): Phrase {
  const weekday = daysAhead > 1 && daysAhead < 7 && dayNames[new Date(date).getUTCDay()];
  const { en, zh } = weekday || dayLabel(date, addDays(date, -daysAhead));
  return joinPhrases(
    [daysAhead > plainDays && phrase(daysAhead === 1 ? en.toLowerCase() : en, zh), time],
    ' ',
  );
}

/** "until 08:00", or "Opens Mon 08:30". */
export function hoursNow({ isOpen, changesAt }: Listing): Phrase {
  if (!changesAt) return isOpen ? describeHours([]) : phrase('Closed', '暂停服务');
  const { en, zh } = timeLabel(changesAt, isOpen ? 1 : 0);
  return isOpen ? phrase(`until ${en}`, `至 ${zh}`) : phrase(`Opens ${en}`, `${zh} 开始接听`);
}

/** The line under an entry's name. */
export function summaryOf(listing: Listing): Phrase {
  const { isOpen, line, onDuty, instead } = listing;
  if (isOpen) {
    return joinPhrases([
      onDuty && phrase(`${onDuty} on duty`, `${onDuty} 值班`),
      numberLabel(line),
      hoursNow(listing),
    ]);
  }
  const other = instead?.entry.label;
  return joinPhrases([
    hoursNow(listing),
    other ? phrase(`now call ${other}`, `现在请拨打${other}`) : numberLabel(line),
  ]);
}
