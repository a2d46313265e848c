import { atom } from "jotai";
import { AccessibilityInfo } from "react-native";

/** One subscription serves all the mounted markers. */
export const isScreenReaderEnabledAtom = atom(false);

isScreenReaderEnabledAtom.onMount = (setIsEnabled) => {
  void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  const subscription = AccessibilityInfo.addEventListener(
    "screenReaderChanged",
    setIsEnabled,
  );
  return () => subscription.remove();
};
