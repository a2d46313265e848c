import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStyleHook } from "@/libs/theme/theme";
import { DURATIONS_MS, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

const SEGMENT_PERCENT = 45;

/** An indeterminate bar, because the server reports no progress while it reads. */
export function ReadingBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offsetPercent = useSharedValue(0);
  useEffect(() => {
    offsetPercent.set(
      withRepeat(
        withTiming(100 - SEGMENT_PERCENT, { duration: DURATIONS_MS.pulse }),
        -1,
        true,
      ),
    );
  }, [offsetPercent]);
  const position = useAnimatedStyle(() => ({
    left: `${offsetPercent.get()}%`,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.track}
    >
      <Animated.View style={[styles.segment, position]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: "70%",
    height: SIZES.progressBar,
    marginVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  segment: {
    width: `${SEGMENT_PERCENT}%`,
    height: "100%",
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
