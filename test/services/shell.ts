import { drawnControls } from "@/dev/services/controls/browser";
import { PillTabNavigator } from "@/dev/services/shell/pill-tab-navigator";
import { NativeStackNavigator } from "@/services/shell/native-stack-navigator";
import type {
  LocationPermission,
  LocationService,
  ShellServices,
} from "@/services/shell/types";

const TEST_POSITION = { lat: -25.43721, lng: -49.26988 };

/** A location service whose user gives `answer` to the permission prompt. */
export function createTestLocation(
  answer: LocationPermission,
): LocationService {
  let permission: LocationPermission = "undetermined";
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = answer),
    getPosition: async () => TEST_POSITION,
  };
}

export function createTestShellServices(): ShellServices {
  return {
    TabNavigator: PillTabNavigator,
    StackNavigator: NativeStackNavigator,
    controls: drawnControls,
    location: createTestLocation("granted"),
    setNativeAppearance: jest.fn(),
    openSettings: jest.fn(async () => {}),
  };
}
