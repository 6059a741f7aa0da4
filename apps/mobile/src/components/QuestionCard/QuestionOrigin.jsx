import Feather from "lucide-react-native/icons/feather";
import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useTw } from "#hooks/useTw";

const SIGNAL_LABELS = {
  "trip-ahead": "With your trip coming up",
  "trip-ended": "Now that you’re back from your trip",
  countdown: "While you count down",
  birthday: "With a birthday near",
  memory: "After your latest memory",
  goal: "While you save up together",
  quick: "A quick one for a full day",
};

function describeOrigin({ authorId, signal, premium }, partner) {
  if (authorId === partner.id) return `${partner.name} wrote this one for you`;
  if (authorId) return "You wrote this one";
  return premium ? "A deeper question" : SIGNAL_LABELS[signal];
}

/** Says who wrote the question, or which experience shaped the choice. */
export function QuestionOrigin({ question }) {
  const tw = useTw();
  const description = describeOrigin(question, useCouple().partner);
  if (!description) return null;
  return (
    <View style={tw("flex-row items-center gap-1.5")}>
      <Icon
        icon={question.authorId ? Feather : Sparkles}
        color="accent"
        size={14}
      />
      <Text variant="caption" className="shrink">
        {description}
      </Text>
    </View>
  );
}
