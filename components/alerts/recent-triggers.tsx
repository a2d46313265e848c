import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNotifications } from "@/hooks/notifications/use-notifications";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { RowGroup } from "../ui/card";
import { IconTile } from "../ui/icon-tile";
import { Price } from "../ui/price";
import { Row } from "../ui/row";
import { Section } from "../ui/section";

const MAX_TRIGGER_COUNT = 5;

export function RecentTriggers(): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatTimestamp } = useFormat();
  const router = useRouter();
  const triggers = (useNotifications().data ?? [])
    .filter((notification) => notification.type === "priceDrop")
    .slice(0, MAX_TRIGGER_COUNT);
  if (triggers.length === 0) return null;
  return (
    <Section title={t("recentTriggers")}>
      <RowGroup>
        {triggers.map((trigger) => (
          <Row
            key={trigger.id}
            leading={<IconTile icon="trending-down" accent="green" />}
            title={trigger.productName}
            subtitle={joinDetails(
              trigger.storeName,
              formatTimestamp(trigger.sentAt),
            )}
            trailing={
              <Price cents={trigger.unitPriceCents} unit={trigger.unit} />
            }
            onPress={() => router.push(`/product/${trigger.targetId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
