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

/** Shows the upload among `writes` that belongs to `attachment`, or a placeholder until its media loads. */
export function AttachmentTile({ attachment, writes, ...thumbnailProps }) {
  const tw = useTw();
  if (!attachment.media) {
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
      media={attachment.media}
      write={writes.find(({ recordKey }) => recordKey === attachment.id)}
      className="aspect-square w-full"
      {...thumbnailProps}
    />
  );
}
