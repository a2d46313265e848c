import type { Page } from "@playwright/test";

import { createEmail, signInWithCode } from "../support/browser/account-steps";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  tapPush,
  waitForPushRegistration,
} from "../support/browser/push-steps";
import {
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

async function createList(page: Page, name: string): Promise<void> {
  await pressButton(page, "Create list");
  await page.getByRole("textbox", { name: "List name" }).fill(name);
  await page.keyboard.press("Enter");
}

async function addItem(page: Page, text: string): Promise<void> {
  await page.getByRole("searchbox", { name: "Add item" }).fill(text);
  await page.keyboard.press("Enter");
  await pressButton(page, "Done");
}

test("check 6: the store with the whole list ranks above a cheaper partial one", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("smartList", user);
  await app.signIn(user, path);

  await pressButton(page, "Find cheapest store");

  await expect(getButton(page, /Mercado (Completo|Parcial).*\/3/)).toHaveText([
    /^Cheapest.*Mercado Completo.*3\/3 items.*30\.00/,
    /Mercado Parcial.*2\/3.*20\.00partial/,
  ]);
});

test("check 10: an invited user joins from the notification, and the code works once", async ({
  app,
  page,
  secondApp,
}) => {
  const owner = await createUser({ displayName: "Ana" });
  const guest = await createUser({ displayName: "Bruno", language: "en" });
  const guestPage = secondApp.page;
  await secondApp.open();
  await secondApp.setSwitches({ pushPermission: "granted" });
  await waitForPushRegistration(guestPage, () =>
    secondApp.signIn(guest, "/lists"),
  );
  await app.signIn(owner, "/lists");
  await createList(page, "Barbecue");

  await pressButton(page, "Invite");
  await page.getByRole("textbox", { name: /e-mail/ }).fill(guest.email);
  await pressButton(page, "Send invite");
  await expect(page.getByText("Invite sent")).toBeVisible();
  await tapPush(guestPage, "List invitation");
  await expect(
    guestPage.getByText("Ana invited you to the list", { exact: true }),
  ).toBeVisible();
  const { pathname, search } = new URL(guestPage.url());
  await pressButton(guestPage, "Accept");

  await pressButton(guestPage, /2 people/);
  await expect(guestPage.getByText("Bruno (you)Editor")).toBeVisible();
  await secondApp.navigate(pathname + search);
  await expect(
    guestPage.getByText("This invite was already used"),
  ).toBeVisible();
});

test("an invite link survives restarts during sign-up, and asks for a name", async ({
  app,
  page,
}) => {
  const { path } = await runScenario("listInvite", await createUser());
  await app.open(path);
  await expect(getButton(page, "Continue with e-mail")).toBeVisible();
  await app.open("/");
  await signInWithCode(page, createEmail());
  await expect(getButton(page, "Recife, PE")).toBeVisible();
  await app.open("/");
  await pressButton(page, "Recife, PE");

  await page.getByRole("textbox", { name: "Your name" }).fill("Rita");
  await pressButton(page, "Accept");

  await pressButton(page, "2 people");
  await expect(page.getByText("Rita (you)Editor")).toBeVisible();
});

test("an invite link stays in Lists after Not now", async ({ app, page }) => {
  const { path } = await runScenario("listInvite", await createUser());
  await app.signIn(await createUser({ language: "en" }), path);

  await pressButton(page, "Not now");
  await page.getByRole("tab", { name: "Lists" }).click();

  await expect(
    getButton(page, /Churrasco.*Bruno Lima invited you/),
  ).toBeVisible();
});

test("an editor's offline edit survives a restart and then reaches the owner", async ({
  app,
  page,
  secondApp,
}) => {
  const editor = await createUser();
  const { listId, code, inviter } = await runScenario("listInvite", editor);
  await callOperation(editor, "acceptInvite", { listId, code });
  await secondApp.signIn(inviter, `/list/${listId}`);
  await app.signIn(editor, `/list/${listId}`);
  await expect(page.getByRole("checkbox", { name: "picanha" })).toBeVisible();
  await app.waitUntilCached(editor.displayName);

  await app.setSwitches({ isOnline: false });
  await addItem(page, "gelo");
  await expect(page.getByRole("checkbox", { name: "gelo" })).toBeVisible();
  await app.open(`/list/${listId}`);
  await expect(page.getByRole("checkbox", { name: "gelo" })).toBeVisible();
  await expect(page.getByText(/1 change is waiting/).last()).toBeVisible();
  await app.setSwitches({ isOnline: true });

  await expect(
    secondApp.page.getByRole("checkbox", { name: "gelo" }),
  ).toBeVisible();
});

test("feature: any brand prices an item with each store's cheapest brand", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("ricePrices", user);
  await app.signIn(user, path);

  await page.getByRole("searchbox", { name: "Add item" }).fill("arroz branco");
  await pressButton(page, /Arroz Branco 5\skg.*Any brand/);
  await expect(page.getByRole("searchbox", { name: "Add item" })).toBeFocused();
  await pressButton(page, "Done");
  await pressButton(page, "Find cheapest store");

  await expect(getButton(page, /Atacado Sul.*1\/1.*24\.90/)).toBeVisible();
  await pressButton(page, /Cheapest.*Mercado Vila Nova/);
  await expect(
    getButton(page, /Arroz Branco Pampeano 5\skg.*23\.90/),
  ).toBeVisible();
});

test("feature: two stores split a list when each is cheaper for one item", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { listId } = await runScenario("splitShopping", user);
  await app.signIn(user, `/comparison/${listId}`);

  await pressButton(page, /At 2 stores: R\$\s49\.00.*R\$\s6\.00 less/);

  await expect(page.getByRole("heading", { name: /^Buy at/ })).toHaveText([
    "Buy at Mercado Vila Nova (Centro)",
    "Buy at Atacado Sul (Centro)",
  ]);
  await expect(getButton(page, /Café Solúvel.*15\.00/)).toBeVisible();
  await expect(getButton(page, /Azeite de Oliva.*34\.00/)).toBeVisible();
});

test("feature: list from receipt has its items with their lowest prices", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await runScenario("lastReceipt", user);
  await app.signIn(user, "/lists");

  await pressButton(page, "Start from my last receipt");

  await expect(
    page.getByRole("heading", { name: "Shopping at Mercado do Bairro" }),
  ).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  await expect(getButton(page, /Arroz Branco.*you paid R\$/)).toBeVisible();
});

test("an item is removed by a swipe", async ({ app, page }) => {
  const user = await createIsolatedUser({ language: "en" });
  await app.signIn(user, (await runScenario("smartList", user)).path);
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  const { y, height } = await page.getByRole("checkbox").first().boundingBox();

  // A touch, because a browser ends a mouse drag with a click.
  const session = await page.context().newCDPSession(page);
  for (const x of [330, 280, 230, 180, 130])
    await session.send("Input.dispatchTouchEvent", {
      type: x === 330 ? "touchStart" : "touchMove",
      touchPoints: [{ x, y: y + height / 2 }],
    });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });

  await expect(page.getByRole("checkbox")).toHaveCount(2);
});

test("a suggested name creates the list in one tap", async ({ app, page }) => {
  await app.signIn(await createUser(), "/lists");
  await pressButton(page, "Create list");

  await pressButton(page, "Barbecue");

  await expect(page.getByRole("heading", { name: "Barbecue" })).toBeVisible();
  await expect(page.getByRole("searchbox", { name: "Add item" })).toBeVisible();
});
