import { noop } from "es-toolkit";
import { useAtomValue, useSetAtom } from "jotai";

import { generateId } from "@/libs/id";
import {
  addScanAtom,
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

export function useUnsentScanCount(): number {
  return useAtomValue(scanQueue.entriesAtom).length;
}

/** Queues the photos as one receipt. */
export function useAddScan(): (photoUris: string[]) => Promise<void> {
  const { clock } = useServices();
  const addScan = useSetAtom(addScanAtom);
  return (photoUris) =>
    addScan({ receiptId: generateId(), createdAt: clock.getTime(), photoUris });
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
