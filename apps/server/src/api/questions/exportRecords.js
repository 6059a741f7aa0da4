import sql from "sql-template-tag";
import { buildOwnFlagsQuery, presentFlag } from "#api/flags/flags";
import { getOwnAvoidedTopics } from "#api/preferences/avoidedTopics";
import { getOwnMood } from "#api/preferences/moods";
import { listOwnQuestions } from "#api/questions/ownQuestions";

/** These records are private to the viewer, so the partner's are never included. */
export async function exportQuestions(db, viewer) {
  const flagRows = await db.query(
    sql`${buildOwnFlagsQuery(viewer)} ORDER BY flagged_on, id`,
  );
  const topics = await getOwnAvoidedTopics(db, viewer);
  const mood = await getOwnMood(db, viewer);
  return {
    ownQuestions: await listOwnQuestions(db, viewer),
    flags: flagRows.map((row) => presentFlag(viewer, row)),
    avoidedTopics: topics.map((topic) => ({ topic })),
    moods: mood ? [mood] : [],
  };
}
