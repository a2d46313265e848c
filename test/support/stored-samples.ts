import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SAMPLE_DIRECTORY = join(__dirname, "../stored-data");

/** Returns the `[name, sample]` pairs of the files that record what releases wrote. Add files, and never change one. */
export function readStoredSamples(prefix: "device" | "firestore") {
  return readdirSync(SAMPLE_DIRECTORY)
    .filter((fileName) => fileName.startsWith(prefix))
    .flatMap((fileName) =>
      Object.entries<{ formatVersion: number; value?: unknown }>(
        JSON.parse(
          readFileSync(join(SAMPLE_DIRECTORY, fileName), "utf8"),
          (_key, value) =>
            value?.type === "Buffer" ? Buffer.from(value) : value,
        ),
      ),
    );
}

/** A migration may move a value, but must keep it. */
export function listLeafValues(value: unknown): unknown[] {
  if (value === null) return [];
  return typeof value === "object"
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}
