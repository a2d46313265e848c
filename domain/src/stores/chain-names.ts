import { listDistinctiveWords } from "./store-name";
import { getChainId } from "./tax-id";
import { findLegalName } from "./trade-names";

/** Large grocery companies by the root of their CNPJ, with a name that fits all of their stores. */
const NAMES_BY_CHAIN_ID = new Map([
  ["00063960", "WMB Supermercados do Brasil"],
  ["01157555", "Tenda Atacado"],
  ["01928075", "DMA Distribuidora"],
  ["01937635", "Sonda Supermercados"],
  ["02831172", "Koch Hipermercado"],
  ["03083231", "Villefort"],
  ["03476811", "Dia"],
  ["03995515", "Mateus Supermercados"],
  ["04641376", "Supermercados BH"],
  ["04737552", "Mart Minas"],
  ["04972092", "Oba Hortifruti"],
  ["05800256", "Roldão Atacadista"],
  ["06057223", "Assaí Atacadista"],
  ["09477652", "SDB Comércio de Alimentos"],
  ["17745613", "Supermercado Bahamas"],
  ["33130543", "Supermercados Guanabara"],
  ["33304981", "Supermercados Mundial"],
  ["39346861", "Cencosud Brasil"],
  ["45543915", "Carrefour"],
  ["47508411", "Grupo Pão de Açúcar"],
  ["57508426", "Coop"],
  ["71322150", "Savegnago Supermercados"],
  ["75315333", "Atacadão"],
  ["76189406", "Condor"],
  ["76430438", "Irmãos Muffato"],
  ["83646984", "Angeloni"],
  ["83648477", "Giassi"],
  ["93015006", "Zaffari"],
  ["93209765", "WMS Supermercados do Brasil"],
]);

export function isKnownGrocer(taxId: string | null): boolean {
  return NAMES_BY_CHAIN_ID.has(getChainId(taxId) ?? "");
}

/** A CNPJ has check digits and a name has none, so a large company's name replaces a reading that is no banner and does not begin with it. */
export function applyChainName(
  readName: string | null,
  taxId: string | null,
): string | null {
  const chainName = NAMES_BY_CHAIN_ID.get(getChainId(taxId) ?? "");
  if (!chainName || !readName) return chainName ?? readName;
  const readWords = listDistinctiveWords(readName);
  const namesChain =
    findLegalName(readName) !== null ||
    listDistinctiveWords(chainName).every(
      (word, index) => word === readWords[index],
    );
  return namesChain ? readName : chainName;
}
