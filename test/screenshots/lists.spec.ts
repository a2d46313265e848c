import { randomUUID } from "node:crypto";

import { getInvitePath } from "@notinha/domain/lists/invite";
import { MAX_LIST_MEMBER_COUNT } from "@notinha/domain/lists/shopping-list";
import type { Page } from "@playwright/test";

import { getWebUrl } from "@/dev/stack/addresses";

import { getButton, pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import { callOperation, createUser, runScenario } from "../support/control";
import { buildEdit } from "../support/list-factories";
import { getTestStackAddress } from "../support/stack-address";

const homeCity = findCity("Londrina");

function waitForText(page: Page, text: RegExp): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}

function goBack(page: Page): Promise<void> {
  return pressLastButton(page, /^(Voltar|Back|Fechar|Close)$/);
}

test("the first list", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity });
  await runScenario("lastReceipt", user);
  await app.signIn(user, "/lists");
  await expect(
    getButton(page, /última nota|last receipt/).last(),
  ).toBeEnabled();
  await capture("lists-empty");

  await pressLastButton(page, /Criar lista|Create list/);
  await capture("list-name");

  await pressLastButton(page, /Churrasco|Barbecue/);
  await waitForText(page, /O que falta em casa\?|missing at home\?/);
  await capture("list-empty");

  await app.setSwitches({ cameraPermission: "granted" });
  await pressLastButton(page, /código de barras|barcode/);
  await pressLastButton(page, /^ARROZ/i);
  await expect(page.getByRole("checkbox", { name: /Arroz/ })).toBeVisible();
  await capture("list-scanned-item");
  await expect(page.getByText(/^(Na lista|Added):/)).toBeHidden();

  await app.navigate(
    new URL(page.url()).pathname.replace("list", "comparison"),
  );
  await waitForText(page, /parte do Premium|part of Premium/);
  await capture("comparison-free");

  await app.navigate("/list/deleted");
  await waitForText(page, /não está disponível|isn't available/);
  await capture("list-not-found");
});

test("a shared list", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity });
  const invite = await runScenario("listInvite", user);
  await callOperation(user, "acceptInvite", invite);
  await runScenario("monthlyList", user);
  await app.signIn(user, "/lists");
  await waitForText(page, /Compra do mês/);
  await capture("lists");

  await pressLastButton(page, /^(?!Op).*Compra do mês/);
  await waitForText(page, /a partir de|from R/);
  await capture("list");

  await page.getByRole("searchbox").last().fill("arroz");
  await waitForText(page, /Sugestões|Suggestions/);
  await capture("list-suggestions");
  await pressLastButton(page, /Arroz Branco Dona Cida/);
  await capture("list-item-added");
  await pressLastButton(page, /Pronto|Done/);

  await pressLastButton(page, /Maçã Fuji/);
  await page.getByRole("textbox").first().fill("0");
  await pressLastButton(page, /Salvar|Save/);
  await capture("list-item");
  await page.getByRole("textbox").first().fill("2,5");
  await pressLastButton(page, /Trocar produto|Change product/);
  await waitForText(page, /Sugestões|Suggestions/);
  await capture("list-product");
  await goBack(page);

  await pressLastButton(page, /Opções|Options/);
  await capture("list-menu");
  await pressLastButton(page, /Pessoas|People/);
  await capture("list-members");
  await pressLastButton(page, /Convidar|Invite/);
  await page.getByRole("textbox").fill("rita@example.com");
  await page.keyboard.press("Enter");
  await waitForText(page, /Convite enviado|Invite sent/);
  await capture("list-invite");
  await app.setSwitches({ isOnline: false });
  await waitForText(page, /precisa de internet|needs a connection/);
  await capture("list-invite-offline");
  await app.setSwitches({ isOnline: true });
  await goBack(page);

  await page.getByRole("checkbox", { name: /Maçã/ }).hover();
  await page.mouse.wheel(0, 2_000);
  await capture("list-end");

  await app.navigate(`/list/${invite.listId}`);
  await app.setSwitches({ isOnline: false });
  await page.getByRole("checkbox", { name: "picanha" }).click();
  await capture("list-offline");

  const removal = { type: "removeMember", userId: user.id } as const;
  const edit = buildEdit(removal, 0, invite.listId);
  await callOperation(invite.inviter, "editList", edit);
  await app.setSwitches({ isOnline: true });
  await waitForText(page, /não foi salva|wasn't saved/);
  await capture("list-rejected");
});

test("invites", async ({ app, page, capture }) => {
  const user = await createUser();
  const { listId, code, path, inviter } = await runScenario("listInvite", user);
  async function createLink() {
    const link = { listId, code: randomUUID() };
    await callOperation(inviter, "createInvite", { ...link, email: null });
    return link;
  }
  const unusedLink = await createLink();
  await page.goto(getWebUrl(getTestStackAddress()) + path);
  await capture("invite-landing-page");

  await app.signIn(user, path);
  await waitForText(page, /convidou você|invited you/);
  await capture("invite");

  await app.signIn(await createUser({ displayName: "" }), path);
  await waitForText(page, /Seu nome|Your name/);
  await capture("invite-name");
  await app.navigate("/lists");
  await waitForText(page, /Churrasco/);
  await capture("lists-invite");
  await app.signIn(user, path);

  await app.navigate(getInvitePath({ listId, code: "unknown" }));
  await waitForText(page, /venceu|has expired/);
  await capture("invite-expired");

  await callOperation(await createUser(), "acceptInvite", { listId, code });
  await app.open(path);
  await waitForText(page, /já foi usado|already used/);
  await capture("invite-used");

  for (let memberCount = 2; memberCount < MAX_LIST_MEMBER_COUNT; memberCount++)
    await callOperation(await createUser(), "acceptInvite", await createLink());
  await app.navigate(getInvitePath(unusedLink));
  await waitForText(page, /está cheia|is full/);
  await capture("invite-full");

  await app.signIn(inviter, getInvitePath(unusedLink));
  await waitForText(page, /já está nesta lista|already on this list/);
  await capture("invite-already-member");
});
