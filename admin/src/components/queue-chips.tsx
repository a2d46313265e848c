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

type QueueChipsProps<Name extends string> = {
  labels: Record<Name, string>;
  counts: Partial<Record<Name, number>> | undefined;
  selectedName: Name;
  onSelect: (name: Name) => void;
};

export function QueueChips<Name extends string>({
  labels,
  counts,
  selectedName,
  onSelect,
}: QueueChipsProps<Name>): ReactNode {
  return (
    <div className="chips">
      {(Object.keys(labels) as Name[]).map((name) => (
        <button
          key={name}
          className="chip"
          aria-pressed={name === selectedName}
          onClick={() => onSelect(name)}
        >
          {labels[name]}
          <QueueCount count={counts?.[name]} />
        </button>
      ))}
    </div>
  );
}
