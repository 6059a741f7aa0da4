import { DAY_MS } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function getSticker(code, user = alex) {
  const { stickers } = await user.get("/stickers");
  return stickers.find((sticker) => sticker.code === code);
}

async function answerDays(dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    await answerToday(alex, sam);
    server.clock.advanceBy(DAY_MS);
  }
}

function createTrip() {
  return alex.post("/trips", {
    title: "North",
    start: "2027-05-03",
    end: "2027-05-09",
    stops: [],
  });
}

function createMemories(memoryCount) {
  return Promise.all(
    Array.from({ length: memoryCount }, () =>
      sam.post("/memories", { title: "The lake", date: "2027-03-01" }),
    ),
  );
}

test("a streak of 6 is progress, not a sticker", async () => {
  await answerDays(6);

  expect(await getSticker("streak_7")).toMatchObject({
    earnedOn: null,
    progress: 6,
    target: 7,
  });
});

test("streaks of 7, 30 and 100 each earn a sticker on that day", async () => {
  await answerDays(100);

  const { stickers } = await sam.get("/stickers");

  expect(stickers.filter(({ earnedOn }) => earnedOn)).toMatchObject([
    { code: "streak_7", earnedOn: "2027-03-16" },
    { code: "streak_30", earnedOn: "2027-04-08" },
    { code: "streak_100", earnedOn: "2027-06-17" },
  ]);
});

test("both answering the seventh day at once earn one sticker", async () => {
  await answerDays(6);
  const socket = await openSocket(server, sam);

  await Promise.all([answerToday(alex), answerToday(sam)]);
  await socket.waitForEvent("unlocked");

  expect(
    socket.events.filter(({ resources }) => resources.includes("stickers")),
  ).toHaveLength(1);
  socket.close();
});

test("a missed day resets progress and keeps the sticker", async () => {
  await answerDays(7);
  server.clock.advanceBy(2 * DAY_MS);

  expect(await getSticker("streak_30")).toMatchObject({ progress: 0 });
  expect(await getSticker("streak_7")).toMatchObject({
    earnedOn: "2027-03-16",
  });
});

test("the first trip earns a sticker that outlasts the trip", async () => {
  const trip = await createTrip();

  await alex.delete(`/trips/${trip.id}`);

  expect(await getSticker("first_trip", sam)).toMatchObject({
    earnedOn: "2027-03-10",
  });
});

test("the tenth memory earns a sticker", async () => {
  await createMemories(10);

  expect(await getSticker("memories_10")).toMatchObject({
    earnedOn: "2027-03-10",
  });
});

test("a deleted memory does not count", async () => {
  const [memory] = await createMemories(1);
  await sam.delete(`/memories/${memory.id}`);

  await createMemories(9);

  expect(await getSticker("memories_10")).toMatchObject({
    earnedOn: null,
    progress: 9,
  });
});

test("each partner dismisses their own celebration", async () => {
  await createTrip();

  await alex.put("/stickers/first_trip/seen");

  expect(await getSticker("first_trip", alex)).toMatchObject({ seen: true });
  expect(await getSticker("first_trip", sam)).toMatchObject({ seen: false });
});

test.each(["first_trip", "unknown", "%00"])(
  "the unearned sticker %s cannot be marked as seen",
  async (code) => {
    expect(await alex.request("PUT", `/stickers/${code}/seen`)).toMatchObject({
      status: 404,
    });
  },
);
