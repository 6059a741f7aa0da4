import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import Sparkles from "lucide-react-native/icons/sparkles";
import UsersRound from "lucide-react-native/icons/users-round";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";

export function PremiumBenefits() {
  return (
    <RowGroup
      title="What premium adds"
      note="Your answers, photos, memories and export are always free, with or without premium."
    >
      <ListRow
        icon={MessageCircleHeart}
        title="More questions"
        subtitle="Premium questions join your daily mix"
      />
      <ListRow
        icon={Sparkles}
        title="Go deeper, any day"
        subtitle="Swap today’s question for a premium one"
      />
      <ListRow
        icon={UsersRound}
        title="One for two"
        subtitle="Whoever subscribes, you both have it"
      />
    </RowGroup>
  );
}
