import { type ChildProcess, spawn } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";

import { REPOSITORY_DIRECTORY } from "../../functions/scripts/bundle-options";
import { getPorts, PROJECT_ID } from "./addresses";
import { findFirebaseCli } from "./prerequisites";
import { addCleanup, stopProcess, UsageError } from "./processes";

type EmulatorOptions = {
  port: number;
  /** `0.0.0.0` lets a phone on the same network connect. */
  host: string;
  /** The bundled functions, relative to the stack's directory. With null, only Auth and Firestore start. */
  functionsDirectory: string | null;
  /** Where data is imported from and exported to. With null, it is discarded. */
  exportDirectory: string | null;
  maxHeapMegabytes: number;
};

const READY_MESSAGE = "All emulators ready";
const ROUTINE_OUTPUT_PATTERN =
  /Beginning execution of|Finished "|verification passed|Loaded functions definitions|function (initialized|ignored)|Emulator Hub host|reserved ports|Issues\? Report|Using node@|Received SIGINT|clean shutdown|Shutting down|: Stopping |^[│┌├└]|^\s*$/;

/** The stack's disposable files: configuration, bundles and logs. The emulator does not watch dot-directories. */
export function getStackDirectory(port: number): string {
  return join(REPOSITORY_DIRECTORY, "build", `stack-${port}`);
}

/** The variables that point the Admin SDK and the rules tests at a stack's emulators. */
export function getEmulatorEnvironment(port: number): Record<string, string> {
  const ports = getPorts(port);
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: "none",
  };
}

function createConfiguration({
  port,
  host,
  functionsDirectory,
}: EmulatorOptions): object {
  const ports = getPorts(port);
  return {
    firestore: { rules: join(REPOSITORY_DIRECTORY, "firestore.rules") },
    ...(functionsDirectory && { functions: { source: functionsDirectory } }),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      // Each backend test uses a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Shows the start-up output only if start-up fails, and afterwards whatever is not routine. */
function waitUntilReady(child: ChildProcess): Promise<void> {
  const startupLines: string[] = [];
  let isReady = false;
  return new Promise((resolve, reject) => {
    function handleLine(line: string): void {
      if (!isReady) startupLines.push(line);
      else if (!ROUTINE_OUTPUT_PATTERN.test(line)) console.error(line);
      if (line.includes("Failed to load function definition"))
        console.error(startupLines.splice(0).join("\n"));
      if (line.includes(READY_MESSAGE)) {
        isReady = true;
        resolve();
      }
    }
    for (const input of [child.stdout, child.stderr]) {
      if (input)
        createInterface({ input }).on("line", (line) =>
          handleLine(stripVTControlCharacters(line)),
        );
    }
    child.on("error", reject);
    child.on("close", () =>
      reject(
        new UsageError(
          `${startupLines.join("\n")}\nThe Firebase emulators did not start.`,
        ),
      ),
    );
  });
}

/** Starts the Firebase emulators, and stops them when the command ends. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<ChildProcess> {
  const { port, functionsDirectory, exportDirectory } = options;
  const stackDirectory = getStackDirectory(port);
  await mkdir(stackDirectory, { recursive: true });
  await writeFile(
    join(stackDirectory, "firebase.json"),
    JSON.stringify(createConfiguration(options), null, 2),
  );

  // The CLI finds its hub through a file in the temporary directory, named after the project alone.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "notinha-stack-"));
  addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const isWindows = process.platform === "win32";
  const child = spawn(
    isWindows ? "firebase" : findFirebaseCli(),
    [
      "emulators:start",
      `--project=${PROJECT_ID}`,
      `--only=auth,firestore${functionsDirectory ? ",functions" : ""}`,
      ...(exportDirectory
        ? [`--import=${exportDirectory}`, "--export-on-exit"]
        : []),
    ],
    {
      cwd: stackDirectory,
      stdio: ["ignore", "pipe", "pipe"],
      // A second SIGINT cancels the export, so the terminal's Ctrl-C must not reach the CLI as well.
      detached: !isWindows,
      shell: isWindows,
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        TEMP: temporaryDirectory,
        JAVA_TOOL_OPTIONS: `-Xmx${options.maxHeapMegabytes}m -XX:+UseSerialGC`,
        METADATA_SERVER_DETECTION: "none",
        NO_UPDATE_NOTIFIER: "1",
        // Discovery otherwise listens on a random port from 8000 to 9000, which can be one of the stack's.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      },
    },
  );
  addCleanup(() => stopProcess(child));
  await waitUntilReady(child);
  return child;
}
