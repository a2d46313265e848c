import {
  MAX_RECEIPT_IMAGE_COUNT,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { playSuccessHaptic } from "@/libs/haptics";
import { generateId } from "@/libs/id";
import {
  addDraftPhotoAtom,
  discardScanDraftAtom,
  removeDraftPhotoAtom,
  scanDraftAtom,
  sendScanDraftAtom,
  startScanDraftAtom,
} from "@/libs/receipts/scan-draft";
import { addScanAtom } from "@/libs/receipts/scan-queue";
import type { ReceiptCameraHandle } from "@/services/receipts/types";
import { useServices } from "@/services/services-context";

import { usePhotoSource } from "./use-photo-source";
import { useErrorToast } from "../ui/use-error-message";

export type ScanSession = {
  /** The stored photos of a long receipt so far, or null while each photo is sent at once. */
  draftFilePaths: string[] | null;
  /** The photos are added to a receipt that was already read. */
  isExtension: boolean;
  isFull: boolean;
  isBusy: boolean;
  takePhoto: (camera: ReceiptCameraHandle) => void;
  pickPhotos: () => void;
  removeDraftPhoto: (filePath: string) => void;
  sendDraft: () => void;
  toggleLongReceipt: () => void;
};

/** Takes photos from the camera or the gallery into the queue, as a new scan or as more of `extendedReceipt`. */
export function useScanSession(
  onQueued: () => void,
  extendedReceipt?: Receipt,
): ScanSession {
  const { t } = useTranslation(["scan", "common"]);
  const { clock, imageProcessor, requestConfirmation } = useServices();
  const store = useStore();
  const photoSource = usePhotoSource();
  const storedDraft = useAtomValue(scanDraftAtom);
  const draft = extendedReceipt ? null : storedDraft;
  const remainingPhotoCount =
    MAX_RECEIPT_IMAGE_COUNT -
    (extendedReceipt?.imagePaths ?? draft?.filePaths ?? []).length;
  // A second tap can arrive before the render that disables the buttons.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (step: () => Promise<void> | void) => step(),
    onError: useErrorToast(),
    onSettled: () => (isRunningRef.current = false),
  });

  function runStep(step: () => Promise<void> | void): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(step);
  }

  function reportQueued(): void {
    playSuccessHaptic();
    onQueued();
  }

  async function addPhotos(photoUris: string[]): Promise<void> {
    if (draft) {
      for (const uri of photoUris)
        await store.set(addDraftPhotoAtom, uri, generateId());
    } else if (photoUris.length > 0) {
      await store.set(addScanAtom, {
        receiptId: generateId(),
        createdAt: clock.getTime(),
        extendedReceiptId: extendedReceipt?.id,
        photoUris,
      });
      reportQueued();
    }
    photoUris.forEach(imageProcessor.deleteTemporaryFile);
  }

  function confirmLoss(
    title: string,
    confirmLabel: string,
    count: number,
  ): Promise<boolean> {
    return requestConfirmation({
      title,
      message: t("long.unsent", { count }),
      confirmLabel,
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
  }

  async function removeDraftPhoto(filePath: string): Promise<void> {
    if (await confirmLoss(t("long.removeTitle"), t("long.remove"), 1))
      store.set(removeDraftPhotoAtom, filePath);
  }

  function sendDraft(): void {
    if (store.set(sendScanDraftAtom, clock.getTime())) reportQueued();
  }

  async function toggleLongReceipt(): Promise<void> {
    if (!draft) return store.set(startScanDraftAtom, generateId());
    const count = draft.filePaths.length;
    if (
      count === 0 ||
      (await confirmLoss(
        t("long.discardTitle", { count }),
        t("long.discard"),
        count,
      ))
    )
      store.set(discardScanDraftAtom);
  }

  return {
    draftFilePaths: draft?.filePaths ?? null,
    isExtension: extendedReceipt !== undefined,
    isFull: remainingPhotoCount === 0,
    isBusy: isPending,
    takePhoto: (camera) =>
      runStep(async () => addPhotos(await photoSource.takePhoto(camera))),
    pickPhotos: () =>
      runStep(async () =>
        addPhotos(await photoSource.pickPhotos(remainingPhotoCount)),
      ),
    removeDraftPhoto: (filePath) => runStep(() => removeDraftPhoto(filePath)),
    sendDraft: () => runStep(sendDraft),
    toggleLongReceipt: () => runStep(toggleLongReceipt),
  };
}
