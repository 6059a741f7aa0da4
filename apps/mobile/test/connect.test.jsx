import { fireEvent, screen } from "@testing-library/react-native";
import ConnectScreen from "#app/connect/ConnectScreen";
import { CapsulesCard } from "#components/Capsules/CapsulesCard";
import { NO_RESPONSE, createErrorResponse } from "./support/apiStub";
import { renderWithApp } from "./support/render";

const ROUND = {
  id: "cow",
  prompt: "mooed at a cow.",
  state: "open",
  myResponse: null,
  partnerResponded: true,
  partnerResponse: null,
};

describe("a round", () => {
  test("a tap that cannot be sent says so and is not shown as made", async () => {
    await renderWithApp(ConnectScreen, {
      routes: {
        "GET /rounds/current": ROUND,
        "PUT /rounds/cow/response": NO_RESPONSE,
      },
    });

    fireEvent.press(await screen.findByRole("radio", { name: "I have" }));

    expect(await screen.findByText(/needs network/i)).toBeOnTheScreen();
    expect(
      await screen.findByRole("radio", { name: "I have", checked: false }),
    ).toBeOnTheScreen();
  });

  test("skipping shows the next prompt", async () => {
    const { api } = await renderWithApp(ConnectScreen, {
      routes: { "GET /rounds/current": ROUND, "POST /rounds/cow/skip": {} },
    });
    const skipButton = await screen.findByRole("button", { name: "Skip" });
    api.routes["GET /rounds/current"] = {
      ...ROUND,
      id: "goose",
      prompt: "been chased by a goose.",
    };

    fireEvent.press(skipButton);

    expect(
      await screen.findByText("…been chased by a goose."),
    ).toBeOnTheScreen();
  });
});

test("capsules that failed to load are not shown as an empty list", async () => {
  await renderWithApp(<CapsulesCard />, {
    routes: { "GET /capsules": createErrorResponse(400, {}) },
  });

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Seal a letter/)).toBeNull();
});
