import {
  createIdField,
  createStringField,
  isCalendarDate,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { removeFilesAfterWrite } from "#api/media/cleanup";
import { listPhotoDays } from "#api/photos/photoDays";
import { postPhoto, removePhoto } from "#api/photos/posts";
import { getCoupleDay } from "#utils/coupleDay";
import { respondToWrite } from "#utils/coupleWrites";
import { createNotFoundError } from "#utils/errors";
import { requireCouple } from "#utils/guards";
import { readBody, readQuery } from "#utils/request";

const monthQuerySchema = yup.object({
  month: createStringField().test({
    message: "month must be a month such as 2027-03.",
    skipAbsent: true,
    test: (month) => isCalendarDate(`${month}-01`),
  }),
});

const photoSchema = yup.object({
  mediaKey: createIdField().required("Choose a photo first."),
});

function readDateParam(c) {
  const date = c.req.param("date");
  if (!isCalendarDate(date)) throw createNotFoundError();
  return date;
}

export const photoRoutes = new Hono()
  .get("/photos", requireCouple, async (c) => {
    const { db, viewer } = c.var;
    const { month = getCoupleDay(viewer).slice(0, 7) } = readQuery(
      c,
      monthQuerySchema,
    );
    return c.json({ days: await listPhotoDays(db, viewer, month) });
  })
  .put("/photos/:date", requireCouple, removeFilesAfterWrite, (c) => {
    const date = readDateParam(c);
    const { mediaKey } = readBody(c, photoSchema);
    return respondToWrite(c, (tx, viewer) =>
      postPhoto(tx, viewer, { date, mediaKey }),
    );
  })
  .delete("/photos/:date", requireCouple, removeFilesAfterWrite, (c) => {
    const date = readDateParam(c);
    return respondToWrite(c, (tx, viewer) => removePhoto(tx, viewer, date));
  });
