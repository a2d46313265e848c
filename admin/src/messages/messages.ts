import { getErrorCode } from "@notinha/domain/errors";

import { ENGLISH_MESSAGES, type Messages } from "./en";
import { PORTUGUESE_MESSAGES } from "./pt";

export const LANGUAGE = navigator.language.startsWith("pt") ? "pt" : "en";

export const MESSAGES: Messages =
  LANGUAGE === "pt" ? PORTUGUESE_MESSAGES : ENGLISH_MESSAGES;

export function getErrorMessage(error: unknown): string {
  const messagesByCode: Partial<Record<string, string>> = MESSAGES.errors;
  return messagesByCode[getErrorCode(error)] ?? MESSAGES.errors.internal;
}
