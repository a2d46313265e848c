import type { TestUser } from "@/dev/control/test-users";

import type { AppDriver } from "../support/browser/app-driver";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  tapPush,
  waitForPushRegistration,
} from "../support/browser/push-steps";
import {
  callOperation,
  createIsolatedUser,
  runScenario,
} from "../support/control";
import { buildCreateEdit, buildItem } from "../support/list-factories";

/** Signs in with an alert for milk below 4.00 and push permission, then has 3.79 published nearby. */
async function triggerMilkAlert(
  app: AppDriver,
  user: TestUser,
): Promise<string> {
  await runScenario("premiumWithAlerts", user);
  await app.signIn(user, "/alerts");
  await waitForPushRegistration(app.page, () =>
    pressButton(app.page, "Turn on"),
  );
  return (await runScenario("lowerMilkPrice", user)).productId;
}

test("check 9: a price of 3.79 under a 4.00 alert sends a notification that opens the product", async ({
  app,
  page,
}) => {
  const productId = await triggerMilkAlert(
    app,
    await createIsolatedUser({ language: "en" }),
  );

  await tapPush(page, "Below R$4.00: Leite");

  await expect(page).toHaveURL(`/product/${productId}`);
  await expect(
    getButton(page, /Mercado Boa Vista.*3\.79.*Cheapest/),
  ).toBeVisible();
});

test("feature: a notification shows an unread badge until its list has been opened", async ({
  app,
  page,
}) => {
  await triggerMilkAlert(app, await createIsolatedUser({ language: "en" }));
  await app.navigate("/me");

  await pressButton(page, "Notifications, 1 unread");
  await expect(getButton(page, /^Below R\$4\.00: Leite/)).toBeVisible();
  await pressButton(page, "Back");

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("feature: a list's price drop switch turns on after a purchase, and its item notifies", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser({ language: "en" });
  const { productId } = await runScenario("rewardInProgress", user);
  const listId = `list-${user.id}`;
  await callOperation(
    user,
    "editList",
    buildCreateEdit([buildItem(productId)], listId),
  );
  await app.signIn(user, `/list/${listId}`);

  await page.getByRole("switch", { name: "Price drop alerts" }).click();
  await waitForPushRegistration(page, () => pressButton(page, /^Subscribe/));
  await expect(
    page.getByRole("switch", { name: "Price drop alerts" }),
  ).toBeChecked();
  await runScenario("lowerMilkPrice", user);

  await expect(
    page.getByText(/It is on your list Compra do mês/),
  ).toBeVisible();
});
