import { swapUnsuitableQuestions } from "#api/days/swaps";
import {
  getOwnAvoidedTopics,
  saveOwnAvoidedTopics,
} from "#api/preferences/avoidedTopics";
import {
  getOwnMood,
  getSensitiveOptIn,
  saveMood,
  saveSensitiveOptIn,
} from "#api/preferences/moods";
import { publishToUsers } from "#utils/events";

/** The viewer's own choices. No route returns the partner's. */
export async function getPreferences(db, viewer) {
  return {
    avoidedTopics: await getOwnAvoidedTopics(db, viewer),
    sensitiveOptIn: await getSensitiveOptIn(db, viewer),
    mood: await getOwnMood(db, viewer),
  };
}

export async function updatePreferences(
  tx,
  viewer,
  { avoidedTopics, sensitiveOptIn },
) {
  if (sensitiveOptIn !== undefined) {
    await saveSensitiveOptIn(tx, viewer, sensitiveOptIn);
  }
  if (avoidedTopics) {
    await saveOwnAvoidedTopics(tx, viewer, avoidedTopics);
    await swapUnsuitableQuestions(tx, viewer);
  }
  await publishToUsers(tx, [viewer.user.id], {
    resources: ["preferences", "rounds", "ideas"],
  });
  return getPreferences(tx, viewer);
}

export async function checkInMood(tx, viewer, { value }) {
  await saveMood(tx, viewer, value);
  await swapUnsuitableQuestions(tx, viewer);
  await publishToUsers(tx, [viewer.user.id], { resources: ["preferences"] });
  return getPreferences(tx, viewer);
}
