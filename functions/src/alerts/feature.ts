import type { alertOperations } from "@notinha/domain/alerts/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import { createUpgradeTask } from "../core/upgrade-documents";
import { getAlertCollection, getAlertCooldownCollection } from "./collections";
import { getAlertPrices, setProductAlert } from "./product-alerts";
import { deleteAlert, setAlertActive } from "./update-alert";

export const alertFeature: Feature<typeof alertOperations> = {
  handlers: {
    setProductAlert,
    setAlertActive,
    deleteAlert,
    getAlertPrices,
  },
  maintenanceTasks: [
    createExpiryTask(getAlertCooldownCollection),
    createUpgradeTask(getAlertCollection),
  ],
};
