import { View } from "react-native";
import { useTw } from "#hooks/useTw";

/** One bar for each of `levels` (0 to 1). Bars past `progress` are faint. */
export function Waveform({ levels, progress = 1, className }) {
  const tw = useTw();
  return (
    <View
      aria-hidden
      style={tw(
        "pointer-events-none flex-row items-center justify-between",
        className,
      )}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            tw(
              "min-h-1 w-[3px] rounded-full bg-accent",
              index >= progress * levels.length && "opacity-35",
            ),
            { height: `${level * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}
