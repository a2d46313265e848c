import { readFile } from "node:fs/promises";

import { strFromU8, unzipSync } from "fflate";

import { expectMapTab, signInWithCode } from "../support/browser/account-steps";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  publishPrices,
  waitForIndexedPrices,
} from "../support/browser/receipt-steps";
import {
  callControl,
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

test("check 12: after deletion, signing in gives an empty account, and shared prices remain without a name", async ({
  app,
  page,
  secondApp,
}) => {
  const user = await createIsolatedUser({ displayName: "Zuleica" });
  await app.signIn(user, (await runScenario("receiptSavings", user)).path);
  await publishPrices(page, 7);
  // The scenario's other store has five.
  await waitForIndexedPrices(user, 7 + 5);

  const findUserDocuments = () =>
    callControl("findUserDocuments", { userId: user.id });
  expect(await findUserDocuments()).toEqual(
    expect.arrayContaining(["receipts", "receiptDetails", "priceObservations"]),
  );

  await app.open("/me");
  await pressButton(page, "Delete account");
  await expect(getButton(page, "Delete my account")).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("delete ");
  await pressButton(page, "Delete my account");
  await signInWithCode(page, user.email);
  await pressButton(page, /^Curitiba/);
  await expectMapTab(page);

  await expect.poll(findUserDocuments).toEqual([]);
  await app.navigate("/receipts?tab=published");
  await expect(page.getByText("No receipts published yet")).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain(user.id);

  await secondApp.signIn(
    await createUser({ homeCity: user.homeCity }),
    "/search",
  );
  await secondApp.page.getByRole("searchbox").fill("campo sereno");
  await pressButton(secondApp.page, /^Feijão Preto Campo Sereno 1.kg/);
  await expect(getButton(secondApp.page, /Mercado Boa Vista/)).toBeVisible();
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
  const readText = (name: string) => strFromU8(files[name] ?? new Uint8Array());
  expect(readText("credentials.json")).toContain(user.email);
  expect(readText("receipt-lines.csv").trim().split("\r\n")).toHaveLength(11);
  expect(Object.keys(files)).toContainEqual(
    expect.stringMatching(/photo-1\.webp$/),
  );
});

test("deleting an account names the members who lose a shared list", async ({
  app,
  page,
}) => {
  const member = await createUser({ displayName: "Zuleica" });
  const { listId, code, inviter } = await runScenario("listInvite", member);
  await callOperation(member, "acceptInvite", { listId, code });

  await app.signIn(inviter, "/delete-account");

  await expect(page.getByText("Also for Zuleica.")).toBeVisible();
});
