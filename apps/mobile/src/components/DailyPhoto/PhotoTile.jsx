import { View } from "react-native";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

/** Unlike a Chip, the caption is truncated, so that a long name never covers the photo. */
export function PhotoTile({ caption, captionIcon, ...props }) {
  const tw = useTw();
  return (
    <MediaThumbnail
      className="flex-1 items-start justify-end rounded-card p-2"
      {...props}
    >
      {caption && (
        <View
          style={tw(
            "max-w-full flex-row items-center gap-1.5 rounded-field bg-scrim px-2.5 py-1",
          )}
        >
          {captionIcon && <Icon icon={captionIcon} color="white" size={14} />}
          <Text
            numberOfLines={captionIcon ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            className="shrink font-bold text-label text-white"
          >
            {caption}
          </Text>
        </View>
      )}
    </MediaThumbnail>
  );
}
