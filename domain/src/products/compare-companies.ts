import { getCompanyPrefix } from "./company-prefix";
import type { Term } from "./match-profile";
import type { TermStatistics } from "./term-statistics";

/** How a name that a line has and a product lacks is spread over manufacturers. Both shares are from 0 to 1. */
export type CompanyUsage = {
  term: Term;
  /** The share of the name's products that are from this product's manufacturer. */
  ownShare: number;
  /** The largest share of any manufacturer. */
  maxShare: number;
};

/**
 * Looks up the manufacturers of the products with each of `names`. A manufacturer's barcodes share a prefix, so the catalogue
 * shows that a product belongs to a brand even when its name omits it. Empty for a product without a barcode.
 */
export function listCompanyUsages(
  names: Term[],
  barcode: string | null,
  { getCompanyShares }: TermStatistics,
): CompanyUsage[] {
  const prefix = getCompanyPrefix(barcode);
  if (prefix === null) return [];
  return names.map((term) => {
    const shares = getCompanyShares(term.text);
    return {
      term,
      ownShare: shares.get(prefix) ?? 0,
      maxShare: Math.max(0, ...shares.values()),
    };
  });
}
