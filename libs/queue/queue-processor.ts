import { getErrorCode, isTransientError } from "@notinha/domain/errors";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import type { Store } from "jotai/vanilla/store";

import type { OfflineQueue, QueueEntry } from "./offline-queue";

const INITIAL_BACKOFF_MS = milliseconds({ seconds: 1 });
const MAX_BACKOFF_MS = milliseconds({ minutes: 1 });

export type QueueSender<Payload> = {
  /**
   * Resolves when the server has confirmed the entry. It must be idempotent, and must check
   * `signal` between requests, because after an abort another user can be signed in.
   */
  sendEntry: (entry: QueueEntry<Payload>, signal: AbortSignal) => Promise<void>;
  /** Runs after a confirmed entry has left the queue. */
  onEntrySent?: (entry: QueueEntry<Payload>) => void;
  initialBackoffMs?: number;
};

/** Sends the queue's entries in order whenever the device is online, until the returned function is called. */
export function startQueueProcessor<Payload>(
  store: Store,
  queue: OfflineQueue<Payload>,
  {
    sendEntry,
    onEntrySent,
    initialBackoffMs = INITIAL_BACKOFF_MS,
  }: QueueSender<Payload>,
): () => void {
  const controller = new AbortController();
  let isSending = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  async function deliverEntry(entry: QueueEntry<Payload>): Promise<void> {
    try {
      await sendEntry(entry, controller.signal);
    } catch (error) {
      const rejectionCode = getErrorCode(error);
      // After a refused token the entry stays queued, and is sent when its user signs in again.
      if (isTransientError(error) || rejectionCode === "unauthenticated")
        throw error;
      if (!controller.signal.aborted)
        store.set(queue.updateEntryAtom, entry.sequence, { rejectionCode });
      return;
    }
    if (controller.signal.aborted) return;
    store.set(queue.removeEntryAtom, entry.sequence);
    onEntrySent?.(entry);
  }

  async function sendNextEntry(): Promise<void> {
    if (
      isSending ||
      backoffTimer ||
      controller.signal.aborted ||
      !onlineManager.isOnline()
    )
      return;
    const entry = store
      .get(queue.entriesAtom)
      .find(({ rejectionCode }) => rejectionCode === null);
    if (!entry) return;

    isSending = true;
    try {
      await deliverEntry(entry);
      failureCount = 0;
      store.set(queue.failureCodeAtom, null);
    } catch (error) {
      store.set(queue.failureCodeAtom, getErrorCode(error));
      scheduleRetry();
    }
    isSending = false;
    void sendNextEntry();
  }

  function scheduleRetry(): void {
    if (controller.signal.aborted) return;
    backoffTimer = setTimeout(
      resumeSending,
      Math.min(initialBackoffMs * 2 ** failureCount, MAX_BACKOFF_MS),
    );
    failureCount += 1;
  }

  function resumeSending(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    void sendNextEntry();
  }

  const unsubscribeFunctions = [
    store.sub(queue.entriesAtom, sendNextEntry),
    onlineManager.subscribe(resumeSending),
    focusManager.subscribe(resumeSending),
  ];
  resumeSending();

  return () => {
    controller.abort();
    clearTimeout(backoffTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
