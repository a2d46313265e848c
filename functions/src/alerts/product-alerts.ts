import type { AlertTargetFields } from "@notinha/domain/alerts/alert";
import type { alertOperations } from "@notinha/domain/alerts/operations";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { findCheapestPrice } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";

import { listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getAreaPrices } from "../prices/area-prices";
import { requireProduct } from "../products/get-products";
import { queryUserAlerts } from "./collections";
import { saveAlert } from "./save-alert";

export function getProductAlertFields({
  id,
  canonicalName,
  category,
  unit,
}: ProductSummary): AlertTargetFields {
  return {
    target: { type: "product", id, name: canonicalName, category, unit },
    productIds: [id],
    kinds: [],
    kindFamilies: [],
  };
}

export const setProductAlert: OperationHandler<
  typeof alertOperations.setProductAlert
> = async (services, user, { productId, condition }) => {
  const fields = getProductAlertFields(
    await requireProduct(services, productId),
  );
  await services.firestore.runTransaction((transaction) =>
    saveAlert(services, transaction, user.id, { ...fields, condition }),
  );
  return {};
};

export const getAlertPrices: OperationHandler<
  typeof alertOperations.getAlertPrices
> = async (services, user, { area }) => {
  const alerts = await queryUserAlerts(services.firestore, user.id).get();
  const productIds = listData(alerts.docs)
    .map(({ target }) => target)
    .filter(({ type }) => type === "product")
    .map(({ id }) => id);
  if (productIds.length === 0) return { prices: {} };

  const today = getBrasiliaDate(services.clock.getTime());
  const pricesByProductId = await getAreaPrices(services, productIds, area);
  return {
    prices: Object.fromEntries(
      [...pricesByProductId].map(([id, prices]) => [
        id,
        findCheapestPrice(prices, today),
      ]),
    ),
  };
};
