import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { Icon } from "#components/ui/Icon";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

function CompactNotice({ icon, title, actionLabel, onAction }) {
  const tw = useTw();
  return (
    <View
      style={tw(
        "min-h-13 flex-row items-center gap-2.5 rounded-field border border-dashed border-outline pl-3",
      )}
    >
      <Icon icon={icon} color="muted" />
      <Text className="flex-1 text-muted">{title}</Text>
      {actionLabel && (
        <Button label={actionLabel} variant="ghost" small onPress={onAction} />
      )}
    </View>
  );
}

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
        message="It will be here as soon as you’re back online."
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
