import { AppError } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";

/**
 * On Android, progress counts the bytes that the socket has buffered, so a slow uplink is silent
 * while the buffer drains. This equals the read and write timeouts of expo-file-system's client there.
 */
export const STALL_TIMEOUT_MS = milliseconds({ seconds: 60 });

export type TransferMonitor = { signal: AbortSignal; onProgress: () => void };

/** Aborts the transfer when it stops reporting progress, so that a slow connection can take as long as it needs. */
export async function runWithStallTimeout<Result>(
  startTransfer: (monitor: TransferMonitor) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await startTransfer({
      signal: controller.signal,
      onProgress: restartTimer,
    });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw controller.signal.aborted
      ? new AppError("timeout", `No progress in ${STALL_TIMEOUT_MS} ms`)
      : new AppError("offline", "The transfer failed", { cause });
  } finally {
    clearTimeout(timer);
  }
}
