import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useIsOnline } from "#hooks/useIsOnline";
import { useTw } from "#hooks/useTw";

export function OfflineNote() {
  const tw = useTw();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw(
        "mx-4 mb-2 flex-row items-center gap-2 rounded-field border border-line bg-card px-3 py-2",
      )}
    >
      <Icon icon={CloudOff} color="muted" size={16} />
      <Text variant="caption" className="flex-1">
        You’re offline. We’ll catch up later.
      </Text>
    </View>
  );
}
