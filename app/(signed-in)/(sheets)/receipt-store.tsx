import type { ReactNode } from "react";

import { ReadReceiptLoader } from "@/components/receipts/read-receipt-loader";
import { StoreSheet } from "@/components/receipts/review/store-sheet";

export default function ReceiptStoreRoute(): ReactNode {
  return (
    <ReadReceiptLoader>
      {(content) => <StoreSheet content={content} />}
    </ReadReceiptLoader>
  );
}
