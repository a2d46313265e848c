/*
 * Entries are separated by commas. `=` joins spellings with one meaning, `|` adds an abbreviation of a spelling,
 * and `/a` marks an adjective that has a feminine form.
 */

/** Words that make a different product. Two words of one group exclude each other. */
export const VARIANT_GROUPS = {
  type: `
    Integral|int|integ|intg|integr|inte, Desnatado/a|desn|desnat|desna,
    Semidesnatado/a|semi|s des|semid|semidesn|semidesnat|semi desn|semi desnat|semi des|s desn|s desnatado,
    Parboilizado|parb|parbo|parboil|parbol|parbolizado|parborizado, Arbóreo, Carioca|carioquinha, Fradinho,
    Refinado/a|refin, Rajado, Cristal|crist, Demerara, Mascavo,
    Extra Virgem|ext virgem|ex virgem|ext virg|extra virg|ex virg|ext vir|ex vir|e virgem|e v, Virgem, Grego, Angus,
    Cabernet Sauvignon|cabernet|cab sau|cabernet sauv|cab sauv|cab sauvignon, Carménère, Chardonnay|chard, Malbec,
    Merlot, Sauvignon Blanc|sauv blanc|sauv bl, Tannat, Pinot Noir, Brut, Primeira|1a, Segunda|2a, Caipira|caip,
    Bovino/a|bov, Suíno/a|suin|sui=Porco,
    Extra Forte|ext forte|ex forte|extra fort|e forte|ext fort|ex fort|ext for|extra f,
    Meio Amargo|semi amargo|m amargo|meio amar|meio amarg|meio am|m amar|m amarg, Amargo, Tinto|tto, Rosé,
    Puro Malte|p malte, Duplo Malte|d malte, Malzbier|malzb, Escuro/a, Weiss, Bock, Noturno/a=Noite, IPA, Azedo,
    Aerossol|aero|aer|aerosol, Roll-on|rolon|rol on, Folha Dupla|f d|f dupla|f dupl|f dup|fd dupla|fl dupla,
    Folha Simples|f s|f simples, Folha Tripla|f tripla`,
  color: `
    Branco/a|bco|bca|bc|branc|bran, Preto/a|pto|pta|prt|pret, Vermelho/a|verm|vm|vmo, Verde|vde|vds, Amarelo/a, Roxo/a,
    Azul`,
  form: `
    Ralado/a|ral, Sólido/a, Fatiado/a|fat|ft, Defumado/a|def, Cozido/a|coz, Temperado/a|temp, Concentrado/a|conc,
    Seco/a, Demi-Sec, Suave|sv, Refil, Desidratado/a|desid, Assado/a, Frito/a, Descascado/a, Picado/a`,
  flavor: `
    Abacate, Abacaxi|abac|abx|abacax, Abóbora, Açaí, Acerola, Alecrim, Alho, Ameixa|amei|ameix, Amêndoa, Amendoim|amend,
    Amora, Arroz, Atum, Aveia, Avelã, Azeitona, Bacon, Banana|ban, Barbecue|bbq, Beijinho, Baunilha|baun|bauni,
    Blueberry=Mirtilo, Brigadeiro|brig, Brócolis, Cacau, Café, Caju, Calabresa|calab, Camarão, Camomila, Canela,
    Capim-Limão|capim lim, Cappuccino, Caramelo|caram=Caramel, Carne, Castanha|cast, Catupiry, Cebola|ceb, Cenoura|cen,
    Cereja, Cheddar, Chocolate|choc|choco|cho, Churrasco|churr|chur, Churros, Citrus, Coco, Cola, Costela, Cranberry,
    Cupuaçu, Damasco, Doce de Leite|doce leite|d leite|dc leite|doc leite, Erva-Cidreira|cidreira, Erva-Doce, Ervas,
    Espinafre, Eucalipto|euc|eucal, Feijão, Figo, Flocos, Floral, Framboesa|framb, Frango|fg|frg|fgo|fran|frang,
    Frutas Amarelas|frut amar|fr amar, Frutas Cítricas|frut citr|fr citr|fr citricas,
    Frutas Vermelhas|frut verm|f vermelhas|fr verm|frutas verm|frut vermelhas|fr vermelhas|f verm|frutas ver|frut ver|frt verm|fts verm|fr vm,
    Galinha|gal|galin, Gengibre|geng, Goiaba|goi|goia, Graviola, Groselha, Guaraná|guar, Hibisco, Hortelã|hort,
    Jabuticaba, Kiwi, Laranja|lar|larj|lara|laran, Lavanda|lavan, Legumes|leg, Leite|lte, Lichia, Limão|lim, Maçã,
    Maçã Verde, Mamão, Mandioca, Manga, Manjericão|manj, Manteiga|mant, Maracujá|marac|mrc|maracu, Mel, Melancia, Melão,
    Menta, Milho, Morango|mor|mrg|morg|mora|moran|mgo, Napolitano|napol, Sem Sabor|s sabor, Neutro|neu|neut, Nozes,
    Óleo, Orégano, Paçoca, Palmito, Parmesão|parm, Peixe, Pera, Pêssego|pess|pesse, Picanha, Picante, Pimenta|pim,
    Pinho, Pistache, Pitaia|pitaya, Pizza, Presunto|pres, Quatro Queijos|4 queijos|4 queijo|4 qjos|4 qjo|4 queij|4q,
    Queijo|qjo|qj|queij, Requeijão|req|requeij, Salmão, Salsa, Tamarindo, Tangerina|tange|tanger=Mexerica, Tomate|tom,
    Tubaína, Tutti-Frutti|t frutti|t fruti|tutti frut|tutti fruti|tuti fruti|tuti frutti|t frut, Uva`,
  salt: "Com Sal|c sal|csal|c s, Sem Sal|s sal|ssal|s s",
  gas: "Com Gás|c gas|cgas|c g, Sem Gás|s gas|sgas|s g",
  yeast: "Com Fermento|c ferm|c fer, Sem Fermento|s ferm|s fer",
  bone: "Com Osso|c osso|c o|cosso, Sem Osso|s osso|s o|sosso",
  pit: "Com Caroço|c caroco|c car, Sem Caroço|s caroco|s caroc|s car|sem caroc",
  seed: "Sem Semente|s semente|s sement|sem sement|s sem|ssemente",
  wings: "Com Abas|c abas|c aba|c ab, Sem Abas|s abas|s aba|s ab",
  audience:
    "Infantil|inf=Kids, Adulto|adt, Masculino|masc, Feminino|fem, Cães|cao, Gatos, Filhotes=Filhote",
  /** These are always printed, so a description without them names the regular product. */
  diet: `
    Zero|zer|zr=Zero Açúcar|zero acuc|z acuc|zr acuc|zr acucar|zero ac|zr ac=Sem Açúcar|s acucar|sacucar|s acuc|s ac|sem acuc=Diet=Sugar Free=Zero Adição de Açúcar=Baixa Caloria|baixa cal|b cal,
    Light|ligth|lgt,
    Zero Lactose|zl|zr lac|zr lact|zr lactose|0 lac|0 lact|z lact|zero lac|zero lact|z lactose|z lac|0 lactose=Sem Lactose|s lactose|s lact|s lac|sem lac|sem lact=Lacfree,
    Descafeinado|descaf|decaf,
    Sem Álcool|s alcool|s alc|sem alc=Zero Álcool|zero alc|0 alc|0 alcool|0 0|0 0 alc|0 0 alcool,
    Orgânico/a|org=Organic`,
};
export type VariantGroup = keyof typeof VARIANT_GROUPS | "grade";

