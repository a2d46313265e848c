import { pressButton, pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser, runScenario } from "../support/control";

test("price levels in the seeded city", async ({ app, page, capture }) => {
  await app.signIn(await createUser());
  await expect(page.getByText(/^(Mais em conta|Best value)/)).toBeVisible();
  await capture("map-levels");

  await pressButton(page, /(Comparar preços|Compare prices): (Arroz|Rice)/);
  await expect(page.getByTestId("cheapest-card")).toBeVisible();
  await capture("map-kind");

  await pressButton(page, /Tirar o filtro|Clear product filter/);
  await pressButton(page, /^(Mais em conta|Best value)/);
  await capture("store-ranking");

  await pressLastButton(page, /^Atacado Gralha Azul/);
  await expect(page.getByText(/outros mercados|other stores/)).toBeVisible();
  await capture("store-level");

  await app.navigate("/search");
  await page.getByRole("searchbox").last().fill("grimpa");
  await expect(page.getByText(/^(Mais mercados|More stores)$/)).toBeVisible();
  await capture("search-stores");
});

test("a store in Review", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("receiptAtStore", user)).path);
  await expect(
    page.getByText(/Estou no mercado|at the store now/),
  ).toBeVisible();
  await capture("review-at-store");

  await pressButton(page, /Trocar mercado|Change store/);
  await pressButton(page, /Editar nome|Edit name/);
  await capture("review-correct-store");
});

test("a store without a city in Review", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("receiptWithoutCity", user)).path);
  await expect(page.getByText(/Falta só a cidade|Only the city/)).toBeVisible();
  await capture("review-city-missing");

  await pressButton(page, /Escolher mercado|Choose store/);
  await expect(page.getByText("Salvador", { exact: true })).toBeVisible();
  await capture("review-store-city");

  await pressButton(page, "Salvador, BA");
  await expect(page.getByText(/Coqueiros.*Salvador/)).toBeVisible();
  await capture("review-city-chosen");
});
