import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { QUESTION_CHANGED_MESSAGE } from "@twomorrow/rules";
import { createErrorResponse } from "./support/apiStub";
import {
  ANSWER_ROUTE,
  OTHER_QUESTION,
  renderToday,
  typeAnswer,
  UNLOCKED_FIELDS,
  WAITING_FIELDS,
} from "./support/today";

function sendAnswer(text) {
  typeAnswer(text);
  fireEvent.press(screen.getByText("Send answer"));
}

function expectSentAnswers(api, bodies) {
  return waitFor(() =>
    expect(
      api.listRequests(ANSWER_ROUTE).map(({ body }) => body),
    ).toMatchObject(bodies),
  );
}

test("an answer's draft survives a restart", async () => {
  const { restart } = await renderToday();
  typeAnswer("Half a thought");

  await restart();

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

test("an answer of 2,001 characters is kept and not sent", async () => {
  const { api } = await renderToday();
  const text = "a".repeat(2001);

  sendAnswer(text);

  expect(
    await screen.findByText(/2,000 characters or fewer/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(api.listRequests(ANSWER_ROUTE)).toEqual([]);
});

test("an offline answer says that the unlock needs network", async () => {
  const { setOnline } = await renderToday();
  await setOnline(false);

  sendAnswer("Coffee");

  expect(await screen.findByText("Coffee")).toBeOnTheScreen();
  expect(screen.getByText(/needs network/)).toBeOnTheScreen();
});

test("an offline answer is sent with its question on reconnecting", async () => {
  const { api, setOnline } = await renderToday();
  await setOnline(false);
  sendAnswer(" Coffee ");
  await screen.findByText("Edit answer");

  await setOnline(true);

  await expectSentAnswers(api, [{ text: "Coffee", questionId: "question-1" }]);
});

test("a refused offline answer returns to the field", async () => {
  const refusal = createErrorResponse(409, {
    error: "question_changed",
    message: QUESTION_CHANGED_MESSAGE,
  });
  const { setOnline } = await renderToday(
    {},
    { routes: { [ANSWER_ROUTE]: refusal } },
  );
  await setOnline(false);
  sendAnswer("Coffee");
  await screen.findByText("Edit answer");

  await setOnline(true);

  expect(await screen.findByDisplayValue("Coffee")).toBeOnTheScreen();
});

test("a swap while typing keeps the text and says so", async () => {
  const { updateToday } = await renderToday();
  typeAnswer("Coffee");

  await updateToday({ question: OTHER_QUESTION });

  expect(await screen.findByText(QUESTION_CHANGED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Coffee")).toBeOnTheScreen();
});

test("an answer can be edited while waiting", async () => {
  const { api } = await renderToday(WAITING_FIELDS);
  await userEvent.press(screen.getByText("Edit answer"));

  sendAnswer("Tea");
  await screen.findByText("Edit answer");

  await expectSentAnswers(api, [{ text: "Tea" }]);
});

test("an edit that the unlock overtakes stays readable", async () => {
  const { updateToday } = await renderToday(WAITING_FIELDS);
  await userEvent.press(screen.getByText("Edit answer"));
  typeAnswer("Tea, on reflection");

  await updateToday(UNLOCKED_FIELDS);

  expect(await screen.findByText("Tea, on reflection")).toBeOnTheScreen();
});

test("flagging a question that the partner answered offers to pass", async () => {
  const { api } = await renderToday(
    { state: "half", partnerAnswered: true },
    { routes: { "POST /flags": { swapped: false } } },
  );
  await userEvent.press(screen.getByLabelText("Flag this question"));
  await userEvent.press(screen.getByText("Too intimate"));

  await userEvent.press(await screen.findByText("Pass"));

  await expectSentAnswers(api, [{ text: "Pass" }]);
});
