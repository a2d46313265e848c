import type {
  AuthenticationInput,
  AuthenticationOutput,
} from "@notinha/domain/accounts/authentication";
import { AppError } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";
import * as logger from "firebase-functions/logger";
import type { SMTPError } from "nodemailer/lib/smtp-connection";

import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import type { FunctionServices } from "../core/services";
import { createCodeMail, createCodeSms } from "./code-messages";
import { resolveEmailAccount, resolvePhoneAccount } from "./resolve-account";
import { revokeSessions } from "./revoke-sessions";
import { issueCode, redeemCode } from "./sign-in-codes";

/** With five attempts a code, these allow 100 guesses a day at one address, against a million codes. */
const RECIPIENT_LIMITS: RateLimit[] = [
  {
    name: "codeBurst",
    maxRequestCount: 5,
    windowMs: milliseconds({ minutes: 15 }),
  },
  {
    name: "codeDaily",
    maxRequestCount: 20,
    windowMs: milliseconds({ days: 1 }),
  },
];

/** Never looks the account up, so neither its response nor its duration tells whether one exists. */
export async function sendCode(
  services: FunctionServices,
  { recipient, language }: AuthenticationInput<"sendCode">,
): Promise<AuthenticationOutput<"sendCode">> {
  const { mailSender, smsSender } = services;
  const { channel, address } = recipient;
  if (channel === "phone" && !smsSender)
    throw new AppError(
      "invalidInput",
      "Phone sign-in requires SMS_GATEWAY_ADDRESS",
    );
  for (const limit of RECIPIENT_LIMITS)
    await consumeRateLimit(services, limit, address);

  const { code, requestToken } = await issueCode(services, address);
  try {
    if (channel === "phone")
      await smsSender?.sendSms(address, createCodeSms(code, language));
    else
      await mailSender.sendMail({
        to: address,
        ...createCodeMail(code, language),
      });
  } catch (cause) {
    // An SMTP error's message can quote the address, so only its code is logged.
    const {
      code: errorCode = null,
      command,
      responseCode = 0,
    } = cause as SMTPError;
    logger.error("Sign-in code delivery failed", { channel, errorCode });
    const isRecipientRefused = command === "RCPT TO" && responseCode >= 500;
    throw new AppError(
      isRecipientRefused ? "codeRecipientRefused" : "codeDeliveryFailed",
      `The ${channel} sender failed`,
      { cause },
    );
  }
  return { requestToken };
}

export async function verifyCode(
  services: FunctionServices,
  {
    recipient,
    requestToken,
    code,
    password,
  }: AuthenticationInput<"verifyCode">,
): Promise<AuthenticationOutput<"verifyCode">> {
  const { channel, address } = recipient;
  if (channel === "phone" && password !== null)
    throw new AppError("invalidInput", "password requires the email channel");
  await redeemCode(services, address, { code, requestToken });
  const userId =
    channel === "email"
      ? await resolveEmailAccount(services, address)
      : await resolvePhoneAccount(services, address);
  if (password !== null) {
    await services.auth.updateUser(userId, { password });
    await revokeSessions(services, userId);
  }
  return { customToken: await services.auth.createCustomToken(userId) };
}
