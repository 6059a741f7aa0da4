import { QuestionCard } from "#components/QuestionCard/QuestionCard";
import { SecretCard } from "#components/Today/SecretCard";
import { Screen } from "#components/ui/Screen";
import { useDay } from "#hooks/useDay";
import { formatDate } from "#utils/format";

/** `route.params.day` is shown until the day has loaded, so the screen also opens offline. */
export default function DayScreen({ route }) {
  const query = useDay(route.params.day.id);
  const day = query.data ?? route.params.day;
  return (
    <Screen back title={formatDate(day.date)} refreshing={query.isFetching}>
      <QuestionCard
        key={day.id}
        day={day}
        isServerUnreachable={query.failureCount > 0}
      />
      <SecretCard title="That day’s secret" text={day.secretText} />
    </Screen>
  );
}
