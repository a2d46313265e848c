import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { Clock } from "@notinha/functions/core/services";

const OFFSET_FILE_NAME = "clock-offset.txt";

export function readClockOffset(dataDirectory: string): number {
  const path = join(dataDirectory, OFFSET_FILE_NAME);
  return existsSync(path) ? Number(readFileSync(path, "utf8")) : 0;
}

export function writeClockOffset(
  dataDirectory: string,
  offsetMs: number,
): void {
  const path = join(dataDirectory, OFFSET_FILE_NAME);
  writeFileSync(`${path}.tmp`, String(offsetMs));
  renameSync(`${path}.tmp`, path);
}

/** A running clock, shifted by an offset that every function's process reads from the same file. */
export function createFileClock(dataDirectory: string): Clock {
  return { getTime: () => Date.now() + readClockOffset(dataDirectory) };
}
