import { MAX_PAGE_SIZE } from '@smart-community/core/api/paging';
import { isDueForCheck, type ServicePhone } from '@smart-community/core/directory/entries';
import { directoryManageApi, type PhoneReport } from '@smart-community/core/directory/manage';
import { serverNow } from '../../../../data/server-clock';
import { useList, type PagedReply } from '../../../hooks/replies';
import { useEntries } from '../listings';

export interface Review {
  id: string;
  entry: ServicePhone;
  reports: PhoneReport[];
}

/** Entries that were reported, most reports first, then those that have gone unchecked too long. */
export function useReviewQueue(): PagedReply<Review> {
  const entries = useEntries();
  const open = useList(directoryManageApi.reports, { query: { limit: MAX_PAGE_SIZE }, all: true });
  const data =
    open.data &&
    entries.data
      ?.map(entry => ({
        id: entry.id,
        entry,
        reports: open.data!.filter(({ phoneId }) => phoneId === entry.id),
      }))
      .filter(({ entry, reports }) => reports.length > 0 || isDueForCheck(entry, serverNow()))
      .sort((one, other) => other.reports.length - one.reports.length);
  return {
    ...open,
    data,
    error: open.error ?? entries.error,
    refresh: () => Promise.all([open.refresh(), entries.refresh()]),
  };
}
