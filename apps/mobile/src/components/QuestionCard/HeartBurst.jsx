import Heart from "lucide-react-native/icons/heart";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "#components/ui/Icon";
import { useTw } from "#hooks/useTw";

const TIMING = { duration: 1500, easing: Easing.out(Easing.cubic) };
const HEARTS = [
  { left: "4%", size: 16, color: "pink", rise: 110, tilt: -18, delay: 120 },
  { left: "18%", size: 24, color: "brand", rise: 170, tilt: -10, delay: 0 },
  { left: "33%", size: 14, color: "gold", rise: 130, tilt: 14, delay: 260 },
  { left: "47%", size: 28, color: "magenta", rise: 200, tilt: -4, delay: 80 },
  { left: "62%", size: 16, color: "sky", rise: 120, tilt: 10, delay: 320 },
  { left: "76%", size: 22, color: "pink", rise: 180, tilt: 16, delay: 40 },
  { left: "90%", size: 15, color: "brand", rise: 140, tilt: 22, delay: 200 },
];

function RisingHeart({ left, size, color, rise, tilt, delay }) {
  const tw = useTw();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delay, withTiming(1, TIMING)));
  }, [delay, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: -rise * progress.get() },
      { rotate: `${tilt * progress.get()}deg` },
      { scale: 0.5 + 0.7 * progress.get() },
    ],
  }));

  return (
    <Animated.View style={[tw("absolute top-4"), { left }, animatedStyle]}>
      <Icon icon={Heart} color={color} size={size} fill />
    </Animated.View>
  );
}

/** Plays once on mount, rising from the top of its parent. */
export function HeartBurst() {
  const tw = useTw();
  if (useReducedMotion()) return null;
  return (
    <View style={tw("pointer-events-none absolute inset-0")}>
      {HEARTS.map((heart) => (
        <RisingHeart key={heart.left} {...heart} />
      ))}
    </View>
  );
}
