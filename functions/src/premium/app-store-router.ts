import { getErrorCode } from "@notinha/domain/errors";
import { json, Router } from "express";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

import type { FunctionServices } from "../core/services";
import { saveSubscription } from "./save-subscription";

/** A notification holds three JWS values and is about 20 KB. */
const bodySchema = z.object({ signedPayload: z.string().max(64_000) });

/** Returns the response's status. Apple retries after a 500, but not after a 400. */
async function handleNotification(
  services: FunctionServices,
  body: unknown,
): Promise<number> {
  const signedPayload = bodySchema.safeParse(body).data?.signedPayload;
  if (!signedPayload || !services.appStore) return 400;
  try {
    const state = await services.appStore.verifyNotification(signedPayload);
    if (state) await saveSubscription(services, state, null);
    return 200;
  } catch (error) {
    if (getErrorCode(error) === "purchaseInvalid") return 400;
    logger.error("App Store notification failed", error);
    return 500;
  }
}

/** Receives App Store Server Notifications, version 2. */
export function createAppStoreRouter(services: FunctionServices): Router {
  return Router().post(
    "/app-store/notifications",
    json(),
    async (request, response) => {
      response.sendStatus(await handleNotification(services, request.body));
    },
  );
}
