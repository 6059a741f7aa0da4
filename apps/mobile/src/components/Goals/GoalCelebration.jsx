import { useIsFocused } from "@react-navigation/native";
import { formatMoney } from "@twomorrow/rules";
import { View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Celebration } from "#components/ui/Celebration";
import { useGoalWrites } from "#hooks/useGoalWrites";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";

/** Celebrates, once for each partner, the first of `goals` that has reached its target. */
export function GoalCelebration({ goals }) {
  const tw = useTw();
  const isFocused = useIsFocused();
  const [me, partner] = useMembers();
  const { markCelebrated } = useGoalWrites();
  const goal = goals.find(({ reached, celebrated }) => reached && !celebrated);
  if (!goal) return null;

  return (
    <Celebration
      visible={isFocused}
      title="You did it together"
      message={`${goal.title}: all ${formatMoney(goal.targetCents, goal.currency)} saved.`}
      onClose={() => markCelebrated(goal)}
    >
      <View
        style={tw(
          "h-60 w-60 items-center justify-end overflow-hidden rounded-full border-4 border-gold bg-white",
        )}
      >
        <CoupleAvatars
          left={me.avatar}
          right={partner.avatar}
          hugging
          height={190}
        />
      </View>
    </Celebration>
  );
}
