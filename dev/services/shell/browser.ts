import { noop } from "es-toolkit";

import type { CoreServices } from "@/services/core/types";
import type { ShellServices } from "@/services/shell/types";

import { browserLocation } from "./browser-location";
import { PillTabNavigator } from "./pill-tab-navigator";

export function createBrowserShellServices(_core: CoreServices): ShellServices {
  return {
    TabNavigator: PillTabNavigator,
    location: browserLocation,
    setNativeAppearance: noop,
    openSettings: async () => {},
  };
}
