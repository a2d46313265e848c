import { getCity } from "@notinha/domain/cities/cities";
import type { Page } from "@playwright/test";

import type { TestUser } from "@/dev/control/test-users";
import { createCnpj, createGtin } from "@/dev/receipt-generator/identifiers";
import { renderReceipt } from "@/dev/receipt-generator/render-receipt";
import { createPurchase } from "@/dev/samples/purchase";

import { pressButton } from "../support/browser/buttons";
import type { AppDriver } from "../support/browser/app-driver";
import { expect, test } from "../support/browser/fixtures";
import { pickFromGallery } from "../support/browser/receipt-steps";
import {
  setStoreBehavior,
  triggerStoreEvent,
} from "../support/browser/store-controls";
import { callOperation, createUser, runScenario } from "../support/control";
import { buildCreateEdit, buildItem } from "../support/list-factories";

const CITY_IDS = {
  palmas: "1721000",
  macapa: "1600303",
  rioBranco: "1200401",
  boaVista: "1400100",
  teresina: "2211001",
  portoVelho: "1100205",
};

/** The first receipt also waits for the function to start and load the OCR models. */
const READING_TIMEOUT_MS = 120_000;

function createShopper(cityId: string): Promise<TestUser> {
  return createUser({ homeCity: getCity(cityId), language: "en" });
}

function photographMarchReceipt(unitPriceCents: number): Promise<Buffer> {
  const store = {
    name: "Mercado Tucuju",
    taxId: createCnpj(Number(CITY_IDS.macapa)),
    address: "Rua do Porto, 12, Centro, Macapá - AP",
  };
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
  await app.page
    .getByRole("button", { name: /Ready to review/ })
    .click({ timeout: READING_TIMEOUT_MS });
  await pressButton(app.page, "Publish 1 price");
  await expect(app.page.getByText("Published. Thank you!")).toBeVisible();
}

function waitForPushRegistration(page: Page): Promise<unknown> {
  return page.waitForResponse(
    (response) =>
      Boolean(response.request().postData()?.includes("registerPushToken")),
    { timeout: 0 },
  );
}

/** Signs in with an alert for milk below 4.00 and push permission, then has 3.79 published nearby. */
async function triggerMilkAlert(
  app: AppDriver,
  user: TestUser,
): Promise<string> {
  await runScenario("premiumWithAlerts", user);
  await app.signIn(user, "/alerts");
  const registration = waitForPushRegistration(app.page);
  await pressButton(app.page, "Turn on");
  await registration;
  return (await runScenario("lowerMilkPrice", user)).productId;
}

test("check 7: a free user who taps Set alert sees the Paywall with receipt progress", async ({
  app,
  page,
}) => {
  const user = await createShopper(CITY_IDS.palmas);
  await app.signIn(user, (await runScenario("rewardInProgress", user)).path);

  await pressButton(page, "Set alert");

  await expect(
    page.getByRole("button", { name: /^Subscribe for R\$\s79\.90/ }),
  ).toBeVisible();
  await expect(page.getByText("11/15 this month")).toBeVisible();
});

test("check 8: the 15th receipt on 20 March gives Premium for April, and a duplicate does not count", async ({
  app,
  page,
  setClock,
}) => {
  test.slow();
  await setClock("2027-03-20T12:00:00-03:00");
  const user = await createShopper(CITY_IDS.macapa);
  await app.signIn(
    user,
    (await runScenario("twoReceiptsBeforeReward", user)).path,
  );
  const fourteenthPhoto = await photographMarchReceipt(849);
  await publishPhoto(app, fourteenthPhoto);

  await submitPhoto(app, fourteenthPhoto);
  await expect(page.getByText("Already submitted")).toBeVisible({
    timeout: READING_TIMEOUT_MS,
  });
  await expect(page.getByText("1 receipt to go")).toBeVisible();
  await publishPhoto(app, await photographMarchReceipt(879));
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

test("check 9: a price of 3.79 under a 4.00 alert sends a notification that opens the product", async ({
  app,
  page,
}) => {
  const productId = await triggerMilkAlert(
    app,
    await createShopper(CITY_IDS.rioBranco),
  );

  await pressButton(page, /^Push: Price drop: Leite/);

  await expect(page).toHaveURL(`/product/${productId}`);
  await expect(
    page.getByRole("button", { name: /Mercado Boa Vista.*3\.79.*Cheapest/ }),
  ).toBeVisible();
});

test("feature: a notification shows an unread badge until its list has been opened", async ({
  app,
  page,
}) => {
  await triggerMilkAlert(app, await createShopper(CITY_IDS.boaVista));
  await app.navigate("/me");

  await pressButton(page, "Notifications, 1 unread");
  await expect(
    page.getByRole("button", { name: /^Price drop: Leite/ }),
  ).toBeVisible();
  await pressButton(page, "Back");

  await expect(
    page.getByRole("button", { name: "Notifications", exact: true }),
  ).toBeVisible();
});

test("feature: a pending purchase continues to the alert once paid, and a lapse pauses the alert", async ({
  app,
  page,
}) => {
  const user = await createShopper(CITY_IDS.portoVelho);
  await app.signIn(user, (await runScenario("rewardInProgress", user)).path);
  await setStoreBehavior(page, "pending");
  await pressButton(page, "Set alert");
  await pressButton(page, /^Subscribe/);
  await expect(page.getByText("Waiting for your payment")).toBeVisible();

  await triggerStoreEvent(page, "Complete payment");
  await page.getByRole("textbox", { name: "Price" }).fill("4,00");
  await pressButton(page, "Save alert");
  await expect(page.getByRole("button", { name: "Edit alert" })).toBeVisible();
  await app.navigate("/alerts");
  await expect(page.getByRole("switch", { name: /Leite/ })).toBeChecked();

  await triggerStoreEvent(page, "Lapse");
  await expect(page.getByText("Your alerts are paused")).toBeVisible();
  await expect(page.getByRole("switch", { name: /Leite/ })).not.toBeChecked();
});

test("feature: a list's price drop switch turns on after a purchase, and its item notifies", async ({
  app,
  page,
}) => {
  const user = await createShopper(CITY_IDS.teresina);
  const { productId } = await runScenario("rewardInProgress", user);
  const listId = `list-${user.id}`;
  await callOperation(
    user,
    "editList",
    buildCreateEdit([buildItem(productId)], listId),
  );
  await app.signIn(user, `/list/${listId}`);

  const registration = waitForPushRegistration(page);
  await page.getByRole("switch", { name: "Price drop alerts" }).click();
  await pressButton(page, /^Subscribe/);
  await registration;
  await expect(
    page.getByRole("switch", { name: "Price drop alerts" }),
  ).toBeChecked();
  await runScenario("lowerMilkPrice", user);

  await expect(
    page.getByText(/It is on your list Compra do mês/),
  ).toBeVisible();
});
