import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";

test("a countdown is set on a small phone, with days wide enough for a thumb", async ({
  couple,
  openPhone,
}) => {
  const { page } = await openPhone(couple.alex, {
    viewport: { width: 320, height: 640 },
  });
  await pressButton(page, "Start a countdown");
  await checkScreen(page, "countdown");

  await pressButton(page, /^Day/);
  await checkScreen(page, "countdown-day");
  const day = getButton(page, "22 March 2027");
  expect((await day.boundingBox()).width).toBeGreaterThanOrEqual(44);
  await day.click();
  await pressButton(page, "Save countdown");

  await expect(page.getByText("12 days until you meet")).toBeVisible();
});
