import { DAY_MS } from "@twomorrow/rules";
import {
  answerToday,
  buildWriteHeaders,
  createCouple,
} from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

const NEW_YORK = "America/New_York";
const server = setUpSuiteServer();

function createCoupleAt(time, alexZone, samZone = alexZone) {
  server.clock.setTime(time);
  return createCouple(server, { alex: { tz: alexZone }, sam: { tz: samZone } });
}

/** Both answer on `dayCount` consecutive days; the clock stays on the last. */
async function buildStreak({ alex, sam }, dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    if (index > 0) server.clock.advanceBy(DAY_MS);
    await answerToday(alex, sam);
  }
}

async function getStreak(user) {
  return (await user.get("/today")).streak;
}

async function listDayDates(coupleId) {
  const days = await server.db.query(
    sql`SELECT date FROM days WHERE couple_id = ${coupleId} ORDER BY date`,
  );
  return days.map((day) => day.date);
}

describe("in one zone", () => {
  test("an unfinished today is not a miss", async () => {
    const couple = await createCouple(server);
    await buildStreak(couple, 2);

    server.clock.advanceBy(DAY_MS);

    expect(await getStreak(couple.alex)).toBe(2);
  });

  test("a day that one partner misses resets the streak", async () => {
    const couple = await createCouple(server);
    await buildStreak(couple, 2);
    server.clock.advanceBy(DAY_MS);
    await answerToday(couple.alex);

    server.clock.advanceBy(DAY_MS);

    expect(await getStreak(couple.alex)).toBe(0);
  });

  test("a streak grows past the recomputed window", async () => {
    const couple = await createCouple(server);

    await buildStreak(couple, 45);

    expect(await getStreak(couple.alex)).toBe(45);
  });

  test("an answer at 00:30 counts", async () => {
    const { alex, sam } = await createCouple(server);
    await answerToday(alex);

    server.clock.setTime("2027-03-11T00:30:00+01:00");
    await answerToday(sam);

    expect(await getStreak(alex)).toBe(1);
  });

  test("a late answer unlocks its day and repairs nothing", async () => {
    const { alex, sam } = await createCouple(server);
    const day = await answerToday(alex);
    server.clock.advanceBy(DAY_MS);

    const lateDay = await sam.put(`/days/${day.id}/answer`, { text: "Late" });

    expect(lateDay.state).toBe("unlocked");
    expect(await getStreak(alex)).toBe(0);
  });

  test.each([
    ["2027-03-12T10:59:00Z", 3],
    ["2027-03-12T11:01:00Z", 2],
  ])(
    "an offline answer that arrives at %s leaves a streak of %i",
    async (arrivalTime, expectedStreak) => {
      const { alex, sam } = await createCouple(server);
      const day = await answerToday(alex);
      const headers = buildWriteHeaders(server.clock.now());
      server.clock.advanceBy(DAY_MS);
      await answerToday(alex, sam);
      server.clock.setTime(arrivalTime);
      await answerToday(alex, sam);

      await sam.put(
        `/days/${day.id}/answer`,
        { text: "Written offline" },
        headers,
      );

      expect(await getStreak(alex)).toBe(expectedStreak);
    },
  );

  test("the end of daylight saving time adds and drops no day", async () => {
    const couple = await createCoupleAt("2027-11-06T12:00:00-04:00", NEW_YORK);

    await buildStreak(couple, 3);

    expect(await listDayDates(couple.coupleId)).toEqual([
      "2027-11-06",
      "2027-11-07",
      "2027-11-08",
    ]);
    expect(await getStreak(couple.alex)).toBe(3);
  });

  test("a couple that pairs at 03:00 has a question at once", async () => {
    const { alex } = await createCoupleAt(
      "2027-03-10T03:00:00-05:00",
      NEW_YORK,
    );

    expect(await alex.get("/today")).toMatchObject({
      date: "2027-03-09",
      state: "open",
    });
  });

  test("an absence is backfilled with at most 30 days", async () => {
    const { alex, coupleId } = await createCouple(server);
    await alex.get("/today");

    server.clock.advanceBy(100 * DAY_MS);
    await alex.get("/today");

    expect(await listDayDates(coupleId)).toHaveLength(1 + 30 + 1);
  });
});

