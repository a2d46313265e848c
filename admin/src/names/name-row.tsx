import type { NameQueue, QueuedName } from "@notinha/domain/moderation/names";
import type { ReactNode } from "react";

import { useAction } from "../api/use-operation";
import { Button } from "../components/button";
import { useShowNotice } from "../components/notice";
import { ErrorBanner } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { ProductActions } from "../products/product-actions";
import { EditStoreButton } from "../stores/edit-store-button";

const TEXTS = MESSAGES.names;

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function NameRow({
  queue,
  entry,
}: {
  queue: NameQueue;
  entry: QueuedName;
}): ReactNode {
  const { id, subjectType, subjectId, name, address, store, product } = entry;
  const showNotice = useShowNotice();
  const showApproval = (): void => showNotice(TEXTS.approvedNotice);
  const editStore = useAction("editStore", showApproval);
  const renameProduct = useAction("renameProduct", showApproval);
  const dismiss = useAction("dismissName", () =>
    showNotice(TEXTS.dismissals[queue]),
  );
  const isApproving = editStore.isPending || renameProduct.isPending;
  const isTyped = queue === "typed";
  const publicLabel =
    joinParts(store?.name, store?.address, product?.canonicalName) ||
    TEXTS.removed;

  function approveName(): void {
    if (store)
      editStore.mutate({ storeId: store.id, name, address, pin: null });
    if (product && name) renameProduct.mutate({ productId: product.id, name });
  }

  return (
    <li className="row">
      <div className="stack-tight">
        <strong>{isTyped ? joinParts(name, address) : publicLabel}</strong>
        {isTyped && (
          <span className="caption">{TEXTS.publicName(publicLabel)}</span>
        )}
        <div className="chips">
          <span className="badge">{TEXTS.subjectTypes[subjectType]}</span>
          {entry.reasons.map((reason) => (
            <span key={reason} className="badge warning">
              {TEXTS.reasons[reason]}
            </span>
          ))}
        </div>
        <ErrorBanner
          error={dismiss.error ?? editStore.error ?? renameProduct.error}
        />
      </div>
      {!isTyped && store && <EditStoreButton store={store} />}
      {!isTyped && product && <ProductActions product={product} />}
      <Button
        variant={isTyped ? "destructive" : "secondary"}
        disabled={isApproving}
        isLoading={dismiss.isPending}
        onClick={() =>
          dismiss.mutate({ queue, entryId: id, subjectType, subjectId })
        }
      >
        {TEXTS.dismiss[queue]}
      </Button>
      {isTyped && (store ?? product) && (
        <Button
          variant="primary"
          disabled={dismiss.isPending}
          isLoading={isApproving}
          onClick={approveName}
        >
          {TEXTS.approve}
        </Button>
      )}
    </li>
  );
}
