import { ANY_DROP } from "@notinha/domain/alerts/alert";
import { formatNotificationText } from "@notinha/domain/notifications/notification-text";

import {
  EIGHT_KM_NORTH,
  setUpAlertBackend,
} from "@/test/support/alert-backend";
import { buildThreshold, listAlerts } from "@/test/support/alert-factories";
import { TEST_DATE, TEST_TIME } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { listNotifications } from "@/test/support/notification-factories";

import { evaluateAlerts } from "../evaluate-alerts";

const backend = setUpAlertBackend();

describe("a threshold", () => {
  beforeEach(() => backend.setAlert());

  test("a lower price notifies with the product and the store", async () => {
    await backend.addPrice(379);

    expect(
      await listNotifications(backend.services, backend.user.id),
    ).toMatchObject([
      {
        targetId: backend.product.id,
        productName: backend.product.canonicalName,
        storeName: "Mercado Bom Dia (Centro)",
        unitPriceCents: 379,
      },
    ]);
  });

  test("a trigger records its time on the alert", async () => {
    await backend.addPrice(379);

    expect(await listAlerts(backend.services, backend.user.id)).toMatchObject([
      { lastNotifiedAt: TEST_TIME },
    ]);
  });

  test("an equal price does not notify", async () => {
    await backend.addPrice(400);

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("another product's price does not notify", async () => {
    await backend.addPrice(379, {
      product: await addProduct(backend.services),
    });

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("an edited price does not notify", async () => {
    await backend.addPrice(379, { edited: true });

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("the user's own receipt leaves the day's notification to another one", async () => {
    await backend.addPrice(359, { userId: backend.user.id });

    await backend.addPrice(379);

    expect(await backend.listNotifiedPrices()).toEqual([379]);
  });

  test("a stale price does not notify", async () => {
    await backend.addPrice(379, { ageInDays: 8 });

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("a hidden outlier does not notify", async () => {
    await backend.addPrice(500);

    await backend.addPrice(50);

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });
});

describe("any drop", () => {
  test("two stores that drop to one price at once notify once", async () => {
    const { services } = backend;
    const stores = [backend.store, await addStore(services)];
    for (const store of stores) await backend.addPrice(499, { store });
    const changes = [];
    for (const store of stores)
      changes.push({
        store,
        observation: await backend.addPrice(449, { store }),
      });
    await backend.setAlert(ANY_DROP);
    const previousPrice = { unitPriceCents: 499, observedAt: TEST_DATE };

    await Promise.all(
      changes.map(({ store, observation }) =>
        evaluateAlerts(services, store, [{ ...observation, previousPrice }]),
      ),
    );

    expect(await backend.listNotifiedPrices()).toEqual([449]);
  });

  test("matching another store's earlier price is no drop", async () => {
    await backend.addPrice(449, { store: await addStore(backend.services) });
    await backend.addPrice(499);
    await backend.setAlert(ANY_DROP);

    await backend.addPrice(449);

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("a return from an edited price is no drop", async () => {
    await backend.addPrice(499);
    await backend.addPrice(599, { edited: true });
    await backend.setAlert(ANY_DROP);

    await backend.addPrice(499);

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test.each([
    [498, [498]],
    [499, []],
  ])(
    "after 499 at the same store, %i notifies %j",
    async (unitPriceCents, expected) => {
      await backend.setAlert(ANY_DROP);
      await backend.addPrice(499);

      await backend.addPrice(unitPriceCents);

      expect(await backend.listNotifiedPrices()).toEqual(expected);
    },
  );

  test.each([
    ["current and nearby", {}, 0, []],
    ["stale", {}, 8, [479]],
    ["outside the radius", EIGHT_KM_NORTH, 0, [479]],
  ])(
    "with a lower price elsewhere that is %s",
    async (_name, location, ageInDays, expected) => {
      await backend.addPrice(450, {
        store: await addStore(backend.services, location),
        ageInDays,
      });
      await backend.addPrice(499);
      await backend.setAlert(ANY_DROP);

      await backend.addPrice(479);

      expect(await backend.listNotifiedPrices()).toEqual(expected);
    },
  );
});

test("editing a paused alert keeps it paused", async () => {
  await backend.setAlert();
  const [alert] = await listAlerts(backend.services, backend.user.id);
  await backend.callOperation(backend.user, "setAlertActive", {
    alertId: alert.id,
    active: false,
  });

  await backend.setAlert(buildThreshold(450));

  expect(await listAlerts(backend.services, backend.user.id)).toMatchObject([
    { active: false, condition: { thresholdPriceCents: 450 } },
  ]);
});

test("a weighed product's notification names the threshold and the unit", async () => {
  backend.product = await addProduct(backend.services, { unit: "kg" });
  await backend.setAlert();

  await backend.addPrice(398);

  const [notification] = await listNotifications(
    backend.services,
    backend.user.id,
  );
  expect(formatNotificationText(notification, "pt")).toEqual({
    title: expect.stringMatching(/^Abaixo de R\$\s4,00\/kg: /),
    body: expect.stringMatching(/R\$\s3,98\/kg\.$/),
  });
});
