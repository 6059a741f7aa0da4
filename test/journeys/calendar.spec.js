import { text as readText } from "node:stream/consumers";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";

const APPLE_FILE = `${import.meta.dirname}/../../apps/server/test/fixtures/apple.ics`;

async function openCalendar(phone) {
  await phone.openTab("Us");
  await phone.openTab("Calendar");
}

async function pickHour(page, fieldName, hour) {
  await pressButton(page, fieldName);
  await page.getByLabel("Hour", { exact: true }).selectOption(hour);
  await pressButton(page, "Done");
}

test("a routine made offline shows at once and reaches the partner", async ({
  alex,
  sam,
}) => {
  const { page } = alex;
  await openCalendar(sam);
  await pressButton(sam.page, "Show the agenda");
  await expect(sam.page.getByText("Wide open")).toBeVisible();
  await checkScreen(sam.page, "calendar-empty");
  await openCalendar(alex);
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await alex.goOffline();

  await pressButton(page, "Add an event");
  await page.getByLabel("Title").fill("Choir");
  await page.getByRole("radio", { name: "Mine" }).click();
  await pickHour(page, "End time", "18");
  await pressButton(page, "Save event");
  await expect(
    page.getByText("The end can’t be before the start."),
  ).toBeVisible();
  await checkScreen(page, "event-editor");
  await pickHour(page, "End time", "21");
  await page.getByRole("radio", { name: "Weekly" }).click();
  await pressButton(page, "Repeat less often");
  await page.getByRole("checkbox", { name: "Fri" }).click();
  await checkScreen(page, "routine-editor");
  await pressButton(page, "Save event");

  await expect(getButton(page, "Choir, 19:00–21:00, Mine")).toBeVisible();
  await expect(getButton(page, "26 March 2027, 1 event")).toBeVisible();
  await alex.goOnline();
  await expect(getButton(sam.page, "Choir, 19:00–21:00, Alex’s")).toHaveCount(
    8,
  );
});

test("one occurrence of a routine is moved and another skipped", async ({
  couple,
  openPhone,
}) => {
  await couple.sam.patch("/me", { name: "Maximiliana Featherstonehaugh" });
  await couple.sam.post("/events", {
    title: "Conference on the restoration of historic glasshouses",
    ownerId: couple.sam.id,
    start: "2027-03-10",
    end: "2027-03-12",
  });
  await couple.alex.post("/events", {
    title: "Swim",
    ownerId: couple.alex.id,
    start: "2027-03-10T07:00",
    end: "2027-03-10T08:00",
  });
  await couple.sam.post("/events", {
    title: "Date night",
    note: "Phones in the drawer.",
    start: "2027-03-03T19:00",
    end: "2027-03-03T22:00",
    rrule: "FREQ=WEEKLY",
  });
  const phone = await openPhone(couple.alex);
  const { page } = phone;
  await openCalendar(phone);

  await pressButton(page, "Date night");
  await checkScreen(page, "occurrence");
  await pressButton(page, "Change only this one");
  await pickHour(page, "Start time", "20");
  await pressButton(page, "Save event");
  await expect(getButton(page, "Date night")).toHaveAccessibleName(
    "Date night, 20:00–23:00, Ours",
  );
  await checkScreen(page, "calendar-month");

  await pressButton(page, "17 March 2027");
  await pressButton(page, "Date night");
  await pressButton(page, "Skip this one");
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await pressButton(page, "Show the agenda");
  await checkScreen(page, "calendar-agenda");

  const { occurrences } = await couple.sam.get(
    "/events?from=2027-03-01&to=2027-03-25",
  );
  expect(
    occurrences
      .filter(({ title }) => title === "Date night")
      .map(({ start }) => start),
  ).toEqual([
    "2027-03-03T18:00:00.000Z",
    "2027-03-10T19:00:00.000Z",
    "2027-03-24T18:00:00.000Z",
  ]);
});

test("an .ics file comes in as Busy and is exported that way", async ({
  alex,
}) => {
  const { page } = alex;
  await openCalendar(alex);
  await pressButton(page, "Import and export");

  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose an .ics file");
  await (await fileChooser).setFiles(APPLE_FILE);
  await expect(page.getByText("3 events added")).toBeVisible();
  await expect(page.getByText("Renew passport")).toBeVisible();
  await checkScreen(page, "calendar-import");

  const download = page.waitForEvent("download");
  await pressButton(page, "Export the calendar");
  const file = await readText(await (await download).createReadStream());
  expect(file.match(/^SUMMARY:.*/gm)).toEqual(Array(3).fill("SUMMARY:Busy"));
});

test("another idea for a free evening goes on the calendar in one tap", async ({
  couple,
  openPhone,
}) => {
  await couple.sam.post("/events", {
    title: "Work",
    ownerId: couple.sam.id,
    start: "2027-03-10T08:00",
    end: "2027-03-10T20:00",
    rrule: "FREQ=DAILY",
  });
  const { gaps } = await couple.alex.get("/ideas");
  const [firstIdea, secondIdea] = gaps[0].ideas;
  const phone = await openPhone(couple.alex);
  const { page } = phone;
  await phone.openTab("Us");
  await phone.openTab("Ideas");

  const ideaTitle = page.getByRole("heading", { level: 2 }).first();
  await expect(ideaTitle).toHaveText(firstIdea.title);
  await checkScreen(page, "ideas");
  await getButton(page, "Another").first().click();
  await expect(ideaTitle).toHaveText(secondIdea.title);
  await getButton(page, "Plan it").first().click();

  await phone.openTab("Calendar");
  await expect(getButton(page, `${secondIdea.title}, 20:00`)).toBeVisible();
});

test("an idea for partners apart shows both clocks", async ({
  couple,
  openPhone,
}) => {
  await couple.sam.patch("/me", { tz: "Pacific/Auckland" });
  const phone = await openPhone(couple.alex);
  const { page } = phone;

  await phone.openTab("Us");
  await phone.openTab("Ideas");

  // Wednesday evening in Rome is Thursday morning in Auckland.
  await expect(page.getByText(/for you$/).first()).toHaveText(/^20:00–/);
  await expect(page.getByText(/for Sam$/).first()).toHaveText(/^Thu 08:00–/);
  await checkScreen(page, "ideas-apart");
});
