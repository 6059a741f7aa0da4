import { execFile } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const DEV_DIRECTORY = path.join(import.meta.dirname, "../../dev");
export const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** Bundles the dev entry for the browser into EXPORT_DIRECTORY. */
export async function exportWebApp() {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify"],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}

export async function serveWebApp() {
  const app = new Hono()
    .get("/favicon.ico", (c) => c.body(null, 204))
    .use(serveStatic({ root: EXPORT_DIRECTORY }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => promisify(server.close).call(server),
  };
}

/** Playwright's global setup. SKIP_WEB_EXPORT=1 reuses the last export. */
export default async function setUpWebApp() {
  if (!process.env.SKIP_WEB_EXPORT) await exportWebApp();
  const { url, close } = await serveWebApp();
  process.env.WEB_APP_URL = url;
  return close;
}
