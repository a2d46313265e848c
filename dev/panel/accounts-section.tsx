import type { ReactNode } from "react";

export function AccountSection(): ReactNode {
  return null;
}
