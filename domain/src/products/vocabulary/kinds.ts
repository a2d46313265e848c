import type { ProductCategory } from "../product";

/**
 * The names of groceries, without brand, flavour or size. Entries are separated by commas, and `|` adds another
 * name for an entry. A description has a kind when it has all of its words, so "Leite de Coco" outranks "Leite".
 */
export const KINDS_BY_CATEGORY: Record<
  Exclude<ProductCategory, "other">,
  string
> = {
  produce: `
    Abacate, Abacaxi, Abóbora|jerimum, Abóbora Cabotiá|abobora japonesa, Abobrinha, Acelga, Acerola, Agrião,
    Aipo|salsão, Alecrim, Alface, Alface Americana, Alface Crespa, Alho, Alho-Poró, Almeirão, Ameixa,
    Atemoia, Banana, Banana da Terra, Banana Maçã, Banana Nanica|banana caturra, Banana Prata,
    Batata|batata inglesa|batata lavada|batata monalisa, Batata Asterix|batata rosada, Batata Baroa|mandioquinha,
    Batata Doce, Berinjela, Beterraba, Brócolis, Caju, Caqui, Cará, Carambola, Cebola, Cebolinha, Cenoura,
    Cheiro-Verde, Chicória, Chuchu, Coco, Coentro, Cogumelo, Couve|couve manteiga, Couve-Flor, Escarola,
    Espiga de Milho, Espinafre, Figo, Gengibre, Goiaba, Hortelã, Inhame, Jabuticaba, Jiló, Kiwi, Laranja,
    Laranja Bahia, Laranja Lima, Laranja Pera, Lichia, Limão|limao tahiti|limao taiti, Limão Siciliano, Maçã,
    Maçã Fuji, Maçã Gala, Maçã Verde, Mamão, Mamão Formosa, Mamão Papaia, Mandioca|aipim|macaxeira, Manga, Manga Palmer,
    Manga Tommy, Manjericão, Maracujá, Maxixe, Melancia, Melão, Morango, Nabo, Nectarina, Pepino, Pepino Japonês, Pera,
    Pêssego, Pimentão, Pinhão, Pitaia, Quiabo, Rabanete, Repolho, Rúcula, Salsa|salsinha, Tâmara,
    Tangerina|mexerica|bergamota|ponkan, Tomate, Tomate Cereja|tomate grape, Tomate Italiano, Uva, Vagem`,
  meat: `
    Acém, Alcatra, Asa de Frango, Bife, Bisteca, Bucho, Carne, Carne de Sol, Carne Moída,
    Carne Seca|charque, Carré, Chuleta, Contrafilé|contra file, Coração de Frango, Cordeiro, Costela, Costelinha,
    Coxa de Frango, Coxa e Sobrecoxa|coxa sobrecoxa frango, Coxão Duro, Coxão Mole, Coxinha da Asa, Cupim, Espetinho,
    Fígado, Filé, Filé de Frango, Filé de Peito|frango file peito, Filé Mignon, Filezinho, Fraldinha, Frango,
    Frango a Passarinho, Lagarto, Linguiça, Linguiça Toscana, Lombo, Maminha, Meio da Asa, Mocotó, Moela,
    Músculo, Ossobuco, Paleta, Panceta, Patinho, Peito de Frango|frango peito, Pernil, Peru, Picanha, Rabada, Sassami,
    Sobrecoxa, Tender, Toucinho`,
  fish: `
    Atum, Bacalhau, Cação, Camarão, Corvina, Filé de Merluza, Filé de Peixe, Filé de Salmão, Filé de Tilápia, Kani,
    Lula, Merluza, Mexilhão, Peixe, Pescada, Polvo, Salmão, Sardinha, Tambaqui, Tilápia`,
  deli: `
    Apresuntado, Bacon, Blanquet, Fiambre, Mortadela, Paio, Patê, Peito de Peru|pto peru, Pepperoni, Presunto, Queijo,
    Queijo Brie, Queijo Camembert, Queijo Coalho, Queijo Cottage, Queijo do Reino, Queijo Gorgonzola|gorgonzola,
    Queijo Gouda, Queijo Minas, Queijo Minas Frescal|queijo frescal, Queijo Minas Padrão, Queijo Mussarela|mussarela,
    Queijo Parmesão|parmesao, Queijo Prato, Queijo Processado, Queijo Provolone|provolone, Ricota, Salame, Salaminho,
    Salsicha`,
  dairy: `
    Bebida de Soja, Bebida Láctea, Bebida Vegetal, Chantilly, Coalhada, Composto Lácteo, Cream Cheese, Creme de Leite,
    Creme de Ricota, Creme Vegetal, Flan, Iogurte, Kefir, Leite, Leite Condensado, Leite de Cabra, Leite de Soja,
    Leite em Pó, Leite Fermentado, Leite Vegetal, Manteiga, Margarina, Mistura Láctea, Nata, Petit Suisse, Requeijão,
    Sobremesa Láctea`,
  eggs: "Ovo, Ovo de Codorna",
  bakery: `
    Baguete, Bisnaguinha|bisnaga|pao bisnaguinha, Bolinho, Bolo, Broa, Brownie, Chocotone, Colomba, Coxinha, Croissant,
    Cuca, Empada, Empanada, Esfiha|esfirra, Muffin, Panetone, Pão, Pão de Alho, Pão de Forma, Pão de Hambúrguer,
    Pão de Hot Dog, Pão de Leite, Pão de Mel, Pão de Queijo, Pão Doce, Pão Francês|pao de sal, Pão Sírio, Pastel,
    Rosca, Sanduíche, Sonho, Suspiro, Torrada, Torta, Tortilha`,
  grains: `
    Arroz, Aveia|aveia em flocos, Canjica, Cereal, Cereal Matinal, Chia, Farelo, Farelo de Aveia, Feijão, Gergelim,
    Granola, Grão-de-Bico, Lentilha, Linhaça, Milho de Pipoca, Mingau, Proteína de Soja, Quinoa, Risoto, Semente,
    Trigo para Quibe`,
  pasta: `
    Capeletti|capelete, Macarrão, Macarrão Espaguete|espaguete|massa espaguete, Macarrão Instantâneo|miojo|lamen,
    Macarrão Parafuso|massa parafuso|fusilli, Macarrão Penne|penne|massa penne, Massa, Massa para Lasanha,
    Massa para Pastel, Massa para Pizza, Nhoque, Ravióli, Talharim`,
  pantry: `
    Açúcar, Açúcar de Confeiteiro, Adoçante, Alcaparra, Amido de Milho, Azeite|azeite de oliva, Azeitona, Banha,
    Bicarbonato de Sódio|bicarbonato, Champignon, Coco Ralado|coco r|coco ral, Corante, Creme de Cebola, Cuscuz,
    Emulsificante, Ervilha, Essência, Extrato de Tomate, Farinha, Farinha de Arroz, Farinha de Aveia,
    Farinha de Mandioca, Farinha de Milho, Farinha de Rosca, Farinha de Trigo, Farinha Láctea, Farofa, Fécula,
    Feijoada, Fermento, Fermento Biológico, Flocão|flocao de milho|flocos de milho, Flocão de Arroz, Fubá, Glucose,
    Gordura Vegetal, Leite de Coco, Mel, Melado, Milho Verde|milho em conserva, Mistura para Bolo, Molho de Tomate,
    Óleo, Óleo de Canola, Óleo de Coco, Óleo de Girassol, Óleo de Milho, Óleo de Soja, Palmito, Passata,
    Pepino em Conserva, Pêssego em Calda, Polenta, Polpa de Tomate, Polvilho, Purê, Sagu, Sal, Sal Grosso,
    Seleta de Legumes, Sopa|sopao, Tapioca|goma de tapioca|goma de mandioca, Tomate Pelado, Tomate Seco, Uva Passa`,
  condiments: `
    Açafrão, Amaciante de Carne, Caldo, Canela, Chimichurri, Colorau|colorifico, Cominho, Cravo, Cúrcuma, Curry,
    Ketchup, Louro, Maionese, Molho, Molho Barbecue, Molho de Alho, Molho de Pimenta, Molho Inglês,
    Molho Shoyu|shoyu|molho de soja, Mostarda, Noz-Moscada, Orégano, Páprica, Pimenta, Pimenta-do-Reino, Tempero,
    Vinagre`,
  coffee: `
    Achocolatado, Achocolatado em Pó, Cacau em Pó, Café, Café em Cápsula|capsula de cafe, Café em Grãos, Café Solúvel,
    Cappuccino, Chá, Chá Mate, Chocolate em Pó, Erva-Mate, Filtro de Café|filtro de papel|coador de papel`,
  snacks: `
    Amêndoa, Amendoim, Barra de Cereal|barrinha de cereal, Barra de Proteína, Batata Chips|batata frita, Batata Palha,
    Biscoito|bolacha, Biscoito Água e Sal, Biscoito Amanteigado, Biscoito Champanhe,
    Biscoito Cream Cracker|cream cracker, Biscoito de Polvilho, Biscoito Maisena, Biscoito Maria, Biscoito Recheado,
    Biscoito Wafer|wafer, Castanha, Castanha de Caju, Castanha-do-Pará, Cookie|biscoito cookie, Nozes, Pipoca|popcorn,
    Pipoca de Micro-ondas|pipoca microondas, Rosquinha, Salgadinho, Sequilho|biscoito sequilho, Snack, Torresmo`,
  sweets: `
    Alfajor, Arroz Doce, Bala, Bananada, Bombom, Calda, Chiclete|goma de mascar|chicle,
    Chocolate|barra de chocolate|tablete, Cobertura, Cocada, Confeito, Creme de Avelã, Doce, Doce de Leite|dc leite,
    Drops, Gelatina, Geleia, Goiabada, Granulado|chocolate granulado, Marmelada, Marshmallow, Ovo de Páscoa,
    Paçoca|pacoquinha, Pasta de Amendoim, Pastilha, Pé de Moça, Pé de Moleque, Pirulito, Pudim, Rapadura, Sobremesa, Torrone,
    Trufa`,
  frozen: `
    Açaí, Almôndega, Batata Pré-Frita|batata congelada|batata palito, Empanado|nuggets|steak, Escondidinho, Gelo,
    Hambúrguer, Lasanha, Panqueca, Picolé, Pizza, Polpa de Fruta|polpa, Quibe, Sorvete, Strogonoff|estrogonofe`,
  beverages: `
    Água de Coco, Água Mineral|agua, Água Saborizada, Água Tônica, Bebida, Chá Gelado,
    Energético|bebida energetica|energy drink, Groselha, Isotônico, Kombucha, Néctar, Refresco,
    Refresco em Pó|suco em po, Refrigerante|bebida gaseificada, Suco`,
  alcohol: `
    Aperitivo, Cachaça|aguardente, Catuaba, Cerveja, Chope|chopp, Conhaque, Espumante, Gin, Licor, Rum,
    Saquê, Sidra, Tequila, Uísque|whisky, Vermute, Vinho, Vodca|vodka`,
  cleaning: `
    Água Sanitária, Álcool, Álcool em Gel, Alvejante, Amaciante|amaciante de roupas, Cera, Cloro, Desengordurante,
    Desentupidor, Desinfetante, Detergente|lava loucas, Esponja, Esponja de Aço|la de aco|palha de aco, Flanela,
    Inseticida, Lava-Roupas, Limpa-Alumínio, Limpa-Vidros, Limpador, Limpador Multiuso|multiuso, Lustra-Móveis,
    Naftalina, Odorizador, Pano de Chão, Pano Multiuso, Pedra Sanitária, Querosene, Removedor, Sabão,
    Sabão em Barra|sabao em pedra, Sabão em Pó|detergente em po|lava roupas em po, Sabão Líquido|lava roupas liquido,
    Saco de Lixo, Saponáceo, Soda Cáustica, Tira-Manchas`,
  personalCare: `
    Absorvente, Acetona, Água Micelar, Água Oxigenada, Algodão, Aparelho de Barbear, Batom, Colônia, Condicionador,
    Creme, Creme de Barbear, Creme de Tratamento, Creme Dental|pasta de dente|gel dental, Creme para Pentear,
    Descolorante, Desodorante, Enxaguante Bucal|antisseptico bucal, Escova Dental|escova de dente, Esmalte,
    Espuma de Barbear, Fio Dental, Gel Fixador, Hastes Flexíveis|cotonete,
    Hidratante|locao hidratante|creme hidratante, Lâmina de Barbear, Leite de Colônia, Leite de Rosas, Lenço de Papel,
    Loção, Máscara Capilar, Óleo Capilar, Óleo Corporal, Papel Higiênico, Perfume, Preservativo, Protetor Diário,
    Protetor Labial, Protetor Solar, Repelente, Sabonete, Sabonete Líquido, Sérum, Shampoo, Talco, Tintura`,
  pharmacy: `
    Amoxicilina, Antiácido, Azitromicina, Cetoconazol, Colírio, Comprimido, Creatina, Curativo, Diclofenaco, Dipirona,
    Esparadrapo, Gaze, Ibuprofeno, Leite de Magnésia, Loratadina, Losartana, Metformina, Nimesulida, Omeprazol,
    Paracetamol, Pomada, Sal de Frutas, Simeticona, Soro Fisiológico, Suplemento, Vitamina, Whey Protein|whey, Xarope`,
  baby: `
    Cereal Infantil, Chupeta, Fórmula Infantil, Fralda, Lenço Umedecido|toalha umedecida, Mamadeira, Papinha`,
  pet: "Areia para Gatos|areia sanitaria, Petisco, Ração, Tapete Higiênico",
  household: `
    Balde, Bateria, Caderno, Caneta, Carvão, Chinelo, Copo, Copo Descartável, Espeto, Filme PVC, Fita Adesiva, Fósforo,
    Guardanapo, Isqueiro, Lâmpada, Luva, Palito de Dente, Panela, Papel-Alumínio|folha de aluminio, Papel-Manteiga,
    Papel-Toalha|toalha de papel, Pilha, Prato Descartável, Prendedor, Rodo, Saco para Alimentos, Sacola, Sandália,
    Toalha, Vassoura, Vela`,
};

