import type { ImageDimensions } from "@notinha/domain/receipts/image-checks";
import { Image } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from "react-native-zoom-toolkit";

import {
  type ReceiptImageSource,
  useReceiptImageUri,
} from "@/hooks/receipts/use-receipt-image";
import { SPACING } from "@/libs/theme/tokens";

import { DarkModal } from "../ui/dark-modal";
import { ControlBar } from "../ui/dark-surface";
import { ErrorState } from "../ui/error-state";
import { IconButton } from "../ui/icon-button";
import { SegmentedControl } from "../ui/segmented-control";

const DEFAULT_MAX_SCALE = 3;
const ZOOM_STEP = 2;

function ZoomablePhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation("receipts");
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [container, setContainer] = useState<ImageDimensions>({
    width: 1,
    height: 1,
  });
  const [resolution, setResolution] = useState<ImageDimensions | null>(null);
  const fittedSize = resolution
    ? fitContainer(resolution.width / resolution.height, container)
    : container;
  // One point for each pixel makes the print of even a long receipt legible.
  const maxScale = Math.max(
    (resolution?.width ?? 0) / fittedSize.width,
    DEFAULT_MAX_SCALE,
  );

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} extendGestures maxScale={maxScale}>
        <Image
          accessible
          accessibilityLabel={t("photo.label")}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={{ width: fittedSize.width, height: fittedSize.height }}
          onLoad={({ source }) => setResolution(source)}
        />
      </ResumableZoom>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="plus"
          label={t("photo.zoomIn")}
          onPress={() => multiplyScale(ZOOM_STEP)}
        />
        <IconButton
          icon="minus"
          label={t("photo.zoomOut")}
          onPress={() => multiplyScale(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

function PhotoPage({ source }: { source: ReceiptImageSource }): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = useReceiptImageUri(source);
  if (uri) return <ZoomablePhoto uri={uri} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <ActivityIndicator
      size="large"
      aria-label={t("loading")}
      style={styles.viewport}
    />
  );
}

type PhotoViewerProps = {
  isVisible: boolean;
  sources: ReceiptImageSource[];
  onClose: () => void;
};

export function PhotoViewer({
  isVisible,
  sources,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const source = sources[pageIndex];
  return (
    <DarkModal isVisible={isVisible} onClose={onClose}>
      <ControlBar>
        <View style={styles.pages}>
          {sources.length > 1 && (
            <SegmentedControl
              options={sources.map((_source, index) => ({
                value: index,
                label: String(index + 1),
              }))}
              value={pageIndex}
              onValueChange={setPageIndex}
            />
          )}
        </View>
        <IconButton icon="close" label={t("close")} onPress={onClose} />
      </ControlBar>
      {source && <PhotoPage key={pageIndex} source={source} />}
    </DarkModal>
  );
}

/** A header button that opens the photos of a submitted receipt. */
export function PhotoButton({
  imagePaths,
}: {
  imagePaths: string[];
}): ReactNode {
  const { t } = useTranslation("receipts");
  const [isVisible, setIsVisible] = useState(false);
  if (imagePaths.length === 0) return null;
  return (
    <>
      <IconButton
        icon="image-outline"
        label={t("photo.view")}
        onPress={() => setIsVisible(true)}
      />
      <PhotoViewer
        isVisible={isVisible}
        sources={imagePaths.map((imagePath) => ({ type: "image", imagePath }))}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  pages: { flex: 1 },
  zoomButtons: {
    position: "absolute",
    right: SPACING.gutter,
    bottom: SPACING.lg,
    gap: SPACING.sm,
  },
});
