const RESOURCES = ["today", "days"];

export const DAY_WRITE_KINDS = ["answer", "reaction", "reply"];

/** Each kind of write goes to the subresource of the same name. */
function buildDayWrite(dayId, kind, write) {
  return {
    kind,
    method: "PUT",
    url: `/days/${dayId}/${kind}`,
    recordKey: dayId,
    resources: RESOURCES,
    ...write,
  };
}

export function buildAnswerWrite(day, text) {
  const body = { text, questionId: day.question.id };
  return buildDayWrite(day.id, "answer", { label: "Answer", text, body });
}

export function buildReactionWrite(day, reaction) {
  const body = { reaction };
  return buildDayWrite(day.id, "reaction", { label: "Reaction", body });
}

/** A null `text` removes the reply. */
export function buildReplyWrite(day, text) {
  const request = text ? { text, body: { text } } : { method: "DELETE" };
  return buildDayWrite(day.id, "reply", { label: "Reply", ...request });
}

/** Overlays a pending write on `day`. It never changes `state`: only the server unlocks. */
export function applyDayWrite(
  day,
  { kind, recordKey, body, retryCount, status },
) {
  if (recordKey !== day.id) return day;
  if (kind === "reaction") return { ...day, myReaction: body.reaction };
  if (kind === "reply") return { ...day, myReply: body?.text ?? null };

  const canBeAccepted =
    day.state !== "unlocked" && body.questionId === day.question.id;
  if (!canBeAccepted) return day;
  const isRetrying = retryCount > 0 && status !== "sent";
  return { ...day, myAnswer: { text: body.text, isRetrying } };
}
