import { addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { getObservation } from "@/test/support/price-factories";

import { setObservationHidden } from "../update-observations";

const backend = setUpPriceBackend();

describe("with a median of 10.00", () => {
  beforeEach(() => backend.addPrice(1000, { ageInDays: 5 }));

  test("an outlier is hidden and queued for moderators", async () => {
    const outlier = await backend.addPrice(3001);

    expect(outlier).toMatchObject({
      hidden: true,
      medianCents: 1000,
      reviewQueues: ["outlier"],
    });
    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("another user's receipt from the same store shows both prices", async () => {
    await backend.addPrice(300, { ageInDays: 1 });

    await backend.addPrice(320);

    expect(
      (await backend.getHistory()).map(({ medianCents }) => medianCents),
    ).toEqual([1000, 300, 320]);
  });

  test("a confirmed outlier leaves the moderators' queue", async () => {
    const { id } = await backend.addPrice(300);

    await backend.addPrice(300);

    expect(await getObservation(backend.services, id)).toMatchObject({
      hidden: false,
      reviewQueues: [],
    });
  });

  test("a price that is not an outlier itself confirms one within 10%", async () => {
    const { id } = await backend.addPrice(3100);

    await backend.addPrice(2900);

    expect(await getObservation(backend.services, id)).toMatchObject({
      hidden: false,
    });
  });

  test("a receipt from another store confirms nothing", async () => {
    await backend.addPrice(300);

    await backend.addPrice(300, { store: await addStore(backend.services) });

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("an account cannot confirm its own outlier", async () => {
    await backend.addPrice(300, { userId: backend.user.id });

    await backend.addPrice(300, { userId: backend.user.id });

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("an edited line confirms nothing", async () => {
    await backend.addPrice(300);

    await backend.addPrice(300, { edited: true });

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("an outlier that a moderator hid confirms nothing", async () => {
    const { id } = await backend.addPrice(300);
    await setObservationHidden(backend.services, id, true);

    await backend.addPrice(300);

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("a confirmation does not follow a receipt to another store", async () => {
    await backend.addPrice(1000, { ageInDays: 4 });
    const { id } = await backend.addPrice(5000, { receiptId: "receipt-1" });
    await backend.addPrice(5000);

    await backend.addPrice(5000, {
      receiptId: "receipt-1",
      store: await addStore(backend.services),
    });

    expect(await getObservation(backend.services, id)).toMatchObject({
      hiddenReason: "outlier",
    });
  });
});

test("prices older than 30 days are not part of the median", async () => {
  await backend.addPrice(1000, { ageInDays: 31 });

  await backend.addPrice(300);

  expect(await backend.listShownPrices()).toEqual([300]);
});

test("an edited price is shown and queued for moderators", async () => {
  expect(await backend.addPrice(1000, { edited: true })).toMatchObject({
    hidden: false,
    reviewQueues: ["edited"],
  });
});

test("an edited price cannot make a printed price an outlier", async () => {
  await backend.addPrice(100, { ageInDays: 1, edited: true });

  await backend.addPrice(1000);

  expect(await backend.listShownPrices()).toEqual([1000]);
});
