import { randomUUID } from "node:crypto";
import { createApiClient } from "@twomorrow/dev/server/apiClient";
import { dropDatabase } from "@twomorrow/dev/server/databases";
import { startMailbox } from "@twomorrow/dev/server/mailbox";
import { createMovableClock } from "@twomorrow/dev/server/movableClock";
import { pairUsers, signInUser } from "@twomorrow/dev/server/testLogins";
import { startServer } from "@twomorrow/server/startServer";
import { createLogger } from "@twomorrow/server/utils/logger";
import { createScratchDatabase, TEST_SECRET_KEY } from "./database.js";
import { createMemoryMediaStore } from "./memoryMediaStore.js";

/** Wednesday noon in TEST_TIME_ZONE, far from any rollover. */
export const TEST_START_TIME = "2027-03-10T11:00:00Z";
export const TEST_TIME_ZONE = "Europe/Rome";

/** Starts the real server on a scratch database. `overrides` go to `startServer`. */
export async function startTestServer(overrides = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createScratchDatabase());
  const mailbox = await startMailbox();
  const logLines = [];
  const server = await startServer({
    databaseUrl,
    secretKey: TEST_SECRET_KEY,
    host: "127.0.0.1",
    port: 0,
    clock: createMovableClock(Date.parse(TEST_START_TIME) - Date.now()),
    mailer: mailbox.mailer,
    mediaStore: createMemoryMediaStore(),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    ...overrides,
  });

  async function stop() {
    await server.stop();
    await mailbox.stop();
    if (!overrides.databaseUrl) await dropDatabase(databaseUrl);
  }

  const { clock, db } = server.services;
  const anonymous = createApiClient(server.url);
  return {
    ...server,
    databaseUrl,
    db,
    clock,
    mailbox,
    logLines,
    anonymous,
    stop,
  };
}

/** An onboarded, unpaired adult. */
export function createUser(server, profile = {}) {
  return signInUser(server, {
    email: `${randomUUID()}@example.com`,
    name: "Alex",
    birthDate: "1990-08-20",
    tz: TEST_TIME_ZONE,
    ...profile,
  });
}

/** `profiles.alex` and `profiles.sam` override the defaults of `createUser`. */
export async function createCouple(server, profiles = {}) {
  const alex = await createUser(server, { name: "Alex", ...profiles.alex });
  const sam = await createUser(server, { name: "Sam", ...profiles.sam });
  return { alex, sam, coupleId: await pairUsers(alex, sam) };
}

/** Answers the current question as each of `users`, and returns the day as the last one sees it. */
export async function answerToday(...users) {
  let day = await users[0].get("/today");
  for (const user of users) {
    day = await user.put(`/days/${day.id}/answer`, {
      text: `${user.name} on ${day.date}`,
    });
  }
  return day;
}

/** The headers that the app's outbox adds to a write. */
export function buildWriteHeaders(writtenAt) {
  return {
    "X-Write-Id": randomUUID(),
    "X-Written-At": new Date(writtenAt).toISOString(),
  };
}
