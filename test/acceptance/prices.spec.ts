import assert from "node:assert";

import { getUserArea } from "@notinha/domain/accounts/user-area";
import { areaSchema } from "@notinha/domain/geography/area";
import type { Locator, Page } from "@playwright/test";

import { PALETTES } from "@/libs/theme/palette";

import type { AppDriver } from "../support/browser/app-driver";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

function getRow(page: Page, text: string): Locator {
  return page.getByRole("button").filter({ hasText: text });
}

/** The schematic map's centre, as `lat,lng` with four decimals. */
function getMapCenter(map: Locator): Promise<string | null> {
  return map.getAttribute("data-center");
}

async function readSavedMapCenter(app: AppDriver): Promise<string | null> {
  const content = await app.readFile("last-map-view.json");
  if (!content) return null;
  const { lat, lng } = JSON.parse(content).value.region;
  return `${lat.toFixed(4)},${lng.toFixed(4)}`;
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
  const user = await createIsolatedUser();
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
  const user = await createIsolatedUser();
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
  const user = await createIsolatedUser();
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);

  await page
    .getByTestId("map")
    .getByRole("button", { name: "Mercado Boa Vista" })
    .click();
  await getRow(page, "Goiabada").click();
  await getButton(page, "See on map").last().click();

  await expect(page.getByTestId("cheapest-card")).toContainText("Super Ipê");
});

test("the third report hides a price", async ({ app, page }) => {
  const user = await createIsolatedUser();
  const { productId } = await runScenario("twoCurrentPrices", user);
  const area = areaSchema.parse(getUserArea(user));
  const { prices } = await callOperation(user, "getProductPrices", {
    productId,
    area,
  });
  const price = prices.find(({ unitPriceCents }) => unitPriceCents === 499);
  assert(price);
  const report = { ...price, productId, reason: "wrongPrice" as const };
  await callOperation(await createUser(), "reportPrice", report);
  await callOperation(await createUser(), "reportPrice", report);
  await app.signIn(user, `/product/${productId}`);

  await getRow(page, "Super Ipê").click();
  await pressButton(page, "Report this price");
  await page.getByRole("radio", { name: "It's a different product" }).click();
  await pressButton(page, "Send report");

  await expect(getRow(page, "Mercado Boa Vista")).toContainText("Cheapest");
  await expect(getRow(page, "Super Ipê")).toHaveCount(0);
});

test("the map opens at its last view without a connection", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);
  const map = page.getByTestId("map");
  await expect(getButton(map, /Mercado Boa Vista/)).toBeVisible();
  const initialCenter = await getMapCenter(map);
  await map.dblclick({ position: { x: 150, y: 330 } });
  await expect.poll(() => getMapCenter(map)).not.toBe(initialCenter);
  const center = await getMapCenter(map);
  await expect.poll(() => readSavedMapCenter(app)).toBe(center);
  await app.waitUntilCached("Mercado Boa Vista");

  await app.setSwitches({ isOnline: false });
  await app.open();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getButton(map, /Mercado Boa Vista/)).toBeVisible();
  expect(await getMapCenter(map)).toBe(center);
});
