import { expect, test } from "../support/browser/fixtures";
import { setStoreBehavior } from "../support/browser/store-controls";
import { createUser, runScenario } from "../support/control";

const SUBSCRIBE = { name: /^(Assinar|Subscribe)/ };

test("Paywall", async ({ app, page, capture }) => {
  const user = await createUser();
  await runScenario("rewardInProgress", user);
  await app.signIn(user, "/paywall");
  await expect(page.getByText(/11\/15 (neste|this)/)).toBeVisible();
  await capture("paywall");

  await page.getByRole("button", { name: /^Rest/ }).click();
  await expect(page.getByText(/Nada para|Nothing to/)).toBeVisible();
  await capture("paywall-nothing-to-restore");

  for (const [behavior, text] of [
    ["cancelled", /Compra cancelada|Purchase cancelled/],
    ["refused", /recusou|declined/],
    ["pending", /Aguardando o|Waiting for your/],
  ] as const) {
    await setStoreBehavior(page, behavior);
    await page.getByRole("button", SUBSCRIBE).click();
    await expect(page.getByText(text)).toBeVisible();
    await capture(`paywall-${behavior}`);
  }
});

test("Paywall without the store", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/notifications");
  await setStoreBehavior(page, "unavailable");
  await app.navigate("/paywall");
  await expect(
    page.getByText(/não está respondendo|isn't responding/),
  ).toBeVisible();
  await capture("paywall-unavailable");
});

test("Set alert", async ({ app, page, capture }) => {
  const user = await createUser();
  const { productId } = await runScenario("rewardInProgress", user);
  await app.signIn(user, `/set-alert?productId=${productId}`);
  await page.getByRole("button", SUBSCRIBE).click();
  const field = page.getByRole("textbox");
  await expect(field).toBeVisible();
  await expect(page.getByText(/Premium ativado|Premium is on/)).toBeHidden();
  await capture("set-alert");

  await field.fill("");
  await field.press("Enter");
  await capture("set-alert-invalid");

  await app.navigate("/paywall");
  await capture("paywall-subscriber");
});

test("Alerts and notifications, empty", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/alerts");
  await expect(page.getByText(/Nenhum alerta|No alerts/)).toBeVisible();
  await capture("alerts-empty");

  await app.setSwitches({ pushPermission: "denied" });
  await app.navigate("/notifications");
  await expect(page.getByText(/Nada de novo|Nothing new/)).toBeVisible();
  await capture("notifications-empty");
});

test("Alerts and notifications", async ({ app, page, capture }) => {
  const user = await createUser();
  await runScenario("premiumWithAlerts", user);
  await app.signIn(user, "/alerts");
  await page.getByRole("button", { name: /^(Ativar|Turn on)/ }).click();
  await page.getByRole("switch", { name: /Arroz/ }).click();
  await runScenario("lowerMilkPrice", user);
  const push = page.getByRole("button", { name: /^Push:/ });
  await expect(push).toBeVisible();
  await capture("push-banner");
  await expect(push).toBeHidden();
  await capture("alerts");

  await page.getByRole("button", { name: /Café/ }).click();
  await capture("alerts-menu");
  await page.getByRole("button", { name: /^Cancel/ }).click();

  await runScenario("lapsedPremium", user);
  await expect(page.getByText(/Alertas pausados|are paused/)).toBeVisible();
  await capture("alerts-lapsed");

  await app.navigate("/notifications");
  await capture("notifications");
  await app.setSwitches({ isOnline: false });
  await capture("notifications-offline");
});

test("The 15th receipt", async ({ app, page, capture }) => {
  const user = await createUser();
  await runScenario("oneReceiptBeforeReward", user);
  await app.signIn(user, (await runScenario("readyReceipt", user)).path);
  await page.getByRole("button", { name: /^(Publicar|Publish) \d/ }).click();
  await expect(page.getByText(/por nossa conta!|is on us!/)).toBeVisible();
  await capture("reward-celebration");

  await app.navigate("/me");
  await expect(page.getByText(/Meta batida|Goal reached/)).toBeVisible();
  await capture("reward-earned");
});
