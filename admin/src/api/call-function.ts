import { AppError, type ErrorCode } from "@notinha/domain/errors";
import { signOut } from "firebase/auth";
import { FunctionsError, httpsCallable } from "firebase/functions";

import type { Backend } from "./backend";

const REQUEST_TIMEOUT_MS = 15_000;

function getFailureCode(error: unknown): ErrorCode {
  if (!navigator.onLine) return "offline";
  if (!(error instanceof FunctionsError)) return "internal";
  if (error.code === "functions/deadline-exceeded") return "timeout";
  if (error.code === "functions/unauthenticated") return "unauthenticated";
  return (
    (error.details as { code?: ErrorCode } | undefined)?.code ?? "internal"
  );
}

/** Every failure is an `AppError`, and a refused token ends the session. */
export async function callFunction<Output>(
  { auth, functions }: Backend,
  functionName: "authenticateUser" | "dispatchOperation",
  request: { name: string; input: unknown },
): Promise<Output> {
  const sendRequest = httpsCallable<unknown, Output>(functions, functionName, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  try {
    return (await sendRequest(request)).data;
  } catch (cause) {
    const code = getFailureCode(cause);
    if (code === "unauthenticated") await signOut(auth);
    throw new AppError(code, `${request.name} failed`, { cause });
  }
}
