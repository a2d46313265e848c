import { Appearance, Linking } from "react-native";

import { deviceLocation } from "./location";
import { NativeStackNavigator } from "./native-stack-navigator";
import { NativeTabNavigator } from "./native-tab-navigator";
import type { ShellServices } from "./types";
import { nativeControls } from "../controls/device";

export function createShellServices(): ShellServices {
  return {
    TabNavigator: NativeTabNavigator,
    StackNavigator: NativeStackNavigator,
    controls: nativeControls,
    location: deviceLocation,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
    openSettings: () => Linking.openSettings(),
  };
}
