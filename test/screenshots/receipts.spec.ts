import type { Page } from "@playwright/test";
import { kebabCase } from "es-toolkit";

import { RECEIPT_SAMPLES } from "@/dev/samples/receipt-samples";

import type { AppDriver } from "../support/browser/app-driver";
import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { pickFromGallery } from "../support/browser/receipt-steps";
import { createUser, runScenario } from "../support/control";

function waitForText(page: Page, text: RegExp): Promise<void> {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function selectSample(app: AppDriver, photo: string): Promise<void> {
  const sample = RECEIPT_SAMPLES.find((preset) => preset.photo === photo);
  if (!sample) throw new Error(`No sample has the photo ${photo}`);
  await app.setReceiptSample(sample);
}

const SHUTTER = /^(Tirar foto|Take photo)$/;
const ADD_PHOTO = /^(Adicionar foto|Add a photo)$/;
const CLOSE = /^(Fechar|Close)$/;

test("scan", async ({ app, page, capture }) => {
  await app.signIn(await createUser(), "/scan");
  await waitForText(page, /^(Continuar|Continue)$/);
  await capture("scan-permission");

  await pressButton(page, /^(Continuar|Continue)$/);
  await waitForText(page, /QR code/);
  await capture("scan");

  await pickFromGallery(page, [Buffer.from("not an image")]);
  await waitForText(page, /JPEG/);
  await capture("scan-refused");

  await selectSample(app, "blurry");
  await pressButton(page, SHUTTER);
  await waitForText(page, /tremida|blurry/);
  await capture("scan-blurry");
  await pressButton(page, /Tentar outra|Try another/);

  await selectSample(app, "sections");
  await pressButton(page, /Nota longa|Long receipt/);
  await pressButton(page, SHUTTER);
  await waitForText(page, /(Enviar|Send) 1/);
  await pressButton(page, SHUTTER);
  await waitForText(page, /(Enviar|Send) 2/);
  await capture("scan-long-receipt");

  await app.setSwitches({ isOnline: false });
  await pressButton(page, /(Enviar|Send) 2/);
  await waitForText(page, /Aguardando conexão|Waiting for connection/);
  await capture("receipts-offline");

  await app.setSwitches({ cameraPermission: "denied" });
  await app.open("/scan");
  await waitForText(page, /configurações|Settings/);
  await capture("scan-denied");
});

test("add a photo", async ({ app, page, capture }) => {
  const user = await createUser();
  const { failedIds } = await runScenario("receiptStates", user);
  const { path } = await runScenario("incompleteReceipt", user);
  await app.signIn(user, `/receipt/${failedIds.itemsMissing}`);
  await waitForText(page, ADD_PHOTO);
  await capture("receipt-items-missing");

  await app.navigate(path);
  await waitForText(page, /Faltou um pedaço|Part of the receipt/);
  await capture("review-missing-section");

  await pressButton(page, ADD_PHOTO);
  await pressButton(page, /^(Continuar|Continue)$/);
  await waitForText(page, /parte que falta|missing part/);
  await capture("add-photo");

  await pickFromGallery(page, [Buffer.from("one"), Buffer.from("two")]);
  await waitForText(page, /JPEG/);
  await capture("scan-photos-left-out");
});

test("my receipts", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, "/receipts");
  await waitForText(page, /Nada pendente|Nothing pending/);
  await capture("receipts-empty");

  const { failedIds, processingId } = await runScenario("receiptStates", user);
  await waitForText(page, /Pronta para revisar|Ready to review/);
  await capture("receipts-pending");

  for (const [name, id] of Object.entries({
    ...failedIds,
    processing: processingId,
  })) {
    await app.navigate(`/receipt/${id}`);
    await waitForText(page, /^(Descartar|Discard)$/);
    await capture(`receipt-${kebabCase(name)}`);
  }

  await app.navigate("/receipt/removed");
  await waitForText(page, /não existe mais|is gone/);
  await capture("receipt-not-found");
});

