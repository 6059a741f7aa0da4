import {
  HARMONY_ANSWER_WEIGHT,
  HARMONY_MATCH_WEIGHT,
  HUG_MIN_HARMONY,
  HUG_MIN_STREAK,
} from "@twomorrow/rules";
import { View } from "react-native";
import { ProgressBar } from "#components/ui/ProgressBar";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Skeleton } from "#components/ui/Skeleton";
import { Text } from "#components/ui/Text";
import { useHarmony } from "#hooks/useHarmony";
import { useTw } from "#hooks/useTw";
import { formatCount } from "#utils/format";

function describeMatches(breakdown) {
  const { matchedRoundCount, finishedRoundCount, quizCloseness } = breakdown;
  const sentences = [
    finishedRoundCount > 0 &&
      `You tapped the same in ${matchedRoundCount} of ${formatCount(finishedRoundCount, "round")} of Never have I ever.`,
    quizCloseness !== null &&
      `Your quiz answers were ${Math.round(quizCloseness * 100)}% alike.`,
  ].filter(Boolean);
  return (
    sentences.join(" ") ||
    "This starts in the middle, and moves once you play Never have I ever or take the quiz."
  );
}

function HarmonyPart({ title, points, maxPoints, description }) {
  const tw = useTw();
  return (
    <View style={tw("gap-2 rounded-button bg-soft p-3")}>
      <View style={tw("flex-row gap-3")}>
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text variant="strong" className="text-accent">
          {points} of {maxPoints}
        </Text>
      </View>
      <ProgressBar label={title} value={points / maxPoints} />
      <Text variant="caption">{description}</Text>
    </View>
  );
}

function HarmonyBreakdown({ breakdown }) {
  if (breakdown.harmony === null) {
    return (
      <Text>
        Your figure appears once you’ve both answered a question. It grows with
        the days you answer together, and with what you turn out to have in
        common.
      </Text>
    );
  }
  return (
    <>
      <Text className="font-black text-display text-accent">
        {breakdown.harmony}
        <Text className="text-muted"> out of 100</Text>
      </Text>
      <HarmonyPart
        title="Answering together"
        points={breakdown.answerPoints}
        maxPoints={HARMONY_ANSWER_WEIGHT}
        description={`You both answered on ${breakdown.answeredDayCount} of ${formatCount(breakdown.dayCount, "recent day")}.`}
      />
      <HarmonyPart
        title="Things in common"
        points={breakdown.matchPoints}
        maxPoints={HARMONY_MATCH_WEIGHT}
        description={describeMatches(breakdown)}
      />
    </>
  );
}

export function HarmonyExplanation() {
  return (
    <>
      <QueryBoundary
        compact
        query={useHarmony()}
        skeleton={<Skeleton className="h-72 rounded-button" />}
      >
        {(breakdown) => <HarmonyBreakdown breakdown={breakdown} />}
      </QueryBoundary>
      <Text variant="caption">
        Your avatars hug at {HUG_MIN_HARMONY} with a {HUG_MIN_STREAK}-day
        streak. It’s a glance at your habits here, never a mark for your
        relationship.
      </Text>
    </>
  );
}