/** Sizes in words. They are optional, so that loose goods stay one product, but two of them exclude each other. */
export const GRADE_WORDS =
  "Mini, Pequeno/a|peq|pq, Médio/a, Grande|gde|gd|grd, Jumbo";

/** Containers. Two different ones make a different product; a description often names none. */
export const CONTAINER_WORDS = `
  Lata|lta=Latão, Garrafa|gf|gfa|grf|garr=PET=Long Neck|ln|l n|lneck, Vidro|vd|vdr|vdo, Sachê|sachet|sach|sch`;

/** Words that one chain prints and another omits for the same product. */
export const OPTIONAL_WORDS = `
  Tradicional|trad|trd|tra|tradic|tradi=Original|orig|origin=Clássico/a|class|clas=Classic=Regular,
  Tipo 1|t1|tp1|t 1|tp 1, UHT=Longa Vida|l vida|lv|l v, Natural|nat, Sabor|sbr|sb, Cremoso/a|crem, Líquido/a|liq|lq, Pó,
  Instantâneo/a|inst|instant, Torrado/a|torr, Moído/a, Fresco/a, Congelado/a|cong, Resfriado/a|resf, Gelado/a|gelad,
  Granel|agranel|gnel|grnl, Especial|esp, Forte|fort, Extra|ext, Fino/a, Longo, Agulhinha, Inteiro/a, Pronto/a,
  Nacional|nac, Importado/a|imp|impo|import, Pilsen, Lager, Sleek,
  Parcialmente Desnatado|parc desn|parc desnat|parc desnatado, Saquinhos|saq, Pacote|pct|pac, Caixa|cx|cxa,
  Bandeja|bdj|bdja|bj|bd|band, Pote|pt, Frasco|frc, Tetra Pak|tp, Fardo|fd, Pack, Almofada|almof|alm, Vácuo|vac|vco,
  Embalagem, Novo/a, Sortido/a|sort, Adoçado/a, Salgado/a, Sêmola|semol=Semolado, Comprimidos|cp|cpr|cpd, Gotas|gts,
  Crocante|croc, Premium|prem, Econômico/a|econ, Caseiro/a, Pasteurizado/a, Cartela|ct, Comum, Conserva|cons, Multi,
  Pouch|pch, Squeeze|sqz, Display, Fatias, Pedaço|pedac|ped|pd, Recheio, Retornável|ret|retorn, Triturado/a,
  Tamanho|tam, Kit, Avulso/a, Solto/a, Diversos|div, Maço, Peça, Graúdo/a, Miúdo/a, Selecionado/a|selec,
  Hidropônico/a|hidrop, Lavado/a|lavad, Saco, Sacola, Copo, Mais, Longo Fino|lf, IQF, Galão|gl, Rolo|rl`;

