import { moodSchema, preferencesSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import {
  checkInMood,
  getPreferences,
  updatePreferences,
} from "#api/preferences/preferences";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBody } from "#utils/request";

export const preferenceRoutes = new Hono()
  .get("/preferences", requireCouple, async (c) =>
    c.json(await getPreferences(c.var.db, c.var.viewer)),
  )
  .patch("/preferences", requireCouple, async (c) => {
    const input = await readBody(c, preferencesSchema);
    return respondToWrite(c, (tx, viewer) =>
      updatePreferences(tx, viewer, input),
    );
  })
  .put("/preferences/mood", requireCouple, async (c) => {
    const input = await readBody(c, moodSchema);
    return respondToWrite(c, (tx, viewer) => checkInMood(tx, viewer, input));
  });
