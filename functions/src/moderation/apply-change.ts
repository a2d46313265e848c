import type { ModerationChange } from "@notinha/domain/moderation/action";

import { syncProductAlerts } from "../alerts/sync-product-alerts";
import type { FunctionServices } from "../core/services";
import {
  mergeProductObservations,
  setObservationHidden,
} from "./update-observations";
import { markProductMerged, renameProduct } from "../products/update-product";
import { updateStore } from "../stores/update-store";
import { deleteNameReport, deleteQueuedName } from "./name-reports";

/** Applying a change twice has the effect of applying it once. */
export async function applyChange(
  services: FunctionServices,
  change: ModerationChange,
): Promise<void> {
  switch (change.type) {
    case "hidePrice":
    case "showPrice": {
      const hidden = change.type === "hidePrice";
      await setObservationHidden(services, change.observationId, hidden);
      return;
    }
    case "editStore": {
      const { before, after } = change;
      const { name, address, lat, lng } = after;
      const isMoved = lat !== before.lat || lng !== before.lng;
      await updateStore(services, change.storeId, {
        name: name === before.name ? null : name,
        address: address === before.address ? null : address,
        pin: isMoved ? { lat, lng } : null,
      });
      if (name !== before.name || address !== before.address)
        await deleteNameReport(services, {
          subjectType: "store",
          subjectId: change.storeId,
        });
      return;
    }
    case "renameProduct":
      await renameProduct(services, change.product.id, change.name);
      await syncProductAlerts(services, change.product.id);
      await deleteNameReport(services, {
        subjectType: "product",
        subjectId: change.product.id,
      });
      return;
    case "dismissName":
      await deleteQueuedName(services, change);
      return;
    case "mergeProducts": {
      const { source, target } = change;
      // The mark comes first, so that no new price is published for the source while the others move.
      await markProductMerged(services, source.id, target.id);
      await mergeProductObservations(services, source.id, target.id);
      await syncProductAlerts(services, source.id);
    }
  }
}
