import { screen, waitFor } from "@testing-library/react-native";
import QuizScreen from "#app/connect/QuizScreen";
import { QuizCard } from "#components/Quiz/QuizCard";
import { screens } from "../src/app/connect/screens";
import { NO_RESPONSE } from "./support/apiStub";
import { pressControl } from "./support/press";
import { renderWithApp } from "./support/render";

const QUIZ = {
  state: "open",
  retakeOn: null,
  myAnswers: {},
  partnerSubmitted: true,
  statements: [
    { id: "first", text: "I like a plan." },
    { id: "second", text: "I like a surprise." },
  ],
};

async function answerFirstStatement() {
  const app = await renderWithApp(QuizScreen, {
    screens,
    routes: {
      "GET /quiz": QUIZ,
      "GET /quiz/results": { results: [], nextCursor: null },
      "PUT /quiz/answers": NO_RESPONSE,
    },
  });
  await pressControl("button", "Start the quiz");
  await pressControl("radio", "Mostly me");
  await screen.findByText("I like a surprise.");
  return app;
}

test("an answer is sent as soon as it is given", async () => {
  const { api } = await answerFirstStatement();

  await waitFor(() =>
    expect(api.listRequests("PUT /quiz/answers")[0].body).toEqual({
      answers: { first: 4 },
    }),
  );
});

test("going back shows the earlier answer", async () => {
  await answerFirstStatement();

  await pressControl("button", "Previous");

  expect(screen.getByRole("radio", { name: "Mostly me" })).toBeChecked();
});

test("it resumes after a restart although no answer reached the server", async () => {
  const { restart } = await answerFirstStatement();

  await restart();
  await pressControl("button", "Continue the quiz");

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("a queued submission says what the result waits for", async () => {
  await answerFirstStatement();

  await pressControl("radio", "Not me at all");
  await pressControl("button", "Finish");

  expect(
    await screen.findByText(/as soon as your answers are sent/),
  ).toBeOnTheScreen();
});

test("the card announces a retake once the quiz has reopened", async () => {
  await renderWithApp(<QuizCard />, {
    routes: {
      "GET /quiz": { ...QUIZ, partnerSubmitted: false },
      "GET /quiz/results": { results: [{ id: "first" }], nextCursor: null },
    },
  });

  expect(await screen.findByText("Ready for a retake")).toBeOnTheScreen();
});

test("the first-time introduction is hidden until the results have loaded", async () => {
  await renderWithApp(QuizScreen, {
    routes: { "GET /quiz": QUIZ, "GET /quiz/results": NO_RESPONSE },
  });

  await screen.findByRole("button", { name: "Start the quiz" });

  expect(screen.queryByText("A map of you two")).not.toBeOnTheScreen();
});
