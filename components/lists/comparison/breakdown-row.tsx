import type {
  BreakdownLine,
  ComparisonItem,
} from "@notinha/domain/lists/comparison";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SubjectRow } from "@/components/lists/subject-row";
import { Price } from "@/components/ui/price";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";

/** `line` is null for an item that the stores have no current price for. */
export type BreakdownEntry = {
  item: ComparisonItem;
  line: BreakdownLine | null;
};

export function BreakdownRow({
  item: { subject, qty },
  line,
}: BreakdownEntry): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { formatAge, formatQuantity, formatUnitPrice } = useFormat();
  const isNarrow = useIsLayoutNarrow();
  if (!line) return <SubjectRow subject={subject} titleColor="secondaryText" />;

  const quantity = formatQuantity(qty, subject.unit);
  const unitPrice = formatUnitPrice(line.unitPriceCents, subject.unit);
  return (
    <Row
      leading={!isNarrow && <ProductIcon category={subject.category} />}
      title={line.productName}
      subtitle={joinDetails(
        `${quantity} × ${unitPrice}`,
        formatAge(line.observedAt),
      )}
      trailing={<Price cents={line.totalCents} size="sm" />}
      onPress={() => router.push(`/product/${line.productId}`)}
    >
      {subject.type === "anyBrand" && (
        <Text variant="captionStrong" color="primary">
          {t("breakdown.cheapestBrand")}
        </Text>
      )}
    </Row>
  );
}
