import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { publishPrices } from "../support/browser/receipt-steps";
import { createIsolatedUser, runScenario } from "../support/control";

test("feature: my purchases show what changed between two receipts in an empty city, also offline", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("secondReceipt", user)).path);

  await publishPrices(page, 2);

  await expect(
    getButton(page, /Café Serra Alta.*was R\$\s7\.99.*\+25%/),
  ).toBeVisible();
  await app.setSwitches({ isOnline: false });
  await app.navigate("/purchases");
  await page.getByRole("searchbox").fill("cafe");
  await expect(page.getByText("Everything you bought")).toBeHidden();
  await pressButton(page, /^Café Serra Alta.*today/);
  await expect(
    page.getByText(/From R\$\s7\.99 to R\$\s9\.95 in 2 purchases/),
  ).toBeVisible();
});

test("due items go to a list with one tap", async ({ app, page }) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("regularPurchases", user)).path);

  await pressButton(page, "Add all 3 to the list");

  await expect(page.getByText("Usually runs out now")).toBeHidden();
  await app.navigate("/lists");
  await pressButton(page, /^My list/);
  await expect(page.getByRole("checkbox")).toHaveCount(3);
});
