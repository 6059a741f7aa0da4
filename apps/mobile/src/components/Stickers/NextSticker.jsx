import { View } from "react-native";
import { ProgressBar } from "#components/ui/ProgressBar";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { STICKER_DESIGNS } from "./stickerDesigns.js";

export function NextSticker({ sticker: { code, progress, target } }) {
  const tw = useTw();
  const { title, describeRemaining } = STICKER_DESIGNS[code];
  return (
    <View style={tw("mt-1 gap-2 rounded-button bg-soft p-3")}>
      <View
        style={tw("flex-row flex-wrap items-baseline justify-between gap-x-3")}
      >
        <Text variant="strong">Next: {title}</Text>
        <Text variant="caption">{describeRemaining(target - progress)}</Text>
      </View>
      <ProgressBar
        label={`Progress towards ${title}`}
        value={progress / target}
      />
    </View>
  );
}
