import { noop } from "es-toolkit";

import type { ShellServices } from "@/services/shell/types";

import { openPanel } from "../../panel/panel-state";
import { SEED_CITY } from "../../seed/city";
import { getSwitches, requestPermission } from "../../switches";
import { drawnControls } from "../controls/browser";
import { PillTabNavigator } from "./pill-tab-navigator";
import { SheetStackNavigator } from "./sheet-stack-navigator";

/** A few blocks from the seeded city's centre. */
const BROWSER_POSITION = {
  lat: SEED_CITY.lat - 0.006,
  lng: SEED_CITY.lng + 0.004,
};

export function createBrowserShellServices(): ShellServices {
  return {
    TabNavigator: PillTabNavigator,
    StackNavigator: SheetStackNavigator,
    controls: drawnControls,
    location: {
      getPermission: async () => getSwitches().locationPermission,
      requestPermission: async () => requestPermission("locationPermission"),
      getPosition: async () => BROWSER_POSITION,
    },
    setNativeAppearance: noop,
    // The dev panel holds the simulated permissions.
    openSettings: async () => openPanel(),
  };
}
