import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import {
  type ReceiptImageSource,
  useReceiptImageUri,
} from "@/hooks/receipts/use-receipt-image";
import { createStyleHook } from "@/libs/theme/theme";
import {
  DURATIONS_MS,
  RADII,
  SIZES,
  SPACING,
  THUMBNAIL_SIZE,
} from "@/libs/theme/tokens";

const PRINT_WIDTHS: DimensionValue[] = ["100%", "70%", "95%", "65%", "80%"];

function Photo({ source }: { source: ReceiptImageSource }): ReactNode {
  const { data: uri } = useReceiptImageUri(source);
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      cachePolicy="memory"
      transition={DURATIONS_MS.fast}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The receipt's first photo, over a drawing that stays while the photo is unavailable. */
export function ReceiptThumbnail({
  source,
}: {
  source: ReceiptImageSource | undefined;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.paper}>
      <View style={[styles.print, styles.heading]} />
      {PRINT_WIDTHS.map((width) => (
        <View key={String(width)} style={[styles.print, { width }]} />
      ))}
      {source && <Photo source={source} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  paper: {
    ...THUMBNAIL_SIZE,
    justifyContent: "space-between",
    padding: SPACING.sm,
    overflow: "hidden",
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
    backgroundColor: colors.paper,
  },
  print: {
    height: SIZES.thickBorder,
    borderRadius: RADII.full,
    backgroundColor: colors.paperLine,
  },
  heading: {
    width: "60%",
    alignSelf: "center",
    backgroundColor: colors.paperInk,
  },
}));
