import { uniq } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "./types";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteEntry(path: string): void {
  // On iOS, constructing a File for a directory's path can throw.
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return;
  const entry = isDirectory
    ? new Directory(Paths.document, path)
    : getFile(path);
  entry.delete();
}

const TEMPORARY_SUFFIX = ".tmp";

export const deviceFileStorage: FileStorage = {
  readText(path) {
    // A move deletes its destination first, so a crash in between leaves only the temporary file.
    const file = [getFile(path), getFile(path + TEMPORARY_SUFFIX)].find(
      ({ exists }) => exists,
    );
    return file?.textSync() ?? null;
  },
  writeText(path, content) {
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    createParentDirectory(temporaryFile);
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },
  listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    const names = directory.exists
      ? directory.list().map(({ name }) => name)
      : [];
    return uniq(names.map((name) => name.replace(TEMPORARY_SUFFIX, "")));
  },
  async copyFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file, { overwrite: true });
  },
  getFileUri: async (path) => getFile(path).uri,
  delete(path) {
    deleteEntry(path + TEMPORARY_SUFFIX);
    deleteEntry(path);
  },
};
