const NUMBER_WORDS = `
  meio=0.5 meia=0.5 metade=0.5 um=1 uma=1 dois=2 duas=2 três=3 tres=3 quatro=4 cinco=5 seis=6 sete=7 oito=8 nove=9 dez=10
  onze=11 doze=12 quinze=15 dezesseis=16 dezoito=18 vinte=20 trinta=30 quarenta=40 cinquenta=50 sessenta=60 cem=100 duzentos=200 duzentas=200
  trezentos=300 trezentas=300 quatrocentos=400 quatrocentas=400 quinhentos=500 quinhentas=500 seiscentos=600
  setecentos=700 oitocentos=800`;

export const NUMBERS_BY_WORD = new Map(
  NUMBER_WORDS.trim()
    .split(/\s+/)
    .map((entry) => {
      const [word = "", value] = entry.split("=");
      return [word, Number(value)];
    }),
);

/** Returns the alternatives of a regular expression that matches each of `words`, singular or plural. */
function createAlternatives(words: string): string {
  return words
    .trim()
    .split(/,\s+/)
    .map((word) => `${word}s?`)
    .join("|");
}

export const PIECE_WORDS = createAlternatives(`
  unidade, unid, und, uni, un, u, rolo, cabe[çc]a, ma[çc]o, p[ée](?!s? de (?:porco|galinha|frango|mo)), pe[çc]a, espiga(?!s? de milho),
  ramo, molho(?=s? de (?:coentro|cebolinha|salsa|salsinha|cheiro|couve|r[úu]cula|agri|espinafre|hortel|manjeric)), par, pare`);

/** The number before these is part of a name: "4 queijos", "3 Corações". */
export const NUMBERED_NAME_WORDS = createAlternatives(
  "queijo, cora[çc][õo]e, gr[ãa]o, l[âa]mina, cereai, em \\d",
);

/** Before these, "lt" is a can and not a litre. */
export const CANNED_GOODS =
  " de (?:milho|ervilha|seleta|atum|sardinha|extrato|molho|creme de leite|leite (?:cond|mo[çc]a|em p|ninho))";

export const PACK_WORDS = createAlternatives(`
  lt(?=s?${CANNED_GOODS}),
  pacote, pacotinho, pacot[ãa]o, pcte, pct, pac, pc, p[çc]t, pt, caixa(?!s? de (?:som|ferramenta)), caixinha, cx, cxa, lata(?!s? de lixo), latinha, lat[ãa]o, lat[õo]e,
  garrafa(?!s? t[ée]rmica), garrafinha, garraf[ãa]o, grf, gal[ãa]o, gal[õo]e, vidro, vidrinho, pote, potinho, frasco, tubo, sach[êe], envelope,
  saco(?!s? (?:de |para |pra |p/ ?)?(?:lixo|freezer|congel|alimento|pl[áa]stico|zip)), saquinho, bandeja, bdj, bdja, cartela, pente(?=s? de ovo),
  cacho, penca, barra(?!s? de (?:cerea|prote|sab[ãa]o))(?=s? de|s?$), tablete, embalagem, embalagen, refil(?= de), refi(?=s de), bisnaga(?=s? de),
  long ?neck, copo(?=s? de requeij), peda[çc]o`);

/** Several packs that are sold wrapped together. */
export const BUNDLE_WORDS = createAlternatives(
  "fardo, fardinho, fd, engradado, pack",
);

export const PORTION_WORDS = createAlternatives(String.raw`
  (?:x[íi]caras?|x[íi]c\.?|colher(?:es)?|col\.)(?: (?:de |\()(?:sopa|ch[áa]|caf[ée]|sobremesa)\)?(?= de ))?(?!s? (?:de pau|descart)), copo(?=s? de (?!vidro|pl[áa]s|papel)), dente,
  fatia, pitada, folha(?=s? de (?!alum|papel)), punhado, rodela, gomo, posta, talo`);
