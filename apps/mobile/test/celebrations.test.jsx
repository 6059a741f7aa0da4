import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Celebration } from "#components/ui/Celebration";
import { Sheet } from "#components/ui/Sheet";
import { TextField } from "#components/ui/TextField";
import { NO_RESPONSE } from "./support/apiStub";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";
import { renderToday, UNLOCKED_FIELDS } from "./support/today";

function DismissibleCelebration({ title }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Celebration
      visible={isVisible}
      title={title}
      onClose={() => setIsVisible(false)}
    />
  );
}

describe("a celebration", () => {
  test("waits while a sheet is open", async () => {
    await renderWithApp(
      <>
        <Sheet visible title="Edit" onClose={jest.fn()} />
        <Celebration visible title="Seven days" />
      </>,
    );

    expect(screen.queryByText("Seven days")).toBeNull();
  });

  test("waits until a text field loses focus", async () => {
    await renderWithApp(
      <>
        <TextField label="Story" />
        <Celebration visible title="Seven days" />
      </>,
    );
    const field = screen.getByLabelText("Story", {
      includeHiddenElements: true,
    });

    fireEvent(field, "focus");
    expect(screen.queryByText("Seven days")).toBeNull();

    fireEvent(field, "blur");
    expect(screen.getByText("Seven days")).toBeOnTheScreen();
  });

  test("waits until an earlier one is dismissed", async () => {
    await renderWithApp(
      <>
        <DismissibleCelebration title="First" />
        <DismissibleCelebration title="Second" />
      </>,
    );
    expect(
      screen.queryByText("Second", { includeHiddenElements: true }),
    ).toBeNull();

    await pressButton("Lovely");

    expect(screen.getByText("Second")).toBeOnTheScreen();
  });
});

describe("unseen streak stickers", () => {
  const CARD_NAME = /A new sticker/;

  beforeEach(async () => {
    const stickers = ["streak_7", "streak_30"].map((code) => ({
      code,
      earnedOn: "2027-01-15",
      seen: false,
    }));
    await renderToday(UNLOCKED_FIELDS, {
      routes: {
        "GET /stickers": { stickers },
        "PUT /stickers/streak_7/seen": NO_RESPONSE,
      },
    });
  });

  test("are offered on Today without a celebration", async () => {
    await screen.findByRole("button", { name: CARD_NAME });

    expect(screen.queryByText("First spark")).toBeNull();
  });

  test("open in turn, even with no reply from the server", async () => {
    await pressButton(CARD_NAME);
    expect(screen.getByText("First spark")).toBeOnTheScreen();
    await pressButton("Lovely");

    await pressButton(CARD_NAME);

    expect(screen.getByText("Full moon")).toBeOnTheScreen();
  });
});
