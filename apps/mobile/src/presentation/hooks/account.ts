import type { User } from '@smart-community/core/accounts/api';
import type { Access } from '@smart-community/core/api/route';
import type { Community } from '@smart-community/core/communities/api';
import type { Membership } from '@smart-community/core/people/memberships';
import { hasAccess } from '@smart-community/core/people/permissions';
import type { Phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import { createContext, use } from 'react';
import { serverNow } from '../../data/server-clock';
import { dayLabel, momentLabel } from '@smart-community/core/moments';
import type { Place } from '../../domain/place';
import { deviceTimeZone } from '../../infrastructure/device';

export interface SignedIn extends Place {
  user: User;
  communities: Community[];
  allMemberships: Membership[];
}

export const AccountContext = createContext<SignedIn | null>(null);

/** Who is signed in, and where they stand in the community on screen. */
export function useAccount(): SignedIn {
  return use(AccountContext)!;
}

/** Hides what the server would refuse. Pass a route's own `access`. */
export function useMay(): (access: Access) => boolean {
  const { standing } = useAccount();
  return access => hasAccess(standing, access);
}

export interface CommunityTime {
  timeZone: string;
  today(): string;
  /** A `YYYY-MM-DD` date in words. */
  day(date: string): Phrase;
  moment(at: string | number): Phrase;
}

/** Times are shown in the community's zone, wherever the phone is. */
export function useCommunityTime(): CommunityTime {
  const timeZone = use(AccountContext)?.community?.timezone ?? deviceTimeZone();
  const today = (): string => localTime(serverNow(), timeZone).date;
  return {
    timeZone,
    today,
    day: date => dayLabel(date, today()),
    moment: at => momentLabel(new Date(at).getTime(), serverNow(), timeZone),
  };
}
