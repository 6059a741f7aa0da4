import { exportCapsules } from "#api/capsules/exportRecords";
import { exportDays } from "#api/days/exportRecords";
import { exportEvents } from "#api/events/exportRecords";
import { exportGoals } from "#api/goals/exportRecords";
import { exportMemories } from "#api/memories/exportRecords";
import { exportPhotos } from "#api/photos/exportRecords";
import { exportQuestions } from "#api/questions/exportRecords";
import { exportQuiz } from "#api/quiz/exportRecords";
import { exportRounds } from "#api/rounds/exportRecords";
import { exportStickers } from "#api/stickers/exportRecords";
import { exportTodos } from "#api/todos/exportRecords";
import { exportTrips } from "#api/trips/exportRecords";
import { exportWishes } from "#api/wishes/exportRecords";

/**
 * An exporter is `(db, viewer, { ownOnly }) => ({ [collectionName]: records })`. Records pass
 * through the resource's lock, and name a file by a `mediaKey` property at any depth. With
 * `ownOnly`, `viewer.partner` is null and only what the viewer wrote or uploaded is returned.
 */
const EXPORTERS = [
  exportDays,
  exportQuestions,
  exportRounds,
  exportQuiz,
  exportStickers,
  exportPhotos,
  exportCapsules,
  exportMemories,
  exportTrips,
  exportTodos,
  exportEvents,
  exportWishes,
  exportGoals,
];

export async function collectRecords(db, viewer, { ownOnly }) {
  const collections = {};
  for (const exportRecords of EXPORTERS) {
    Object.assign(collections, await exportRecords(db, viewer, { ownOnly }));
  }
  return collections;
}
