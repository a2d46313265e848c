import { z } from "zod";

/** A decimal with a point or a comma, and either kind of minus sign. */
export const decimalCellSchema = z
  .string()
  .transform((text) => text.replace("−", "-").replace(",", "."))
  .pipe(
    z
      .string()
      .regex(/^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i, "Expected a decimal number"),
  )
  .transform(Number);

/** A count that may have thousands separators or an empty fraction. An empty cell, or a missing column, is null. */
export const countCellSchema = z
  .string()
  .regex(
    /^(\d+|\d{1,3}([., \u00a0]\d{3})+)?([.,]00?)?$/,
    "Expected a whole number",
  )
  .optional()
  .transform((text) =>
    text ? Number(text.replace(/[.,]00?$/, "").replace(/\D/g, "")) : null,
  );
