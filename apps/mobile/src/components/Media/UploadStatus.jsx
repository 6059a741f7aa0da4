import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { ProgressBar } from "#components/ui/ProgressBar";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

const IDLE_STATUSES = {
  queued: { icon: Clock, text: "Waiting" },
  failed: { icon: CircleAlert, text: "Not sent" },
};

export function getUploadStatusText(write) {
  return IDLE_STATUSES[write.status]?.text ?? "Sending";
}

/** Covers a thumbnail with the state of its outbox entry `write`. The top stays free for a badge. */
export function UploadStatus({ write }) {
  const tw = useTw();
  const idleStatus = IDLE_STATUSES[write.status];
  return (
    <View
      style={tw(
        "absolute inset-0 items-center justify-end gap-0.5 bg-scrim p-2",
      )}
    >
      {idleStatus && <Icon icon={idleStatus.icon} color="white" size={16} />}
      <Text
        maxFontSizeMultiplier={1.3}
        className="font-bold text-label text-white"
      >
        {getUploadStatusText(write)}
      </Text>
      {!idleStatus && (
        <ProgressBar
          value={write.progress}
          label="Upload"
          onImage
          className="mb-1 h-1.5 w-5/6"
        />
      )}
    </View>
  );
}
