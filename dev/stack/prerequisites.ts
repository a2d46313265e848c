import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import which from "which";

import { UsageError } from "./processes";

export function findFirebaseCli(): string {
  const path = which.sync("firebase", { nothrow: true });
  if (!path)
    throw new UsageError(
      "The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools",
    );
  return path;
}

/** macOS has a `java` on PATH even without a runtime, so the check runs it. */
export function requireJava(): void {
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
        `Port ${port} is in use. Stop the program that has it, or move all ports with: -- --port NUMBER`,
      );
    }
    await once(server.close(), "close");
  }
}

export function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000)
    throw new UsageError(
      `The port must be an integer from 1024 to 65000, not "${text}".`,
    );
  return port;
}
