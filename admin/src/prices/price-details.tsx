import type { QueuedPrice } from "@notinha/domain/moderation/operations";
import { flagReasonSchema } from "@notinha/domain/prices/observation";
import { countBy } from "es-toolkit";
import type { ReactNode } from "react";

import { useAction } from "../api/use-operation";
import { Button } from "../components/button";
import { useShowNotice } from "../components/notice";
import { ErrorBanner } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductActions } from "../products/product-actions";
import { EditStoreButton } from "../stores/edit-store-button";
import { PriceContext } from "./price-context";

const TEXTS = MESSAGES.prices;

function PriceBadges({ price }: { price: QueuedPrice }): ReactNode {
  const reasonCounts = countBy(price.flagReasons, (reason) => reason);
  return (
    <div className="chips">
      <span className={`badge ${price.hidden ? "" : "positive"}`}>
        {price.hidden ? TEXTS.hidden : TEXTS.visible}
      </span>
      {price.edited && <span className="badge warning">{TEXTS.edited}</span>}
      {flagReasonSchema.options
        .filter((reason) => reason in reasonCounts)
        .map((reason) => (
          <span key={reason} className="badge warning">
            {TEXTS.reasons[reason]} × {reasonCounts[reason]}
          </span>
        ))}
    </div>
  );
}

function PriceDecision({ price }: { price: QueuedPrice }): ReactNode {
  const showNotice = useShowNotice();
  const hide = useAction("setPriceHidden", () =>
    showNotice(TEXTS.hiddenNotice),
  );
  const show = useAction("setPriceHidden", () => showNotice(TEXTS.shownNotice));
  return (
    <>
      <ErrorBanner error={hide.error ?? show.error} />
      <p className="caption">{TEXTS.decisionScope}</p>
      <div className="actions">
        {price.hiddenReason !== "moderator" && (
          <Button
            variant="destructive"
            disabled={show.isPending}
            isLoading={hide.isPending}
            onClick={() =>
              hide.mutate({ observationId: price.id, hidden: true })
            }
          >
            {price.hidden ? TEXTS.keepHidden : TEXTS.hide}
          </Button>
        )}
        <Button
          variant="primary"
          disabled={hide.isPending}
          isLoading={show.isPending}
          onClick={() =>
            show.mutate({ observationId: price.id, hidden: false })
          }
        >
          {price.hidden ? TEXTS.restore : TEXTS.keepVisible}
        </Button>
      </div>
    </>
  );
}

export function PriceDetails({ price }: { price: QueuedPrice }): ReactNode {
  const { product, store } = price;
  return (
    <section aria-label={TEXTS.details} className="card padded stack">
      <header className="stack-tight">
        <h2>{product.canonicalName}</h2>
        <p className="secondary-text">
          {[store.name, store.address].filter(Boolean).join(" · ")}
        </p>
      </header>
      <PriceBadges price={price} />
      <PriceContext price={price} />
      <PriceDecision price={price} />
      <footer className="corrections">
        <EditStoreButton store={store} />
        <ProductActions product={product} />
      </footer>
    </section>
  );
}
