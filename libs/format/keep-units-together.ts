/** Keeps a line from breaking between a number and its unit, as in "Café 500 g". */
export function keepUnitsTogether(text: string): string {
  return text.replace(/(\d) (kg|mg|g|ml|L|un|km|m)(?![\wÀ-ú])/g, "$1\u00A0$2");
}
