import { buildQuizAnswers, playRound } from "@twomorrow/dev/demo/games";
import { grantPremium } from "@twomorrow/server/api/subscription/premium";
import { createRecord, MARKER } from "../markedContent.js";
import { answerToday } from "../server.js";
import {
  buildBareRequest,
  defineCreateRequest,
  defineRecordRequest,
  defineUpdateRequest,
} from "./builders.js";

/** A builder for a request to the record that a GET of `sourcePath` returns. */
function defineCurrentRecordRequest(sourcePath, body) {
  return async ({ alex }) => ({
    params: { id: (await alex.get(sourcePath)).id },
    body,
  });
}

function defineUnlockedDayRequest(body) {
  return async ({ alex, sam }) => ({
    params: { id: (await answerToday(alex, sam)).id },
    body,
  });
}

export const QUESTION_REQUESTS = {
  "GET /today": buildBareRequest,
  "GET /harmony": buildBareRequest,
  "GET /days": () => ({ query: { filter: "all" } }),
  "GET /days/summary": buildBareRequest,
  "GET /days/:id": defineCurrentRecordRequest("/today"),
  "PUT /days/:id/answer": defineCurrentRecordRequest("/today", {
    text: MARKER,
  }),
  "PUT /days/:id/reaction": defineUnlockedDayRequest({ reaction: "love" }),
  "PUT /days/:id/reply": defineUnlockedDayRequest({ text: MARKER }),
  "DELETE /days/:id/reply": defineUnlockedDayRequest(),
  "POST /days/:id/deeper": async (couple, server) => {
    const { coupleId, alex } = couple;
    await grantPremium(server.db, {
      coupleId,
      buyerId: alex.id,
      premiumUntil: "2099-01-01",
    });
    return defineCurrentRecordRequest("/today")(couple);
  },
  "GET /questions": buildBareRequest,
  "POST /questions": defineCreateRequest("question"),
  "PATCH /questions/:id": defineUpdateRequest("question"),
  "DELETE /questions/:id": defineRecordRequest("question"),
  "GET /flags": buildBareRequest,
  "POST /flags": defineCreateRequest("flag"),
  "DELETE /flags/:id": defineRecordRequest("flag"),
  "GET /preferences": buildBareRequest,
  "PATCH /preferences": () => ({
    body: { avoidedTopics: ["exes"], sensitiveOptIn: true },
  }),
  "PUT /preferences/mood": async ({ alex }) => {
    await alex.patch("/preferences", { sensitiveOptIn: true });
    return { body: { value: 4 } };
  },
  "PUT /countdown": (_couple, server) => ({
    body: {
      meetAt: `${server.clock.now().getUTCFullYear() + 1}-06-01T12:00:00Z`,
    },
  }),
  "GET /rounds": buildBareRequest,
  "GET /rounds/current": buildBareRequest,
  "PUT /rounds/:id/response": defineCurrentRecordRequest("/rounds/current", {
    response: true,
  }),
  "POST /rounds/:id/skip": defineCurrentRecordRequest("/rounds/current"),
  "PUT /rounds/:id/seen": async ({ alex, sam }) => ({
    params: { id: (await playRound([alex, true], [sam, true])).id },
  }),
  "GET /quiz": buildBareRequest,
  "GET /quiz/results": buildBareRequest,
  "PUT /quiz/answers": () => ({ body: { answers: buildQuizAnswers() } }),
  "POST /quiz/submission": async ({ alex }) => {
    await alex.put("/quiz/answers", { answers: buildQuizAnswers() });
    return {};
  },
  "GET /stickers": buildBareRequest,
  "PUT /stickers/:code/seen": async ({ alex }) => {
    await createRecord(alex, "trip");
    const { stickers } = await alex.get("/stickers");
    return {
      params: { code: stickers.find((sticker) => sticker.earnedOn).code },
    };
  },
};
