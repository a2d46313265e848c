import type { ReactNode } from "react";

import { playSelectionHaptic } from "@/libs/haptics";
import type { SwitchProps } from "@/services/controls/types";
import { useServices } from "@/services/services-context";

export function Switch({ onValueChange, ...props }: SwitchProps): ReactNode {
  const { controls } = useServices();
  return (
    <controls.Switch
      {...props}
      onValueChange={(value) => {
        playSelectionHaptic();
        onValueChange(value);
      }}
    />
  );
}
