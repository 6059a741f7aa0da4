import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { NewQuestionCard } from "#components/OwnQuestions/NewQuestionCard";
import { createErrorResponse } from "./support/apiStub";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";

jest.useFakeTimers();

const ROUTE = "POST /questions";

async function saveQuestion(response) {
  const app = await renderWithApp(<NewQuestionCard />, {
    routes: { [ROUTE]: response },
  });
  fireEvent.changeText(screen.getByLabelText("Your question"), "Which song?");
  await pressButton("Save for a coming day");
  await waitFor(() => expect(app.api.listRequests(ROUTE)).toHaveLength(1));
  return app;
}

test("a question that still awaited its response is not restored as a draft", async () => {
  const { restart } = await saveQuestion(new Promise(() => {}));

  await restart();

  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
});

test("a refused question is restored as a draft", async () => {
  const { restart } = await saveQuestion(createErrorResponse(409));
  await screen.findByText("That didn’t work.");

  await restart();

  expect(screen.getByLabelText("Your question")).toHaveDisplayValue(
    "Which song?",
  );
});
