import type { ReactNode } from "react";

import { Page } from "../components/page";
import { MESSAGES } from "../messages/messages";
import { ProductActions } from "./product-actions";
import { ProductSearch } from "./product-search";

const TEXTS = MESSAGES.products;

export function ProductsPage(): ReactNode {
  return (
    <Page title={TEXTS.title} description={TEXTS.description}>
      <ProductSearch
        renderAction={(product) => <ProductActions product={product} />}
      />
    </Page>
  );
}
