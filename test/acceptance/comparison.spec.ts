import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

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
