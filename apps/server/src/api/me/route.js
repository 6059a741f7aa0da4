import {
  emailSchema,
  profileChangesSchema,
  signInCodeSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import { requireFinishedExports } from "#api/export/downloads";
import { deleteAccount } from "#api/me/accountDeletion";
import { confirmEmailChange, sendEmailChangeCode } from "#api/me/emailChange";
import { getProfile, updateProfile } from "#api/me/profile";
import { requireSession } from "#utils/guards";
import { readBody, readClientAddress } from "#utils/request";

export const meRoutes = new Hono()
  .get("/me", requireSession, async (c) => {
    return c.json(await getProfile(c.var.db, c.var.viewer));
  })
  .patch("/me", requireSession, async (c) => {
    const { db, viewer } = c.var;
    const changes = readBody(c, profileChangesSchema);
    await db.runTransaction((tx) => updateProfile(tx, viewer, changes));
    return c.json(await getProfile(db, viewer));
  })
  .delete("/me", requireSession, requireFinishedExports, async (c) => {
    await deleteAccount(c.var.services, c.var.viewer);
    return c.json({});
  })
  .post("/me/email/code", requireSession, async (c) => {
    const { services, viewer } = c.var;
    const { email } = readBody(c, emailSchema);
    const clientAddress = readClientAddress(c);
    await sendEmailChangeCode(services, viewer, { email, clientAddress });
    return c.json({});
  })
  .put("/me/email", requireSession, async (c) => {
    const { code } = readBody(c, signInCodeSchema);
    await confirmEmailChange(c.var.services, c.var.viewer, code);
    return c.json(await getProfile(c.var.db, c.var.viewer));
  });
