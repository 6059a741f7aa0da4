import { useCallback, useState } from "react";
import { View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { MediaImage } from "#components/Media/MediaImage";
import { useTw } from "#hooks/useTw";
import { getMediaId } from "#utils/media/mediaSource";

const PAGE_GAP = 16;

/** Swipes between `items` and zooms them. `children` lie above the gesture layer. */
export function MediaPager({ items, index, children, ...galleryProps }) {
  const tw = useTw();
  const [initialIndex] = useState(index);
  const [size, setSize] = useState(null);

  const renderItem = useCallback(
    (item) => {
      const aspectRatio = item.width / item.height || 1;
      return (
        <View aria-hidden style={fitContainer(aspectRatio, size)}>
          {/* The thumbnail is usually cached, so it shows at once and offline. */}
          <MediaImage media={item} className="absolute inset-0" />
          <MediaImage
            media={item}
            full
            placeholder={null}
            allowDownscaling={false}
            className="flex-1"
          />
        </View>
      );
    },
    [size],
  );

  return (
    <View
      style={tw("flex-1")}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && (
        <Gallery
          data={items}
          keyExtractor={getMediaId}
          renderItem={renderItem}
          initialIndex={initialIndex}
          windowSize={3}
          gap={PAGE_GAP}
          zoomEnabled={items[index].kind === "photo"}
          {...galleryProps}
        />
      )}
      {children}
    </View>
  );
}
