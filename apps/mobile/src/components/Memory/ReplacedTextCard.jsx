import { useMutation } from "@tanstack/react-query";
import { MEMORY_TEXT_MAX_LENGTH } from "@twomorrow/rules";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { useMemoryActions } from "#hooks/useMemoryActions";
import { useTw } from "#hooks/useTw";
import { confirmAction } from "#utils/confirm";

/** Offers back the text that lost a concurrent edit. */
export function ReplacedTextCard({ memory, replacedText }) {
  const tw = useTw();
  const { adoptReplacedText, discardReplacedText } = useMemoryActions(memory);
  const mergedText = `${memory.text}\n\n${replacedText.text}`.trim();
  const canMerge = mergedText.length <= MEMORY_TEXT_MAX_LENGTH;
  const merge = useMutation({
    mutationFn: (text) => adoptReplacedText(replacedText, text),
  });

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: "Discard your version?",
      message: "The memory keeps the words it has now.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (isConfirmed) await discardReplacedText(replacedText);
  }

  return (
    <Card className="border-accent">
      <Section title="Your version was kept">
        <Text variant="caption">
          You were both writing at once, so the memory shows the later words.
          Only you can see these.
        </Text>
        <View style={tw("rounded-field bg-soft p-3")}>
          <Text selectable>{replacedText.text}</Text>
        </View>
        {!canMerge && (
          <Text variant="caption">
            There isn’t room for both. Copy the parts you want, then edit the
            memory.
          </Text>
        )}
        <ErrorText>{merge.error?.message}</ErrorText>
        <View style={tw("flex-row gap-2")}>
          <Button
            label="Add to the memory"
            small
            disabled={!canMerge}
            loading={merge.isPending}
            onPress={() => merge.mutate(mergedText)}
            className="flex-1 px-2"
          />
          <Button
            label="Discard"
            variant="soft"
            small
            onPress={handleDiscard}
          />
        </View>
      </Section>
    </Card>
  );
}
