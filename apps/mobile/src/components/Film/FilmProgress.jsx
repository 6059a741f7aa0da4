import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useTw } from "#hooks/useTw";

const TRANSITION = { duration: 800 };

export function FilmProgress({ playback }) {
  const tw = useTw();
  const percentage = Math.round((100 * playback.index) / playback.lastIndex);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, TRANSITION),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Your film"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw("h-1 flex-1 overflow-hidden rounded-full bg-white/30")}
    >
      <Animated.View style={[tw("h-full rounded-full bg-white"), fillStyle]} />
    </View>
  );
}
