import type { ReactNode } from "react";

export function ReceiptSection(): ReactNode {
  return null;
}
