import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { VoiceTimeline } from "#components/Media/VoiceTimeline";
import { Gradient } from "#components/ui/Gradient";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { useVoicePlayback } from "#hooks/useVoicePlayback";
import { formatDuration } from "#utils/format";

export function VoicePlayer({ media, className }) {
  const tw = useTw();
  const { isPlaying, positionSeconds, togglePlayback, seekTo } =
    useVoicePlayback(media);
  return (
    <View
      style={tw(
        "flex-row items-center gap-3 rounded-full bg-soft p-1.5 pr-4",
        className,
      )}
    >
      <Touchable
        aria-label={isPlaying ? "Pause voice note" : "Play voice note"}
        onPress={togglePlayback}
      >
        <Gradient className="h-11 w-11 items-center justify-center rounded-full">
          <Icon
            icon={isPlaying ? Pause : Play}
            color="on-brand"
            size={18}
            fill
          />
        </Gradient>
      </Touchable>
      <VoiceTimeline
        positionSeconds={positionSeconds}
        durationSeconds={media.durationSeconds}
        onSeek={seekTo}
      />
      <Text className="font-bold text-caption text-accent">
        {formatDuration(positionSeconds || media.durationSeconds)}
      </Text>
    </View>
  );
}
