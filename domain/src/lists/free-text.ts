import { describeProduct, guessCategory } from "../products/describe-product";
import type { ListSubject } from "./list-item";

export function createFreeTextSubject(freeText: string): ListSubject {
  return {
    type: "freeText",
    freeText,
    category: guessCategory(freeText),
    unit: "un",
  };
}

/** Returns the query that finds replacements for `subject`: a product's kind finds its other brands. */
export function getSearchText(subject: ListSubject): string {
  switch (subject.type) {
    case "product":
      return describeProduct(subject.name, subject.unit).kind ?? subject.name;
    case "anyBrand":
      return subject.kind;
    case "freeText":
      return subject.freeText;
  }
}
