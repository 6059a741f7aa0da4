import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";
import { ReactionChip } from "#components/QuestionCard/ReactionChip";
import { ReplyChip } from "#components/QuestionCard/ReplyChip";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useAnswerDraft } from "#hooks/useAnswerDraft";
import { useGoDeeper } from "#hooks/useGoDeeper";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useTw } from "#hooks/useTw";

function EditChip({ day }) {
  const [, setDraft] = useAnswerDraft(day.date);
  const { id, question, myAnswer } = day;
  return (
    <Chip
      icon={Pencil}
      label="Edit answer"
      onPress={() =>
        setDraft({ dayId: id, questionId: question.id, text: myAnswer.text })
      }
    />
  );
}

function GoDeeperChip({ day }) {
  const { isAvailable, isPending, goDeeper } = useGoDeeper(day);
  if (!isAvailable) return null;
  return (
    <Chip
      icon={Sparkles}
      label="Go deeper"
      disabled={isPending}
      onPress={goDeeper}
    />
  );
}

function PastQuestionsLink() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      className="ml-auto justify-center"
      onPress={() => navigation.navigate("PastQuestions")}
    >
      <Text
        className={[
          "font-bold text-accent",
          isNarrow ? "text-label" : "text-caption",
        ]}
      >
        Past questions
      </Text>
    </Touchable>
  );
}

export function AnswerActions({ day, isToday, isEditing }) {
  const tw = useTw();
  const isUnlocked = day.state === "unlocked";
  const isWaiting = !isUnlocked && !isEditing;
  if (!isUnlocked && !isWaiting && !isToday) return null;
  return (
    <View style={tw("-my-2 flex-row flex-wrap items-center gap-x-1.5")}>
      {/* Aligns the chips with the bubbles as far as the width allows. */}
      {(isUnlocked || isWaiting) && <View style={tw("max-w-9.5 flex-1")} />}
      {isUnlocked && <ReactionChip day={day} />}
      {isUnlocked && <ReplyChip day={day} />}
      {isWaiting && <EditChip day={day} />}
      {isToday && <GoDeeperChip day={day} />}
      {isToday && <PastQuestionsLink />}
    </View>
  );
}
