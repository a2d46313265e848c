import type { LocalDate } from "@notinha/domain/primitives";
import { sumBy } from "es-toolkit";

export type SampleStore = {
  name: string;
  /** A CNPJ without punctuation. */
  taxId: string;
  /** As printed, such as `Rua das Flores, 120, Centro, Campinas - SP`. */
  address: string;
};

export type SampleItem = {
  /** A GTIN or a store-internal code. */
  code: string;
  description: string;
  qty: number;
  /** As printed, such as `UN` or `KG`. */
  unit: string;
  unitPriceCents: number;
  discountCents?: number;
  /** Printed, followed by a cancellation row, and left out of the total. */
  isCancelled?: boolean;
};

export type SampleReceipt = {
  store: SampleStore;
  date: LocalDate;
  /** `HH:mm:ss`. */
  time: string;
  /** Null prints neither a key nor a QR code. */
  accessKey: string | null;
  items: SampleItem[];
  /** A discount on the subtotal, in addition to those of the items. */
  discountCents?: number;
  /** The buyer's CPF as printed. */
  consumerTaxId?: string;
};

export function getLineTotalCents(item: SampleItem): number {
  return Math.round(item.qty * item.unitPriceCents);
}

export function getPurchasedItems(receipt: SampleReceipt): SampleItem[] {
  return receipt.items.filter((item) => !item.isCancelled);
}

/** Returns the amount payable. */
export function getTotalCents(receipt: SampleReceipt): number {
  const itemTotalCents = sumBy(
    getPurchasedItems(receipt),
    (item) => getLineTotalCents(item) - (item.discountCents ?? 0),
  );
  return itemTotalCents - (receipt.discountCents ?? 0);
}
