import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { callOperation } from "@/api/operations";
import {
  type ExportProgress,
  type ExportSource,
  writeExportArchive,
} from "@/libs/privacy/write-export-archive";
import type { ArchiveFile } from "@/services/privacy/types";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";

import { useToday } from "../core/use-today";

type DataExport = {
  status: "idle" | "pending" | "error" | "success";
  error: Error | null;
  /** Null until the first receipts are in the archive. */
  progress: ExportProgress | null;
  missingPhotoCount: number;
  startExport: () => void;
  cancelExport: () => void;
  shareArchive: () => Promise<void>;
};

function createExportSource({
  firebase,
  mediaStore,
  imageProcessor,
}: Services): ExportSource {
  return {
    fetchSection: (input) => callOperation(firebase, "exportSection", input),
    fetchReceipts: (input) => callOperation(firebase, "exportReceipts", input),
    async fetchImage(imagePath) {
      const file = await imageProcessor.openFile(
        await mediaStore.getImage(imagePath),
      );
      return new Uint8Array(await file.arrayBuffer());
    },
  };
}

/** Builds the archive and opens the share sheet. Leaving the screen stops the export and deletes the file. */
export function useDataExport(): DataExport {
  const services = useServices();
  const today = useToday();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const currentRun = useRef<{
    archive: ArchiveFile;
    controller: AbortController;
  }>(null);

  function discardRun(): void {
    currentRun.current?.controller.abort();
    currentRun.current?.archive.delete();
    currentRun.current = null;
  }
  useEffect(() => discardRun, []);

  const { status, error, data, mutate, reset } = useMutation({
    async mutationFn() {
      discardRun();
      setProgress(null);
      const archive = services.createArchiveFile(`notinha-${today}.zip`);
      const controller = new AbortController();
      currentRun.current = { archive, controller };
      const { signal } = controller;
      const result = await writeExportArchive({
        source: createExportSource(services),
        appendBytes: archive.append,
        onProgress: setProgress,
        signal,
      });
      if (!signal.aborted) await archive.share();
      return result;
    },
  });

  return {
    status,
    error,
    progress,
    missingPhotoCount: data?.missingPhotoCount ?? 0,
    startExport: () => mutate(),
    cancelExport() {
      discardRun();
      reset();
    },
    shareArchive: async () => currentRun.current?.archive.share(),
  };
}
