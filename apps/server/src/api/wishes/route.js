import { createIdField, wishChangesSchema, wishSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import {
  createWish,
  deleteWish,
  listWishes,
  updateWish,
} from "#api/wishes/wishes";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readQuery } from "#utils/request";

const listQuerySchema = yup.object({ ownerId: createIdField() });

export const wishRoutes = new Hono()
  .get("/wishes", requireCouple, async (c) => {
    const { ownerId } = readQuery(c, listQuerySchema);
    const cursor = c.req.query("cursor");
    return c.json(
      await listWishes(c.var.db, c.var.viewer, { ownerId, cursor }),
    );
  })
  .post("/wishes", requireCouple, createWriteHandler(createWish, wishSchema))
  .patch(
    "/wishes/:id",
    requireCouple,
    createRecordWriteHandler(updateWish, wishChangesSchema),
  )
  .delete("/wishes/:id", requireCouple, createRecordWriteHandler(deleteWish));
