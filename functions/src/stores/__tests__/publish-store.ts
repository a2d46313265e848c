import type { StoreChoice, StoreSummary } from "@notinha/domain/stores/store";

import { TEST_CITY } from "@/test/support/backend";

import type { FunctionServices } from "../../core/services";
import { prepareStore } from "../prepare-store";

export const TAX_ID = "11222333000181";
export const OTHER_TAX_ID = "12ABC34501DE35";

export const NEW_STORE = {
  type: "new",
  name: "Mercado Bom Dia",
  address: "Rua das Flores, 100 - Centro",
  cityId: TEST_CITY.id,
  pin: null,
} as const;

/** Runs the store step of a publication. */
export function publishStore(
  services: FunctionServices,
  choice: StoreChoice,
  {
    userId = "ana",
    taxId = null,
  }: { userId?: string; taxId?: string | null } = {},
): Promise<StoreSummary> {
  return services.firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareStore(services, transaction, {
      choice,
      taxId,
      userId,
      receiptId: `receipt-of-${userId}`,
    });
    write();
    return result;
  });
}
