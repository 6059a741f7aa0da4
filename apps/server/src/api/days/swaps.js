import { addDays } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { getDay } from "#api/days/days";
import { issueDays, issueQuestion } from "#api/days/issueDays";
import { applyRollover } from "#api/days/rollover";
import { pickPremiumQuestion } from "#api/questions/picker";
import {
  getQuestionTraits,
  loadPickerContext,
  loadPrivateChoices,
} from "#api/questions/pickerContext";
import { QUESTIONS } from "#api/questions/questionBank";
import { createSuitabilityFilter } from "#api/questions/suitability";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";

// Every swap publishes this same event, so that it never reveals its cause.
function publishSwap(tx, viewer) {
  return publishToCouple(tx, viewer, {
    resources: ["today", "days", "ownQuestions"],
  });
}

/**
 * Swaps each question that is no longer suitable and that nobody has answered: today's,
 * yesterday's, and that of any older day with `flaggedQuestionId`. Returns the swapped dates.
 */
export async function swapUnsuitableQuestions(
  tx,
  lockedViewer,
  flaggedQuestionId = null,
) {
  const viewer = await applyRollover(tx, lockedViewer);
  const { couple } = viewer;
  const openDays = await tx.query(sql`
    SELECT date, question_id FROM days
    WHERE couple_id = ${couple.id} AND state = 'open'
      AND (date >= ${addDays(couple.currentDay, -1)} OR question_id = ${flaggedQuestionId})
    ORDER BY date`);
  if (openDays.length === 0) return [];

  const isSuitable = createSuitabilityFilter(
    await loadPrivateChoices(tx, viewer),
  );
  const dates = openDays
    .filter((day) => !isSuitable(getQuestionTraits(day.questionId)))
    .map((day) => day.date);
  if (dates.length > 0) {
    await issueDays(tx, viewer, dates);
    await publishSwap(tx, viewer);
  }
  return dates;
}

function assertCanGoDeeper(day, couple) {
  if (!couple.premium) {
    const message = "Deeper questions come with Premium.";
    throw createConflictError("premium_required", message);
  }
  if (day.date !== couple.currentDay) {
    const message = "Only today’s question can be swapped.";
    throw createConflictError("day_passed", message);
  }
  if (day.state !== "open") {
    const message = "This one already has an answer, so it stays.";
    throw createConflictError("already_answered", message);
  }
}

/** "Go deeper". A premium question stays, so two simultaneous requests cause one swap. */
export async function swapForPremiumQuestion(tx, lockedViewer, dayId) {
  const viewer = await applyRollover(tx, lockedViewer);
  const day = await getDay(tx, viewer, dayId);
  if (day.question.premium) return day;
  assertCanGoDeeper(day, viewer.couple);

  const context = { ...(await loadPickerContext(tx, viewer)), date: day.date };
  const question = pickPremiumQuestion(QUESTIONS, context, Math.random);
  if (!question) {
    const message = "There’s no new deeper question for you two just now.";
    throw createConflictError("no_question_left", message);
  }
  await issueQuestion(tx, viewer.couple, question, context);
  await publishSwap(tx, viewer);
  return getDay(tx, viewer, dayId);
}
