import sql from "sql-template-tag";
import { listDays } from "#api/days/days";

function selectOwnContent(viewer, day) {
  const { id, date, question, myAnswer, myReaction, myReply } = day;
  const isByPartner = question.authorId && question.authorId !== viewer.user.id;
  return {
    id,
    date,
    question: isByPartner ? { ...question, text: null } : question,
    myAnswer,
    myReaction,
    myReply,
  };
}

export async function exportDays(db, viewer, { ownOnly }) {
  const days = await listDays(db, viewer, sql`true`);
  if (!ownOnly) return { days };
  return {
    days: days
      .filter((day) => day.myAnswer || day.question.authorId === viewer.user.id)
      .map((day) => selectOwnContent(viewer, day)),
  };
}
