import { uploadAudio, uploadPicture, uploadVideo } from "../media/uploads.js";
import { DEMO_MEMORIES } from "./memories.js";

async function findTripId(client, title) {
  const { trips } = await client.get("/trips");
  return trips.find((trip) => trip.title === title)?.id;
}

async function addMedia(author, path, { daysAgo, scenes = [], hasVideo }) {
  for (const [index, scene] of scenes.entries()) {
    const upload = hasVideo && index === 1 ? uploadVideo : uploadPicture;
    const mediaKey = await upload(author, { seed: daysAgo * 7 + index, scene });
    await author.post(`${path}/attachments`, { mediaKey });
  }
}

async function addExpenses(partners, path, { expenses = [], isSettled }) {
  for (const [payerName, name, amountCents] of expenses) {
    const payer = partners[payerName];
    const expense = { name, amountCents, currency: "EUR", payerId: payer.id };
    await payer.post(`${path}/expenses`, expense);
  }
  if (isSettled) {
    const { expensesVersion } = await partners.maya.get(path);
    await partners.maya.put(`${path}/settlement`, { expensesVersion });
  }
}

export async function seedMemories({ maya, theo, daysAgo, date }) {
  const entry = DEMO_MEMORIES.find((memory) => memory.daysAgo === daysAgo);
  if (!entry) return;
  const partners = { maya, theo };
  const author = partners[entry.author];
  const { id } = await author.post("/memories", {
    date,
    title: entry.title,
    text: entry.text,
    ...entry.place,
    tripId: await findTripId(author, entry.tripTitle),
    voiceKey: entry.hasVoice && (await uploadAudio(author, { seed: daysAgo })),
  });
  await addMedia(author, `/memories/${id}`, entry);
  await addExpenses(partners, `/memories/${id}`, entry);
}
