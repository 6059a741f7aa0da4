import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TodosPane } from "#components/Todos/TodosPane";
import { NO_RESPONSE } from "./support/apiStub";
import { PARTNER } from "./support/fixtures";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";

// FlatList renders further batches on a timer, which must not fire outside act().
jest.useFakeTimers();

const MILK = {
  id: "milk",
  text: "Milk",
  assignee: null,
  done: false,
  doneAt: null,
  createdAt: "2027-01-10T09:00:00.000Z",
};

async function renderTodos() {
  const app = await renderWithApp(<TodosPane />, {
    routes: {
      "GET /todos": { todos: [MILK], nextCursor: null },
      "POST /todos": NO_RESPONSE,
      "PATCH /todos/milk": NO_RESPONSE,
      "DELETE /todos/milk": NO_RESPONSE,
    },
  });
  await screen.findByText("Milk");
  return app;
}

function typeNewTodo(text) {
  fireEvent.changeText(screen.getByLabelText("New to-do"), text);
  return screen.findByDisplayValue(text);
}

test("a new to-do shows before the server replies, and the field empties", async () => {
  await renderTodos();

  await typeNewTodo("Eggs");
  await pressButton("Add to-do");

  expect(
    await screen.findByRole("checkbox", { name: "Eggs" }),
  ).not.toBeChecked();
  await waitFor(() =>
    expect(screen.getByLabelText("New to-do")).toHaveDisplayValue(""),
  );
});

test("text over the limit gets a message and stays in the field", async () => {
  await renderTodos();
  const text = "a".repeat(301);

  await typeNewTodo(text);
  await pressButton("Add to-do");

  expect(await screen.findByText(/300 characters or fewer/)).toBeOnTheScreen();
  expect(screen.getByLabelText("New to-do")).toHaveDisplayValue(text);
});

test("a tick whose request timed out survives a stale list", async () => {
  const { api, emitEvent } = await renderTodos();
  fireEvent.press(screen.getByRole("checkbox", { name: "Milk" }));
  await waitFor(() =>
    expect(api.listRequests("PATCH /todos/milk")).toHaveLength(1),
  );

  api.routes["GET /todos"].todos.push({ ...MILK, id: "eggs", text: "Eggs" });
  await emitEvent({ type: "changed", resources: ["todos"] });
  await screen.findByText("Eggs");

  expect(screen.getByRole("checkbox", { name: "Milk" })).toBeChecked();
});

test("the editor sends only the field that changed", async () => {
  const { api } = await renderTodos();

  await pressButton("Edit Milk");
  fireEvent.press(await screen.findByRole("radio", { name: "Sam" }));
  await screen.findByRole("radio", { name: "Sam", checked: true });
  await pressButton("Save to-do");

  await waitFor(() =>
    expect(api.listRequests("PATCH /todos/milk")[0].body).toEqual({
      assignee: PARTNER.id,
    }),
  );
});

test("an unsaved rename survives a restart", async () => {
  const { restart } = await renderTodos();
  await pressButton("Edit Milk");
  fireEvent.changeText(screen.getByLabelText("What needs doing?"), "Oat m");

  await restart();
  await pressButton("Edit Milk");

  expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue(
    "Oat m",
  );
});

test("undo restores a to-do while offline", async () => {
  const { setOnline } = await renderTodos();
  await setOnline(false);
  await pressButton("Edit Milk");
  await pressButton("Delete to-do");
  await screen.findByText("One list for you both");

  fireEvent.press(await screen.findByText("Undo"));

  expect(
    await screen.findByRole("checkbox", { name: "Milk" }),
  ).toBeOnTheScreen();
});
