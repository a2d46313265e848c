import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import { once } from "es-toolkit";
import {
  onDocumentCreated,
  onDocumentUpdated,
} from "firebase-functions/firestore";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";

import { handleAuthenticationRequest } from "./accounts/authenticate-user";
import { syncAlertLocations } from "./alerts/alert-location";
import { syncProductAlerts } from "./alerts/sync-product-alerts";
import { createCallableHandler } from "./core/callable";
import { getIdentity } from "./core/identity";
import { JOB_TIMEOUT_SECONDS } from "./core/jobs";
import type { GetServices } from "./core/services";
import { createWebApp } from "./create-web-app";
import { runOperation } from "./dispatch-operation";
import { syncMemberName } from "./lists/sync-member-name";
import { processMergeJob } from "./moderation/run-action";
import { createMediaApp } from "./receipts/media/create-media-app";
import { processIndexingJob } from "./indexing/indexing-jobs";
import { moveProductFamily } from "./prices/sync-kind-cells";
import { processDeletionJob } from "./privacy/delete-account";
import { processReadingJob } from "./receipts/process-receipt";
import { runMaintenanceTasks } from "./run-maintenance";

const region = FUNCTIONS_REGION;

export function createFunctions(
  getServices: GetServices,
): Record<string, unknown> {
  const getMediaApp = once(() => createMediaApp(getServices()));
  const getWebApp = once(() => createWebApp(getServices()));

  return {
    dispatchOperation: onCall(
      { region, memory: "1GiB" },
      createCallableHandler(({ auth, data }) => {
        const identity = auth ? getIdentity(auth.token) : null;
        return runOperation(getServices(), identity, data);
      }),
    ),
    authenticateUser: onCall(
      { region },
      createCallableHandler((request) =>
        handleAuthenticationRequest(getServices(), request),
      ),
    ),
    // An instance decodes one photo at a time, which can take 700 MB.
    serveMedia: onRequest(
      { region, memory: "2GiB", concurrency: 3, cors: true },
      (request, response) => {
        getMediaApp()(request, response);
      },
    ),
    processReceipt: onDocumentCreated(
      {
        region,
        document: "readingJobs/{jobId}",
        memory: "2GiB",
        cpu: 2,
        concurrency: 1,
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      async ({ params }) => {
        // Imported here, so that no other function loads the OCR runtime.
        const { readReceipt } = await import("./reading/read-receipt");
        await processReadingJob(getServices(), params.jobId, readReceipt);
      },
    ),
    updateAlertLocations: onDocumentUpdated(
      { region, document: "users/{userId}", retry: true },
      ({ params }) => syncAlertLocations(getServices(), params.userId),
    ),
    updateMemberNames: onDocumentUpdated(
      { region, document: "users/{userId}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("displayName") !== data?.after.get("displayName"))
          await syncMemberName(getServices(), params.userId);
      },
    ),
    propagateProductChange: onDocumentUpdated(
      { region, document: "products/{productId}", memory: "1GiB", retry: true },
      async ({ data, params }) => {
        const kind = data?.before.get("kind") as string | null;
        if (kind !== data?.after.get("kind"))
          await moveProductFamily(getServices(), {
            id: params.productId,
            kind,
          });
        if (
          data?.before.get("canonicalName") !== data?.after.get("canonicalName")
        )
          await syncProductAlerts(getServices(), params.productId);
      },
    ),
    indexReceiptPrices: onDocumentCreated(
      {
        region,
        document: "indexingJobs/{jobId}",
        // An any-brand alert loads the catalogue.
        memory: "1GiB",
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      ({ params }) => processIndexingJob(getServices(), params.jobId),
    ),
    resumeMerge: onDocumentCreated(
      {
        region,
        document: "mergeJobs/{jobId}",
        memory: "1GiB",
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      ({ params }) => processMergeJob(getServices(), params.jobId),
    ),
    eraseAccount: onDocumentCreated(
      {
        region,
        document: "accountDeletions/{jobId}",
        memory: "512MiB",
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      ({ params }) => processDeletionJob(getServices(), params.jobId),
    ),
    runMaintenance: onSchedule(
      {
        region,
        schedule: "every 5 minutes",
        memory: "1GiB",
        timeoutSeconds: 300,
      },
      () => runMaintenanceTasks(getServices()),
    ),
    handleWebRequest: onRequest({ region }, (request, response) => {
      getWebApp()(request, response);
    }),
  };
}
