import { DAY_MS } from "@twomorrow/rules";
import { issueQuestion } from "#api/days/issueDays";
import { getQuestionTraits } from "#api/questions/pickerContext";
import { lockCouple } from "#utils/coupleWrites";
import { loadViewerByToken } from "#utils/viewer";

/** Replaces the random question of today with `questionId`, and returns Today. */
export async function setTodayQuestion(server, user, questionId) {
  const { date } = await user.get("/today");
  const viewer = await loadViewerByToken(server.services, user.token);
  const question = getQuestionTraits(questionId);
  await server.db.runTransaction(async (tx) => {
    const { couple } = await lockCouple(tx, viewer);
    await issueQuestion(tx, couple, question, { date, signals: [] });
  });
  return user.get("/today");
}

export function openNextDay(server, user) {
  server.clock.advanceBy(DAY_MS);
  return user.get("/today");
}

/** The events that `socket` got before a nudge from `sender`, which marks the end of the stream. */
export async function drainEvents(socket, sender) {
  await sender.post("/nudges");
  await socket.waitForEvent("nudge");
  socket.close();
  return socket.events.filter(({ type }) => type === "changed");
}
