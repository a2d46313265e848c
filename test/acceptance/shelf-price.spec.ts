import { getUserArea } from "@notinha/domain/accounts/user-area";
import { areaSchema } from "@notinha/domain/geography/area";

import { scanBarcode } from "../support/browser/barcode-steps";
import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  callOperation,
  createIsolatedUser,
  runScenario,
} from "../support/control";

test("feature: shelf price is judged against nearby prices and the user's own, and is not published", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { barcode, productId } = await runScenario("shelfPrice", user);
  await app.signIn(user, "/search");
  await app.setSwitches({ cameraPermission: "granted" });
  await pressButton(page, /^Is this price good\?/);
  await scanBarcode(page, barcode);

  await page.getByLabel("Shelf price").fill("18,90");

  await expect(page.getByText("Good price", { exact: true })).toBeVisible();
  await expect(page.getByText(/is lower than 3 of 4 prices/)).toBeVisible();
  await expect(
    page.getByText(/Based on 4 prices of this product/),
  ).toBeVisible();
  await expect(page.getByText(/R\$\s1\.00 less than you paid/)).toBeVisible();
  const { prices } = await callOperation(user, "getProductPrices", {
    productId,
    area: areaSchema.parse(getUserArea(user)),
  });
  expect(prices.map(({ unitPriceCents }) => unitPriceCents)).toEqual([
    1749, 1989, 2099, 2389,
  ]);
});

test("a shelf price with an unknown barcode is compared with its kind per kilogram", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { unknownBarcode } = await runScenario("shelfPrice", user);
  await app.signIn(user, "/search");
  await app.setSwitches({ cameraPermission: "granted" });
  await pressButton(page, /^Is this price good\?/);
  await scanBarcode(page, unknownBarcode);
  await page.getByLabel("What is it?").fill("cafe soluvel");
  await pressButton(page, "Café Solúvel");
  await page.getByLabel("Size").fill("100");

  await page.getByLabel("Shelf price").fill("15");

  await expect(page.getByText("Expensive", { exact: true })).toBeVisible();
  await expect(page.getByText(/higher than R\$\s150\.00\/kg/)).toBeVisible();
});

test("a shelf price gets no verdict from two prices", async ({ app, page }) => {
  const user = await createIsolatedUser();
  const { productId } = await runScenario("twoCurrentPrices", user);
  await app.signIn(user, `/product/${productId}`);
  await pressButton(page, /^Is this price good\?/);

  await page.getByLabel("Shelf price").fill("1");

  await expect(page.getByText(/^Too few prices within/)).toBeVisible();
  await expect(page.getByText("Good price", { exact: true })).toBeHidden();
});

test("the shelf price field shows every digit at 200% text size", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { productId } = await runScenario("twoCurrentPrices", user);
  await app.signIn(user);
  await app.setSwitches({ fontScale: 2 });
  await app.open(`/shelf-price?productId=${productId}`);
  const input = page.getByLabel("Shelf price");

  await input.fill("122,90");

  expect(
    await input.evaluate(
      ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
    ),
  ).toBe(0);
});
