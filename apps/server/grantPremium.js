// The operator's command: npm run premium -- <email> <YYYY-MM-DD>
import { addDays, emailSchema, isCalendarDate } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { grantPremium } from "#api/subscription/premium";
import { connectDatabase } from "#utils/database";
import { createLogger } from "#utils/logger";
import { readSettings } from "#utils/settings";
import { getInstantAt } from "#utils/timeZones";

async function grantPremiumByEmail(tx, email, lastDate) {
  const user = await tx.queryRow(
    sql`SELECT id, tz, couple_id FROM users WHERE email = ${email}`,
  );
  if (!user?.coupleId)
    throw new Error(`No paired account has the email ${email}.`);
  const nextMidnight = getInstantAt(addDays(lastDate, 1), "00:00", user.tz);
  await grantPremium(tx, {
    coupleId: user.coupleId,
    buyerId: user.id,
    premiumUntil: new Date(nextMidnight - 1),
  });
}

async function runCommand([emailArgument, lastDate]) {
  if (
    !emailSchema.isValidSync({ email: emailArgument }) ||
    !isCalendarDate(lastDate)
  ) {
    throw new Error("Usage: npm run premium -- <email> <last day, YYYY-MM-DD>");
  }
  const { email } = emailSchema.cast({ email: emailArgument });
  const { DATABASE_URL } = readSettings(process.env, ["DATABASE_URL"]);
  const db = connectDatabase(DATABASE_URL, createLogger());
  try {
    await db.runTransaction((tx) => grantPremiumByEmail(tx, email, lastDate));
  } finally {
    await db.pool.end();
  }
  console.log(`The couple of ${email} has premium through ${lastDate}.`);
}

await runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
