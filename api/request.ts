import {
  AppError,
  type ErrorCode,
  errorCodeSchema,
} from "@notinha/domain/errors";
import { onlineManager } from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import { FirebaseError } from "firebase/app";
import { signOut } from "firebase/auth";
import { z } from "zod";

import type { FirebaseClient } from "@/services/core/types";

export const REQUEST_TIMEOUT_MS = milliseconds({ seconds: 15 });

const FIREBASE_ERROR_CODES: Record<string, ErrorCode> = {
  "auth/network-request-failed": "offline",
  "auth/too-many-requests": "rateLimited",
  "auth/invalid-user-token": "unauthenticated",
  "auth/user-disabled": "unauthenticated",
  "auth/user-token-expired": "unauthenticated",
  "functions/unauthenticated": "unauthenticated",
  "functions/deadline-exceeded": "timeout",
  "not-found": "notFound",
  "permission-denied": "forbidden",
  unauthenticated: "unauthenticated",
  unavailable: "offline",
};

const callableErrorSchema = z.object({
  details: z.object({ code: errorCodeSchema }),
});

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const serverCode = callableErrorSchema.safeParse(error).data?.details.code;
  const firebaseCode =
    error instanceof FirebaseError
      ? FIREBASE_ERROR_CODES[error.code]
      : undefined;
  return new AppError(serverCode ?? firebaseCode ?? "internal", String(error), {
    cause: error,
  });
}

/** Runs `sendRequest` with `REQUEST_TIMEOUT_MS`. Every failure is an `AppError`, and a refused token ends the session. */
export async function runRequest<Result>(
  { auth }: FirebaseClient,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline())
    throw new AppError("offline", "The device has no connection");
  const requestUser = auth.currentUser;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new AppError("timeout", `No response in ${REQUEST_TIMEOUT_MS} ms`),
        ),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    const appError = convertToAppError(error);
    if (appError.code === "unauthenticated" && auth.currentUser === requestUser)
      await signOut(auth);
    throw appError;
  } finally {
    clearTimeout(timer);
  }
}

export async function getIdToken({ auth }: FirebaseClient): Promise<string> {
  if (!auth.currentUser)
    throw new AppError("unauthenticated", "No user is signed in");
  return auth.currentUser.getIdToken();
}
