import { describeProduct } from "../products/describe-product";
import { filterByQuery } from "../search/filter-by-query";
import { createFreeTextSubject } from "./free-text";
import { getPieceGrams, getPurchaseQuantity } from "./item-amount";
import type {
  AnyBrandSubject,
  ComparableSubject,
  ItemContent,
  ListSubject,
} from "./list-item";
import { getSubjectTitle } from "./list-text";

/** Returns `subject` as a kind, which is empty when it has none. */
function toKindSubject(subject: ListSubject): AnyBrandSubject {
  if (subject.type === "anyBrand") return subject;
  const { category, unit } = subject;
  const description =
    subject.type === "product" ? describeProduct(subject.name, unit) : null;
  return {
    type: "anyBrand",
    kind: description?.kind ?? "",
    size: description?.size ?? null,
    category,
    unit,
  };
}

/**
 * Returns `item` with another product or kind. A count of packs stays, and any other amount is converted:
 * ten rolls stay ten rolls, or become 0.5 kg of a product that is weighed.
 */
export function replaceSubject(
  item: ItemContent,
  subject: ComparableSubject,
): ItemContent {
  const { qty, checked, note } = item;
  const target = toKindSubject(subject);
  const source = { ...toKindSubject(item.subject), kind: target.kind };
  const content = { subject, qty, checked, ...(note && { note }) };
  const hasNoAmount = item.subject.type === "freeText" && qty === 1;
  const isPackCount = source.size !== null && subject.unit === "un";
  if (hasNoAmount || isPackCount) return content;

  const isPieceCount =
    source.unit === "un" && !source.size && getPieceGrams(target.kind) !== null;
  if (isPieceCount && subject.type === "anyBrand" && !subject.size)
    return { ...content, subject: { ...subject, unit: "un" } };
  return { ...content, qty: getPurchaseQuantity(source, qty, target) ?? 1 };
}

/** Returns `typedItem` as the suggested `subject`. Its note loses the parts that only searched for that name. */
export function applySuggestion(
  typedItem: ItemContent,
  subject: ComparableSubject,
): ItemContent {
  const note = typedItem.note
    ?.split(", ")
    .filter(
      (part) => filterByQuery([subject], part, getSubjectTitle).length === 0,
    )
    .join(", ");
  return replaceSubject({ ...typedItem, note }, subject);
}

/** Undoes the understanding of an item. What was typed already holds the quantity. */
export function keepAsText({
  subject,
  qty,
  checked,
  note,
  typedText,
}: ItemContent): ItemContent {
  const isNoteTyped = (typedText ?? "")
    .toLowerCase()
    .includes((note ?? "").toLowerCase());
  const content = { checked, ...(!isNoteTyped && { note }) };
  return typedText
    ? { ...content, subject: createFreeTextSubject(typedText), qty: 1 }
    : {
        ...content,
        subject: {
          ...createFreeTextSubject(getSubjectTitle(subject)),
          unit: subject.unit,
        },
        qty,
      };
}
