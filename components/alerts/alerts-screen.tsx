import type { Alert } from "@notinha/domain/alerts/alert";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAlertPrices, useAlerts } from "@/hooks/alerts/use-alerts";
import { usePremium } from "@/hooks/premium/use-premium";
import { useArea } from "@/hooks/accounts/use-user";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { AlertMenu, useConfirmAlertDeletion } from "./alert-menu";
import { AlertRow } from "./alert-row";
import { RecentTriggers } from "./recent-triggers";
import { PushPermissionBanner } from "../notifications/push-permission-banner";
import { Banner } from "../ui/banner";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import { Footnote } from "../ui/section";
import { SwipeToRemove } from "../ui/swipe-to-remove";

/** Shows what blocks the delivery of alerts: a lapsed Premium or a missing push permission. */
function DeliveryBanner(): ReactNode {
  const { t } = useTranslation("alerts");
  const router = useRouter();
  const { isPremium, entitlements } = usePremium();
  if (isPremium || entitlements.data === undefined)
    return <PushPermissionBanner />;
  return (
    <Banner
      icon="pause-circle-outline"
      title={t("lapsed.title")}
      message={t("lapsed.message")}
      action={{
        label: t("lapsed.action"),
        onPress: () => router.push("/paywall"),
      }}
    />
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatNumber } = useFormat();
  const openTab = useOpenTab();
  const { radiusKm } = useArea();
  const alerts = useAlerts();
  const prices = useAlertPrices();
  const confirmDeletion = useConfirmAlertDeletion();
  const [menu, setMenu] = useState<{ alert: Alert; isVisible: boolean } | null>(
    null,
  );

  const hasAlerts = Boolean(alerts.data?.length);
  const [productAlerts, listAlerts] = partition(
    alerts.data ?? [],
    ({ target }) => target.type === "product",
  );
  const remote = {
    data: alerts.data,
    // The list is usable without prices, so `prices.error` is reported only beside loaded alerts.
    error: alerts.error ?? (hasAlerts ? prices.error : null),
    dataUpdatedAt: prices.dataUpdatedAt,
    refetch() {
      alerts.refetch();
      return prices.refetch();
    },
  };

  return (
    <>
      <ListScreen
        title={t("title")}
        remote={remote}
        listHeader={hasAlerts && <DeliveryBanner />}
        sections={[
          { key: "products", items: productAlerts },
          { key: "lists", title: t("lists"), items: listAlerts },
        ]}
        getKey={({ id }) => id}
        renderItem={(alert) => (
          <SwipeToRemove onRemove={() => confirmDeletion(alert)}>
            <AlertRow
              key={alert.id}
              alert={alert}
              bestPrice={prices.data?.prices[alert.target.id]}
              onPress={() => setMenu({ alert, isVisible: true })}
            />
          </SwipeToRemove>
        )}
        empty={
          <EmptyState
            illustration="alert"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("empty.action"),
              icon: "magnify",
              onPress: () => openTab("/search"),
            }}
          />
        }
        listFooter={
          <>
            {hasAlerts && (
              <Footnote>
                {t("footnote", { radius: formatNumber(radiusKm) })}
              </Footnote>
            )}
            <RecentTriggers />
          </>
        }
      />
      {menu && (
        <AlertMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}
