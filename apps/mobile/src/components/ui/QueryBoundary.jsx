import { QueryFallback } from "#components/ui/QueryFallback";

/** Renders `children(data)` once `query` has data, even when a later refetch fails. */
export function QueryBoundary({ query, skeleton, children }) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
