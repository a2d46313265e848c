import { setUpTestBackend } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";
import { requestApp } from "@/test/support/http-server";

import { createWebApp } from "../../create-web-app";

const backend = setUpTestBackend();

test("the page names the product and links to it in the app", async () => {
  const { id } = await addProduct(backend.services, {
    canonicalName: "Café Serra Alta 500 g",
  });

  const response = await requestApp(
    createWebApp(backend.services),
    `/product/${id}`,
  );

  const html = await response.text();
  expect(html).toContain("<h1>Café Serra Alta 500 g</h1>");
  expect(html).toContain(`href="notinha://product/${id}"`);
});

test("a malformed product id is not found", async () => {
  const response = await requestApp(
    createWebApp(backend.services),
    "/product/a%2Fb",
  );

  expect(response.status).toBe(404);
});
