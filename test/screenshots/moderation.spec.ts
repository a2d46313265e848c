import type { Page } from "@playwright/test";

import { expect, test } from "../support/browser/fixtures";
import {
  DESKTOP_VIEWPORT,
  openModeratorPage,
  signInWithCode,
} from "../support/browser/moderator-page";
import { createUser } from "../support/control";

function openSection(page: Page, name: string) {
  return page.locator(`nav a[href="#${name}"]`).click();
}

function clickButton(page: Page, name: RegExp) {
  return page.getByRole("button", { name }).first().click();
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

  await clickButton(page, /Outliers|Fora da curva/);
  await expect(page.locator(".chart")).toBeVisible();
  await capture("moderation-outliers");

  await clickButton(page, /Keep hidden|Manter oculto/);
  await expect(page.getByRole("status")).not.toBeEmpty();
  await openSection(page, "activity");
  await expect(page.getByRole("table")).toBeVisible();
  await capture("moderation-activity");

  await openSection(page, "stores");
  await capture("moderation-stores-empty");
  await page.getByRole("searchbox").fill("curitiba");
  await clickButton(page, /Curitiba, PR/);
  await expect(page.getByText("Empório Manacá").first()).toBeVisible();
  await capture("moderation-stores");

  await clickButton(page, /Edit store|Editar mercado/);
  await expect(page.locator(".series-point").first()).toBeAttached();
  await capture("moderation-edit-store");
  await page.keyboard.press("Escape");

  await openSection(page, "products");
  await page.getByRole("searchbox").fill("arroz branco");
  await expect(page.getByRole("listitem").first()).toBeVisible();
  await capture("moderation-products");

  await clickButton(page, /Merge duplicate|Juntar duplicado/);
  await page.getByRole("dialog").getByRole("listitem").first().click();
  await capture("moderation-merge");
  await page.keyboard.press("Escape");

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("feijão");
  await expect(page.locator(".empty-state")).toBeVisible();
  await capture("moderation-offline");
});
