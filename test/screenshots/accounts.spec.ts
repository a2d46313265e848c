import { randomUUID } from "node:crypto";

import { createCodeMail } from "@notinha/functions/accounts/code-messages";

import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

test("sign-in by e-mail", async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByRole("button", { name: /passkey/ })).toBeVisible();
  await capture("sign-in");

  await page.getByRole("button", { name: /e-mail/ }).click();
  await page.getByLabel("E-mail", { exact: true }).fill("ana@");
  await page.keyboard.press("Enter");
  await capture("sign-in-email-invalid");

  await page
    .getByLabel("E-mail", { exact: true })
    .fill(`ana.${randomUUID().slice(0, 4)}@example.com`);
  await page.keyboard.press("Enter");
  await page.getByRole("textbox", { name: /^(Código|Code)$/ }).fill("482");
  await capture("sign-in-code");

  await page.getByRole("textbox", { name: /^(Código|Code)$/ }).fill("482000");
  await expect(page.getByText(/incorreto|isn't right/)).toBeVisible();
  await capture("sign-in-code-incorrect");
});

for (const step of ["phone", "password", "new-password"]) {
  test(`sign-in step: ${step}`, async ({ app, page, capture }) => {
    await app.open(`/sign-in/${step}`);
    await expect(page.getByRole("textbox").first()).toBeVisible();
    await capture(`sign-in-${step}`);
  });
}

test("first city choice", async ({ app, page, capture }) => {
  await app.signIn(await createUser({ homeCity: null }));
  await expect(page.getByText("São Paulo")).toBeVisible();
  await capture("city-first");

  await app.setSwitches({ locationPermission: "denied" });
  await page.getByRole("button", { name: /localização|location/ }).click();
  await capture("city-location-denied");

  await page.getByRole("searchbox").fill("sao jose");
  await expect(page.getByText("São José", { exact: true })).toBeVisible();
  await capture("city-search");

  await page.getByRole("searchbox").fill("xyz");
  await expect(page.getByText(/Nenhuma cidade|No city/)).toBeVisible();
  await capture("city-no-results");
});

test("Me and its sheets", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/me");
  await expect(page.getByText("Carla Mendes")).toBeVisible();
  await capture("me");

  await page.getByText(/^(Idioma|Language)$/).scrollIntoViewIfNeeded();
  await capture("me-settings");

  await page.getByText(/^Notinha \d/).scrollIntoViewIfNeeded();
  await capture("me-account");

  for (const path of [
    "name",
    "city",
    "radius",
    "language",
    "appearance",
    "credits",
  ]) {
    await app.navigate(`/${path}`);
    await capture(`me-${path}`);
    await page.goBack();
  }
});

test("passkeys", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/passkeys");
  await expect(page.getByText(/um toque|a touch/)).toBeVisible();
  await capture("passkeys-empty");

  await page.getByRole("button", { name: /Adicionar|Add a/ }).click();
  await expect(page.getByText(/não usada|Not used/)).toBeVisible();
  await capture("passkeys");

  await app.setSwitches({ isOnline: false });
  await capture("passkeys-offline");
});

test("a screen that never loaded, offline", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/me");
  await expect(page.getByText("Carla Mendes")).toBeVisible();
  await app.setSwitches({ isOnline: false });
  await app.navigate("/passkeys");
  await capture("offline");
});

test("an unknown link", async ({ app, page, capture }) => {
  await app.open("/unknown");
  await expect(page.getByRole("heading")).toBeVisible();
  await capture("not-found");
});

test("the sign-in mail", async ({ page, capture }) => {
  await page.setContent(createCodeMail("482913", "pt").html ?? "");
  await capture("mail-code");
});

test("the privacy policy", async ({ app, page, capture }) => {
  await app.open("/sign-in");
  const popup = page.waitForEvent("popup");
  await page.getByRole("link", { name: /Privac/ }).click();
  await expect((await popup).getByRole("heading", { level: 1 })).toBeVisible();
  await capture("privacy-policy", await popup);
});
