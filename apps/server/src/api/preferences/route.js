import { moodSchema, preferencesSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import {
  checkInMood,
  getPreferences,
  updatePreferences,
} from "#api/preferences/preferences";
import { createWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const preferenceRoutes = new Hono()
  .get("/preferences", requireCouple, async (c) =>
    c.json(await getPreferences(c.var.db, c.var.viewer)),
  )
  .patch(
    "/preferences",
    requireCouple,
    createWriteHandler(updatePreferences, preferencesSchema),
  )
  .put(
    "/preferences/mood",
    requireCouple,
    createWriteHandler(checkInMood, moodSchema),
  );
