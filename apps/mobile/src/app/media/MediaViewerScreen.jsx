import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Download from "lucide-react-native/icons/download";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { MediaPager } from "#components/MediaViewer/MediaPager";
import { VideoOverlay } from "#components/MediaViewer/VideoOverlay";
import { ViewerBar } from "#components/MediaViewer/ViewerBar";
import { useSaveToGallery } from "#hooks/useSaveToGallery";
import { useTw } from "#hooks/useTw";

export default function MediaViewerScreen({ navigation, route }) {
  const tw = useTw();
  const { items } = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const pager = useRef(null);
  const saveToGallery = useSaveToGallery();
  const item = items[index];
  const hasSeveralItems = items.length > 1;
  const kindLabel = item.kind === "video" ? "Video" : "Photo";

  function buildStepButton(label, icon, step) {
    if (!hasSeveralItems) return undefined;
    const onPress = () => pager.current.setIndex(index + step);
    return { label, icon, onPress, disabled: !items[index + step] };
  }

  return (
    <SafeAreaView style={tw("flex-1 bg-black")}>
      <StatusBar style="light" />
      <ViewerBar
        role="heading"
        text={
          hasSeveralItems
            ? `${kindLabel} ${index + 1} of ${items.length}`
            : kindLabel
        }
        left={{ icon: X, label: "Close", onPress: () => navigation.goBack() }}
        right={{
          icon: Download,
          label: "Save to gallery",
          loading: saveToGallery.isPending,
          onPress: () => saveToGallery.mutate(item),
        }}
      />
      <MediaPager
        ref={pager}
        items={items}
        index={index}
        onIndexChange={setIndex}
      >
        {item.kind === "video" && <VideoOverlay key={index} media={item} />}
      </MediaPager>
      <ViewerBar
        text={item.caption}
        left={buildStepButton("Previous", ChevronLeft, -1)}
        right={buildStepButton("Next", ChevronRight, 1)}
      />
    </SafeAreaView>
  );
}
