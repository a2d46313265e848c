import { idSchema } from "@notinha/domain/primitives";
import { Router } from "express";

import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import { renderOpenButton, renderStoreLinks } from "../web/app-link";
import { getPageLanguage, sendPage } from "../web/page";

const TEXTS = {
  pt: {
    pitch:
      "No Notinha, você vê onde este produto está mais barato perto de você.",
    install: "Ainda não tem o app? Instale e toque no link de novo.",
    notFoundTitle: "Produto não encontrado",
    notFound: "Confira se o link está completo.",
  },
  en: {
    pitch: "Notinha shows where this product is cheapest near you.",
    install: "Don't have the app yet? Install it and tap the link again.",
    notFoundTitle: "Product not found",
    notFound: "Check that the link is complete.",
  },
};

/** The page that a shared product's link opens on a device without the app. It shows no price. */
export function createProductRouter(services: FunctionServices): Router {
  return Router().get("/product/:productId", async (request, response) => {
    const language = getPageLanguage(request);
    const texts = TEXTS[language];
    const productId = idSchema.safeParse(request.params.productId).data;
    const product =
      productId && (await getProducts(services, [productId])).get(productId);

    if (!product)
      return sendPage(response.status(404), {
        language,
        title: texts.notFoundTitle,
        bodyHtml: `<p>${texts.notFound}</p>`,
      });
    sendPage(response, {
      language,
      title: product.canonicalName,
      bodyHtml: `<p>${texts.pitch}</p>
${renderOpenButton(language, `/product/${product.id}`)}
<p class="note">${texts.install}</p>
<p>${renderStoreLinks(services)}</p>`,
    });
  });
}
