import type { ErrorCode } from "@notinha/domain/errors";

import { accountsEn } from "../translations/accounts/en";
import { accountsPt } from "../translations/accounts/pt";
import { alertsEn } from "../translations/alerts/en";
import { alertsPt } from "../translations/alerts/pt";
import { commonEn } from "../translations/common/en";
import { commonPt } from "../translations/common/pt";
import { comparisonEn } from "../translations/comparison/en";
import { comparisonPt } from "../translations/comparison/pt";
import { listsEn } from "../translations/lists/en";
import { listsPt } from "../translations/lists/pt";
import { mapEn } from "../translations/map/en";
import { mapPt } from "../translations/map/pt";
import { notificationsEn } from "../translations/notifications/en";
import { notificationsPt } from "../translations/notifications/pt";
import { premiumEn } from "../translations/premium/en";
import { premiumPt } from "../translations/premium/pt";
import { pricesEn } from "../translations/prices/en";
import { pricesPt } from "../translations/prices/pt";
import { privacyEn } from "../translations/privacy/en";
import { privacyPt } from "../translations/privacy/pt";
import { purchasesEn } from "../translations/purchases/en";
import { purchasesPt } from "../translations/purchases/pt";
import { receiptsEn } from "../translations/receipts/en";
import { receiptsPt } from "../translations/receipts/pt";
import { scanEn } from "../translations/scan/en";
import { scanPt } from "../translations/scan/pt";
import { spendingEn } from "../translations/spending/en";
import { spendingPt } from "../translations/spending/pt";

const ENGLISH = {
  accounts: accountsEn,
  alerts: alertsEn,
  common: commonEn,
  comparison: comparisonEn,
  lists: listsEn,
  map: mapEn,
  notifications: notificationsEn,
  premium: premiumEn,
  prices: pricesEn,
  privacy: privacyEn,
  purchases: purchasesEn,
  receipts: receiptsEn,
  scan: scanEn,
  spending: spendingEn,
};
type Namespaces = typeof ENGLISH;

const PORTUGUESE: Namespaces = {
  accounts: accountsPt,
  alerts: alertsPt,
  common: commonPt,
  comparison: comparisonPt,
  lists: listsPt,
  map: mapPt,
  notifications: notificationsPt,
  premium: premiumPt,
  prices: pricesPt,
  privacy: privacyPt,
  purchases: purchasesPt,
  receipts: receiptsPt,
  scan: scanPt,
  spending: spendingPt,
};

/** The return type makes an error code without a translation a compile error. */
function mergeErrorMessages(namespaces: Namespaces): Record<ErrorCode, string> {
  return {
    ...namespaces.accounts.errors,
    ...namespaces.alerts.errors,
    ...namespaces.common.errors,
    ...namespaces.lists.errors,
    ...namespaces.map.errors,
    ...namespaces.premium.errors,
    ...namespaces.prices.errors,
    ...namespaces.receipts.errors,
    ...namespaces.scan.errors,
  };
}

export const RESOURCES = {
  en: { ...ENGLISH, errors: mergeErrorMessages(ENGLISH) },
  pt: { ...PORTUGUESE, errors: mergeErrorMessages(PORTUGUESE) },
};
