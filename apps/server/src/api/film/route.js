import { createStringField, isCalendarDate } from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { getFilmStatus, listSlides } from "#api/film/film";
import { requireCouple } from "#utils/guards";
import { readQuery } from "#utils/request";

const slidesQuerySchema = yup.object({
  year: createStringField().test({
    message: "year must be a year such as 2027.",
    skipAbsent: true,
    test: (year) => isCalendarDate(`${year}-01-01`),
  }),
});

export const filmRoutes = new Hono()
  .get("/film", requireCouple, async (c) => {
    return c.json(await getFilmStatus(c.var.db, c.var.viewer));
  })
  .get("/film/slides", requireCouple, async (c) => {
    const { year } = readQuery(c, slidesQuerySchema);
    return c.json({ slides: await listSlides(c.var.db, c.var.viewer, year) });
  });
