import type { Receipt } from "@notinha/domain/receipts/receipt";
import { getSpentCents } from "@notinha/domain/spending/monthly-spending";
import type { ReactNode } from "react";

import { useReceiptDetail } from "@/hooks/receipts/use-receipt";

import { Price } from "../ui/price";

function LinesTotal({ receipt }: { receipt: Receipt }): ReactNode {
  const { data: detail } = useReceiptDetail(receipt.id);
  return detail ? (
    <Price size="sm" cents={getSpentCents({ receipt, detail })} />
  ) : null;
}

/** The total of a ready or published receipt. Its lines are loaded only when the total was not read. */
export function ReceiptTotal({ receipt }: { receipt: Receipt }): ReactNode {
  return receipt.totalCents === null ? (
    <LinesTotal receipt={receipt} />
  ) : (
    <Price size="sm" cents={receipt.totalCents} />
  );
}
