import CloudOff from "lucide-react-native/icons/cloud-off";
import { EmptyState } from "#components/ui/EmptyState";
import { ErrorState } from "#components/ui/ErrorState";
import { SkeletonCards } from "#components/ui/SkeletonCards";

/** What a TanStack `query` shows while it has no data. */
export function QueryFallback({ query, skeleton = <SkeletonCards /> }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This needs network"
        message="It will load as soon as you’re back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
