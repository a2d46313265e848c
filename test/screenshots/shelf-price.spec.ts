import { scanBarcode } from "../support/browser/barcode-steps";
import { pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createIsolatedUser, runScenario } from "../support/control";

test("shelf price", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  const scenario = await runScenario("shelfPrice", user);
  const priceField = page.getByLabel(/Preço na prateleira|Shelf price/);
  await app.signIn(user, "/search");
  await app.setSwitches({ cameraPermission: "granted" });
  await pressLastButton(page, /^(Este preço está bom|Is this price good)/);
  await pressLastButton(page, /^(Fechar|Close)$/);
  await capture("shelf-price-empty");

  await pressLastButton(page, /Escanear código|Scan barcode/);
  await scanBarcode(page, scenario.barcode);
  await priceField.fill("18,90");
  await capture("shelf-price");

  await pressLastButton(page, /Escanear outro|Scan another/);
  await scanBarcode(page, scenario.unknownBarcode);
  await page.getByLabel(/O que é|What is it/).fill("cafe");
  await capture("shelf-price-unknown");

  await pressLastButton(page, /^Café Solúvel$/);
  await page.getByLabel(/^(Tamanho|Size)$/).fill("100");
  await priceField.fill("15");
  await capture("shelf-price-kind");

  const { productId } = await runScenario("twoCurrentPrices", user);
  await app.navigate(`/shelf-price?productId=${productId}`);
  await expect(page.getByText(/poucos preços|Too few/)).toBeVisible();
  await capture("shelf-price-too-few");
});

test("report a name", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  const { productId } = await runScenario("shelfPrice", user);
  await app.signIn(user, `/product/${productId}`);
  await expect(page.getByText(/Você pagou|You paid/)).toBeVisible();
  await capture("product-paid");

  await pressLastButton(page, /Denunciar este nome|Report this name/);
  await capture("report-name");

  await pressLastButton(page, /Enviar|Send/);
  await expect(
    page.getByText(/conferir este nome|check this name/),
  ).toBeVisible();
  await capture("report-name-sent");
});
