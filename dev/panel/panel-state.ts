import { milliseconds } from "date-fns";
import { atom } from "jotai";

import { devStore } from "../dev-store";

/** How often the dev backend is asked for new mail and pushes. */
export const POLL_INTERVAL_MS = milliseconds({ seconds: 2 });

export const isPanelOpenAtom = atom(false);

export function closePanel(): void {
  devStore.set(isPanelOpenAtom, false);
}

export function openPanel(): void {
  devStore.set(isPanelOpenAtom, true);
}
