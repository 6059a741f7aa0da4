import { useState } from "react";
import { View } from "react-native";
import { StickerArt } from "#components/Stickers/StickerArt";
import { Dialog } from "#components/ui/Dialog";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useLocalDate } from "#hooks/useNow";
import { useTw } from "#hooks/useTw";
import { formatDayMonth } from "#utils/format";
import { STICKER_DESIGNS } from "./stickerDesigns.js";

export function StickerTile({ sticker }) {
  const tw = useTw();
  const today = useLocalDate();
  const [isOpen, setIsOpen] = useState(false);
  const { title, message, describeRemaining } = STICKER_DESIGNS[sticker.code];
  const status = sticker.earnedOn
    ? formatDayMonth(sticker.earnedOn, today)
    : `${sticker.progress} of ${sticker.target}`;
  return (
    <>
      <Touchable
        aria-label={`${title}, ${status}`}
        className="w-[33%] items-center px-0.5"
        onPress={() => setIsOpen(true)}
      >
        <StickerArt sticker={sticker} className="max-w-32" />
        <Text
          className={[
            "mt-1 text-center font-bold text-caption",
            !sticker.earnedOn && "text-muted",
          ]}
        >
          {title}
        </Text>
        <Text variant="caption" className="text-center text-label">
          {status}
        </Text>
      </Touchable>
      <Dialog visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View style={tw("items-center gap-2 pb-2")}>
          <StickerArt sticker={sticker} className="max-w-56" />
          <Text className="text-center">
            {sticker.earnedOn
              ? message
              : `${describeRemaining(sticker.target - sticker.progress)} and it’s yours.`}
          </Text>
          <Text variant="caption">{status}</Text>
        </View>
      </Dialog>
    </>
  );
}
