import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";

function getCheckbox({ page }, name) {
  return page.getByRole("checkbox", { name, exact: true });
}

async function addTodo(phone, text) {
  await phone.page.getByLabel("New to-do").fill(text);
  await pressButton(phone.page, "Add to-do");
  await expect(getCheckbox(phone, text)).toBeVisible();
}

async function renameTodo(phone, text, newText) {
  await pressButton(phone.page, `Edit ${text}`);
  await phone.page.getByLabel("What needs doing?").fill(newText);
  await pressButton(phone.page, "Save to-do");
}

async function deleteTodo(phone, text) {
  await pressButton(phone.page, `Edit ${text}`);
  await pressButton(phone.page, "Delete to-do");
}

/** A done to-do is written with "✓ " before its text. */
function expectTodos({ page }, expectedTodos) {
  const readTodos = () =>
    page
      .getByRole("checkbox")
      .evaluateAll((boxes) =>
        boxes.map(
          (box) => (box.ariaChecked === "true" ? "✓ " : "") + box.ariaLabel,
        ),
      );
  return expect.poll(readTodos).toEqual(expectedTodos);
}

test("a to-do is added, assigned, ticked, deleted and restored live", async ({
  alex,
  sam,
}) => {
  await alex.openTab("Us");
  await sam.openTab("Us");
  await expect(alex.page.getByText("One list for you both")).toBeVisible();
  await checkScreen(alex.page, "todos-empty");

  await addTodo(alex, "Milk");
  await pressButton(sam.page, "Edit Milk");
  await sam.page.getByRole("radio", { name: "You", exact: true }).click();
  await checkScreen(sam.page, "todo-editor");
  await pressButton(sam.page, "Save to-do");
  await expect(alex.page.getByLabel("Edit Milk (Sam)")).toBeVisible();

  await getCheckbox(sam, "Milk").click();
  await pressButton(alex.page, "Delete Milk");
  await expectTodos(sam, []);

  await alex.page.getByText("Undo").click();
  await expectTodos(sam, ["✓ Milk"]);
});

test("both edit the list offline, restart, reconnect and agree", async ({
  couple,
  openPhone,
}) => {
  for (const text of ["Stamps", "Bread", "Milk"])
    await couple.alex.post("/todos", { text });
  const alex = await openPhone(couple.alex);
  const sam = await openPhone(couple.sam);
  for (const phone of [alex, sam]) {
    await phone.openTab("Us");
    await phone.waitUntilStored("Stamps");
    await phone.goOffline();
  }

  await renameTodo(alex, "Milk", "Oat milk");
  await renameTodo(alex, "Bread", "Rye");
  await deleteTodo(alex, "Stamps");
  await addTodo(alex, "Candles");
  await getCheckbox(sam, "Milk").click();
  await getCheckbox(sam, "Stamps").click();
  await renameTodo(sam, "Bread", "Sourdough");
  for (const phone of [alex, sam]) {
    await phone.restart();
    await phone.openTab("Us");
  }
  await expectTodos(alex, ["Candles", "Oat milk", "Rye"]);
  await expectTodos(sam, ["Sourdough", "✓ Stamps", "✓ Milk"]);
  await checkScreen(sam.page, "todos-offline");

  await sam.goOnline();
  await alex.goOnline();

  await expectTodos(alex, ["Candles", "Sourdough", "✓ Oat milk"]);
  await expectTodos(sam, ["Candles", "Sourdough", "✓ Oat milk"]);
});
