import type {
  ReadReceipt,
  ReceiptDetail,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import { getProductPrint } from "@notinha/domain/receipts/reviewed-lines";
import {
  NO_STORE_OUTCOMES,
  type StoreChoice,
  type StoreMatch,
  type StoreOutcomes,
} from "@notinha/domain/stores/store";
import { areTaxIdsDifferent, parseTaxId } from "@notinha/domain/stores/tax-id";
import { compact, partition } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { prepareReceiptObservations } from "../prices/receipt-observations";
import { resolveProducts } from "../products/get-products";
import { prepareProducts } from "../products/prepare-products";
import { findStoreByTaxId } from "../stores/find-store";
import { prepareStore } from "../stores/prepare-store";
import { getPrivateStore } from "./private-store";

/** A receipt prints the discount of the whole line, and it is shown beside the price of one unit. */
function getUnitDiscountCents({
  discountCents,
  qty,
  unitPriceCents,
}: ReceiptLine): number {
  return Math.min(Math.round(discountCents / qty), unitPriceCents);
}

/** True when the printed tax id shows that the receipt is not from the store. */
async function isOtherBusiness(
  firestore: Firestore,
  transaction: Transaction,
  detail: ReceiptDetail,
  store: { id: string; taxId: string | null },
): Promise<boolean> {
  const printedTaxId = parseTaxId(detail.taxId);
  if (store.taxId) return areTaxIdsDifferent(store.taxId, printedTaxId);
  const issuer = await findStoreByTaxId(firestore, printedTaxId, transaction);
  return issuer !== null && issuer.id !== store.id;
}

/** Returns all lines, each shared one with its current product. */
async function prepareLineProducts(
  services: FunctionServices,
  transaction: Transaction,
  { userId, taxId, lines }: ReceiptDetail,
  linkedLineIds: string[],
): Promise<PreparedWrite<ReceiptLine[]>> {
  const [linkedLines, keptLines] = partition(
    lines.filter(({ shared }) => shared),
    ({ id }) => linkedLineIds.includes(id),
  );
  // A moderator may have merged a product since the line was published.
  const keptProducts = await resolveProducts(
    services.firestore,
    compact(keptLines.map(({ productId }) => productId)),
    transaction,
  );
  const products = await prepareProducts(services, transaction, {
    userId,
    taxId,
    lines: linkedLines.map((line) => ({ ...line, ...getProductPrint(line) })),
  });
  return {
    result: lines.map((line) => {
      const product =
        products.result[linkedLines.indexOf(line)] ??
        keptProducts.get(line.productId ?? "");
      return product
        ? { ...line, productId: product.id, category: product.category }
        : line;
    }),
    write: products.write,
  };
}

export function prepareObservationRemoval(
  services: FunctionServices,
  transaction: Transaction,
  { receipt }: ReadReceipt,
): Promise<PreparedWrite<unknown>> {
  return prepareReceiptObservations(services, transaction, receipt.id, null);
}

/** Makes everything public that comes from a receipt agree with its shared lines: its store, its products and its observations. */
export async function prepareSharing(
  services: FunctionServices,
  transaction: Transaction,
  content: ReadReceipt,
  choice: StoreChoice,
  linkedLineIds: string[],
): Promise<
  PreparedWrite<{
    store: StoreMatch;
    storeOutcomes: StoreOutcomes;
    lines: ReceiptLine[];
  }>
> {
  const { firestore } = services;
  const { receipt, detail } = content;
  const { id: receiptId, userId, taxId, printedStore } = detail;
  if (!receipt.purchasedAt || !detail.lines.some(({ shared }) => shared)) {
    const store = await getPrivateStore(firestore, transaction, choice);
    const { write } = await prepareObservationRemoval(
      services,
      transaction,
      content,
    );
    return {
      result: { store, storeOutcomes: NO_STORE_OUTCOMES, lines: detail.lines },
      write,
    };
  }

  const store = await prepareStore(services, transaction, {
    choice,
    taxId,
    printedStore,
    receiptId,
    userId,
  });
  const isReceiptEdited =
    detail.isRedated ||
    (await isOtherBusiness(firestore, transaction, detail, {
      id: store.result.store.id,
      taxId: store.result.taxId,
    }));
  const lines = await prepareLineProducts(
    services,
    transaction,
    detail,
    linkedLineIds,
  );
  const observations = await prepareReceiptObservations(
    services,
    transaction,
    receiptId,
    {
      userId,
      storeId: store.result.store.id,
      observedAt: receipt.purchasedAt,
      observedTime: detail.purchaseTime,
      lines: lines.result.flatMap((line) =>
        line.shared && line.productId
          ? {
              lineId: line.id,
              productId: line.productId,
              unitPriceCents: line.unitPriceCents,
              discountCents: getUnitDiscountCents(line),
              edited: line.edited || isReceiptEdited,
            }
          : [],
      ),
    },
  );
  return {
    result: {
      store: store.result.store,
      storeOutcomes: store.result.outcomes,
      lines: lines.result,
    },
    write() {
      store.write();
      lines.write();
      observations.write();
    },
  };
}
