import { authenticationContracts } from "@notinha/domain/accounts/authentication";
import {
  type CodeRecipient,
  codeRecipientSchema,
  extractCode,
} from "@notinha/domain/accounts/sign-in-code";
import { AppError, type ErrorCode } from "@notinha/domain/errors";
import type { Language } from "@notinha/domain/primitives";
import escapeHtml from "escape-html";
import { type Request, Router, urlencoded } from "express";
import { z } from "zod";

import { runAuthentication } from "../accounts/authenticate-user";
import { findAccount } from "../accounts/require-account";
import { redeemCode } from "../accounts/sign-in-codes";
import { getClientAddress } from "../core/client-address";
import type { FunctionServices } from "../core/services";
import { getPageLanguage, sendPage } from "../web/page";
import { startAccountDeletion } from "./delete-account";
import {
  DELETION_PAGE_TEXTS,
  type DeletionPageTexts,
} from "./deletion-page-texts";

const formFieldSchema = z.string().max(300).catch("");
const formSchema = z.object({
  address: formFieldSchema,
  requestToken: formFieldSchema,
  code: formFieldSchema,
});

const ERROR_TEXT_KEYS: Partial<
  Record<ErrorCode, keyof DeletionPageTexts["errors"]>
> = {
  codeIncorrect: "codeIncorrect",
  codeExpired: "codeExpired",
  codeAttemptsExceeded: "codeExpired",
  rateLimited: "rateLimited",
  codeDeliveryFailed: "codeDeliveryFailed",
  codeRecipientRefused: "codeDeliveryFailed",
};

function renderAddressForm(texts: DeletionPageTexts, address: string): string {
  return `<p>${texts.introduction}</p>
<ul><li>${texts.deleted}</li><li>${texts.kept}</li><li>${texts.subscription}</li></ul>
<form method="post">
<label>${texts.addressLabel}<input name="address" value="${escapeHtml(address)}" autocomplete="username" autocapitalize="none" required></label>
<button class="button">${texts.sendCode}</button>
</form>`;
}

function renderCodeForm(
  texts: DeletionPageTexts,
  address: string,
  requestToken: string,
): string {
  return `<form method="post">
<input type="hidden" name="address" value="${escapeHtml(address)}">
<input type="hidden" name="requestToken" value="${escapeHtml(requestToken)}">
<label>${texts.codeLabel} ${escapeHtml(address)}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
<button class="button">${texts.confirm}</button>
</form>`;
}

function parseRecipient(address: string): CodeRecipient {
  const recipient = codeRecipientSchema.safeParse({
    channel: address.includes("@") ? "email" : "phone",
    address,
  }).data;
  if (!recipient)
    throw new AppError(
      "invalidInput",
      "address is neither an e-mail address nor a mobile number",
    );
  return recipient;
}

async function deleteAccountByAddress(
  services: FunctionServices,
  { channel, address }: CodeRecipient,
): Promise<void> {
  const account = await findAccount(
    services.auth,
    channel === "email" ? { email: address } : { phoneNumber: address },
  );
  if (account) await startAccountDeletion(services, account.uid);
}

/** Sends a code for the first form and redeems it for the second. Returns the next page's body. */
async function submitForm(
  services: FunctionServices,
  request: Request,
  language: Language,
): Promise<string> {
  const texts = DELETION_PAGE_TEXTS[language];
  const { address, requestToken, code } = formSchema.parse({ ...request.body });
  try {
    const recipient = parseRecipient(address);
    if (!requestToken) {
      const output = await runAuthentication(
        services,
        getClientAddress(request, services.loadBalancerAddresses),
        { name: "sendCode", input: { recipient, language } },
      );
      return renderCodeForm(
        texts,
        address,
        authenticationContracts.sendCode.output.parse(output).requestToken,
      );
    }
    await redeemCode(services, recipient.address, {
      code: extractCode(code),
      requestToken,
    });
    await deleteAccountByAddress(services, recipient);
    return `<p>${texts.done}</p><p class="note">${texts.subscription}</p>`;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const form =
      error.code === "codeIncorrect"
        ? renderCodeForm(texts, address, requestToken)
        : renderAddressForm(texts, address);
    return `<p role="alert"><strong>${texts.errors[ERROR_TEXT_KEYS[error.code] ?? "invalidAddress"]}</strong></p>${form}`;
  }
}

/** The page for people who no longer have the app, which Google Play requires. */
export function createDeletionRouter(services: FunctionServices): Router {
  const router = Router();
  router.get("/account-deletion", (request, response) => {
    const language = getPageLanguage(request);
    const texts = DELETION_PAGE_TEXTS[language];
    sendPage(response, {
      language,
      title: texts.title,
      bodyHtml: renderAddressForm(texts, ""),
    });
  });
  router.post("/account-deletion", urlencoded(), async (request, response) => {
    const language = getPageLanguage(request);
    const bodyHtml = await submitForm(services, request, language);
    sendPage(response, {
      language,
      title: DELETION_PAGE_TEXTS[language].title,
      bodyHtml,
    });
  });
  return router;
}
