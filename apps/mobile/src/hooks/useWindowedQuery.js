import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { useStableCallback } from "#hooks/useStableCallback";
import { findReusablePage, hasOutdatedPageInWindow } from "#utils/pageWindow";

/**
 * `usePagedQuery` for a list that grows without bound. A change refetches only the first page and
 * those around the item passed to `setVisibleItem`; the others are refetched when scrolled to.
 */
export function useWindowedQuery(options) {
  const { queryKey, field } = options;
  const queryClient = useQueryClient();
  const [visibleIndex, setVisibleIndex] = useState(null);
  // The user can scroll during a refetch.
  const getVisibleIndex = useStableCallback(() => visibleIndex);

  const query = usePagedQuery({
    ...options,
    findCachedPage: (pageParam) =>
      findReusablePage(
        queryClient.getQueryState(queryKey),
        pageParam,
        getVisibleIndex(),
      ),
  });
  const { dataUpdatedAt, fetchStatus, isError, refetch } = query;
  const pages = queryClient.getQueryData(queryKey)?.pages ?? [];
  const needsRefetch =
    fetchStatus === "idle" &&
    !isError &&
    hasOutdatedPageInWindow(pages, visibleIndex);

  useEffect(() => {
    if (needsRefetch) refetch();
  }, [dataUpdatedAt, needsRefetch, refetch]);

  function setVisibleItem(item) {
    const index = pages.findIndex((page) =>
      page[field].some(({ id }) => id === item?.id),
    );
    if (index !== -1) setVisibleIndex(index);
  }

  return { ...query, setVisibleItem };
}
