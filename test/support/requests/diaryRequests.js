import { drawPicture } from "@twomorrow/dev/media/pictures";
import { createVideo } from "@twomorrow/dev/media/video";
import sql from "sql-template-tag";
import {
  createRecord,
  getCurrentDate,
  uploadSmallPicture,
} from "../markedContent.js";
import {
  buildBareRequest,
  defineCreateRequest,
  defineRecordRequest,
  defineRestoreRequest,
  defineUpdateRequest,
} from "./builders.js";

const PICTURE_BYTES = await drawPicture({ seed: 1, width: 64, height: 48 });
const VIDEO_BYTES = await createVideo({ seed: 1, durationSeconds: 1 });

async function buildPhotoRequest({ alex }) {
  return {
    params: { date: await getCurrentDate(alex) },
    body: { mediaKey: await uploadSmallPicture(alex) },
  };
}

async function buildReadyCapsuleRequest({ alex }, server) {
  const id = await createRecord(alex, "capsule");
  await server.db.query(
    sql`UPDATE capsules SET open_on = open_on - 3 WHERE id = ${id}`,
  );
  return { params: { id } };
}

export const DIARY_REQUESTS = {
  "POST /media": () => ({ body: PICTURE_BYTES }),
  "POST /media/:key/poster": async ({ alex }) => ({
    params: { key: (await alex.post("/media", VIDEO_BYTES)).mediaKey },
    body: PICTURE_BYTES,
  }),
  "GET /media/:key/:fileName": async ({ alex }) => ({
    signedUrl: (await alex.post("/media", PICTURE_BYTES)).url,
  }),
  "GET /photos": async ({ alex }) => ({
    query: { month: (await getCurrentDate(alex)).slice(0, 7) },
  }),
  "PUT /photos/:date": buildPhotoRequest,
  "DELETE /photos/:date": async (couple) => {
    const { params, body } = await buildPhotoRequest(couple);
    await couple.alex.put(`/photos/${params.date}`, body);
    return { params };
  },
  "GET /capsules": () => ({ query: { seen: "false" } }),
  "POST /capsules": defineCreateRequest("capsule"),
  "GET /capsules/:id": defineRecordRequest("capsule"),
  "DELETE /capsules/:id": defineRecordRequest("capsule"),
  "POST /capsules/:id/taps": buildReadyCapsuleRequest,
  "PUT /capsules/:id/seen": async (couple, server) => {
    const { params } = await buildReadyCapsuleRequest(couple, server);
    await couple.alex.post(`/capsules/${params.id}/taps`);
    await couple.sam.post(`/capsules/${params.id}/taps`);
    return { params };
  },
  "GET /memories": () => ({ query: { view: "diary" } }),
  "GET /memories/summary": buildBareRequest,
  "POST /memories": defineCreateRequest("memory"),
  "GET /memories/:id": defineRecordRequest("memory"),
  "PATCH /memories/:id": defineUpdateRequest("memory"),
  "DELETE /memories/:id": defineRecordRequest("memory"),
  "POST /memories/:id/restore": defineRestoreRequest("memory", "/memories"),
  "POST /memories/:id/attachments": defineCreateRequest("attachment", "memory"),
  "DELETE /memories/:id/attachments/:attachmentId": async ({ alex }) => {
    const id = await createRecord(alex, "memory");
    return {
      params: {
        id,
        attachmentId: await createRecord(alex, "attachment", { parentId: id }),
      },
    };
  },
  "DELETE /memories/:id/replaced-texts/:textId": async ({ alex, sam }) => {
    const id = await createRecord(alex, "memory");
    await sam.patch(`/memories/${id}`, {
      text: "Rewritten",
      baseText: "Outdated",
    });
    const { replacedTexts } = await alex.get(`/memories/${id}`);
    return { params: { id, textId: replacedTexts[0].id } };
  },
  "POST /memories/:id/expenses": defineCreateRequest("expense", "memory"),
  "PATCH /expenses/:id": defineUpdateRequest("expense", "memory"),
  "DELETE /expenses/:id": defineRecordRequest("expense", "memory"),
  "PUT /memories/:id/settlement": async ({ alex }) => {
    const id = await createRecord(alex, "memory");
    await createRecord(alex, "expense", { parentId: id });
    const { expensesVersion } = await alex.get(`/memories/${id}`);
    return { params: { id }, body: { expensesVersion } };
  },
  "GET /balances": buildBareRequest,
  "GET /film": buildBareRequest,
  "GET /film/slides": async ({ alex }) => {
    const parentId = await createRecord(alex, "memory");
    for (let index = 0; index < 10; index += 1)
      await createRecord(alex, "attachment", { parentId });
    return { query: { year: (await getCurrentDate(alex)).slice(0, 4) } };
  },
};
