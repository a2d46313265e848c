import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

test("the language chosen in Me survives a restart", async ({ app, page }) => {
  await app.signIn(await createUser(), "/me");
  await pressButton(page, /Language/);
  await page.getByRole("radio", { name: "Português" }).click();

  await app.open("/me");

  await expect(getButton(page, "Minhas notas")).toBeVisible();
});

test("a new radius shows in Me", async ({ app, page }) => {
  await app.signIn(await createUser(), "/me");
  await pressButton(page, /Radius/);

  await page.getByRole("slider").fill("12");
  await pressButton(page, "Save");

  await expect(getButton(page, "Radius 12 km")).toBeVisible();
});
