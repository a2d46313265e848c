import { type ReactNode, useState } from "react";

import { useOperationQuery } from "../api/use-operation";
import { Page } from "../components/page";
import { SearchField } from "../components/search-field";
import { EmptyState, RemoteContent } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductActions } from "./product-actions";
import { ProductLabel } from "./product-label";

const TEXTS = MESSAGES.products;

export function ProductsPage(): ReactNode {
  const [query, setQuery] = useState("");
  const results = useOperationQuery("findProducts", query ? { query } : null);
  return (
    <Page title={TEXTS.title} description={TEXTS.description}>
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
                    <ProductActions product={product} />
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
    </Page>
  );
}
