import type { UserSettings } from "@notinha/domain/accounts/user";
import { type AlertCondition, ANY_DROP } from "@notinha/domain/alerts/alert";
import { formatNotificationText } from "@notinha/domain/notifications/notification-text";
import { createObservation } from "@notinha/domain/prices/observation";

import {
  buildThreshold,
  listAlerts,
  listNotifiedPrices,
} from "@/test/support/alert-factories";
import { TEST_CITY, TEST_DATE, TEST_TIME } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { listNotifications } from "@/test/support/notification-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";

import { getUserCollection } from "../../core/users";
import { syncAlertLocations } from "../alert-location";
import { evaluateAlerts } from "../evaluate-alerts";

const EIGHT_KM_NORTH = { lat: TEST_CITY.lat + 0.072, lng: TEST_CITY.lng };
const RECIFE = { lat: -8.054, lng: -34.881 };

const backend = setUpPriceBackend();

beforeEach(() => grantPremium(backend.services, backend.user.id));

async function setAlert(
  condition: AlertCondition = buildThreshold(400),
): Promise<void> {
  await backend.callOperation(backend.user, "setProductAlert", {
    productId: backend.product.id,
    condition,
  });
}

function getNotifiedPrices(): Promise<number[]> {
  return listNotifiedPrices(backend.services, backend.user.id);
}

function evaluateObservation(observationId: string): Promise<void> {
  const observation = createObservation({
    id: observationId,
    productId: backend.product.id,
    storeId: backend.store.id,
    unitPriceCents: 379,
    discountCents: 0,
    observedAt: TEST_DATE,
    observedTime: null,
    publishedAt: TEST_TIME,
    userId: null,
    receiptId: null,
    sourceLineId: null,
    edited: false,
  });
  return evaluateAlerts(backend.services, backend.store, [
    { ...observation, previousPrice: null },
  ]);
}

/** Writes as a client does, then does the work of the `updateAlertLocations` trigger. */
async function changeSettings(changes: Partial<UserSettings>): Promise<void> {
  await getUserCollection(backend.services.firestore)
    .doc(backend.user.id)
    .update(changes);
  await syncAlertLocations(backend.services, backend.user.id);
}

