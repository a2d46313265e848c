/** Five-digit CEP prefixes, both ends included. */
type CepRange = [first: number, last: number];

type StateRow = [
  id: string,
  code: string,
  name: string,
  cepRanges: CepRange[],
  capitalCepRanges: CepRange[],
];

/** `id` is the IBGE code, which begins every access key and city id of the state. */
export type State = { id: string; code: string; name: string };

// prettier-ignore
const STATE_ROWS: StateRow[] = [
  ["35", "SP", "São Paulo", [[1000, 19999]], [[1000, 5999], [8000, 8499]]],
  ["33", "RJ", "Rio de Janeiro", [[20000, 28999]], [[20000, 23799]]],
  ["32", "ES", "Espírito Santo", [[29000, 29999]], [[29000, 29099]]],
  ["31", "MG", "Minas Gerais", [[30000, 39999]], [[30000, 31999]]],
  ["29", "BA", "Bahia", [[40000, 48999]], [[40000, 42599]]],
  ["28", "SE", "Sergipe", [[49000, 49999]], [[49000, 49099]]],
  ["26", "PE", "Pernambuco", [[50000, 56999]], [[50000, 52999]]],
  ["27", "AL", "Alagoas", [[57000, 57999]], [[57000, 57099]]],
  ["25", "PB", "Paraíba", [[58000, 58999]], [[58000, 58099]]],
  ["24", "RN", "Rio Grande do Norte", [[59000, 59999]], [[59000, 59139]]],
  ["23", "CE", "Ceará", [[60000, 63999]], [[60000, 61599]]],
  ["22", "PI", "Piauí", [[64000, 64999]], [[64000, 64099]]],
  ["21", "MA", "Maranhão", [[65000, 65999]], [[65000, 65099]]],
  ["15", "PA", "Pará", [[66000, 68899]], [[66000, 66999]]],
  ["16", "AP", "Amapá", [[68900, 68999]], [[68900, 68911]]],
  ["13", "AM", "Amazonas", [[69000, 69299], [69400, 69899]], [[69000, 69099]]],
  ["14", "RR", "Roraima", [[69300, 69399]], [[69300, 69339]]],
  ["12", "AC", "Acre", [[69900, 69999]], [[69900, 69923]]],
  ["53", "DF", "Distrito Federal", [[70000, 72799], [73000, 73699]], [[70000, 72799], [73000, 73699]]],
  ["52", "GO", "Goiás", [[72800, 72999], [73700, 76799]], [[74000, 74899]]],
  ["11", "RO", "Rondônia", [[76800, 76999]], [[76800, 76834]]],
  ["17", "TO", "Tocantins", [[77000, 77999]], [[77000, 77299]]],
  ["51", "MT", "Mato Grosso", [[78000, 78899]], [[78000, 78109]]],
  ["50", "MS", "Mato Grosso do Sul", [[79000, 79999]], [[79000, 79129]]],
  ["41", "PR", "Paraná", [[80000, 87999]], [[80000, 82999]]],
  ["42", "SC", "Santa Catarina", [[88000, 89999]], [[88000, 88099]]],
  ["43", "RS", "Rio Grande do Sul", [[90000, 99999]], [[90000, 91999]]],
];

export const STATES: State[] = STATE_ROWS.map(([id, code, name]) => ({
  id,
  code,
  name,
}));

/** Returns the state that a CEP prefix is allocated to, and whether it is one of the capital's. */
export function findCepRegion(
  cepPrefix: string,
): { stateId: string; isCapital: boolean } | null {
  const hasPrefix = ([first, last]: CepRange): boolean =>
    first <= Number(cepPrefix) && Number(cepPrefix) <= last;
  const row = STATE_ROWS.find(([, , , ranges]) => ranges.some(hasPrefix));
  if (!row) return null;
  const [stateId, , , , capitalRanges] = row;
  return { stateId, isCapital: capitalRanges.some(hasPrefix) };
}
