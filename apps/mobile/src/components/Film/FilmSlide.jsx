import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import { MediaImage } from "#components/Media/MediaImage";
import { VideoPlayer } from "#components/Media/VideoPlayer";
import { useTw } from "#hooks/useTw";

// MIN_SCALE leaves enough margin that panning never shows a photo's edge.
const MIN_SCALE = 1.1;
const SCALE_RANGE = 0.12;
const PAN_DISTANCE = 24;

/** Consecutive indexes alternate between zooming in and out, and between panning left and right. */
function PanningPhoto({ media, index, progress }) {
  const tw = useTw();
  const isStill = useReducedMotion();
  const zoomsIn = index % 2 === 0;
  const panDirection = index % 4 < 2 ? 1 : -1;
  const motionStyle = useAnimatedStyle(() => {
    const phase = zoomsIn ? progress.get() : 1 - progress.get();
    return {
      transform: [
        { translateX: (phase - 0.5) * PAN_DISTANCE * panDirection },
        { scale: MIN_SCALE + phase * SCALE_RANGE },
      ],
    };
  });
  return (
    <Animated.View style={[tw("absolute inset-0"), !isStill && motionStyle]}>
      <MediaImage media={media} full contentFit="contain" className="flex-1" />
    </Animated.View>
  );
}

export function FilmSlide({ media, index, playback, progress }) {
  const tw = useTw();
  return (
    <View aria-hidden style={tw("flex-1")}>
      <MediaImage
        media={media}
        blurRadius={40}
        className="absolute -inset-16 opacity-60"
      />
      {media.kind === "video" ? (
        <VideoPlayer
          media={media}
          isPlaying={playback.isPlaying && index === playback.index}
          controls={false}
          muted
          className="absolute inset-0"
        />
      ) : (
        <PanningPhoto media={media} index={index} progress={progress} />
      )}
    </View>
  );
}
