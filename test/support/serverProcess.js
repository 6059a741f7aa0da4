import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { MAIL_FROM } from "@twomorrow/dev/server/mailbox";
import { TEST_SECRET_KEY } from "./database.js";

export const SERVER_DIRECTORY = path.join(
  import.meta.dirname,
  "../../apps/server",
);

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Runs `command` with exactly `env`. */
export function spawnCommand(command, args, env) {
  const child = spawn(command, args, { env });
  const exitCode = once(child, "close").then(([code]) => code);
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  function waitForOutput(text) {
    return new Promise((resolve, reject) => {
      child.stdout.on("data", () => output.includes(text) && resolve());
      exitCode.then((code) =>
        reject(new Error(`${args[0]} exited with ${code}: ${output}`)),
      );
    });
  }

  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return exitCode;
  }

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    waitForOutput,
    stop,
  };
}

export function spawnScript(scriptPath, env, args = []) {
  return spawnCommand(process.execPath, [scriptPath, ...args], env);
}

export function buildServerEnv({ databaseUrl, smtpUrl, mediaDirectory, port }) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM,
    SECRET_KEY: TEST_SECRET_KEY,
    MEDIA_DIR: mediaDirectory,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    HOST: "127.0.0.1",
    PORT: String(port),
  };
}

/** Starts the production entry in its own process, on the system clock. */
export async function startServerProcess(settings) {
  const port = settings.port ?? (await findFreePort());
  const env = buildServerEnv({ ...settings, port });
  const child = spawnScript(path.join(SERVER_DIRECTORY, "index.js"), env);
  await child.waitForOutput("listening");
  return { ...child, port, url: env.PUBLIC_URL };
}
