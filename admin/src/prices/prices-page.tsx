import {
  type QueueName,
  queueNameSchema,
} from "@notinha/domain/moderation/operations";
import { type ReactNode, useState } from "react";

import { useOperationQuery } from "../api/use-operation";
import { Page } from "../components/page";
import { MESSAGES } from "../messages/messages";
import { PriceQueue } from "./price-queue";
import { QueueCount } from "./queue-count";

export function PricesPage(): ReactNode {
  const [queue, setQueue] = useState<QueueName>("flagged");
  const { data: counts } = useOperationQuery("countQueuedPrices", {});
  return (
    <Page
      title={MESSAGES.prices.title}
      description={MESSAGES.prices.queueDescriptions[queue]}
    >
      <div className="chips">
        {queueNameSchema.options.map((name) => (
          <button
            key={name}
            className="chip"
            aria-pressed={name === queue}
            onClick={() => setQueue(name)}
          >
            {MESSAGES.prices.queues[name]}
            {name !== "hidden" && <QueueCount count={counts?.[name]} />}
          </button>
        ))}
      </div>
      <PriceQueue key={queue} queue={queue} />
    </Page>
  );
}
