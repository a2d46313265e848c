import type { Alert } from "@notinha/domain/alerts/alert";
import type { AreaPrice } from "@notinha/domain/prices/price";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAlertToggle } from "@/hooks/alerts/use-alerts";

import { AlertPrices } from "./alert-prices";
import { IconTile } from "../ui/icon-tile";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Switch } from "../ui/switch";

type AlertRowProps = {
  alert: Alert;
  /** Null when the area has no current price, and undefined while it is unknown. */
  bestPrice: AreaPrice | null | undefined;
  onPress: () => void;
};

export function AlertRow({
  alert,
  bestPrice,
  onPress,
}: AlertRowProps): ReactNode {
  const { t } = useTranslation("alerts");
  const { isEnabled, setEnabled } = useAlertToggle(alert);
  const { target, condition } = alert;

  function getSubtitle(): string | null {
    if (!isEnabled) return t("paused");
    if (target.type === "list") return t("anyItemDrop");
    if (bestPrice) return formatStoreLabel(bestPrice.store);
    return bestPrice === null ? t("noPrice") : null;
  }

  return (
    <>
      <Row
        leading={
          target.type === "product" ? (
            <ProductIcon name={target.name} category={target.category} />
          ) : (
            <IconTile icon="format-list-checks" accent="green" />
          )
        }
        title={target.name}
        subtitle={getSubtitle()}
        trailingControl={
          <Switch
            label={t("toggle", { name: target.name })}
            value={isEnabled}
            onValueChange={setEnabled}
          />
        }
        onPress={onPress}
      />
      {target.type === "product" && (
        <AlertPrices
          condition={condition}
          bestPrice={bestPrice ?? null}
          unit={target.unit}
        />
      )}
    </>
  );
}
