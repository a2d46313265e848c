import { formatCnpj } from "@notinha/domain/fiscal/cnpj";
import { chunk, sumBy } from "es-toolkit";

import {
  centerText,
  formatAmount,
  justifyText,
  SEPARATOR_ROW,
  wrapText,
} from "./columns";
import { formatItemRows, ITEM_LAYOUTS, type LayoutName } from "./item-layouts";
import {
  getLineTotalCents,
  getPurchasedItems,
  getTotalCents,
  type SampleReceipt,
} from "./sample-receipt";

export type FormatOptions = {
  layout?: LayoutName;
  /** Omits the items, as a "DANFE resumido" does. */
  isSummary?: boolean;
};

export const LOOKUP_URL = "https://nfce.example/consulta";

function formatTimestamp({ date, time }: SampleReceipt): string {
  return `${date.split("-").reverse().join("/")} ${time}`;
}

function formatIssuerRows({ store }: SampleReceipt): string[] {
  return [store.name, `CNPJ: ${formatCnpj(store.taxId)}`, store.address]
    .flatMap(wrapText)
    .map(centerText);
}

function formatTotalRows(receipt: SampleReceipt): string[] {
  const items = getPurchasedItems(receipt);
  const grossCents = sumBy(items, getLineTotalCents);
  const totalCents = getTotalCents(receipt);
  return [
    justifyText("Qtde. total de itens", String(items.length)),
    justifyText("Valor total R$", formatAmount(grossCents)),
    ...(grossCents > totalCents
      ? [justifyText("Descontos R$", formatAmount(grossCents - totalCents))]
      : []),
    justifyText("Valor a pagar R$", formatAmount(totalCents)),
    justifyText("FORMA DE PAGAMENTO", "VALOR PAGO R$"),
    justifyText("Cartão de débito", formatAmount(totalCents)),
  ];
}

function formatFooterRows(receipt: SampleReceipt): string[] {
  const { accessKey, consumerTaxId } = receipt;
  const keyRows = accessKey
    ? [
        "Consulte pela Chave de Acesso em",
        LOOKUP_URL,
        chunk([...accessKey], 4)
          .map((group) => group.join(""))
          .join(" "),
      ]
    : [];
  return [
    ...keyRows,
    consumerTaxId
      ? `CONSUMIDOR CPF: ${consumerTaxId}`
      : "CONSUMIDOR NÃO IDENTIFICADO",
    `NFC-e Série 001 Emissão ${formatTimestamp(receipt)}`,
  ].map(centerText);
}

/** Returns the rows of text of a printed NFC-e. */
export function formatReceipt(
  receipt: SampleReceipt,
  { layout = "twoRows", isSummary = false }: FormatOptions = {},
): string[] {
  const itemRows = [
    ITEM_LAYOUTS[layout].heading,
    ...receipt.items.flatMap((item, index) =>
      formatItemRows(item, index, layout),
    ),
    SEPARATOR_ROW,
  ];
  return [
    ...formatIssuerRows(receipt),
    centerText("Documento Auxiliar da Nota Fiscal"),
    centerText("de Consumidor Eletrônica"),
    SEPARATOR_ROW,
    ...(isSummary ? [] : itemRows),
    ...formatTotalRows(receipt),
    SEPARATOR_ROW,
    ...formatFooterRows(receipt),
  ];
}

/** Returns the rows of the card terminal's slip for the same purchase, which is not a receipt. */
export function formatPaymentSlip(receipt: SampleReceipt): string[] {
  return [
    ...formatIssuerRows(receipt),
    SEPARATOR_ROW,
    centerText("COMPROVANTE DE PAGAMENTO - VIA DO CLIENTE"),
    justifyText("VENDA A DÉBITO", formatTimestamp(receipt)),
    justifyText("CARTÃO", "**** **** **** 0000"),
    justifyText("VALOR", `R$ ${formatAmount(getTotalCents(receipt))}`),
    SEPARATOR_ROW,
    centerText("TRANSAÇÃO AUTORIZADA COM SENHA"),
  ];
}
