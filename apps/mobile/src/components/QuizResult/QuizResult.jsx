import { QuizDisclaimer } from "#components/Quiz/QuizDisclaimer";
import { AttitudeRadar } from "#components/QuizResult/AttitudeRadar";
import { ResultSummary } from "#components/QuizResult/ResultSummary";
import { ScoreTable } from "#components/QuizResult/ScoreTable";
import { TraitScale } from "#components/QuizResult/TraitScale";
import { Card } from "#components/ui/Card";
import { NumberedList } from "#components/ui/NumberedList";
import { RowGroup } from "#components/ui/RowGroup";
import { Section } from "#components/ui/Section";
import { formatDate } from "#utils/format";

export function QuizResult({ result }) {
  return (
    <>
      <ResultSummary result={result} />
      <Card>
        <Section title="Your map" className="gap-1">
          <AttitudeRadar traits={result.traits} />
        </Section>
      </Card>
      {result.previousTakenOn && (
        <Card>
          <Section
            title={`Changes since ${formatDate(result.previousTakenOn)}`}
          >
            <ScoreTable traits={result.traits} />
          </Section>
        </Card>
      )}
      <Card>
        <Section title="Things to try">
          <NumberedList items={result.advice} />
        </Section>
      </Card>
      <RowGroup title="A closer look">
        {result.traits.map((trait) => (
          <TraitScale key={trait.id} trait={trait} />
        ))}
      </RowGroup>
      <QuizDisclaimer />
    </>
  );
}
