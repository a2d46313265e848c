import { expect, test } from "../support/browser/fixtures";

test("dev panel: a new account starts from a scenario", async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("button", { name: "New account" }).click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();

  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("button", { name: /^Moderation: a reported/ }).click();

  await expect(page.getByText(/Geleia de Amora/).first()).toBeVisible();
});
