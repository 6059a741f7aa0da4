import { View } from "react-native";
import { Gradient } from "#components/ui/Gradient";
import { useTw } from "#hooks/useTw";

/** `value` is a fraction, clamped to the range 0 to 1. */
export function ProgressBar({ value, label, className }) {
  const tw = useTw();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw("h-2 overflow-hidden rounded-full bg-brand/15", className)}
    >
      <Gradient
        className="h-full rounded-full"
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
