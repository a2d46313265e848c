import type { OperationOutput } from "@notinha/domain/operations";
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { LoadMoreButton, RemoteContent } from "../components/states";
import { formatDate, formatPrice } from "../messages/format";
import { MESSAGES } from "../messages/messages";
import { PriceDetails } from "./price-details";

type PriceListProps = {
  pages: UseInfiniteQueryResult<InfiniteData<OperationOutput<"findPrices">>>;
  empty: ReactNode;
};

export function PriceList({ pages, empty }: PriceListProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const prices = pages.data?.pages.flatMap((page) => page.prices) ?? [];
  // A decided price leaves the queue, and the first one takes its place.
  const selectedPrice = prices.find(({ id }) => id === selectedId) ?? prices[0];

  return (
    <RemoteContent remote={pages}>
      {() =>
        selectedPrice ? (
          <div className="queue">
            <div className="stack">
              <ul className="card rows">
                {prices.map(({ id, product, store, ...price }) => (
                  <li key={id}>
                    <button
                      className="row"
                      aria-current={id === selectedPrice.id}
                      onClick={() => setSelectedId(id)}
                    >
                      <span className="stack-tight">
                        <strong>{product.canonicalName}</strong>
                        <span className="caption">
                          {store.name} · {formatDate(price.observedAt)}
                        </span>
                      </span>
                      <span className="stack-tight trailing">
                        <strong>
                          {formatPrice(price.unitPriceCents, product.unit)}
                        </strong>
                        <span className="caption">
                          {price.flagReasons.length > 0
                            ? MESSAGES.prices.reportCount(
                                price.flagReasons.length,
                              )
                            : price.hidden && MESSAGES.prices.hidden}
                        </span>
                      </span>
                    </button>
                  </li>
                ))}
              </ul>
              <LoadMoreButton pages={pages} />
            </div>
            <PriceDetails key={selectedPrice.id} price={selectedPrice} />
          </div>
        ) : (
          empty
        )
      }
    </RemoteContent>
  );
}
