import type { Alert } from "@notinha/domain/alerts/alert";
import type { ProductSummary } from "@notinha/domain/products/product";
import { uniq } from "es-toolkit";
import type { DocumentReference } from "firebase-admin/firestore";

import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import { getAlertCollection, getAlertReference } from "./collections";
import { getProductAlertFields } from "./product-alerts";

const PAGE_SIZE = 100;

function updateAlert(
  reference: DocumentReference<Alert>,
  productId: string,
  product: ProductSummary,
): Promise<void> {
  const { firestore } = reference;
  return firestore.runTransaction(async (transaction) => {
    const alert = (await transaction.get(reference)).data();
    if (!alert) return;
    if (alert.target.type === "list") {
      const productIds = alert.productIds.map((id) =>
        id === productId ? product.id : id,
      );
      transaction.set(reference, { ...alert, productIds: uniq(productIds) });
      return;
    }
    const fields = getProductAlertFields(product);
    if (product.id === productId) {
      transaction.set(reference, { ...alert, ...fields });
      return;
    }
    // A user who watches both merged products keeps the alert that they set on the remaining one.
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

/** Updates the alerts of a product that was renamed or merged into another. */
export async function syncProductAlerts(
  services: Pick<FunctionServices, "firestore">,
  productId: string,
): Promise<void> {
  const product = (await getProducts(services, [productId])).get(productId);
  if (!product) return;
  const query = getAlertCollection(services.firestore).where(
    "productIds",
    "array-contains",
    productId,
  );
  for await (const page of iteratePages(query, PAGE_SIZE))
    await Promise.all(
      page.map(({ ref }) => updateAlert(ref, productId, product)),
    );
}
