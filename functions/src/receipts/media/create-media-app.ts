import { AppError, type ErrorCode } from "@notinha/domain/errors";
import { idSchema } from "@notinha/domain/primitives";
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
} from "express";
import { FirebaseAuthError } from "firebase-admin/auth";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

import { parseInput } from "../../core/callable";
import { getIdentity } from "../../core/identity";
import { requireSignedInUser } from "../../core/users";
import type { FunctionServices } from "../../core/services";
import { deleteUploadedImage, uploadImage } from "../uploads";
import { getImageFilePath, getImagePath } from "./image-paths";

const imageParametersSchema = z.object({
  userId: idSchema,
  receiptId: idSchema,
  imageId: idSchema,
});
const imageQuerySchema = z.object({
  size: z.enum(["full", "thumbnail"]).default("full"),
});

const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  notFound: 404,
  receiptStatusConflict: 409,
  imageFileTooLarge: 413,
  imageFormatUnsupported: 415,
  uploadLimitReached: 429,
};

async function authenticateRequest(
  { auth, firestore }: FunctionServices,
  request: Request,
): Promise<string> {
  const idToken = request.get("authorization")?.replace(/^Bearer /, "");
  if (!idToken)
    throw new AppError("unauthenticated", "The request has no ID token");
  try {
    const identity = getIdentity(await auth.verifyIdToken(idToken));
    return (await requireSignedInUser(firestore, identity)).id;
  } catch (cause) {
    const isRefusal =
      cause instanceof FirebaseAuthError &&
      cause.code !== "auth/internal-error";
    throw isRefusal
      ? new AppError("unauthenticated", "The ID token is not valid", { cause })
      : cause;
  }
}

async function authorizeImageRequest(
  services: FunctionServices,
  request: Request,
): Promise<z.infer<typeof imageParametersSchema>> {
  const callerId = await authenticateRequest(services, request);
  const parameters = parseInput(imageParametersSchema, request.params);
  if (parameters.userId !== callerId)
    throw new AppError("notFound", "The caller has no such image");
  return parameters;
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof AppError) {
    response
      .status(HTTP_STATUSES[error.code] ?? 400)
      .json({ code: error.code, message: error.message });
  } else {
    logger.error("The media request failed", error);
    response.status(500).json({ code: "internal" });
  }
};

/** The routes of `serveMedia`. Cloud Functions has already read the body into `request.body`. */
export function createMediaApp(services: FunctionServices): Express {
  const app = express().disable("x-powered-by");

  app.post("/:receiptId", async (request, response) => {
    const userId = await authenticateRequest(services, request);
    const receiptId = parseInput(idSchema, request.params.receiptId);
    const content = Buffer.isBuffer(request.body)
      ? request.body
      : Buffer.alloc(0);
    response.json({
      imagePath: await uploadImage(services, userId, receiptId, content),
    });
  });

  app.get("/:userId/:receiptId/:imageId", async (request, response) => {
    const { userId, receiptId, imageId } = await authorizeImageRequest(
      services,
      request,
    );
    const { size } = parseInput(imageQuerySchema, request.query);
    const content = await services.mediaStorage.read(
      getImageFilePath(getImagePath(userId, receiptId, imageId), size),
    );
    if (!content)
      throw new AppError("notFound", "The caller has no such image");
    response
      .set("Cache-Control", "private, no-store")
      .type("image/webp")
      .send(content);
  });

  app.delete("/:userId/:receiptId/:imageId", async (request, response) => {
    const { userId, receiptId, imageId } = await authorizeImageRequest(
      services,
      request,
    );
    await deleteUploadedImage(
      services,
      userId,
      receiptId,
      getImagePath(userId, receiptId, imageId),
    );
    response.json({});
  });

  return app.use(sendError);
}
