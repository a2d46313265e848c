import { atom, createStore, useAtomValue } from "jotai";
import { atomWithStorage } from "jotai/utils";

export type PermissionStatus = "undetermined" | "granted" | "denied";

export type PermissionName =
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
