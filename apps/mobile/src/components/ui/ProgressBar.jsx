import { View } from "react-native";
import { Gradient } from "#components/ui/Gradient";
import { useTw } from "#hooks/useTw";

/** `value` is a fraction, clamped to the range 0 to 1. `onImage` suits a dimmed photo. */
export function ProgressBar({ value, label, onImage, className }) {
  const tw = useTw();
  const percentage = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const Fill = onImage ? View : Gradient;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw(
        "h-2 overflow-hidden rounded-full",
        onImage ? "bg-white/30" : "bg-accent/15",
        className,
      )}
    >
      <Fill
        style={[
          tw("h-full rounded-full", onImage && "bg-white"),
          { width: `${percentage}%` },
        ]}
      />
    </View>
  );
}
