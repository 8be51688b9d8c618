import { formatCents } from '@smart-community/core/money';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { Listing } from '@smart-community/core/rentals/api';

export const closedTag = { label: phrase('Closed', '已下架'), tone: 'neutral' } as const;

export function rentLabel({ rentCents }: Listing): Phrase {
  const rent = formatCents(rentCents);
  return phrase(`${rent} a month`, `${rent}/月`);
}

/** "2 rooms · 89.5 m²" */
export function sizeLabel({ rooms, areaM2 }: Listing): Phrase {
  return joinPhrases([
    phrase(rooms === 1 ? '1 room' : `${rooms} rooms`, `${rooms} 室`),
    areaM2 !== null && `${areaM2} m²`,
  ]);
}
