import { formatAmount, justifyText } from "./columns";
import { getLineTotalCents, type SampleItem } from "./sample-receipt";

/** An item's fields as text. */
type ItemFields = {
  sequence: string;
  code: string;
  description: string;
  qty: number;
  unit: string;
  unitPrice: string;
  lineTotal: string;
  tax: string;
};

type ItemLayout = {
  heading: string;
  formatRows: (fields: ItemFields) => string[];
};

const APPROXIMATE_TAX_RATE = 0.18;
const WRAPPED_DESCRIPTION_WIDTH = 16;

function formatQuantity(
  qty: number,
  decimalCount = Number.isInteger(qty) ? 0 : 3,
): string {
  return qty.toFixed(decimalCount).replace(".", ",");
}

/** The law fixes an item's fields but not their positions, so each point-of-sale system differs. */
export const ITEM_LAYOUTS = {
  twoRows: {
    heading: "# CODIGO DESCRICAO QTD UN VL UNIT VL TOTAL",
    formatRows: (item) => [
      `${item.sequence} ${item.code} ${item.description}`,
      justifyText(
        `        ${formatQuantity(item.qty)} ${item.unit} x ${item.unitPrice}`,
        item.lineTotal,
      ),
    ],
  },
  oneRow: {
    heading: "Cod Descr. Qtd. Unid. Preco Total",
    formatRows: (item) => [
      justifyText(
        `${item.code} ${item.description}`,
        `${formatQuantity(item.qty)} ${item.unit} x ${item.unitPrice} ${item.lineTotal.padStart(6)}`,
      ),
    ],
  },
  columns: {
    heading: "Codigo Descricao Qtde UN Vl Unit Vl Total",
    formatRows: (item) => [
      justifyText(
        `${item.code.padStart(13, "0")} ${item.description}`,
        `${formatQuantity(item.qty).padStart(5)} ${item.unit} ${item.unitPrice.padStart(6)} ${item.lineTotal.padStart(6)}`,
      ),
    ],
  },
  joinedUnit: {
    heading: "ITEM COD DESC QTD UN VL UN R$ ST VL ITEM R$",
    formatRows: (item) => [
      `${item.sequence} ${item.code.padStart(14, "0")} ${item.description}`,
      justifyText(
        `    ${formatQuantity(item.qty, 3)}${item.unit} X ${item.unitPrice}  T18,00%`,
        item.lineTotal,
      ),
    ],
  },
  taxAmount: {
    heading: "#|COD|DESC|QTD|UN|VL UN R$|(VL TR R$)*|VL ITEM R$",
    formatRows: (item) => [
      `${item.sequence} ${item.code} ${item.description}`,
      justifyText(
        `${formatQuantity(item.qty, 4)} ${item.unit} X ${item.unitPrice} (${item.tax})`,
        item.lineTotal,
      ),
    ],
  },
  implicitQuantity: {
    heading: "CODIGO DESCRICAO QTD x UNIT VALOR",
    formatRows: (item) =>
      item.qty === 1
        ? [justifyText(`${item.code} ${item.description}`, item.lineTotal)]
        : [
            `${item.code} ${item.description}`,
            justifyText(
              `     ${formatQuantity(item.qty)} ${item.unit} X ${item.unitPrice}`,
              item.lineTotal,
            ),
          ],
  },
  wrappedDescription: {
    heading: "Codigo Descricao Qtde Un Vl.Unit Vl.Total",
    formatRows: (item) => {
      const [firstPart = "", ...otherParts] =
        item.description.match(
          new RegExp(`\\S.{0,${WRAPPED_DESCRIPTION_WIDTH - 1}}(?=\\s|$)`, "g"),
        ) ?? [];
      return [
        justifyText(
          `${item.code.padEnd(13)} ${firstPart}`,
          `${formatQuantity(item.qty)} ${item.unit} ${item.unitPrice.padStart(6)} ${item.lineTotal.padStart(7)}`,
        ),
        ...otherParts.map((part) => " ".repeat(14) + part),
      ];
    },
  },
  labelledFields: {
    heading: "DETALHE DA VENDA",
    formatRows: (item) => [
      `${item.description} (Codigo: ${item.code})`,
      justifyText(
        `Qtde.: ${formatQuantity(item.qty)} UN: ${item.unit} Vl. Unit.: ${item.unitPrice}`,
        item.lineTotal,
      ),
    ],
  },
} satisfies Record<string, ItemLayout>;

export type LayoutName = keyof typeof ITEM_LAYOUTS;
export const LAYOUT_NAMES = Object.keys(ITEM_LAYOUTS) as LayoutName[];

export function formatItemRows(
  item: SampleItem,
  index: number,
  layoutName: LayoutName,
): string[] {
  const lineTotalCents = getLineTotalCents(item);
  const sequence = String(index + 1).padStart(3, "0");
  const rows = ITEM_LAYOUTS[layoutName].formatRows({
    ...item,
    sequence,
    unitPrice: formatAmount(item.unitPriceCents),
    lineTotal: formatAmount(lineTotalCents),
    tax: formatAmount(Math.round(lineTotalCents * APPROXIMATE_TAX_RATE)),
  });
  if (item.isCancelled)
    return [
      ...rows,
      justifyText(
        `    Cancelamento do item ${sequence}`,
        `-${formatAmount(lineTotalCents)}`,
      ),
    ];
  if (item.discountCents)
    return [
      ...rows,
      justifyText("    Desconto", `-${formatAmount(item.discountCents)}`),
    ];
  return rows;
}
