import {
  capsuleSchema,
  createChoiceField,
  createIdField,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { getCapsule, listCapsules } from "#api/capsules/capsules";
import {
  createCapsule,
  deleteCapsule,
  markCapsuleSeen,
  tapCapsule,
} from "#api/capsules/capsuleWrites";
import { removeFilesAfterWrite } from "#api/media/cleanup";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam, readQuery } from "#utils/request";

const newCapsuleSchema = capsuleSchema.shape({
  id: createIdField(),
  mediaKey: createIdField()
    .nullable()
    .when("type", {
      is: "text",
      then: (field) => field.oneOf([null], "A letter can’t hold a file."),
      otherwise: (field) =>
        field.required("Add the photo or voice note first."),
    }),
});

const listQuerySchema = yup.object({
  seen: createChoiceField(["true", "false"]),
});

export const capsuleRoutes = new Hono()
  .get("/capsules", requireCouple, async (c) => {
    const seen = readQuery(c, listQuerySchema).seen === "true";
    const cursor = c.req.query("cursor");
    return c.json(await listCapsules(c.var.db, c.var.viewer, { seen, cursor }));
  })
  .post(
    "/capsules",
    requireCouple,
    createWriteHandler(createCapsule, newCapsuleSchema),
  )
  .get("/capsules/:id", requireCouple, async (c) => {
    return c.json(await getCapsule(c.var.db, c.var.viewer, readIdParam(c)));
  })
  .post(
    "/capsules/:id/taps",
    requireCouple,
    createRecordWriteHandler(tapCapsule),
  )
  .put(
    "/capsules/:id/seen",
    requireCouple,
    createRecordWriteHandler(markCapsuleSeen),
  )
  .delete(
    "/capsules/:id",
    requireCouple,
    removeFilesAfterWrite,
    createRecordWriteHandler(deleteCapsule),
  );
