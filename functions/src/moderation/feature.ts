import type { moderationOperations } from "@notinha/domain/moderation/operations";

import type { Feature } from "../core/feature";
import { createResumeTask } from "../core/jobs";
import { getMergeJobCollection } from "./collections";
import { listModerationActions } from "./list-actions";
import {
  countQueuedNames,
  dismissName,
  listQueuedNames,
} from "./name-handlers";
import { reportName } from "./name-reports";
import { createPageRouter } from "./page-router";
import {
  countQueuedPrices,
  findPrices,
  getPriceContext,
  listQueuedPrices,
  setPriceHidden,
} from "./price-handlers";
import { findProducts, mergeProducts, renameProduct } from "./product-handlers";
import { reportPrice } from "./report-price";
import {
  editStore,
  findCities,
  findStores,
  listNeighboringStores,
} from "./store-handlers";

export const moderationFeature: Feature<typeof moderationOperations> = {
  handlers: {
    reportPrice,
    countQueuedPrices,
    listQueuedPrices,
    findPrices,
    getPriceContext,
    setPriceHidden,
    reportName,
    countQueuedNames,
    listQueuedNames,
    dismissName,
    findCities,
    findStores,
    listNeighboringStores,
    editStore,
    findProducts,
    renameProduct,
    mergeProducts,
    listModerationActions,
  },
  maintenanceTasks: [createResumeTask(getMergeJobCollection)],
  createWebRouter: createPageRouter,
};
