import type { QueuedPrice } from "@notinha/domain/moderation/operations";
import type { ReactNode } from "react";

import { useOperationQuery } from "../api/use-operation";
import { RemoteContent } from "../components/states";
import { formatChange, formatDate, formatPrice } from "../messages/format";
import { MESSAGES } from "../messages/messages";
import { HistoryChart } from "./history-chart";

const TEXTS = MESSAGES.prices;
const NO_VALUE = "–";

export function PriceContext({ price }: { price: QueuedPrice }): ReactNode {
  const { unitPriceCents, discountCents, observedAt, product } = price;
  const context = useOperationQuery("getPriceContext", {
    observationId: price.id,
  });
  return (
    <RemoteContent remote={context}>
      {({ medianCents, storePrices, ...period }) => (
        <>
          <dl className="figures">
            <div>
              <dt>
                {TEXTS.thisPrice} · {formatDate(observedAt)}
              </dt>
              <dd>{formatPrice(unitPriceCents, product.unit)}</dd>
              {discountCents > 0 && (
                <dd className="caption">
                  {TEXTS.discount(formatPrice(discountCents))}
                </dd>
              )}
            </div>
            <div>
              <dt>{TEXTS.median}</dt>
              <dd>
                {medianCents
                  ? formatPrice(medianCents, product.unit)
                  : NO_VALUE}
              </dd>
            </div>
            <div>
              <dt>{TEXTS.difference}</dt>
              <dd>
                {medianCents
                  ? formatChange(unitPriceCents, medianCents)
                  : NO_VALUE}
              </dd>
            </div>
          </dl>

          <h3>{TEXTS.history}</h3>
          {period.history.length > 0 ? (
            <HistoryChart {...period} price={price} />
          ) : (
            <p className="secondary-text">{TEXTS.noHistory}</p>
          )}

          <h3>{TEXTS.storePrices}</h3>
          {storePrices.length > 0 ? (
            <ul className="chips">
              {storePrices.map((storePrice) => (
                <li key={storePrice.id} className="badge">
                  {formatPrice(storePrice.unitPriceCents)} ·{" "}
                  {formatDate(storePrice.observedAt)}
                </li>
              ))}
            </ul>
          ) : (
            <p className="secondary-text">{TEXTS.noStorePrices}</p>
          )}
        </>
      )}
    </RemoteContent>
  );
}
