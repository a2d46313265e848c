import { once } from "es-toolkit";

import { listIndexedCities } from "../cities/cities";
import { restoreLetters } from "./confusions";
import { foldText } from "./keywords";

/** Words of store names and addresses that have letters which the recogniser confuses. */
const COMMON_WORDS = `
  SUPERMERCADO SUPERMERCADOS HIPERMERCADO MINIMERCADO MERCADO MERCADINHO MERCEARIA ATACADISTA ATACADO
  ALIMENTOS ALIMENTICIOS COMESTIVEIS COMERCIO COMERCIAL COMPANHIA COM DISTRIBUIDORA DISTRIBUICAO
  DEPARTAMENTOS HORTIFRUTI IRMAOS VAREJO LTDA AV AVENIDA RODOVIA TRAVESSA ALAMEDA VILA JARDIM CENTRO
  NOVA NOVO BOM BOA VISTA CAMPO SANTA SANTO SAO RUA BAIRRO LOJA LOJAS CENTER DOUTOR PRESIDENTE
  GOVERNADOR NOVEMBRO SETEMBRO ANTONIO MIGUEL MANOEL PAULO ALVES OLIVEIRA SILVA MARTINS GOMES
`;
const WORDS_BY_FOLDED_TEXT = new Map(
  COMMON_WORDS.trim()
    .split(/\s+/)
    .map((word) => [foldText(word), word]),
);
const MISREAD_LIMITED_COMPANY = /[ .]+(?:L[TI][DOU][AR]?|[|1IE]TDA|LTD[I4])\b/;
const MISREAD_CORPORATION = / [S58$][.,] ?[ANM41]\b\W*$/;

const getPlaceWords = once(
  () =>
    new Set([
      ...WORDS_BY_FOLDED_TEXT.values(),
      ...listIndexedCities().flatMap(({ normalizedName }) =>
        normalizedName.toUpperCase().split(" "),
      ),
    ]),
);

/** True when a printer broke the row inside a word: `PORTO ALEG` and `RE - RS`. */
export function isSplitWord(upperText: string, lowerText: string): boolean {
  const [start] = /[A-Z]+$/.exec(upperText) ?? [];
  const [end] = /^[A-Z]+/.exec(lowerText) ?? [];
  if (!start || !end) return false;
  const words = getPlaceWords();
  return words.has(start + end) && !(words.has(start) && words.has(end));
}

/** Respells the common words of a header row, such as `SUPERNERCADOS`. */
export function respellHeaderWords(text: string): string {
  return restoreLetters(text)
    .replace(
      /\b[A-Z][A-Z\d]+\b/g,
      (word) => WORDS_BY_FOLDED_TEXT.get(foldText(word)) ?? word,
    )
    .replace(MISREAD_LIMITED_COMPANY, " LTDA")
    .replace(MISREAD_CORPORATION, " S.A.");
}
