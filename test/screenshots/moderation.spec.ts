import type { Page } from "@playwright/test";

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

function openSection(page: Page, name: string) {
  return page.locator(`nav a[href="#${name}"]`).click();
}

test("moderator page", async ({ page, capture }, { project }) => {
  if (project.name === "screenshots")
    await page.setViewportSize(DESKTOP_VIEWPORT);
  const { email } = await createUser({ isModerator: true });
  await openModeratorPage(page);
  await expect(page.getByLabel("E-mail")).toBeVisible();
  await capture("moderation-sign-in");

  await signInWithCode(page, email);
  await expect(page.locator(".chart")).toBeVisible();
  await capture("moderation-reported");

  await getButton(page, /Outliers|Fora da curva/)
    .first()
    .click();
  await expect(page.locator(".chart")).toBeVisible();
  await capture("moderation-outliers");

  await getButton(page, /Keep hidden|Manter oculto/)
    .first()
    .click();
  await expect(page.getByRole("status")).not.toBeEmpty();
  await openSection(page, "activity");
  await expect(page.getByRole("table")).toBeVisible();
  await capture("moderation-activity");

  await openSection(page, "prices");
  await pressButton(page, /Find a price|Buscar preço/);
  await page.getByRole("searchbox").fill("arroz branco");
  await getButton(page, /See prices|Ver preços/)
    .first()
    .click();
  await expect(page.locator(".chart")).toBeVisible();
  await capture("moderation-find-price");

  const shopper = await createIsolatedUser();
  const { product } = await runScenario("reportedPrice", shopper);
  await callOperation(shopper, "reportName", {
    subjectType: "product",
    subjectId: product.id,
    reason: "wrongName",
  });
  await openSection(page, "names");
  await expect(page.getByRole("listitem").first()).toBeVisible();
  await capture("moderation-reported-names");
  await pressButton(page, /^(Typed|Digitados)/);
  await expect(page.getByText(/^Mercadinho do/).first()).toBeVisible();
  await capture("moderation-typed-names");

  await openSection(page, "stores");
  await capture("moderation-stores-empty");
  await page.getByRole("searchbox").fill("curitiba");
  await getButton(page, /Curitiba, PR/)
    .first()
    .click();
  await expect(page.getByText("Empório Manacá").first()).toBeVisible();
  await capture("moderation-stores");

  await getButton(page, /Edit store|Editar mercado/)
    .first()
    .click();
  await expect(page.locator(".series-point").first()).toBeAttached();
  await capture("moderation-edit-store");
  await page.getByLabel(/latitude/).fill("-23.55, -46.63");
  await page.getByRole("checkbox").scrollIntoViewIfNeeded();
  await capture("moderation-long-move");
  await page.keyboard.press("Escape");

  await openSection(page, "products");
  await page.getByRole("searchbox").fill("arroz branco");
  await expect(page.getByRole("listitem").first()).toBeVisible();
  await capture("moderation-products");

  await getButton(page, /Merge duplicate|Juntar duplicado/)
    .first()
    .click();
  await page.getByRole("dialog").getByRole("listitem").first().click();
  await capture("moderation-merge");
  await page.keyboard.press("Escape");

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("feijão");
  await expect(page.locator(".empty-state")).toBeVisible();
  await capture("moderation-offline");
});
