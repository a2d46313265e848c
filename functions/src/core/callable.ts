import { AppError } from "@notinha/domain/errors";
import { isWellFormedText } from "@notinha/domain/text";
import { type CallableRequest, HttpsError } from "firebase-functions/https";
import { z } from "zod";

function hasWellFormedText(value: unknown): boolean {
  if (typeof value === "string") return isWellFormedText(value);
  return Object.entries(value ?? {})
    .flat()
    .every(hasWellFormedText);
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success)
    throw new AppError("invalidInput", z.prettifyError(result.error));
  if (!hasWellFormedText(result.data))
    throw new AppError("invalidInput", "A string has a lone surrogate");
  return result.data;
}

/** A 400-line publication, the largest request, is about 120 KB. */
const MAX_REQUEST_BYTES = 512 * 1024;

/** Wraps a callable's handler: limits the request size, and sends an `AppError`'s code in `details`. */
export function createCallableHandler(
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): (request: CallableRequest<unknown>) => Promise<unknown> {
  return async (request) => {
    try {
      if (request.rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
        throw new AppError(
          "invalidInput",
          `The request exceeds ${MAX_REQUEST_BYTES} bytes`,
        );
      }
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const status =
        error.code === "unauthenticated"
          ? "unauthenticated"
          : "failed-precondition";
      throw new HttpsError(status, error.message, { code: error.code });
    }
  };
}
