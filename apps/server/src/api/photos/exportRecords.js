import sql from "sql-template-tag";
import { applyPhotoLock, queryPostsByDate } from "#api/photos/photoDays";

function exportMedia(media) {
  return media ? { mediaKey: media.key } : null;
}

export async function exportPhotos(db, viewer, { ownOnly }) {
  const condition = ownOnly ? sql`user_id = ${viewer.user.id}` : sql`true`;
  const rows = await queryPostsByDate(db, viewer, condition);
  const days = rows.map(({ date, posts }) => {
    const { myMedia, partnerMedia } = applyPhotoLock(viewer, posts);
    return {
      date,
      mine: exportMedia(myMedia),
      partner: exportMedia(partnerMedia),
    };
  });
  return { dailyPhotos: days.filter((day) => day.mine || day.partner) };
}
