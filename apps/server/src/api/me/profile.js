import { ADULT_AGE, DEFAULT_AVATAR, isAdult } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { listFormerCouples } from "#api/couple/formerCouples";
import { applyTimeZoneChange } from "#api/days/timeZoneChange";
import { ApiError, createSessionError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";
import { buildAssignments } from "#utils/records";
import { getLocalDate } from "#utils/timeZones";

function presentCouple(couple, partner) {
  const { id, pairedOn, premium, premiumUntil, premiumBuyerId } = couple;
  return { id, pairedOn, premium, premiumUntil, premiumBuyerId, partner };
}

export async function getProfile(db, viewer) {
  const user = await db.queryRow(sql`
    SELECT id, email, name, birth_date, tz, avatar, push_token, reminder_time
    FROM users WHERE id = ${viewer.user.id}`);
  if (!user) throw createSessionError();
  const partner =
    viewer.partner &&
    (await db.queryRow(
      sql`SELECT id, name, avatar, tz FROM users WHERE id = ${viewer.partner.id}`,
    ));
  return {
    ...user,
    coupleId: partner ? viewer.couple.id : null,
    couple: partner ? presentCouple(viewer.couple, partner) : null,
    formerCouples: await listFormerCouples(db, viewer),
  };
}

function assertAdult(birthDate, today) {
  if (!isAdult(birthDate, today)) {
    const message = `Twomorrow is for adults only. You need to be ${ADULT_AGE} or older.`;
    throw new ApiError(400, "adults_only", message, "birthDate");
  }
}

export async function updateProfile(tx, viewer, changes) {
  const { name, birthDate, avatar, pushToken, reminderTime } = changes;
  const tz = changes.tz ?? viewer.user.tz;
  const hasZoneChanged = tz !== viewer.user.tz;
  if (birthDate) assertAdult(birthDate, getLocalDate(viewer.now, tz));

  const columns = {
    name,
    birthDate,
    pushToken,
    reminderTime,
    avatar: avatar && { ...DEFAULT_AVATAR, ...avatar },
    tz: hasZoneChanged ? tz : undefined,
  };
  // The app reports its zone on every foreground, which usually changes nothing.
  if (Object.values(columns).every((value) => value === undefined)) return;

  if (viewer.couple && hasZoneChanged) {
    await applyTimeZoneChange(tx, viewer, tz);
  }
  await tx.query(
    sql`UPDATE users SET ${buildAssignments(columns)} WHERE id = ${viewer.user.id}`,
  );

  const isVisibleToPartner =
    viewer.couple && (name || avatar || hasZoneChanged);
  if (isVisibleToPartner) {
    // The texts of quiz results contain both names.
    await publishToCouple(tx, viewer, { resources: ["me", "quizResults"] });
  } else {
    await publishToUsers(tx, [viewer.user.id], { resources: ["me"] });
  }
}
