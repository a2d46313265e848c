import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { publishPrices } from "../support/browser/receipt-steps";
import { createIsolatedUser, runScenario } from "../support/control";

test("feature: receipt savings show what was cheaper nearby, and the receipt counts in spending", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("receiptSavings", user);
  await app.signIn(user, path);

  await pressButton(page, "Publish 7 prices");

  await expect(
    page.getByText("5 items were cheaper within 5 km"),
  ).toBeVisible();
  await expect(page.getByLabel(/^R\$\s2\.50$/)).toBeVisible();
  await expect(
    getButton(page, /Arroz Branco.*Atacado Sul.*25\.40 instead of/),
  ).toBeVisible();
  await app.navigate("/purchases?tab=spending");
  await expect(
    page.getByRole("progressbar", { name: "Rice and beans" }),
  ).toBeVisible();
  await expect(getButton(page, /\d{4}: R\$\s75\.14/)).toBeVisible();
});

test("a review draft survives a restart, and a doubtful price is shared only once it is confirmed", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("readyReceipt", user);
  await app.signIn(user, path);
  await expect(getButton(page, "Publish 9 prices")).toBeVisible();

  await pressButton(page, "It's right");
  await expect(getButton(page, "Publish 10 prices")).toBeVisible();
  await app.open(path);

  await expect(getButton(page, "Publish 10 prices")).toBeVisible();
});

test("the owner corrects the store of a published receipt by adding the right one", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("readyReceipt", user)).path);
  await publishPrices(page, 9);

  await pressButton(page, "Change store");
  await pressButton(page, "Add a store");
  await page.getByLabel("Store name", { exact: true }).fill("Empório Tereré");
  await page.getByLabel("Address").fill("Avenida Marcelino Pires, 900, Centro");
  await pressButton(page, "Save");

  await expect(page.getByText(/^Saved for you/)).toBeVisible();
  await expect(page.getByText("Empório Tereré")).toBeVisible();
});

test("See on map centres on a store in another city when the app was launched at the receipt", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("readyReceipt", user);
  await app.signIn(user);
  await pressButton(page, new RegExp(`^City: ${user.homeCity.name}`));
  await page.getByRole("searchbox").last().fill("Curitiba");
  await page.getByText("Curitiba", { exact: true }).click();
  await expect(getButton(page, "City: Curitiba")).toBeVisible();
  await app.open(path);
  await pressButton(page, "Publish 9 prices");

  await pressButton(page, "See on map");

  await expect(
    page.getByTestId("map").getByRole("button", { name: /Mercado Boa Vista/ }),
  ).toBeInViewport();
});
