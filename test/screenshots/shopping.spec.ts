import { getButton, pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createIsolatedUser, runScenario } from "../support/control";
import { PASTED_LIST } from "../support/pasted-list";

test("a pasted list", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("emptyWeeklyList", user);
  await app.signIn(user, path);
  const field = page.getByRole("searchbox").last();

  await field.fill("2 leites");
  await expect(page.getByText(/Sugestões|Suggestions/)).toBeVisible();
  await capture("list-typing");

  await field.fill(PASTED_LIST);
  await expect(page.getByText(/cerca de|about R/).first()).toBeVisible();
  await capture("list-pasted-undo");
  await expect(page.getByText(/^(Desfazer|Undo)$/)).toBeHidden();
  await capture("list-pasted");

  await pressLastButton(page, /^Banana/);
  await capture("list-item-loose");
});

test("shopping mode", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  const { listId, receiptId } = await runScenario("shoppingTrip", user);
  await app.signIn(user, `/shop/${listId}`);
  await expect(getButton(page, /Gralha Azul/)).toBeVisible();
  await capture("shopping-stores");

  await pressLastButton(page, /Gralha Azul/);
  await expect(page.getByText(/Lista toda|Whole list/)).toBeVisible();
  await page.getByRole("checkbox", { name: /Cebola/ }).click();
  await page.getByRole("checkbox", { name: /Banana/ }).click();
  await capture("shopping");

  await app.setSwitches({ isOnline: false });
  await page.getByRole("checkbox", { name: /Tomate/ }).click();
  await page.mouse.wheel(0, 2_000);
  await capture("shopping-offline");
  await app.setSwitches({ isOnline: true });

  await app.navigate(`/receipt/${receiptId}`);
  await pressLastButton(page, /^(Publicar|Publish) 3/);
  await expect(page.getByText(/itens comprados|bought items/)).toBeVisible();
  await capture("shopping-clear");
});
