import type { Comparison } from "./compare-profiles";
import type { Evidence } from "./evidence-weights";

type SizeEvidence = Pick<
  Evidence,
  | "equalSize"
  | "productOnlySize"
  | "differentSize"
  | "differentVolume"
  | "differentUnit"
  | "nearSize"
  | "sizeGap"
>;

/** Manufacturers shrink a pack by about a tenth at a time, and descriptions keep the old size. */
const MAX_NEAR_SIZE_GAP = 0.15;

/** Returns the absolute log ratio of two different sizes, capped at 1, or 0 when the sizes do not differ. */
function computeSizeGap({ line, product, sizeRelation }: Comparison): number {
  if (sizeRelation !== "different" || !line.size || !product.size) return 0;
  const ratio = line.size.item.amount / product.size.item.amount;
  return Math.min(1, Math.abs(Math.log(ratio)));
}

/** Volumes have their own feature, because drinks come in many sizes that rarely change. */
export function measureSizes(comparison: Comparison): SizeEvidence {
  const { line, product, sizeRelation } = comparison;
  const [lineUnit, productUnit] = [
    line.size?.item.unit,
    product.size?.item.unit,
  ];
  const isDifferent = sizeRelation === "different";
  const sizeGap = computeSizeGap(comparison);
  return {
    equalSize: Number(sizeRelation === "equal"),
    productOnlySize: Number(sizeRelation === "productOnly"),
    differentSize: Number(isDifferent),
    differentVolume: Number(
      isDifferent && lineUnit === "ml" && productUnit === "ml",
    ),
    differentUnit: Number(
      line.size !== null && product.size !== null && lineUnit !== productUnit,
    ),
    nearSize: Number(isDifferent && sizeGap < MAX_NEAR_SIZE_GAP),
    sizeGap,
  };
}
