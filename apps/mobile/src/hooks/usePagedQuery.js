import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useApi } from "#hooks/useApi";
import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";

const NO_ITEMS = [];

/** Reads pages of `{[field]: [...], nextCursor}` from `url` as one flat list. */
export function usePagedQuery({
  url,
  field,
  params,
  persist = true,
  ...options
}) {
  const api = useApi();
  const query = useInfiniteQuery({
    async queryFn({ pageParam, signal }) {
      const { data } = await api.get(url, {
        params: { ...params, cursor: pageParam },
        signal,
      });
      return data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: useCallback(
      ({ pages }) => pages.flatMap((page) => page[field]),
      [field],
    ),
    ...(persist ? {} : TRANSIENT_QUERY_OPTIONS),
    ...options,
  });

  async function loadMore() {
    if (!query.hasNextPage) return;
    // Cancelling a refetch would mark the stale pages as fresh, so it finishes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items: query.data ?? NO_ITEMS, loadMore };
}