/** The variant that a kind has when its description names none. */
export const DEFAULT_VARIANTS = new Map([["Arroz", "Branco"]]);

/** The variants that nearly every product of a kind has, and that a description may therefore omit. */
export const USUAL_VARIANTS_BY_KIND = new Map([
  ["Achocolatado", ["Chocolate"]],
  ["Achocolatado em Pó", ["Chocolate"]],
  ["Água de Coco", ["Integral"]],
  ["Azeitona", ["Verde"]],
  ["Bacon", ["Defumado"]],
  ["Chocolate", ["Leite"]],
  ["Confeito", ["Chocolate", "Leite"]],
  ["Ervilha", ["Verde"]],
  ["Farofa", ["Mandioca", "Temperado"]],
  ["Iogurte", ["Integral"]],
  ["Leite Condensado", ["Integral", "Semidesnatado"]],
  ["Leite em Pó", ["Integral"]],
  ["Leite Fermentado", ["Desnatado"]],
  ["Linguiça", ["Cozido", "Suíno"]],
  ["Presunto", ["Cozido"]],
  ["Refrigerante", ["Com Gás"]],
]);

/** Kinds whose pack always holds several pieces, so that a count beside the weight never means several packs. */
export const KINDS_SOLD_IN_PIECES = new Set([
  "Adoçante",
  "Bisnaguinha",
  "Café em Cápsula",
  "Caldo",
  "Chá",
  "Chá Mate",
  "Chiclete",
  "Massa para Pizza",
  "Pão de Hambúrguer",
  "Pão de Hot Dog",
  "Salsicha",
  "Tempero",
]);

