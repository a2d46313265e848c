import { atom, useAtomValue } from "jotai";

import { createDevAtom, devStore } from "./dev-store";

type PermissionStatus = "undetermined" | "granted" | "denied";

type PermissionName =
  "locationPermission" | "cameraPermission" | "pushPermission";

/** The simulated device's state. The dev panel and the tests write it, and the stand-ins read it. */
export type Switches = Record<PermissionName, PermissionStatus> & {
  isOnline: boolean;
  /** The text size setting. The browser preview reads it at launch. */
  fontScale: number;
};

const DEFAULT_SWITCHES: Switches = {
  isOnline: true,
  fontScale: 1,
  locationPermission: "undetermined",
  cameraPermission: "undetermined",
  pushPermission: "undetermined",
};

const changedSwitchesAtom = createDevAtom<Partial<Switches>>("switches", {});
const switchesAtom = atom((get) => ({
  ...DEFAULT_SWITCHES,
  ...get(changedSwitchesAtom),
}));

export function getSwitches(): Switches {
  return devStore.get(switchesAtom);
}

export function setSwitches(changes: Partial<Switches>): void {
  devStore.set(changedSwitchesAtom, { ...getSwitches(), ...changes });
}

export function subscribeToSwitches(listener: () => void): () => void {
  return devStore.sub(switchesAtom, listener);
}

export function useSwitches(): Switches {
  return useAtomValue(switchesAtom, { store: devStore });
}

/** Stands in for the system prompt: an undetermined permission is granted, and a denied one stays denied. */
export function requestPermission(name: PermissionName): "granted" | "denied" {
  if (getSwitches()[name] === "denied") return "denied";
  setSwitches({ [name]: "granted" });
  return "granted";
}

export function resetSwitches(): void {
  setSwitches(DEFAULT_SWITCHES);
}
