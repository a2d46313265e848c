import type { LocalDate } from "@notinha/domain/primitives";
import type {
  ReceiptDetail,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import type { StoreChoice, StoreSummary } from "@notinha/domain/stores/store";
import { zipWith } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { writeReceiptObservations } from "../prices/write-observations";
import { prepareProducts } from "../products/prepare-products";
import { prepareStore } from "../stores/prepare-store";

type Sharing = {
  detail: ReceiptDetail;
  choice: StoreChoice;
  purchasedAt: LocalDate;
  sharedLines: ReceiptLine[];
};

/** A receipt prints the discount of the whole line, and it is shown beside the price of one unit. */
function getUnitDiscountCents({
  discountCents,
  qty,
  unitPriceCents,
}: ReceiptLine): number {
  return Math.min(Math.round(discountCents / qty), unitPriceCents);
}

/** Prepares everything public that a receipt creates: its store, its products and its observations. */
export async function prepareSharing(
  services: FunctionServices,
  transaction: Transaction,
  { detail, choice, purchasedAt, sharedLines }: Sharing,
): Promise<PreparedWrite<{ store: StoreSummary; lines: ReceiptLine[] }>> {
  const { id: receiptId, userId, taxId } = detail;
  const store = await prepareStore(services, transaction, {
    choice,
    taxId,
    receiptId,
    userId,
  });
  const products = await prepareProducts(services, transaction, {
    userId,
    taxId,
    lines: sharedLines,
  });
  const lines = zipWith(sharedLines, products.result, (line, product) => ({
    ...line,
    productId: product.id,
    productName: product.canonicalName,
    category: product.category,
  }));

  return {
    result: { store: store.result, lines },
    write() {
      store.write();
      products.write();
      writeReceiptObservations(services, transaction, {
        receiptId,
        userId,
        store: store.result,
        observedAt: purchasedAt,
        observedTime: detail.purchaseTime,
        lines: lines.map((line) => ({
          lineId: line.id,
          productId: line.productId,
          unitPriceCents: line.unitPriceCents,
          discountCents: getUnitDiscountCents(line),
          edited: line.edited,
        })),
      });
    },
  };
}
