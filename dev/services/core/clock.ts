import type { CoreServices } from "@/services/core/types";

import { createDevAtom, devStore } from "../../dev-store";
import { callControl } from "./stack";

const clockOffsetAtom = createDevAtom("clockOffset", 0);

export const devClock: CoreServices["clock"] = {
  getTime: () => Date.now() + devStore.get(clockOffsetAtom),
};

/** Copies the backend's clock offset, so that the app and the functions agree on the date. */
export async function synchronizeClock(): Promise<void> {
  devStore.set(clockOffsetAtom, await callControl("getClockOffset"));
}
