import { formatMoney } from "@twomorrow/rules";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { GoalProgress } from "#components/Goals/GoalProgress";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";

// A longer amount does not fit half of the card.
const MAX_HALF_WIDTH_AMOUNT_LENGTH = 10;

export function GoalSummary({ goal }) {
  const tw = useTw();
  const members = useMembers();
  const isStacked =
    formatMoney(goal.savedCents, goal.currency).length >
    MAX_HALF_WIDTH_AMOUNT_LENGTH;

  return (
    <Card>
      <Text variant="heading" role="heading">
        {goal.title}
      </Text>
      <GoalProgress goal={goal} large />
      {goal.savedCents > 0 && (
        <View style={tw("flex-row flex-wrap gap-2")}>
          {members.map(({ id, name, avatar }) => (
            <View
              key={id}
              style={tw(
                "min-w-36 flex-1 flex-row items-center gap-2.5 rounded-field bg-soft p-2.5",
                isStacked && "min-w-full",
              )}
            >
              <AvatarBadge avatar={avatar} />
              <View style={tw("flex-1")}>
                <Text variant="caption" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="strong">
                  {formatMoney(goal.savedCentsByUser[id] ?? 0, goal.currency)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
