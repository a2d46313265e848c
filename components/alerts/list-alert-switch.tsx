import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useListAlert } from "@/hooks/alerts/use-alerts";

import { PreferenceSwitchRow } from "../ui/preference-row";

/** A row for a `RowGroup`. */
export function ListAlertSwitch({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation("alerts");
  const { isEnabled, setEnabled } = useListAlert(listId);
  return (
    <PreferenceSwitchRow
      icon="bell-ring"
      accent="amber"
      title={t("listSwitch.title")}
      subtitle={t("listSwitch.subtitle")}
      value={isEnabled}
      onValueChange={setEnabled}
    />
  );
}
