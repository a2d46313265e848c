import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { retry } from "es-toolkit";

import { REPOSITORY_DIRECTORY } from "../../functions/scripts/bundle-options";
import { TEST_LOGINS, TEST_PASSWORD } from "../control/test-logins";
import { DEFAULT_DEV_PORT, getWebUrl } from "./addresses";
import { startBackend } from "./backend";
import { EXPO_ENVIRONMENT, EXPO_SCRIPT } from "./expo";
import { checkPrerequisites, parsePort } from "./prerequisites";
import { runCommand, startScript, UsageError, waitForExit } from "./processes";

const POLL_INTERVAL_MS = 500;

function waitForExpo(port: number): Promise<unknown> {
  return retry(() => fetch(`http://localhost:${port}/status`), {
    delay: POLL_INTERVAL_MS,
  });
}

function printSummary(port: number, isOpenToNetwork: boolean): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  const phoneHint = isOpenToNetwork
    ? `http://${lanAddress ?? "localhost"}:${port} in a development build. Everyone on this network can reach the stack.`
    : "Start with: npm run dev -- --phone";
  console.log(`
Notinha is ready (process ${process.pid}). Ctrl-C stops it.

  Browser preview   http://localhost:${port}
  Phone             ${phoneHint}
  Moderator page    ${getWebUrl({ host: "localhost", port })}/admin/

  Free              ${TEST_LOGINS.free.email}
  Premium           ${TEST_LOGINS.premium.email}
  Moderator         ${TEST_LOGINS.moderator.email}
  Password          ${TEST_PASSWORD}

Sign-in codes appear here, and in the panel that the app's DEV button opens.
`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: String(DEFAULT_DEV_PORT) },
      phone: { type: "boolean", default: false },
    },
  });
  const port = parsePort(values.port);
  await checkPrerequisites(port);

  console.log("Starting the Firebase emulators…");
  const { emulators, callControl } = await startBackend({
    port,
    dataDirectory: join(REPOSITORY_DIRECTORY, ".data", String(port)),
    isInteractive: true,
    isOpenToNetwork: values.phone,
  });
  console.log(
    "Seeding… The first start writes a year of prices and takes longer.",
  );
  await callControl("seedData");

  const expo = startScript(
    EXPO_SCRIPT,
    [
      "start",
      "dev",
      "--dev-client",
      values.phone ? "--lan" : "--localhost",
      "--port",
      String(port),
    ],
    { cwd: REPOSITORY_DIRECTORY, env: EXPO_ENVIRONMENT },
  );
  void waitForExpo(port).then(() => printSummary(port, values.phone));
  await Promise.race([
    waitForExit(expo),
    waitForExit(emulators).then((exitCode) => {
      throw new UsageError(
        `The Firebase emulators exited with code ${exitCode}.`,
      );
    }),
  ]);
});
