import { AppError } from "@notinha/domain/errors";
import { requireNativeModule } from "expo";

import { callOperation } from "@/api/operations";
import type {
  StoreBilling,
  StorePurchase,
} from "@/modules/store-billing/store-billing";

import type { CoreServices } from "../../core/types";
import { createPremiumServices } from "../device";
import type { Billing } from "../types";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("@/api/operations", () => ({ callOperation: jest.fn() }));

const ACCOUNT_TOKEN = "5f0c6f0e-7a44-4c5e-9d0b-0d3f1c2b7a11";
const PURCHASE: StorePurchase = {
  platform: "appStore",
  token: "jws",
  transactionId: "7",
};

const verifyPurchase = jest.fn();
let store: jest.Mocked<StoreBilling>;
let billing: Billing;

beforeEach(() => {
  store = {
    getProducts: jest.fn(),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ status: "purchased", purchase: PURCHASE }),
    getPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  verifyPurchase.mockReset().mockResolvedValue({ status: "active" });
  jest.mocked(requireNativeModule).mockReturnValue(store);
  jest
    .mocked(callOperation)
    .mockImplementation(async (_firebase, name, input) =>
      name === "verifyPurchase"
        ? verifyPurchase(input)
        : { accountToken: ACCOUNT_TOKEN },
    );
  ({ billing } = createPremiumServices({} as CoreServices));
});

function waitForEntitlementChange(): Promise<void> {
  return new Promise((resolve) => billing.onEntitlementChange(resolve));
}

test("plans have the store's prices in cents, annual first", async () => {
  store.getProducts.mockResolvedValue([
    { productId: "premium_monthly", price: 9.9, currencyCode: "BRL" },
    { productId: "premium_annual", price: 79.9, currencyCode: "BRL" },
  ]);

  expect(await billing.getPlans()).toEqual([
    { id: "annual", priceCents: 7990, currencyCode: "BRL" },
    { id: "monthly", priceCents: 990, currencyCode: "BRL" },
  ]);
});

test("a store without products is unavailable", async () => {
  store.getProducts.mockResolvedValue([]);

  await expect(billing.getPlans()).rejects.toMatchObject({
    code: "storeUnavailable",
  });
});

test("a purchase carries the account token", async () => {
  await billing.purchase("annual");

  expect(store.purchaseProduct).toHaveBeenCalledWith(
    "premium_annual",
    ACCOUNT_TOKEN,
  );
});

test("a verified purchase is finished", async () => {
  expect(await billing.purchase("annual")).toBe("active");
  expect(store.finishPurchase).toHaveBeenCalledWith("7");
});

test("a purchase that did not reach the server stays unfinished", async () => {
  verifyPurchase.mockRejectedValue(new AppError("timeout", "No response"));

  await expect(billing.purchase("annual")).rejects.toMatchObject({
    code: "purchaseUnconfirmed",
  });
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

test("nothing is bought while the server is unreachable", async () => {
  jest
    .mocked(callOperation)
    .mockRejectedValue(new AppError("offline", "No connection"));

  await expect(billing.purchase("annual")).rejects.toMatchObject({
    code: "offline",
  });
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test.each(["cancelled", "pending"] as const)(
  "a %s purchase is an outcome",
  async (status) => {
    store.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase("annual")).toBe(status);
  },
);

test("a refused purchase is an error", async () => {
  store.purchaseProduct.mockResolvedValue({ status: "refused" });

  await expect(billing.purchase("annual")).rejects.toMatchObject({
    code: "purchaseRefused",
  });
});

test("restoring reports an active purchase beside an expired one", async () => {
  store.getPurchases.mockResolvedValue([PURCHASE, PURCHASE]);
  verifyPurchase.mockResolvedValueOnce({ status: "expired" });

  expect(await billing.restore()).toBe("active");
});

test("restoring without a purchase finds none", async () => {
  expect(await billing.restore()).toBe("none");
});

test("a purchase left from an earlier launch is verified", async () => {
  store.getPurchases.mockResolvedValue([PURCHASE]);

  await waitForEntitlementChange();

  expect(verifyPurchase).toHaveBeenCalledWith({
    platform: "appStore",
    token: "jws",
  });
});

test("an update from the store is verified", async () => {
  const change = waitForEntitlementChange();

  store.addListener.mock.lastCall?.[1]({ ...PURCHASE, token: "renewal" });
  await change;

  expect(verifyPurchase).toHaveBeenCalledWith({
    platform: "appStore",
    token: "renewal",
  });
});
