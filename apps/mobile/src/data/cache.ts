import { DAY, SECOND } from '@smart-community/core/time';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../domain/failure';
import { storage } from '../infrastructure/storage';

/** Everything stored under this prefix belongs to the signed-in account, and goes at sign-out. */
export const ACCOUNT_PREFIX = 'account';
const REPLIES = `${ACCOUNT_PREFIX}.reply`;
/** Raise this when a reply's shape changes, so that an upgraded app fetches instead of misreading. */
const CACHE_FORMAT = '1';

const replyStore = createQueryPersister({
  storage,
  prefix: REPLIES,
  buster: CACHE_FORMAT,
  maxAge: 365 * DAY,
  // Its own refetch leaves a failure unhandled, so `throughStorage` does that.
  refetchOnRestore: false,
});

/** Answers from storage first, then from the server. A cold start reads only the replies that it shows. */
export const throughStorage: typeof replyStore.persisterFn = async (fetch, context, query) => {
  let isRestored = true;
  const fetchFresh: typeof fetch = fetchContext => {
    isRestored = false;
    return fetch(fetchContext);
  };
  const reply = await replyStore.persisterFn(fetchFresh, context, query);
  // The failure is not lost: the query holds it.
  if (isRestored) setTimeout(() => query.fetch().catch(() => {}), 0);
  return reply;
};

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server now refuses must not come back from storage.
    onError: (error, query) => void (isRefusal(error) && storage.removeItem(`${REPLIES}-${query.queryHash}`)),
  }),
  defaultOptions: {
    queries: {
      // The phone's idea of being offline is only a hint, so requests are always tried.
      networkMode: 'always',
      staleTime: 5 * SECOND,
      retry: false,
    },
  },
});

/** Fetches again what is on screen, and marks the rest. With `paths`, only those routes' replies. */
export async function refreshReplies(paths = ['*']): Promise<void> {
  const filter = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      queryKey[0] !== 'photo' && (paths.includes('*') || paths.includes(queryKey[0] as string)),
  };
  // A first fetch that is under way is not restarted by invalidation, and may have read the old rows.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export async function forgetAccountData(): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
  await storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith(ACCOUNT_PREFIX)));
}
