import { defineKeywords, foldText } from "./keywords";
import { countDigits } from "./lookalikes";
import { cleanNumbers, isAmount, listNumberTokens } from "./number-tokens";
import { getRowText, type RecognizedText, type TextRow } from "./text-row";
import { UNIT } from "./units";

export type RowKind =
  | "title"
  | "heading"
  | "consumer"
  | "discount"
  | "surcharge"
  | "cancellation"
  | "itemCount"
  | "subtotal"
  | "total"
  | "payable"
  | "payment"
  | "note"
  | "other";

export type ClassifiedRow = TextRow & {
  text: string;
  kind: RowKind;
  /** Begins with an item number and a code, or with a long code. */
  startsWithCode: boolean;
  hasDescription: boolean;
  hasAmount: boolean;
  /** Has a quantity times a price, or two amounts. */
  hasUnitPrice: boolean;
};

const TITLES = defineKeywords(
  "DOCUMENTO AUXILIAR",
  "CUPOM FISCAL",
  "NOTA FISCAL",
  "CONSUMIDOR ELETRONICA",
  "DANFE",
  "NFCE",
);
const SECTION_HEADINGS = defineKeywords("DETALHE DA VENDA", "DETALHE VENDA");
const COLUMN_HEADINGS = [
  ["COD"],
  ["DESC", "PRODUTO"],
  ["QTD", "QUANT"],
  ["UNIT", "VL UN", "PRECO"],
  ["TOTAL", "VL TOT", "VL ITEM", "VALOR", "PESO"],
].map((phrases) => defineKeywords(...phrases));
const CONSUMER_LABELS = defineKeywords(
  "CONSUMIDOR",
  "CPF",
  "CNPJ/CPF",
  "CLIENTE",
  "DESTINATARIO",
  "NOME",
);
const CONSUMER_WORDS = defineKeywords("CONSUMIDOR");
const NOTES = defineKeywords(
  "ECONOMIZOU",
  "ECONOMIA",
  "TRIBUTOS",
  "TRIB APROX",
  "IMPOSTOS",
  "VALOR LIQUIDO",
  "VL LIQUIDO",
);
const CANCELLATIONS = defineKeywords("CANCELAMENTO", "CANCELADO", "ESTORNO");
const DISCOUNTS = defineKeywords("DESCONTO");
const SURCHARGES = defineKeywords(
  "ACRESCIMO",
  "OUTRAS DESPESAS",
  "TAXA DE ENTREGA",
  "TAXA DE SERVICO",
  "FRETE",
);
const ITEM_COUNTS = defineKeywords(
  "TOTAL DE ITENS",
  "TOTAL ITENS",
  "QTD ITENS",
  "QTDE ITENS",
  "QTD DE ITENS",
  "ITENS COMPRADOS",
);
const PAYABLES = defineKeywords(
  "VALOR A PAGAR",
  "TOTAL A PAGAR",
  "TOTAL LIQUIDO",
);
const SUBTOTALS = defineKeywords(
  "SUBTOTAL",
  "TOTAL BRUTO",
  "VALOR DOS PRODUTOS",
  "TOTAL DOS PRODUTOS",
);
const TOTALS = defineKeywords(
  "VALOR TOTAL",
  "VLR TOTAL",
  "TOTAL R$",
  "TOTAL GERAL",
  "TOTAL DA",
);
const PAYMENTS = defineKeywords(
  "FORMA DE PAGAMENTO",
  "FORMA PAGAMENTO",
  "VALOR PAGO",
  "CARTAO",
  "CART DEB",
  "CART CRED",
  "DINHEIRO",
  "CREDITO",
  "DEBITO",
);

