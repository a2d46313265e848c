import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playErrorHaptic } from "@/libs/haptics";
import {
  prepareCameraPhoto,
  type PreparedPhoto,
  prepareGalleryPhotos,
} from "@/libs/receipts/prepare-photo";
import type { ReceiptCameraHandle } from "@/services/receipts/types";
import { useServices } from "@/services/services-context";

import { useErrorMessage } from "../ui/use-error-message";

/** Each method returns the temporary files that passed the image checks and that the user kept. */
type PhotoSource = {
  takePhoto: (camera: ReceiptCameraHandle) => Promise<string[]>;
  pickPhotos: (maxCount: number) => Promise<string[]>;
};

export function usePhotoSource(): PhotoSource {
  const { t } = useTranslation("scan");
  const { gallery, imageProcessor, requestConfirmation } = useServices();
  const getErrorMessage = useErrorMessage();

  function showProblem(message: string): void {
    playErrorHaptic();
    toast.error(message);
  }

  async function confirmBlurryPhotos(
    photos: PreparedPhoto[],
  ): Promise<string[]> {
    const blurryUris = photos
      .filter(({ isBlurry }) => isBlurry)
      .map(({ uri }) => uri);
    const count = blurryUris.length;
    const isAccepted =
      count === 0 ||
      (await requestConfirmation({
        title:
          photos.length === 1
            ? t("blurry.title")
            : t("blurry.someTitle", { count }),
        message: t("blurry.message"),
        confirmLabel: t("blurry.useAnyway"),
        cancelLabel: t(
          count === photos.length ? "blurry.retake" : "blurry.sendOthers",
        ),
      }));
    if (!isAccepted) blurryUris.forEach(imageProcessor.deleteTemporaryFile);
    return photos
      .filter(({ isBlurry }) => isAccepted || !isBlurry)
      .map(({ uri }) => uri);
  }

  return {
    async takePhoto(camera) {
      const uri = await camera.takePhoto().catch(() => null);
      if (uri)
        return confirmBlurryPhotos([
          await prepareCameraPhoto(imageProcessor, uri),
        ]);
      showProblem(t("captureFailed"));
      return [];
    },
    async pickPhotos(maxCount) {
      const uris = await gallery.pickPhotos(maxCount);
      const { photos, errors } = await prepareGalleryPhotos(
        imageProcessor,
        uris.slice(0, maxCount),
      );
      // Older Android pickers ignore the limit.
      const limitMessages =
        uris.length > maxCount ? [t("hints.longFull", { maxCount })] : [];
      const causes = [
        ...new Set(errors.map(getErrorMessage)),
        ...limitMessages,
      ].join(" ");
      const count = uris.length - photos.length;
      if (count > 0 && uris.length === 1) showProblem(causes);
      else if (count > 0) showProblem(t("photosLeftOut", { count, causes }));
      return confirmBlurryPhotos(photos);
    },
  };
}
