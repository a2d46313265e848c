import { faker } from "@faker-js/faker/locale/pt_BR";
import { getStoreNameProposalCollection } from "@notinha/functions/stores/collections";

import { addProduct, addStore } from "@/test/support/catalog-factories";
import { addPrice } from "@/test/support/price-factories";

import { addReviewPrice } from "../seed/add-review-price";
import { SEED_CITY } from "../seed/city";
import type { Scenarios } from "./scenario";

const TYPICAL_PRICE_CENTS = 1000;

export const moderationScenarios = {
  reportedPrice: {
    title: "Moderation: a reported price, a typed name and a duplicate product",
    async run(services, user) {
      const { id: cityId, lat, lng } = user.homeCity ?? SEED_CITY;
      // Products are shared by all cities, so each run uses a brand of its own.
      const brand =
        faker.person.lastName() +
        faker.string.alpha({ length: 3, casing: "lower" });
      const store = await addStore(services, {
        name: `Mercearia ${brand}`,
        cityId,
        lat,
        lng,
      });
      const product = await addProduct(services, {
        canonicalName: `Geleia de Amora ${brand} 230 g`,
      });
      const duplicate = await addProduct(services, {
        canonicalName: `Geleia Amora ${brand} Vd 230 g`,
      });
      await addPrice(services, {
        product,
        store,
        unitPriceCents: TYPICAL_PRICE_CENTS,
        ageInDays: 2,
      });
      await addReviewPrice(
        services,
        {
          queue: "flagged",
          product: { id: product.id, typicalPriceCents: TYPICAL_PRICE_CENTS },
          store,
        },
        [user.id],
      );
      await getStoreNameProposalCollection(services.firestore)
        .doc(store.id)
        .set({
          id: store.id,
          storeId: store.id,
          userId: user.id,
          name: `Mercadinho do ${brand}`,
          address: null,
          createdAt: services.clock.getTime(),
        });
      return { path: `/product/${product.id}`, store, product, duplicate };
    },
  },
} satisfies Scenarios;
