import { ANY_USER, createEmptyInput, type OperationRows } from "./row";

export const PRIVACY_ROWS = {
  exportSection: [
    ANY_USER,
    () => ({ section: "priceObservations", cursor: null }),
  ],
  exportReceipts: [ANY_USER, () => ({ cursor: null })],
  deleteAccount: [ANY_USER, createEmptyInput],
} satisfies OperationRows;
