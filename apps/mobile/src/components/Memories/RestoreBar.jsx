import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Text } from "#components/ui/Text";
import { useMemoryActions } from "#hooks/useMemoryActions";
import { useTw } from "#hooks/useTw";
import { formatDayMonth } from "#utils/format";
import { showToast } from "#utils/toasts";

export function RestoreBar({ memory }) {
  const tw = useTw();
  const { restoreMemory } = useMemoryActions(memory);

  async function handleRestore() {
    await restoreMemory();
    showToast("Back in your diary");
  }

  return (
    <View style={tw("flex-row items-center gap-3")}>
      <Text variant="caption" className="flex-1">
        Deleted. We’ll keep it until {formatDayMonth(memory.deletesAt)}.
      </Text>
      <Button
        label="Restore"
        aria-label={`Restore ${memory.title}`}
        variant="soft"
        small
        onPress={handleRestore}
      />
    </View>
  );
}
