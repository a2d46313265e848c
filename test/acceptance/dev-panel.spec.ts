import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";

test("dev panel: a new account starts from a scenario", async ({
  app,
  page,
}) => {
  await app.open();
  await pressButton(page, "Dev panel");
  await pressButton(page, "New account");
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();

  await pressButton(page, "Dev panel");
  await pressButton(page, /^Moderation: a reported/);

  await expect(page.getByText(/Geleia de Amora/).first()).toBeVisible();
});