describe("between Rome and New York", () => {
  async function reachRomeMorning() {
    const couple = await createCoupleAt(
      "2027-03-08T18:00:00Z",
      "Europe/Rome",
      NEW_YORK,
    );
    await buildStreak(couple, 1);
    server.clock.advanceBy(DAY_MS);
    const previousDay = await answerToday(couple.alex);
    server.clock.setTime("2027-03-10T07:30:00+01:00");
    return { ...couple, previousDay };
  }

  test("Today shows yesterday's question with its deadline while it is on time", async () => {
    const { sam, previousDay } = await reachRomeMorning();

    expect(await sam.get("/today")).toMatchObject({
      date: "2027-03-10",
      previousDay: { id: previousDay.id, deadline: "2027-03-10T12:00:00.000Z" },
    });
  });

  test("Today leaves out yesterday's question once it is answered", async () => {
    const { alex } = await reachRomeMorning();

    expect((await alex.get("/today")).previousDay).toBeNull();
  });

  test("Today gives the partner's UTC offset", async () => {
    const { alex } = await reachRomeMorning();

    expect((await alex.get("/today")).partnerUtcOffsetMinutes).toBe(-300);
  });

  test("answering today before an open yesterday loses nothing", async () => {
    const { alex, sam, previousDay } = await reachRomeMorning();

    await answerToday(alex, sam);
    const streakInBetween = await getStreak(alex);
    await sam.put(`/days/${previousDay.id}/answer`, { text: "Still on time" });

    expect([streakInBetween, await getStreak(alex)]).toEqual([2, 3]);
  });
});

describe("after a zone change", () => {
  test("travelling west keeps the streak and creates no second item", async () => {
    const couple = await createCoupleAt("2027-02-01T12:00:00-05:00", NEW_YORK);
    await buildStreak(couple, 5);
    server.clock.setTime("2027-02-05T22:00:00-08:00");

    await couple.alex.patch("/me", { tz: "America/Los_Angeles" });

    expect(await getStreak(couple.alex)).toBe(5);
    expect(await listDayDates(couple.coupleId)).toHaveLength(5);
  });

  test("the couple's day never goes back", async () => {
    const { alex, sam } = await createCoupleAt(
      "2027-02-02T08:00:00+09:00",
      "Asia/Tokyo",
    );

    await alex.patch("/me", { tz: "Pacific/Honolulu" });
    await sam.patch("/me", { tz: "Pacific/Honolulu" });

    expect((await alex.get("/today")).date).toBe("2027-02-02");
  });

  test("a day skipped at the date line is not a miss", async () => {
    const couple = await createCoupleAt(
      "2027-02-01T12:00:00-11:00",
      "Pacific/Pago_Pago",
    );
    await buildStreak(couple, 2);
    server.clock.setTime("2027-02-03T06:30:00-11:00");

    await couple.alex.patch("/me", { tz: "Pacific/Kiritimati" });
    await couple.sam.patch("/me", { tz: "Pacific/Kiritimati" });
    await answerToday(couple.alex, couple.sam);

    expect(await couple.alex.get("/today")).toMatchObject({
      date: "2027-02-04",
      streak: 3,
    });
  });

  test("a day that was already missed stays missed", async () => {
    const couple = await createCoupleAt("2027-02-01T12:00:00-05:00", NEW_YORK);
    await buildStreak(couple, 2);
    server.clock.advanceBy(2 * DAY_MS);

    await couple.alex.patch("/me", { tz: "Europe/Rome" });

    expect(await getStreak(couple.alex)).toBe(0);
  });
});
