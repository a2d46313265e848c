import type { listsEn } from "./en";

export const listsPt: typeof listsEn = { errors: {} };
