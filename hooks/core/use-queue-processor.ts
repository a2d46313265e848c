import { useStore } from "jotai";
import { useEffect } from "react";

import type { OfflineQueue } from "@/libs/queue/offline-queue";
import {
  type QueueSender,
  startQueueProcessor,
} from "@/libs/queue/queue-processor";

/** Sends `queue` while the component is mounted. `sender` must be memoised. */
export function useQueueProcessor<Payload>(
  queue: OfflineQueue<Payload>,
  sender: QueueSender<Payload>,
): void {
  const store = useStore();
  useEffect(
    () => startQueueProcessor(store, queue, sender),
    [store, queue, sender],
  );
}
