import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import { once } from "es-toolkit";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";

import { handleAuthenticationRequest } from "./accounts/authenticate-user";
import { createCallableHandler } from "./core/callable";
import type { GetServices } from "./core/services";
import { createWebApp } from "./create-web-app";
import { runOperation } from "./dispatch-operation";
import { processIndexingJob } from "./prices/indexing-jobs";
import { runMaintenanceTasks } from "./run-maintenance";

const region = FUNCTIONS_REGION;

export function createFunctions(
  createServices: GetServices,
): Record<string, unknown> {
  const getServices = once(createServices);
  const getWebApp = once(() => createWebApp(getServices()));

  return {
    dispatchOperation: onCall(
      { region, memory: "1GiB" },
      createCallableHandler(({ auth, data }) => {
        const identity = auth
          ? { id: auth.uid, isModerator: auth.token.moderator === true }
          : null;
        return runOperation(getServices(), identity, data);
      }),
    ),
    authenticateUser: onCall(
      { region },
      createCallableHandler((request) =>
        handleAuthenticationRequest(getServices(), request),
      ),
    ),
    indexReceiptPrices: onDocumentCreated(
      {
        region,
        document: "indexingJobs/{jobId}",
        memory: "512MiB",
        timeoutSeconds: 300,
      },
      ({ params }) => processIndexingJob(getServices(), params.jobId),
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
