import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";

test("a wish made offline reaches the partner, who fulfils it", async ({
  alex,
  sam,
}) => {
  for (const phone of [alex, sam]) {
    await phone.openTab("Us");
    await phone.openTab("Wishlists");
  }
  await sam.page.getByRole("radio", { name: "Alex’s" }).click();
  const { page } = alex;
  await expect(page.getByText("Drop a hint")).toBeVisible();
  await checkScreen(page, "wishes-empty");

  await alex.goOffline();
  await pressButton(page, "New wish");
  await page.getByRole("textbox", { name: "Wish" }).fill("The green scarf");
  await page.getByRole("textbox", { name: "Note" }).fill("Moss, not mint.");
  await page.getByRole("textbox", { name: "Link" }).fill("shop.example/x");
  await checkScreen(page, "wish-editor");
  await pressButton(page, "Save wish");
  await expect(page.getByRole("link", { name: "shop.example" })).toBeVisible();
  await alex.api.post("/wishes", {
    title: "A whole Sunday with no plans, no phones and a very long breakfast",
    url: "https://www.breakfast.example",
  });
  await alex.goOnline();
  await sam.page.getByRole("checkbox", { name: "The green scarf" }).click();

  await expect(
    page.getByRole("checkbox", { name: "The green scarf" }),
  ).toBeChecked();
  await checkScreen(page, "wishes");
});
