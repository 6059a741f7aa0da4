import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { RecordingMeter } from "#components/Media/RecordingMeter";
import { VoicePlayer } from "#components/Media/VoicePlayer";
import { Button } from "#components/ui/Button";
import { Field } from "#components/ui/Field";
import { IconButton } from "#components/ui/IconButton";
import { Sheet } from "#components/ui/Sheet";
import { useReleaseFile } from "#hooks/useReleaseFile";
import { useTw } from "#hooks/useTw";
import { useVoiceRecording } from "#hooks/useVoiceRecording";
import { confirmAction } from "#utils/confirm";
import { isLocalFile } from "#utils/media/mediaSource";

/** A voice note field. It records in a sheet, so that the form cannot be saved or left meanwhile. */
export function VoiceRecorder({ label, value, onChange, error, hint }) {
  const tw = useTw();
  const releaseFile = useReleaseFile();
  const { recorder, isRecording, toggleRecording } =
    useVoiceRecording(onChange);

  async function deleteRecording() {
    const isConfirmed = await confirmAction({
      title: "Delete this voice note?",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    onChange(null);
    if (isLocalFile(value)) await releaseFile(value);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      {value ? (
        <View style={tw("flex-row items-center gap-1")}>
          <VoicePlayer media={value} className="flex-1" />
          <IconButton
            icon={Trash}
            label="Delete voice note"
            variant="plain"
            onPress={deleteRecording}
          />
        </View>
      ) : (
        <Button
          label="Record a voice note"
          variant="soft"
          icon={Mic}
          onPress={toggleRecording}
        />
      )}
      <Sheet visible={isRecording} title="Recording" onClose={toggleRecording}>
        <RecordingMeter recorder={recorder} onLimit={toggleRecording} />
        <Button
          label="Stop recording"
          icon={Square}
          onPress={toggleRecording}
        />
      </Sheet>
    </Field>
  );
}
