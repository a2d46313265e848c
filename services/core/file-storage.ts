import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "./types";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

const TEMPORARY_SUFFIX = ".tmp";

export const deviceFileStorage: FileStorage = {
  readText(path) {
    const file = getFile(path);
    return file.exists ? file.textSync() : null;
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
    return names.filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
  },
  async copyFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file, { overwrite: true });
  },
  getFileUri: async (path) => getFile(path).uri,
  delete(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists)
      (isDirectory
        ? new Directory(Paths.document, path)
        : getFile(path)
      ).delete();
  },
};
