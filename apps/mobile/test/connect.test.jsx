import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { STICKERS } from "@twomorrow/rules";
import ConnectScreen from "#app/connect/ConnectScreen";
import { CapsulesCard } from "#components/Capsules/CapsulesCard";
import { StickerCelebration } from "#components/Stickers/StickerCelebration";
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

test("unseen stickers are celebrated in turn, even with no reply from the server", async () => {
  const stickers = STICKERS.map(({ code }) => ({
    code,
    earnedOn: "2027-01-15",
    seen: code === "streak_7",
  }));
  await renderWithApp(<StickerCelebration />, {
    routes: {
      "GET /stickers": { stickers },
      ...Object.fromEntries(
        stickers.map(({ code }) => [`PUT /stickers/${code}/seen`, NO_RESPONSE]),
      ),
    },
  });

  for (const name of ["Full moon", "Golden hour", "Up and away", "Keepsakes"]) {
    await screen.findByRole("heading", { name });
    fireEvent.press(screen.getByRole("button", { name: "Lovely" }));
  }

  await waitFor(() => expect(screen.queryByRole("heading")).toBeNull());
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
