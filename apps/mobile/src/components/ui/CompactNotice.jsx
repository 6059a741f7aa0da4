import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function CompactNotice({ icon, title, actionLabel, onAction }) {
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
