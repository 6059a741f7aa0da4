import {
  answerSchema,
  archiveQuerySchema,
  reactionSchema,
  replySchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import { submitAnswer } from "#api/days/answers";
import { getArchivePage, getArchiveSummary } from "#api/days/archive";
import { getDay } from "#api/days/days";
import { deleteReply, saveReaction, saveReply } from "#api/days/responses";
import { ensureRollover } from "#api/days/rollover";
import { swapForPremiumQuestion } from "#api/days/swaps";
import { createRecordWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam, readQuery } from "#utils/request";

export const dayRoutes = new Hono()
  .get("/days", requireCouple, async (c) => {
    const query = readQuery(c, archiveQuerySchema);
    const cursor = c.req.query("cursor");
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json(await getArchivePage(c.var.db, viewer, { ...query, cursor }));
  })
  .get("/days/summary", requireCouple, async (c) => {
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json(await getArchiveSummary(c.var.db, viewer));
  })
  .get("/days/:id", requireCouple, async (c) =>
    c.json(await getDay(c.var.db, c.var.viewer, readIdParam(c))),
  )
  .put(
    "/days/:id/answer",
    requireCouple,
    createRecordWriteHandler(submitAnswer, answerSchema),
  )
  .put(
    "/days/:id/reaction",
    requireCouple,
    createRecordWriteHandler(saveReaction, reactionSchema),
  )
  .put(
    "/days/:id/reply",
    requireCouple,
    createRecordWriteHandler(saveReply, replySchema),
  )
  .delete(
    "/days/:id/reply",
    requireCouple,
    createRecordWriteHandler(deleteReply),
  )
  .post(
    "/days/:id/deeper",
    requireCouple,
    createRecordWriteHandler(swapForPremiumQuestion),
  );
