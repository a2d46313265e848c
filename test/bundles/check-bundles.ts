import { readdirSync, readFileSync } from "node:fs";
import { dirname, join, relative, resolve } from "node:path";

const SOURCE_MAP_DIRECTORIES = [
  "build/app/_expo/static/js/ios",
  "build/app/_expo/static/js/android",
  "build/functions",
];

const TOOLING_SOURCE_PATTERN = /^(dev|test|bench)\/|\/__tests__\//;

/** Metro's sources start with a slash at the project's root. The other bundlers' are relative to the map. */
function listProjectSources(mapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(mapPath, "utf8"),
  );
  return sources
    .map((source) =>
      source.startsWith("/")
        ? source.slice(1)
        : relative(".", resolve(dirname(mapPath), source)),
    )
    .filter((source) => !source.includes("node_modules"));
}

for (const directory of SOURCE_MAP_DIRECTORIES) {
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => listProjectSources(join(directory, name)));
  if (!sources.some((source) => source.startsWith("domain/")))
    throw new Error(`No source map in ${directory} lists the project's files`);

  const toolingSources = sources.filter((source) =>
    TOOLING_SOURCE_PATTERN.test(source),
  );
  if (toolingSources.length > 0)
    throw new Error(`${directory} contains ${toolingSources.join(", ")}`);
  console.log(`${directory}: ${sources.length} sources, none for development`);
}
