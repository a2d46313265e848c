import type {
  BreakdownLine,
  ComparisonItem,
} from "@notinha/domain/lists/comparison";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { SubjectRow } from "@/components/lists/subject-row";
import { Price } from "@/components/ui/price";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { usePriceSource } from "@/hooks/lists/use-price-source";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";

/** `line` is null for an item that the stores have no price for. */
export type BreakdownEntry = {
  item: ComparisonItem;
  line: BreakdownLine | null;
};

export function BreakdownRow({
  item: { subject },
  line,
  isPublic,
}: BreakdownEntry & { isPublic: boolean }): ReactNode {
  const router = useRouter();
  const { formatPackSize, formatQuantity, formatUnitPrice } = useFormat();
  const describeSource = usePriceSource();
  const isNarrow = useIsLayoutNarrow();
  if (!line) return <SubjectRow subject={subject} titleColor="secondaryText" />;

  const { product, source } = line;
  const isCurrent = source === "current";
  const quantity = formatQuantity(line.quantity, product.unit);
  const amount =
    product.unit === "un"
      ? formatPackSize({ amount: line.quantity, unit: "un" })
      : quantity;
  const unitPrice = formatUnitPrice(line.unitPriceCents, product.unit);
  return (
    <Row
      leading={
        !isNarrow && (
          <ProductIcon
            name={product.canonicalName}
            category={product.category}
            imageUrl={product.imageUrl}
          />
        )
      }
      title={product.canonicalName}
      subtitle={joinDetails(
        isCurrent ? `${quantity} × ${unitPrice}` : amount,
        describeSource(line),
      )}
      trailing={
        <Price
          cents={line.totalCents}
          precision={isCurrent ? "exact" : "approximate"}
          size="sm"
          color={isCurrent ? "text" : "secondaryText"}
        />
      }
      onPress={
        isPublic ? () => router.push(`/product/${product.id}`) : undefined
      }
    />
  );
}
