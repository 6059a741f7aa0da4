import {
  checkLoadStates,
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";

test("a screen that failed to load recovers by itself once the network is back", async ({
  alex,
}) => {
  await alex.openTab("Connect");

  await checkLoadStates(alex, {
    name: "round-history",
    path: "/rounds",
    openScreen: () => pressButton(alex.page, "Past rounds"),
  });

  await expect(alex.page.getByText("Nothing revealed yet")).toBeVisible();
  await checkScreen(alex.page, "round-history-empty");
});
