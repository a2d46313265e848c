import { readFileSync } from "node:fs";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";

import type { BuildOptions } from "esbuild";

export const REPOSITORY_DIRECTORY = resolve(__dirname, "../..");

/** The Firebase runtime loads the first three itself; the others ship native code or WebAssembly. */
const EXTERNAL_PACKAGES = [
  "express",
  "firebase-admin",
  "firebase-functions",
  "heic-decode",
  "onnxruntime-node",
  "sharp",
  "zxing-wasm",
];

/** In CommonJS output, a dynamically imported module and its external packages load on first use. */
export function getBundleOptions(
  entryPath: string,
  outputDirectory: string,
): BuildOptions {
  return {
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [entryPath],
    outfile: join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: [...EXTERNAL_PACKAGES, "#models/*"],
    sourcemap: true,
    sourcesContent: false,
    logLevel: "warning",
  };
}

/** Writes a `package.json` that pins each external package to its version in the root lock file. */
export async function writeManifest(
  outputDirectory: string,
  nodeMajorVersion: number,
): Promise<void> {
  const { packages } = JSON.parse(
    readFileSync(join(REPOSITORY_DIRECTORY, "package-lock.json"), "utf8"),
  );
  const manifest = {
    name: "notinha-functions",
    private: true,
    main: "index.js",
    imports: { "#models/*": "./models/*" },
    engines: { node: String(nodeMajorVersion) },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [
        name,
        packages[`node_modules/${name}`].version,
      ]),
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    join(outputDirectory, "package.json"),
    JSON.stringify(manifest, null, 2),
  );
}

export function copyModels(outputDirectory: string): Promise<void> {
  return cp(
    join(REPOSITORY_DIRECTORY, "functions", "models"),
    join(outputDirectory, "models"),
    { recursive: true },
  );
}

export const VITE_SCRIPT = join(
  REPOSITORY_DIRECTORY,
  "node_modules/vite/bin/vite.js",
);

/** Returns the arguments with which Vite builds the moderator page whose `index.html` is in `rootDirectory`. */
export function getPageBuildArguments(
  rootDirectory: string,
  outputDirectory: string,
): string[] {
  return [
    "build",
    join(REPOSITORY_DIRECTORY, rootDirectory),
    `--config=${join(REPOSITORY_DIRECTORY, "admin/vite.config.ts")}`,
    `--outDir=${outputDirectory}`,
  ];
}
