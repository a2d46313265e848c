import type { ProductSummary } from "@notinha/domain/products/product";
import { type ReactNode, useState } from "react";

import { useOperationQuery } from "../api/use-operation";
import { SearchField } from "../components/search-field";
import { EmptyState, RemoteContent } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductLabel } from "./product-label";

const TEXTS = MESSAGES.products;

export function ProductSearch({
  renderAction,
}: {
  renderAction: (product: ProductSummary) => ReactNode;
}): ReactNode {
  const [query, setQuery] = useState("");
  const results = useOperationQuery("findProducts", query ? { query } : null);
  return (
    <>
      <SearchField label={TEXTS.search} onSearch={setQuery} />
      {query ? (
        <RemoteContent remote={results}>
          {({ products }) =>
            products.length === 0 ? (
              <EmptyState icon="search" message={MESSAGES.noResults} />
            ) : (
              <ul className="card rows">
                {products.map((product) => (
                  <li key={product.id} className="row">
                    <ProductLabel product={product} />
                    {renderAction(product)}
                  </li>
                ))}
              </ul>
            )
          }
        </RemoteContent>
      ) : (
        <EmptyState
          icon="products"
          title={TEXTS.emptyTitle}
          message={TEXTS.empty}
        />
      )}
    </>
  );
}
