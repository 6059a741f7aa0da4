import ImageIcon from "lucide-react-native/icons/image";
import { View } from "react-native";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { Icon } from "#components/ui/Icon";
import { useTw } from "#hooks/useTw";

export const GRID_COLUMN_COUNT = 3;
export const GRID_CELL_CLASSES = `w-1/${GRID_COLUMN_COUNT} p-1`;

/** Each child is a cell with GRID_CELL_CLASSES. */
export function AttachmentGrid({ children }) {
  const tw = useTw();
  return <View style={tw("-m-1 flex-row flex-wrap")}>{children}</View>;
}

export function findUploadWrite(writes, attachment) {
  return writes.find(({ recordKey }) => recordKey === attachment.id);
}

/** A square MediaThumbnail, or a placeholder until `media` loads. */
export function AttachmentTile({ media, ...thumbnailProps }) {
  const tw = useTw();
  if (!media) {
    return (
      <View
        style={tw(
          "aspect-square items-center justify-center rounded-field bg-soft",
        )}
      >
        <Icon icon={ImageIcon} color="muted" />
      </View>
    );
  }
  return (
    <MediaThumbnail
      media={media}
      className="aspect-square w-full"
      {...thumbnailProps}
    />
  );
}
