import type { PhotoRegion } from "@notinha/domain/reading/photo-region";
import type { ImageDimensions } from "@notinha/domain/receipts/image-checks";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { useReceiptImageUri } from "@/hooks/receipts/use-receipt-image";
import { createStyleHook } from "@/libs/theme/theme";
import { DURATIONS_MS, RADII, SIZES } from "@/libs/theme/tokens";

/** Of the photo's width and of the region's height, so that no character touches the edge. */
const MARGINS = { horizontal: 0.015, vertical: 0.2 };
/** Holds the strip's space until the photo's size is known. */
const TYPICAL_ASPECT_RATIO = 9;
/** A narrower strip is from a photo that lies on its side, and would fill the screen. */
const MIN_ASPECT_RATIO = 2;

function toPercentage(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

function CroppedPhoto({
  imagePath,
  region,
}: {
  imagePath: string;
  region: PhotoRegion;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const styles = useStyles();
  const { data: uri, error } = useReceiptImageUri({ type: "image", imagePath });
  const [resolution, setResolution] = useState<ImageDimensions | null>(null);
  const left = region.left - MARGINS.horizontal;
  const width = region.width + 2 * MARGINS.horizontal;
  const top = region.top - MARGINS.vertical * region.height;
  const height = region.height * (1 + 2 * MARGINS.vertical);
  const aspectRatio = resolution
    ? (width * resolution.width) / (height * resolution.height)
    : TYPICAL_ASPECT_RATIO;
  if (error || aspectRatio < MIN_ASPECT_RATIO) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t("photo.strip")}
      style={[styles.frame, { aspectRatio }]}
    >
      <Image
        source={uri}
        contentFit="fill"
        cachePolicy="memory"
        transition={DURATIONS_MS.fast}
        style={{
          position: "absolute",
          left: toPercentage(-left / width),
          top: toPercentage(-top / height),
          width: toPercentage(1 / width),
          height: toPercentage(1 / height),
        }}
        onLoad={({ source }) => setResolution(source)}
      />
    </View>
  );
}

/** The part of the receipt's photo that shows one line. It is left out when the region or the photo is unavailable. */
export function PhotoStrip({
  imagePaths,
  region,
}: {
  imagePaths: string[];
  region: PhotoRegion | null | undefined;
}): ReactNode {
  const imagePath = region && imagePaths[region.imageIndex];
  return imagePath ? (
    <CroppedPhoto imagePath={imagePath} region={region} />
  ) : null;
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    width: "100%",
    overflow: "hidden",
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
    backgroundColor: colors.paper,
  },
}));
