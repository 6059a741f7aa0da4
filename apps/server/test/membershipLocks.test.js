import { pairUsers } from "@twomorrow/dev/server/testLogins";
import { DAY_MS } from "@twomorrow/rules";
import { postDailyPhoto } from "@twomorrow/test/media";
import { createMemory } from "@twomorrow/test/memories";
import { createCouple, createUser } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, test } from "vitest";
import { runCleanup } from "../src/jobs.js";
import {
  holdLock,
  pauseNextCall,
  waitForBlockedQueries,
} from "./support/interleaving.js";

const server = setUpSuiteServer();
let alex, sam, coupleId;

beforeEach(async () => {
  ({ alex, sam, coupleId } = await createCouple(server));
});

/** Blocks the deletion of `user` at its last statement. The returned function lets it finish. */
async function startPausedDeletion(user) {
  const releaseLock = await holdLock(
    server,
    sql`SELECT FROM users WHERE id = ${user.id} FOR KEY SHARE`,
  );
  const deletion = user.delete("/me");
  await waitForBlockedQueries(server, 1);
  return async function finishDeletion() {
    await releaseLock();
    await deletion;
  };
}

/** Returns the result of `sendRequest`, which has to wait for the deletion of `user`. */
async function sendDuringDeletion(user, sendRequest) {
  const finishDeletion = await startPausedDeletion(user);
  const response = sendRequest();
  await waitForBlockedQueries(server, 2);
  await finishDeletion();
  return response;
}

function findCouple(id) {
  return server.db.queryRow(sql`SELECT id FROM couples WHERE id = ${id}`);
}

describe("while an account's rows are being deleted", () => {
  test("two other users pair", async () => {
    const finishDeletion = await startPausedDeletion(alex);

    const otherCouple = await createCouple(server);

    expect(await findCouple(otherCouple.coupleId)).toBeDefined();
    await finishDeletion();
  });

  test.each(["/couple", "/me"])(
    "another couple's DELETE %s finishes",
    async (path) => {
      const otherCouple = await createCouple(server);
      const finishDeletion = await startPausedDeletion(alex);

      const { status } = await otherCouple.alex.request("DELETE", path);

      expect(status).toBe(200);
      await finishDeletion();
    },
  );

  test("the cleanup purges other couples", async () => {
    const otherCouple = await createCouple(server);
    await alex.delete("/couple");
    await otherCouple.alex.delete("/couple");
    server.clock.advanceBy(31 * DAY_MS);
    const finishDeletion = await startPausedDeletion(alex);

    await runCleanup(server.services);

    expect(await findCouple(otherCouple.coupleId)).toBeUndefined();
    await finishDeletion();
  });

  test("the cleanup purges other couples' deleted memories", async () => {
    const otherCouple = await createCouple(server);
    for (const user of [alex, otherCouple.alex]) {
      await user.delete(`/memories/${(await createMemory(user)).id}`);
    }
    server.clock.advanceBy(31 * DAY_MS);
    const finishDeletion = await startPausedDeletion(alex);

    await runCleanup(server.services);

    const { memories } = await otherCouple.alex.get("/memories?view=deleted");
    expect(memories).toEqual([]);
    await finishDeletion();
  });

  test("the partner's deletion follows it and removes the couple", async () => {
    await sendDuringDeletion(alex, () => sam.delete("/me"));

    expect(await findCouple(coupleId)).toBeUndefined();
  });

  test("an ex-partner's deletion follows it and removes the couple", async () => {
    await alex.delete("/couple");

    await sendDuringDeletion(alex, () => sam.delete("/me"));

    expect(await findCouple(coupleId)).toBeUndefined();
  });

  test("the partner's unpairing finds the couple dissolved", async () => {
    const { status } = await sendDuringDeletion(alex, () =>
      sam.request("DELETE", "/couple"),
    );

    expect(status).toBe(403);
  });

  test("an ex-partner pairs with someone else", async () => {
    await alex.delete("/couple");
    const finishDeletion = await startPausedDeletion(alex);

    const newCoupleId = await pairUsers(sam, await createUser(server));

    await finishDeletion();
    expect((await sam.get("/me")).coupleId).toBe(newCoupleId);
  });

  test("its invite code pairs nobody", async () => {
    await alex.delete("/couple");
    const { code } = await alex.post("/couple/invite");

    const { body } = await sendDuringDeletion(alex, () =>
      sam.request("POST", "/couple/join", { code }),
    );

    expect(body.error).toBe("unknown_code");
  });

  test("it cannot join another user", async () => {
    await alex.delete("/couple");
    const { code } = await sam.post("/couple/invite");

    const { status } = await sendDuringDeletion(alex, () =>
      alex.request("POST", "/couple/join", { code }),
    );

    expect(status).toBe(401);
  });
});

test.each(["/photos/2027-03-10", "/me"])(
  "while an account's files are being removed, another couple's DELETE %s finishes",
  async (path) => {
    const otherCouple = await createCouple(server);
    await postDailyPhoto(otherCouple.alex, "2027-03-10");
    await postDailyPhoto(alex, "2027-03-10");
    const removal = pauseNextCall(server.services.mediaStore, "remove");
    const deletion = alex.delete("/me");
    await removal.paused;

    const { status } = await otherCouple.alex.request("DELETE", path);

    expect(status).toBe(200);
    removal.resume();
    await deletion;
  },
);
