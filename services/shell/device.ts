import { Appearance, Linking } from "react-native";

import type { CoreServices } from "../core/types";
import { deviceLocation } from "./location";
import { NativeStackNavigator } from "./native-stack-navigator";
import { NativeTabNavigator } from "./native-tab-navigator";
import type { ShellServices } from "./types";

export function createShellServices(_core: CoreServices): ShellServices {
  return {
    TabNavigator: NativeTabNavigator,
    StackNavigator: NativeStackNavigator,
    location: deviceLocation,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
    openSettings: () => Linking.openSettings(),
  };
}
