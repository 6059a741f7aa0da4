import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { pairUsers, signInUser } from "../server/testLogins.js";
import { DEMO_PROFILES } from "./profiles.js";
import { seedCalendar } from "./seedCalendar.js";
import { seedCapsules } from "./seedCapsules.js";
import { seedConnect } from "./seedConnect.js";
import { seedGoals } from "./seedGoals.js";
import { seedMemories } from "./seedMemories.js";
import { seedPhotos } from "./seedPhotos.js";
import { seedQuestions } from "./seedQuestions.js";
import { seedTodos } from "./seedTodos.js";
import { seedTrips } from "./seedTrips.js";
import { seedWishes } from "./seedWishes.js";

const HISTORY_DAY_COUNT = 42;

// Each is called once a day with `{ maya, theo, daysAgo, date, db }` and writes through the API.
const SEEDERS = [
  seedQuestions,
  seedConnect,
  seedTodos,
  seedPhotos,
  seedCapsules,
  seedTrips,
  seedMemories,
  seedWishes,
  seedCalendar,
  seedGoals,
];

// An interrupted run leaves a partial history, which a second run could not replay.
async function deleteDemoCouple(db) {
  const emails = Object.values(DEMO_PROFILES).map((profile) => profile.email);
  await db.query(sql`
    WITH deleted AS (DELETE FROM users WHERE email = ANY(${emails}) RETURNING couple_id)
    DELETE FROM couples WHERE id IN (SELECT couple_id FROM deleted)`);
}

/** Replays the demo couple's history by moving the server's clock, and ends at the present. */
export async function seedDemoCouple(
  server,
  tz = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const { clock, db } = server.services;
  await deleteDemoCouple(db);
  clock.advanceBy(-HISTORY_DAY_COUNT * DAY_MS);
  const maya = await signInUser(server, { ...DEMO_PROFILES.maya, tz });
  const theo = await signInUser(server, { ...DEMO_PROFILES.theo, tz });
  await pairUsers(maya, theo);

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const { date } = await maya.get("/today");
    for (const seedFeature of SEEDERS)
      await seedFeature({ maya, theo, daysAgo, date, db });
    if (daysAgo > 0) clock.advanceBy(DAY_MS);
  }
  await maya.delete("/sessions/current");
  await theo.delete("/sessions/current");
}
