import type { ProductSummary } from "@notinha/domain/products/product";
import type { ReactNode } from "react";

import { MESSAGES } from "../messages/messages";

export function ProductLabel({
  product,
}: {
  product: ProductSummary;
}): ReactNode {
  return (
    <span className="stack-tight">
      <strong>{product.canonicalName}</strong>
      <span className="caption">
        {product.barcode ?? MESSAGES.products.noBarcode} ·{" "}
        {MESSAGES.products.units[product.unit]}
      </span>
    </span>
  );
}
