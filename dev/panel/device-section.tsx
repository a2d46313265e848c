import type { ReactNode } from "react";
import { Platform } from "react-native";

import { setSwitches, useSwitches } from "../switches";
import { PanelChoice, PanelSection } from "./controls";

const PERMISSION_STATUSES = ["undetermined", "granted", "denied"] as const;

const PUSH_PERMISSION = { name: "pushPermission", label: "Push" } as const;

/** On a phone, location and camera use the system's own permissions. */
const PERMISSIONS =
  Platform.OS === "web"
    ? ([
        { name: "locationPermission", label: "Location" },
        { name: "cameraPermission", label: "Camera" },
        PUSH_PERMISSION,
      ] as const)
    : [PUSH_PERMISSION];

export function DeviceSection(): ReactNode {
  const switches = useSwitches();
  return (
    <PanelSection title="Device">
      <PanelChoice
        label="Connectivity"
        options={["online", "offline"]}
        value={switches.isOnline ? "online" : "offline"}
        onChange={(value) => setSwitches({ isOnline: value === "online" })}
      />
      {PERMISSIONS.map(({ name, label }) => (
        <PanelChoice
          key={name}
          label={`${label} permission`}
          options={PERMISSION_STATUSES}
          value={switches[name]}
          onChange={(status) => setSwitches({ [name]: status })}
        />
      ))}
      {Platform.OS === "web" && (
        <PanelChoice
          label="Text size (restarts the app)"
          options={["100%", "150%", "200%"]}
          value={`${switches.fontScale * 100}%`}
          onChange={(percentage) => {
            setSwitches({ fontScale: Number.parseInt(percentage) / 100 });
            window.location.reload();
          }}
        />
      )}
    </PanelSection>
  );
}
