import { attachMedia } from "#api/media/media";
import { getMemory } from "#api/memories/presentMemories";
import { keepReplacedText } from "#api/memories/replacedTexts";
import { awardStickers } from "#api/stickers/stickers";
import { publishToCouple } from "#utils/events";
import { isLatestEdit } from "#utils/fieldVersions";
import {
  findRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

export function publishMemoryChange(tx, viewer, id) {
  return publishToCouple(tx, viewer, { id, resources: ["memories", "film"] });
}

function buildPlace({ placeName, lat = null, lng = null }) {
  if (placeName === undefined) return undefined;
  return placeName ? { placeName, lat, lng } : null;
}

/** A queued write may name a trip that was deleted meanwhile; it then links to none. */
async function resolveTripId(tx, viewer, tripId) {
  if (!tripId) return tripId;
  const trip = await findRecord(tx, viewer, "trips", tripId);
  return trip?.id ?? null;
}

async function writeFields(tx, viewer, row, input) {
  const { date, title, text, voiceKey, coverId, attachmentOrder } = input;
  // A recording that lost to a later edit stays unattached, so the sweep removes it.
  const hasNewRecording =
    voiceKey &&
    voiceKey !== row.voiceKey &&
    isLatestEdit(row, "voiceKey", viewer);
  if (hasNewRecording) {
    await attachMedia(tx, viewer, voiceKey, {
      kinds: ["audio"],
      field: "voiceKey",
    });
  }
  if (text !== undefined) await keepReplacedText(tx, viewer, row, input);
  await updateRecord(tx, viewer, "memories", row.id, {
    date,
    title,
    text,
    place: buildPlace(input),
    tripId: await resolveTripId(tx, viewer, input.tripId),
    voiceKey,
    coverId,
    attachmentOrder,
  });
  await publishMemoryChange(tx, viewer, row.id);
}

export async function createMemory(tx, viewer, input) {
  const { id, date } = input;
  const row = await insertRecord(tx, viewer, "memories", { id, date });
  const isNew = row.title === null;
  if (isNew) {
    // Dated at the epoch, the first values lose to any edit, even one from a phone whose clock is slow.
    await writeFields(tx, { ...viewer, writtenAt: new Date(0) }, row, input);
    await awardStickers(tx, viewer);
  }
  return getMemory(tx, viewer, row.id);
}

/** A deleted memory accepts late edits and stays deleted, so that restoring it loses nothing. */
export async function updateMemory(tx, viewer, id, changes) {
  const row = await getRecord(tx, viewer, "memories", id);
  await writeFields(tx, viewer, row, changes);
  return getMemory(tx, viewer, id);
}
