import { describeProduct } from "../products/describe-product";
import { hasTokenPrice } from "../receipts/private-reason";
import type { ReadReceipt, ReceiptLine } from "../receipts/receipt";
import { getPaidCents, getSpentCents } from "../spending/monthly-spending";
import type {
  PurchasedProduct,
  PurchaseMonth,
  PurchaseReceipt,
} from "./purchase-month";

function getPaidUnitPriceCents(line: ReceiptLine): number {
  return line.discountCents > 0
    ? Math.max(1, Math.round(getPaidCents(line) / line.qty))
    : line.unitPriceCents;
}

function describeLine({
  productId,
  productName,
  barcode,
  unit,
  category,
}: ReceiptLine): PurchasedProduct {
  const { size, kind } = describeProduct(productName, unit);
  return {
    id: productId,
    canonicalName: productName,
    barcode,
    unit,
    category,
    size,
    kind,
  };
}

export function derivePurchaseMonth(
  { month, revision }: Pick<PurchaseMonth, "month" | "revision">,
  publishedReceipts: ReadReceipt[],
): PurchaseMonth {
  const products: PurchasedProduct[] = [];
  const productIndexes = new Map<string, number>();

  function getProductIndex(line: ReceiptLine): number {
    const key = JSON.stringify([
      line.productId,
      line.barcode,
      line.productName,
      line.unit,
    ]);
    const index =
      productIndexes.get(key) ?? products.push(describeLine(line)) - 1;
    productIndexes.set(key, index);
    return index;
  }

  const receipts = publishedReceipts.map(
    ({ receipt, detail }): PurchaseReceipt => ({
      id: receipt.id,
      date: receipt.purchasedAt ?? `${month}-01`,
      time: detail.purchaseTime,
      store: receipt.store,
      totalCents: getSpentCents({ receipt, detail }),
      sharedLineCount: receipt.sharedLineCount,
      lines: detail.lines
        .filter((line) => !hasTokenPrice(line))
        .map((line) => ({
          productIndex: getProductIndex(line),
          qty: line.qty,
          unitPriceCents: getPaidUnitPriceCents(line),
        })),
    }),
  );
  return { month, revision, products, receipts };
}
