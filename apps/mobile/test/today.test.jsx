import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  OPEN_TODAY,
  OTHER_QUESTION,
  renderToday,
  typeAnswer,
  UNLOCKED_FIELDS,
  WAITING_FIELDS,
} from "./support/today";

const NEXT_DAY = {
  ...OPEN_TODAY,
  id: "day-2",
  date: "2027-01-16",
  question: OTHER_QUESTION,
};

test.each([
  [70, 3, "You and Sam, hugging"],
  [69, 3, "You and Sam"],
])("harmony %i with streak %i draws “%s”", async (harmony, streak, label) => {
  await renderToday({ harmony, streak });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([
  ["2027-01-27T12:00:00Z", "12 days until you meet"],
  ["2027-01-15T17:10:00Z", "5 hours until you meet"],
  ["2027-01-15T12:00:30Z", "1 minute until you meet"],
  ["2027-01-15T11:59:00Z", "Start a countdown"],
])("a meeting at %s reads “%s”", async (meetAt, expectedText) => {
  await renderToday({ meetAt });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the countdown editor saves the instant that it shows", async () => {
  const meetAt = "2027-01-27T18:30:00.000Z";
  const { api } = await renderToday(
    { meetAt },
    { routes: { "PUT /countdown": {} } },
  );
  await userEvent.press(screen.getByText(/until you meet/));

  await userEvent.press(screen.getByText("Save countdown"));

  await waitFor(() =>
    expect(api.listRequests("PUT /countdown")).toMatchObject([
      { body: { meetAt } },
    ]),
  );
});

test("the partner's local time is shown when it differs", async () => {
  await renderToday({ ...WAITING_FIELDS, partnerUtcOffsetMinutes: 330 });

  expect(screen.getByText("Waiting for Sam · 17:30 there")).toBeOnTheScreen();
});

test("the reveal plays once, even across a restart", async () => {
  const { services, updateToday, restart } = await renderToday(WAITING_FIELDS);
  await updateToday(UNLOCKED_FIELDS);
  await screen.findByText("The ferry");

  await restart();
  await screen.findByText("The ferry");

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test("an unlock that was missed overnight is offered the next day", async () => {
  const routes = { "GET /days/day-1": { ...OPEN_TODAY, ...UNLOCKED_FIELDS } };
  const { updateToday } = await renderToday(WAITING_FIELDS, { routes });

  await updateToday(NEXT_DAY);

  expect(await screen.findByText(/Sam answered too/)).toBeOnTheScreen();
});

test("a draft stays with its question when the day changes", async () => {
  const { updateToday } = await renderToday(
    {},
    { routes: { "GET /days/day-1": OPEN_TODAY } },
  );
  typeAnswer("Half a thought");

  await updateToday(NEXT_DAY);

  expect(
    await screen.findByText("The answer you started is saved"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("");
});

test("Go deeper is hidden from a free couple when there is nothing to buy", async () => {
  await renderToday({}, { services: { subscription: undefined } });

  expect(screen.queryByText("Go deeper")).toBeNull();
});
