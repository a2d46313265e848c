import { createStore } from "jotai";

import { stateDirectoryAtom } from "@/libs/storage/state-file";
import type { FileStorage } from "@/services/core/types";

export type MemoryFileStorage = FileStorage & {
  files: Map<string, string>;
  isFull: boolean;
};

/** A copied file holds its source URI as content. Set `isFull` to make every write fail. */
export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, string>();
  const listPathsBelow = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const storage: MemoryFileStorage = {
    files,
    isFull: false,
    readText: (path) => files.get(path) ?? null,
    writeText(path, content) {
      if (storage.isFull) throw new Error("ENOSPC: no space left on device");
      files.set(path, content);
    },
    listFileNames: (directory) =>
      listPathsBelow(directory).map((path) => path.slice(directory.length + 1)),
    copyFile: async (sourceUri, path) => storage.writeText(path, sourceUri),
    getFileUri: async (path) => files.get(path) ?? `file:///missing/${path}`,
    delete: (path) =>
      [path, ...listPathsBelow(path)].forEach((filePath) =>
        files.delete(filePath),
      ),
  };
  return storage;
}

/** A second store over the same `fileStorage` is the app after a restart. */
export function createStateStore(
  fileStorage: FileStorage,
  onCorruptFile: (path: string) => void = () => {},
) {
  const store = createStore();
  store.set(stateDirectoryAtom, {
    fileStorage,
    path: "users/test",
    onCorruptFile,
  });
  return store;
}
