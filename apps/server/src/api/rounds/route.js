import { roundResponseSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { getCurrentRound } from "#api/rounds/currentRound";
import {
  markRevealSeen,
  skipRound,
  submitResponse,
} from "#api/rounds/responses";
import { listFinishedRounds } from "#api/rounds/rounds";
import { createRecordWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const roundRoutes = new Hono()
  .get("/rounds", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listFinishedRounds(c.var.db, c.var.viewer, cursor));
  })
  .get("/rounds/current", requireCouple, async (c) => {
    return c.json(await getCurrentRound(c.var.db, c.var.viewer));
  })
  .put(
    "/rounds/:id/response",
    requireCouple,
    createRecordWriteHandler(submitResponse, roundResponseSchema),
  )
  .put(
    "/rounds/:id/seen",
    requireCouple,
    createRecordWriteHandler(markRevealSeen),
  )
  .post("/rounds/:id/skip", requireCouple, createRecordWriteHandler(skipRound));
