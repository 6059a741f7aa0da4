import Flag from "lucide-react-native/icons/flag";
import { FlagCard } from "#components/QuestionSettings/FlagCard";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useFlags } from "#hooks/useFlags";

export default function FlagsScreen({ navigation }) {
  const query = useFlags();
  return (
    <Screen
      back
      title="My flags"
      scroll={false}
      refreshing={query.isRefetching}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <FlagCard flag={item} />}
        empty={
          <EmptyState
            icon={Flag}
            title="Nothing flagged"
            message="If a question isn’t right for you two, tap its flag and it won’t come back. Only you will know."
            actionLabel="Choose topics to avoid"
            onAction={() => navigation.navigate("AvoidedTopics")}
          />
        }
      />
    </Screen>
  );
}
