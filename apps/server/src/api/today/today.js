import { ensureRollover } from "#api/days/rollover";
import { getTodayContent } from "#api/today/todayContent";
import { getUtcOffsetMinutes } from "#utils/timeZones";

/** Null while both partners' clocks show the same time. */
function getPartnerUtcOffsetMinutes({ now, user, partner }) {
  const partnerOffset = getUtcOffsetMinutes(now, partner.tz);
  return partnerOffset === getUtcOffsetMinutes(now, user.tz)
    ? null
    : partnerOffset;
}

export async function getToday(db, requestViewer) {
  const viewer = await ensureRollover(db, requestViewer);
  const { couple } = viewer;
  return {
    streak: couple.streak,
    harmony: couple.harmony,
    meetAt: couple.meetAt > viewer.now ? couple.meetAt : null,
    rolloverAt: couple.rolloverAt,
    partnerUtcOffsetMinutes: getPartnerUtcOffsetMinutes(viewer),
    ...(await getTodayContent(db, viewer)),
  };
}
