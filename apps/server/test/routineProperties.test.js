import {
  addDays,
  buildRoutineRule,
  isRoutineDate,
  listDates,
  parseRoutineRule,
  WEEKDAYS,
} from "@twomorrow/rules";
import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import {
  alignSchedule,
  buildScheduleColumns,
  expandSchedule,
} from "#api/events/schedules";
import { ApiError } from "#utils/errors";

const TIME_ZONES = [
  "Europe/Rome",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Asia/Kolkata",
  "Pacific/Kiritimati",
  "Africa/Casablanca",
];

const dates = fc.oneof(
  fc.nat(3650).map((dayCount) => addDays("2020-01-01", dayCount)),
  fc.constantFrom(
    "2024-02-29",
    "2027-01-29",
    "2027-01-30",
    "2027-01-31",
    "2027-04-30",
  ),
);
const routines = fc.record({
  frequency: fc.constantFrom("DAILY", "WEEKLY", "MONTHLY", "YEARLY"),
  interval: fc.integer({ min: 1, max: 5 }),
  weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
  until: fc.constantFrom(null, "2030-06-15"),
});

function buildSchedule(start, rrule, tz = "UTC") {
  return buildScheduleColumns(alignSchedule({ start, end: start, tz, rrule }))
    .schedule;
}

test("the app predicts the dates that the server lists for any routine", () => {
  fc.assert(
    fc.property(
      routines,
      dates,
      fc.integer({ min: -30, max: 1500 }),
      (routine, startDate, dayOffset) => {
        const from = addDays(startDate, dayOffset);
        const to = addDays(from, 400);
        const schedule = buildSchedule(
          startDate,
          buildRoutineRule(routine, startDate),
        );

        expect(
          expandSchedule(schedule, from, to).map(({ date }) => date),
        ).toEqual(
          listDates(from, to).filter((date) =>
            isRoutineDate(routine, startDate, date),
          ),
        );
      },
    ),
  );
});

test("the editor reads every stored routine back to the same rule", () => {
  fc.assert(
    fc.property(routines, dates, (routine, startDate) => {
      const { rrule, start } = buildSchedule(
        startDate,
        buildRoutineRule(routine, startDate),
      );

      expect(buildRoutineRule(parseRoutineRule(rrule, start), start)).toBe(
        rrule,
      );
    }),
  );
});

test.each([
  "FREQ=MONTHLY;BYDAY=2WE",
  "FREQ=DAILY;BYDAY=MO,TU,WE",
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,WE;WKST=SU",
])("the editor does not mistake %s for one of its own routines", (rrule) => {
  expect(parseRoutineRule(rrule, "2027-03-10")).toBeNull();
});

test("a daily routine keeps its clock time on every day of a year, in any zone", () => {
  const times = fc.constantFrom(
    "00:00",
    "00:30",
    "01:45",
    "02:15",
    "02:30",
    "19:00",
    "23:30",
  );
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), times, (zone, time) => {
      const schedule = buildSchedule(`2020-06-01T${time}`, "FREQ=DAILY", zone);
      const expectedStarts = listDates("2027-01-01", "2027-12-31").map((date) =>
        Math.min(
          ...DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets(),
        ),
      );

      const occurrences = expandSchedule(schedule, "2027-01-01", "2027-12-31");

      expect(occurrences.map(({ start }) => Date.parse(start))).toEqual(
        expectedStarts,
      );
    }),
    { numRuns: 30 },
  );
});

test("any rule is either refused when written or readable in every range", () => {
  const parts = fc.subarray(
    [
      "INTERVAL=999",
      "INTERVAL=7",
      "COUNT=40",
      "UNTIL=20400101T000000Z",
      "WKST=SU",
      "BYDAY=+1MO,-53FR",
      "BYDAY=SA,SU",
      "BYMONTHDAY=-31,30",
      "BYMONTH=2",
      "BYWEEKNO=53,-1",
      "BYYEARDAY=366,-1",
      "BYSETPOS=-366,2",
    ],
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(
      routines,
      parts,
      dates,
      dates,
      ({ frequency }, otherParts, start, from) => {
        const rrule = [`FREQ=${frequency}`, ...otherParts].join(";");
        let schedule;
        try {
          ({ schedule } = buildScheduleColumns({
            start,
            end: start,
            tz: "UTC",
            rrule,
          }));
        } catch (error) {
          expect(error).toBeInstanceOf(ApiError);
          return;
        }

        expect(
          expandSchedule(schedule, from, addDays(from, 400)).length,
        ).toBeLessThanOrEqual(401);
      },
    ),
    { numRuns: 500 },
  );
});
