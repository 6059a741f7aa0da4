import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";
import { CompactNotice } from "#components/ui/CompactNotice";
import { EmptyState } from "#components/ui/EmptyState";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { useTw } from "#hooks/useTw";

/** What a TanStack `query` shows while it has no data. `compact` suits one part of a screen. */
export function QueryFallback({
  query,
  compact,
  skeleton = <SkeletonCards />,
}) {
  const tw = useTw();
  const Notice = compact ? CompactNotice : EmptyState;
  if (query.isPaused) {
    return (
      <Notice
        icon={CloudOff}
        title="This needs network"
        message="It will load once you’re online."
      />
    );
  }
  if (query.isError) {
    return (
      <Notice
        icon={CloudAlert}
        title="That didn’t load"
        message={query.error.message}
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={tw("gap-3")}
    >
      {skeleton}
    </View>
  );
}
