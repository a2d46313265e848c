import { addProduct } from "@/test/support/catalog-factories";

import { publishPurchase } from "./add-receipts";
import { addPricedProduct } from "./nearby-prices";
import { createPastPurchase } from "./purchases";
import type { Scenarios } from "./scenario";

const NAME = "Café Solúvel Bom Pouso 200 g";
const BARCODE = "7899999000015";
const UNKNOWN_BARCODE = "7899999000022";

export const shelfPriceScenarios = {
  shelfPrice: {
    title: `Is this price good? Coffee with barcode ${BARCODE}, bought before`,
    async run(services, user) {
      const productId = await addPricedProduct(services, user, NAME, [
        { storeName: "Atacado Sul", unitPriceCents: 1749 },
        { storeName: "Super Ipê", unitPriceCents: 1989, ageInDays: 1 },
        { storeName: "Mercado Boa Vista", unitPriceCents: 2099, ageInDays: 2 },
        { storeName: "Empório Primavera", unitPriceCents: 2389 },
      ]);
      await addProduct(services, {
        id: productId,
        canonicalName: NAME,
        barcode: BARCODE,
      });
      const purchase = createPastPurchase(services, user, 0, 20, [
        {
          code: BARCODE,
          description: "CAFE SOLUVEL BOM POUSO 200G",
          qty: 1,
          unit: "UN",
          unitPriceCents: 1990,
        },
      ]);
      await publishPurchase(services, user, purchase, { isShared: false });
      return {
        path: "/shelf-price",
        productId,
        barcode: BARCODE,
        unknownBarcode: UNKNOWN_BARCODE,
      };
    },
  },
} satisfies Scenarios;
