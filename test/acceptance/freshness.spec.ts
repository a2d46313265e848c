import { milliseconds } from "date-fns";

import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createIsolatedUser, runScenario } from "../support/control";

test("an open Map shows another shopper's lower price", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser({ language: "en" });
  const { productId } = await runScenario("rewardInProgress", user);
  await runScenario("premiumWithAlerts", user);
  await app.signIn(user, `/?productId=${productId}`);
  await expect(page.getByLabel(/4\.49/).first()).toBeVisible();

  await runScenario("lowerMilkPrice", user);

  await expect(page.getByLabel(/3\.79/).first()).toBeVisible();
});

test("an open screen ages its prices as the days pass", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser({ language: "en" });
  const { productId } = await runScenario("twoCurrentPrices", user);
  await page.clock.install();
  await app.signIn(user, `/product/${productId}`);
  await expect(getButton(page, /Super Ipê.*today/)).toBeVisible();

  await page.clock.fastForward(milliseconds({ days: 1 }));

  await expect(getButton(page, /Super Ipê.*yesterday/)).toBeVisible();
});

test("Spending has a receipt whose Publish response was lost", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("receiptSavings", user);
  await app.signIn(user, "/purchases?tab=spending");
  await expect(page.getByText(/where your money/)).toBeVisible();
  await app.navigate(path);
  await page.route("**/dispatchOperation", async (route) => {
    if (!route.request().postData()?.includes("publishReceipt"))
      return route.fallback();
    await route.fetch();
    return route.abort();
  });

  await pressButton(page, "Publish 7 prices");
  await page.getByText("Published. Thank you!").waitFor();
  await app.navigate("/purchases?tab=spending");

  await expect(getButton(page, /\d{4}: R\$\s75\.14/)).toBeVisible();
});