/** Other words of descriptions, which have no role but are written out. */
export const PLAIN_WORDS = `
  Aconchego, Alcalina|alcal, Antibacteriano|antibac|antib|antibact, Anticáries|antic, Antitártaro, Argentino/a|arg,
  Artesanal|artes, Assa Fácil, Bolonhesa|bolonh, Branqueador, Campestre, Cereais, Chileno/a|chil, Cítrico/a|citr,
  Completo/a|compl, Cozinha, Cubos, Descartável|desc|descart, Desfiado/a|desf, Dianteiro|diant, Fibras, Fininha,
  Flocos Finos|f finos|ff, Frescor, Gourmet|gourm, Hidratação, Intenso/a, Invisible|invis, Italiano/a, Jasmim, Magro/a,
  Maltado, Marinho, Mastigável|mastig, Mimoso, Misto/a, Moscatel, Nutrição, Perfumado/a|perf, Pérola, Português|port,
  Primavera, Proteção, Químico|quim, Reconstrução, Reservado, Resistente, Restauração, Sem Capa|s capa,
  Sem Casca|s casca, Com Casca|c casca, Sem Pele|s pele, Com Pele|c pele,
  Sem Glúten|s gluten|s glut|s glu|sem glut|sem glu, Zero Glúten|zr glut|zr gluten|zero glut, SOS|s o s,
  Lavagem Perfeita|lav perfeita|lav perf, Pure Gold, Pure Fresh, Pure Fruit, Pure Life, Anticaspa|antcaspa,
  Bisnaga|bisn, Himalaia, Gatilho, Castrado, Santa|sta, Silvestre, Traseiro|tras, Tripla Ação|t acao|trip acao,
  Tropical, Vegano/a`;

/** Sale units and advertising, which say nothing in a product's name. */
export const OMITTED_WORDS = new Set([
  "un",
  "und",
  "unid",
  "uni",
  "unit",
  "unitario",
  "promocional",
  "prom",
  "kgs",
  "unidade",
  "unidades",
  "kg",
  "pc",
  "pce",
  "cada",
  "emb",
  "promo",
  "promocao",
  "oferta",
  "ev",
  "flv",
  "kilo",
  "quilo",
]);

