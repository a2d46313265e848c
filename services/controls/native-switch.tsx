import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/libs/theme/theme";

import type { SwitchProps } from "./types";

export function NativeSwitch({
  label,
  isDisabled,
  ...props
}: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      {...props}
      aria-label={label}
      disabled={isDisabled}
      thumbColor={colors.onAccent}
      trackColor={{ true: colors.primary, false: colors.outline }}
    />
  );
}
