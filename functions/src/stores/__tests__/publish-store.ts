import { randomUUID } from "node:crypto";

import type {
  PrintedStore,
  StoreChoice,
  StoreSummary,
} from "@notinha/domain/stores/store";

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

export const PRINTED_STORE: PrintedStore = {
  name: NEW_STORE.name,
  address: NEW_STORE.address,
  cityId: TEST_CITY.id,
  cepPrefix: null,
};

type ReceiptOptions = {
  userId?: string;
  taxId?: string | null;
  /** Overrides of `PRINTED_STORE`, or null for a receipt without a header. */
  printed?: Partial<PrintedStore> | null;
};

/** Runs the store step of a new receipt's publication. */
export function commitStore(
  services: FunctionServices,
  choice: StoreChoice,
  { userId = "ana", taxId = null, printed = {} }: ReceiptOptions = {},
): Promise<Awaited<ReturnType<typeof prepareStore>>["result"]> {
  const receiptId = randomUUID();
  return services.firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareStore(services, transaction, {
      choice,
      taxId,
      printedStore: printed && { ...PRINTED_STORE, ...printed },
      userId,
      receiptId,
    });
    write();
    return result;
  });
}

/** Returns the store as its publisher sees it. */
export async function publishStore(
  ...parameters: Parameters<typeof commitStore>
): Promise<StoreSummary> {
  return (await commitStore(...parameters)).store;
}
