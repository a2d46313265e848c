import type { Locator, Page } from "@playwright/test";

import { PALETTES } from "@/libs/theme/palette";

import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import { callOperation, createUser, runScenario } from "../support/control";

function getRow(page: Page, text: string): Locator {
  return page.getByRole("button").filter({ hasText: text });
}

function convertToRgb(hexColor: string): string {
  const channels = hexColor
    .match(/\w\w/g)
    ?.map((digits) => parseInt(digits, 16));
  return `rgb(${channels?.join(", ")})`;
}

test("check 4: the map's product filter marks the 4.99 store as cheapest", async ({
  app,
  page,
}) => {
  const user = await createUser({ homeCity: findCity("Uberaba") });
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);

  await page
    .getByRole("searchbox", { name: "Filter the map by product" })
    .fill("goiabada");
  await getRow(page, "Super Ipê").filter({ hasText: "Goiabada" }).click();

  const pins = page.getByTestId("map").getByRole("button");
  await expect(pins.filter({ hasText: "4.99" })).toHaveAccessibleName(
    "Super Ipê, R$ 4.99, Cheapest, today",
  );
  await expect(pins.filter({ hasText: "5.49" })).toHaveAccessibleName(
    "Mercado Boa Vista, R$ 5.49, today",
  );
  await expect(page.getByTestId("cheapest-card")).toContainText("Super Ipê");
});

test("check 5: a price that is 10 days old is grey, shows its age and is not cheapest", async ({
  app,
  page,
}) => {
  const user = await createUser({ homeCity: findCity("Piracicaba") });
  const { path } = await runScenario("stalePrice", user);

  await app.signIn(user, path);

  const staleRow = getRow(page, "Empório Primavera");
  await expect(staleRow).toContainText("10 days ago");
  await expect(staleRow.getByText(".99", { exact: true })).toHaveCSS(
    "color",
    convertToRgb(PALETTES.light.secondaryText),
  );
  await expect(staleRow).not.toContainText("Cheapest");
  await expect(getRow(page, "Mercado Boa Vista")).toContainText("Cheapest");
});

test("a pin leads to its store, to a product, and back to the filtered map", async ({
  app,
  page,
}) => {
  const user = await createUser({ homeCity: findCity("Dourados") });
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);

  await page
    .getByTestId("map")
    .getByRole("button", { name: "Mercado Boa Vista" })
    .click();
  await getRow(page, "Goiabada").click();
  await page.getByRole("button", { name: "See on map" }).last().click();

  await expect(page.getByTestId("cheapest-card")).toContainText("Super Ipê");
});

test("the third report hides a price", async ({ app, page }) => {
  const homeCity = findCity("Itajubá");
  const user = await createUser({ homeCity });
  const { productId } = await runScenario("twoCurrentPrices", user);
  const area = { ...homeCity, cityId: homeCity.id, radiusKm: user.radiusKm };
  const { prices } = await callOperation(user, "getProductPrices", {
    productId,
    area,
  });
  for (const price of prices.filter(
    ({ unitPriceCents }) => unitPriceCents === 499,
  )) {
    await callOperation(await createUser(), "reportPrice", {
      ...price,
      productId,
      reason: "wrongPrice",
    });
    await callOperation(await createUser(), "reportPrice", {
      ...price,
      productId,
      reason: "wrongPrice",
    });
  }
  await app.signIn(user, `/product/${productId}`);

  await getRow(page, "Super Ipê").click();
  await page.getByRole("button", { name: "Report this price" }).click();
  await page.getByRole("radio", { name: "It's a different product" }).click();
  await page.getByRole("button", { name: "Send report" }).click();

  await expect(getRow(page, "Mercado Boa Vista")).toContainText("Cheapest");
  await expect(getRow(page, "Super Ipê")).toHaveCount(0);
});

test("the map opens at its last view without a connection", async ({
  app,
  page,
}) => {
  const user = await createUser({ homeCity: findCity("Garanhuns") });
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);
  const map = page.getByTestId("map");
  await map.dblclick({ position: { x: 150, y: 330 } });
  await expect(
    map.getByRole("button", { name: "Mercado Boa Vista" }),
  ).toBeVisible();
  const center = await map.getAttribute("data-center");
  await page.waitForFunction(() =>
    JSON.stringify({ ...localStorage }).includes("Mercado Boa Vista"),
  );

  await app.setSwitches({ isOnline: false });
  await app.open();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(
    map.getByRole("button", { name: "Mercado Boa Vista" }),
  ).toBeVisible();
  await expect(map).toHaveAttribute("data-center", center ?? "");
});
