import type { ReactNode } from "react";

export function PriceSection(): ReactNode {
  return null;
}