/** Variants that name their kind when nothing else does, as in "Guaraná Antarctica". */
export const KINDS_BY_VARIANT = new Map([
  ["Guaraná", "Refrigerante"],
  ["Calabresa", "Linguiça"],
  ["Cheddar", "Queijo"],
]);

/** Legally distinct kinds whose names stores use interchangeably. */
export const INTERCHANGEABLE_KINDS = [
  ["Suco", "Néctar", "Refresco", "Refresco em Pó", "Bebida", "Bebida de Soja"],
  ["Iogurte", "Leite Fermentado", "Bebida Láctea"],
  ["Achocolatado", "Bebida Láctea"],
  ["Leite em Pó", "Composto Lácteo", "Fórmula Infantil"],
  ["Lava-Roupas", "Sabão em Pó", "Sabão Líquido"],
  ["Cerveja", "Chope"],
  ["Macarrão", "Massa"],
  ["Macarrão Instantâneo", "Talharim"],
  ["Farinha de Mandioca", "Farofa"],
  ["Água Mineral", "Água Saborizada"],
  ["Milho de Pipoca", "Pipoca", "Pipoca de Micro-ondas"],
  ["Cereal", "Cereal Matinal", "Barra de Cereal"],
  ["Chocolate", "Bombom", "Confeito"],
];

/** The variants that a staple comes in, which three letters are enough to name. */
export const TYPICAL_VARIANTS = new Map([
  ["Açúcar", ["Cristal", "Refinado", "Demerara", "Mascavo"]],
  ["Arroz", ["Branco", "Parboilizado", "Integral"]],
  ["Feijão", ["Carioca", "Preto", "Branco", "Fradinho"]],
  ["Leite", ["Integral", "Desnatado"]],
  ["Leite em Pó", ["Integral", "Desnatado"]],
  ["Linguiça", ["Calabresa", "Defumado", "Suíno"]],
  ["Ovo", ["Branco", "Vermelho", "Caipira"]],
  ["Vinho", ["Tinto", "Branco", "Seco", "Suave"]],
]);

/** Kinds whose flavour follows "de", as in "Suco de Uva". */
export const KINDS_NAMED_BY_FLAVOR = new Set(
  `Bala Bolo Caldo Chá Doce Gelatina Geleia Iogurte Lasanha Néctar Patê Picolé Pizza Pudim Refresco Sopa Sorvete Suco
  Torta Vinagre`.split(/\s+/),
);
