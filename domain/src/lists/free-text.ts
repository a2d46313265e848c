import { guessCategory } from "../products/describe-product";
import type { ListSubject } from "./list-item";

export function createFreeTextSubject(freeText: string): ListSubject {
  return {
    type: "freeText",
    freeText,
    category: guessCategory(freeText),
    unit: "un",
  };
}
