import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import { downloadArchive, readArchive } from "@twomorrow/test/archive";
import { listStoredFiles, postDailyPhoto } from "@twomorrow/test/media";
import { createCouple, startTestServer } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { trackDownload } from "#api/export/downloads";
import { loadViewerByToken } from "#utils/viewer";
import { runCleanup } from "../src/jobs.js";
import {
  holdLock,
  pauseNextCall,
  waitForBlockedQueries,
} from "./support/interleaving.js";

const PHOTO_DATE = "2027-03-10";
// How fetch reports a connection that closed before the body's end.
const ABORTED_BODY_MESSAGE = "terminated";
const server = setUpSuiteServer();
let alex, sam, samPhotoKey;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  await postDailyPhoto(alex, PHOTO_DATE);
  samPhotoKey = (await postDailyPhoto(sam, PHOTO_DATE)).mine.mediaKey;
});

async function startDownload() {
  return fetch((await alex.post("/export")).url);
}

/** Pauses Alex's download at its first file. The returned function resumes it and reads the archive. */
async function startPausedDownload() {
  const fileRead = pauseNextCall(server.services.mediaStore, "read");
  const response = await startDownload();
  await fileRead.paused;
  return function finishDownload() {
    fileRead.resume();
    return readArchive(response);
  };
}

function downloadFromFailingDisk() {
  const read = vi.spyOn(server.services.mediaStore, "read");
  read.mockRejectedValueOnce(new Error("EIO"));
  return downloadArchive(alex).finally(() => read.mockRestore());
}

/** A download by Alex that has sent its first chunk. `next()` sends another and `return()` cancels it. */
async function startManualDownload() {
  const viewer = await loadViewerByToken(server.services, alex.token);
  const download = trackDownload(server.services, viewer, ["first", "second"]);
  await download.next();
  return download;
}

async function getDeletionError(user) {
  return (await user.request("DELETE", "/me")).body.error;
}

describe("a photo that is deleted", () => {
  test("while the records are read is in the archive", async () => {
    const releaseLock = await holdLock(server, sql`LOCK TABLE goals`);
    const archive = downloadArchive(alex);
    await waitForBlockedQueries(server, 1);

    await sam.delete(`/photos/${PHOTO_DATE}`);
    await releaseLock();

    expect((await archive).files.has(`media/${samPhotoKey}.jpg`)).toBe(true);
  });

  test("while the files are sent is in the archive", async () => {
    const finishDownload = await startPausedDownload();

    await sam.delete(`/photos/${PHOTO_DATE}`);
    await runCleanup(server.services);

    const { files } = await finishDownload();
    expect(files.has(`media/${samPhotoKey}.jpg`)).toBe(true);
  });

  test("during a download loses its files in the cleanup after it", async () => {
    const finishDownload = await startPausedDownload();
    await sam.delete(`/photos/${PHOTO_DATE}`);
    await finishDownload();

    await runCleanup(server.services);

    expect(listStoredFiles(server, samPhotoKey)).toEqual([]);
  });
});

describe.each(["/couple", "/me"])("DELETE %s", (path) => {
  test("is refused during one's own download, also by another server", async () => {
    const { databaseUrl, clock } = server;
    const otherServer = await startTestServer({ databaseUrl, clock });
    onTestFinished(otherServer.stop);
    const finishDownload = await startPausedDownload();

    const response = await otherServer.anonymous.request(
      "DELETE",
      path,
      {},
      { Authorization: `Bearer ${alex.token}` },
    );

    expect(response).toMatchObject({
      status: 409,
      body: { error: "export_in_progress" },
    });
    await finishDownload();
  });

  test("succeeds as soon as the download has finished", async () => {
    await downloadArchive(alex);

    expect((await alex.request("DELETE", path)).status).toBe(200);
  });

  test("succeeds during the partner's download", async () => {
    await startManualDownload();

    expect((await sam.request("DELETE", path)).status).toBe(200);
  });

  test("is refused once after a failed download", async () => {
    await expect(downloadFromFailingDisk()).rejects.toThrow();

    const responses = [
      await alex.request("DELETE", path),
      await alex.request("DELETE", path),
    ];

    expect(responses).toMatchObject([
      { status: 409, body: { error: "export_failed" } },
      { status: 200 },
    ]);
  });
});

describe("a download", () => {
  test("finishes although the partner unpairs", async () => {
    const finishDownload = await startPausedDownload();

    await sam.delete("/couple");

    const { files } = await finishDownload();
    expect(files.has(`media/${samPhotoKey}.jpg`)).toBe(true);
  });

  test("is aborted when the partner's account is deleted with its files", async () => {
    const finishDownload = await startPausedDownload();

    await sam.delete("/me");

    await expect(finishDownload()).rejects.toThrow(ABORTED_BODY_MESSAGE);
  });

  test("is aborted when the partner's account is deleted before the records are read", async () => {
    const snapshot = pauseNextCall(server.db, "runTransaction");
    const response = await startDownload();
    await snapshot.paused;

    await sam.delete("/me");
    snapshot.resume();

    await expect(readArchive(response)).rejects.toThrow(ABORTED_BODY_MESSAGE);
  });

  test("is aborted when a file cannot be read", async () => {
    await expect(downloadFromFailingDisk()).rejects.toThrow(
      ABORTED_BODY_MESSAGE,
    );
  });

  test("that the client cancels counts as failed", async () => {
    const download = await startManualDownload();

    await download.return();

    expect(await getDeletionError(alex)).toBe("export_failed");
  });

  test("that sends nothing for three minutes counts as failed", async () => {
    await startManualDownload();

    server.clock.advanceBy(3 * MINUTE_MS);

    expect(await getDeletionError(alex)).toBe("export_failed");
  });

  test("that keeps sending counts as running after three minutes", async () => {
    const download = await startManualDownload();

    server.clock.advanceBy(2 * MINUTE_MS);
    await download.next();
    server.clock.advanceBy(MINUTE_MS);

    expect(await getDeletionError(alex)).toBe("export_in_progress");
  });

  test("that finishes supersedes a failed one", async () => {
    await (await startManualDownload()).return();

    await downloadArchive(alex);

    expect((await alex.request("DELETE", "/me")).status).toBe(200);
  });

  test("that failed a week ago refuses nothing", async () => {
    await (await startManualDownload()).return();

    server.clock.advanceBy(7 * DAY_MS);
    await runCleanup(server.services);

    expect((await alex.request("DELETE", "/me")).status).toBe(200);
  });
});
