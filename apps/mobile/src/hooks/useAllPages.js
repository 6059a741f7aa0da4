import { useEffect } from "react";

/** Fetches the remaining pages of the paged `query`, one after another. */
export function useAllPages(query) {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === "idle" && !isError) fetchNextPage();
  }, [data, fetchNextPage, fetchStatus, hasNextPage, isError]);
}
