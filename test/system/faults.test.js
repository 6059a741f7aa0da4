import { setTimeout as sleep } from "node:timers/promises";
import { startMailbox } from "@twomorrow/dev/server/mailbox";
import sql from "sql-template-tag";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from "vitest";
import { createDeployment } from "../support/deployment.js";
import { ACCOUNT_REQUESTS } from "../support/requests/accountRequests.js";
import { createCouple, createUser } from "../support/server.js";
import { findFreePort } from "../support/serverProcess.js";
import { openSocket } from "../support/socket.js";
import { failDiskDuringUpload } from "./support/diskFault.js";
import { startSimulatedPhone } from "./support/simulatedPhone.js";

const COUPLE_COUNT = 12;
const FAULT_INTERVAL_MS = 400;
const POLL_OPTIONS = { timeout: 30_000 };

let deployment, servers;

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

afterAll(() => deployment.destroy());

async function cutDatabaseConnections() {
  await deployment.db.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
}

async function killAndRestartServer(index) {
  await servers[index].stop("SIGKILL");
  servers[index] = await deployment.startServer({ port: servers[index].port });
}

describe("after a stream of writes through kills, cut connections and dropped sockets", () => {
  const phonePairs = [];

  beforeAll(async () => {
    // These servers run on the system clock, so pick a zone that is far from its 07:00.
    const tz = new Date().getUTCHours() < 12 ? "Asia/Tokyo" : "UTC";
    const couples = [];
    for (let index = 0; index < COUPLE_COUNT; index += 1)
      couples.push(
        await createCouple(servers[0], { alex: { tz }, sam: { tz } }),
      );
    for (const [index, { alex, sam }] of couples.entries()) {
      phonePairs.push([
        await startSimulatedPhone(servers, alex, 2 * index),
        await startSimulatedPhone(servers, sam, 2 * index + 1),
      ]);
    }
    const phones = phonePairs.flat();
    const dropSockets = () => phones.forEach((phone) => phone.dropSocket());
    const faults = [
      cutDatabaseConnections,
      () => killAndRestartServer(0),
      dropSockets,
      () => killAndRestartServer(1),
      cutDatabaseConnections,
    ];

    const writing = new AbortController();
    const writeStreams = phones.map((phone) =>
      phone.writeUntil(writing.signal),
    );
    for (const injectFault of faults) {
      await sleep(FAULT_INTERVAL_MS);
      await injectFault();
    }
    writing.abort();
    await Promise.all(writeStreams);
    return () => phones.forEach((phone) => phone.stop());
  });

  test("the faults interrupted requests", () => {
    expect(phonePairs.flat().some((phone) => phone.state.retryCount > 0)).toBe(
      true,
    );
  });

  test("each acknowledged write is stored exactly once", async () => {
    for (const [first, second] of phonePairs) {
      const acknowledgedTexts = [
        ...first.state.acknowledgedTexts,
        ...second.state.acknowledgedTexts,
      ];

      expect((await first.fetchView()).todoTexts).toEqual(
        acknowledgedTexts.sort(),
      );
    }
  });

  test("no answer was shown before the viewer had sent their own", () => {
    expect(
      phonePairs.flat().filter((phone) => phone.state.sawAnswerEarly),
    ).toEqual([]);
  });

  test("each day unlocked once", async () => {
    for (const [phone] of phonePairs) {
      expect(await phone.fetchView()).toMatchObject({
        dayState: "unlocked",
        streak: 1,
      });
    }
  });

  test("both phones reach the server's state through events and reconnects alone", async () => {
    for (const phone of phonePairs.flat()) {
      await expect
        .poll(() => phone.state.view, POLL_OPTIONS)
        .toEqual(await phone.fetchView());
    }
  });
});

test("sockets are dropped after a gap in LISTEN, so that they refetch", async () => {
  const socket = await openSocket(servers[0], await createUser(servers[0]));

  await cutDatabaseConnections();

  expect(await socket.closeCode).toBe(1006);
});

test("a stopped mail server gives a clear error and uses up no sign-in code", async () => {
  const smtpPort = await findFreePort();
  const user = await createUser(
    await deployment.startServer({ smtpUrl: `smtp://127.0.0.1:${smtpPort}` }),
  );
  const { body } = ACCOUNT_REQUESTS["POST /auth/code"]();

  for (let index = 0; index < 6; index += 1) {
    expect(await user.request("POST", "/auth/code", body)).toMatchObject({
      status: 503,
      body: { error: "mail_unavailable" },
    });
  }
  const mailbox = await startMailbox(smtpPort);
  onTestFinished(mailbox.stop);
  await user.post("/auth/code", body);

  expect(mailbox.getLatestCode(body.email)).toMatch(/^\d{6}$/);
});

test("a disk failure in mid-upload is not acknowledged, and the retry stores one whole file", async () => {
  const { alex } = await createCouple(servers[0]);
  const headers = { "Idempotency-Key": "upload-1" };
  const { status, bytes } = await failDiskDuringUpload(
    alex,
    deployment.mediaDirectory,
    headers,
  );

  const { url } = await alex.post("/media", bytes, headers);

  expect(status).toBeGreaterThanOrEqual(500);
  expect(
    Buffer.from(await (await fetch(url)).arrayBuffer()).equals(bytes),
  ).toBe(true);
  expect(
    await deployment.db.query(
      sql`SELECT key FROM media WHERE author_id = ${alex.id}`,
    ),
  ).toHaveLength(1);
});
