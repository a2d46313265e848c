import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";

import sirv from "sirv";

import { REPOSITORY_DIRECTORY } from "../../functions/scripts/bundle-options";
import { DEFAULT_TEST_PORT } from "./addresses";
import { startBackend } from "./backend";
import { getEmulatorEnvironment, getStackDirectory } from "./emulators";
import { EXPO_ENVIRONMENT, EXPO_SCRIPT } from "./expo";
import { checkPrerequisites, findChromium, parsePort } from "./prerequisites";
import { addCleanup, runScript } from "./processes";

export const PLAYWRIGHT_SCRIPT = "@playwright/test/cli";

/** A static export loads several times faster than Metro's development bundle. */
async function servePreviewExport(port: number): Promise<void> {
  const directory = join(getStackDirectory(port), "preview");
  await runScript(
    EXPO_SCRIPT,
    ["export", "--platform", "web", "--no-minify", "--output-dir", directory],
    {
      cwd: join(REPOSITORY_DIRECTORY, "dev"),
      env: EXPO_ENVIRONMENT,
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const server = createServer(sirv(directory, { single: true, maxAge: 3600 }));
  await once(server.listen(port, "127.0.0.1"), "listening");
  addCleanup(() => server.close());
}

/**
 * Starts an empty backend and the browser preview, unless `NOTINHA_STACK_PORT` names a running stack.
 * Either way, child processes find the stack through their environment.
 */
export async function prepareTestStack({
  needsBrowser,
}: {
  needsBrowser: boolean;
}): Promise<number> {
  const runningPort = process.env.NOTINHA_STACK_PORT;
  const port = parsePort(
    runningPort ?? process.env.NOTINHA_TEST_PORT ?? String(DEFAULT_TEST_PORT),
  );
  if (needsBrowser) findChromium();
  if (!runningPort) {
    await checkPrerequisites(port);
    await rm(getStackDirectory(port), { recursive: true, force: true });
    console.log("Starting the test stack…");
    await Promise.all([
      needsBrowser && servePreviewExport(port),
      startBackend({
        port,
        dataDirectory: join(getStackDirectory(port), "data"),
        isInteractive: false,
      }),
    ]);
  }
  Object.assign(process.env, getEmulatorEnvironment(port));
  return port;
}
