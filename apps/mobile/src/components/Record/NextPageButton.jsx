import { Button } from "#components/ui/Button";

/** Pages a `query` from usePagedQuery whose items are not in a list of their own. */
export function NextPageButton({ query, label }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="ghost"
      small
      loading={query.isFetchingNextPage}
      onPress={query.loadMore}
    />
  );
}
