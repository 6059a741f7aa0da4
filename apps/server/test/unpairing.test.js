import { pairUsers } from "@twomorrow/dev/server/testLogins";
import { DAY_MS } from "@twomorrow/rules";
import { downloadArchive } from "@twomorrow/test/archive";
import { downloadFile, postDailyPhoto } from "@twomorrow/test/media";
import { answerToday, createCouple, createUser } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { runCleanup } from "../src/jobs.js";

const server = setUpSuiteServer();
let alex, sam, coupleId, day;

beforeEach(async () => {
  ({ alex, sam, coupleId } = await createCouple(server));
  day = await answerToday(alex, sam);
});

test("unpairing ends both partners' access", async () => {
  await alex.delete("/couple");

  for (const user of [alex, sam]) {
    expect((await user.request("GET", "/today")).status).toBe(403);
  }
});

test("unpairing closes the partner's socket", async () => {
  const socket = await openSocket(server, sam);

  await alex.delete("/couple");

  expect(await socket.closeCode).toBe(4403);
});

test("the profile says when a former couple is deleted", async () => {
  await alex.delete("/couple");

  expect((await sam.get("/me")).formerCouples).toEqual([
    {
      id: coupleId,
      partnerName: "Alex",
      deletesAt: expect.stringContaining("2027-04-09"),
    },
  ]);
});

test("an ex-partner sees no later change of name", async () => {
  await alex.delete("/couple");

  await alex.patch("/me", { name: "Call me back" });

  expect((await sam.get("/me")).formerCouples).toMatchObject([
    { partnerName: "Alex" },
  ]);
});

test("pairing again within 30 days restores the couple's records", async () => {
  await alex.delete("/couple");
  server.clock.advanceBy(29 * DAY_MS);
  await runCleanup(server.services);

  await pairUsers(sam, alex);

  expect((await sam.get(`/days/${day.id}`)).partnerAnswer).toEqual(
    day.partnerAnswer,
  );
});

test("pairing again brings the partner's photo back", async () => {
  await postDailyPhoto(alex, day.date);
  await postDailyPhoto(sam, day.date);
  await alex.delete("/couple");
  server.clock.advanceBy(29 * DAY_MS);
  await runCleanup(server.services);

  await pairUsers(sam, alex);

  const { days } = await sam.get("/photos?month=2027-03");
  expect((await downloadFile(days[0].partner.url)).status).toBe(200);
});

test("pairing again works after a pairing with someone else", async () => {
  await alex.delete("/couple");
  await pairUsers(alex, await createUser(server));
  await alex.delete("/couple");

  expect(await pairUsers(sam, alex)).toBe(coupleId);
});

test.each([
  [29, 200],
  [30, 404],
])(
  "%i days after unpairing, the export answers %i",
  async (dayCount, expectedStatus) => {
    await alex.delete("/couple");
    server.clock.advanceBy(dayCount * DAY_MS);

    const { status } = await sam.request("POST", "/export", { coupleId });

    expect(status).toBe(expectedStatus);
  },
);

test("in a new couple, a former one's export still holds only one's own content", async () => {
  await alex.delete("/couple");
  await pairUsers(alex, await createUser(server, { name: "Robin" }));

  const { allText } = await downloadArchive(alex, { coupleId });

  expect(allText).toContain("Alex on");
  expect(allText).not.toMatch(/Sam on|Robin/);
});

test("pairing again after 30 days starts a new couple, even before the purge has run", async () => {
  await alex.delete("/couple");
  server.clock.advanceBy(30 * DAY_MS);

  expect(await pairUsers(sam, alex)).not.toBe(coupleId);
});

test("a new partner inherits nothing", async () => {
  await alex.post("/nudges");
  await alex.delete("/couple");
  const newPartner = await createUser(server);

  await pairUsers(alex, newPartner);

  expect(await newPartner.get("/today")).toMatchObject({
    state: "open",
    streak: 0,
    nudge: null,
  });
});

test("a write queued for a former couple is refused", async () => {
  await alex.delete("/couple");
  await pairUsers(alex, await createUser(server));

  const response = await alex.request(
    "POST",
    "/nudges",
    {},
    { "X-Couple-Id": coupleId },
  );

  expect(response).toMatchObject({
    status: 409,
    body: { error: "couple_changed" },
  });
});

test("deleting an account ends its session and unpairs the partner", async () => {
  await alex.delete("/me");

  expect((await alex.request("GET", "/me")).status).toBe(401);
  expect(await sam.get("/me")).toMatchObject({
    couple: null,
    formerCouples: [{ partnerName: null }],
  });
});
