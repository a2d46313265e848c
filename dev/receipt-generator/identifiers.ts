import { appendAccessKeyCheckDigit } from "@notinha/domain/fiscal/access-key";
import { appendCnpjCheckDigits } from "@notinha/domain/fiscal/cnpj";
import { appendGtinCheckDigit } from "@notinha/domain/fiscal/gtin";
import type { LocalDate } from "@notinha/domain/primitives";

const SAO_PAULO_STATE_CODE = "35";
const NFCE_MODEL = "65";
const SERIES = "001";
const ONLINE_ISSUE_TYPE = "1";
/** Coprime with 10, so that multiplying by it permutes the numbers of any fixed length. */
const SCRAMBLE_FACTOR = 738_219_467n;

function formatDigits(value: number | bigint, digitCount: number): string {
  return String(value).padStart(digitCount, "0").slice(-digitCount);
}

/** Maps distinct seeds below 10^digitCount to distinct, random-looking digits. */
function scrambleSeed(seed: number, digitCount: number): string {
  return formatDigits(BigInt(seed + 1) * SCRAMBLE_FACTOR, digitCount);
}

/** Branches of one chain share `seed` and differ in `branchNumber`. */
export function createCnpj(seed: number, branchNumber = 1): string {
  return appendCnpjCheckDigits(
    scrambleSeed(seed, 8) + formatDigits(branchNumber, 4),
  );
}

export function createGtin(seed: number): string {
  return appendGtinCheckDigit(`789${scrambleSeed(seed, 9)}`);
}

/** Receipts of one store and month need distinct values of `receiptNumber`. */
export function createAccessKey(
  taxId: string,
  date: LocalDate,
  receiptNumber: number,
  stateId: string = SAO_PAULO_STATE_CODE,
): string {
  return appendAccessKeyCheckDigit(
    [
      stateId,
      date.slice(2, 4) + date.slice(5, 7),
      taxId,
      NFCE_MODEL,
      SERIES,
      formatDigits(receiptNumber, 9),
      ONLINE_ISSUE_TYPE,
      scrambleSeed(receiptNumber, 8),
    ].join(""),
  );
}
