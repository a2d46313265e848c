import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactNode } from "react";

import { useTheme } from "@/libs/theme/theme";
import { SIZES } from "@/libs/theme/tokens";

import type { AppleButtonProps } from "./types";

export function NativeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        colorScheme === "dark"
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={SIZES.button / 2}
      style={{ height: SIZES.button }}
      onPress={onPress}
    />
  );
}
