import { join } from "node:path";
import { parseArgs } from "node:util";

import { REPOSITORY_DIRECTORY } from "../../functions/scripts/bundle-options";
import { DEFAULT_DEV_PORT } from "./addresses";
import { checkPrerequisites, startBackend } from "./backend";
import { EXPO_ENVIRONMENT, EXPO_SCRIPT } from "./expo";
import { parsePort } from "./prerequisites";
import { runCommand, startScript, waitForExit } from "./processes";

runCommand(async () => {
  const { values } = parseArgs({
    options: { port: { type: "string", default: String(DEFAULT_DEV_PORT) } },
  });
  const port = parsePort(values.port);
  await checkPrerequisites(port);

  console.log("Starting the Firebase emulators…");
  const { emulators, callControl } = await startBackend({
    port,
    dataDirectory: join(REPOSITORY_DIRECTORY, ".data", String(port)),
    isInteractive: true,
  });
  await callControl("getClockOffset");

  const expo = startScript(
    EXPO_SCRIPT,
    ["start", "dev", "--dev-client", "--port", String(port)],
    { cwd: REPOSITORY_DIRECTORY, env: EXPO_ENVIRONMENT },
  );
  console.log(
    `Notinha is ready: http://localhost:${port} (process ${process.pid})`,
  );
  await Promise.race([waitForExit(expo), waitForExit(emulators)]);
});
