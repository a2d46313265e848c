import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { MediaStorage } from "@notinha/functions/core/service-types/media-storage";

export function createDiskMediaStorage(directory: string): MediaStorage {
  return {
    async write(path, content) {
      await mkdir(dirname(join(directory, path)), { recursive: true });
      await writeFile(join(directory, path), content);
    },
    async read(path) {
      return existsSync(join(directory, path))
        ? readFile(join(directory, path))
        : null;
    },
    deleteDirectory: (path) =>
      rm(join(directory, path), { recursive: true, force: true }),
  };
}
