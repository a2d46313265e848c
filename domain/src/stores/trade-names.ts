import { maxBy } from "es-toolkit";

import { foldText } from "../reading/keywords";
import { getEditSimilarity } from "../search/word-similarity";
import { normalizeText } from "../text";

/** Allows about one misread letter in eight. */
const MIN_LEGAL_NAME_SIMILARITY = 0.87;

/**
 * These leading letters identify the company, so they may differ only in characters that OCR confuses. The rest is
 * mostly generic: "Mendes Distribuidora" is two edits from "Sendas Distribuidora".
 */
const IDENTIFYING_PREFIX_LENGTH = 8;

type Chain = {
  /** The start of the company's legal name. */
  legalName: string;
  /** The name that fits every store of the company, or null when its banners share none. */
  tradeName: string | null;
  /** The names of a company that has several, of which a receipt may print one. */
  banners?: string[];
};

/** Large chains whose legal name is not the one on their stores. */
const CHAINS: Chain[] = [
  { legalName: "A Angeloni", tradeName: "Angeloni" },
  { legalName: "Arcos Dourados", tradeName: "McDonald's" },
  { legalName: "Casas Guanabara", tradeName: "Supermercados Guanabara" },
  { legalName: "Cema Central Mineira Atacadista", tradeName: "Villefort" },
  {
    legalName: "Cencosud Brasil",
    tradeName: null,
    banners: [
      "Bretas",
      "GBarbosa",
      "Giga Atacado",
      "Mercantil",
      "Perini",
      "Prezunic",
    ],
  },
  {
    legalName: "Cia Brasileira de Distribuição",
    tradeName: "Grupo Pão de Açúcar",
    banners: ["Extra", "Mini Extra", "Minuto Pão de Açúcar", "Pão de Açúcar"],
  },
  { legalName: "Cia Zaffari", tradeName: "Zaffari" },
  { legalName: "Coop Cooperativa de Consumo", tradeName: "Coop" },
  { legalName: "Dia Brasil Sociedade", tradeName: "Dia" },
  {
    legalName: "DMA Distribuidora",
    tradeName: null,
    banners: ["EPA", "Mineirão"],
  },
  {
    legalName: "Empreendimentos Pague Menos",
    tradeName: "Farmácias Pague Menos",
  },
  { legalName: "Grupo Fartura de Hortifrut", tradeName: "Oba Hortifruti" },
  {
    legalName: "Irmãos Muffato",
    tradeName: null,
    banners: ["Max Atacadista", "Super Muffato"],
  },
  { legalName: "Roldão Auto Serviço", tradeName: "Roldão Atacadista" },
  {
    legalName: "SDB Comércio de Alimentos",
    tradeName: null,
    banners: ["Comper", "Fort Atacadista"],
  },
  { legalName: "Sendas Distribuidora", tradeName: "Assaí Atacadista" },
  {
    legalName: "WMB Supermercados do Brasil",
    tradeName: null,
    banners: ["Sam's Club"],
  },
  {
    legalName: "WMS Supermercados do Brasil",
    tradeName: null,
    banners: ["Atacadão", "Nacional"],
  },
];

function listTradeNames({ tradeName, banners = [] }: Chain): string[] {
  return tradeName ? [tradeName, ...banners] : banners;
}

function normalizeLegalName(name: string): string {
  return normalizeText(name).replace(/^companhia\b/, "cia");
}

function getIdentifyingPrefix(normalizedName: string): string {
  return foldText(normalizedName.toUpperCase()).slice(
    0,
    IDENTIFYING_PREFIX_LENGTH,
  );
}

const INDEXED_CHAINS = CHAINS.map((chain) => ({
  chain,
  key: normalizeLegalName(chain.legalName),
}));

function findChain(printedName: string): Chain | undefined {
  const name = normalizeLegalName(printedName);
  return INDEXED_CHAINS.find(
    ({ key }) =>
      getIdentifyingPrefix(name) === getIdentifyingPrefix(key) &&
      getEditSimilarity(name.slice(0, key.length), key) >=
        MIN_LEGAL_NAME_SIMILARITY,
  )?.chain;
}

/**
 * Returns the name that shoppers know a large chain's store by: the banner that `headerTexts` or `legalName` prints,
 * or else the one name that fits all of its stores. Returns null for any other company.
 */
export function findTradeName(
  legalName: string,
  headerTexts: string[] = [],
): string | null {
  const chain = findChain(legalName);
  if (!chain) return null;
  const header = ` ${normalizeText([legalName, ...headerTexts].join(" "))} `;
  const printedBanners = (chain.banners ?? []).filter((banner) =>
    header.includes(` ${normalizeText(banner)} `),
  );
  return maxBy(printedBanners, ({ length }) => length) ?? chain.tradeName;
}

/** Returns the legal name of the chain that `tradeName` belongs to, or null. */
export function findLegalName(tradeName: string): string | null {
  return (
    CHAINS.find((chain) => listTradeNames(chain).includes(tradeName))
      ?.legalName ?? null
  );
}

/** True for a company whose stores have different names, so that one branch does not name another. */
export function hasSeveralBanners(name: string): boolean {
  const legalName = normalizeLegalName(findLegalName(name) ?? name);
  // A public name may be the legal name without its line of business.
  return INDEXED_CHAINS.some(
    ({ chain, key }) => chain.banners && `${key} `.startsWith(`${legalName} `),
  );
}
