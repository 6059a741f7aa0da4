import { screen } from "@testing-library/react-native";
import PhotoCalendarScreen from "#app/photos/PhotoCalendarScreen";
import { MoodOptInRow } from "#components/QuestionSettings/MoodOptInRow";
import { createErrorResponse } from "./support/apiStub";
import { renderWithApp } from "./support/render";

async function renderWithFailure(subject, route) {
  await renderWithApp(subject, {
    routes: { [route]: createErrorResponse(400, {}) },
  });
  await screen.findByRole("button", { name: "Retry" });
}

test("a photo month that failed to load shows no empty grid", async () => {
  await renderWithFailure(PhotoCalendarScreen, "GET /photos");

  expect(screen.queryByText("Mon", { includeHiddenElements: true })).toBeNull();
});

test("a mood consent that failed to load is not shown as off", async () => {
  await renderWithFailure(<MoodOptInRow />, "GET /preferences");

  expect(screen.queryByRole("switch")).toBeNull();
});
