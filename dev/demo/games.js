import { QUIZ_MAX_ANSWER, QUIZ_MIN_ANSWER } from "@twomorrow/rules";
import { STATEMENTS } from "@twomorrow/server/api/quiz/questionnaire";

const NEUTRAL_ANSWER = 3;

/** Taps the current round as each `[user, response]`, moves both past its reveal and returns it. */
export async function playRound(...responses) {
  const [[firstUser]] = responses;
  const round = await firstUser.get("/rounds/current");
  for (const [user, response] of responses) {
    await user.put(`/rounds/${round.id}/response`, { response });
  }
  for (const [user] of responses) await user.put(`/rounds/${round.id}/seen`);
  return round;
}

/**
 * Answers every statement. `levels` maps a trait id to a level from 1 (its low pole) to 5 (its
 * high pole), or to one level for each of its statements. Other traits are answered neutrally.
 */
export function buildQuizAnswers(levels = {}) {
  return Object.fromEntries(
    STATEMENTS.map((statement) => {
      const { id, trait, reversed } = statement;
      const traitLevels = levels[trait] ?? NEUTRAL_ANSWER;
      const index = STATEMENTS.filter((other) => other.trait === trait).indexOf(
        statement,
      );
      const level = Array.isArray(traitLevels)
        ? traitLevels[index]
        : traitLevels;
      return [id, reversed ? QUIZ_MIN_ANSWER + QUIZ_MAX_ANSWER - level : level];
    }),
  );
}

export async function takeQuiz(user, levels) {
  await user.put("/quiz/answers", { answers: buildQuizAnswers(levels) });
  await user.post("/quiz/submission");
}
