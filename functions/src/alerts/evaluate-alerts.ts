import { getUserArea } from "@notinha/domain/accounts/user-area";
import { type Alert, isConditionMet } from "@notinha/domain/alerts/alert";
import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { listCellIds } from "@notinha/domain/geography/cells";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import type { LocalDate } from "@notinha/domain/primitives";
import type { StoreSummary } from "@notinha/domain/stores/store";

import { getUserCollection } from "../accounts/collections";
import type { FunctionServices } from "../core/services";
import { hasPremium } from "../premium/premium-status";
import { getAlertCollection } from "./collections";
import { fireAlert } from "./fire-alert";

/** A visible observation that became the latest price of a product at a store. */
export type PriceChange = {
  observationId: string;
  productId: string;
  store: StoreSummary;
  unitPriceCents: number;
  observedAt: LocalDate;
  /** The store's latest visible price before this one. */
  previousPrice: { unitPriceCents: number; observedAt: LocalDate } | null;
};

/** Notifies the users whose alerts `change` meets. Replayed and concurrent calls notify once. */
export async function evaluateAlerts(
  services: FunctionServices,
  change: PriceChange,
): Promise<void> {
  const alerts = await getAlertCollection(services.firestore)
    .where("productIds", "array-contains", change.productId)
    .where("active", "==", true)
    .where("cellId", "in", listCellIds(change.store, MAX_RADIUS_KM))
    .limit(500)
    .get();
  for (const snapshot of alerts.docs) {
    const alert: Alert = snapshot.data();
    const user = (
      await getUserCollection(services.firestore).doc(alert.userId).get()
    ).data();
    const area = user && getUserArea(user);
    if (!area || getDistanceMeters(area, change.store) > area.radiusKm * 1000)
      continue;
    if (
      !isConditionMet(
        alert.condition,
        change.unitPriceCents,
        change.previousPrice?.unitPriceCents ?? null,
      )
    )
      continue;
    if (await hasPremium(services, alert.userId))
      await fireAlert(services, alert, change, alert.targetName);
  }
}
