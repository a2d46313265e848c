import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import { signInWithCode } from "../support/browser/account-steps";
import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import { callOperation, createUser, runScenario } from "../support/control";

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name });
}

async function createList(page: Page, name: string): Promise<void> {
  await getButton(page, "Create list").click();
  await page.getByRole("textbox", { name: "List name" }).fill(name);
  await page.keyboard.press("Enter");
}

async function addNote(page: Page, text: string): Promise<void> {
  await page.getByRole("searchbox", { name: "Add item" }).fill(text);
  await page.keyboard.press("Enter");
  await getButton(page, "Done").click();
}

test("check 6: the store with the whole list ranks above a cheaper partial one", async ({
  app,
  page,
}) => {
  const user = await createUser({ homeCity: findCity("Sobral") });
  const { path } = await runScenario("smartList", user);
  await app.signIn(user, path);

  await getButton(page, "Find cheapest store").click();

  await expect(getButton(page, /Mercado (Completo|Parcial)/)).toHaveText([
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
  await secondApp.signIn(guest, "/lists");
  await secondApp.setSwitches({ pushPermission: "granted" });
  await secondApp.open("/lists");
  await app.signIn(owner, "/lists");
  await createList(page, "Barbecue");

  await getButton(page, "Invite").click();
  await page.getByRole("textbox", { name: /e-mail/ }).fill(guest.email);
  await getButton(page, "Send invite").click();
  await expect(page.getByText("Invite sent")).toBeVisible();
  await getButton(guestPage, "Push: List invitation").click();
  await expect(
    guestPage.getByText("Ana invited you to the list", { exact: true }),
  ).toBeVisible();
  const { pathname, search } = new URL(guestPage.url());
  await getButton(guestPage, "Accept").click();

  await getButton(guestPage, /2 people/).click();
  await expect(guestPage.getByText("Bruno (you)Editor")).toBeVisible();
  await secondApp.navigate(pathname + search);
  await expect(
    guestPage.getByText("This invite was already used"),
  ).toBeVisible();
});

test("an invite link survives sign-up", async ({ app, page }) => {
  const { path } = await runScenario("listInvite", await createUser());
  await app.open(path);
  await signInWithCode(page, `${randomUUID()}@notinha.test`);
  await getButton(page, "Recife, PE").click();

  await getButton(page, "Accept").click();

  await expect(page.getByRole("checkbox", { name: "picanha" })).toBeVisible();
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

  await app.setSwitches({ isOnline: false });
  await addNote(page, "gelo");
  await app.open(`/list/${listId}`);
  await expect(page.getByRole("checkbox", { name: "gelo" })).toBeVisible();
  await expect(page.getByText(/1 change is waiting/).last()).toBeVisible();
  await app.setSwitches({ isOnline: true });

  await expect(
    secondApp.page.getByRole("checkbox", { name: "gelo" }),
  ).toBeVisible();
});

test("feature: any brand", async ({ app, page }) => {
  const user = await createUser({ homeCity: findCity("Parnaíba") });
  const { path } = await runScenario("ricePrices", user);
  await app.signIn(user, path);

  await page.getByRole("searchbox", { name: "Add item" }).fill("arroz branco");
  await getButton(page, /Arroz Branco 5\skg.*Any brand/).click();
  await expect(page.getByRole("searchbox", { name: "Add item" })).toBeFocused();
  await getButton(page, "Done").click();
  await getButton(page, "Find cheapest store").click();

  await expect(getButton(page, /Atacado Sul.*1\/1.*24\.90/)).toBeVisible();
  await getButton(page, /Cheapest.*Mercado Vila Nova/).click();
  await expect(
    getButton(page, /Arroz Branco Pampeano 5\skg.*23\.90/),
  ).toBeVisible();
});

test("feature: two stores", async ({ app, page }) => {
  const user = await createUser({ homeCity: findCity("Lages") });
  const { listId } = await runScenario("splitShopping", user);
  await app.signIn(user, `/comparison/${listId}`);

  await getButton(page, /At 2 stores: R\$\s49\.00.*R\$\s6\.00 less/).click();

  await expect(page.getByRole("heading", { name: /^Buy at/ })).toHaveText([
    "Buy at Mercado Vila Nova",
    "Buy at Atacado Sul",
  ]);
  await expect(getButton(page, /Café Solúvel.*15\.00/)).toBeVisible();
  await expect(getButton(page, /Azeite de Oliva.*34\.00/)).toBeVisible();
});

test("feature: list from receipt", async ({ app, page }) => {
  const user = await createUser({ homeCity: findCity("Caruaru") });
  await runScenario("lastReceipt", user);
  await app.signIn(user, "/lists");

  await getButton(page, "Start from my last receipt").click();

  await expect(
    page.getByRole("heading", { name: "Shopping at Mercado do Bairro" }),
  ).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  await expect(getButton(page, /Arroz Branco.*from R\$/)).toBeVisible();
});
