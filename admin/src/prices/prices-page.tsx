import type { QueueName } from "@notinha/domain/moderation/operations";
import { type ReactNode, useState } from "react";

import { useOperationQuery, usePagedQuery } from "../api/use-operation";
import { Page } from "../components/page";
import { QueueChips } from "../components/queue-chips";
import { EmptyState } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { PriceFinder } from "./price-finder";
import { PriceList } from "./price-list";

const TEXTS = MESSAGES.prices;

function PriceQueue({ queue }: { queue: QueueName }): ReactNode {
  return (
    <PriceList
      pages={usePagedQuery("listQueuedPrices", { queue })}
      empty={
        <EmptyState
          icon="check"
          title={TEXTS.emptyTitle}
          message={TEXTS.empty}
        />
      }
    />
  );
}

export function PricesPage(): ReactNode {
  const [queue, setQueue] = useState<QueueName | "all">("flagged");
  const { data: counts } = useOperationQuery("countQueuedPrices", {});
  return (
    <Page title={TEXTS.title} description={TEXTS.queueDescriptions[queue]}>
      <QueueChips
        labels={TEXTS.queues}
        counts={counts}
        selectedName={queue}
        onSelect={setQueue}
      />
      {queue === "all" ? (
        <PriceFinder />
      ) : (
        <PriceQueue key={queue} queue={queue} />
      )}
    </Page>
  );
}
