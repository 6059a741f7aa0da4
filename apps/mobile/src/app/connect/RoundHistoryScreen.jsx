import Hand from "lucide-react-native/icons/hand";
import { PastRound } from "#components/Rounds/PastRound";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useRoundHistory } from "#hooks/useRounds";

export default function RoundHistoryScreen({ navigation }) {
  const query = useRoundHistory();
  return (
    <Screen
      title="Past rounds"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <PastRound round={item} />}
        empty={
          <EmptyState
            icon={Hand}
            title="Nothing revealed yet"
            message="Once you’ve both tapped a round, it’s kept here."
            actionLabel="Play a round"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
