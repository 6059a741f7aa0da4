import { HOUR_MS } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { completeOnboarding } from "@twomorrow/test/onboarding";
import { createUser } from "@twomorrow/test/server";

function getTodayTab(page) {
  return page.getByRole("tab", { name: "Today", selected: true });
}

test("acceptance 2: entering the code within 48 hours lands both on the same question", async ({
  server,
  openPhone,
}) => {
  const [alexPage, samPage] = await Promise.all(
    ["Alex", "Sam"].map(async (name) => {
      const { page } = await openPhone();
      await completeOnboarding(page, server, name);
      return page;
    }),
  );
  const code = await alexPage
    .getByRole("heading", { name: "Your code is" })
    .innerText();
  server.clock.advanceBy(47 * HOUR_MS);
  // A socket event can cancel the first request, which then has no body.
  const todayRequest = samPage.waitForEvent(
    "requestfinished",
    (request) => request.url() === `${server.url}/today`,
  );

  await samPage.getByRole("tab", { name: "Enter theirs" }).click();
  await samPage.getByLabel("Your partner’s code").fill(code.toLowerCase());
  await pressButton(samPage, "Pair up");

  await expect(alexPage.getByText("You and Sam are paired")).toBeVisible();
  const todayResponse = await (await todayRequest).response();
  const { question } = await todayResponse.json();
  for (const page of [alexPage, samPage]) {
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getTodayTab(page)).toBeVisible();
    await expect(page.getByText(question.text)).toBeVisible();
  }
});

test("an invite link opened before sign-in fills in the code and asks first", async ({
  server,
  openPhone,
}) => {
  const alex = await createUser(server);
  const { code } = await alex.post("/couple/invite");
  const { page } = await openPhone(null, { query: { invite: code } });

  await completeOnboarding(page, server, "Sam");

  await expect(page.getByText(`Join with code ${code}?`)).toBeVisible();
  await checkScreen(page, "invite-confirmation");
  await pressButton(page, "Not now");
  await expect(page.getByLabel("Your partner’s code")).toHaveValue(code);
  await checkScreen(page, "pairing-join");
  expect(await alex.get("/me")).toMatchObject({ couple: null });

  await pressButton(page, "Pair up");
  await expect(getTodayTab(page)).toBeVisible();
});
