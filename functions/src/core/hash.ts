import { createHash } from "node:crypto";

/** Returns a deterministic 128-bit hexadecimal id for `parts`. */
export function createHashId(...parts: (string | number | null)[]): string {
  return createHash("sha256")
    .update(JSON.stringify(parts))
    .digest("hex")
    .slice(0, 32);
}
