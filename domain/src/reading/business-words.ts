import type { BusinessType } from "./business-type";
import { defineKeywords, foldText } from "./keywords";

/** Folded words with a space at each word boundary. `names` are in the issuer's name, `items` in descriptions, and `labels` elsewhere. */
type BusinessWords = Record<"names" | "labels" | "items", string[]>;

/** `list` is separated by commas. `*` stands for the rest of a word. */
function parseWords(list: string): string[] {
  return list
    .split(",")
    .map((entry) => entry.trim())
    .map(
      (entry) =>
        (entry.startsWith("*") ? "" : " ") +
        entry.split(" ").map(foldText).join(" ") +
        (entry.endsWith("*") ? "" : " "),
    );
}

export const BUSINESS_WORDS: Record<BusinessType, BusinessWords> = {
  grocery: {
    names: parseWords(`
      *MERCADO*, SUPERM*, HIPERM*, SUPER, HIPER, MERCADINHO, MERCEARIA, MERCANTIL, *MARKET, ATACAD*, ATACAREJO,
      HORTIFRUT*, SACOLAO, QUITANDA, VAREJAO, FRUTARIA, FRUTAS, ACOUGUE, CARNES, PEIXARIA, EMPORIO, ARMAZEM,
      CEREAIS, LATICINIOS, GENEROS ALIM*, PRODUTOS ALIM*, PROD ALIM*, COMESTIVEIS, MERCADAO, MINI BOX, MINIBOX,
      PADARIA, PANIFIC*, FRIOS`),
    labels: parseWords("SUPERMERCADO*, HIPERMERCADO*, ATACADISTA"),
    items: [],
  },
  pharmacy: {
    names: parseWords(`
      *FARMA, *PHARMA, FARMAC*, FARMAIS, *DROGA*, DROG, MEDICAMENTOS, MANIPULACAO, HOMEOPAT*, PANVEL, DIMED,
      EMPREENDIMENTOS PAGUE MENOS`),
    labels: parseWords(
      "FARMAC*, DROGARIA*, MEDICAMENTO*, CRF, CRM, PMC, PBM, ANVISA",
    ),
    items: parseWords(
      "CPR, *0CPR, COMPRIMIDO*, DRAGEA*, XAROPE, XPE, COLIRIO, POMADA, GENERICO, MANIP*",
    ),
  },
  foodService: {
    names: parseWords(`
      RESTAUR*, REST, LANCH*, PIZZA*, CHURRASC*, BAR, BOTECO, BOTEQUIM, CHOPERIA, CHOPP, PUB, CAFE, CAFETERIA,
      COFFEE, BISTRO, CANTINA, PASTELARIA, SORVET*, GELATERIA, *BURGER*, *BURGUER*, GRILL, SUSHI*, TEMAKERIA,
      ESFIHARIA, ROTISSERI*, REFEICOES, GASTRONOMIA, COZINHA, BUFFET, FAST FOOD, ALIMENTACAO, DOCERIA,
      PETISC*, GALETERIA, ESPETINHO*, TAPIOCARIA, CREPERIA, ACAITERIA, MARMITARIA, TRATTORIA, STEAKHOUSE,
      MCDONALD*, MC DONALD*, ARCOS DOURADOS, BK BRASIL, ZAMP, SUBWAY, HABIB*, BOBS, GIRAFFAS, SPOLETO, OUTBACK,
      MADERO, STARBUCKS, KFC`),
    labels: parseWords(
      "MESA, GARCOM, GARCON, COMANDA, GORJETA, COUVERT, TAXA DE SERVICO, PARA VIAGEM, BOM APETITE",
    ),
    items: parseWords(`
      REFEICAO, REFEICOES, BUFFET, BUFE, SELF SERVICE, ALMOCO, JANTAR, PRATO FEITO, PRATO DO DIA, EXECUTIVO,
      MARMITEX, MARMITA, RODIZIO, PORCAO, COMBO, LANCHE, SANDUICHE, SAND, *BURGER, *BURGUER, X SALADA, X BACON,
      X TUDO, HOT DOG, FRITAS, PIZZA, PASTEL, ESFIHA, ESFIRRA, TEMAKI, YAKISOBA, CHOPP, CHOPE, CAIPIRINHA, DOSE,
      EXPRESSO, ESPRESSO, CAFEZINHO, CASQUINHA, SUNDAE, MILK SHAKE, MILKSHAKE, SUCO NATURAL, COUVERT, GORJETA,
      TAXA DE SERVICO`),
  },
  fuel: {
    names: parseWords(
      "POSTO*, AUTOPOSTO, COMBUST*, PETROLEO, LUBRIFICANTES, ABASTECEDORA",
    ),
    labels: parseWords(
      "BICO, BOMBA, TANQUE, ENCERRANTE*, FRENTISTA, PLACA, ODOMETRO, ANP",
    ),
    items: parseWords("GASOLINA, GASOL, ETANOL, DIESEL, GNV, ARLA"),
  },
  other: {
    names: parseWords(`
      MAGAZINE, DEPARTAMENTO*, VARIEDADES, UTILIDADES, BAZAR, PRESENTES, MODA, MODAS, CONFECC*, VESTUARIO, ROUPAS,
      CALCADOS, TECIDOS, ARMARINHO*, ESPORT*, BRINQUEDOS, LIVRARIA*, PAPELARIA, INFORMATICA, ELETRO*, MOVEIS,
      DECORAC*, CONSTRUC*, BRICOLAGEM, FERRAGE*, TINTAS, AUTOPECAS, PECAS, PNEUS, OTICA*, JOALHERIA, COSMETICOS,
      PERFUMARIA, PET, PETSHOP, AGROPEC*, FLORICULTURA, ESTACIONAMENTO*, CINEMA*, HOTEL, ACESSORIOS, BIJUT*,
      EMBALAGENS, DESCARTAVEIS, FESTAS, FERRAMENTAS, MATERIAIS, ELETRICA, RACAO, RACOES, PESCA, FLORES, IMPORTADOS,
      FASHION, BEAUTY, BELEZA, TELEFONIA, CELULARES, RIACHUELO, RENNER, MARISA, HAVAN, LEROY, KALUNGA, CENTAURO`),
    labels: parseWords("ETIQUETA*"),
    items: parseWords(`
      CAMISA, CAMISETA, BLUSA, CALCA, BERMUDA, VESTIDO, JAQUETA, TENIS, SAPATO, LIVRO, INGRESSO, PARAFUSO,
      CIMENTO, TINTA, PARAF, BUCHA, BROCA, ARGAMASSA, ABRACADEIRA`),
  },
};

const COMPANY_WORDS = defineKeywords(
  "MERCADO",
  "DROGARIA",
  "FARMACIA",
  "COMERCI",
  "DISTRIBUI",
  "ALIMENTOS",
);

export function containsWord(texts: string[], foldedWords: string[]): boolean {
  return texts.some((text) => {
    const foldedText = ` ${text.split(/\W+/).map(foldText).join(" ")} `;
    return foldedWords.some((word) => foldedText.includes(word));
  });
}

export function hasGrocerWord(text: string): boolean {
  return containsWord([text], BUSINESS_WORDS.grocery.names);
}

/** True for a text with a word that marks a company's name and is rare in an address. */
export function hasTradeWord(text: string): boolean {
  return COMPANY_WORDS.isFoundIn(foldText(text)) || hasGrocerWord(text);
}
