import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { createApiClient } from "@twomorrow/dev/server/apiClient";
import { expect, onTestFinished, test } from "vitest";
import { downloadArchive } from "../support/archive.js";
import { createDeployment } from "../support/deployment.js";
import { createPopulatedCouple } from "../support/populatedCouple.js";

const MANUAL_PATH = path.join(
  import.meta.dirname,
  "../../docs/running-a-server.md",
);

/** Runs the first shell block under `heading` in the manual, so that the documented text is tested. */
async function runDocumentedCommands(heading, deployment, backupDirectory) {
  const section = (await readFile(MANUAL_PATH, "utf8")).split(
    `${heading}\n`,
  )[1];
  const [, script] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)("sh", ["-ec", script], {
    env: {
      ...process.env,
      DATABASE_URL: deployment.databaseUrl,
      MEDIA_DIR: deployment.mediaDirectory,
      BACKUP_DIR: backupDirectory,
    },
  });
}

async function readAllContent(user) {
  const { records, files } = await downloadArchive(user);
  const mediaFiles = [...files]
    .filter(([name]) => name.startsWith("media/"))
    .map(([name, bytes]) => [name, bytes.toString("base64")]);
  return { records: { ...records, exportedAt: null }, mediaFiles };
}

test("the documented backup restores every record and file into an empty server", async () => {
  const backupDirectory = await mkdtemp(
    path.join(tmpdir(), "twomorrow-backup-"),
  );
  const source = await createDeployment();
  const target = await createDeployment({ templateName: "template0" });
  onTestFinished(() =>
    Promise.all([
      source.destroy(),
      target.destroy(),
      rm(backupDirectory, { recursive: true }),
    ]),
  );
  const { alex } = await createPopulatedCouple(await source.startServer());
  const expectedContent = await readAllContent(alex);

  await runDocumentedCommands("### Back up", source, backupDirectory);
  await runDocumentedCommands("### Restore", target, backupDirectory);
  const { url } = await target.startServer();

  expect(expectedContent.mediaFiles.length).toBeGreaterThan(5);
  expect(await readAllContent(createApiClient(url, alex.token))).toEqual(
    expectedContent,
  );
}, 180_000);
