import { MAX_RECEIPT_IMAGE_COUNT } from "@notinha/domain/receipts/receipt";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playErrorHaptic, playSuccessHaptic } from "@/libs/haptics";
import {
  prepareCameraPhoto,
  type PreparedPhoto,
  prepareGalleryPhoto,
} from "@/libs/receipts/prepare-photo";
import type { ReceiptCameraHandle } from "@/services/receipts/types";
import { useServices } from "@/services/services-context";

import { useAddScan } from "./use-scan-queue";
import { useErrorToast } from "../ui/use-error-message";

export type ScanSession = {
  /** The photos of a long receipt so far, or null while each photo is a receipt of its own. */
  sectionUris: string[] | null;
  isFull: boolean;
  isBusy: boolean;
  takePhoto: (camera: ReceiptCameraHandle) => void;
  pickPhotos: () => void;
  setSectionUris: (uris: string[]) => void;
  sendSections: () => void;
  toggleLongReceipt: () => void;
};

/** Takes photos from the camera or the gallery through the image checks and into the queue. */
export function useScanSession(onQueued: () => void): ScanSession {
  const { t } = useTranslation(["scan", "common"]);
  const { gallery, imageProcessor, requestConfirmation } = useServices();
  const addScan = useAddScan();
  const showError = useErrorToast();
  const [sectionUris, setSectionUris] = useState<string[] | null>(null);
  const remainingPhotoCount =
    MAX_RECEIPT_IMAGE_COUNT - (sectionUris?.length ?? 0);
  const { mutate: runStep, isPending } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: showError,
  });

  async function queueScan(photoUris: string[]): Promise<void> {
    await addScan(photoUris);
    setSectionUris(null);
    photoUris.forEach(imageProcessor.deleteTemporaryFile);
    playSuccessHaptic();
    onQueued();
  }

  function confirmBlurryPhoto(): Promise<boolean> {
    return requestConfirmation({
      title: t("blurry.title"),
      message: t("blurry.message"),
      confirmLabel: t("blurry.useAnyway"),
      cancelLabel: t("blurry.retake"),
    });
  }

  async function addPhotos(photos: PreparedPhoto[]): Promise<void> {
    const hasBlurryPhoto = photos.some(({ isBlurry }) => isBlurry);
    const uris = photos.map(({ uri }) => uri);
    if (hasBlurryPhoto && !(await confirmBlurryPhoto()))
      uris.forEach(imageProcessor.deleteTemporaryFile);
    else if (sectionUris === null && uris.length === 1) await queueScan(uris);
    else setSectionUris([...(sectionUris ?? []), ...uris]);
  }

  async function takePhoto(camera: ReceiptCameraHandle): Promise<void> {
    const uri = await camera.takePhoto().catch(() => null);
    if (uri) return addPhotos([await prepareCameraPhoto(imageProcessor, uri)]);
    playErrorHaptic();
    toast.error(t("captureFailed"));
  }

  async function pickPhotos(): Promise<void> {
    const uris = await gallery.pickPhotos(remainingPhotoCount);
    const photos: PreparedPhoto[] = [];
    // One at a time, because each holds a full-size bitmap. Older Android pickers ignore the limit.
    for (const uri of uris.slice(0, remainingPhotoCount))
      photos.push(await prepareGalleryPhoto(imageProcessor, uri));
    if (photos.length > 0) await addPhotos(photos);
  }

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t("long.discardTitle"),
      message: t("long.discardMessage"),
      confirmLabel: t("long.discard"),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
  }

  async function toggleLongReceipt(): Promise<void> {
    if (sectionUris === null) setSectionUris([]);
    else if (sectionUris.length === 0 || (await confirmDiscard())) {
      sectionUris.forEach(imageProcessor.deleteTemporaryFile);
      setSectionUris(null);
    }
  }

  return {
    sectionUris,
    isFull: remainingPhotoCount === 0,
    isBusy: isPending,
    takePhoto: (camera) => runStep(() => takePhoto(camera)),
    pickPhotos: () => runStep(pickPhotos),
    setSectionUris,
    sendSections: () => runStep(() => queueScan(sectionUris ?? [])),
    toggleLongReceipt,
  };
}
