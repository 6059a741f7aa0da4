import { createVideo } from "@twomorrow/dev/media/video";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { attachPhotos, createMemory } from "@twomorrow/test/memories";
import {
  buildPhotoFile,
  openMemory,
  pickFiles,
  startMemory,
} from "@twomorrow/test/memoryScreens";
import { createTrip } from "@twomorrow/test/trips";

const UPLOAD_TIMEOUT_MS = 60_000;

async function getNewestMemory(user) {
  return (await user.get("/memories")).memories[0];
}

async function dragTile(page, source, target) {
  await source.hover();
  // The long press ends in a haptic, which the stand-in logs.
  const dragStart = page.waitForEvent(
    "console",
    (message) => message.text() === "[haptics] selection",
  );
  await page.mouse.down();
  await dragStart;
  const { x, y, width } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + width / 2, { steps: 5 });
  await page.mouse.up();
}

test("acceptance 8: selecting 51 items attaches 50 and shows the limit", async ({
  alex,
}) => {
  const { page, api } = alex;
  const video = {
    name: "clip.webm",
    mimeType: "video/webm",
    buffer: await createVideo({ seed: 1 }),
  };
  const photos = await Promise.all(
    Array.from({ length: 50 }, (_, seed) =>
      buildPhotoFile(seed, { width: 160, height: 120 }),
    ),
  );
  await startMemory(alex, "The wedding");

  await pickFiles(page, [video, ...photos]);

  await expect(page.getByRole("alert")).toContainText(
    "A memory holds up to 50 photos and videos.",
    { timeout: UPLOAD_TIMEOUT_MS },
  );
  await expect(getButton(page, /^(Photo|Video) \d+ of 50/)).toHaveCount(50);
  await pressButton(page, "Save memory");
  await expect
    .poll(
      async () =>
        (await getNewestMemory(api))?.attachments.map(({ kind }) => kind),
      { timeout: UPLOAD_TIMEOUT_MS, intervals: [250] },
    )
    .toEqual(["video", ...Array(49).fill("photo")]);
});

test("a memory written offline survives two restarts and reaches the partner whole", async ({
  couple,
  openPhone,
}) => {
  const alex = await openPhone(couple.alex, { permissions: ["microphone"] });
  const { page } = alex;
  await alex.openTab("Memories");
  await page.getByText("Your diary starts here").waitFor();
  await checkScreen(page, "memories-empty");
  await alex.goOffline();
  await startMemory(alex, "Midnight on the roof");
  await checkScreen(page, "memory-editor-new");
  await page.getByRole("textbox", { name: "The story" }).fill("One blanket.");
  await pickFiles(page, [await buildPhotoFile(1), await buildPhotoFile(2)]);
  await getButton(page, "Photo 2 of 2").waitFor();
  await pressButton(page, "Record a voice note");
  await page.getByText(/^0:0[1-9]/).waitFor();
  await pressButton(page, "Stop recording");
  await getButton(page, "Delete voice note").waitFor();
  await checkScreen(page, "memory-editor-draft");

  await alex.restart();
  await alex.openTab("Memories");
  await pressButton(page, "Your draft");
  await pressButton(page, "Save memory");
  await getButton(page, "Photo 2 of 2, Waiting").waitFor();
  await alex.restart();
  await openMemory(alex, "Midnight on the roof");
  await checkScreen(page, "memory-offline");
  await alex.goOnline();

  await expect
    .poll(() => getNewestMemory(couple.sam))
    .toMatchObject({
      title: "Midnight on the roof",
      text: "One blanket.",
      attachments: [{ kind: "photo" }, { kind: "photo" }],
      voice: { kind: "audio" },
    });
});

test("the editor changes the order, the cover and the trip", async ({
  couple,
  openPhone,
}) => {
  const trip = await createTrip(couple);
  const memory = await createMemory(couple.sam);
  const [first, second, third, fourth] = await attachPhotos(
    couple.sam,
    memory,
    4,
  );
  const alex = await openPhone(couple.alex);
  const { page } = alex;
  const getTile = (position) => getButton(page, `Photo ${position} of`);
  await openMemory(alex, memory.title);
  await pressButton(page, "Edit memory");

  await pressButton(page, "Trip", { exact: true });
  await pressButton(page, trip.title);
  await dragTile(page, getTile(1), getTile(3));
  await getTile(4).click();
  await pressButton(page, "Move earlier");
  await checkScreen(page, "memory-attachment-sheet");
  await pressButton(page, "Make it the cover");
  await pressButton(page, "Save memory");

  await expect
    .poll(() => getNewestMemory(couple.sam))
    .toMatchObject({
      tripId: trip.id,
      coverId: fourth.id,
      attachments: [second, third, fourth, first].map(({ id }) => ({ id })),
    });
  await pressButton(page, trip.title);
  await expect(getButton(page, memory.title)).toBeVisible();
});

test("a memory made at 21:30 in New York is filed under that evening", async ({
  server,
  couple,
  openPhone,
}) => {
  server.clock.setTime("2027-03-15T21:30:00-04:00");
  const alex = await openPhone(couple.alex, { timezoneId: "America/New_York" });

  await startMemory(alex, "Late pizza");
  await pressButton(alex.page, "Save memory");

  await expect(alex.page.getByText("Monday 15 March").last()).toBeVisible();
  await expect
    .poll(() => getNewestMemory(couple.sam))
    .toMatchObject({ date: "2027-03-15" });
});
