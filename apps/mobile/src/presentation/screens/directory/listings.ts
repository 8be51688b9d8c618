import { MAX_PAGE_SIZE } from '@smart-community/core/api/paging';
import { listingsAt, presentAt, type Listing } from '@smart-community/core/directory/answering';
import { directoryApi, type ServicePhone } from '@smart-community/core/directory/entries';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { useEffect, useMemo, useState } from 'react';
import { serverNow } from '../../../data/server-clock';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useList, type PagedReply } from '../../hooks/replies';

/** The whole directory. Every caller shares one stored copy. */
export function useEntries(): PagedReply<ServicePhone> {
  return useList(directoryApi.list, { query: { limit: MAX_PAGE_SIZE }, all: true });
}

const thisMinute = (): number => Math.floor(serverNow() / MINUTE) * MINUTE;

/** The entries as they stand now in the community. They are judged again as each minute turns. */
export function useListings(entries: ServicePhone[] | undefined): Listing[] {
  const { timeZone } = useCommunityTime();
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    const timer = setInterval(() => setMinute(thisMinute()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => listingsAt(entries ?? [], presentAt(minute, timeZone)), [entries, minute, timeZone]);
}

/** Where this person lives, or has applied to. */
export function useMyBuildings(): string[] {
  const { homes, memberships } = useAccount();
  return useMemo(
    () => (homes.length > 0 ? homes : memberships).flatMap(({ unit }) => unit?.building ?? []),
    [homes, memberships],
  );
}
