import { createStore } from "jotai";
import { atomWithStorage } from "jotai/utils";

/** Holds the stand-ins' atoms, apart from the app's own stores. */
export const devStore = createStore();

/** An atom that survives a reload in the browser, and stays in memory elsewhere. */
export function createDevAtom<Value>(
  name: string,
  defaultValue: Value,
): ReturnType<typeof atomWithStorage<Value>> {
  return atomWithStorage(`dev/${name}`, defaultValue, undefined, {
    getOnInit: true,
  });
}
