import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { MOBILE_DIRECTORY, runExpo } from "./expoCli.js";

const MAX_BUNDLE_BYTES = 8_000_000;
const DEV_TEXT_PATTERN = /\b(Maya|Theo)\b|\/dev\/(login|clock|subscription)/i;
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench|apps\/mobile\/test)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Reads the source map, because bytecode packs its strings together and would match by accident. */
function listOwnModules(bundlePath) {
  const { sources, sourcesContent } = readJson(`${bundlePath}.map`);
  return sources
    .map((source, index) => ({ source, content: sourcesContent[index] }))
    .filter(({ source }) => !source.includes("/node_modules/"));
}

function checkBundle(platform, bundlePath) {
  const modules = listOwnModules(bundlePath);
  assert.ok(
    modules.some(
      ({ source, content }) =>
        source === "/apps/mobile/device/services.js" && content,
    ),
    `The ${platform} source map lacks the production services.`,
  );
  const devModules = modules
    .filter(
      ({ source, content }) =>
        TOOLING_PATH_PATTERN.test(source) || DEV_TEXT_PATTERN.test(content),
    )
    .map(({ source }) => source);
  assert.deepEqual(
    devModules,
    [],
    `The ${platform} bundle holds dev tooling: ${devModules}`,
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`,
  );
}

/** Exports both Hermes bundles from the production entry into `outputDirectory`, and checks them. */
export function checkBundles(outputDirectory) {
  runExpo(MOBILE_DIRECTORY, [
    "export",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  const { fileMetadata } = readJson(
    path.join(outputDirectory, "metadata.json"),
  );
  for (const platform of ["ios", "android"]) {
    checkBundle(
      platform,
      path.join(outputDirectory, fileMetadata[platform].bundle),
    );
  }
}
