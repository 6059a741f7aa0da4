import { addDays } from "@twomorrow/rules";
import { uploadAudio, uploadPicture } from "../media/uploads.js";

const OPENING_DAYS_AGO = 8;

// Keyed by how many days ago each was sealed. Today two are opened, one is ready and two are sealed.
const CAPSULES = {
  41: {
    author: "maya",
    type: "photo",
    sealedDayCount: 21,
    body: "Our first coffee in the new kitchen, before we had found the spoons.",
    upload: (client) =>
      uploadPicture(client, { scene: "coffee", palette: "lagoon" }),
  },
  36: {
    author: "theo",
    type: "text",
    sealedDayCount: 28,
    body: "Three predictions. The basil will be dead. The shelf will still be on the floor. I will still wait up when you work late, and still say that I wasn’t.",
  },
  30: {
    author: "theo",
    type: "text",
    sealedDayCount: 30,
    body: "Maya,\n\nYou fell asleep on the train tonight with your ticket still in your hand, and I let us ride one stop too far rather than wake you. I told you it was a signal fault.\n\nThe walk back was my favourite part of the month.",
  },
  12: {
    author: "maya",
    type: "voice",
    sealedDayCount: 49,
    upload: uploadAudio,
  },
  3: {
    author: "theo",
    type: "photo",
    sealedDayCount: 365,
    body: "Same hill, next year?",
    upload: (client) =>
      uploadPicture(client, { scene: "balloons", palette: "peach" }),
  },
};

async function sealCapsule(
  client,
  date,
  { type, body, sealedDayCount, upload },
) {
  await client.post("/capsules", {
    type,
    body,
    openOn: addDays(date, sealedDayCount),
    mediaKey: await upload?.(client),
  });
}

async function openReadyCapsules(clients) {
  const { capsules } = await clients[0].get("/capsules");
  for (const { id } of capsules.filter(({ state }) => state === "ready")) {
    for (const client of clients) await client.post(`/capsules/${id}/taps`);
    for (const client of clients) await client.put(`/capsules/${id}/seen`);
  }
}

export async function seedCapsules({ daysAgo, date, ...clients }) {
  const capsule = CAPSULES[daysAgo];
  if (capsule) await sealCapsule(clients[capsule.author], date, capsule);
  if (daysAgo === OPENING_DAYS_AGO)
    await openReadyCapsules([clients.maya, clients.theo]);
}
