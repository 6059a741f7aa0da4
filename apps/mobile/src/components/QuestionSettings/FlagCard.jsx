import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useUndoFlag } from "#hooks/useFlags";
import { useTw } from "#hooks/useTw";
import { FLAG_REASON_DETAILS } from "#utils/flagReasons";
import { formatDate } from "#utils/format";

export function FlagCard({ flag }) {
  const tw = useTw();
  const { mutate, isPending } = useUndoFlag(flag.id);
  const questionText = flag.question.text ?? "A question that one of you wrote";
  return (
    <Card className="flex-row items-center">
      <View style={tw("flex-1 gap-0.5")}>
        <Text variant="strong">{questionText}</Text>
        <Text variant="caption">
          {FLAG_REASON_DETAILS[flag.reason].title} ·{" "}
          {formatDate(flag.flaggedOn)}
        </Text>
      </View>
      <Button
        label="Undo"
        aria-label={`Undo flag: ${questionText}`}
        variant="soft"
        small
        loading={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}
