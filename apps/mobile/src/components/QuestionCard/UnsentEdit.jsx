import { normalizeText } from "@twomorrow/rules";
import { setStringAsync } from "expo-clipboard";
import { View } from "react-native";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { useAnswerDraft } from "#hooks/useAnswerDraft";
import { useTw } from "#hooks/useTw";
import { showToast } from "#utils/toasts";

/** Keeps the text of an edit that the unlock made impossible to send. */
export function UnsentEdit({ day }) {
  const tw = useTw();
  const [draft, , clearDraft] = useAnswerDraft(day.date);
  const text = normalizeText(draft?.text ?? "");
  if (!text || text === day.myAnswer.text) return null;

  async function copyText() {
    await setStringAsync(text);
    showToast("Copied");
  }

  return (
    <View
      style={tw(
        "gap-1 rounded-field border border-dashed border-outline px-3 pt-3",
      )}
    >
      <Text variant="caption">
        The answers unlocked before this was sent. Only you can see it.
      </Text>
      <Text selectable>{text}</Text>
      <View style={tw("flex-row gap-2")}>
        <Chip label="Copy" onPress={copyText} />
        <Chip label="Discard" onPress={clearDraft} />
      </View>
    </View>
  );
}
