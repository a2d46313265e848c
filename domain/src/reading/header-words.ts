import { foldText } from "./keywords";

/** Words of store names and addresses that have letters which the recogniser confuses. */
const COMMON_WORDS = `
  SUPERMERCADO SUPERMERCADOS HIPERMERCADO MINIMERCADO MERCADO MERCADINHO MERCEARIA ATACADISTA ATACADO
  ALIMENTOS ALIMENTICIOS COMESTIVEIS COMERCIO COMERCIAL COMPANHIA COM DISTRIBUIDORA DISTRIBUICAO
  DEPARTAMENTOS HORTIFRUTI IRMAOS VAREJO LTDA AV AVENIDA RODOVIA TRAVESSA ALAMEDA VILA JARDIM CENTRO
  NOVA NOVO BOM BOA VISTA CAMPO SANTA SANTO SAO RUA BAIRRO LOJA LOJAS CENTER DOUTOR PRESIDENTE
  GOVERNADOR NOVEMBRO SETEMBRO ANTONIO MARIA MIGUEL MANOEL PAULO ALVES OLIVEIRA SILVA MARTINS GOMES
`;
const WORDS_BY_FOLDED_TEXT = new Map(
  COMMON_WORDS.trim()
    .split(/\s+/)
    .map((word) => [foldText(word), word]),
);
const MISREAD_LEGAL_FORM = /[ .]+L[TI][DOU][AR]?\b/;

/** Respells the common words of a header row, such as `SUPERNERCADOS`. */
export function respellHeaderWords(text: string): string {
  return text
    .replace(
      /\b[A-Z][A-Z\d]+\b/g,
      (word) => WORDS_BY_FOLDED_TEXT.get(foldText(word)) ?? word,
    )
    .replace(MISREAD_LEGAL_FORM, " LTDA");
}
