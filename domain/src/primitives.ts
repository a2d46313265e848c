import { z } from "zod";

export const MAX_PRICE_CENTS = 10_000_000;
export const MIN_QUANTITY = 0.001;
export const MAX_QUANTITY = 10_000;

/** Safe as a Firestore document id, a map key and a URL path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** A wall-clock time without a time zone, as `HH:mm` or `HH:mm:ss`. */
export const localTimeSchema = z.iso.time();

/** A calendar month, as `yyyy-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const centsSchema = z.int().nonnegative();
export const priceCentsSchema = z.int().positive().max(MAX_PRICE_CENTS);

export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

export const quantitySchema = z
  .number()
  .min(MIN_QUANTITY)
  .max(MAX_QUANTITY)
  .overwrite(roundQuantity);

/** Rounds half a centavo up. `qty` is scaled to an integer first, because 0.145 × 100 is 14.4999… in floating point. */
export function multiplyPrice(qty: number, unitPriceCents: number): number {
  return Math.round((Math.round(qty * 1000) * unitPriceCents) / 1000);
}

export const languageSchema = z.enum(["pt", "en"]);
export type Language = z.infer<typeof languageSchema>;
