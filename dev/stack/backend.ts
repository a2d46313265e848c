import type { ChildProcess } from "node:child_process";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import { milliseconds } from "date-fns";
import { range } from "es-toolkit";
import { context } from "esbuild";

import {
  copyModels,
  getBundleOptions,
  getPageBuildArguments,
  VITE_SCRIPT,
  writeManifest,
} from "../../functions/scripts/bundle-options";
import {
  type CallControl,
  createControlClient,
} from "../control/control-client";
import { getModeratorPageDirectory } from "../functions/moderation";
import { getFunctionsUrl, getPorts } from "./addresses";
import { getStackDirectory, startEmulators } from "./emulators";
import { addCleanup, runScript, UsageError } from "./processes";
import { startSmtpServer } from "./smtp-server";

const MAINTENANCE_INTERVAL_MS = milliseconds({ minutes: 1 });
const MAX_HEAP_MEGABYTES = 1536;
/** The number of requests that one screen sends at once. */
const WARM_WORKER_COUNT = 4;

type BackendOptions = {
  port: number;
  dataDirectory: string;
  /** Keeps the data and rebuilds on change. */
  isInteractive: boolean;
  /** Lets a phone, and anyone else on the network, reach the emulators. */
  isOpenToNetwork?: boolean;
};

type Backend = { emulators: ChildProcess; callControl: CallControl };

async function buildFunctions(
  outputDirectory: string,
  shouldWatch: boolean,
): Promise<void> {
  await writeManifest(outputDirectory, parseInt(process.versions.node));
  await copyModels(outputDirectory);
  const bundler = await context(
    getBundleOptions("dev/functions/index.ts", outputDirectory),
  );
  addCleanup(() => bundler.dispose().catch(() => undefined));
  await bundler.rebuild().catch(() => {
    throw new UsageError("The functions did not build.");
  });
  if (shouldWatch) await bundler.watch();
}

/** The emulator starts a process for each concurrent request, which on a busy machine outlasts the app's timeout. */
async function warmUpWorkers(port: number): Promise<void> {
  const url = `${getFunctionsUrl({ host: "127.0.0.1", port })}/dispatchOperation`;
  await Promise.all(
    range(WARM_WORKER_COUNT).map(() =>
      fetch(url, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ data: null }),
      }),
    ),
  );
}

/** Starts the SMTP server and the emulators with the dev functions, and stops them when the command ends. */
export async function startBackend({
  port,
  dataDirectory,
  isInteractive,
  isOpenToNetwork = false,
}: BackendOptions): Promise<Backend> {
  const standInDirectory = join(dataDirectory, "stand-ins");
  await mkdir(standInDirectory, { recursive: true });
  // The emulator passes its environment on to the functions.
  process.env.NOTINHA_STACK_PORT = String(port);
  process.env.NOTINHA_DATA_DIRECTORY = standInDirectory;

  await buildFunctions(
    join(getStackDirectory(port), "functions"),
    isInteractive,
  );
  addCleanup(
    await startSmtpServer(
      getPorts(port).smtp,
      standInDirectory,
      ({ to, subject, text }) => {
        if (isInteractive) console.log(`Mail to ${to}: ${subject || text}`);
      },
    ),
  );
  const [emulators] = await Promise.all([
    startEmulators({
      port,
      host: isOpenToNetwork ? "0.0.0.0" : "127.0.0.1",
      functionsDirectory: "functions",
      exportDirectory: isInteractive ? join(dataDirectory, "emulators") : null,
      maxHeapMegabytes: MAX_HEAP_MEGABYTES,
    }),
    runScript(
      VITE_SCRIPT,
      getPageBuildArguments(
        "dev/admin",
        getModeratorPageDirectory(standInDirectory),
      ),
    ),
  ]);

  await warmUpWorkers(port);

  // The emulator does not run scheduled functions.
  const callControl = createControlClient({ host: "127.0.0.1", port });
  const timer = setInterval(
    () => callControl("runMaintenance").catch(console.error),
    MAINTENANCE_INTERVAL_MS,
  );
  addCleanup(() => clearInterval(timer));
  return { emulators, callControl };
}
