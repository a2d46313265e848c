import { AppError } from "@notinha/domain/errors";
import {
  getFormatVersion,
  parseStoredValue,
} from "@notinha/domain/stored-format";
import { attempt } from "es-toolkit";
import { atom } from "jotai";
import { z } from "zod";

import type { FileStorage } from "@/services/core/types";

const stateFileSchema = z.object({
  formatVersion: z.int(),
  value: z.unknown(),
});

/** Where one jotai store keeps its files: the device's directory, or one user's. */
export type StateDirectory = {
  fileStorage: FileStorage;
  path: string;
  onCorruptFile: (path: string) => void;
};

export const DEVICE_DIRECTORY = "device";

/** modules/backup-exclusion depends on the name of the parent directory. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export const stateDirectoryAtom = atom<StateDirectory | null>(null);

export const requiredStateDirectoryAtom = atom((get) => {
  const directory = get(stateDirectoryAtom);
  if (!directory)
    throw new Error(
      "Persisted state requires a store with stateDirectoryAtom set",
    );
  return directory;
});

/** Returns undefined for a missing file. An invalid file is moved to `corrupt/` and reported. */
export function loadStateFile<Value>(
  directory: StateDirectory,
  fileName: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const { fileStorage, path, onCorruptFile } = directory;
  const content = fileStorage.readText(`${path}/${fileName}`);
  if (content === null) return undefined;

  const [, file] = attempt(() => {
    const { formatVersion, value } = stateFileSchema.parse(JSON.parse(content));
    return { value: parseStoredValue(schema, value, formatVersion) };
  });
  if (file) return file.value;

  // On a full disk the copy fails, and the original stays where it is.
  attempt(() => {
    fileStorage.writeText(`${path}/corrupt/${fileName}`, content);
    fileStorage.delete(`${path}/${fileName}`);
  });
  onCorruptFile(fileName);
  return undefined;
}

export function saveStateFile<Value>(
  { fileStorage, path }: StateDirectory,
  fileName: string,
  schema: z.ZodType<Value>,
  value: Value,
): void {
  try {
    fileStorage.writeText(
      `${path}/${fileName}`,
      JSON.stringify({ formatVersion: getFormatVersion(schema), value }),
    );
  } catch (cause) {
    throw new AppError("deviceStorageFailed", `Could not write ${fileName}`, {
      cause,
    });
  }
}
