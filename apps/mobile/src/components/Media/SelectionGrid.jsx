import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { Button } from "#components/ui/Button";
import { Icon } from "#components/ui/Icon";
import { Skeleton } from "#components/ui/Skeleton";
import { useTw } from "#hooks/useTw";
import { getMediaId } from "#utils/media/mediaSource";

// A sheet's content is not virtualized, and a wedding day has hundreds of photos.
const PAGE_SIZE = 48;
// Four rows leave the sheet's action on screen on a small phone.
const INITIAL_VISIBLE_COUNT = 16;
const SKELETON_TILE_COUNT = 12;
const GRID_CLASSES = "-m-0.5 flex-row flex-wrap";
const CELL_CLASSES = "w-1/4 p-0.5";

function SelectableTile({ isSelected, ...props }) {
  const tw = useTw();
  return (
    <View style={tw(CELL_CLASSES)}>
      <MediaThumbnail
        role="checkbox"
        aria-checked={isSelected}
        className="aspect-square"
        {...props}
      >
        <View
          style={tw(
            "absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white",
            isSelected ? "bg-brand" : "bg-black/20",
          )}
        >
          {isSelected && (
            <Icon icon={Check} color="white" size={14} strokeWidth={3} />
          )}
        </View>
      </MediaThumbnail>
    </View>
  );
}

/** `value` lists the selected `items` in the order of selection. */
export function SelectionGrid({ items, value, onChange }) {
  const tw = useTw();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);

  function renderTile(item, index) {
    const otherItems = value.filter(
      (other) => getMediaId(other) !== getMediaId(item),
    );
    const isSelected = otherItems.length < value.length;
    return (
      <SelectableTile
        key={getMediaId(item)}
        media={item}
        label={`${item.kind === "video" ? "Video" : "Photo"} ${index + 1}`}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherItems : [...value, item])}
      />
    );
  }

  return (
    <>
      <View style={tw(GRID_CLASSES)}>
        {items.slice(0, visibleCount).map(renderTile)}
      </View>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="ghost"
          small
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function SelectionGridSkeleton() {
  const tw = useTw();
  return (
    <View style={tw(GRID_CLASSES)}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={tw(CELL_CLASSES)}>
          <Skeleton className="aspect-square h-auto" />
        </View>
      ))}
    </View>
  );
}
