import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useApi } from "#hooks/useApi";
import { listPageItems } from "#utils/pageWindow";
import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";

const NO_ITEMS = [];

function getNextPageParam({ nextCursor }, pages) {
  return nextCursor ? { index: pages.length, cursor: nextCursor } : null;
}

/**
 * Reads pages of `{[field]: [...], nextCursor}` from `url` as one flat list.
 * A page returned by `findCachedPage({ index, cursor })` is not requested.
 */
export function usePagedQuery({
  url,
  field,
  params,
  persist = true,
  findCachedPage,
  ...options
}) {
  const api = useApi();

  async function fetchPage({ pageParam: { cursor }, signal }) {
    const { data } = await api.get(url, {
      params: { ...params, cursor },
      signal,
    });
    return data;
  }

  const query = useInfiniteQuery({
    queryFn: (context) =>
      findCachedPage?.(context.pageParam) ?? fetchPage(context),
    initialPageParam: { index: 0, cursor: null },
    getNextPageParam,
    select: useCallback(({ pages }) => listPageItems(pages, field), [field]),
    ...(persist ? {} : TRANSIENT_QUERY_OPTIONS),
    ...options,
  });

  async function loadMore() {
    if (!query.hasNextPage) return;
    // A new page marks the whole query as fresh, so the earlier pages are refetched first.
    if (query.isRefetching || query.isRefetchError) {
      const { isError } = await query.refetch({ cancelRefetch: false });
      if (isError) return;
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items: query.data ?? NO_ITEMS, loadMore };
}
