import { useWindowDimensions } from "react-native";

/** Between the 320 pt and 360 pt phones. */
const MIN_REGULAR_WIDTH = 330;

/** True when a small screen or large text leaves a row no room for decoration. */
export function useIsLayoutNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
