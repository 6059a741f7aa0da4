import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");

export function runExpo(projectDirectory, commandArguments) {
  execFileSync("npx", ["expo", ...commandArguments], {
    cwd: projectDirectory,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      SERVER_URL: "https://twomorrow.example",
    },
  });
}
