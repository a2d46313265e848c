export const COLUMN_COUNT = 56;
export const SEPARATOR_ROW = "-".repeat(COLUMN_COUNT);

export function formatAmount(cents: number): string {
  return (cents / 100).toLocaleString("pt-BR", { minimumFractionDigits: 2 });
}

export function centerText(text: string): string {
  return text.padStart(Math.floor((COLUMN_COUNT + text.length) / 2));
}

/** Aligns `rightText` with the right margin, and truncates `leftText` to fit. */
export function justifyText(leftText: string, rightText: string): string {
  const leftWidth = COLUMN_COUNT - rightText.length - 1;
  return `${leftText.slice(0, leftWidth).padEnd(leftWidth)} ${rightText}`;
}

/** Breaks `text` between words into rows that fit the paper. */
export function wrapText(text: string): string[] {
  const rows = text.match(
    new RegExp(`\\S.{0,${COLUMN_COUNT - 1}}(?=\\s|$)`, "g"),
  );
  return rows ?? [];
}
