import { deburr, upperFirst } from "es-toolkit";

import { formatTitleWord, indexSpellings } from "../spelling";

const PLACE_SPELLINGS = indexSpellings(`
  São João José Antônio Getúlio Sebastião Inácio Júlio Lúcia Luís Mário Fábio Flávio Cândido Cícero Cláudio
  Otávio Rogério Sérgio Vitória Glória Fátima Amélia Cecília Bárbara Mônica Ângelo Álvaro Álvares André Tomé
  Araújo Gonçalves Magalhães Guimarães Corrêa Lourenço Mendonça França Graça Graças Esperança Aliança Praça
  Brasília América Américas Amazônia Pará Paraná Amapá Ceará Goiás Piauí Paraíba Maringá Cuiabá Belém Nazaré
  Itália República Indústria Indústrias Município Pátria Água Águas Três Ipê Iguaçu Tatuapé Butantã Maracanã
  Jacarepaguá Méier Niterói Icaraí Jundiaí Itajaí Guará Tamandaré Nóbrega Bonifácio Epitácio Rebouças Chácara
  Condomínio Núcleo Paraíso Saúde Área Comércio Farmácia Açougue Açúcar Pão Pães Café Família Irmãos Irmã
  Econômico Preço Ótimo Único Líder Fácil Hortifrúti Assaí Atacadão Zé Pérola Gêneros Alimentícios
  Depósito Comestíveis Mamãe Empório Açaí Março Armazém Conveniência Varejão Sacolão Farmacêuticos
  Universitária Jaraguá Mercês Portão Sítio Cívico Botânico Amâncio Cássia Nápoles Petrópolis Estação
  Cristóvão Clóvis Hélio Emílio Eugênio Jerônimo Aurélio Virgílio Olímpio Osório Plínio Vinícius Tarcísio Rômulo
  Afrânio Américo Aloísio Basílio Benício Célio Dário Estêvão Fabrício Hermínio Hipólito Horácio Maurício Otacílio
  Patrício Sílvio Teófilo Valério Antônia Cândida Cláudia Emília Eugênia Júlia Lídia Márcia Patrícia Luísa Inês
  Simões Falcão Galvão Leão Brandão Proença Valença Bragança Assunção Brás Cambuí Itaúna Pajuçara Irajá
  Grajaú Andaraí Gávea Maré Santarém Tupã Guaíra Goiânia Maceió Piçarras Paranaguá Tietê Jaçanã
  Tremembé Sumaré Açores Colônia Califórnia Flórida México
  Voluntários Funcionários Operários Bancários Expedicionários Ferroviários Acácias Hortênsias Nações
  McDonalds SHIS SHIN SIA SIG QI QE EQN EQS QNA QNE QNO QSA QSE
`);

const PLACE_ABBREVIATIONS = new Map(
  Object.entries({
    dr: "doutor",
    prof: "professor",
    pres: "presidente",
    gov: "governador",
    sen: "senador",
    dep: "deputado",
    ver: "vereador",
    pref: "prefeito",
    eng: "engenheiro",
    cel: "coronel",
    gal: "general",
    gen: "general",
    mal: "marechal",
    alm: "almirante",
    brig: "brigadeiro",
    cap: "capitão",
    visc: "visconde",
    sta: "santa",
    sto: "santo",
    sra: "senhora",
    cid: "cidade",
    res: "residencial",
    resid: "residencial",
    jd: "jardim",
    jard: "jardim",
    vl: "vila",
    pq: "parque",
    cj: "conjunto",
    conj: "conjunto",
    st: "setor",
    lot: "loteamento",
    distr: "distrito",
  }),
);

export function formatPlaceName(text: string): string {
  return upperFirst(
    text
      .replace(/(?<=\p{L}\.)(?=\p{L}{2})/gu, " ")
      .replace(/[\p{L}\d]+/gu, (word) => formatTitleWord(word, PLACE_SPELLINGS))
      // The initial in "F E Maciel" is not a conjunction.
      .replace(/(?<=^\p{L}\.? )e\b/u, "E"),
  );
}

/** Replaces each word that `expansions` lists, with its full stop. */
export function expandAbbreviations(
  text: string,
  expansions: Map<string, string>,
): string {
  return text.replace(/([\p{L}\d]+)\.?/gu, (match, word: string) => {
    const expansion = expansions.get(deburr(word).toLowerCase());
    return expansion ? `${expansion} ` : match;
  });
}

export function expandPlaceAbbreviations(text: string): string {
  return expandAbbreviations(text, PLACE_ABBREVIATIONS);
}
