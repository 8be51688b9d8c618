import type { Pass } from '@smart-community/core/passes/api';
import { passStatusNames, type PassStatus } from '@smart-community/core/passes/status';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import type { TagProps } from '../../components/Tag';
import type { Tone } from '../../constants/theme';
import type { CommunityTime } from '../../hooks/account';

const tones: Record<PassStatus, Tone> = { active: 'good', used: 'brand', expired: 'neutral', revoked: 'bad' };

/** A saved copy expires on time too, with no word from the server. */
export function statusAt({ status, validTo }: Pass, now: number): PassStatus {
  return status !== 'revoked' && now >= Date.parse(validTo) ? 'expired' : status;
}

export function stillWorks({ status, worksUntil }: Pass, now: number): boolean {
  return (status === 'active' || status === 'used') && now < Date.parse(worksUntil);
}

export function statusTag(status: PassStatus): TagProps {
  return { label: passStatusNames[status], tone: tones[status] };
}

/** "Today 18:00 – 20:00" */
export function validityOf({ validFrom, validTo }: Pass, { moment, timeZone }: CommunityTime): Phrase {
  const end = localTime(Date.parse(validTo), timeZone);
  const isOneDay = localTime(Date.parse(validFrom), timeZone).date === end.date;
  return joinPhrases([moment(validFrom), isOneDay ? end.time : moment(validTo)], ' – ');
}
