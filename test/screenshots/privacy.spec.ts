import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

test("Export", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/export-data");
  await expect(page.getByText(/ZIP/)).toBeVisible();
  await capture("export");

  await pressButton(page, /^Export(ar)?$/);
  await expect(page.getByText(/está pronto|is ready/)).toBeVisible();
  await capture("export-ready");

  await app.open("/export-data");
  await app.setSwitches({ isOnline: false });
  await pressButton(page, /^Export(ar)?$/);
  await capture("export-running");
  await expect(page.getByText(/não terminou|did not finish/)).toBeVisible();
  await capture("export-offline");
});

test("Delete account", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/delete-account");
  await expect(page.getByRole("textbox")).toBeVisible();
  await capture("delete-account");

  await app.setSwitches({ isOnline: false });
  const isEnglish = await page.getByText("DELETE to confirm").isVisible();
  await page.getByRole("textbox").fill(isEnglish ? "DELETE" : "EXCLUIR");
  await pressButton(page, /Excluir minha|Delete my/);
  await capture("delete-account-offline");
});
