import { NewQuestionCard } from "#components/OwnQuestions/NewQuestionCard";
import { QueuedQuestions } from "#components/OwnQuestions/QueuedQuestions";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { useOwnQuestions } from "#hooks/useOwnQuestions";

export default function OwnQuestionsScreen() {
  const { query, questions } = useOwnQuestions();
  return (
    <Screen back title="Ask your own" refreshing={query.isRefetching}>
      <NewQuestionCard />
      {questions.length > 0 && <QueuedQuestions questions={questions} />}
      {!query.data && (
        <QueryFallback
          compact
          query={query}
          skeleton={<SkeletonCards count={1} />}
        />
      )}
    </Screen>
  );
}
