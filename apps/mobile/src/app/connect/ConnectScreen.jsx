import Sparkles from "lucide-react-native/icons/sparkles";
import { CapsulesCard } from "#components/Capsules/CapsulesCard";
import { QuizCard } from "#components/Quiz/QuizCard";
import { RoundCard } from "#components/Rounds/RoundCard";
import { Card } from "#components/ui/Card";
import { RouteRow } from "#components/ui/RouteRow";
import { Screen } from "#components/ui/Screen";
import { useCurrentRound } from "#hooks/useRounds";

export default function ConnectScreen() {
  const roundQuery = useCurrentRound();
  return (
    <Screen title="Connect" refreshing={roundQuery.isRefetching}>
      <RoundCard query={roundQuery} />
      <CapsulesCard />
      <QuizCard />
      <Card>
        <RouteRow
          route="Extras"
          icon={Sparkles}
          title="Extras"
          subtitle="Stickers, your film and the widget"
        />
      </Card>
    </Screen>
  );
}
