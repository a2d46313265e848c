import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.6;

/** True when the system's text is so large that two texts no longer fit side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
