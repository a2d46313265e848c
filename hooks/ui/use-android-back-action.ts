import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen is focused, Android's back gesture calls `onBack` and does not leave the screen. */
export function useAndroidBackAction(
  isEnabled: boolean,
  onBack: () => void,
): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === "android";
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
