import { useState } from "react";
import { View } from "react-native";
import { Waveform } from "#components/Media/Waveform";
import { useTw } from "#hooks/useTw";

const BAR_SPACING = 6;
const SEEK_STEPS_SECONDS = { increment: 10, decrement: -10 };
const SEEK_ACTIONS = Object.keys(SEEK_STEPS_SECONDS).map((name) => ({ name }));

// An ornament: a voice note's real levels are not stored.
function buildPattern(barCount) {
  return Array.from(
    { length: barCount },
    (_, index) =>
      0.2 + 0.8 * Math.abs(Math.sin(index * 0.9 + 1) * Math.cos(index * 0.37)),
  );
}

export function VoiceTimeline({ positionSeconds, durationSeconds, onSeek }) {
  const tw = useTw();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="slider"
      aria-label="Position in the voice note"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationSeconds)}
      aria-valuenow={Math.round(positionSeconds)}
      accessibilityActions={SEEK_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(positionSeconds + SEEK_STEPS_SECONDS[nativeEvent.actionName])
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSeek((nativeEvent.locationX / width) * durationSeconds)
      }
      style={tw("h-11 flex-1 justify-center overflow-hidden")}
    >
      <Waveform
        levels={buildPattern(Math.floor(width / BAR_SPACING))}
        progress={positionSeconds / durationSeconds}
        className="h-7"
      />
    </View>
  );
}
