import { uploadVideo } from "@twomorrow/dev/media/uploads";
import { checkScreen, expect, test } from "@twomorrow/test/journey";
import {
  attachPhotos,
  createMemory,
  listMemoryTitles,
} from "@twomorrow/test/memories";
import { startMemory } from "@twomorrow/test/memoryScreens";

async function fillExpense(page, { name, amount, payer }) {
  await page.getByRole("button", { name: "Add expense" }).click();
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
  await alex.page.getByRole("button", { name: "Save expense" }).click();
  await fillExpense(alex.page, {
    name: "Picnic",
    amount: "20,00",
    payer: "Sam",
  });
  await alex.page.getByRole("button", { name: "Save expense" }).click();
  await expect(alex.page.getByText("Sam owes you €30.00")).toBeVisible();
  await alex.page.getByRole("button", { name: "Save memory" }).click();

  await sam.openTab("Memories");
  await expect(sam.page.getByText("You owe Alex €30.00")).toBeVisible();
  await sam.page.getByRole("button", { name: "To settle" }).click();
  await sam.page.getByText("All together").waitFor();
  await checkScreen(sam.page, "unsettled");
  await sam.page.getByRole("button", { name: "The lake" }).click();
  await checkScreen(sam.page, "memory-expenses");
  await sam.page.getByRole("button", { name: "Mark as settled" }).click();
  await sam.page.getByRole("button", { name: "Settled", exact: true }).click();

  for (const { page } of [alex, sam]) {
    await expect(page.getByText("All settled", { exact: true })).toBeVisible();
    await expect(page.getByText("Car hire")).toBeVisible();
    await expect(
      page.getByRole("button", { name: /Car hire|Picnic|Add expense/ }),
    ).toHaveCount(0);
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
  await page.getByRole("button", { name: "Search", exact: true }).click();
  await page
    .getByRole("textbox", { name: "Search your memories" })
    .fill("cafe");
  await expect(page.getByText("Moving day")).toBeHidden();

  await page.getByRole("button", { name: "Café in the rain" }).click();
  await page.getByRole("button", { name: "Delete memory" }).click();
  await expect.poll(() => listMemoryTitles(couple.sam)).toEqual(["Moving day"]);
  await page.getByRole("button", { name: "Clear search" }).click();
  await page
    .getByRole("button", { name: "Recently deleted", exact: true })
    .click();
  const restoreButton = page.getByRole("button", { name: "Restore Café" });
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
  const { page, openTab } = await openPhone(couple.alex, {
    reducedMotion: "no-preference",
  });
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await openTab("Memories");

  await expect(
    page.locator(`img[src*="${second.mediaKey}/thumbnail"]`),
  ).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes("/full."))).toEqual([]);
});

test("the film opens at ten items and plays from its title card to its closing card", async ({
  couple,
  openPhone,
}) => {
  const memory = await createMemory(couple.sam, { placeName: "Bracciano" });
  await attachPhotos(couple.sam, memory, 9);
  const { page, openTab } = await openPhone(couple.alex);
  await openTab("Connect");
  await page.getByRole("button", { name: "Extras" }).click();
  await expect(page.getByText("1 more photo or video to go")).toBeVisible();

  const mediaKey = await uploadVideo(couple.sam, {
    seed: 1,
    durationSeconds: 6,
  });
  await couple.sam.post(`/memories/${memory.id}/attachments`, { mediaKey });
  await page.getByRole("button", { name: "Play your film" }).click();
  await expect(page.getByText("Our story so far")).toBeVisible();
  await expect(page.getByText("6 March 2027 · Bracciano")).toBeVisible();
  await page.waitForFunction(
    () => document.querySelector("video")?.currentTime > 0,
  );
  await page.getByRole("button", { name: "Pause" }).click();
  await checkScreen(page, "film");

  const nextButton = page.getByRole("button", { name: "Next", exact: true });
  while (await nextButton.isVisible()) await nextButton.click();
  await expect(
    page.getByRole("heading", { name: "To be continued" }),
  ).toBeVisible();
  await checkScreen(page, "film-closing");
});
