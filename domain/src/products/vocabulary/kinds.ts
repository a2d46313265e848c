import type { ProductCategory } from "../product";

/**
 * What groceries are called, without brand, flavour or size. Entries are separated by commas, and `|` adds another
 * name for an entry. A description has a kind when it has all of its words, so "Leite de Coco" outranks "Leite".
 */
export const KIND_NAMES: Record<Exclude<ProductCategory, "other">, string> = {
  produce: `
    Abacate, Abacaxi, Abóbora|jerimum, Abóbora Cabotiá|abobora japonesa, Abobrinha, Acelga, Acerola, Agrião, Aipo|salsão,
    Alface, Alface Americana, Alface Crespa, Alho, Alho-Poró, Almeirão, Ameixa, Banana, Banana Prata,
    Banana Nanica|banana caturra, Banana da Terra, Banana Maçã, Batata|batata inglesa|batata lavada|batata monalisa,
    Batata Doce, Batata Asterix|batata rosada, Batata Baroa|mandioquinha, Berinjela, Beterraba, Brócolis, Caju, Caqui,
    Cebola, Cebolinha, Cenoura, Cheiro-Verde, Chicória, Chuchu, Coco, Coentro, Cogumelo, Couve|couve manteiga, Couve-Flor,
    Escarola, Espinafre, Figo, Gengibre, Goiaba, Hortelã, Inhame, Jiló, Kiwi, Laranja, Laranja Pera, Laranja Lima,
    Laranja Bahia, Limão|limao tahiti|limao taiti, Limão Siciliano, Maçã, Maçã Gala, Maçã Fuji, Mamão, Mamão Formosa,
    Mamão Papaia, Mandioca|aipim|macaxeira, Manga, Manga Palmer, Manga Tommy, Manjericão, Maracujá, Maxixe, Melancia,
    Melão, Morango, Nabo, Nectarina, Pepino, Pepino Japonês, Pera, Pêssego, Pimentão, Pitaia, Quiabo, Rabanete, Repolho,
    Rúcula, Salsa|salsinha, Tangerina|mexerica|bergamota|ponkan, Tomate, Tomate Italiano, Tomate Cereja|tomate grape,
    Uva, Vagem`,
  meat: `
    Acém, Alcatra, Asa de Frango, Bife, Bisteca, Carne, Carne Moída, Carne Seca|charque, Carne de Sol, Contrafilé|contra file,
    Coração de Frango, Costela, Costelinha, Coxa de Frango, Coxa e Sobrecoxa|coxa sobrecoxa frango, Coxão Duro, Coxão Mole, Coxinha da Asa, Cupim,
    Fígado, Filé, Filé de Frango, Filé de Peito|frango file peito, Filé Mignon, Fraldinha, Frango, Frango a Passarinho, Lagarto, Linguiça,
    Linguiça Toscana, Lombo, Maminha, Moela, Músculo, Paleta, Patinho, Peito de Frango|frango peito, Pernil, Peru, Picanha, Sassami,
    Sobrecoxa, Toucinho`,
  fish: `
    Atum, Bacalhau, Camarão, Cação, Filé de Merluza, Filé de Peixe, Filé de Salmão, Filé de Tilápia, Kani, Lula, Merluza,
    Peixe, Pescada, Salmão, Sardinha, Tilápia`,
  deli: `
    Apresuntado, Bacon, Mortadela, Paio, Patê, Peito de Peru|pto peru, Presunto, Queijo, Queijo Mussarela|mussarela, Queijo Prato,
    Queijo Minas, Queijo Minas Frescal|queijo frescal, Queijo Minas Padrão, Queijo Coalho, Queijo Parmesão|parmesao,
    Queijo Provolone|provolone, Queijo Gorgonzola|gorgonzola, Queijo Cottage, Ricota, Salame, Salsicha`,
  dairy: `
    Bebida Láctea, Bebida de Soja, Bebida Vegetal, Chantilly, Coalhada, Composto Lácteo, Cream Cheese, Creme de Leite,
    Creme de Ricota, Creme Vegetal, Iogurte, Leite, Leite Condensado, Leite em Pó, Leite Fermentado, Leite de Cabra,
    Leite de Soja, Leite Vegetal, Manteiga, Margarina, Mistura Láctea, Nata, Petit Suisse, Requeijão, Sobremesa Láctea`,
  eggs: "Ovo, Ovo de Codorna",
  bakery: `
    Baguete, Bisnaguinha|bisnaga|pao bisnaguinha, Bolinho, Bolo, Broa, Chocotone, Croissant, Empada, Empanada, Panetone, Pão,
    Pão Francês|pao de sal, Pão de Forma, Pão de Hambúrguer, Pão de Hot Dog, Pão de Leite, Pão de Alho, Pão de Queijo,
    Pão de Mel, Pão Doce, Pão Sírio, Rosca, Sonho, Torrada, Torta, Tortilha`,
  grains: `
    Arroz, Aveia|aveia em flocos, Canjica, Cereal, Cereal Matinal, Chia, Feijão, Granola, Grão-de-Bico, Lentilha, Linhaça,
    Milho de Pipoca, Proteína de Soja, Quinoa, Semente, Trigo para Quibe`,
  pasta: `
    Macarrão, Macarrão Espaguete|espaguete|massa espaguete, Macarrão Parafuso|massa parafuso|fusilli,
    Macarrão Penne|penne|massa penne, Macarrão Instantâneo|miojo|lamen, Massa, Massa para Lasanha, Massa para Pastel,
    Massa para Pizza, Nhoque, Talharim`,
  pantry: `
    Açúcar, Açúcar de Confeiteiro, Adoçante, Amido de Milho, Azeite|azeite de oliva, Azeitona, Banha, Bicarbonato de Sódio|bicarbonato,
    Champignon, Coco Ralado|coco r|coco ral, Creme de Cebola, Ervilha, Extrato de Tomate, Farinha, Farinha de Arroz, Farinha de Aveia,
    Farinha de Mandioca, Farinha de Milho, Farinha de Rosca, Farinha de Trigo, Farinha Láctea, Farofa, Feijoada, Fermento,
    Fermento Biológico, Flocão|flocao de milho|flocos de milho, Flocão de Arroz, Fubá, Leite de Coco, Mel,
    Milho Verde|milho em conserva, Mistura para Bolo, Molho de Tomate, Óleo, Óleo de Canola, Óleo de Coco, Óleo de Girassol,
    Óleo de Milho, Óleo de Soja, Palmito, Passata, Pepino em Conserva, Pêssego em Calda, Polpa de Tomate, Polvilho, Sagu, Sal,
    Sal Grosso, Seleta de Legumes, Sopa|sopao, Tapioca|goma de tapioca|goma de mandioca, Tomate Pelado, Tomate Seco, Uva Passa`,
  condiments: `
    Açafrão, Amaciante de Carne, Caldo, Canela, Colorau|colorifico, Cominho, Cravo, Ketchup, Louro, Maionese, Molho,
    Molho de Pimenta, Molho Inglês, Molho Shoyu|shoyu|molho de soja, Mostarda, Orégano, Páprica, Pimenta, Pimenta-do-Reino,
    Tempero, Vinagre`,
  coffee: `
    Achocolatado, Achocolatado em Pó, Cacau em Pó, Café, Café em Cápsula|capsula de cafe, Café em Grãos, Café Solúvel,
    Cappuccino, Chá, Chá Mate, Chocolate em Pó, Erva-Mate, Filtro de Café|filtro de papel|coador de papel`,
  snacks: `
    Amêndoa, Amendoim, Barra de Cereal|barrinha de cereal, Barra de Proteína, Batata Chips|batata frita, Batata Palha, Biscoito|bolacha,
    Biscoito Cream Cracker|cream cracker, Biscoito Água e Sal, Biscoito Maisena, Biscoito Maria, Biscoito de Polvilho,
    Biscoito Recheado, Biscoito Wafer|wafer, Castanha, Castanha de Caju, Castanha-do-Pará, Cookie|biscoito cookie, Nozes,
    Pipoca|popcorn, Pipoca de Micro-ondas, Rosquinha, Salgadinho, Torresmo`,
  sweets: `
    Alfajor, Arroz Doce, Bala, Bananada, Bombom, Chiclete|goma de mascar|chicle, Chocolate|barra de chocolate|tablete,
    Cobertura, Cocada, Confeito, Creme de Avelã, Doce, Doce de Leite|dc leite, Drops, Gelatina, Geleia, Goiabada, Granulado|chocolate granulado,
    Marshmallow, Ovo de Páscoa, Paçoca, Pasta de Amendoim, Pastilha, Pé de Moleque, Pirulito, Pudim, Rapadura`,
  frozen: `
    Açaí, Almôndega, Batata Pré-Frita|batata congelada|batata palito, Empanado|nuggets|steak, Gelo, Hambúrguer, Lasanha,
    Picolé, Pizza, Polpa de Fruta|polpa, Quibe, Sorvete`,
  beverages: `
    Água Mineral|agua, Água de Coco, Água Tônica, Água Saborizada, Bebida, Chá Gelado, Energético|bebida energetica|energy drink, Groselha,
    Isotônico, Néctar, Refresco, Refresco em Pó|suco em po, Refrigerante|bebida gaseificada, Suco`,
  alcohol: `
    Cachaça|aguardente, Cerveja, Chope|chopp, Conhaque, Espumante, Gin, Licor, Rum, Saquê, Sidra, Tequila, Vinho, Vodca|vodka,
    Uísque|whisky`,
  cleaning: `
    Água Sanitária, Álcool, Álcool em Gel, Alvejante, Amaciante|amaciante de roupas, Cera, Cloro, Desengordurante, Desinfetante,
    Detergente|lava loucas, Esponja, Esponja de Aço|la de aco|palha de aco, Inseticida, Limpa-Vidros, Limpador, Limpador Multiuso|multiuso,
    Lustra-Móveis, Odorizador, Pano de Chão, Pano Multiuso, Pedra Sanitária, Sabão, Sabão em Barra|sabao em pedra,
    Sabão em Pó|detergente em po|lava roupas em po, Sabão Líquido|lava roupas liquido, Lava-Roupas, Saco de Lixo, Saponáceo,
    Soda Cáustica, Tira-Manchas`,
  personalCare: `
    Absorvente, Acetona, Água Micelar, Água Oxigenada, Algodão, Aparelho de Barbear, Colônia, Condicionador, Creme,
    Creme de Barbear, Creme Dental|pasta de dente|gel dental, Creme para Pentear, Desodorante, Enxaguante Bucal|antisseptico bucal,
    Escova Dental|escova de dente, Esmalte, Fio Dental, Hastes Flexíveis|cotonete, Hidratante|locao hidratante|creme hidratante,
    Leite de Colônia, Leite de Rosas, Lenço de Papel, Máscara Capilar, Óleo Capilar, Óleo Corporal, Papel Higiênico, Preservativo,
    Protetor Diário, Protetor Solar, Repelente, Sabonete, Sabonete Líquido, Shampoo, Talco, Tintura`,
  pharmacy: `
    Amoxicilina, Antiácido, Colírio, Comprimido, Curativo, Dipirona, Esparadrapo, Gaze, Ibuprofeno, Leite de Magnésia,
    Loratadina, Losartana, Nimesulida, Omeprazol, Paracetamol, Pomada, Sal de Frutas, Soro Fisiológico, Suplemento, Vitamina,
    Whey Protein|whey, Xarope`,
  baby: `
    Cereal Infantil, Chupeta, Fórmula Infantil, Fralda, Lenço Umedecido|toalha umedecida, Mamadeira, Papinha`,
  pet: "Areia para Gatos|areia sanitaria, Petisco, Ração, Tapete Higiênico",
  household: `
    Balde, Carvão, Copo, Copo Descartável, Filme PVC, Fósforo, Guardanapo, Isqueiro, Lâmpada, Luva, Palito de Dente,
    Panela, Papel-Alumínio|folha de aluminio, Papel-Manteiga, Papel-Toalha|toalha de papel, Pilha, Prato Descartável, Prendedor,
    Rodo, Sacola, Toalha, Vassoura, Vela`,
};

/** The variant that a kind has when its description names none. */
export const DEFAULT_VARIANTS = new Map([["Arroz", "Branco"]]);

/** Variants that name their kind when nothing else does, as in "Guaraná Antarctica". */
export const KINDS_BY_VARIANT = new Map([
  ["Guaraná", "Refrigerante"],
  ["Calabresa", "Linguiça"],
  ["Cheddar", "Queijo"],
]);

/** Kinds that the law tells apart and that shops print for one another. */
export const INTERCHANGEABLE_KINDS = [
  ["Suco", "Néctar", "Refresco", "Refresco em Pó", "Bebida", "Bebida de Soja"],
  ["Iogurte", "Leite Fermentado", "Bebida Láctea"],
  ["Achocolatado", "Bebida Láctea"],
  ["Leite em Pó", "Composto Lácteo", "Fórmula Infantil"],
  ["Lava-Roupas", "Sabão em Pó", "Sabão Líquido"],
  ["Cerveja", "Chope"],
  ["Macarrão", "Massa"],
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
