import type { privacyOperations } from "@notinha/domain/privacy/operations";

import type { Feature } from "../core/feature";
import { createResumeTask } from "../core/jobs";
import { getAccountDeletionCollection } from "./collections";
import { deleteAccount } from "./delete-account";
import { createDeletionRouter } from "./deletion-page";
import { exportReceipts, exportSection } from "./export-data";

export const privacyFeature: Feature<typeof privacyOperations> = {
  handlers: { exportSection, exportReceipts, deleteAccount },
  maintenanceTasks: [createResumeTask(getAccountDeletionCollection)],
  createWebRouter: createDeletionRouter,
};
