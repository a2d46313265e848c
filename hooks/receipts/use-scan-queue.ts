import { noop } from "es-toolkit";
import { useAtomValue, useSetAtom } from "jotai";

import { scanDraftAtom } from "@/libs/receipts/scan-draft";
import {
  removeScanAtom,
  type ScanEntry,
  scanQueue,
} from "@/libs/receipts/scan-queue";
import { useServices } from "@/services/services-context";

import { useIsOnline } from "../core/use-is-online";
import { useRunWithErrorToast } from "../ui/use-error-message";

export type ScanStatus =
  "waitingForConnection" | "retrying" | "uploading" | "queued" | "rejected";

export type UnsentScan = ScanEntry & { status: ScanStatus };

/** The scans that the server has not confirmed, oldest first. */
export function useUnsentScans(): UnsentScan[] {
  const entries = useAtomValue(scanQueue.entriesAtom);
  const failureCode = useAtomValue(scanQueue.failureCodeAtom);
  const isOnline = useIsOnline();
  const nextEntry = entries.find(({ rejectionCode }) => rejectionCode === null);

  function getStatus(entry: ScanEntry): ScanStatus {
    if (entry.rejectionCode) return "rejected";
    if (!isOnline || failureCode === "offline" || failureCode === "timeout")
      return "waitingForConnection";
    if (entry !== nextEntry) return "queued";
    return failureCode ? "retrying" : "uploading";
  }
  return entries.map((entry) => ({ ...entry, status: getStatus(entry) }));
}

/** Includes a long receipt that is still being photographed. */
export function useUnsentScanCount(): number {
  const draftCount = useAtomValue(scanDraftAtom)?.filePaths.length ? 1 : 0;
  return useAtomValue(scanQueue.entriesAtom).length + draftCount;
}

export function useRetryScan(): (entry: ScanEntry) => void {
  const updateEntry = useSetAtom(scanQueue.updateEntryAtom);
  const runWithErrorToast = useRunWithErrorToast();
  return ({ sequence }) =>
    runWithErrorToast(() => updateEntry(sequence, { rejectionCode: null }));
}

export function useDiscardScan(): (entry: ScanEntry) => void {
  const { mediaStore } = useServices();
  const removeScan = useSetAtom(removeScanAtom);
  return (entry) => {
    removeScan(entry);
    // An upload that cannot be deleted now expires on the server.
    for (const { imagePath } of entry.payload.photos)
      if (imagePath) mediaStore.delete(imagePath).catch(noop);
  };
}
