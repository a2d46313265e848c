import type { Language } from "@notinha/domain/primitives";

/** Formats `qty` without a thousands separator, which `parseQuantityInput` would read as a decimal separator. */
export function formatQuantityInput(language: Language, qty: number): string {
  return String(qty).replace(".", language === "pt" ? "," : ".");
}
