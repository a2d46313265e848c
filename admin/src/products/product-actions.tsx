import type { ProductSummary } from "@notinha/domain/products/product";
import { type ReactNode, useState } from "react";

import { Button } from "../components/button";
import { MESSAGES } from "../messages/messages";
import { MergeDialog } from "./merge-dialog";
import { RenameDialog } from "./rename-dialog";

export function ProductActions({
  product,
}: {
  product: ProductSummary;
}): ReactNode {
  const [dialog, setDialog] = useState<"rename" | "merge" | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <Button variant="text" onClick={() => setDialog("rename")}>
        {MESSAGES.products.rename}
      </Button>
      <Button variant="text" onClick={() => setDialog("merge")}>
        {MESSAGES.products.merge}
      </Button>
      {dialog === "rename" && (
        <RenameDialog product={product} onClose={closeDialog} />
      )}
      {dialog === "merge" && (
        <MergeDialog source={product} onClose={closeDialog} />
      )}
    </>
  );
}
