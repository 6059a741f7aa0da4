import { listRoutes } from "../../support/routeRequests.js";

// A route that is in none of these lists must require a couple.
const PUBLIC_ROUTES = ["GET /health", "POST /auth/code", "POST /auth/token"];
export const SIGNED_ROUTES = [
  "GET /media/:key/:fileName",
  "GET /export/:coupleId/:scope",
];
export const SESSION_ROUTES = [
  "GET /me",
  "PATCH /me",
  "DELETE /me",
  "POST /me/email/code",
  "PUT /me/email",
  "GET /sessions",
  "DELETE /sessions/current",
  "DELETE /sessions/others",
  "DELETE /sessions/:id",
  "GET /couple/invite",
  "POST /couple/invite",
  "POST /couple/join",
  "POST /export",
];
export const COUPLE_ROUTES = listRoutes().filter(
  (route) =>
    ![...PUBLIC_ROUTES, ...SIGNED_ROUTES, ...SESSION_ROUTES].includes(route),
);
