import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import which from "which";

import { getPorts } from "./addresses";
import { UsageError } from "./processes";

const MIN_PORT = 1024;
const MAX_PORT = 65_000;

export function findFirebaseCli(): string {
  const path = which.sync("firebase", { nothrow: true });
  if (!path)
    throw new UsageError(
      "The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14",
    );
  return path;
}

/** macOS has a `java` on PATH even without a runtime, so the check runs it. */
function requireJava(): void {
  if (spawnSync("java", ["-version"]).status !== 0)
    throw new UsageError(
      "Java is not on PATH. The Firestore emulator needs Java 17 or later.",
    );
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path)
    throw new UsageError(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  return path;
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port);
    try {
      await once(server, "listening");
    } catch {
      throw new UsageError(
        `Port ${port} is in use. Stop the program that listens on it, or move the stack with --port (npm run dev) or NOTINHA_TEST_PORT (tests).`,
      );
    }
    await once(server.close(), "close");
  }
}

export async function checkPrerequisites(port: number): Promise<void> {
  findFirebaseCli();
  requireJava();
  await requireFreePorts(Object.values(getPorts(port)));
}

export function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT)
    throw new UsageError(
      `The port must be an integer from ${MIN_PORT} to ${MAX_PORT}, not "${text}".`,
    );
  return port;
}
