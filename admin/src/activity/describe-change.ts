import type { ModerationChange } from "@notinha/domain/moderation/action";
import { formatPin } from "@notinha/domain/moderation/pin";

import { formatPrice } from "../messages/format";
import { MESSAGES } from "../messages/messages";

function describeDifference(before: string, after: string): string[] {
  return before === after ? [] : [`${before} → ${after}`];
}

/** Returns the subject of the change, then a line for each detail. */
export function describeChange(change: ModerationChange): string[] {
  switch (change.type) {
    case "hidePrice":
    case "showPrice":
      return [
        change.productName,
        `${formatPrice(change.unitPriceCents)} · ${change.storeName}`,
      ];
    case "editStore": {
      const { before, after } = change;
      return [
        after.name,
        ...describeDifference(before.name, after.name),
        ...describeDifference(before.address, after.address),
        ...describeDifference(formatPin(before), formatPin(after)),
      ];
    }
    case "dismissName": {
      const { dismissals, removed } = MESSAGES.names;
      return [change.publicName ?? removed, dismissals[change.queue]];
    }
    case "renameProduct":
      return [change.name, `${change.product.name} → ${change.name}`];
    case "mergeProducts":
      return [
        change.target.name,
        `${change.source.name} → ${change.target.name}`,
      ];
  }
}
