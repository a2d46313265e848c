import type { ReactNode } from "react";

export function ListSection(): ReactNode {
  return null;
}
