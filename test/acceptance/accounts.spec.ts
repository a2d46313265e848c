import { randomInt, randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { TEST_PASSWORD } from "@/dev/control/test-logins";

import {
  enterReceivedCode,
  signInWithCode,
} from "../support/browser/account-steps";
import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

const CITY_CHOICE_TITLE = "Where do you shop?";

function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@notinha.test`;
}

async function signInWithPassword(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await pressButton(page, "Continue with e-mail");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await pressButton(page, "Use a password");
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
}

/** Sets the address that the Google and Apple stand-ins vouch for, from the next launch. */
async function setProviderEmail(page: Page, email: string): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem("dev/provider-email", value),
    JSON.stringify(email),
  );
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Me" }).click();
  await pressButton(page, "Sign out");
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Sign out" })
    .click();
}

async function expectMap(page: Page): Promise<void> {
  await expect(
    page.getByRole("tab", { name: "Map", selected: true }),
  ).toBeVisible();
}

test("check 11: with location denied, the map centres on the picked city and shows the banner", async ({
  app,
  page,
}) => {
  await app.open();
  await app.setSwitches({ locationPermission: "denied" });
  await signInWithCode(page, createEmail());

  await pressButton(page, /Use my location/);
  await page.getByRole("searchbox").fill("florianopolis");
  await pressButton(page, "Florianópolis, SC");

  await expectMap(page);
  await expect(
    page.getByRole("button", { name: /Florianópolis/ }),
  ).toBeVisible();
  await expect(
    page.getByText("Showing prices around Florianópolis."),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();
});

test("Use my location opens the map without a city choice", async ({
  app,
  page,
}) => {
  await app.signIn(await createUser({ homeCity: null }));

  await pressButton(page, /Use my location/);

  await expect(page.getByRole("img", { name: "Your location" })).toBeVisible();
  await expectMap(page);
});

test("a permission withdrawn in Settings turns location off at the next launch", async ({
  app,
  page,
}) => {
  await app.signIn(
    await createUser({
      locationConsent: true,
      lastLocation: { lat: -25.43, lng: -49.27 },
    }),
    "/me",
  );
  await expect(
    page.getByRole("switch", { name: "Use my location" }),
  ).toBeChecked();

  await app.setSwitches({ locationPermission: "denied" });
  await app.open("/me");

  await expect(
    page.getByRole("switch", { name: "Use my location" }),
  ).not.toBeChecked();
});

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
  await expectMap(page);
});

test("the session survives a restart", async ({ app, page }) => {
  const user = await createUser();
  await app.open();
  await signInWithCode(page, user.email);
  await expectMap(page);

  await app.open();

  await expectMap(page);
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

  await expectMap(page);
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
  const lastDigits = randomInt(1000, 10_000);
  await app.open();

  await pressButton(page, "Use phone");
  await page.getByLabel("Mobile number").fill(`(41) 99876-${lastDigits}`);
  await pressButton(page, "Send code");
  await enterReceivedCode(page, `554199876${lastDigits}@sms.example`);

  await expect(page.getByText(CITY_CHOICE_TITLE)).toBeVisible();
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

  await expectMap(page);
});

test("the next user of the phone gets nothing of an unsent change", async ({
  app,
  page,
}) => {
  const nextUser = await createUser({ displayName: "Segunda Pessoa" });
  await app.signIn(await createUser(), "/me");
  const sharingSwitch = page.getByRole("switch", {
    name: "Share prices by default",
  });
  await expect(sharingSwitch).toBeChecked();
  await app.setSwitches({ isOnline: false });
  await sharingSwitch.click();
  await signOut(page);
  await expect(
    page.getByRole("button", { name: "Continue with e-mail" }),
  ).toBeVisible();
  await app.setSwitches({ isOnline: true });

  await signInWithPassword(page, nextUser.email, TEST_PASSWORD);
  await page.getByRole("tab", { name: "Me" }).click();

  await expect(page.getByText("Segunda Pessoa")).toBeVisible();
  await expect(sharingSwitch).toBeChecked();
});

test("signing out warns about an unsent scan, which the next user does not get", async ({
  app,
  page,
}) => {
  const nextUser = await createUser();
  await app.signIn(await createUser(), "/scan");
  await app.setSwitches({ cameraPermission: "granted" });
  await expect(page.getByRole("button", { name: "Take photo" })).toBeVisible();
  await app.setSwitches({ isOnline: false });
  await pressButton(page, "Take photo");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await pressButton(page, "Back");

  await page.getByRole("tab", { name: "Me" }).click();
  await pressButton(page, "Sign out");
  await expect(page.getByRole("alertdialog")).toContainText(
    "1 receipt hasn't been sent yet",
  );
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(
    page.getByRole("button", { name: "Continue with e-mail" }),
  ).toBeVisible();
  await app.setSwitches({ isOnline: true });
  await signInWithPassword(page, nextUser.email, TEST_PASSWORD);
  await expectMap(page);
  await app.navigate("/receipts");

  await expect(page.getByText("Nothing pending")).toBeVisible();
});

test("the language chosen in Me survives a restart", async ({ app, page }) => {
  await app.signIn(await createUser(), "/me");
  await pressButton(page, /Language/);
  await page.getByRole("radio", { name: "Português" }).click();

  await app.open("/me");

  await expect(
    page.getByRole("button", { name: "Minhas notas" }),
  ).toBeVisible();
});

test("a new radius shows in Me", async ({ app, page }) => {
  await app.signIn(await createUser(), "/me");
  await pressButton(page, /Radius/);

  await page.getByRole("slider").fill("12");
  await pressButton(page, "Save");

  await expect(
    page.getByRole("button", { name: "Radius 12 km" }),
  ).toBeVisible();
});
