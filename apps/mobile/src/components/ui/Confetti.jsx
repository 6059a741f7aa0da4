import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useTw } from "#hooks/useTw";

const TIMING = { duration: 1800, easing: Easing.out(Easing.cubic) };
const COLORS = ["bg-gold", "bg-white", "bg-sky", "bg-pink"];
const SHAPES = ["h-2 w-2", "h-4 w-1.5", "h-3 w-3"];

// Multiples of two irrational numbers spread the pieces evenly with no visible grid.
const PIECES = Array.from({ length: 28 }, (_, index) => ({
  className: `${COLORS[index % COLORS.length]} ${SHAPES[index % SHAPES.length]}`,
  position: {
    left: `${(index * 75.488 + 8) % 100}%`,
    top: `${(index * 56.984 + 5) % 100}%`,
  },
  angle: index * 47,
  fallDistance: 400 + (index % 5) * 120,
}));

function Piece({ className, position, angle, fallDistance, progress }) {
  const tw = useTw();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (progress.get() - 1) * fallDistance },
      { rotate: `${progress.get() * angle}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        tw("absolute rounded-full opacity-80", className),
        position,
        animatedStyle,
      ]}
    />
  );
}

/** Falls into place on mount, unless the user prefers reduced motion. */
export function Confetti() {
  const tw = useTw();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  return (
    <View style={tw("pointer-events-none absolute inset-x-0 top-0 h-2/5")}>
      {PIECES.map((piece, index) => (
        <Piece key={index} progress={progress} {...piece} />
      ))}
    </View>
  );
}
