import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function OverlayHeader({ title, onClose }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row items-start gap-2")}>
      <Text variant="heading" role="heading" className="flex-1 pt-2">
        {title}
      </Text>
      {onClose && (
        <IconButton
          icon={X}
          variant="plain"
          label="Close"
          onPress={() => onClose()}
        />
      )}
    </View>
  );
}