test("review", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("readyReceipt", user)).path);
  await waitForText(page, /Está certo|It's right/);
  await capture("review");

  await pressButton(page, /Ver foto|View photo/);
  await expect(
    page.getByRole("img", { name: /Foto da nota|Receipt photo/ }),
  ).toBeVisible();
  await capture("review-photo");
  await pressButton(page, /Aproximar|Zoom in/);
  await capture("review-photo-zoomed");
  await pressButton(page, CLOSE);

  await pressButton(page, /^(Corrigir|Correct it)$/);
  await waitForText(page, /Total do item|Item total/);
  await capture("review-line");
  await pressButton(page, CLOSE);

  await pressButton(page, /Está certo|It's right/);
  await page.getByRole("switch", { name: /Arroz/ }).click();
  await capture("review-confirmed");

  await pressButton(
    page,
    /Marcar no mapa|Place on the map|Ajustar local|Adjust location/,
  );
  await waitForText(page, /Onde fica|Where is/);
  await capture("review-pin");

  await pressButton(page, /Aproxime|Zoom in to/);
  await expect(page.getByText(/Aproxime|Zoom in to/)).toBeHidden();
  await capture("review-pin-zoomed");
});

for (const fontScale of [1, 2])
  test(`review sheets at font scale ${fontScale}`, async ({
    app,
    page,
    capture,
  }) => {
    const user = await createUser();
    const { path } = await runScenario("readyReceipt", user);
    const receiptId = path.split("/").at(-1);
    await app.signIn(user, "/credits");
    await app.setSwitches({ fontScale });
    await app.open(path);
    await waitForText(page, /Está certo|It's right/);
    await page.getByText(/É um destes|one of these/).scrollIntoViewIfNeeded();
    await capture(`review-question-${fontScale}x`);

    await pressButton(page, /^(Outro|Another)$/);
    await waitForText(page, /Na nota|On the receipt/);
    await capture(`review-line-candidates-${fontScale}x`);
    await pressButton(page, CLOSE);

    await app.navigate(`/receipt-line?receiptId=${receiptId}&lineId=added`);
    await pressButton(page, /^(Salvar|Save)$/);
    await capture(`review-line-invalid-${fontScale}x`);

    await app.open(`/receipt-store?receiptId=${receiptId}`);
    await expect(page.getByRole("radio").first()).toBeVisible();
    await capture(`review-store-current-${fontScale}x`);

    await page.getByPlaceholder(/mercado ou rua|name or street/).fill("zzz");
    await expect(page.getByRole("radio")).toHaveCount(0);
    await capture(`review-store-empty-${fontScale}x`);

    await app.setSwitches({ isOnline: false });
    await page.getByPlaceholder(/mercado ou rua|name or street/).fill("feira");
    await waitForText(page, /sem internet|offline/);
    await capture(`review-store-offline-${fontScale}x`);
  });

test("incomplete review", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("incompleteReceipt", user)).path);
  await waitForText(page, /Onde foi|Where did/);
  await capture("review-incomplete");

  await pressButton(page, /Escolher data|Choose date/);
  await waitForText(page, /^(Usar|Use) /);
  await capture("review-date");
  await pressButton(page, /^(Usar|Use) /);

  await pressButton(page, /Escolher mercado|Choose store/);
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture("review-store");

  await pressButton(page, /Adicionar mercado|Add a store/);
  await pressButton(page, /^(Salvar|Save)$/);
  await waitForText(page, /Digite o nome|Enter the store/);
  await capture("review-new-store");
});

test("published receipt", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("receiptSavings", user)).path);
  await pressButton(page, /^(Publicar|Publish) 7/);
  await waitForText(page, /custavam menos|were cheaper/);
  await capture("receipt-published");

  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await capture("receipt-published-items");
});

test("spending", async ({ app, page, capture }) => {
  const user = await createUser();
  await app.signIn(user, "/purchases?tab=spending");
  await waitForText(page, /para onde vai|where your money/);
  await capture("spending-empty");

  const regularUser = await createUser();
  await runScenario("spendingHistory", regularUser);
  await app.signIn(regularUser, "/purchases?tab=spending");
  await waitForText(page, /Por categoria|By category/);
  await capture("spending");

  await app.navigate("/receipts?tab=published");
  await waitForText(page, /Só você vê$|Only you see this$/);
  await capture("receipts-published");
});
