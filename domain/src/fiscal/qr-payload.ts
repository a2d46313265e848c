import {
  centsSchema,
  type LocalDate,
  localDateSchema,
  localTimeSchema,
} from "../primitives";
import { getAccessKeyMonth, isValidAccessKey } from "./access-key";

/** The fields of a receipt's QR code that identify no buyer. */
export type QrFields = {
  accessKey: string;
  purchaseDate: LocalDate | null;
  purchaseTime: string | null;
  totalCents: number | null;
};

const ACCESS_KEY_PATTERN = /\d{6}[0-9A-Z]{12}\d{26}/;
/** CF-e SAT: `key|yyyyMMddHHmmss|total|...`. */
const SAT_PATTERN =
  /^\|(\d{4})(\d{2})(\d{2})(\d{2})(\d{2})(\d{2})\|(\d+\.\d{2})\|/;
/** NFC-e issued offline: `key|version|environment|day|total|...`. */
const CONTINGENCY_PATTERN = /^\|[23]\|[12]\|(\d{2})\|(\d+\.\d{2})\|/;
/** NFC-e version 1: named query parameters. */
const VERSION_1_TOTAL_PATTERN = /&vNF=(\d+\.\d{2})/;

function parseCents(amount: string | undefined): number | null {
  return centsSchema.safeParse(Number(amount?.replace(".", ""))).data ?? null;
}

/** Returns null unless `payload` holds a valid access key. */
export function parseQrPayload(payload: string): QrFields | null {
  const text = payload.replace(/%7C/gi, "|");
  const accessKey = ACCESS_KEY_PATTERN.exec(text)?.[0];
  if (!accessKey || !isValidAccessKey(accessKey)) return null;
  const suffix = text.slice(text.indexOf(accessKey) + accessKey.length);

  const satMatch = SAT_PATTERN.exec(suffix);
  if (satMatch) {
    return {
      accessKey,
      purchaseDate:
        localDateSchema.safeParse(satMatch.slice(1, 4).join("-")).data ?? null,
      purchaseTime:
        localTimeSchema.safeParse(satMatch.slice(4, 7).join(":")).data ?? null,
      totalCents: parseCents(satMatch[7]),
    };
  }
  const [, day, total] = CONTINGENCY_PATTERN.exec(suffix) ?? [];
  return {
    accessKey,
    purchaseDate: day
      ? (localDateSchema.safeParse(`${getAccessKeyMonth(accessKey)}-${day}`)
          .data ?? null)
      : null,
    purchaseTime: null,
    totalCents: parseCents(total ?? VERSION_1_TOTAL_PATTERN.exec(suffix)?.[1]),
  };
}
