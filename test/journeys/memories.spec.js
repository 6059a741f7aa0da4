import { uploadVideo } from "@twomorrow/dev/media/uploads";
import {
  checkLoadStates,
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import {
  attachPhotos,
  createMemory,
  listMemoryTitles,
} from "@twomorrow/test/memories";
import { startMemory } from "@twomorrow/test/memoryScreens";

const COVER_INTERVAL_MS = 5000;
const WITH_MOTION = { reducedMotion: "no-preference" };

async function fillExpense(page, { name, amount, payer }) {
  await pressButton(page, "Add expense");
  await page.getByRole("textbox", { name: "What was it for?" }).fill(name);
  await page.getByRole("textbox", { name: "Amount" }).fill(amount);
  await page.getByRole("radio", { name: payer }).click();
}

test("acceptance 9: 80.00 and 20.00 leave 30.00 owed, and settling locks the expenses", async ({
  alex,
  sam,
}) => {
  await startMemory(alex, "The lake");
  await fillExpense(alex.page, {
    name: "Car hire",
    amount: "80.00",
    payer: "You",
  });
  await checkScreen(alex.page, "expense-sheet");
  await pressButton(alex.page, "Save expense");
  await fillExpense(alex.page, {
    name: "Picnic",
    amount: "20,00",
    payer: "Sam",
  });
  await pressButton(alex.page, "Save expense");
  await expect(alex.page.getByText("Sam owes you €30.00")).toBeVisible();
  await pressButton(alex.page, "Save memory");

  await sam.openTab("Memories");
  await expect(sam.page.getByText("You owe Alex €30.00")).toBeVisible();
  await pressButton(sam.page, "To settle");
  await sam.page.getByText("All together").waitFor();
  await checkScreen(sam.page, "unsettled");
  await pressButton(sam.page, "The lake");
  await checkScreen(sam.page, "memory-expenses");
  await pressButton(sam.page, "Mark as settled");
  await pressButton(sam.page, "Settled", { exact: true });

  for (const { page } of [alex, sam]) {
    await expect(page.getByText("All settled", { exact: true })).toBeVisible();
    await expect(page.getByText("Car hire")).toBeVisible();
    await expect(getButton(page, /Car hire|Picnic|Add expense/)).toHaveCount(0);
  }
});

test("a memory is found by search, deleted and restored", async ({
  couple,
  openPhone,
}) => {
  await createMemory(couple.sam, { title: "Café in the rain" });
  await createMemory(couple.sam, { title: "Moving day" });
  const { page, openTab } = await openPhone(couple.alex);
  await openTab("Memories");
  await page.getByText("Moving day").waitFor();
  await pressButton(page, "Search", { exact: true });
  await page
    .getByRole("textbox", { name: "Search your memories" })
    .fill("cafe");
  await expect(page.getByText("Moving day")).toBeHidden();

  await pressButton(page, "Café in the rain");
  await pressButton(page, "Edit memory");
  await pressButton(page, "Delete memory");
  await pressButton(page, "Delete", { exact: true });
  await expect.poll(() => listMemoryTitles(couple.sam)).toEqual(["Moving day"]);
  await pressButton(page, "Clear search");
  await pressButton(page, "Recently deleted", { exact: true });
  const restoreButton = getButton(page, "Restore Café");
  await restoreButton.waitFor();
  await checkScreen(page, "memories-deleted");
  await restoreButton.click();

  await expect.poll(() => listMemoryTitles(couple.sam)).toHaveLength(2);
});

test("the diary cycles a cover through thumbnails only", async ({
  couple,
  openPhone,
}) => {
  const memory = await createMemory(couple.sam);
  const [, second] = await attachPhotos(couple.sam, memory, 2);
  const { page, openTab } = await openPhone(couple.alex, WITH_MOTION);
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  const secondCover = page.locator(`img[src*="${second.mediaKey}/thumbnail"]`);
  await page.clock.install();

  await openTab("Memories");

  await expect(async () => {
    await page.clock.fastForward(COVER_INTERVAL_MS);
    await expect(secondCover).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(requestedUrls.filter((url) => url.includes("/full."))).toEqual([]);
});

test("the film opens at ten items and plays from its title card to its closing card", async ({
  couple,
  openPhone,
}) => {
  const memory = await createMemory(couple.sam, { placeName: "Bracciano" });
  await attachPhotos(couple.sam, memory, 9);
  const { page, openTab } = await openPhone(couple.alex, WITH_MOTION);
  await openTab("Connect");
  await pressButton(page, "Extras");
  await expect(page.getByText("1 more photo or video to go")).toBeVisible();

  const earlierMemory = await createMemory(couple.sam, { date: "2027-03-01" });
  const mediaKey = await uploadVideo(couple.sam, {
    seed: 1,
    durationSeconds: 6,
  });
  await couple.sam.post(`/memories/${earlierMemory.id}/attachments`, {
    mediaKey,
  });
  await pressButton(page, "Play your film");
  await expect(page.getByText("Our story so far")).toBeVisible();
  await page.waitForFunction(
    () => document.querySelector("video")?.currentTime > 0,
  );
  await pressButton(page, "Pause");
  await pressButton(page, "Next");
  await expect(page.getByText("6 March 2027 · Bracciano")).toBeVisible();
  await checkScreen(page, "film");

  const nextButton = getButton(page, "Next");
  while (await nextButton.isVisible()) await nextButton.click();
  await expect(
    page.getByRole("heading", { name: "To be continued" }),
  ).toBeVisible();
  await checkScreen(page, "film-closing");
});

test("the diary shows its loading, failed and offline states, then its memories", async ({
  couple,
  alex,
}) => {
  const memory = await createMemory(couple.sam);

  await checkLoadStates(alex, {
    name: "diary",
    path: "/memories",
    openScreen: () => alex.openTab("Memories"),
  });

  await expect(getButton(alex.page, memory.title)).toBeVisible();
});
