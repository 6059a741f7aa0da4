import { TRAITS } from "#api/quiz/questionnaire";
import { computeTraitScore } from "#api/quiz/scoring";

const MIDDLE_SCORE = 50;
const MIN_HIGH_SCORE = 60;
const MAX_LOW_SCORE = 40;
const MIN_LEANING_GAP = 20;
const MIN_APART_GAP = 40;
const ADVICE_COUNT = 3;

/** Returns a key of a trait's `patterns`. */
function classifyScores(lowerScore, higherScore) {
  const gap = higherScore - lowerScore;
  if (gap >= MIN_APART_GAP) return "apart";
  if (lowerScore >= MIN_HIGH_SCORE) return "high";
  if (higherScore <= MAX_LOW_SCORE) return "low";
  return gap >= MIN_LEANING_GAP ? "leaning" : "middle";
}

function compareOnTrait(trait, members) {
  const [lower, higher] = members
    .map(({ name, answers }) => ({
      name,
      score: computeTraitScore(trait.id, answers),
    }))
    .sort((first, second) => first.score - second.score);
  const pattern = classifyScores(lower.score, higher.score);
  const names = { lower: lower.name, higher: higher.name };
  const insertNames = (template) =>
    template.replace(/\{(lower|higher)\}/g, (_match, key) => names[key]);
  return {
    trait,
    pattern,
    gap: higher.score - lower.score,
    strength: Math.abs((lower.score + higher.score) / 2 - MIDDLE_SCORE),
    description: insertNames(trait.patterns[pattern].description),
    advice: insertNames(trait.patterns[pattern].advice),
  };
}

function rankComparisons(comparisons, patterns, sortKey) {
  return comparisons
    .filter(({ pattern }) => patterns.includes(pattern))
    .sort((first, second) => second[sortKey] - first[sortKey]);
}

function buildTitle([firstPole, secondPole], differences) {
  if (secondPole) return `${secondPole.adjective} ${firstPole.noun}`;
  if (firstPole) return `Two ${firstPole.noun}`;
  return differences.length > 1 ? "A study in contrasts" : "The happy medium";
}

function describeSharedPoles([firstPole, secondPole], differences) {
  if (secondPole) {
    return `You share ${firstPole.sharedPhrase} and ${secondPole.sharedPhrase}.`;
  }
  if (firstPole) return `What you share most is ${firstPole.sharedPhrase}.`;
  return differences.length > 1
    ? "You come at life from different sides, so each of you brings something the other wouldn’t."
    : "You both keep to the middle on most things, and bend with the day you’re having.";
}

function describeDifferences([widest, secondWidest]) {
  if (!widest) return "Nowhere are the two of you far apart.";
  const opening =
    widest.pattern === "apart"
      ? "You differ most in"
      : "You differ a little in";
  const ending = secondWidest
    ? `, and also in ${secondWidest.trait.subject}`
    : "";
  return `${opening} ${widest.trait.subject}${ending}.`;
}

/** Puts two `{ name, answers }` into words. The result does not depend on their order. */
export function describeCouple(members) {
  const comparisons = TRAITS.map((trait) => compareOnTrait(trait, members));
  const differences = rankComparisons(comparisons, ["apart", "leaning"], "gap");
  const similarities = rankComparisons(
    comparisons,
    ["high", "low"],
    "strength",
  );
  const neutrals = rankComparisons(comparisons, ["middle"], "gap");
  const sharedPoles = similarities.map(({ trait, pattern }) => trait[pattern]);
  return {
    title: buildTitle(sharedPoles, differences),
    summary: `${describeSharedPoles(sharedPoles, differences)} ${describeDifferences(differences)}`,
    advice: [...differences, ...similarities, ...neutrals]
      .slice(0, ADVICE_COUNT)
      .map(({ advice }) => advice),
    descriptions: Object.fromEntries(
      comparisons.map(({ trait, description }) => [trait.id, description]),
    ),
  };
}
