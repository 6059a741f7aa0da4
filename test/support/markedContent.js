// Creates records through the API. Every private value contains MARKER, so a scan can find a leak.
import { createAudio } from "@twomorrow/dev/media/audio";
import { addDays } from "@twomorrow/rules";
import { uploadSmallPicture } from "./media.js";

export { uploadSmallPicture };

export const MARKER = "MARKED-PRIVATE";
export const MARKED_PLACE = {
  placeName: MARKER,
  lat: 41.123456,
  lng: 12.654321,
};

export async function getCurrentDate(user) {
  return (await user.get("/today")).date;
}

/** Audio is stored byte for byte, so its `marker` would show in an unsealed file. */
export async function uploadMarkedAudio(user, marker = MARKER) {
  const bytes = Buffer.from(await createAudio({ seed: 1, durationSeconds: 1 }));
  bytes.write(marker, bytes.length - 100);
  return (await user.post("/media", bytes)).mediaKey;
}

export function buildCalendarFile(uid, date) {
  const start = `${date.replaceAll("-", "")}T090000Z`;
  return [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "BEGIN:VEVENT",
    `UID:${uid}`,
    `DTSTART:${start}`,
    "DURATION:PT1H",
    `SUMMARY:${MARKER}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ].join("\r\n");
}

/** A valid request body for each kind of record, as `user` would send it. */
export const BODY_BUILDERS = {
  todo: (user) => ({ text: MARKER, assignee: user.id }),
  question: () => ({ text: MARKER }),
  wish: () => ({
    title: MARKER,
    note: MARKER,
    url: `https://shop.example/${MARKER}`,
  }),
  goal: () => ({ title: MARKER, targetCents: 500, currency: "EUR" }),
  deposit: (user) => ({ cents: 500, note: MARKER, userId: user.id }),
  expense: (user) => ({
    name: MARKER,
    amountCents: 1240,
    currency: "EUR",
    payerId: user.id,
  }),
  attachment: async (user) => ({ mediaKey: await uploadSmallPicture(user) }),
  async memory(user) {
    return {
      title: MARKER,
      text: MARKER,
      date: await getCurrentDate(user),
      ...MARKED_PLACE,
    };
  },
  async trip(user) {
    const date = await getCurrentDate(user);
    return { title: MARKER, start: date, end: date, stops: [MARKED_PLACE] };
  },
  async event(user) {
    const date = await getCurrentDate(user);
    return {
      title: MARKER,
      note: MARKER,
      start: `${date}T10:00`,
      end: `${date}T11:00`,
      tz: "Europe/Rome",
      rrule: "FREQ=WEEKLY",
    };
  },
  async capsule(user) {
    return {
      type: "text",
      body: MARKER,
      openOn: addDays(await getCurrentDate(user), 2),
    };
  },
  async flag(user) {
    return {
      questionId: (await user.get("/today")).question.id,
      reason: "repetitive",
    };
  },
};

const COLLECTION_PATHS = {
  todo: "/todos",
  question: "/questions",
  wish: "/wishes",
  goal: "/goals",
  memory: "/memories",
  trip: "/trips",
  event: "/events",
  capsule: "/capsules",
  flag: "/flags",
  deposit: "/goals/:id/deposits",
  expense: "/memories/:id/expenses",
  attachment: "/memories/:id/attachments",
};

/** Creates a record of `kind` and returns its id. */
export async function createRecord(
  user,
  kind,
  { parentId, ...overrides } = {},
) {
  const body = { ...(await BODY_BUILDERS[kind](user)), ...overrides };
  return (
    await user.post(COLLECTION_PATHS[kind].replace(":id", parentId), body)
  ).id;
}
