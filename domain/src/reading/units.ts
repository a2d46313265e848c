import type { SaleUnit } from "../products/product";

/** Includes common misreadings. */
const WEIGHT_UNIT = /K[GQ96]|KILO|QUILO/.source;
const VOLUME_UNIT = /LTS?|LITRO|L/.source;
export const COUNT_UNIT =
  /[UV][NMH](?:ID|D|I)?|P[CT][TE]?|PAC|CXA?|FDO?|BD?J|BD|BANDEJ|GFA?|DZ|FRA?|TP|SC|SH|VD|EV|CJ|LT?A|EMB|PO|RL|TB|KT|MC|GL|BL|CT/
    .source;

/** The source of a pattern that matches a unit of sale. */
export const UNIT = `(?:${WEIGHT_UNIT}|${COUNT_UNIT}|${VOLUME_UNIT})`;

const WEIGHT_UNIT_PATTERN = new RegExp(`^(?:${WEIGHT_UNIT})$`);
const VOLUME_UNIT_PATTERN = new RegExp(`^(?:${VOLUME_UNIT})$`);

export function isWeightUnit(printedUnit: string | null): boolean {
  return WEIGHT_UNIT_PATTERN.test(printedUnit ?? "");
}

/** `LT` is a can unless the quantity is fractional, and some systems print weights with `UN`. */
export function getSaleUnit(printedUnit: string | null, qty: number): SaleUnit {
  if (isWeightUnit(printedUnit)) return "kg";
  if (Number.isInteger(qty)) return "un";
  return VOLUME_UNIT_PATTERN.test(printedUnit ?? "") ? "l" : "kg";
}
