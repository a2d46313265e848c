import { idSchema } from "@notinha/domain/primitives";
import { compact } from "es-toolkit";
import { Router } from "express";

import type { FunctionServices } from "./core/services";
import { getProducts } from "./products/get-products";
import { getStoreCollection } from "./stores/collections";
import { sendAppLinkPage } from "./web/app-link-page";
import { getPageLanguage } from "./web/page";

const TEXTS = {
  pt: {
    product:
      "No Notinha, você vê onde este produto está mais barato perto de você.",
    store:
      "No Notinha, você vê os últimos preços deste mercado, direto das notas de quem comprou lá.",
    receiptTitle: "Veja esta nota no app",
    receipt: "Notas são privadas: só quem enviou pode abrir, na própria conta.",
  },
  en: {
    product: "Notinha shows where this product is cheapest near you.",
    store:
      "Notinha shows this store's latest prices, straight from its shoppers' receipts.",
    receiptTitle: "See this receipt in the app",
    receipt:
      "Receipts are private: only the person who sent one can open it, in their own account.",
  },
};

/** The pages of product, store and receipt links. They show no prices, and an unknown id goes to the next handler. */
export function createLinkRouter(services: FunctionServices): Router {
  const { firestore, appIdentity } = services;
  const router = Router();

  router.param("id", (_request, _response, next, id) =>
    idSchema.safeParse(id).success ? next() : next("route"),
  );

  router.get("/product/:id", async (request, response, next) => {
    const { id } = request.params;
    const product = (await getProducts(services, [id])).get(id);
    if (!product) return next();
    const language = getPageLanguage(request);
    sendAppLinkPage(response, appIdentity, {
      language,
      title: product.canonicalName,
      paragraphs: [TEXTS[language].product],
      path: `/product/${product.id}`,
    });
  });

  router.get("/store/:id", async (request, response, next) => {
    const store = (
      await getStoreCollection(firestore).doc(request.params.id).get()
    ).data();
    if (!store?.isListed) return next();
    const language = getPageLanguage(request);
    sendAppLinkPage(response, appIdentity, {
      language,
      title: store.name,
      paragraphs: compact([store.address, TEXTS[language].store]),
      path: `/store/${store.id}`,
    });
  });

  // The receipt is not read, so the page does not even reveal whether it exists.
  router.get("/receipt/:id", (request, response) => {
    const language = getPageLanguage(request);
    sendAppLinkPage(response.set("X-Robots-Tag", "noindex"), appIdentity, {
      language,
      title: TEXTS[language].receiptTitle,
      paragraphs: [TEXTS[language].receipt],
      path: `/receipt/${request.params.id}`,
    });
  });

  return router;
}
