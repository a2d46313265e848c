import { createPurchaseHistory } from "@notinha/domain/purchases/purchase-history";
import { purchaseMonthSchema } from "@notinha/domain/purchases/purchase-month";
import { atom } from "jotai";
import { z } from "zod";

import { createPersistedAtom } from "../storage/persisted-atom";

/** Null until the first sync on this phone. */
export const purchaseMonthsAtom = createPersistedAtom(
  "purchases",
  z.array(purchaseMonthSchema).nullable(),
  null,
);

export const purchaseHistoryAtom = atom((get) =>
  createPurchaseHistory(get(purchaseMonthsAtom) ?? []),
);
