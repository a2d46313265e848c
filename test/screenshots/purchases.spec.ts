import { pressButton } from "../support/browser/buttons";
import { test } from "../support/browser/fixtures";
import { createIsolatedUser, runScenario } from "../support/control";

test("My purchases", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  await app.signIn(user, "/purchases");
  await page.getByText(/Lembre quanto|Remember what/).waitFor();
  await capture("purchases-empty");

  await runScenario("regularPurchases", user);
  await page.getByText(/A sua cesta|Your basket/).waitFor();
  await capture("purchases");
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 560);
  await capture("purchases-due");

  await page.getByRole("searchbox").fill("arroz");
  await page
    .getByText(/Tudo o que|Everything you/)
    .waitFor({ state: "hidden" });
  await pressButton(page, /^Arroz/);
  await page.getByText(/Última compra|Last bought/).waitFor();
  await capture("purchase");

  await app.open("/purchases?tab=stores");
  await page.getByText(/12 m/).waitFor();
  await capture("purchases-stores");

  await app.open("/me");
  await page.getByText(/Minhas compras|My purchases/).waitFor();
  await capture("me-with-purchases");
});

test("what changed after Publish", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("secondReceipt", user)).path);
  await pressButton(page, /^Publi/);
  await page.getByText(/Mudou desde|Changed since/).waitFor();
  await capture("receipt-price-changes");
});
