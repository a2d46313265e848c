import type { Page } from "@playwright/test";

import type { TestUser } from "@/dev/control/test-users";

import type { AppDriver } from "../support/browser/app-driver";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  expectNoPublicTrace,
  publishPrices,
  waitForIndexedPrices,
} from "../support/browser/receipt-steps";
import {
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

async function openScenario(
  app: AppDriver,
  name: "healthReceipt" | "pharmacyReceipt" | "rareProductReceipt",
): Promise<TestUser> {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario(name, user)).path);
  return createUser({ homeCity: user.homeCity });
}

async function deleteReceipt(page: Page): Promise<void> {
  await pressButton(page, "Delete receipt");
  await pressButton(page.getByRole("alertdialog"), "Delete receipt");
  await expect(page.getByText("Receipt deleted")).toBeVisible();
}

test("feature: private health lines of a pharmacy receipt that is published untouched", async ({
  app,
  page,
}) => {
  const neighbor = await openScenario(app, "pharmacyReceipt");
  await expect(page.getByText("Pharmacy purchases stay private")).toBeVisible();
  await expect(
    getButton(page, /Sertralina.*Health item; only you see this/),
  ).toBeVisible();

  await publishPrices(page, 1);

  await waitForIndexedPrices(neighbor, 1);
  for (const word of ["sertralina", "gravidez", "joana"])
    await expectNoPublicTrace(neighbor, word);
});

test("feature: withdraw a receipt, with its prices, its product and its store", async ({
  app,
  page,
}) => {
  const neighbor = await openScenario(app, "rareProductReceipt");
  await publishPrices(page, 1);
  await waitForIndexedPrices(neighbor, 1);

  await deleteReceipt(page);

  await expectNoPublicTrace(neighbor, "bosqueira");
  await expectNoPublicTrace(neighbor, "Boa Vista");
  await app.navigate("/receipts?tab=published");
  await expect(page.getByText("No receipts published yet")).toBeVisible();
});

test("the owner stops sharing one line of a published receipt", async ({
  app,
  page,
}) => {
  const neighbor = await openScenario(app, "healthReceipt");
  await publishPrices(page, 2);
  await waitForIndexedPrices(neighbor, 2);

  await pressButton(page, /^Edit Cocada/);
  await page.getByRole("switch", { name: "Share this price" }).click();
  await pressButton(page, "Save");

  await expect(getButton(page, /^Cocada.*Only you see this/)).toBeVisible();
  await waitForIndexedPrices(neighbor, 1);
});

test("the owner corrects the price of a published line", async ({
  app,
  page,
}) => {
  await openScenario(app, "healthReceipt");
  await publishPrices(page, 2);

  await pressButton(page, /^Edit Cocada/);
  await page.getByLabel("Unit price").fill("7,90");
  await pressButton(page, "Save");

  await expect(getButton(page, /^Cocada.*7\.90/)).toBeVisible();
});

test("Published is in purchase order, and a search narrows it", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("publishedReceipts", user)).path);
  const rows = page.getByRole("button", { name: /Only you see this$/ });
  await expect(rows).toHaveText([/Boa Vista/, /Atacado Sul/, /Boa Vista/]);

  await page.getByRole("searchbox").last().fill("atacadu");

  await expect(rows).toHaveText([/Atacado Sul/]);
});
