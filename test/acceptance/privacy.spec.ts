import { readFile } from "node:fs/promises";

import { getCity } from "@notinha/domain/cities/cities";
import { strFromU8, unzipSync } from "fflate";

import type { TestUser } from "@/dev/control/test-users";

import { signInWithCode } from "../support/browser/account-steps";
import { pressButton } from "../support/browser/buttons";
import type { AppDriver } from "../support/browser/app-driver";
import { expect, test } from "../support/browser/fixtures";
import { createUser, runScenario } from "../support/control";

const IMPERATRIZ = getCity("2105302");

async function publishReceipt(app: AppDriver, user: TestUser): Promise<void> {
  const { path } = await runScenario("receiptSavings", user);
  await app.signIn(user, path);
  await pressButton(app.page, "Publish 7 prices");
  await expect(app.page.getByText("Published. Thank you!")).toBeVisible();
}

test("check 12: after deletion, signing in gives an empty account, and shared prices remain without a name", async ({
  app,
  page,
  secondApp,
}) => {
  const user = await createUser({
    homeCity: IMPERATRIZ,
    displayName: "Zuleica",
  });
  await publishReceipt(app, user);

  await app.open("/me");
  await pressButton(page, "Delete account");
  await expect(
    page.getByRole("button", { name: "Delete my account" }),
  ).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("delete ");
  await pressButton(page, "Delete my account");
  await signInWithCode(page, user.email);
  await pressButton(page, /^Curitiba/);
  await expect(
    page.getByRole("tab", { name: "Map", selected: true }),
  ).toBeVisible();

  await app.navigate("/receipts?tab=published");
  await expect(page.getByText("No receipts published yet")).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain(user.id);

  await secondApp.signIn(await createUser({ homeCity: IMPERATRIZ }), "/search");
  await secondApp.page.getByRole("searchbox").fill("campo sereno");
  await pressButton(secondApp.page, /^Feijão Preto Campo Sereno 1.kg/);
  await expect(
    secondApp.page.getByRole("button", { name: /Mercado Boa Vista/ }),
  ).toBeVisible();
  await expect(secondApp.page.getByText("Zuleica")).toHaveCount(0);
});

test("the export is one archive with the profile, the receipt lines and the photos", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await runScenario("readyReceipt", user);
  await app.signIn(user, "/export-data");

  const download = page.waitForEvent("download");
  await pressButton(page, "Export");

  const files = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(files["credentials.json"])).toContain(user.email);
  expect(
    strFromU8(files["receipt-lines.csv"]).trim().split("\r\n"),
  ).toHaveLength(11);
  expect(Object.keys(files)).toContainEqual(
    expect.stringMatching(/photo-1\.webp$/),
  );
});
