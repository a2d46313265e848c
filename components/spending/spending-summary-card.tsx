import { sumCategories } from "@notinha/domain/spending/monthly-spending";
import { upperFirst } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSpending } from "@/hooks/spending/use-spending";
import { useFormat } from "@/hooks/ui/use-format";

import { RowGroup } from "../ui/card";
import { IconTile } from "../ui/icon-tile";
import { Price } from "../ui/price";
import { Row } from "../ui/row";

/** The newest month's total, which opens Spending. */
export function SpendingSummaryCard(): ReactNode {
  const { t } = useTranslation("spending");
  const router = useRouter();
  const { formatDate } = useFormat();
  const newest = useSpending().data?.months[0];
  return (
    <RowGroup>
      <Row
        hasChevron
        title={t("title")}
        subtitle={
          newest
            ? upperFirst(formatDate(newest.month, "monthYear"))
            : t("summaryEmpty")
        }
        leading={<IconTile icon="chart-box" accent="green" />}
        trailing={
          newest && (
            <Price size="sm" cents={sumCategories(newest.categoryCents)} />
          )
        }
        onPress={() => router.push("/purchases?tab=spending")}
      />
    </RowGroup>
  );
}
