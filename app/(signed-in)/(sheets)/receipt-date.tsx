import type { ReactNode } from "react";

import { ReadReceiptLoader } from "@/components/receipts/read-receipt-loader";
import { DateSheet } from "@/components/receipts/review/date-sheet";

export default function ReceiptDateRoute(): ReactNode {
  return (
    <ReadReceiptLoader>
      {(content) => <DateSheet content={content} />}
    </ReadReceiptLoader>
  );
}
