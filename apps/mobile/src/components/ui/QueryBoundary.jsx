import { QueryFallback } from "#components/ui/QueryFallback";

/** Renders `children(data)` once `query` has data, even when a later refetch fails. */
export function QueryBoundary({ query, children, ...fallbackProps }) {
  if (query.data === undefined) {
    return <QueryFallback query={query} {...fallbackProps} />;
  }
  return children(query.data);
}
