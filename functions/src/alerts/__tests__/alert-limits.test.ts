import { createObservation } from "@notinha/domain/prices/observation";

import { setUpAlertBackend } from "@/test/support/alert-backend";
import { TEST_DATE, TEST_TIME } from "@/test/support/backend";
import { grantPremium } from "@/test/support/premium-factories";

import { evaluateAlerts } from "../evaluate-alerts";

const backend = setUpAlertBackend();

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

describe("the 24 h limit", () => {
  beforeEach(() => backend.setAlert());

  test.each([
    ["2027-03-21T11:59:59-03:00", [379]],
    ["2027-03-21T12:00:00-03:00", [359, 379]],
  ])("a second drop at %s gives %j", async (isoTime, expected) => {
    await backend.addPrice(379);
    backend.setTime(isoTime);

    await backend.addPrice(359);

    expect(await backend.listNotifiedPrices()).toEqual(expected);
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

      expect(await backend.listNotifiedPrices()).toEqual(expected);
    },
  );

  test("concurrent triggers notify once", async () => {
    await Promise.all([
      evaluateObservation("first"),
      evaluateObservation("second"),
    ]);

    expect(await backend.listNotifiedPrices()).toEqual([379]);
  });

  test("a trigger replayed after 24 h does not notify again", async () => {
    await evaluateObservation("first");
    backend.setTime("2027-03-22T12:00:00-03:00");

    await evaluateObservation("first");

    expect(await backend.listNotifiedPrices()).toEqual([379]);
  });
});

describe("Premium", () => {
  beforeEach(async () => {
    await backend.setAlert();
    backend.setTime("2027-05-01T12:00:00-03:00");
  });

  test("alerts pause when it lapses", async () => {
    await backend.addPrice(379);

    expect(await backend.listNotifiedPrices()).toEqual([]);
  });

  test("alerts resume when it returns", async () => {
    await grantPremium(backend.services, backend.user.id);

    await backend.addPrice(379);

    expect(await backend.listNotifiedPrices()).toEqual([379]);
  });
});
