import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import PenLine from "lucide-react-native/icons/pen-line";
import { memo } from "react";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useDayWithPendingWrites } from "#hooks/useDayWrites";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";

function AnswerExcerpt({ author, answer }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row items-center gap-2")}>
      <AvatarBadge avatar={author.avatar} label={author.name} size={26} />
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {answer.text}
      </Text>
    </View>
  );
}

function DayPreview({ day }) {
  const me = useMe();
  const { partner } = useCouple();
  if (day.state === "unlocked") {
    return (
      <>
        <AnswerExcerpt author={me} answer={day.myAnswer} />
        <AnswerExcerpt author={partner} answer={day.partnerAnswer} />
      </>
    );
  }
  if (day.myAnswer) {
    return <Chip icon={Lock} label={`Waiting for ${partner.name}`} />;
  }
  const label = day.partnerAnswered
    ? `Answer to see ${partner.name}’s`
    : "Still open";
  return <Chip icon={PenLine} label={label} />;
}

// Memoized, so that typing a search does not re-render the list.
export const PastDayCard = memo(function PastDayCard({
  day,
  title,
  className,
}) {
  const navigation = useNavigation();
  return (
    <Card
      className={["gap-2", className]}
      onPress={() => navigation.navigate("Day", { day })}
    >
      <Text variant="label">{title}</Text>
      <Text variant="subheading" className="-mt-1">
        {day.question.text}
      </Text>
      <DayPreview day={useDayWithPendingWrites(day)} />
    </Card>
  );
});
