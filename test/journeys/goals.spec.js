import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";

test("both partners save towards a goal and reach it", async ({
  couple,
  alex,
}) => {
  const { page } = alex;

  const getVisibleText = (text) =>
    page.getByText(text).filter({ visible: true });
  await alex.openTab("Us");
  await alex.openTab("Savings");
  await expect(page.getByText("Save up together")).toBeVisible();
  await checkScreen(page, "goals-empty");

  await pressButton(page, "New goal");
  await page
    .getByLabel("What are you saving for?")
    .fill("A sofa that fits us both");
  await page.getByLabel("Target").fill("1200");
  await checkScreen(page, "goal-editor");
  await pressButton(page, "Save goal");
  await expect(getVisibleText("€1,200.00 to go")).toBeVisible();

  const { goals } = await couple.sam.get("/goals");
  await couple.sam.post(`/goals/${goals[0].id}/deposits`, {
    cents: 75_000,
    note: "Sold the old one",
  });
  await expect(getVisibleText("€450.00 to go")).toBeVisible();
  await checkScreen(page, "goals");

  // The Us tab comes back on the segment that it was left on.
  await alex.openTab("Today");
  await alex.openTab("Us");
  await pressButton(page, "A sofa that fits us both");
  await pressButton(page, "Take out");
  await page.getByLabel("Amount").fill("12,40");
  await checkScreen(page, "deposit-editor");
  await pressButton(page, "Save withdrawal");
  await expect(getVisibleText("€462.40 to go")).toBeVisible();
  await checkScreen(page, "goal");

  await pressButton(page, "Add money");
  await page.getByLabel("Amount").fill("462.40");
  await pressButton(page, "Save deposit");
  await expect(page.getByText("You did it together")).toBeVisible();
  await checkScreen(page, "goal-reached");
  await pressButton(page, "Lovely");
  await expect(page.getByText("You did it together")).toBeHidden();
});
