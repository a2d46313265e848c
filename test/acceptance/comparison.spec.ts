import { randomUUID } from "node:crypto";

import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";
import { buildCreateEdit } from "../support/list-factories";
import { PASTED_LIST } from "../support/pasted-list";

test("feature: estimated comparison names a store from 10 receipts a week", async ({
  app,
  page,
}) => {
  const user = await createUser();
  const { path } = await runScenario("fewPrices", user);
  await app.signIn(user, path);

  await expect(getButton(page, /^Likely to cost least/)).toHaveText(
    /Atacado Campos Gerais.*≈\sR\$\d+Between R\$\s\d+ and R\$\s\d+.*\d+ (older|estimated)/,
  );
  await expect(page.getByText("Cheapest", { exact: true })).toBeHidden();

  await page.getByRole("tab", { name: "This week’s prices" }).click();
  await expect(
    page.getByText(/^No (store has every price|prices from this week)/),
  ).toBeVisible();

  await page.getByRole("tab", { name: "Estimate" }).click();
  await pressButton(page, /^Likely to cost least/);
  await expect(page.getByText("Estimated total")).toBeVisible();
  await expect(getButton(page, /was R\$.* ago/).first()).toBeVisible();
});

test("the pasted list gets a store in the city with 10 receipts a week", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await runScenario("fewPrices", user);
  const edit = buildCreateEdit([], randomUUID());
  await callOperation(user, "editList", edit);
  await app.signIn(user, `/list/${edit.listId}`);
  await page.getByRole("searchbox", { name: "Add item" }).fill(PASTED_LIST);

  await pressButton(page, "Find cheapest store");

  await expect(getButton(page, /^Likely to cost least/)).toBeVisible();
});

test("a comparison can leave out what is in the cart", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { listId } = await runScenario("monthlyList", user);
  await app.signIn(user, `/comparison/${listId}`);
  await expect(getButton(page, /^Cheapest.*6\/6 items/)).toBeVisible();

  await pressButton(page, "Still to buy (6)");

  await expect(getButton(page, /^Cheapest.*5\/5 items/)).toBeVisible();
});

test("a comparison that leaves out free text makes no claim about the whole list", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { listId } = await runScenario("monthlyList", user);

  await app.signIn(user, `/comparison/${listId}`);

  await expect(page.getByText("For 6 of the list’s 7 items")).toBeVisible();
  await expect(page.getByText(/whole list/)).toBeHidden();
});

test("feature: cheapest per kg leads a search for a kind, with chips for its variants", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await runScenario("ricePrices", user);
  await app.signIn(user, "/search");

  await page.getByRole("searchbox").fill("arroz");

  await expect(getButton(page, /^Arroz .*\/kg/)).toHaveText([
    /Arroz Integral Dona Cida.*3\.98\/kgCheapest/,
    /Arroz Branco Pampeano.*4\.78\/kg$/,
    /Arroz Branco Dona Cida.*4\.98\/kg$/,
    /Arroz Branco Três Rios.*5\.38\/kg$/,
  ]);

  await pressButton(page, /^Branco$/);

  await expect(getButton(page, /Cheapest/)).toHaveText(/Arroz Branco Pampeano/);
});

test("in a city without prices, a comparison uses the user's own purchases", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("ownPrices", user);

  await app.signIn(user, path);

  await expect(page.getByText("From your own purchases")).toBeVisible();
  await expect(getButton(page, /^Likely to cost least/)).toBeVisible();
});

test("the best store opens in shopping mode", async ({ app, page }) => {
  const user = await createIsolatedUser();
  const { listId } = await runScenario("smartList", user);
  await app.signIn(user, `/comparison/${listId}`);

  await pressButton(page, "Shop at Mercado Completo");

  await expect(page.getByRole("checkbox")).toHaveCount(3);
});

test("the locked comparison shows the saving and not the store", async ({
  app,
  page,
}) => {
  const user = await createUser();
  const { path } = await runScenario("lockedComparison", user);

  await app.signIn(user, path);

  await expect(
    page.getByText(/^One store should cost ≈\sR\$\s\d+/),
  ).toBeVisible();
  await expect(page.getByText("Likely to cost least")).toBeHidden();
});
