import { formatProductName } from "../product-name";

test.each([
  ["LTE C0ND CAMP 395G", "Leite Condensado Camp 395 g"],
  ["ACUC REF UNIAO 1KG", "Açúcar Refinado União 1 kg"],
  ["FEIJ CAR KICALDO 1K", "Feijão Carioca Kicaldo 1 kg"],
  ["SAB PO OMO 1 6KG", "Sabão em Pó Omo 1,6 kg"],
  ["SAB DOVE 90G", "Sabonete Dove 90 g"],
  ["CEBOLA BCA KG", "Cebola Branca"],
  ["CERV SKOL LT 350ML C/12", "Cerveja Skol Lata 12 × 350 ml"],
  ["REFRIG COCACOLA S/ACUC 1,5LT", "Refrigerante Coca-Cola sem Açúcar 1,5 L"],
  ["OVO BCO C/30", "Ovo Branco 30 un"],
  ["PAO HAMB PANCO 200G C/4", "Pão de Hambúrguer Panco 200 g (4 un)"],
  ["SUCO UVA 1L", "Suco de Uva 1 L"],
  ["SORV NAPOLITANO 2L", "Sorvete Napolitano 2 L"],
  ["REFRIG FANTA LT UVA 350ML", "Refrigerante Fanta Uva Lata 350 ml"],
  ["PILAO CAFE TRAD 500G", "Café Pilão Tradicional 500 g"],
  ["YAKULT 80G YAKULT 80G", "Yakult 80 g"],
  ["BOLO COCO C/ RECHEIO COCO", "Bolo de Coco com Recheio Coco"],
  ["OVOS VMOS C/20", "Ovos Vermelhos 20 un"],
  ["12300 SUCO UVA 1L L4P3", "Suco de Uva 1 L"],
  ["OVO LAR C/12", "Ovo Lar 12 un"],
  ["JOGO CAMA INF", "Jogo Cama Inf"],
  ["BISC MARIL MAIZ 170G", "Biscoito Maisena Marilan 170 g"],
  ["CREME LEITE ITALAC TR", "Creme de Leite Italac"],
  ["CR D COLGATE 90G", "Creme Dental Colgate 90 g"],
  ["DESINF BH 2L", "Desinfetante BH 2 L"],
  ["TOMATE CARMEM EXT", "Tomate Carmem Extra"],
  ["NECT NUTRI 200ML", "Néctar Nutri 200 ml"],
  ["FRALDA PAMPERS G", "Fralda Pampers G"],
  ["LEITE TIPO A", "Leite Tipo A"],
  ["HF UVA RUBI 500G", "Uva Rubi 500 g"],
  ["SAB DOVE L+P-", "Sabonete Dove"],
  ["PAPEL HIG NEVE FD 30M C/12", "Papel Higiênico Neve Folha Dupla 30m 12 un"],
  ["FOLHA ALUM WYDA 30CMX7,5M", "Papel-Alumínio Wyda 30cmx7,5m"],
  ["CANUDO DE PAPEL REF: 6197-D", "Canudo de Papel"],
])("%s is named %s", (rawText, expectedName) => {
  expect(formatProductName(rawText)).toBe(expectedName);
});

test.each([
  "Extrato de Própolis 30 ml",
  "Coração do Queijo Parmesão",
  "Polpa de Maracujá 100 g",
  "Petit Gâteau de Chocolate",
  "Desloratadina 5mg",
  "Cerveja Stella Artois Pure Gold",
  "Arroz Camil Reserva Especial",
  "Salgadinho Cheetos Lua",

  "Shake Baunilha",
  "Chicken Thighs",
  "Picolé Frutos de Goiás",
  "Azeitona Recheada com Pimentão",
])("the whole name %s stays as it is", (name) => {
  expect(formatProductName(name)).toBe(name);
});

test.each([
  ["SOB FRIMESA CHOC", "Sobremesa Láctea Frimesa Chocolate"],
  ["BEB DE AMENDOA 1L", "Bebida Vegetal de Amêndoa 1 L"],
  ["LEITE UHT SEM PIRACANJUBA 1L", "Leite UHT Semidesnatado Piracanjuba 1 L"],
  ["LEITE COND SEM 395G", "Leite Condensado Semidesnatado 395 g"],
  ["SH SEDA S.O.S", "Shampoo Seda SOS"],
  ["IOG ZR LACT", "Iogurte Zero Lactose"],
  ["CAFE PILAO VCO", "Café Pilão Vácuo"],
  ["BISC SCHAR S/GLU", "Biscoito Schär sem Glúten"],
  ["LASANHA 4QUEIJO", "Lasanha de Quatro Queijos"],
])("the abbreviations of %s give %s", (rawText, expectedName) => {
  expect(formatProductName(rawText)).toBe(expectedName);
});

test.each([
  ["MAIONESE SC", "Maionese Sachê"],
  ["VH TT SC", "Vinho Tinto Seco"],
  ["RACAO GATOS AD CAST", "Ração Gatos Adulto Castrado"],
  ["LIMP VEJA COZ", "Limpador Veja Cozinha"],
  ["SOBRECOXA LAR", "Sobrecoxa Lar"],
  ["PIMENTAO VD KG", "Pimentão Verde"],
  ["PAO S/G", "Pão sem Glúten"],
  ["AMAC DOWNY INT", "Amaciante Downy Int"],
])("the category decides that %s is %s", (rawText, expectedName) => {
  expect(formatProductName(rawText)).toBe(expectedName);
});

test.each([
  ["U for V", "UINHO TTO 750ML", "Vinho Tinto 750 ml"],
  ["U for V in an abbreviation", "CERU SKOL", "Cerveja Skol"],
  ["H for M", "HARG QUALY", "Margarina Qualy"],
  ["N for M", "TONATE ITALIANO", "Tomate Italiano"],
  ["D for O", "CENDURA", "Cenoura"],
  ["digits for letters", "5A80NETE", "Sabonete"],
])("repairs %s", (_case, rawText, expectedName) => {
  expect(formatProductName(rawText)).toBe(expectedName);
});

test.each([
  ["a short word that resembles a kind", "MATA MOSCA", "Mata Mosca"],
  ["a word that resembles a brand", "CHOC GRAMADO", "Chocolate Gramado"],
])("does not repair %s", (_case, rawText, expectedName) => {
  expect(formatProductName(rawText)).toBe(expectedName);
});
