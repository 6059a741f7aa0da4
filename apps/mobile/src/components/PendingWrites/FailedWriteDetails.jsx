import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";
import { VoicePlayer } from "#components/Media/VoicePlayer";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Text } from "#components/ui/Text";
import { useOutbox } from "#hooks/useOutbox";
import { useTw } from "#hooks/useTw";
import { showToast } from "#utils/toasts";

export function FailedWriteDetails({
  write: { id, error, text, file, method },
}) {
  const tw = useTw();
  const outbox = useOutbox();
  // The text of a deletion only names its record.
  const canCopyText = Boolean(text) && method !== "DELETE";

  async function copyText() {
    await setStringAsync(text);
    showToast("Copied");
  }

  return (
    <>
      <ErrorText>{error.message}</ErrorText>
      {Boolean(text) && (
        <View style={tw("rounded-field border border-line p-3")}>
          <Text selectable>{text}</Text>
        </View>
      )}
      {file?.kind === "audio" && <VoicePlayer media={file} />}
      <View style={tw("flex-row gap-2")}>
        {canCopyText && (
          <Button
            label="Copy text"
            variant="soft"
            small
            icon={Copy}
            onPress={copyText}
            className="flex-1"
          />
        )}
        <Button
          label="Retry"
          variant="soft"
          small
          icon={RotateCw}
          onPress={() => outbox.retry(id)}
          className="flex-1"
        />
      </View>
    </>
  );
}
