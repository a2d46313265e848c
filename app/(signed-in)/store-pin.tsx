import type { ReactNode } from "react";

import { ReadReceiptLoader } from "@/components/receipts/read-receipt-loader";
import { PinScreen } from "@/components/receipts/review/pin-screen";

export default function StorePinRoute(): ReactNode {
  return (
    <ReadReceiptLoader variant="compact">
      {(content) => <PinScreen content={content} />}
    </ReadReceiptLoader>
  );
}
