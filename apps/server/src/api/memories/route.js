import {
  createChoiceField,
  createIdField,
  createTextField,
  memoryChangesSchema,
  memorySchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { expenseRoutes } from "#api/expenses/route";
import { removeFilesAfterWrite } from "#api/media/cleanup";
import { addAttachment, deleteAttachment } from "#api/memories/attachments";
import { deleteMemory, restoreMemory } from "#api/memories/deletedMemories";
import {
  DIARY_VIEWS,
  getDiarySummary,
  listMemories,
} from "#api/memories/diary";
import { createMemory, updateMemory } from "#api/memories/memories";
import { getMemory } from "#api/memories/presentMemories";
import { deleteReplacedText } from "#api/memories/replacedTexts";
import {
  createRecordWriteHandler,
  createWriteHandler,
  respondToWrite,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam, readQuery } from "#utils/request";

const listQuerySchema = yup.object({
  view: createChoiceField(Object.keys(DIARY_VIEWS)).default("diary"),
  tripId: createIdField(),
  q: createTextField(200),
});

const attachmentSchema = yup.object({
  id: createIdField(),
  mediaKey: createIdField().required(),
});

/** A handler that calls `applyWrite(tx, viewer, memoryId, childId)` with the path's two ids. */
function createChildWriteHandler(applyWrite, childParam) {
  return (c) => {
    const ids = [readIdParam(c), readIdParam(c, childParam)];
    return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, ...ids));
  };
}

export const memoryRoutes = new Hono()
  .get("/memories", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    const filters = { ...readQuery(c, listQuerySchema), cursor };
    return c.json(await listMemories(c.var.db, c.var.viewer, filters));
  })
  .get("/memories/summary", requireCouple, async (c) => {
    return c.json(await getDiarySummary(c.var.db, c.var.viewer));
  })
  .get("/memories/:id", requireCouple, async (c) => {
    return c.json(await getMemory(c.var.db, c.var.viewer, readIdParam(c)));
  })
  .post(
    "/memories",
    requireCouple,
    createWriteHandler(createMemory, memorySchema),
  )
  .patch(
    "/memories/:id",
    requireCouple,
    removeFilesAfterWrite,
    createRecordWriteHandler(updateMemory, memoryChangesSchema),
  )
  .delete(
    "/memories/:id",
    requireCouple,
    createRecordWriteHandler(deleteMemory),
  )
  .post(
    "/memories/:id/restore",
    requireCouple,
    createRecordWriteHandler(restoreMemory),
  )
  .post(
    "/memories/:id/attachments",
    requireCouple,
    createRecordWriteHandler(addAttachment, attachmentSchema),
  )
  .delete(
    "/memories/:id/attachments/:attachmentId",
    requireCouple,
    removeFilesAfterWrite,
    createChildWriteHandler(deleteAttachment, "attachmentId"),
  )
  .delete(
    "/memories/:id/replaced-texts/:textId",
    requireCouple,
    createChildWriteHandler(deleteReplacedText, "textId"),
  )
  .route("/", expenseRoutes);
