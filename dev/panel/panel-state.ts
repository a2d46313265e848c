import { atom } from "jotai";

import { devStore } from "../switches";

export const isPanelOpenAtom = atom(false);

export function closePanel(): void {
  devStore.set(isPanelOpenAtom, false);
}

export function openPanel(): void {
  devStore.set(isPanelOpenAtom, true);
}
