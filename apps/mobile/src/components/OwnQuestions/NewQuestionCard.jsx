import Feather from "lucide-react-native/icons/feather";
import { Keyboard } from "react-native";
import { OwnQuestionForm } from "#components/OwnQuestions/OwnQuestionForm";
import { Card } from "#components/ui/Card";
import { IconTile } from "#components/ui/IconTile";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useOwnQuestionWrites } from "#hooks/useOwnQuestions";

export function NewQuestionCard() {
  const { partner } = useCouple();
  const { addQuestion } = useOwnQuestionWrites();
  return (
    <Card>
      <IconTile icon={Feather} />
      <Text variant="heading" role="heading">
        What have you been meaning to ask?
      </Text>
      <Text className="-mt-1 text-muted">
        One morning soon it will be the question you both answer. {partner.name}{" "}
        sees nothing until then.
      </Text>
      <OwnQuestionForm
        placeholder="What were you thinking on that train home?"
        submitLabel="Save for a coming day"
        onSubmit={addQuestion}
        onDone={() => Keyboard.dismiss()}
      />
    </Card>
  );
}
