import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { useTw } from "#hooks/useTw";

export function IconTile({ icon, danger }) {
  const tw = useTw();
  return (
    <View
      style={tw(
        "h-11 w-11 items-center justify-center rounded-field bg-soft",
        danger && "bg-error-soft",
      )}
    >
      <Icon icon={icon} color={danger ? "error" : "accent"} />
    </View>
  );
}
