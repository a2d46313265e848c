import { getUserArea } from "@notinha/domain/accounts/user-area";
import { areaSchema } from "@notinha/domain/geography/area";
import type { Page } from "@playwright/test";
import { round } from "es-toolkit";

import type { TestUser } from "@/dev/control/test-users";

import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  DESKTOP_VIEWPORT,
  openModeratorPage,
  signInWithCode,
} from "../support/browser/moderator-page";
import {
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

test.use({ viewport: DESKTOP_VIEWPORT });

async function signInAsModerator(page: Page) {
  const shopper = await createIsolatedUser();
  const moderator = await createUser({ isModerator: true });
  const scenario = await runScenario("reportedPrice", shopper);
  await openModeratorPage(page);
  await signInWithCode(page, moderator.email);
  return { shopper, moderator, ...scenario };
}

function getProductPrices(shopper: TestUser, product: { id: string }) {
  const area = areaSchema.parse(getUserArea(shopper));
  return callOperation(shopper, "getProductPrices", {
    productId: product.id,
    area,
  });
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
  await pressButton(page, new RegExp(product.canonicalName));
  await expect(page.getByText("Wrong price × 1")).toBeVisible();

  await pressButton(page, "Hide price");
  await expect(page.getByRole("status")).toContainText("Price hidden");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    prices: [{ unitPriceCents: 1000 }],
  });

  await pressButton(page, "Hidden");
  await pressButton(page, new RegExp(product.canonicalName));
  await pressButton(page, "Restore price");
  await expect(page.getByRole("status")).toContainText("visible in the app");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    prices: [{ unitPriceCents: 1600 }],
  });
});

test("moderation: a store's name and pin are corrected, and the change is recorded", async ({
  page,
}) => {
  const { shopper, moderator, product, store } = await signInAsModerator(page);
  const { name, stateCode, lat, lng } = shopper.homeCity;
  const pin = { lat: round(lat + 0.01, 4), lng: round(lng, 4) };
  await page.getByRole("link", { name: "Stores" }).click();
  await page.getByLabel("Search for a city").fill(name);
  await pressButton(page, `${name}, ${stateCode}`);
  await page
    .getByRole("listitem")
    .filter({ hasText: store.name })
    .getByRole("button", { name: "Edit store" })
    .click();

  await page.getByLabel("Name", { exact: true }).fill("Mercearia Central");
  await page
    .getByLabel("Pin (latitude, longitude)")
    .fill(`${pin.lat}, ${pin.lng}`);
  await pressButton(page, "Save");

  await expect(page.getByRole("status")).toContainText("Store saved");
  // A trigger moves the prices if the new pin is in another cell.
  await expect
    .poll(() => getProductPrices(shopper, product))
    .toMatchObject({
      stores: [{ name: "Mercearia Central", ...pin }],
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
  await pressButton(page, new RegExp(product.canonicalName));
  await pressButton(page, "Merge products");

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
  await pressButton(page, new RegExp(product.canonicalName));
  await pressButton(page, "Rename product");
  await page.getByLabel("Name", { exact: true }).fill("Geleia de Uva 230 g");
  await context.setOffline(true);
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
    "There is no connection.",
  );

  await context.setOffline(false);
  await pressButton(page, "Save");

  await expect(page.getByRole("status")).toContainText("Product renamed");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    product: { canonicalName: "Geleia de Uva 230 g" },
  });
});

test("moderation: a price that is in no queue is found and hidden", async ({
  page,
}) => {
  const { shopper, product } = await signInAsModerator(page);
  await pressButton(page, "Find a price");
  await page.getByRole("searchbox").fill(product.canonicalName);
  await pressButton(
    page.getByRole("listitem").filter({ hasText: product.canonicalName }),
    "See prices",
  );

  await pressButton(page, /R\$16\.00/);
  await pressButton(page, "Hide price");
  await expect(page.getByRole("status")).toContainText("Price hidden");
  await pressButton(page, /R\$10\.00/);
  await pressButton(page, "Hide price");

  await expect
    .poll(() => getProductPrices(shopper, product))
    .toMatchObject({ prices: [] });
});

test("moderation: a long move of a store waits for a confirmation", async ({
  page,
}) => {
  const { product, store } = await signInAsModerator(page);
  await pressButton(page, new RegExp(product.canonicalName));
  await pressButton(page, "Edit store");

  await page
    .getByLabel("Pin (latitude, longitude)")
    .fill(`${store.lat + 0.1}, ${store.lng}`);

  await expect(getButton(page, "Save")).toBeDisabled();
  await page
    .getByLabel("Yes, move this store and its prices by 11 km.")
    .check();
  await expect(getButton(page, "Save")).toBeEnabled();
});

test("moderation: an approved typed name becomes public", async ({ page }) => {
  const { shopper, product, store } = await signInAsModerator(page);
  await page.getByRole("link", { name: "Names" }).click();
  await pressButton(page, /^Typed/);

  await pressButton(
    page.getByRole("listitem").filter({ hasText: store.name }),
    "Approve name",
  );

  await expect(page.getByRole("status")).toContainText("Everyone sees");
  expect(await getProductPrices(shopper, product)).toMatchObject({
    stores: [{ name: expect.stringMatching(/^Mercadinho do /) }],
  });
});

test("moderation: a name that a shopper reports in the app is queued", async ({
  app,
  page,
}) => {
  const shopper = await createIsolatedUser();
  const { store } = await runScenario("reportedPrice", shopper);
  await app.signIn(shopper, `/store/${store.id}`);

  await pressButton(page, "Report this name");
  await page.getByRole("radio", { name: "It's offensive" }).click();
  await pressButton(page, "Send report");
  await expect(page.getByText("We'll check this name")).toBeVisible();

  await openModeratorPage(page);
  await signInWithCode(page, (await createUser({ isModerator: true })).email);
  await page.getByRole("link", { name: "Names" }).click();
  await expect(
    page.getByRole("listitem").filter({ hasText: store.name }),
  ).toContainText("Offensive");
});
