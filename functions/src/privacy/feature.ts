import type { privacyOperations } from "@notinha/domain/privacy/operations";

import type { Feature } from "../core/feature";
import { deleteAccount, finishAccountDeletions } from "./delete-account";
import { createDeletionRouter } from "./deletion-page";
import { exportReceipts, exportSection } from "./export-data";

export const privacyFeature: Feature<typeof privacyOperations> = {
  handlers: { exportSection, exportReceipts, deleteAccount },
  maintenanceTasks: [finishAccountDeletions],
  createWebRouter: createDeletionRouter,
};
