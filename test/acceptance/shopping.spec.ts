import type { Locator, Page } from "@playwright/test";

import { listSampleItems } from "@/dev/samples/receipt-samples";

import { scanBarcode } from "../support/browser/barcode-steps";
import { getButton, pressButton } from "../support/browser/buttons";
import type { AppDriver } from "../support/browser/app-driver";
import { expect, test } from "../support/browser/fixtures";
import { publishPrices } from "../support/browser/receipt-steps";
import { createIsolatedUser, runScenario } from "../support/control";
import { PASTED_LIST } from "../support/pasted-list";

// Each scenario indexes about 200 prices.
test.slow();

const UNKNOWN_BARCODE = "7899999000022";

function getCheckbox(page: Page, name: RegExp): Locator {
  return page.getByRole("checkbox", { name }).last();
}

async function startTripWithoutStore(app: AppDriver): Promise<void> {
  const user = await createIsolatedUser();
  const { path } = await runScenario("splitShopping", user);
  await app.signIn(user, path);
  await app.setSwitches({ cameraPermission: "granted" });
  await pressButton(app.page, "Shopping mode");
  await pressButton(app.page, "Shop without choosing a store");
}

test("feature: pasted list prices 25 everyday rows with no further tap", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("emptyWeeklyList", user);
  await app.signIn(user, path);

  await page.getByRole("searchbox", { name: "Add item" }).fill(PASTED_LIST);

  await expect(page.getByText("25 items added")).toBeVisible();
  await expect(
    page.getByText(/^(2[34] of 25|25) items≈\sR\$\d+/),
  ).toBeVisible();
  await expect(page.getByRole("checkbox").nth(7)).toBeInViewport({ ratio: 1 });
});

test("feature: shopping mode checks a list off at one store, and the receipt clears it", async ({
  app,
  page,
  secondApp,
}) => {
  const user = await createIsolatedUser();
  const { path, partner, receiptId } = await runScenario("shoppingTrip", user);
  const [rice] = listSampleItems(0, 1);
  await secondApp.signIn(partner, path);
  await app.signIn(user, path);
  await app.setSwitches({ cameraPermission: "granted" });

  await pressButton(page, "Shopping mode");
  await pressButton(page, /Gralha Azul/);
  await expect(
    getButton(page, /Arroz Branco · 5\skg.*Campo Sereno.*seen today.*25\.90/),
  ).toBeVisible();

  await getCheckbox(secondApp.page, /Mussarela/).click();
  await expect(page.getByText(/^In the cart · 1 of 10R\$14\.07/)).toBeVisible();

  await app.setSwitches({ isOnline: false });
  await getButton(page, "Scan a barcode").last().click();
  await scanBarcode(page, rice?.code ?? "");
  await expect(page.getByText(/^In the cart · 2 of 10R\$39\.97/)).toBeVisible();
  await app.setSwitches({ isOnline: true });
  await expect(getCheckbox(secondApp.page, /Arroz/)).toBeChecked();

  await pressButton(page, "Done: scan the receipt");
  await expect(
    page.getByRole("tab", { name: "Scan", selected: true }),
  ).toBeVisible();
  await app.navigate(`/receipt/${receiptId}`);
  await publishPrices(page, 3);
  await expect(
    page.getByText("Clear 4 bought items from “Compra da semana”?"),
  ).toBeVisible();
  await pressButton(page, "Clear");

  await expect(secondApp.page.getByRole("checkbox")).toHaveCount(6);
});

test("shopping mode opens the shelf price scanner", async ({ app, page }) => {
  await startTripWithoutStore(app);

  await pressButton(page, "Is this price good?");
  await scanBarcode(page, UNKNOWN_BARCODE);

  await expect(page.getByLabel("What is it?")).toBeVisible();
});

test("an unknown barcode in shopping mode points to the checklist", async ({
  app,
  page,
}) => {
  await startTripWithoutStore(app);

  await getButton(page, "Scan a barcode").last().click();
  await scanBarcode(page, UNKNOWN_BARCODE);

  await expect(page.getByText(/Check the item off the list/)).toBeVisible();
});
