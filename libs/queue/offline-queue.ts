import { type ErrorCode, errorCodeSchema } from "@notinha/domain/errors";
import { getMigrations, withMigrations } from "@notinha/domain/stored-format";
import { sortBy } from "es-toolkit";
import { type Atom, atom, type WritableAtom } from "jotai";
import { z } from "zod";

import {
  loadStateFile,
  requiredStateDirectoryAtom,
  saveStateFile,
} from "../storage/state-file";

export type QueueEntry<Payload> = {
  /** The entry's position in the queue, and the name of its file. */
  sequence: number;
  payload: Payload;
  /** Set when the server refused the entry, which is then skipped until this is cleared. */
  rejectionCode: ErrorCode | null;
};

export type OfflineQueue<Payload> = {
  entriesAtom: Atom<QueueEntry<Payload>[]>;
  /** The code of the first pending entry's last transient failure, or null. */
  failureCodeAtom: WritableAtom<ErrorCode | null, [ErrorCode | null], void>;
  /** Throws `deviceStorageFailed` when the entry cannot be saved. */
  addEntryAtom: WritableAtom<null, [Payload], void>;
  updateEntryAtom: WritableAtom<
    null,
    [sequence: number, changes: Partial<Omit<QueueEntry<Payload>, "sequence">>],
    void
  >;
  removeEntryAtom: WritableAtom<null, [sequence: number], void>;
};

/** A durable, ordered queue. Each entry has its own file, so a corrupt file loses no other entry. */
export function createOfflineQueue<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): OfflineQueue<Payload> {
  const entrySchema = withMigrations(
    z.object({
      sequence: z.int(),
      payload: payloadSchema,
      rejectionCode: errorCodeSchema.nullable(),
    }),
    getMigrations(payloadSchema).map((migrate) => (entry) => ({
      ...entry,
      payload: migrate(entry.payload as Record<string, unknown>),
    })),
  );
  const getFileName = (sequence: number): string => `${name}/${sequence}.json`;

  const loadedAtom = atom((get) => {
    const directory = get(requiredStateDirectoryAtom);
    const entries = directory.fileStorage
      .listFileNames(`${directory.path}/${name}`)
      .flatMap(
        (fileName) =>
          loadStateFile(directory, `${name}/${fileName}`, entrySchema) ?? [],
      );
    return sortBy(entries, ["sequence"]);
  });
  const writtenAtom = atom<QueueEntry<Payload>[] | null>(null);
  const entriesAtom = atom((get) => get(writtenAtom) ?? get(loadedAtom));
  // A sequence is not reused while the app runs, so a late response cannot remove a newer entry.
  const lastSequenceAtom = atom(0);

  return {
    entriesAtom,
    failureCodeAtom: atom<ErrorCode | null>(null),
    addEntryAtom: atom(null, (get, set, payload) => {
      const sequence =
        Math.max(get(lastSequenceAtom), get(loadedAtom).at(-1)?.sequence ?? 0) +
        1;
      const entry = { sequence, payload, rejectionCode: null };
      saveStateFile(
        get(requiredStateDirectoryAtom),
        getFileName(sequence),
        entrySchema,
        entry,
      );
      set(lastSequenceAtom, sequence);
      set(writtenAtom, [...get(entriesAtom), entry]);
    }),
    updateEntryAtom: atom(null, (get, set, sequence, changes) => {
      const entries = get(entriesAtom);
      const current = entries.find((entry) => entry.sequence === sequence);
      if (!current) return;
      const updated = { ...current, ...changes };
      saveStateFile(
        get(requiredStateDirectoryAtom),
        getFileName(sequence),
        entrySchema,
        updated,
      );
      set(
        writtenAtom,
        entries.map((entry) => (entry === current ? updated : entry)),
      );
    }),
    removeEntryAtom: atom(null, (get, set, sequence) => {
      const { fileStorage, path } = get(requiredStateDirectoryAtom);
      fileStorage.delete(`${path}/${getFileName(sequence)}`);
      set(
        writtenAtom,
        get(entriesAtom).filter((entry) => entry.sequence !== sequence),
      );
    }),
  };
}
