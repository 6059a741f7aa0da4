import { createApp } from "@twomorrow/server/createApp";
import { ACCOUNT_REQUESTS } from "./requests/accountRequests.js";
import { DIARY_REQUESTS } from "./requests/diaryRequests.js";
import { PLAN_REQUESTS } from "./requests/planRequests.js";
import { QUESTION_REQUESTS } from "./requests/questionRequests.js";

/**
 * For each route, `(couple, server) => ({ params, query, body, sender, signedUrl })`: it creates
 * what the route needs and describes a valid request. `sender` defaults to `couple.alex`.
 */
export const REQUEST_BUILDERS = {
  ...ACCOUNT_REQUESTS,
  ...QUESTION_REQUESTS,
  ...DIARY_REQUESTS,
  ...PLAN_REQUESTS,
};

/** The router's own list, as "METHOD /pattern". */
export function listRoutes() {
  const routes = createApp({}).routes.filter(({ path }) => path !== "/*");
  return [...new Set(routes.map(({ method, path }) => `${method} ${path}`))];
}

export async function buildRequest(route, couple, server) {
  const [method, pattern] = route.split(" ");
  const request = await REQUEST_BUILDERS[route](couple, server);
  return { method, pattern, sender: couple.alex, ...request };
}

function getRequestPath({ pattern, params, query, signedUrl }) {
  if (signedUrl) return signedUrl.slice(new URL(signedUrl).origin.length);
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export function sendRequest(request) {
  const { sender, method, body, headers } = request;
  return sender.request(method, getRequestPath(request), body, headers);
}
