import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useTw } from "#hooks/useTw";

const RISE_DISTANCE = 14;
const TIMING = { duration: 220 };
const SPRING = { duration: 550, dampingRatio: 0.6 };

/** Fades and raises its children on mount, unless the user prefers reduced motion. */
export function Reveal({
  delay = 0,
  spring = false,
  className,
  style,
  ...props
}) {
  const tw = useTw();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    progress.set(
      withDelay(delay, spring ? withSpring(1, SPRING) : withTiming(1, TIMING)),
    );
  }, [delay, progress, spring]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateY: (1 - progress.get()) * RISE_DISTANCE },
      { scale: spring ? 0.9 + 0.1 * progress.get() : 1 },
    ],
  }));

  return (
    <Animated.View style={[tw(className), style, animatedStyle]} {...props} />
  );
}
