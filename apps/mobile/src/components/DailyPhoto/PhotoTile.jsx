import { View } from "react-native";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { Chip } from "#components/ui/Chip";
import { useTw } from "#hooks/useTw";

export function PhotoTile({ caption, captionIcon, ...props }) {
  const tw = useTw();
  return (
    <MediaThumbnail className="flex-1 rounded-card" {...props}>
      {caption && (
        <View style={tw("absolute inset-x-2 bottom-2")}>
          <Chip
            variant="overlay"
            icon={captionIcon}
            label={caption}
            className="rounded-field py-1"
          />
        </View>
      )}
    </MediaThumbnail>
  );
}
