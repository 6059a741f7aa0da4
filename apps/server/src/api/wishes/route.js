import {
  createBooleanField,
  createIdField,
  createInstantField,
  wishChangesSchema,
  wishSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import {
  createWish,
  deleteWish,
  listWishes,
  updateWish,
} from "#api/wishes/wishes";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam, readQuery } from "#utils/request";

const listQuerySchema = yup.object({ ownerId: createIdField() });

const CURSOR_FIELDS = {
  fulfilled: createBooleanField().required(),
  createdAt: createInstantField().required(),
  id: createIdField().required(),
};

export const wishRoutes = new Hono()
  .get("/wishes", requireCouple, async (c) => {
    const { ownerId } = readQuery(c, listQuerySchema);
    const cursor = readCursor(c, CURSOR_FIELDS);
    return c.json(
      await listWishes(c.var.db, c.var.viewer, { ownerId, cursor }),
    );
  })
  .post("/wishes", requireCouple, async (c) => {
    const input = await readBody(c, wishSchema);
    return respondToWrite(c, (tx, viewer) => createWish(tx, viewer, input));
  })
  .patch("/wishes/:id", requireCouple, async (c) => {
    const id = readIdParam(c);
    const changes = await readBody(c, wishChangesSchema);
    return respondToWrite(c, (tx, viewer) =>
      updateWish(tx, viewer, id, changes),
    );
  })
  .delete("/wishes/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteWish(tx, viewer, id));
  });
