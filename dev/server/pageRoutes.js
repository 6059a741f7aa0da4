import { on } from "node:events";
import path from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { DAY_MS } from "@twomorrow/rules";
import { runCleanup } from "@twomorrow/server/jobs";
import { Hono } from "hono";
import { streamSSE } from "hono/streaming";
import { saveDevState } from "./devState.js";

function servePageFile(fileName) {
  return serveStatic({
    path: path.join(import.meta.dirname, "../page", fileName),
  });
}

async function streamMail(stream, mailbox) {
  const newMessages = on(mailbox.events, "message");
  stream.onAbort(() => newMessages.return());
  const sendMessage = (message) =>
    stream.writeSSE({ data: JSON.stringify(message) });
  for (const message of [...mailbox.messages]) await sendMessage(message);
  for await (const [message] of newMessages) await sendMessage(message);
}

export function createPageRoutes(mailbox) {
  return new Hono()
    .get("/", (c) => c.redirect("/dev"))
    .get("/dev", servePageFile("index.html"))
    .get("/dev/page.css", servePageFile("page.css"))
    .get("/dev/page.js", servePageFile("page.js"))
    .get("/dev/mail", (c) =>
      streamSSE(c, (stream) => streamMail(stream, mailbox)),
    )
    .post("/dev/clock/tomorrow", async (c) => {
      const { clock, db } = c.var.services;
      clock.advanceBy(DAY_MS);
      await saveDevState(db, { clockOffsetMs: clock.getOffsetMs() });
      await runCleanup(c.var.services);
      return c.json({ now: clock.now() });
    });
}
