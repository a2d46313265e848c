import { createStore } from "jotai";
import { useState } from "react";
import { toast } from "sonner-native";

import { i18n } from "@/libs/i18n/i18n";
import {
  type StateDirectory,
  stateDirectoryAtom,
} from "@/libs/storage/state-file";
import type { FileStorage } from "@/services/core/types";

import type { Store } from "./use-preferences";

function reportCorruptFile(): void {
  // A file loads during a render, when the toaster may be neither mounted nor updated.
  setTimeout(() =>
    toast.warning(i18n.t("corruptFile"), { id: "corrupt-file" }),
  );
}

/** Creates, once for the component, a jotai store whose persisted atoms are files in `path`. */
export function useStateStore(
  path: string,
  fileStorage: FileStorage,
): {
  store: Store;
  directory: StateDirectory;
} {
  const [state] = useState(() => {
    const directory = { fileStorage, path, onCorruptFile: reportCorruptFile };
    const store = createStore();
    store.set(stateDirectoryAtom, directory);
    return { store, directory };
  });
  return state;
}
