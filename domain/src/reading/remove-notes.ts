import type { ClassifiedRow } from "./classify-row";
import { isMarkedQuantity } from "./number-tokens";
import { type ParsedItem, type ParsedItems, parseItems } from "./parse-items";
import { isExactSum } from "./reconcile-items";
import type { Totals } from "./totals";

/** An item without a code and without a multiplication, such as `PRECO NORMAL 5,99`. */
function resemblesNote({ rows, candidates: [best] }: ParsedItem): boolean {
  const quantity = best?.assignment.quantity;
  const isMultiplied =
    best?.isVerified && quantity && isMarkedQuantity(quantity);
  return !isMultiplied && !rows.some((row) => row.startsWithCode);
}

/**
 * Parses `itemRows` again without the rows that state an amount about an item, such as a wholesale
 * price or a tare. They have no fixed wording, so they are removed only when the items add up to
 * the total without them.
 */
export function removeNotes(
  itemRows: ClassifiedRow[],
  parsedItems: ParsedItems,
  totals: Totals,
): ParsedItems {
  const { items } = parsedItems;
  const noteRows = new Set(
    items.filter(resemblesNote).flatMap(({ rows }) => rows),
  );
  if (noteRows.size === 0) return parsedItems;
  const remainder = parseItems(itemRows.filter((row) => !noteRows.has(row)));
  return remainder.items.length > 0 && isExactSum(remainder.items, totals)
    ? remainder
    : parsedItems;
}
