import {
  answerSchema,
  archiveQuerySchema,
  createDateField,
  reactionSchema,
  replySchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import { submitAnswer } from "#api/days/answers";
import { getArchivePage, getArchiveSummary } from "#api/days/archive";
import { getDay } from "#api/days/days";
import { saveReaction, saveReply } from "#api/days/responses";
import { ensureRollover } from "#api/days/rollover";
import { swapForPremiumQuestion } from "#api/days/swaps";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam, readQuery } from "#utils/request";

/** Responds with `applyWrite(tx, viewer, dayId, input)`. */
function respondToDayWrite(c, applyWrite, input) {
  const dayId = readIdParam(c);
  return respondToWrite(c, (tx, viewer) =>
    applyWrite(tx, viewer, dayId, input),
  );
}

export const dayRoutes = new Hono()
  .get("/days", requireCouple, async (c) => {
    const query = readQuery(c, archiveQuerySchema);
    const cursor = readCursor(c, { date: createDateField().required() });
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
  .put("/days/:id/answer", requireCouple, async (c) =>
    respondToDayWrite(c, submitAnswer, await readBody(c, answerSchema)),
  )
  .put("/days/:id/reaction", requireCouple, async (c) => {
    const { reaction } = await readBody(c, reactionSchema);
    return respondToDayWrite(c, saveReaction, reaction);
  })
  .put("/days/:id/reply", requireCouple, async (c) => {
    const { text } = await readBody(c, replySchema);
    return respondToDayWrite(c, saveReply, text);
  })
  .delete("/days/:id/reply", requireCouple, (c) =>
    respondToDayWrite(c, saveReply, null),
  )
  .post("/days/:id/deeper", requireCouple, (c) =>
    respondToDayWrite(c, swapForPremiumQuestion),
  );
