import {
  createChoiceField,
  createDateField,
  createIdField,
  createInstantField,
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
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam, readQuery } from "#utils/request";

const listQuerySchema = yup.object({
  view: createChoiceField(Object.keys(DIARY_VIEWS)).default("diary"),
  tripId: createIdField(),
  q: createTextField(200),
});

const CURSOR_FIELDS = {
  date: createDateField().required(),
  createdAt: createInstantField().required(),
  id: createIdField().required(),
};

const attachmentSchema = yup.object({
  id: createIdField(),
  mediaKey: createIdField().required(),
});

/** Calls `applyWrite(tx, viewer, memoryId, input)` for the memory in the path. */
function respondToMemoryWrite(c, applyWrite, input) {
  const id = readIdParam(c);
  return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, id, input));
}

export const memoryRoutes = new Hono()
  .get("/memories", requireCouple, async (c) => {
    const filters = readQuery(c, listQuerySchema);
    const cursor = readCursor(c, CURSOR_FIELDS);
    return c.json(await listMemories(c.var.db, c.var.viewer, filters, cursor));
  })
  .get("/memories/summary", requireCouple, async (c) => {
    return c.json(await getDiarySummary(c.var.db, c.var.viewer));
  })
  .get("/memories/:id", requireCouple, async (c) => {
    return c.json(await getMemory(c.var.db, c.var.viewer, readIdParam(c)));
  })
  .post("/memories", requireCouple, async (c) => {
    const input = await readBody(c, memorySchema);
    return respondToWrite(c, (tx, viewer) => createMemory(tx, viewer, input));
  })
  .patch("/memories/:id", requireCouple, removeFilesAfterWrite, async (c) => {
    const changes = await readBody(c, memoryChangesSchema);
    return respondToMemoryWrite(c, updateMemory, changes);
  })
  .delete("/memories/:id", requireCouple, (c) => {
    return respondToMemoryWrite(c, deleteMemory);
  })
  .post("/memories/:id/restore", requireCouple, (c) => {
    return respondToMemoryWrite(c, restoreMemory);
  })
  .post("/memories/:id/attachments", requireCouple, async (c) => {
    const input = await readBody(c, attachmentSchema);
    return respondToMemoryWrite(c, addAttachment, input);
  })
  .delete(
    "/memories/:id/attachments/:attachmentId",
    requireCouple,
    removeFilesAfterWrite,
    (c) => {
      const attachmentId = readIdParam(c, "attachmentId");
      return respondToMemoryWrite(c, deleteAttachment, attachmentId);
    },
  )
  .delete("/memories/:id/replaced-texts/:textId", requireCouple, (c) => {
    const textId = readIdParam(c, "textId");
    return respondToMemoryWrite(c, deleteReplacedText, textId);
  })
  .route("/", expenseRoutes);
