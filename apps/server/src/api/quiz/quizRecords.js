import sql from "sql-template-tag";

/** Selects the couple's quizzes for `unsealQuiz`. Callers append further conditions with AND. */
export function buildQuizQuery({ couple, user }) {
  return sql`
    SELECT quizzes.id, quizzes.taken_on,
      own.answers AS own_answers, own.submitted AS own_submitted,
      partner.answers AS partner_answers, partner.submitted AS partner_submitted
    FROM quizzes
    LEFT JOIN quiz_responses own ON own.quiz_id = quizzes.id AND own.user_id = ${user.id}
    LEFT JOIN quiz_responses partner
      ON partner.quiz_id = quizzes.id AND partner.user_id <> ${user.id}
    WHERE quizzes.couple_id = ${couple.id}`;
}

/** The quiz lock: every reader of a quiz goes through this function. */
export function unsealQuiz({ sealer }, row) {
  return {
    id: row.id,
    takenOn: row.takenOn,
    myAnswers: sealer.unseal(row.ownAnswers) ?? {},
    submitted: Boolean(row.ownSubmitted),
    partnerSubmitted: Boolean(row.partnerSubmitted),
    partnerAnswers: row.takenOn ? sealer.unseal(row.partnerAnswers) : null,
  };
}

/** The unfinished quiz if there is one, or else the last finished one. */
export async function findLatestQuiz(db, viewer) {
  const row = await db.queryRow(
    sql`${buildQuizQuery(viewer)} ORDER BY taken_on DESC NULLS FIRST LIMIT 1`,
  );
  return row && unsealQuiz(viewer, row);
}
