import { MAX_QUERY_LENGTH } from "@notinha/domain/moderation/operations";
import type { ProductSummary } from "@notinha/domain/products/product";
import { type ReactNode, useState } from "react";

import { useAction, useOperationQuery } from "../api/use-operation";
import { Button } from "../components/button";
import { FormDialog } from "../components/form-dialog";
import { useShowNotice } from "../components/notice";
import { SearchField } from "../components/search-field";
import { RemoteContent } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductLabel } from "./product-label";

const TEXTS = MESSAGES.products;

function TargetPicker({
  source,
  onSelect,
}: {
  source: ProductSummary;
  onSelect: (target: ProductSummary) => void;
}): ReactNode {
  const defaultQuery = (source.kind ?? source.canonicalName).slice(
    0,
    MAX_QUERY_LENGTH,
  );
  const [query, setQuery] = useState(defaultQuery);
  const results = useOperationQuery("findProducts", {
    query: query || defaultQuery,
  });
  return (
    <>
      <SearchField
        label={TEXTS.search}
        defaultQuery={defaultQuery}
        onSearch={setQuery}
      />
      <RemoteContent remote={results}>
        {({ products }) => {
          const candidates = products.filter(
            ({ id, unit }) => id !== source.id && unit === source.unit,
          );
          return candidates.length === 0 ? (
            <p className="secondary-text">{TEXTS.noTargets}</p>
          ) : (
            <ul className="rows outlined scrollable">
              {candidates.map((product) => (
                <li key={product.id}>
                  <button
                    type="button"
                    className="row"
                    onClick={() => onSelect(product)}
                  >
                    <ProductLabel product={product} />
                  </button>
                </li>
              ))}
            </ul>
          );
        }}
      </RemoteContent>
    </>
  );
}

export function MergeDialog({
  source,
  onClose,
}: {
  source: ProductSummary;
  onClose: () => void;
}): ReactNode {
  const showNotice = useShowNotice();
  const [target, setTarget] = useState<ProductSummary | null>(null);
  const action = useAction("mergeProducts", () => {
    showNotice(TEXTS.mergedNotice);
    onClose();
  });

  function mergeProducts(): void {
    if (target)
      action.mutate({ sourceProductId: source.id, targetProductId: target.id });
  }

  return (
    <FormDialog
      title={TEXTS.merge}
      submitLabel={TEXTS.confirmMerge}
      action={action}
      canSubmit={target !== null}
      onSubmit={mergeProducts}
      onClose={onClose}
    >
      <h3>{TEXTS.duplicate}</h3>
      <div className="row outlined">
        <ProductLabel product={source} />
      </div>
      <h3>{TEXTS.target}</h3>
      {target ? (
        <>
          <div className="row outlined">
            <ProductLabel product={target} />
            <Button variant="text" onClick={() => setTarget(null)}>
              {MESSAGES.change}
            </Button>
          </div>
          <p className="banner warning">
            {source.barcode && target.barcode && `${TEXTS.barcodeWarning} `}
            {TEXTS.mergeWarning}
          </p>
        </>
      ) : (
        <TargetPicker source={source} onSelect={setTarget} />
      )}
    </FormDialog>
  );
}