/** Default variants, which a description may omit. */
export const USUAL_VARIANTS = [
  "Com Sal",
  "Sem Gás",
  "Sem Fermento",
  "Refinado",
  "Puro Malte",
  "Adulto",
];

/** Flavours that take no preposition: "Sorvete Napolitano", but "Sorvete de Coco". */
export const ADJECTIVE_FLAVORS = new Set([
  "Citrus",
  "Floral",
  "Napolitano",
  "Neutro",
  "Picante",
]);

/** Other words of product names that have an accent or resemble a kind. */
export const ACCENTED_WORDS = `
  AA AAA PET Vi Ácido Águia Alívio Cárie Diária Diário Império Lámen Recém Xerém Aço Acrílico Alcoólica Alcoólico
  Alérgico Amazônia Antibactéria Antisséptico Árabe Arábica Aromático Ativação Atlântico Automático Avó Balsâmico Básico
  Bebê Bebês Botânico Braço Búfala Cabeça Caçarola Caçula Calça Cálcio Cozinha Tortinha Califórnia Câmera Capitão
  Cápsulas Cardápio Cerâmica Chinês Cítrica Cítricas Cítrico Cítricos Colágeno Criança Crianças Dália Dr Delícia
  Delícias Descartáveis Dietético Dinâmico Dúzia Econômica Econômico Elástico Elétrica Elétrico Energética Específico
  Esperança Estética Exótico Fácil Família Fantástico Flexível Flúor Força Fotográfico Francês Frigorífico Galão Gaúcha
  Gaúcho Genérico Glúten Goiás Graça Grão Grãos Grátis Hambúrgueres Hialurônico Higiênica Higiênico Holandês Iguaçu
  Índia Íntimo Itália Jabá Japonês João José Laço Lança Lápis Látex Lático Lençol Lilás Lírio Louça Louças Macadâmia
  Maçãs Maciço Maço Mãe Mágica Mágico Magnésio Mamãe Máquina Máxima Máximo Média Médio Mediterrâneo Metálico México Mr
  Mínimo Música Oceânico Óculos Ômega Orquídea Ótimo Pães Papéis Paraná Pastéis Pé Peça Peças Pedaço Pedaços Pérola Pés
  Pétalas Plástica Plástico Poço Português Potássio Prática Prático Prêmio Probiótico Proteção Químico Rápida Rápido
  Reciclável Relógio Roça Rústica Rústico Sabiá Sanduíche São Saúde Sensíveis Sensível Silício Sintético Sódio Suíça
  Suíço Tábua Tênis Terapêutico Térmica Térmico Típico Tônico Três Úmida Úmido Único Vênus Vitamínico Vitória Vovó Vovô
  Xícara Animais Arranjo Chácara Coelho Marca Pegador Pinça Pino Piranha Porta Rolinho Têmpera Tomada Tricô Alicate
  Bandana Bocal Bomba Caminho Cartão Centro Combo Corda Corrente Disco Ducha Gancho Leiteira Miolo Mouse Olho Palheta
  Placa Rainha Renovador Saladeira Solvente Tinta Trio Glass Moringa Pausa Regador Serve Water Alma Boca Cabo Colorido
  Fruit Gold Master Mattel Spritz Stevia Carmem Carmen Nutri Margarida Cortina Lua House Hora Praia Céu Coroa Hand Palma
  Gatinha Baião Leste Letra Helado Meião Unida Bicho Shake Sales Colar Linha Crepe Aroma Grano Casarão Match Brown Pires
  Panda Chupa Clips Chip Lance Pista Torre Pinta Cacao Reserva Prime Natura Hidro Malta Chile Prima Fatia Mosca Garra
  Hidra Hidrata Milk Secador Torres Frutta Beta Jundiaí Pescados Presidente Arco Mega Crema Guarda Maciez Reparação
  Verão Sertão Tradição Seleção Equilíbrio Sedução Buquê Unicórnio Química Ceramidas Açúcares Karitê Empório Bordô Manhã
  Raças Sênior Rícino Mãos Multigrãos Antônio Grelha Hydra Pro Aromas Dura Grand Matura`;

/** Words that spell like a kind, but seldom are one after the noun: "Pure Gold" has no "Purê". */
export const UNACCENTED_WORDS = "Pure Sua";
