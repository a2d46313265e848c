import type { CartLine } from "../estimates/cart-line";
import type { ItemOption } from "../estimates/item-estimator";
import { isCurrentPrice } from "../prices/price";
import { type LocalDate, multiplyPrice } from "../primitives";

/** Returns each store's cheapest way to buy an item at current prices, by store id. */
export function findCurrentLines(
  options: ItemOption[],
  today: LocalDate,
): Map<string, CartLine> {
  const lines = new Map<string, CartLine>();
  for (const { product, quantity, prices } of options) {
    for (const price of prices) {
      const { store, unitPriceCents, observedAt } = price;
      const totalCents = multiplyPrice(quantity, unitPriceCents);
      const lowestCents = lines.get(store.id)?.totalCents ?? Infinity;
      if (!isCurrentPrice(price, today) || totalCents >= lowestCents) continue;
      lines.set(store.id, {
        product,
        quantity,
        unitPriceCents,
        totalCents,
        source: "current",
        lastPrice: { unitPriceCents, observedAt },
      });
    }
  }
  return lines;
}
