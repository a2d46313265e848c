import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { type ReactNode, useState } from "react";

import { usePagedQuery } from "../api/use-operation";
import { Button } from "../components/button";
import { EmptyState } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductSearch } from "../products/product-search";
import { StoreSearch } from "../stores/store-search";
import { PriceList } from "./price-list";

const TEXTS = MESSAGES.prices;

function ProductPrices({ productId }: { productId: string }): ReactNode {
  const [store, setStore] = useState<StoreSummary | null>(null);
  const [isChoosingStore, setIsChoosingStore] = useState(false);
  const pages = usePagedQuery("findPrices", {
    productId,
    storeId: store?.id ?? null,
  });

  function selectStore(selectedStore: StoreSummary | null): void {
    setStore(selectedStore);
    setIsChoosingStore(false);
  }

  return (
    <>
      <div className="chips">
        <button
          className="chip"
          aria-pressed={!store && !isChoosingStore}
          onClick={() => selectStore(null)}
        >
          {TEXTS.allStores}
        </button>
        <button
          className="chip"
          aria-pressed={store !== null || isChoosingStore}
          onClick={() => setIsChoosingStore(true)}
        >
          {store?.name ?? TEXTS.oneStore}
        </button>
      </div>
      {isChoosingStore ? (
        <StoreSearch
          renderAction={(listedStore) => (
            <Button variant="text" onClick={() => selectStore(listedStore)}>
              {TEXTS.seePrices}
            </Button>
          )}
        />
      ) : (
        <PriceList
          pages={pages}
          empty={<EmptyState icon="search" message={TEXTS.noPrices} />}
        />
      )}
    </>
  );
}

/** Finds any price, whether or not it is in a queue. */
export function PriceFinder(): ReactNode {
  const [product, setProduct] = useState<ProductSummary | null>(null);
  if (!product)
    return (
      <ProductSearch
        renderAction={(listedProduct) => (
          <Button variant="text" onClick={() => setProduct(listedProduct)}>
            {TEXTS.seePrices}
          </Button>
        )}
      />
    );
  return (
    <>
      <div className="chips">
        <h2>{product.canonicalName}</h2>
        <Button variant="text" onClick={() => setProduct(null)}>
          {MESSAGES.change}
        </Button>
      </div>
      <ProductPrices productId={product.id} />
    </>
  );
}
