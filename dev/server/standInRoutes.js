import { emailSchema } from "@twomorrow/rules";
import { signInVerifiedEmail } from "@twomorrow/server/api/auth/signIn";
import { grantPremium } from "@twomorrow/server/api/subscription/premium";
import { respondToWrite } from "@twomorrow/server/utils/coupleWrites";
import { createConflictError } from "@twomorrow/server/utils/errors";
import { requireCouple } from "@twomorrow/server/utils/guards";
import { readBody } from "@twomorrow/server/utils/request";
import { Hono } from "hono";
import { cors } from "hono/cors";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const PREMIUM_UNTIL = new Date("2037-12-31T12:00:00Z");

async function purchasePremium(tx, { couple, user }) {
  if (couple.premium) {
    throw createConflictError(
      "already_covered",
      "You’re already covered. One subscription is for both of you.",
    );
  }
  await grantPremium(tx, {
    coupleId: couple.id,
    buyerId: user.id,
    premiumUntil: PREMIUM_UNTIL,
  });
  return { premiumUntil: PREMIUM_UNTIL };
}

/** What the browser's stand-ins need from the server, in development and in journeys. */
export const standInRoutes = new Hono()
  .use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
      maxAge: 7200,
    }),
  )
  .get("/dev/clock", (c) => c.json({ now: c.var.services.clock.now() }))
  .post("/dev/login", async (c) => {
    const { email } = readBody(c, emailSchema);
    const token = await signInVerifiedEmail(c.var.services, {
      email,
      deviceName: "Browser",
    });
    return c.json({ token });
  })
  .post("/dev/subscription", requireCouple, (c) =>
    respondToWrite(c, purchasePremium),
  );