const FOLDED_TOTAL_LABEL = /^.?I[OU]IAI.?$/;
const NUMBERED_CODE_START = /^\W*[0-3]\d\d +\d{2,}(?: |$)/;
const CODE_START =
  /^\W{0,3}(?:[\dOUGIL]{1,4}\W{1,4}(?=[A-Z]{0,4}-?\d)[\dA-Z(-]{2,}(?: |$)|(?=\w*\d{3})\w{4,}(?<=\d|\w{12})(?: |$)|\d{8})/;
const QUANTITY_START = new RegExp(
  `^\\W*\\d{1,3}(?:[.,]\\d+)? *(?:${UNIT}[ .]*)?(?:X|\\d+[.,]\\d)`,
);
const UNIT_WORD = new RegExp(`^${UNIT}X?$`);

function hasDescription(text: string): boolean {
  const words = text.match(/[A-Z][A-Z0]+[A-Z0]/g) ?? [];
  return words.some(
    (word) => countDigits(word) < word.length - 1 && !UNIT_WORD.test(word),
  );
}

export function mentionsCancellation(text: string): boolean {
  return CANCELLATIONS.isFoundIn(foldText(text));
}

/** Returns `text` without the amount that ends it. */
function removeAmount(text: string): string {
  return text.replace(/(R[$S])?\W*\d[\d\W]*.?$/, "");
}

function isHeading(folded: string): boolean {
  return (
    SECTION_HEADINGS.isFoundIn(folded) ||
    COLUMN_HEADINGS.filter((heading) => heading.isFoundIn(folded)).length >= 2
  );
}

function findKind(
  text: string,
  hasAmount: boolean,
  startsWithCode: boolean,
): RowKind {
  const folded = foldText(text);
  if (startsWithCode) return "other";
  if (mentionsCancellation(text)) return "cancellation";
  if (NOTES.isFoundIn(folded) || /^\W*DE\b.*\d.*\bPOR\b/.test(text))
    return "note";
  if (ITEM_COUNTS.isFoundIn(folded))
    return hasAmount && TOTALS.isFoundIn(folded) && /[UV]ALOR/.test(text)
      ? "total"
      : "itemCount";
  if (PAYABLES.isFoundIn(folded)) return "payable";
  if (!hasAmount && !/[2-9]\d|\d[2-9]/.test(text) && isHeading(folded))
    return "heading";
  if (DISCOUNTS.isFoundIn(folded) || (hasAmount && /^\W*DESC\b/.test(text)))
    return "discount";
  if (SURCHARGES.isPrefixOf(folded) || /\bACRESCIMO/.test(text))
    return "surcharge";
  if (SUBTOTALS.isPrefixOf(folded)) return "subtotal";
  if (
    TOTALS.isPrefixOf(folded) ||
    FOLDED_TOTAL_LABEL.test(foldText(removeAmount(text)))
  )
    return "total";
  if (PAYMENTS.isPrefixOf(folded) || /^\W*(TEF|PIX)\b/.test(text))
    return "payment";
  if (!hasAmount && TITLES.isFoundIn(folded)) return "title";
  if (CONSUMER_LABELS.isPrefixOf(folded) || CONSUMER_WORDS.isFoundIn(folded))
    return "consumer";
  return "other";
}

function describeText(
  attempt: RecognizedText,
): Omit<ClassifiedRow, "attempts"> {
  const cleanedText = cleanNumbers(attempt);
  const tokens = listNumberTokens(cleanedText);
  const amountCount = tokens.filter(isAmount).length;
  const hasProduct = tokens.some(
    (token) => token.isAfterTimesSign && token.decimalCount >= 2,
  );
  const hasAmount =
    hasProduct ||
    tokens.some(
      (token) => isAmount(token) && (token.isRowEnd || amountCount > 1),
    );
  const isDescribed = hasDescription(cleanedText.text);
  const startsWithCode =
    CODE_START.test(cleanedText.text) &&
    !QUANTITY_START.test(cleanedText.text) &&
    (isDescribed ||
      NUMBERED_CODE_START.test(cleanedText.text) ||
      (!hasAmount && countDigits(attempt.text) >= 8));
  return {
    text: attempt.text,
    kind: findKind(attempt.text, hasAmount, startsWithCode),
    startsWithCode,
    hasDescription: isDescribed,
    hasAmount,
    hasUnitPrice: hasProduct || amountCount > 1,
  };
}

/** A keyword or an amount counts when any attempt has it. */
export function classifyRow(row: TextRow): ClassifiedRow {
  const descriptions = row.attempts.map(describeText);
  return {
    attempts: row.attempts,
    text: getRowText(row),
    kind: descriptions.find(({ kind }) => kind !== "other")?.kind ?? "other",
    startsWithCode: descriptions.some(({ startsWithCode }) => startsWithCode),
    hasDescription: descriptions.every(
      (description) => description.hasDescription,
    ),
    hasAmount: descriptions.some(({ hasAmount }) => hasAmount),
    hasUnitPrice: descriptions.some(({ hasUnitPrice }) => hasUnitPrice),
  };
}
