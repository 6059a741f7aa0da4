import { createDateField } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { describeCouple } from "#api/quiz/description";
import { TRAITS } from "#api/quiz/questionnaire";
import { buildQuizQuery, unsealQuiz } from "#api/quiz/quizRecords";
import { computeCloseness, computeTraitScore } from "#api/quiz/scoring";
import { getDisplayName } from "#utils/members";
import { buildPage, decodeCursor } from "#utils/paging";

const RESULT_PAGE_SIZE = 4;
const SORT_KEY = { takenOn: createDateField() };

function computeScores(trait, { myAnswers, partnerAnswers }) {
  return {
    mine: computeTraitScore(trait.id, myAnswers),
    partner: computeTraitScore(trait.id, partnerAnswers),
  };
}

function presentTrait(trait, quiz, previousQuiz) {
  const scores = computeScores(trait, quiz);
  const previousScores = previousQuiz && computeScores(trait, previousQuiz);
  return {
    id: trait.id,
    label: trait.label,
    lowLabel: trait.low.label,
    highLabel: trait.high.label,
    scores,
    changes: previousScores
      ? {
          mine: scores.mine - previousScores.mine,
          partner: scores.partner - previousScores.partner,
        }
      : null,
  };
}

// Derived on each read, so that it uses current names and goes when either partner's answers do.
function presentResult(names, quiz, previousQuiz) {
  const { descriptions, ...texts } = describeCouple([
    { name: getDisplayName(names.ownName), answers: quiz.myAnswers },
    { name: getDisplayName(names.partnerName), answers: quiz.partnerAnswers },
  ]);
  return {
    id: quiz.id,
    takenOn: quiz.takenOn,
    previousTakenOn: previousQuiz?.takenOn ?? null,
    closeness: computeCloseness(quiz.myAnswers, quiz.partnerAnswers),
    ...texts,
    traits: TRAITS.map((trait) => ({
      ...presentTrait(trait, quiz, previousQuiz),
      description: descriptions[trait.id],
    })),
  };
}

/** Presents finished `quizzes`, given newest first, each compared with the one after it. */
export async function presentResults(db, { user, partner }, quizzes) {
  const names = await db.queryRow(sql`
    SELECT (SELECT name FROM users WHERE id = ${user.id}) AS own_name,
      (SELECT name FROM users WHERE id = ${partner.id}) AS partner_name`);
  return quizzes.map((quiz, index) =>
    presentResult(names, quiz, quizzes[index + 1]),
  );
}

export async function listQuizResults(db, viewer, cursor) {
  const beforeDate = decodeCursor(cursor, SORT_KEY)?.takenOn ?? "infinity";
  const rows = await db.query(sql`
    ${buildQuizQuery(viewer)} AND taken_on < ${beforeDate}
    ORDER BY taken_on DESC LIMIT ${RESULT_PAGE_SIZE + 1}`);
  const { nextCursor } = buildPage(rows, SORT_KEY, RESULT_PAGE_SIZE);
  // The extra row is the baseline for the changes in the page's last result.
  const quizzes = rows.map((row) => unsealQuiz(viewer, row));
  const results = await presentResults(db, viewer, quizzes);
  return { results: results.slice(0, RESULT_PAGE_SIZE), nextCursor };
}
