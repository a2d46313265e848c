import type { ReactNode } from "react";

export function PremiumSection(): ReactNode {
  return null;
}
