import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 30;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

/** Takes a Brazilian mobile number with or without +55, a trunk 0, a carrier code or punctuation, and gives E.164. */
export const phoneNumberSchema = z
  .string()
  .max(30)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, "BR");
    if (phoneNumber?.country === "BR" && phoneNumber.isValid())
      return String(phoneNumber.number);
    context.addIssue({
      code: "custom",
      message: "Not a Brazilian mobile number",
    });
    return z.NEVER;
  });

export const codeRecipientSchema = z.discriminatedUnion("channel", [
  z.object({ channel: z.literal("email"), address: emailSchema }),
  z.object({ channel: z.literal("phone"), address: phoneNumberSchema }),
]);
export type CodeRecipient = z.infer<typeof codeRecipientSchema>;

/** "+5541999990000" gives "(41) 99999-0000". */
export function formatPhoneNumber(phoneNumber: string): string {
  return (
    parsePhoneNumberFromString(phoneNumber, "BR")?.formatNational() ??
    phoneNumber
  );
}

/** Returns the digits typed so far, or the code inside a pasted message. */
export function extractCode(text: string): string {
  const wholeCode = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
  return wholeCode ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
