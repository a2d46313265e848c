import {
  type AlertCondition,
  ANY_DROP,
  MAX_ALERT_COUNT,
} from "@notinha/domain/alerts/alert";
import type { ProductSummary } from "@notinha/domain/products/product";
import { range } from "es-toolkit";

import {
  buildThreshold,
  listAlerts,
  listNotifiedPrices,
} from "@/test/support/alert-factories";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA } from "@/test/support/price-factories";

import {
  markProductMerged,
  renameProduct,
} from "../../products/update-product";
import { getAlertCollection } from "../collections";
import { syncProductAlerts } from "../sync-product-alerts";

const backend = setUpPriceBackend();
let alertId: string;

beforeEach(async () => {
  await grantPremium(backend.services, backend.user.id);
  await setAlert(backend.product, buildThreshold(400));
  alertId = (await getAlerts())[0]?.id ?? "";
});

function setAlert(
  { id }: Pick<ProductSummary, "id">,
  condition: AlertCondition,
  user = backend.user,
) {
  return backend.callOperation(user, "setProductAlert", {
    productId: id,
    condition,
  });
}

function getAlerts() {
  return listAlerts(backend.services, backend.user.id);
}

async function fillAlertLimit(): Promise<void> {
  const { firestore } = backend.services;
  const [alert] = await getAlerts();
  const batch = firestore.batch();
  for (const index of range(1, MAX_ALERT_COUNT))
    batch.set(getAlertCollection(firestore).doc(`alert-${index}`), alert);
  await batch.commit();
}

test("a free user cannot set an alert", async () => {
  await expect(
    setAlert(backend.product, ANY_DROP, await backend.addUser()),
  ).rejects.toMatchObject({
    code: "premiumRequired",
  });
});

test("an unknown product cannot have an alert", async () => {
  await expect(setAlert({ id: "missing" }, ANY_DROP)).rejects.toMatchObject({
    code: "notFound",
  });
});

test("setting an alert again replaces its condition", async () => {
  await setAlert(backend.product, ANY_DROP);

  expect(await getAlerts()).toMatchObject([
    { id: alertId, condition: ANY_DROP },
  ]);
});

test("an alert past the limit is refused", async () => {
  await fillAlertLimit();

  await expect(
    setAlert(await addProduct(backend.services), ANY_DROP),
  ).rejects.toMatchObject({
    code: "alertLimitReached",
  });
});

test("a paused alert does not fire", async () => {
  await backend.callOperation(backend.user, "setAlertActive", {
    alertId,
    active: false,
  });

  await backend.addPrice(379);

  expect(await listNotifiedPrices(backend.services, backend.user.id)).toEqual(
    [],
  );
});

test("a user whose Premium lapsed cannot resume an alert", async () => {
  backend.setTime("2027-05-01T12:00:00-03:00");

  await expect(
    backend.callOperation(backend.user, "setAlertActive", {
      alertId,
      active: true,
    }),
  ).rejects.toMatchObject({ code: "premiumRequired" });
});

test("a user whose Premium lapsed can delete an alert", async () => {
  backend.setTime("2027-05-01T12:00:00-03:00");

  await backend.callOperation(backend.user, "deleteAlert", { alertId });

  expect(await getAlerts()).toEqual([]);
});

test("another user cannot pause an alert", async () => {
  await expect(
    backend.callOperation(await backend.addUser(), "setAlertActive", {
      alertId,
      active: false,
    }),
  ).rejects.toMatchObject({ code: "notFound" });
});

test("another user cannot delete an alert", async () => {
  await backend.callOperation(await backend.addUser(), "deleteAlert", {
    alertId,
  });

  expect(await getAlerts()).toHaveLength(1);
});

test("an alert's best price is the lowest current one", async () => {
  await backend.addPrice(499);
  await backend.addPrice(450, {
    store: await addStore(backend.services),
    ageInDays: 10,
  });

  const { prices } = await backend.callOperation(
    backend.user,
    "getAlertPrices",
    { area: TEST_AREA },
  );

  expect(prices).toMatchObject({
    [backend.product.id]: { unitPriceCents: 499 },
  });
});

test("an alert follows its product into a merge", async () => {
  const target = await addProduct(backend.services);
  await markProductMerged(backend.services, backend.product.id, target.id);
  await syncProductAlerts(backend.services, backend.product.id);

  await backend.addPrice(379, { product: target });

  expect(await listNotifiedPrices(backend.services, backend.user.id)).toEqual([
    379,
  ]);
});

test("a user who watches both merged products keeps the target's alert", async () => {
  const target = await addProduct(backend.services);
  await setAlert(target, ANY_DROP);

  await markProductMerged(backend.services, backend.product.id, target.id);
  await syncProductAlerts(backend.services, backend.product.id);

  expect(await getAlerts()).toMatchObject([
    { target: { id: target.id }, condition: ANY_DROP },
  ]);
});

test("an alert shows its product's new name", async () => {
  await renameProduct(
    backend.services,
    backend.product.id,
    "Arroz Agulhinha Camil 5 kg",
  );

  await syncProductAlerts(backend.services, backend.product.id);

  expect(await getAlerts()).toMatchObject([
    { id: alertId, target: { name: "Arroz Agulhinha Camil 5 kg" } },
  ]);
});
