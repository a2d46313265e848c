import { AppError } from "@notinha/domain/errors";
import type { ReceiptLine } from "@notinha/domain/receipts/receipt";
import type { purchaseOperations } from "@notinha/domain/purchases/operations";
import { computeReceiptSavings } from "@notinha/domain/spending/receipt-savings";
import { compact, uniq } from "es-toolkit";

import { requireData, requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getAreaPricesOnDate } from "../prices/area-prices";
import { loadCatalogIndex } from "../products/load-catalog";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "../receipts/collections";

function listProductIds(lines: ReceiptLine[]): string[] {
  return uniq(compact(lines.map(({ productId }) => productId)));
}

/** Follows merges, and unlinks a line that is priced in another unit than its product. */
async function resolveProducts(
  services: FunctionServices,
  lines: ReceiptLine[],
): Promise<ReceiptLine[]> {
  const catalog = await loadCatalogIndex(services);
  return lines.map((line) => {
    const product = line.productId ? catalog.getProduct(line.productId) : null;
    return {
      ...line,
      productId: product?.unit === line.unit ? product.id : null,
    };
  });
}

export const getReceiptSavings: OperationHandler<
  typeof purchaseOperations.getReceiptSavings
> = async (services, user, { receiptId, radiusKm }) => {
  const [receiptSnapshot, detailSnapshot] = await Promise.all([
    getReceiptCollection(services.firestore).doc(receiptId).get(),
    getReceiptDetailCollection(services.firestore).doc(receiptId).get(),
  ]);
  const { status, store, purchasedAt } = requireOwnData(
    receiptSnapshot,
    user.id,
  );
  if (status !== "published" || !store || !purchasedAt)
    throw new AppError(
      "receiptStatusConflict",
      `Savings require status published, not ${status}`,
    );

  const lines = await resolveProducts(
    services,
    requireData(detailSnapshot).lines,
  );
  const area = {
    lat: store.lat,
    lng: store.lng,
    cityId: store.cityId,
    radiusKm,
  };
  const areaPrices = await getAreaPricesOnDate(
    services,
    listProductIds(lines),
    area,
    purchasedAt,
  );
  const competingPrices = new Map(
    [...areaPrices].map(([productId, prices]) => [
      productId,
      prices.filter((price) => price.store.id !== store.id),
    ]),
  );
  return computeReceiptSavings(lines, competingPrices);
};
