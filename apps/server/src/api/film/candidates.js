import { findCover, sortAttachments } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { interleaveLists } from "#api/film/selection";
import { buildMemoryColumns } from "#api/memories/presentMemories";
import { applyPhotoLock, queryPostsByDate } from "#api/photos/photoDays";

/** The cover comes first; videos and the other photos then alternate. */
function listMemoryCandidates(memory) {
  const attachments = sortAttachments(
    memory.attachments,
    memory.attachmentOrder,
  );
  const cover = findCover({ ...memory, attachments });
  if (!cover) return [];
  const othersByKind = ["video", "photo"].map((kind) =>
    attachments.filter((other) => other !== cover && other.kind === kind),
  );
  return [cover, ...interleaveLists(othersByKind)].map(({ mediaKey }) => ({
    date: memory.date,
    mediaKey,
    memory,
  }));
}

function listPhotoCandidates(viewer, { date, posts }) {
  const { myMedia, partnerMedia } = applyPhotoLock(viewer, posts);
  // Sorting by key gives both partners the same film, and favours neither's photos.
  const mediaKeys = [myMedia?.key, partnerMedia?.key].filter(Boolean).sort();
  return mediaKeys.map((mediaKey) => ({ date, mediaKey }));
}

/** For each of `dates`, what the viewer may see as `{ date, mediaKey, memory? }`, best first. */
export async function listCandidatesByDate(db, viewer, dates) {
  const condition = sql`date = ANY(${dates})`;
  const memories = await db.query(sql`
    SELECT ${buildMemoryColumns(viewer)} FROM memories
    WHERE couple_id = ${viewer.couple.id} AND deleted_at IS NULL AND ${condition}
    ORDER BY date, created_at, id`);
  const photoDays = await queryPostsByDate(db, viewer, condition);
  const sources = [
    ...memories.map(listMemoryCandidates),
    ...photoDays.map((photoDay) => listPhotoCandidates(viewer, photoDay)),
  ];
  return dates.map((date) =>
    interleaveLists(sources.filter(([first]) => first?.date === date)),
  );
}
