import type { Locator, Page } from "@playwright/test";

import { expect, test } from "../support/browser/fixtures";
import {
  publishPrices,
  waitForIndexedPrices,
} from "../support/browser/receipt-steps";
import { createIsolatedUser, runScenario } from "../support/control";

function getRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole("button").filter({ hasText: text, visible: true });
}

function search(page: Page, query: string): Promise<void> {
  return page.getByRole("searchbox").last().fill(query);
}

test("feature: name improves when a later receipt prints it in full", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path, barcode } = await runScenario("clearerPrint", user);
  await app.signIn(user, "/search");
  await search(page, barcode);
  await expect(getRow(page, "Granola Serrn")).toBeVisible();

  await app.navigate(path);
  await publishPrices(page, 1);
  await waitForIndexedPrices(user, 2);

  await app.open("/search");
  await search(page, barcode);
  await expect(
    getRow(page, /Granola Serraninha Tradicional 800\sg/),
  ).toBeVisible();
});

test("feature: loose goods from two stores are one product, without a question", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("looseGoods", user)).path);
  await expect(page.getByText("Quiabo", { exact: true })).toBeVisible();
  await expect(page.getByText(/^Is (it|this)/)).toHaveCount(0);
  await publishPrices(page, 1);
  await waitForIndexedPrices(user, 2);

  await app.open("/search");
  await search(page, "quiabo");
  await getRow(page, /Quiabo.*9\.98/)
    .first()
    .click();

  await expect(getRow(page, /Atacado Sul.*12\.98/)).toBeVisible();
  await expect(
    getRow(page, /Mercado Boa Vista.*9\.98.*Cheapest/),
  ).toBeVisible();
});

test("Search lists the named kind before what is made of it", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("relatedProducts", user)).path);

  await search(page, "berinjela");

  await expect(page.getByText("Related products")).toBeVisible();
  await expect(getRow(page, "Berinjela").first()).not.toContainText("Patê");
});

test("Search shows none of the previous word's results while it loads", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("relatedProducts", user)).path);
  await search(page, "pate");
  await expect(getRow(page, "Patê de Berinjela")).toBeVisible();
  await page.route("**/dispatchOperation", () => {});

  await search(page, "arroz");

  await expect(getRow(page, "Patê de Berinjela")).toHaveCount(0);
});
