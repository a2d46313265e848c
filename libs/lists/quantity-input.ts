import type { Language } from "@notinha/domain/primitives";

/** Has no thousands separator, which `parseQuantityInput` would read as the decimal one. */
export function formatQuantityInput(language: Language, qty: number): string {
  return String(qty).replace(".", language === "pt" ? "," : ".");
}
