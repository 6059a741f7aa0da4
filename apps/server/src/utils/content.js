import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const CONTENT_DIRECTORY = path.join(import.meta.dirname, "../../content");

export function readContentFile(fileName) {
  return JSON.parse(
    readFileSync(path.join(CONTENT_DIRECTORY, fileName), "utf8"),
  );
}

/** Concatenates the JSON arrays in `directoryName`, in file name order. */
export function readContentDirectory(directoryName) {
  return readdirSync(path.join(CONTENT_DIRECTORY, directoryName))
    .filter((fileName) => fileName.endsWith(".json"))
    .sort()
    .flatMap((fileName) => readContentFile(path.join(directoryName, fileName)));
}
