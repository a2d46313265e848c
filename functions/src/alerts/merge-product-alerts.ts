import type { Alert } from "@notinha/domain/alerts/alert";
import type { ProductSummary } from "@notinha/domain/products/product";
import { uniq } from "es-toolkit";
import type { DocumentReference } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { iteratePages } from "../prices/queries";
import { getAlertCollection, getAlertReference } from "./collections";
import { getProductAlertFields, requireProduct } from "./product-alerts";

const PAGE_SIZE = 100;

/** A user who watches both products keeps the alert that they set on `product`. */
function moveAlert(
  reference: DocumentReference<Alert>,
  sourceId: string,
  product: ProductSummary,
): Promise<void> {
  const { firestore } = reference;
  return firestore.runTransaction(async (transaction) => {
    const alert = (await transaction.get(reference)).data();
    if (!alert) return;
    if (alert.target.type === "list") {
      const productIds = alert.productIds.map((id) =>
        id === sourceId ? product.id : id,
      );
      transaction.update(reference, { productIds: uniq(productIds) });
      return;
    }
    const fields = getProductAlertFields(product);
    const destination = getAlertReference(
      firestore,
      alert.userId,
      fields.target,
    );
    if (!(await transaction.get(destination)).exists)
      transaction.create(destination, {
        ...alert,
        ...fields,
        id: destination.id,
      });
    transaction.delete(reference);
  });
}

/** Makes every alert that watches the product `sourceId` watch `targetId`. */
export async function mergeProductAlerts(
  services: FunctionServices,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const product = await requireProduct(services, targetId);
  const query = getAlertCollection(services.firestore).where(
    "productIds",
    "array-contains",
    sourceId,
  );
  for await (const page of iteratePages(query, PAGE_SIZE))
    await Promise.all(page.map(({ ref }) => moveAlert(ref, sourceId, product)));
}
