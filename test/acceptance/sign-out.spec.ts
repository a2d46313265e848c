import { TEST_PASSWORD } from "@/dev/control/test-logins";

import {
  confirmSignOut,
  expectMapTab,
  requestSignOut,
  signInWithPassword,
  signOut,
} from "../support/browser/account-steps";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { READING_TIMEOUT_MS } from "../support/browser/receipt-steps";
import {
  callControl,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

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
  await expect(getButton(page, "Take photo")).toBeVisible();
  await app.setSwitches({ isOnline: false });
  await pressButton(page, "Take photo");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await pressButton(page, "Back");

  const dialog = await requestSignOut(page);
  await expect(dialog).toContainText("1 receipt that hasn't been sent");
  await confirmSignOut(dialog);
  await app.setSwitches({ isOnline: true });
  await signInWithPassword(page, nextUser.email, TEST_PASSWORD);
  await expectMapTab(page);
  await app.navigate("/receipts");

  await expect(page.getByText("Nothing pending")).toBeVisible();
});

test("a password reset elsewhere keeps the unsent scan, and Sign-in says why it appeared", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await app.signIn(user, "/scan");
  await app.setSwitches({ cameraPermission: "granted" });
  await expect(getButton(page, "Take photo")).toBeVisible();
  await app.setSwitches({ isOnline: false });
  await pressButton(page, "Take photo");
  await expect(page.getByText("Waiting for connection")).toBeVisible();

  await callControl("revokeSessions", { userId: user.id });
  await app.setSwitches({ isOnline: true });

  await expect(page.getByText("Please sign in again")).toBeVisible();
  await signInWithPassword(page, user.email, TEST_PASSWORD);
  await expectMapTab(page);
  await app.navigate("/receipts");
  await expect(getButton(page, /Ready to review/)).toBeVisible({
    timeout: READING_TIMEOUT_MS,
  });
});

test("signing out warns about an unsent list change", async ({ app, page }) => {
  const user = await createIsolatedUser({ language: "en" });
  await app.signIn(user, (await runScenario("smartList", user)).path);
  await page.getByRole("checkbox").first().waitFor();
  await app.setSwitches({ isOnline: false });
  await page.getByRole("checkbox").first().click();
  await pressButton(page, "Back");

  await expect(await requestSignOut(page)).toContainText(
    "1 list change that hasn't been sent",
  );
});

test("the first city screen offers to sign out", async ({ app, page }) => {
  await app.signIn(await createUser({ homeCity: null }));

  await pressButton(page, "Sign out");
  await confirmSignOut(page.getByRole("alertdialog"));

  await expect(getButton(page, "Continue with e-mail")).toBeVisible();
});
