import type { Page } from '@smart-community/core/api/paging';
import type { ReplyOf, Route } from '@smart-community/core/api/route';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { call, type CallArgs } from '../../data/api';
import { throughStorage } from '../../data/cache';
import type { Outgoing } from '../../data/http';
import { useSettings } from '../../data/settings';
import { isRefusal } from '../../domain/failure';

/** What a screen has of one GET route: the last reply, from the server or from storage. */
export interface Reply<Data> {
  data: Data | undefined;
  error: Error | null;
  /** When `data` came from the server. */
  savedAt: number;
  refresh(): Promise<unknown>;
}

export interface PagedReply<Item> extends Reply<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

interface Options {
  /** False while an id that the request needs is not known yet. */
  enabled?: boolean;
  /** False for replies that must not rest on the phone. Searches never do. */
  stored?: boolean;
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

interface Source {
  fetch(extraQuery?: object): Promise<unknown>;
  options: { queryKey: unknown[]; enabled: boolean };
}

function useSource(
  route: Route,
  kind: string,
  { params, query, enabled = true, stored = true }: Outgoing & Options,
): Source {
  const accountKey = useSettings(settings => settings.accountKey);
  const isPersonal = route.access === 'public' || route.access === 'signedIn';
  const communityId = useSettings(settings => (isPersonal ? null : settings.communityId));
  const isSearch = query !== undefined && 'search' in query && Boolean(query.search);
  return {
    fetch: (extra?: object): Promise<unknown> =>
      call(route, { params, query: { ...query, ...extra }, communityId } as never),
    options: {
      queryKey: [route.path, kind, accountKey, communityId, params, query],
      enabled,
      ...(stored && !isSearch && accountKey && { persister: throughStorage }),
      // While someone types, the last results stay up.
      ...(isSearch && { placeholderData: keepPreviousData }),
    },
  };
}

function replyOf<Data>(
  data: Data | undefined,
  result: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> },
): Reply<Data> {
  const { error, dataUpdatedAt, refetch } = result;
  return {
    data: isRefusal(error) ? undefined : data,
    error,
    savedAt: dataUpdatedAt,
    refresh: () => refetch(),
  };
}

/** Reads a GET route. It is fetched again after any save, and whenever the server calls it stale. */
export function useReply<R extends Route>(route: R, ...[request]: CallArgs<R, Options>): Reply<ReplyOf<R>> {
  const { fetch, options } = useSource(route, 'one', request ?? {});
  const result = useQuery({ ...options, queryFn: () => fetch() as Promise<ReplyOf<R>> });
  return replyOf(result.data, result);
}

/** Reads a paged GET route. With `all`, it goes on to the last page by itself. */
export function useList<R extends Route>(
  route: R,
  ...[request]: CallArgs<R, Options & { all?: boolean }>
): PagedReply<ItemOf<R>> {
  const { fetch, options } = useSource(route, 'pages', request ?? {});
  const result = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetch({ cursor: pageParam }) as Promise<Page<ItemOf<R>>>,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const wantsMore = Boolean(request?.all) && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, data, fetchNextPage]);
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return {
    ...replyOf(items, result),
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
