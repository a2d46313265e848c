/*
 * Entries are separated by commas. `=` joins spellings with one meaning, `|` adds an abbreviation of a spelling,
 * and `/a` marks an adjective that has a feminine form.
 */

/** Words that make a different product. Two words of one group exclude each other. */
export const VARIANT_GROUPS = {
  type: `
    Integral|int|integ|intg, Desnatado/a|desn|desnat, Semidesnatado/a|semi|semid|semidesn|semi desn|semi desnat,
    Parboilizado|parb|parbo|parbolizado, Arbóreo, Carioca|carioquinha, Fradinho, Refinado/a|refin, Cristal|crist, Demerara,
    Mascavo, Extra Virgem|ext virgem|ex virgem|ext virg|extra virg|e v, Virgem, Grego, Caipira, Bovino/a|bov, Suíno/a|suin,
    Extra Forte|ext forte|ex forte|extra fort|e forte, Meio Amargo|m amargo|meio amar|m amar, Amargo, Tinto|tto, Rosé,
    Puro Malte|p malte, Malzbier, IPA, Azedo, Aerossol|aero|aer|aerosol, Roll-on, Folha Dupla|f dupla|fd dupla|fl dupla,
    Folha Simples|f simples, Folha Tripla|f tripla`,
  color: `
    Branco/a|bco|bca|bc, Preto/a|pto|pta, Vermelho/a|verm|vm|vmo, Verde|vde, Amarelo/a, Roxo/a, Azul`,
  form: `
    Ralado/a|ral, Sólido/a, Fatiado/a|fat, Defumado/a|def, Cozido/a|coz, Temperado/a, Concentrado/a|conc, Seco/a, Suave,
    Refil`,
  flavor: `
    Abacaxi|abac|abx, Açaí, Acerola, Alho, Ameixa, Amêndoa, Amendoim, Amora, Arroz, Avelã, Aveia, Bacon, Banana|ban, Baunilha|baun,
    Blueberry=Mirtilo, Brigadeiro, Cacau, Café, Caju, Calabresa|calab, Camarão, Camomila, Canela, Caramelo, Carne, Castanha|cast, Cebola,
    Cenoura, Cereja, Cheddar, Chocolate|choc|choco, Churrasco|churr, Coco, Cola, Costela, Damasco, Doce de Leite|doce leite|d leite,
    Erva-Doce, Ervas, Eucalipto, Feijão, Flocos, Floral, Framboesa, Frango|fg|frg|fgo|fran, Frutas Vermelhas|frut verm|f vermelhas|fr verm|frutas verm,
    Galinha|gal, Gengibre, Goiaba|goi, Graviola, Guaraná|guar, Hortelã, Jabuticaba, Kiwi, Laranja|lar|larj, Lavanda, Legumes|leg, Leite|lte,
    Limão|lim, Maçã, Mamão, Mandioca, Manga, Manjericão, Manteiga, Maracujá|marac, Mel, Melancia, Melão, Menta, Milho, Morango|mor|mrg|morg,
    Napolitano, Neutro, Nozes, Óleo, Parmesão, Peixe, Pera, Pêssego|pess, Picanha, Picante, Pimenta, Pinho, Pistache, Pitaia|pitaya, Pizza,
    Presunto, Queijo|qjo, Requeijão, Salsa, Tamarindo, Tangerina=Mexerica, Tomate, Tutti-Frutti, Uva`,
  salt: "Com Sal|c sal|c s, Sem Sal|s sal|s s",
  gas: "Com Gás|c gas|c g, Sem Gás|s gas|s g",
  yeast: "Com Fermento|c ferm|c fer, Sem Fermento|s ferm|s fer",
  bone: "Com Osso|c osso, Sem Osso|s osso",
  pit: "Com Caroço|c caroco|c car, Sem Caroço|s caroco|s car",
  wings: "Com Abas|c abas|c ab, Sem Abas|s abas|s ab",
  audience:
    "Infantil|inf=Kids, Adulto|adt, Masculino|masc, Feminino|fem, Cães|cao, Gatos, Filhotes",
  /** These are always printed, so a description without them names the regular product. */
  diet: `
    Zero=Zero Açúcar|zero acuc|z acuc=Sem Açúcar|s acucar|s acuc|s ac|sem acuc=Diet=Sugar Free=Zero Adição de Açúcar=Baixa Caloria|baixa cal|b cal, Light|ligth|lgt,
    Zero Lactose|zero lac|zero lact|z lactose|z lac|0 lactose=Sem Lactose|s lactose|s lact|s lac, Descafeinado|descaf|decaf,
    Sem Álcool|s alcool|s alc=Zero Álcool|zero alc|0 alc|0 alcool, Orgânico/a|org`,
};
export type VariantGroup = keyof typeof VARIANT_GROUPS;

/** Containers. Two different ones make a different product; a description often names none. */
export const CONTAINER_WORDS = `
  Lata|lta=Latão, Garrafa|gf|gfa|grf|garr=PET=Long Neck|ln|l n|lneck, Vidro|vd|vdr, Sachê|sachet|sach|sch`;

/** Words that one chain prints and another leaves out for the same product. */
export const OPTIONAL_WORDS = `
  Tradicional|trad|trd|tra=Original|orig=Clássico/a=Regular, Tipo 1|t1|tp1|t 1|tp 1, UHT=Longa Vida|l vida|lv|l v, Natural|nat, Sabor|sbr,
  Cremoso/a|crem, Líquido/a|liq, Pó, Instantâneo/a|inst|instant, Torrado/a|torr, Moído/a, Fresco/a, Congelado/a|cong, Resfriado/a|resf,
  Gelado/a, Granel, Especial|esp, Forte|fort, Extra|ext, Fino/a, Longo, Agulhinha, Inteiro/a, Pronto/a, Nacional|nac, Importado/a|imp, Pilsen,
  Pacote|pct|pac, Caixa|cx|cxa, Bandeja|bdj|bj|bd|band, Pote|pt, Frasco|fr, Tetra Pak|tp, Fardo|fd, Pack, Almofada|almof, Vácuo, Embalagem|emb,
  Promoção|promo, Oferta, Novo/a, Grande|gde, Pequeno/a|peq, Médio/a, Sortido/a|sort, Adoçado/a, Salgado/a, Sêmola, Comprimidos|cp|cpr|cpd|comp, Gotas|gts`;

/** Sale units, which say nothing in a product's name. */
export const OMITTED_WORDS = new Set([
  "un",
  "und",
  "unid",
  "unidade",
  "unidades",
  "kg",
  "pc",
  "pce",
  "cada",
]);

/** The variants that go without saying, so that a description may leave them out. */
export const USUAL_VARIANTS = [
  "Com Sal",
  "Sem Gás",
  "Sem Fermento",
  "Refinado",
  "Puro Malte",
  "Adulto",
];

/** Other words of product names that have an accent. */
export const ACCENTED_WORDS = `
  Ácido Aço Antisséptico Aromático Ativação Básico Cálcio Cápsulas Cítrico Cítricas Cítricos Colágeno Dietético
  Econômica Econômico Elástico Fácil Família Francês Galão Grão Grãos Higiênica Higiênico Índia Japonês Lírio Macadâmia
  Mãe Mágico Máquina Máximo Média Médio Ômega Pé Pedaço Pedaços Pétalas Plástica Plástico Prático Prêmio Proteção Químico Rápido Rústica
  Rústico Sanduíche Saúde Sódio Suíço Térmica Úmido Único Vitória`;
