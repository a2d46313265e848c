import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";

import { useFormat } from "@/hooks/ui/use-format";
import type { ColorName } from "@/libs/theme/palette";

import { Price } from "../ui/price";
import { Text } from "../ui/text";

export function getChangeColor(rate: number): ColorName {
  return rate > 0 ? "warning" : "primary";
}

/** A price that the user paid, above its change since the purchase before. */
export function PaidPrice({
  cents,
  unit,
  rate,
}: {
  cents: number;
  unit: SaleUnit;
  rate: number | undefined;
}): ReactNode {
  const { formatChangeRate } = useFormat();
  return (
    <>
      <Price size="sm" cents={cents} unit={unit} />
      {rate !== undefined && (
        <Text variant="captionStrong" color={getChangeColor(rate)}>
          {formatChangeRate(rate)}
        </Text>
      )}
    </>
  );
}
