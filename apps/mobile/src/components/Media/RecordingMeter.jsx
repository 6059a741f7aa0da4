import { MEDIA_LIMITS } from "@twomorrow/rules";
import { useAudioRecorderState } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Waveform } from "#components/Media/Waveform";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { formatDuration } from "#utils/format";

const SAMPLE_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;
const INITIAL_LEVELS = Array(40).fill(0);
const { maxDurationSeconds } = MEDIA_LIMITS.audio;
// Stopping takes a moment, during which the recording still grows.
const STOP_AT_MS = (maxDurationSeconds - 1) * 1000;

/** The live level and duration of `recorder`. Calls `onLimit` at the longest allowed duration. */
export function RecordingMeter({ recorder, onLimit }) {
  const tw = useTw();
  const { durationMillis, metering = SILENCE_DECIBELS } = useAudioRecorderState(
    recorder,
    SAMPLE_INTERVAL_MS,
  );
  const [levels, setLevels] = useState(INITIAL_LEVELS);
  const isAtLimit = durationMillis >= STOP_AT_MS;

  // An automatic screen lock would end the recording in mid-sentence.
  useKeepAwake("recording", { suppressDeactivateWarnings: true });

  useEffect(() => {
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    setLevels((previousLevels) => [...previousLevels.slice(1), level]);
  }, [durationMillis, metering]);

  useEffect(() => {
    if (isAtLimit) onLimit();
  }, [isAtLimit, onLimit]);

  return (
    <View style={tw("items-center rounded-card bg-soft p-5")}>
      <Text role="timer" className="font-black text-display">
        {formatDuration(durationMillis / 1000)}
      </Text>
      <Text variant="caption">
        Take your time. Up to {maxDurationSeconds / 60} minutes.
      </Text>
      <Waveform levels={levels} className="mt-4 h-16 w-full" />
    </View>
  );
}
