import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SOURCE_DIRECTORY = join(__dirname, "../../functions/src");

/** Returns the id of every collection that the functions define. */
export function listCollectionIds(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".ts") && !path.includes("__tests__"))
    .flatMap((path) => [
      ...readFileSync(join(SOURCE_DIRECTORY, path), "utf8").matchAll(
        /defineCollection(?:<.+?>)?\(\s*"(\w+)"/g,
      ),
    ])
    .flatMap(([, collectionId]) => collectionId ?? [])
    .sort();
}
