import { playRound, takeQuiz } from "@twomorrow/dev/demo/games";
import {
  BODY_BUILDERS,
  buildCalendarFile,
  createRecord,
  MARKER,
  uploadMarkedAudio,
  uploadSmallPicture,
} from "./markedContent.js";
import { createCouple } from "./server.js";

/** `author` creates one of everything; `partner` edits and adds to what the two can share. */
async function createRecords(author, partner, day) {
  const tripId = await createRecord(author, "trip");
  const voiceKey = await uploadMarkedAudio(author);
  const memoryId = await createRecord(author, "memory", { tripId, voiceKey });
  const goalId = await createRecord(author, "goal");
  for (const user of [author, partner]) {
    await createRecord(user, "attachment", { parentId: memoryId });
    await createRecord(user, "expense", {
      parentId: memoryId,
      payerId: author.id,
    });
    await createRecord(user, "deposit", {
      parentId: goalId,
      userId: author.id,
    });
  }
  const eventId = await createRecord(author, "event", { ownerId: partner.id });
  await partner.put(`/events/${eventId}/skips/${day.date}`);
  await partner.patch(`/events/${eventId}`, { note: `${MARKER} edit` });
  await partner.patch(`/trips/${tripId}`, { title: `${MARKER} edit` });
  await partner.patch(`/goals/${goalId}`, { title: `${MARKER} edit` });
  await partner.patch(`/memories/${memoryId}`, {
    text: `${MARKER} edit`,
    baseText: "Outdated",
  });
  await partner.patch(
    `/todos/${await createRecord(author, "todo")}`,
    BODY_BUILDERS.todo(partner),
  );
  await partner.patch(`/wishes/${await createRecord(author, "wish")}`, {
    fulfilled: true,
  });

  await createRecord(author, "question");
  await createRecord(author, "flag");
  await createRecord(author, "capsule", {
    type: "voice",
    mediaKey: await uploadMarkedAudio(author),
  });
  await uploadMarkedAudio(author);
  await author.put(`/days/${day.id}/reply`, { text: MARKER });
  await author.put(`/photos/${day.date}`, {
    mediaKey: await uploadSmallPicture(author),
  });
  await author.patch("/preferences", {
    avoidedTopics: ["alcohol"],
    sensitiveOptIn: true,
  });
  await author.put("/preferences/mood", { value: 4 });
  await author.post(
    "/events/import?shareTitles=true",
    buildCalendarFile(MARKER, day.date),
  );
  await author.post("/nudges");
  await takeQuiz(author);
}

/** A couple in which each partner has marked content in every feature. */
export async function createPopulatedCouple(server, profiles) {
  const couple = await createCouple(server, profiles);
  const { alex, sam } = couple;
  const day = await alex.get("/today");
  await alex.put(`/days/${day.id}/answer`, { text: MARKER });
  await sam.put(`/days/${day.id}/answer`, { text: MARKER });
  await playRound([alex, true], [sam, false]);
  await createRecords(alex, sam, day);
  await createRecords(sam, alex, day);
  return couple;
}
