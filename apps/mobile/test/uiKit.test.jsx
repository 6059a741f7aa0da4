import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { DateField } from "#components/ui/DateField";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { TextField } from "#components/ui/TextField";
import { TimeField } from "#components/ui/TimeField";
import { useApiQuery } from "#hooks/useApiQuery";
import { confirmAction } from "#utils/confirm";
import { showUndoToast } from "#utils/toasts";
import { createErrorResponse } from "./support/apiStub";
import { renderWithApp } from "./support/render";

function getButton(name) {
  return screen.queryByLabelText(name) ?? screen.getByText(name);
}

function pressButtons(...names) {
  names.forEach((name) => fireEvent.press(getButton(name)));
}

function requestConfirmation() {
  let result;
  act(() => {
    result = confirmAction({ title: "Delete it?", confirmLabel: "Delete" });
  });
  return result;
}

describe("DateField", () => {
  test("reaches a distant date by year and month", async () => {
    const onChange = jest.fn();
    await renderWithApp(
      <DateField
        label="Born"
        min="1995-01-01"
        max="1997-12-31"
        onChange={onChange}
        startWithYear
      />,
    );

    pressButtons("Born", "1996", "February 1996", "29 February 1996");

    expect(onChange).toHaveBeenCalledWith("1996-02-29");
  });

  test("opens at a future minimum and disables the days before it", async () => {
    await renderWithApp(<DateField label="Opens" min="2030-06-15" />);

    pressButtons("Opens");

    expect(getButton("14 June 2030")).toBeDisabled();
    expect(getButton("15 June 2030")).toBeEnabled();
    expect(getButton("Previous month")).toBeDisabled();
  });

  test("clears to null", async () => {
    const onChange = jest.fn();
    await renderWithApp(
      <DateField
        label="End"
        value="2027-05-09"
        onChange={onChange}
        clearable
      />,
    );

    pressButtons("Clear End");

    expect(onChange).toHaveBeenCalledWith(null);
  });
});

test("TimeField changes the hour and keeps the minute", async () => {
  const onChange = jest.fn();
  await renderWithApp(
    <TimeField label="Starts" value="19:07" onChange={onChange} />,
  );

  pressButtons("Starts, 19:07");
  fireEvent(screen.getByLabelText("Hour"), "valueChange", "08");
  pressButtons("Done");

  expect(onChange).toHaveBeenCalledWith("08:07");
});

test("TextField counts text past its limit without truncating it", async () => {
  await renderWithApp(<TextField label="Note" value="abcdef" limit={5} />);

  expect(screen.getByText("6 / 5")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).not.toHaveProp("maxLength");
});

describe("confirmAction", () => {
  test.each([
    ["Delete", true],
    ["Cancel", false],
  ])("pressing %s resolves to %s", async (buttonName, expected) => {
    await renderWithApp(<Text>Screen</Text>);
    const result = requestConfirmation();

    pressButtons(buttonName);

    await expect(result).resolves.toBe(expected);
  });

  test("is presented from inside an open sheet", async () => {
    await renderWithApp(<Sheet visible title="Edit" onClose={jest.fn()} />);

    requestConfirmation();

    expect(screen.getByLabelText("Edit")).toContainElement(
      screen.getByText("Delete it?"),
    );
    pressButtons("Cancel");
  });

  test("opens no second modal above a sheet", async () => {
    await renderWithApp(<Sheet visible title="Edit" onClose={jest.fn()} />);

    requestConfirmation();

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    pressButtons("Cancel");
  });

  test("is cancelled by the back button, which leaves its sheet open", async () => {
    const onClose = jest.fn();
    await renderWithApp(<Sheet visible title="Edit" onClose={onClose} />);
    const result = requestConfirmation();

    fireEvent(screen.getByLabelText("Edit"), "requestClose");

    await expect(result).resolves.toBe(false);
    expect(onClose).not.toHaveBeenCalled();
  });
});

test("Undo on a toast calls its handler", async () => {
  const onUndo = jest.fn();
  await renderWithApp(<Text>Screen</Text>);
  act(() => showUndoToast("Deleted.", onUndo));

  fireEvent.press(await screen.findByText("Undo"));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

describe("QueryBoundary", () => {
  const FAILURE = createErrorResponse(404, { message: "It isn’t here." });

  function Note() {
    const query = useApiQuery({ queryKey: ["note"], url: "/note" });
    return (
      <QueryBoundary query={query}>
        {({ text }) => <Text>{query.isError ? `${text} (stale)` : text}</Text>}
      </QueryBoundary>
    );
  }

  test("loads again on Retry", async () => {
    const { api } = await renderWithApp(<Note />, {
      routes: { "GET /note": FAILURE },
    });
    await screen.findByText("It isn’t here.");
    api.routes["GET /note"] = { text: "Hello" };

    pressButtons("Retry");

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
  });

  test("keeps its content when a refetch fails", async () => {
    const { api, emitEvent } = await renderWithApp(<Note />, {
      routes: { "GET /note": { text: "Hello" } },
    });
    await screen.findByText("Hello");
    api.routes["GET /note"] = FAILURE;

    await emitEvent({ type: "changed", resources: ["note"] });

    expect(await screen.findByText("Hello (stale)")).toBeOnTheScreen();
  });
});
