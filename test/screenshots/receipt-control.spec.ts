import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Page } from "@playwright/test";

import {
  renderReceipt,
  TABLE_PHOTO,
} from "@/dev/receipt-generator/render-receipt";
import { createPurchase, createSampleStore } from "@/dev/samples/purchase";
import { listSampleItems } from "@/dev/samples/receipt-samples";
import { SEED_CITY } from "@/dev/seed/city";

import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  pickFromGallery,
  READING_TIMEOUT_MS,
} from "../support/browser/receipt-steps";
import { createUser, runScenario } from "../support/control";

function waitForText(page: Page, text: RegExp): Promise<void> {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 1500);
}

test("private lines", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("pharmacyReceipt", user)).path);
  await waitForText(page, /farmácia|Pharmacy/);
  await capture("review-pharmacy");

  await app.navigate((await runScenario("healthReceipt", user)).path);
  await waitForText(page, /Itens de saúde|Health items/);
  await scrollDown(page);
  await capture("review-private-lines");

  await pressButton(page, /^(Publicar|Publish) 2/);
  await waitForText(page, /Valeu|Thank you/);
  await scrollDown(page);
  await capture("receipt-published-private");

  await pressButton(page, /^(Editar|Edit) Dipirona/);
  await waitForText(page, /este preço|this price/);
  await capture("receipt-published-line");
});

test("a doubtful line's strip of the photo", async ({ app, page, capture }) => {
  test.slow();
  const caseItem = {
    code: "5120",
    description: "LEITE UHT INTEGRAL 1L",
    qty: 1,
    unit: "CX",
    unitPriceCents: 5988,
  };
  const photo = await renderReceipt(
    createPurchase(
      createSampleStore(SEED_CITY, "Mercado Boa Vista"),
      getBrasiliaDate(Date.now()),
      [...listSampleItems(0, 4), caseItem],
    ),
    TABLE_PHOTO,
  );
  await app.signIn(await createUser(), "/scan");
  await pickFromGallery(page, [photo]);
  await getButton(page, /Pronta para revisar|Ready to review/).click({
    timeout: READING_TIMEOUT_MS,
  });
  await waitForText(page, /de uma unidade|price of one/);
  await expect(
    page
      .getByRole("img", { name: /na foto|in the photo/ })
      .locator("img")
      .first(),
  ).toBeVisible();
  await capture("review-case");

  await pressButton(page, /^(Corrigir|Correct it)$/);
  await waitForText(page, /Total do item|Item total/);
  await capture("review-line-strip");
});

test("a duplicate", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("duplicateReceipt", user)).path);
  await waitForText(page, /Nota já enviada|Already submitted/);
  await capture("receipts-duplicate");

  await pressButton(page, /Nota já enviada|Already submitted/);
  await waitForText(page, /enviou antes|sent before/);
  await capture("receipt-duplicate-of");
});

test("searching published receipts", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("publishedReceipts", user)).path);
  await waitForText(page, /Atacado Sul/);
  await capture("receipts-published-months");

  await page.getByRole("searchbox").last().fill("padaria");
  await waitForText(page, /Nenhuma nota com|No receipt matches/);
  await capture("receipts-search-empty");
});
