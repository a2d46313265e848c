import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { requestApp } from "@/test/support/http-server";
import { addPublishedReceipt } from "@/test/support/receipt-factories";

import { createWebApp } from "../../create-web-app";

const backend = setUpTestBackend();

function requestPage(path: string): Promise<Response> {
  return requestApp(createWebApp(backend.services), path);
}

async function fetchHtml(path: string): Promise<string> {
  return (await requestPage(path)).text();
}

test("a product's page names it and links to it in the app", async () => {
  const { id } = await addProduct(backend.services, {
    canonicalName: "Café Serra Alta 500 g",
  });

  const html = await fetchHtml(`/product/${id}`);

  expect(html).toContain("<h1>Café Serra Alta 500 g</h1>");
  expect(html).toContain(`href="notinha://product/${id}"`);
});

test("a store's page names it and links to it in the app", async () => {
  const { id } = await addStore(backend.services, { name: "Boa Vista" });

  const html = await fetchHtml(`/store/${id}`);

  expect(html).toContain("<h1>Boa Vista</h1>");
  expect(html).toContain(`href="notinha://store/${id}"`);
});

test("markup in a store's address is shown as text", async () => {
  const { id } = await addStore(backend.services, { address: "<b>Rua A</b>" });

  expect(await fetchHtml(`/store/${id}`)).toContain("&lt;b&gt;Rua A");
});

test("a receipt's page links to it in the app", async () => {
  expect(await fetchHtml("/receipt/receipt-1")).toContain(
    'href="notinha://receipt/receipt-1"',
  );
});

test("a receipt's page is the same as that of a receipt that does not exist", async () => {
  const receiptId = await addPublishedReceipt(backend, await backend.addUser());

  const html = await fetchHtml(`/receipt/${receiptId}`);

  expect(html.replace(receiptId, "unknown")).toBe(
    await fetchHtml("/receipt/unknown"),
  );
});

test("a deployment for iOS only links to the App Store alone", async () => {
  backend.services.appIdentity = {
    ...backend.services.appIdentity,
    appStoreUrl: "https://apps.example/notinha",
    androidCertificateFingerprints: [],
  };

  expect(await fetchHtml("/receipt/receipt-1")).toContain(
    '<p><a href="https://apps.example/notinha">App Store</a></p>',
  );
});

test.each(["/product/a%2Fb", "/store/a%2Fb", "/store/unknown", "/unknown"])(
  "%s gets the not-found page",
  async (path) => {
    const response = await requestPage(path);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain("Página não encontrada");
  },
);
