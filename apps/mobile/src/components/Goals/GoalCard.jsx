import ChevronRight from "lucide-react-native/icons/chevron-right";
import PartyPopper from "lucide-react-native/icons/party-popper";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { GoalProgress } from "#components/Goals/GoalProgress";
import { Card } from "#components/ui/Card";
import { Icon } from "#components/ui/Icon";
import { ListRow } from "#components/ui/ListRow";

export function GoalCard({ goal, onPress }) {
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={goal.reached ? PartyPopper : PiggyBank}
        title={goal.title}
        trailing={<Icon icon={ChevronRight} color="muted" />}
      />
      <GoalProgress goal={goal} />
    </Card>
  );
}
