import { defineKeywords, foldText } from "./keywords";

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

type Row = { text: string; folded: string; hasAmount: boolean };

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
/** What a narrow column wraps of the SAT heading `(VL TR R$)* VL ITEM R$`. */
const WRAPPED_HEADING = /^(?:\W*VL ?(?:TR|ITEM)(?: R\$)?)+\W*$/;
const CONSUMER_LABELS = defineKeywords(
  "CONSUMIDOR",
  "CPF",
  "CNPJ/CPF",
  "CLIENTE",
  "DESTINATARIO",
);
const CONSUMER_WORDS = defineKeywords("CONSUMIDOR");
const NOTES = defineKeywords(
  "ECONOMIZOU",
  "TRIBUTOS",
  "TRIB APROX",
  "IMPOSTOS",
  "VALOR LIQUIDO",
  "VL LIQUIDO",
);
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
  "TOTAL COMPRA",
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
  "PAGAMENTO",
  "VALE ALIMENTACAO",
  "VALE REFEICAO",
);

/** Stricter than a keyword, because a false match would drop an item, and `CANELA` is close. */
const CANCELLATION =
  /\bCAN[CG]E[LI]A(?:[DO0]|[MNH]E)|\bCANC\b|\bES[TI][O0]RN[O0]/;
/** `Economia de 1,00` or `De 5,99 por 4,99`. */
const SAVINGS_NOTE = /\bECONOMIA\b|^\W*DE\b.*\d.*\bPOR\b(?!.*DESC)/;
/** A row about an item's taxes: `NCM: 10063021` or `IBS 0,01 CBS 0,09`. */
const TAX_NOTE =
  /^\W*(?:NC[MNH]|CF[O0]P|CEST|IBS|CBS|IC[MNH]S|[UV]A?L\w*\W+TRIB)\b/;
/** The law that requires the tax estimate, whose citation can wrap onto the row of the amount. */
const TAX_LAW = /\b12[.,]?741 ?\//;
const SHORT_DISCOUNT_LABEL = /^\W*DE?SC(?:T[O0])?\b/;
/** `2 UN X 4,99 DESCONTO 1,00 8,98` is the row of an item's amounts. */
const INLINE_DISCOUNT = /^\W*\d.*X ?\d+[.,]\d\d.*DESC/;
/** A discount that is printed like an item: `001 DESCONTO ARROZ`. */
const CODED_DISCOUNT = /^[\d\W]+DESC[O0]NT[O0]\b/;
const TRAILING_AMOUNT = /(R[$S])?\W*\d[\d\W]*.?$/;
/** `TOTAL` as `foldText` returns it, with one extra character at either end. */
const FOLDED_TOTAL_LABEL = /^.?I[OU]IAI.?$/;
/** 0 and 1 are left out, because letters and column separators are read as them. */
const NUMBER = /[2-9]\d|\d[2-9]/;
/** Its digits would fold into letters, so that the end of `/0001-01 INSC.` resembled `QTD ITENS`. */
const LONG_NUMBER = /\d[\d./-]{4,}/g;
const UNFOLDED_DIGIT = "2";

export function hasCancellationLabel(text: string): boolean {
  return CANCELLATION.test(text);
}

export function isCodedDiscount(text: string): boolean {
  return CODED_DISCOUNT.test(text);
}

function isHeading({ text, folded, hasAmount }: Row): boolean {
  if (hasAmount || NUMBER.test(text)) return false;
  return (
    SECTION_HEADINGS.isFoundIn(folded) ||
    WRAPPED_HEADING.test(text) ||
    COLUMN_HEADINGS.filter((heading) => heading.isFoundIn(folded)).length >= 2
  );
}

function isDiscount({ text, folded, hasAmount }: Row): boolean {
  if (INLINE_DISCOUNT.test(text)) return false;
  return (
    DISCOUNTS.isFoundIn(folded) ||
    (hasAmount && SHORT_DISCOUNT_LABEL.test(text))
  );
}

function isTotal({ text, folded }: Row): boolean {
  return (
    TOTALS.isPrefixOf(folded) ||
    /[UV]ALOR TOTAL|^ITENS\b.*TOTAL/.test(text) ||
    FOLDED_TOTAL_LABEL.test(foldText(text.replace(TRAILING_AMOUNT, "")))
  );
}

/** The first rule that matches decides. */
const RULES: [RowKind, (row: Row) => boolean][] = [
  ["cancellation", ({ text }) => hasCancellationLabel(text)],
  [
    "note",
    ({ text, folded }) =>
      NOTES.isFoundIn(folded) ||
      SAVINGS_NOTE.test(text) ||
      TAX_NOTE.test(text) ||
      TAX_LAW.test(text),
  ],
  [
    "itemCount",
    ({ text, folded }) =>
      ITEM_COUNTS.isFoundIn(folded) && !/[UV]ALOR/.test(text),
  ],
  [
    "payable",
    ({ text, folded }) =>
      PAYABLES.isFoundIn(folded) || /^\W*A PAGAR\b/.test(text),
  ],
  ["heading", isHeading],
  ["discount", isDiscount],
  [
    "surcharge",
    ({ text, folded }) =>
      SURCHARGES.isPrefixOf(folded) || /\bACRESCIMO/.test(text),
  ],
  ["subtotal", ({ folded }) => SUBTOTALS.isPrefixOf(folded)],
  ["total", isTotal],
  [
    "payment",
    ({ text, folded }) =>
      PAYMENTS.isPrefixOf(folded) || /^\W*(TEF|PIX)\b/.test(text),
  ],
  ["title", ({ folded, hasAmount }) => !hasAmount && TITLES.isFoundIn(folded)],
  [
    "consumer",
    ({ text, folded }) =>
      CONSUMER_LABELS.isPrefixOf(folded) ||
      CONSUMER_WORDS.isFoundIn(folded) ||
      /^\W*N[O0][MNH]E ?:/.test(text),
  ],
];

/** Classifies a row by its label. */
export function findRowKind(text: string, hasAmount: boolean): RowKind {
  const folded = foldText(text.replace(LONG_NUMBER, UNFOLDED_DIGIT));
  const row = { text, folded, hasAmount };
  return RULES.find(([, isMatch]) => isMatch(row))?.[0] ?? "other";
}
