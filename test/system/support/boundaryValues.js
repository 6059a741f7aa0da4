import { expect } from "vitest";
import { sendRequest } from "../../support/routeRequests.js";

export const BOUNDARY_STRINGS = [
  "\0",
  "%",
  "'",
  "${path}",
  "constructor",
  "1e-320",
  "9".repeat(30),
  "2027-02-30",
  "1900-01-01",
  "2999-12-31",
  "1900-01-01T00:00",
  "2999-12-31T23:59",
  "1900-01-01T00:00+14:59",
  "2999-12-31T23:59:59.999999999-14:59",
  "etc/gmt-14",
  "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
  "FREQ=YEARLY;INTERVAL=999;COUNT=9999",
  "FREQ=DAILY;BYDAY=-53MO;UNTIL=00000000",
  "00000000-0000-4000-8000-000000000000",
];

export const BOUNDARY_VALUES = [
  ...BOUNDARY_STRINGS,
  "",
  "\ud800",
  "x".repeat(20_000),
  null,
  true,
  -1,
  0,
  5e-324,
  1,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  [[]],
  [{}],
  {},
  { toString: 1 },
];

export async function expectNoServerError(request) {
  const { params, query, body, headers } = request;
  const description = JSON.stringify({ params, query, headers, body });

  const { status } = await sendRequest(request);

  expect(status, description.slice(0, 400)).toBeLessThan(500);
}
