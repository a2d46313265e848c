import type { NameQueue } from "@notinha/domain/moderation/names";
import { type ReactNode, useState } from "react";

import { useOperationQuery } from "../api/use-operation";
import { Page } from "../components/page";
import { QueueChips } from "../components/queue-chips";
import { EmptyState, RemoteContent } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { NameRow } from "./name-row";

const TEXTS = MESSAGES.names;

export function NamesPage(): ReactNode {
  const [queue, setQueue] = useState<NameQueue>("reported");
  const { data: counts } = useOperationQuery("countQueuedNames", {});
  const results = useOperationQuery("listQueuedNames", { queue });
  return (
    <Page title={TEXTS.title} description={TEXTS.queueDescriptions[queue]}>
      <QueueChips
        labels={TEXTS.queues}
        counts={counts}
        selectedName={queue}
        onSelect={setQueue}
      />
      <RemoteContent remote={results}>
        {({ names }) =>
          names.length === 0 ? (
            <EmptyState
              icon="check"
              title={MESSAGES.prices.emptyTitle}
              message={TEXTS.empty}
            />
          ) : (
            <ul className="card rows">
              {names.map((entry) => (
                <NameRow key={entry.id} queue={queue} entry={entry} />
              ))}
            </ul>
          )
        }
      </RemoteContent>
    </Page>
  );
}