describe("a threshold", () => {
  beforeEach(() => setAlert());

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

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("another product's price does not notify", async () => {
    await backend.addPrice(379, {
      product: await addProduct(backend.services),
    });

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("an edited price does not notify", async () => {
    await backend.addPrice(379, { edited: true });

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("the user's own receipt leaves the day's notification to another one", async () => {
    await backend.addPrice(359, { userId: backend.user.id });

    await backend.addPrice(379);

    expect(await getNotifiedPrices()).toEqual([379]);
  });

  test("a stale price does not notify", async () => {
    await backend.addPrice(379, { ageInDays: 8 });

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("a hidden outlier does not notify", async () => {
    await backend.addPrice(500);

    await backend.addPrice(50);

    expect(await getNotifiedPrices()).toEqual([]);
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
    await setAlert(ANY_DROP);
    const previousPrice = { unitPriceCents: 499, observedAt: TEST_DATE };

    await Promise.all(
      changes.map(({ store, observation }) =>
        evaluateAlerts(services, store, [{ ...observation, previousPrice }]),
      ),
    );

    expect(await getNotifiedPrices()).toEqual([449]);
  });

  test("matching another store's earlier price is no drop", async () => {
    await backend.addPrice(449, { store: await addStore(backend.services) });
    await backend.addPrice(499);
    await setAlert(ANY_DROP);

    await backend.addPrice(449);

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("a return from an edited price is no drop", async () => {
    await backend.addPrice(499);
    await backend.addPrice(599, { edited: true });
    await setAlert(ANY_DROP);

    await backend.addPrice(499);

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test.each([
    [498, [498]],
    [499, []],
  ])(
    "after 499 at the same store, %i notifies %j",
    async (unitPriceCents, expected) => {
      await setAlert(ANY_DROP);
      await backend.addPrice(499);

      await backend.addPrice(unitPriceCents);

      expect(await getNotifiedPrices()).toEqual(expected);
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
      await setAlert(ANY_DROP);

      await backend.addPrice(479);

      expect(await getNotifiedPrices()).toEqual(expected);
    },
  );
});

describe("the 24 h limit", () => {
  beforeEach(() => setAlert());

  test.each([
    ["2027-03-21T11:59:59-03:00", [379]],
    ["2027-03-21T12:00:00-03:00", [359, 379]],
  ])("a second drop at %s gives %j", async (isoTime, expected) => {
    await backend.addPrice(379);
    backend.setTime(isoTime);

    await backend.addPrice(359);

    expect(await getNotifiedPrices()).toEqual(expected);
  });

  test.each([
    ["2027-03-22T12:00:00-03:00", 398, [349]],
    ["2027-03-27T23:59:59-03:00", 349, [349]],
    ["2027-03-28T00:00:00-03:00", 398, [349, 398]],
  ])(
    "at %s, %i after an announced 349 gives %j",
    async (isoTime, cents, expected) => {
      await backend.addPrice(349);
      backend.setTime(isoTime);

      await backend.addPrice(cents);

      expect(await getNotifiedPrices()).toEqual(expected);
    },
  );

  test("concurrent triggers notify once", async () => {
    await Promise.all([
      evaluateObservation("first"),
      evaluateObservation("second"),
    ]);

    expect(await getNotifiedPrices()).toEqual([379]);
  });

  test("a trigger replayed after 24 h does not notify again", async () => {
    await evaluateObservation("first");
    backend.setTime("2027-03-22T12:00:00-03:00");

    await evaluateObservation("first");

    expect(await getNotifiedPrices()).toEqual([379]);
  });
});

describe("Premium", () => {
  beforeEach(async () => {
    await setAlert();
    backend.setTime("2027-05-01T12:00:00-03:00");
  });

  test("alerts pause when it lapses", async () => {
    await backend.addPrice(379);

    expect(await getNotifiedPrices()).toEqual([]);
  });

  test("alerts resume when it returns", async () => {
    await grantPremium(backend.services, backend.user.id);

    await backend.addPrice(379);

    expect(await getNotifiedPrices()).toEqual([379]);
  });
});

describe("the user's area", () => {
  beforeEach(() => setAlert());

  test.each([
    [5, []],
    [10, [379]],
  ])(
    "with the radius set to %i km, a store 8 km away notifies %j",
    async (radiusKm, expected) => {
      await changeSettings({ radiusKm });

      await backend.addPrice(379, {
        store: await addStore(backend.services, EIGHT_KM_NORTH),
      });

      expect(await getNotifiedPrices()).toEqual(expected);
    },
  );

  test("an alert follows a new location", async () => {
    await changeSettings({ locationConsent: true, lastLocation: RECIFE });

    await backend.addPrice(389);
    await backend.addPrice(379, {
      store: await addStore(backend.services, RECIFE),
    });

    expect(await getNotifiedPrices()).toEqual([379]);
  });

  test("an alert returns to the home city when location consent is withdrawn", async () => {
    await changeSettings({ locationConsent: true, lastLocation: RECIFE });
    await changeSettings({ locationConsent: false, lastLocation: null });

    await backend.addPrice(379);

    expect(await getNotifiedPrices()).toEqual([379]);
  });

  test("a store known only by the home city notifies at any distance", async () => {
    await changeSettings({ locationConsent: true, lastLocation: RECIFE });

    await backend.addPrice(379, {
      store: await addStore(backend.services, { locationPrecision: "city" }),
    });

    expect(await getNotifiedPrices()).toEqual([379]);
  });
});

test("editing a paused alert keeps it paused", async () => {
  await setAlert();
  const [alert] = await listAlerts(backend.services, backend.user.id);
  await backend.callOperation(backend.user, "setAlertActive", {
    alertId: alert.id,
    active: false,
  });

  await setAlert(buildThreshold(450));

  expect(await listAlerts(backend.services, backend.user.id)).toMatchObject([
    { active: false, condition: { thresholdPriceCents: 450 } },
  ]);
});

test("a weighed product's notification names the threshold and the unit", async () => {
  backend.product = await addProduct(backend.services, { unit: "kg" });
  await setAlert();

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
