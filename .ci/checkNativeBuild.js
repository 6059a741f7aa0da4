// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkBundles } from "./nativeBuild/bundles.js";
import { checkProjects } from "./nativeBuild/projects.js";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "twomorrow-"));
try {
  checkProjects(path.join(temporaryDirectory, "project"));
  checkBundles(path.join(temporaryDirectory, "export"));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
