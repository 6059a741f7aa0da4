import { PastResult } from "#components/QuizResult/PastResult";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useQuizResults } from "#hooks/useQuiz";

export default function QuizHistoryScreen() {
  const query = useQuizResults();
  return (
    <Screen
      title="Quiz history"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <PastResult result={item} />}
      />
    </Screen>
  );
}
