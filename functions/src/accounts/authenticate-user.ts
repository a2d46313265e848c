import { AppError } from "@notinha/domain/errors";
import type { CallableRequest } from "firebase-functions/https";

import type { FunctionServices } from "../core/services";

export async function handleAuthenticationRequest(
  _services: FunctionServices,
  _request: CallableRequest<unknown>,
): Promise<unknown> {
  throw new AppError("invalidInput", "No sign-in method is configured");
}
