import {
  MAX_LATITUDE,
  MAX_LONGITUDE,
  placeSearchSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { findNearestPlace, suggestPlaces } from "#api/places/places";
import { requireCouple } from "#utils/guards";
import { readQuery } from "#utils/request";

const positionSchema = yup.object({
  lat: yup.number().required().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  lng: yup.number().required().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
});

export const placeRoutes = new Hono()
  .get("/places", requireCouple, async (c) => {
    const { q } = readQuery(c, placeSearchSchema);
    return c.json({ places: await suggestPlaces(c.var.db, q) });
  })
  .get("/places/nearest", requireCouple, async (c) => {
    const position = readQuery(c, positionSchema);
    return c.json({ place: await findNearestPlace(c.var.db, position) });
  });
