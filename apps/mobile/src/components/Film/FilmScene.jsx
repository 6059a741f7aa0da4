import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSceneProgress } from "#hooks/useFilmPlayback";
import { useTw } from "#hooks/useTw";

const CROSS_FADE = { duration: 800 };

/**
 * Scenes are stacked in order, and those after the current one are transparent, which gives a
 * cross-fade in both directions. `children` is a function of the scene's progress.
 */
export function FilmScene({ index, durationMs, playback, children }) {
  const tw = useTw();
  const isCurrent = index === playback.index;
  const opacity = index <= playback.index ? 1 : 0;
  const progress = useSceneProgress({
    durationMs,
    isCurrent,
    isPlaying: playback.isPlaying,
    onEnd: playback.showNext,
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, CROSS_FADE),
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        tw("pointer-events-none absolute inset-0 overflow-hidden bg-black"),
        fadeStyle,
      ]}
    >
      {children(progress)}
    </Animated.View>
  );
}
