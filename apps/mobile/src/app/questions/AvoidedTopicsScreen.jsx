import { TOPIC_LABELS, TOPICS } from "@twomorrow/rules";
import { Card } from "#components/ui/Card";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { usePreferences } from "#hooks/usePreferences";

const TOPIC_OPTIONS = TOPICS.map((topic) => ({
  value: topic,
  label: TOPIC_LABELS[topic],
}));

export default function AvoidedTopicsScreen() {
  const { partner } = useCouple();
  const { query, preferences, setAvoidedTopics } = usePreferences();
  return (
    <Screen back title="Topics to avoid" refreshing={query.isRefetching}>
      <QueryBoundary query={query}>
        {() => (
          <>
            <Card>
              <Text variant="heading" role="heading">
                Anything you’d rather not be asked about?
              </Text>
              <Text className="-mt-1 text-muted">
                What you pick stays out of your questions, games and ideas.
              </Text>
              <ChoiceChips
                label="Topics to avoid"
                hideLabel
                multiple
                options={TOPIC_OPTIONS}
                value={preferences.avoidedTopics}
                onChange={setAvoidedTopics}
              />
            </Card>
            <Text variant="caption" className="px-1">
              You and {partner.name} each have your own list. Both lists count,
              and neither of you can see or change the other’s.
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
