import { hash, randomBytes, randomUUID } from "node:crypto";
import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI } from "@twomorrow/rules";
import { createUser } from "../server.js";
import { buildBareRequest } from "./builders.js";

function buildCodeRequestBody(verifier) {
  return {
    email: `${randomUUID()}@example.com`,
    codeChallenge: hash("sha256", verifier, "base64url"),
  };
}

async function buildTokenRequest({ alex }, server) {
  const verifier = randomBytes(48).toString("base64url");
  const codeRequestBody = buildCodeRequestBody(verifier);
  await alex.post("/auth/code", codeRequestBody);
  const form = new URLSearchParams({
    grant_type: "authorization_code",
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: OAUTH_REDIRECT_URI,
    code: server.mailbox.getLatestCode(codeRequestBody.email),
    code_verifier: verifier,
  });
  return { body: form.toString() };
}

export const ACCOUNT_REQUESTS = {
  "GET /health": buildBareRequest,
  "POST /auth/code": () => ({ body: buildCodeRequestBody(randomUUID()) }),
  "POST /auth/token": buildTokenRequest,
  "GET /me": buildBareRequest,
  "PATCH /me": () => ({
    body: {
      name: "Jo",
      birthDate: "1990-01-01",
      tz: "Europe/Rome",
      avatar: {},
    },
  }),
  "DELETE /me": buildBareRequest,
  "POST /me/email/code": () => ({
    body: { email: `${randomUUID()}@example.com` },
  }),
  "PUT /me/email": async ({ alex }, server) => {
    const email = `${randomUUID()}@example.com`;
    await alex.post("/me/email/code", { email });
    return { body: { code: server.mailbox.getLatestCode(email) } };
  },
  "GET /sessions": buildBareRequest,
  "DELETE /sessions/current": buildBareRequest,
  "DELETE /sessions/others": buildBareRequest,
  "DELETE /sessions/:id": async ({ alex }, server) => {
    await createUser(server, { email: alex.email });
    const { sessions } = await alex.get("/sessions");
    return { params: { id: sessions.at(-1).id } };
  },
  "GET /couple/invite": buildBareRequest,
  "POST /couple/invite": async (_couple, server) => ({
    sender: await createUser(server),
  }),
  "POST /couple/join": async (_couple, server) => {
    const { code } = await (await createUser(server)).post("/couple/invite");
    return { sender: await createUser(server), body: { code } };
  },
  "DELETE /couple": buildBareRequest,
  "POST /export": ({ coupleId }) => ({ body: { coupleId } }),
  "GET /export/:coupleId/:scope": async ({ alex }) => ({
    signedUrl: (await alex.post("/export")).url,
  }),
  "GET /nudges": buildBareRequest,
  "POST /nudges": buildBareRequest,
  "PUT /nudges/:id/seen": async ({ sam }) => ({
    params: { id: (await sam.post("/nudges")).id },
  }),
};
