import { MAX_QUEUE_COUNT } from "@notinha/domain/moderation/operations";
import type { ReactNode } from "react";

export function QueueCount({ count = 0 }: { count?: number }): ReactNode {
  if (count === 0) return null;
  return (
    <span className="count">
      {count < MAX_QUEUE_COUNT ? count : `${MAX_QUEUE_COUNT - 1}+`}
    </span>
  );
}
