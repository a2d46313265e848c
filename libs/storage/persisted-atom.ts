import { atom, type WritableAtom } from "jotai";
import type { z } from "zod";

import {
  loadStateFile,
  requiredStateDirectoryAtom,
  saveStateFile,
} from "./state-file";

type Update<Value> = Value | ((previous: Value) => Value);

type PersistedAtom<Value> = WritableAtom<Value, [Update<Value>], void>;

/** An atom that is loaded from `{name}.json` on first read. A write that cannot be saved throws and changes nothing. */
export function createPersistedAtom<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): PersistedAtom<Value> {
  const fileName = `${name}.json`;
  const loadedAtom = atom(
    (get) =>
      loadStateFile(get(requiredStateDirectoryAtom), fileName, schema) ??
      defaultValue,
  );
  const writtenAtom = atom<{ value: Value } | null>(null);
  const valueAtom = atom((get) => {
    const written = get(writtenAtom);
    return written ? written.value : get(loadedAtom);
  });

  return atom(
    (get) => get(valueAtom),
    (get, set, update: Update<Value>) => {
      const value =
        update instanceof Function ? update(get(valueAtom)) : update;
      saveStateFile(get(requiredStateDirectoryAtom), fileName, schema, value);
      set(writtenAtom, { value });
    },
  );
}
