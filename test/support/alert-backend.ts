import type { AlertCondition } from "@notinha/domain/alerts/alert";

import { buildThreshold, listNotifiedPrices } from "./alert-factories";
import { TEST_CITY } from "./backend";
import { grantPremium } from "./premium-factories";
import { type PriceBackend, setUpPriceBackend } from "./price-backend";

export const EIGHT_KM_NORTH = {
  lat: TEST_CITY.lat + 0.072,
  lng: TEST_CITY.lng,
};

type AlertBackend = PriceBackend & {
  /** Sets the alert of `user` on `product`, by default for prices below 400 cents. */
  setAlert: (condition?: AlertCondition) => Promise<void>;
  listNotifiedPrices: () => Promise<number[]>;
};

/** `setUpPriceBackend`, with a Premium user. */
export function setUpAlertBackend(): AlertBackend {
  const backend = setUpPriceBackend() as AlertBackend;
  beforeEach(() => grantPremium(backend.services, backend.user.id));
  backend.setAlert = async (condition = buildThreshold(400)) => {
    await backend.callOperation(backend.user, "setProductAlert", {
      productId: backend.product.id,
      condition,
    });
  };
  backend.listNotifiedPrices = () =>
    listNotifiedPrices(backend.services, backend.user.id);
  return backend;
}
