import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  createEmail,
  enterReceivedCode,
  expectMapTab,
  signInWithCode,
  signInWithPassword,
  signOut,
} from "../support/browser/account-steps";
import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

/** Sets the e-mail address in the Google and Apple stand-ins' tokens, from the next launch. */
async function setProviderEmail(page: Page, email: string): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem("dev/provider-email", value),
    JSON.stringify(email),
  );
}

test("a link opens after sign-up and the city choice, with its query and the tabs beneath it", async ({
  app,
  page,
}) => {
  await app.open("/receipts?tab=published");
  await signInWithCode(page, createEmail());
  await pressButton(page, "Recife, PE");

  await expect(
    page.getByRole("tab", { name: "Published", selected: true }),
  ).toBeVisible();
  await pressButton(page, "Back");
  await expectMapTab(page);
});

test("the session survives a restart", async ({ app, page }) => {
  const user = await createUser();
  await app.open();
  await signInWithCode(page, user.email);
  await expectMapTab(page);

  await app.open();

  await expectMapTab(page);
});

test("a password is set by a code, and signs in afterwards", async ({
  app,
  page,
}) => {
  const { email } = await createUser();
  await app.open("/sign-in/new-password");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("New password").fill("uma senha nova");
  await pressButton(page, "Send code");
  await enterReceivedCode(page, email);
  await signOut(page);

  await signInWithPassword(page, email, "uma senha nova");

  await expectMapTab(page);
});

for (const hasAccount of [true, false]) {
  test(`a wrong password ${hasAccount ? "with" : "without"} an account gets the same answer`, async ({
    app,
    page,
  }) => {
    const email = hasAccount ? (await createUser()).email : createEmail();
    await app.open();

    await signInWithPassword(page, email, "not the password");

    await expect(
      page.getByText("That e-mail and password don't match."),
    ).toBeVisible();
  });
}

test("a phone code creates an account", async ({ app, page }) => {
  const digits = randomInt(1_000_000, 10_000_000);
  await app.open();

  await pressButton(page, "Use phone");
  await page.getByLabel("Mobile number").fill(`(41) 99${digits}`);
  await pressButton(page, "Send code");
  await enterReceivedCode(page, `554199${digits}@sms.example`);

  await expect(page.getByText("Where do you shop?")).toBeVisible();
});

test("Google reaches the account that a code created for its address", async ({
  app,
  page,
}) => {
  const user = await createUser({ displayName: "Conta por código" });
  await setProviderEmail(page, user.email);
  await app.open("/me");

  await pressButton(page, "Continue with Google");

  await expect(page.getByText("Conta por código")).toBeVisible();
});

test("Apple creates an account with the name that it gives", async ({
  app,
  page,
}) => {
  await setProviderEmail(page, createEmail());
  await app.open("/me");

  await pressButton(page, "Continue with Apple");
  await pressButton(page, "Recife, PE");

  await expect(page.getByText("André Prado")).toBeVisible();
});

test("a passkey added in Me signs in", async ({ app, page }) => {
  await app.signIn(await createUser(), "/me");
  await pressButton(page, "Passkeys");
  await pressButton(page, "Add a passkey");
  await expect(page.getByText("Not used yet")).toBeVisible();
  await pressButton(page, "Back");
  await signOut(page);

  await pressButton(page, "Use passkey");

  await expectMapTab(page);
});
