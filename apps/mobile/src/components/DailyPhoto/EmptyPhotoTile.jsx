import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function EmptyPhotoTile({ avatar, text, isLarge }) {
  const tw = useTw();
  return (
    <View
      style={tw(
        "flex-1 items-center justify-center gap-1.5 rounded-card border border-dashed border-outline p-2",
      )}
    >
      <AvatarBadge avatar={avatar} size={isLarge ? 64 : 36} />
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="max-w-full text-center"
      >
        {text}
      </Text>
    </View>
  );
}
