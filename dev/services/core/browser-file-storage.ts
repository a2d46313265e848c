import { uniq } from "es-toolkit";

import type { FileStorage } from "@/services/core/types";

const KEY_PREFIX = "file/";
const CACHE_NAME = "files";

function listPaths(): string[] {
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Text is kept in localStorage, which is synchronous. A copied file has an empty entry there, and its content in the Cache API. */
export const browserFileStorage: FileStorage = {
  readText: (path) => localStorage.getItem(KEY_PREFIX + path),
  writeText: (path, content) =>
    localStorage.setItem(KEY_PREFIX + path, content),
  listFileNames: (directory) =>
    uniq(
      listPaths()
        .filter((path) => path.startsWith(`${directory}/`))
        .flatMap((path) => path.slice(directory.length + 1).split("/", 1)),
    ),
  async copyFile(sourceUri, path) {
    const content = await (await fetch(sourceUri)).blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(content));
    localStorage.setItem(KEY_PREFIX + path, "");
  },
  async getFileUri(path) {
    const response = await caches.match(`/${path}`);
    if (!response) throw new Error(`No file was copied to ${path}`);
    return URL.createObjectURL(await response.blob());
  },
  delete(path) {
    for (const filePath of listPaths()) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      localStorage.removeItem(KEY_PREFIX + filePath);
      void caches
        .open(CACHE_NAME)
        .then((cache) => cache.delete(`/${filePath}`));
    }
  },
};
