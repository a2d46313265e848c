import type { Page } from "@playwright/test";

import { pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import { callOperation, createUser, runScenario } from "../support/control";

function waitForText(page: Page, text: RegExp): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}

function goBack(page: Page): Promise<void> {
  return pressLastButton(page, /^(Voltar|Back)$/);
}

function showCurrentPrices(page: Page): Promise<void> {
  return page.getByRole("tab", { name: /da semana|This week/ }).click();
}

test("the estimate", async ({ app, page, capture }) => {
  const user = await createUser();
  const { path } = await runScenario("fewPrices", user);
  await app.signIn(user, path);
  await waitForText(page, /mais em conta|Likely to cost/);
  await capture("estimate");

  await pressLastButton(page, /mais em conta|Likely to cost/);
  await waitForText(page, /Total estimado|Estimated total/);
  await capture("breakdown-estimate");
  await goBack(page);

  await showCurrentPrices(page);
  await capture("estimate-current-prices");
});

test("the comparison", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity: findCity("Cascavel") });
  const { listId } = await runScenario("monthlyList", user);
  await app.signIn(user, `/comparison/${listId}`);
  await waitForText(page, /Economia nestes|Saving on these/);
  await capture("comparison");

  await pressLastButton(page, /Em 2 mercados|At 2 stores/);
  await waitForText(page, /o que comprar$|^Buy at/);
  await capture("breakdown-pair");
  await goBack(page);

  await pressLastButton(page, /Empório Primavera/);
  await waitForText(page, /Total parcial|Partial total/);
  await capture("breakdown-partial");

  await pressLastButton(page, /Café Pico Azul/);
  await pressLastButton(page, /Pôr na lista|Add to list/);
  await waitForText(page, /Em qual lista|Which list/);
  await capture("add-to-list");
});

test("comparisons without a complete store", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity: findCity("Maringá") });
  const { listId } = await runScenario("partialPrices", user);
  await app.signIn(user, `/comparison/${listId}`);
  await waitForText(page, /mais em conta|Likely to cost/);
  await capture("comparison-small-estimate");
  await showCurrentPrices(page);
  await capture("comparison-partial");

  await app.setSwitches({ isOnline: false });
  await capture("comparison-offline");
  await app.setSwitches({ isOnline: true });

  const invite = await runScenario("listInvite", user);
  await callOperation(user, "acceptInvite", invite);
  await app.navigate(`/comparison/${invite.listId}`);
  await waitForText(page, /o que comparar|Nothing to compare/);
  await capture("comparison-no-products");

  await pressLastButton(page, /^picanha/);
  await page.getByRole("searchbox").last().fill("arroz branco");
  await pressLastButton(page, /Arroz Branco 5/);
  await waitForText(page, /Ainda sem preços|No prices nearby yet/);
  await capture("comparison-no-prices");
});

test("a kind by price per kg", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/search");
  await page.getByRole("searchbox").fill("arroz");
  await waitForText(page, /por kg|per kg/);
  await capture("search-kind");
});

test("the user's own prices", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity: findCity("Guarapuava") });
  const { path } = await runScenario("ownPrices", user);
  await app.signIn(user, path);
  await waitForText(page, /Pelas suas compras|From your own/);
  await capture("estimate-own-prices");
});

test("the preview for a free user", async ({ app, page, capture }) => {
  const user = await createUser();
  const { path } = await runScenario("lockedComparison", user);
  await app.signIn(user, path);
  await waitForText(page, /Um mercado deve|One store should/);
  await capture("comparison-preview");

  await pressLastButton(page, /Conhecer o Premium|See Premium/);
  await waitForText(page, /Assinar|Subscribe/);
  await capture("paywall-preview");
});
