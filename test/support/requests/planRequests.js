import { randomUUID } from "node:crypto";
import { addDays } from "@twomorrow/rules";
import {
  buildCalendarFile,
  createRecord,
  getCurrentDate,
} from "../markedContent.js";
import {
  buildBareRequest,
  defineCreateRequest,
  defineRecordRequest,
  defineRestoreRequest,
  defineUpdateRequest,
} from "./builders.js";

async function buildSkipRequest({ alex }) {
  return {
    params: {
      id: await createRecord(alex, "event"),
      date: await getCurrentDate(alex),
    },
  };
}

export const PLAN_REQUESTS = {
  "GET /places": () => ({ query: { q: "flor" } }),
  "GET /places/nearest": () => ({ query: { lat: 43.77, lng: 11.25 } }),
  "GET /trips": buildBareRequest,
  "POST /trips": defineCreateRequest("trip"),
  "GET /trips/:id": defineRecordRequest("trip"),
  "PATCH /trips/:id": defineUpdateRequest("trip"),
  "DELETE /trips/:id": defineRecordRequest("trip"),
  "GET /todos": buildBareRequest,
  "POST /todos": defineCreateRequest("todo"),
  "PATCH /todos/:id": defineUpdateRequest("todo"),
  "DELETE /todos/:id": defineRecordRequest("todo"),
  "POST /todos/:id/restore": defineRestoreRequest("todo", "/todos"),
  "GET /wishes": ({ alex }) => ({ query: { ownerId: alex.id } }),
  "POST /wishes": defineCreateRequest("wish"),
  "PATCH /wishes/:id": defineUpdateRequest("wish"),
  "DELETE /wishes/:id": defineRecordRequest("wish"),
  "GET /goals": buildBareRequest,
  "POST /goals": defineCreateRequest("goal"),
  "GET /goals/:id": defineRecordRequest("goal"),
  "PATCH /goals/:id": defineUpdateRequest("goal"),
  "DELETE /goals/:id": defineRecordRequest("goal"),
  "PUT /goals/:id/celebrated": async ({ alex }) => {
    const id = await createRecord(alex, "goal");
    await createRecord(alex, "deposit", { parentId: id });
    return { params: { id } };
  },
  "GET /goals/:id/deposits": defineRecordRequest("goal"),
  "POST /goals/:id/deposits": defineCreateRequest("deposit", "goal"),
  "PATCH /deposits/:id": defineUpdateRequest("deposit", "goal"),
  "DELETE /deposits/:id": defineRecordRequest("deposit", "goal"),
  "GET /events": async ({ alex }) => {
    const from = await getCurrentDate(alex);
    return { query: { from, to: addDays(from, 30) } };
  },
  "POST /events": defineCreateRequest("event"),
  "PATCH /events/:id": defineUpdateRequest("event"),
  "DELETE /events/:id": defineRecordRequest("event"),
  "PUT /events/:id/skips/:date": buildSkipRequest,
  "DELETE /events/:id/skips/:date": buildSkipRequest,
  "GET /events/export": buildBareRequest,
  "POST /events/import": async ({ alex }) => ({
    query: { shareTitles: true },
    body: buildCalendarFile(randomUUID(), await getCurrentDate(alex)),
  }),
  "DELETE /events/import": buildBareRequest,
  "GET /ideas": buildBareRequest,
};
