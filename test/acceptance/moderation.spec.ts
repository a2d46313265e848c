import type { Page } from "@playwright/test";

import type { TestUser } from "@/dev/control/test-users";

import { expect, test } from "../support/browser/fixtures";
import {
  DESKTOP_VIEWPORT,
  openModeratorPage,
  signInWithCode,
} from "../support/browser/moderator-page";
import { callOperation, createUser, runScenario } from "../support/control";

const PALMAS = {
  id: "1721000",
  name: "Palmas",
  stateCode: "TO",
  lat: -10.16745,
  lng: -48.32766,
};

test.use({ viewport: DESKTOP_VIEWPORT });

async function signInAsModerator(page: Page) {
  const shopper = await createUser({ homeCity: PALMAS });
  const moderator = await createUser({ isModerator: true });
  const scenario = await runScenario("reportedPrice", shopper);
  await openModeratorPage(page);
  await signInWithCode(page, moderator.email);
  return { shopper, moderator, ...scenario };
}

function getProductPrices(shopper: TestUser, product: { id: string }) {
  const area = { ...PALMAS, radiusKm: shopper.radiusKm, cityId: PALMAS.id };
  return callOperation(shopper, "getProductPrices", {
    productId: product.id,
    area,
  });
}

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name }).click();
}

test("moderation: an account without the role is turned away", async ({
  page,
}) => {
  const { email } = await createUser();
  await openModeratorPage(page);

  await signInWithCode(page, email);

  await expect(page.getByText("This account is not a moderator")).toBeVisible();
});

test("moderation: a reported price is hidden and restored", async ({
  page,
}) => {
  const { shopper, product } = await signInAsModerator(page);
  await clickButton(page, product.canonicalName);
  await expect(page.getByText("Wrong price × 1")).toBeVisible();

  await clickButton(page, "Hide price");
  await expect(page.getByRole("status")).toContainText("Price hidden");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    prices: [{ unitPriceCents: 1000 }],
  });

  await page.getByRole("button", { name: "Hidden", exact: true }).click();
  await clickButton(page, product.canonicalName);
  await clickButton(page, "Restore price");
  await expect(page.getByRole("status")).toContainText("visible in the app");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    prices: [{ unitPriceCents: 1600 }],
  });
});

test("moderation: a store's name and pin are corrected, and the change is recorded", async ({
  page,
}) => {
  const { shopper, moderator, product, store } = await signInAsModerator(page);
  await page.getByRole("link", { name: "Stores" }).click();
  await page.getByLabel("Search for a city").fill("palmas");
  await clickButton(page, "Palmas, TO");
  await page
    .getByRole("listitem")
    .filter({ hasText: store.name })
    .getByRole("button", { name: "Edit store" })
    .click();

  await page.getByLabel("Name", { exact: true }).fill("Mercearia Central");
  await page.getByLabel("Pin (latitude, longitude)").fill("-10.18, -48.33");
  await clickButton(page, "Save");

  await expect(page.getByRole("status")).toContainText("Store saved");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    stores: [{ name: "Mercearia Central", lat: -10.18, lng: -48.33 }],
  });
  await page.getByRole("link", { name: "Activity" }).click();
  await expect(page.getByRole("row", { name: moderator.email })).toContainText(
    `${store.name} → Mercearia Central`,
  );
});

test("moderation: a duplicate product is merged", async ({ page }) => {
  const { shopper, product, duplicate } = await signInAsModerator(page);
  await page.getByRole("link", { name: "Products" }).click();
  await page.getByRole("searchbox").fill(duplicate.canonicalName);
  await page
    .getByRole("listitem")
    .filter({ hasText: duplicate.canonicalName })
    .getByRole("button", { name: "Merge duplicate" })
    .click();

  await page
    .getByRole("dialog")
    .getByRole("searchbox")
    .fill(product.canonicalName);
  await clickButton(page, product.canonicalName);
  await clickButton(page, "Merge products");

  await expect(page.getByRole("status")).toContainText("Products merged");
  expect(await getProductPrices(shopper, duplicate)).toMatchObject({
    product: { id: product.id },
  });
});

test("moderation: a rename that fails offline keeps its text and can be retried", async ({
  page,
  context,
}) => {
  const { shopper, product } = await signInAsModerator(page);
  await clickButton(page, product.canonicalName);
  await clickButton(page, "Rename product");
  await page.getByLabel("Name", { exact: true }).fill("Geleia de Uva 230 g");
  await context.setOffline(true);
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
    "There is no connection.",
  );

  await context.setOffline(false);
  await clickButton(page, "Save");

  await expect(page.getByRole("status")).toContainText("Product renamed");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    product: { canonicalName: "Geleia de Uva 230 g" },
  });
});
