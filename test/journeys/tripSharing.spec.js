import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { choosePlace } from "@twomorrow/test/places";
import { createTrip, findStops, ROME } from "@twomorrow/test/trips";
import sharp from "sharp";

const COMPARISON_SIZE = 24;
const MAX_CELL_DIFFERENCE = 20;
const TWENTY_TOWNS =
  "Lisbon,Porto,Madrid,Barcelona,Marseille,Nice,Genoa,Pisa,Florence,Rome,Venice,Ljubljana,Budapest,Vienna,Prague,Berlin,Amsterdam,Brussels,Paris,London";

async function shareCard(page) {
  const download = page.waitForEvent("download");
  await pressButton(page, /^Share$/);
  return (await download).path();
}

function readCells(image) {
  return (
    sharp(image)
      .resize(COMPARISON_SIZE, COMPARISON_SIZE, { fit: "fill" })
      // The outer cells hold the corners, which are rounded on screen only.
      .extract({
        left: 1,
        top: 1,
        width: COMPARISON_SIZE - 2,
        height: COMPARISON_SIZE - 2,
      })
      .removeAlpha()
      .greyscale()
      .raw()
      .toBuffer()
  );
}

/** The largest brightness difference, of 255, between coarse cells of `image` and of `card` on screen. */
async function compareWithCard(image, card) {
  const actualCells = await readCells(image);
  const expectedCells = await readCells(await card.screenshot());
  return Math.max(
    ...actualCells.map((cell, index) => Math.abs(cell - expectedCells[index])),
  );
}

test("acceptance 10: the shared image shows the title, both places and the distance, and no diary text", async ({
  alex,
}) => {
  const { page, api } = alex;
  await alex.openTab("Trips");
  await expect(page.getByText("Where to, you two?")).toBeVisible();
  await checkScreen(page, "trips-empty");
  await pressButton(page, "New trip");
  await page.getByLabel("Title").fill("Our slow week north");
  await pressButton(page, "First day");
  await pressButton(page, /^3 March 2027/);
  await choosePlace(page, "Add a stop", "Rome");
  await choosePlace(page, "Add a stop", "Florence");
  await pressButton(page, "Save trip");
  await pressButton(page, "Lovely");
  const { trips } = await api.get("/trips");
  await api.post("/memories", {
    tripId: trips[0].id,
    date: "2027-03-03",
    title: "The quarrel on the bridge",
    text: "Only for the two of us.",
  });
  await expect(page.getByText("The quarrel on the bridge")).toBeVisible();
  await checkScreen(page, "trip");

  await pressButton(page, "Share card");
  await checkScreen(page, "trip-share");
  const image = await shareCard(page);

  const card = page.getByTestId("share-card");
  await expect(card).toHaveText(
    /^Our slow week north\s+1\s+2\s+Rome\s+Florence\s+Rome\s→ Florence\s+234 km\s+Twomorrow$/,
    { useInnerText: true },
  );
  expect(await compareWithCard(image, card)).toBeLessThan(MAX_CELL_DIFFERENCE);
  // Hiding a line on screen breaks the match, which shows that the image holds that line.
  for (const text of ["Our slow week north", "Rome → Florence", "234 km"]) {
    const line = card.getByText(text);
    await line.evaluate((element) => (element.style.opacity = 0));
    expect(await compareWithCard(image, card), text).toBeGreaterThan(
      MAX_CELL_DIFFERENCE,
    );
    await line.evaluate((element) => (element.style.opacity = 1));
  }
});

test("the card holds one stop, twenty stops under a long title, and the date line", async ({
  couple,
  openPhone,
}) => {
  const trips = {
    "one-stop": { title: "Just Rome", stops: [ROME] },
    "twenty-stops": {
      title:
        "The summer we sold the sofa, bought two rail passes and argued about maps in nine languages, all the way to London",
      stops: await findStops(couple.alex, TWENTY_TOWNS.split(",")),
    },
    "date-line": {
      title: "Tuesday, twice",
      stops: await findStops(couple.alex, ["Auckland", "Suva", "Apia"]),
    },
  };
  for (const trip of Object.values(trips)) await createTrip(couple, trip);
  const { page, openTab } = await openPhone(couple.alex, {
    viewport: { width: 320, height: 1100 },
  });
  await openTab("Trips");

  for (const [name, { title, stops }] of Object.entries(trips)) {
    await pressButton(page, title);
    await pressButton(page, "Share card");
    const card = page.getByTestId("share-card");
    await expect(card).toContainText(
      stops.map(({ placeName }) => placeName).join(" → "),
    );
    await checkScreen(page, `trip-share-${name}`);
    expect(
      await compareWithCard(await shareCard(page), card),
      name,
    ).toBeLessThan(MAX_CELL_DIFFERENCE);
    await pressButton(page, "Back");
    await pressButton(page, "Back");
  }
});
