import {
  formatCount,
  formatDateRange,
  formatDuration,
  formatWeekdayDate,
} from "#utils/format";
import { addMonths } from "#utils/months";

test.each([
  ["2027-05-03", "2027-05-03", "3 May 2027"],
  ["2027-05-03", "2027-05-09", "3–9 May 2027"],
  ["2027-05-30", "2027-06-02", "30 May – 2 June 2027"],
  ["2026-12-30", "2027-01-02", "30 December 2026 – 2 January 2027"],
])("the range from %s to %s reads %s", (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ["2027-01-02", "Saturday 2 January"],
  ["2026-12-31", "Thursday 31 December 2026"],
])("in 2027, %s reads %s", (date, expected) => {
  expect(formatWeekdayDate(date, "2027-01-15")).toBe(expected);
});

test("a duration that rounds up carries into the minutes", () => {
  expect(formatDuration(59.6)).toBe("1:00");
});

test.each([
  [0, "0 memories"],
  [1, "1 memory"],
  [2000, "2,000 memories"],
])("a count of %i reads %s", (count, expected) => {
  expect(formatCount(count, "memory", "memories")).toBe(expected);
});

test("the month before January is in the previous year", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});
