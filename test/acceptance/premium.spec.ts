import { createGtin } from "@/dev/receipt-generator/identifiers";
import { renderReceipt } from "@/dev/receipt-generator/render-receipt";
import { createPurchase, createSampleStore } from "@/dev/samples/purchase";

import type { AppDriver } from "../support/browser/app-driver";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  openReadyReceipt,
  pickFromGallery,
  publishPrices,
  READING_TIMEOUT_MS,
} from "../support/browser/receipt-steps";
import {
  setStoreBehavior,
  triggerStoreEvent,
} from "../support/browser/store-controls";
import {
  createIsolatedUser,
  type IsolatedUser,
  runScenario,
} from "../support/control";

const STORE_NAME = "Mercado Tucuju";

function photographMarchReceipt(
  { homeCity }: IsolatedUser,
  unitPriceCents: number,
): Promise<Buffer> {
  const store = createSampleStore(homeCity, STORE_NAME);
  const item = {
    code: createGtin(8101),
    description: "FARINHA DO PARA 1KG",
    qty: 1,
    unit: "UN",
    unitPriceCents,
  };
  return renderReceipt(createPurchase(store, "2027-03-20", [item]));
}

async function submitPhoto(app: AppDriver, photo: Buffer): Promise<void> {
  await app.open("/scan");
  await pickFromGallery(app.page, [photo]);
}

async function publishPhoto(app: AppDriver, photo: Buffer): Promise<void> {
  await submitPhoto(app, photo);
  await openReadyReceipt(app.page, STORE_NAME);
  await publishPrices(app.page, 1);
}

test("check 7: a free user who taps Set alert sees the Paywall with receipt progress", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser({ language: "en" });
  await app.signIn(user, (await runScenario("rewardInProgress", user)).path);

  await pressButton(page, "Set alert");

  await expect(getButton(page, /^Subscribe for R\$\s79\.90/)).toBeVisible();
  await expect(page.getByText("11/15 this month")).toBeVisible();
});

test("check 8: the 15th receipt on 20 March gives Premium for April, and a duplicate does not count", async ({
  app,
  page,
  setClock,
}) => {
  test.slow();
  await setClock("2027-03-20T12:00:00-03:00");
  const user = await createIsolatedUser({ language: "en" });
  await app.signIn(
    user,
    (await runScenario("twoReceiptsBeforeReward", user)).path,
  );
  const fourteenthPhoto = await photographMarchReceipt(user, 849);
  await publishPhoto(app, fourteenthPhoto);

  await submitPhoto(app, fourteenthPhoto);
  await expect(page.getByText("Already submitted")).toBeVisible({
    timeout: READING_TIMEOUT_MS,
  });
  await expect(page.getByText("1 receipt to go")).toBeVisible();
  await publishPhoto(app, await photographMarchReceipt(user, 879));
  await expect(page.getByText("April is on us!")).toBeVisible();

  for (const [isoTime, plan] of [
    ["2027-03-31T23:50:00-03:00", "Free plan"],
    ["2027-04-01T00:00:00-03:00", "Active until April 30, 2027"],
    ["2027-05-01T00:00:00-03:00", "Free plan"],
  ] as const) {
    await setClock(isoTime);
    await app.open("/me");
    await expect(page.getByText(plan)).toBeVisible();
  }
});

async function startPendingPurchase(app, page) {
  const user = await createIsolatedUser({ language: "en" });
  await app.signIn(user, (await runScenario("rewardInProgress", user)).path);
  await setStoreBehavior(page, "pending");
  await pressButton(page, "Set alert");
  await pressButton(page, /^Subscribe/);
  await expect(page.getByText("Waiting for your payment")).toBeVisible();
}

test("feature: a pending purchase continues to the alert once paid", async ({
  app,
  page,
}) => {
  await startPendingPurchase(app, page);

  await triggerStoreEvent(page, "Complete payment");
  await page.getByRole("textbox", { name: "Price" }).fill("4,00");
  await pressButton(page, "Save alert");

  await expect(getButton(page, "Edit alert")).toBeVisible();
});

test("a reopened Paywall still waits for a pending payment", async ({
  app,
  page,
}) => {
  await startPendingPurchase(app, page);

  await app.open("/paywall");

  await expect(page.getByText("Waiting for your payment")).toBeVisible();
  await expect(getButton(page, /^Subscribe/)).toBeDisabled();
});

test("feature: a lapse pauses an alert", async ({ app, page }) => {
  await startPendingPurchase(app, page);
  await triggerStoreEvent(page, "Complete payment");
  await page.getByRole("textbox", { name: "Price" }).fill("4,00");
  await pressButton(page, "Save alert");
  await getButton(page, "Edit alert").waitFor();
  await app.navigate("/alerts");

  await triggerStoreEvent(page, "Lapse");

  await expect(page.getByText("Your alerts are paused")).toBeVisible();
  await expect(page.getByRole("switch", { name: /Leite/ })).not.toBeChecked();
});

test("a subscriber who reaches the goal is told that the subscription still charges", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser({ language: "en" });
  await runScenario("premiumWithAlerts", user);
  const { path } = await runScenario("secondReceipt", user);
  await runScenario("oneReceiptBeforeReward", user);
  await app.signIn(user, path);

  await pressButton(page, /^Publish/);

  await expect(page.getByText(/keeps charging until you cancel/)).toBeVisible();
});
