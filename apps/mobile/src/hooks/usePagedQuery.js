import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useApi } from "#hooks/useApi";
import { fetchBody } from "#utils/apiClient";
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
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      findCachedPage?.(pageParam) ??
      fetchBody(api, url, {
        params: { ...params, cursor: pageParam.cursor },
        signal,
      }),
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
