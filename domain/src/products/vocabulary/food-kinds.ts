/** Food and drink. kinds.ts describes the notation. */
export const FOOD_KINDS = {
  produce: `
    Abacate, Abacaxi, Abóbora|jerimum (Abóbora Cabotiá|abobora japonesa|cabotia|abobora kabotia|abobora cabotcha;
    Abóbora Moranga|moranga; Abóbora Paulista; Abóbora Menina), Abobrinha, Acelga, Acerola, Agrião, Aipo|salsão,
    Alcachofra, Alecrim, Alface (Alface Americana; Alface Crespa; Alface Lisa; Alface Mimosa; Alface Romana), Alho,
    Alho-Poró|alho porro, Almeirão, Ameixa, Amora, Aspargo, Atemoia, Avocado,
    Banana (Banana Maçã; Banana Nanica|banana caturra|banana dagua; Banana Prata; Banana Ouro; Banana Pacovan),
    Banana da Terra|banana comprida,
    Batata|batata inglesa|batata lavada|batata monalisa|batatinha (Batata Asterix; Batata Rosada; Batata Bolinha),
    Batata Baroa|mandioquinha|batata salsa, Batata Doce, Batata Yacon, Berinjela|beringela, Beterraba, Brócolis,
    Broto de Feijão|moyashi, Cajá, Caju, Caqui, Cará, Carambola, Cebola, Cebolinha, Cenoura, Cereja, Cheiro-Verde,
    Chicória, Chuchu|xuxu, Coco, Coentro, Cogumelo (Shimeji|cogumelo shimeji; Shitake|cogumelo shitake),
    Couve|couve manteiga, Couve-Flor, Cupuaçu, Ervilha Torta, Escarola, Espiga de Milho|milho espiga|milho verde espiga,
    Espinafre, Figo, Framboesa, Gengibre, Goiaba, Graviola, Hortelã, Inhame, Jabuticaba, Jaca, Jiló, Kiwi,
    Laranja (Laranja Bahia; Laranja Lima; Laranja Pera; Laranja Seleta), Lichia,
    Limão|limao tahiti|limao taiti (Limão Siciliano; Limão Galego), Maçã (Maçã Argentina; Maçã Fuji; Maçã Gala;
    Maçã Verde), Mamão (Mamão Formosa; Mamão Papaia|mamao papaya|mamao havai), Mandioca|aipim|macaxeira,
    Manga (Manga Espada; Manga Palmer; Manga Rosa; Manga Tommy|manga tomy), Manjericão, Maracujá, Maxixe, Melancia,
    Melão (Melão Cantaloupe; Melão Orange; Melão Pele de Sapo), Mirtilo, Morango, Nabo, Nectarina,
    Pepino (Pepino Japonês), Pequi, Pera (Pera Portuguesa; Pera Williams), Pêssego, Pimenta Dedo-de-Moça,
    Pimenta de Cheiro, Pimentão, Pinha|fruta do conde, Pinhão, Pitaia|pitaya, Quiabo, Rabanete, Repolho, Romã, Rúcula,
    Salsa|salsinha, Seriguela, Tâmara, Tamarindo, Tangerina|mexerica|bergamota|ponkan|ponca|pokan|murcote,
    Tomate|tomate salada (Tomate Cereja|tomatinho; Tomate Grape; Tomate Italiano|tomate saladete; Tomate Caqui), Tomilho, Umbu,
    Uva (Uva Crimson; Uva Itália; Uva Niágara; Uva Red Globe; Uva Rubi; Uva Thompson; Uva Vitória), Vagem`,
  meat: `
    Carne (Acém; Alcatra; Bife; Capa de Filé|capa contra file; Carne Moída|moida; Chuleta; Contrafilé|contra file;
    Costela; Coxão Duro|cha de fora|posta vermelha; Coxão Mole|cha de dentro; Cupim; Entrecôte|ancho; Filé Mignon|mignon;
    Fraldinha; Lagarto; Maminha; Músculo; Ossobuco; Paleta; Patinho; Peito Bovino|ponta de peito; Picanha;
    Ponta de Agulha),
    Frango|galeto (Asa de Frango|asa; Coxa de Frango|coxa; Coxa e Sobrecoxa|coxa sobrecoxa frango;
    Coxinha da Asa|coxinha asa frango|drumet; Filé de Frango; Filé de Peito|frango file peito|file peito frango;
    Filezinho; Frango a Passarinho; Meio da Asa|tulipa frango; Peito de Frango|frango peito; Sassami|sasami;
    Sobrecoxa|frango sobrecoxa),
    Barriga Suína, Bisteca, Bucho|dobradinha, Carne de Sol, Carne Seca|charque|jerked beef|jaba, Carré, Chester,
    Copa Lombo, Coração de Frango|coracao, Cordeiro|carneiro, Costelinha, Espetinho, Fígado, Filé, Frango Assado,
    Galinha, Joelho de Porco|joelho suino, Língua Bovina, Linguiça (Linguiça Toscana), Lombo, Mocotó, Moela,
    Orelha de Porco|orelha suina, Panceta|pancetta, Pé de Frango|pe galinha, Pé de Porco|pe suino, Pernil, Peru,
    Rabada|rabo bovino, Suã, Tender, Toucinho`,
  fish: `
    Peixe (Cação; Corvina; Dourada; Filé de Merluza; Filé de Panga; Filé de Peixe; Filé de Pescada; Filé de Polaca;
    Filé de Salmão; Filé de Tilápia; Merluza; Pacu; Pescada; Pintado; Pirarucu; Salmão; Tainha; Tambaqui; Tilápia;
    Truta), Atum, Bacalhau, Camarão, Caranguejo, Kani, Lula, Marisco, Mexilhão, Polvo, Sardinha, Siri`,
  deli: `
    Apresuntado, Bacon, Blanquet, Fiambre, Lombo Canadense, Mortadela, Paio, Patê, Peito de Peru|pto peru, Pepperoni,
    Presunto, Queijo (Queijo Brie; Queijo Camembert; Queijo Canastra; Queijo Coalho; Queijo Colonial; Queijo Cottage|cottage;
    Queijo do Reino; Queijo Emmental; Queijo Estepe; Queijo Gorgonzola|gorgonzola; Queijo Gouda; Queijo Gruyère;
    Queijo Meia Cura; Queijo Minas; Queijo Minas Frescal|queijo frescal; Queijo Minas Padrão;
    Queijo Mussarela|mussarela; Queijo Parmesão|parmesao; Queijo Prato; Queijo Processado; Queijo Provolone|provolone),
    Queijo Ralado (Queijo Parmesão Ralado|parmesao ralado), Ricota, Salame, Salaminho, Salsicha|vina, Salsichão, Tofu`,
  dairy: `
    Bebida de Soja|suco de soja|alimento de soja, Bebida Láctea, Bebida Vegetal, Chantilly, Coalhada, Composto Lácteo,
    Cream Cheese, Creme Culinário, Creme de Leite, Creme de Queijo, Creme de Ricota, Creme Vegetal, Flan, Iogurte, Kefir,
    Leite, Leite Condensado, Leite de Cabra, Leite de Soja, Leite em Pó, Leite Fermentado, Leite Vegetal, Manteiga,
    Margarina, Mistura Láctea, Nata, Petit Suisse|queijo petit suisse, Requeijão, Sobremesa Láctea`,
  eggs: "Ovo, Ovo de Codorna",
  bakery: `
    Pão (Baguete|pao baguete; Bisnaguinha|bisnaga|pao bisnaguinha; Pão Australiano; Pão Brioche|brioche; Pão Caseiro;
    Pão Ciabatta|ciabatta; Pão de Batata; Pão de Centeio; Pão de Forma; Pão de Hambúrguer;
    Pão de Hot Dog|pao cachorro quente|pao hotdog; Pão de Leite; Pão de Milho; Pão Doce; Pão Francês|pao de sal|cacetinho;
    Pão Italiano; Pão Sírio|pao arabe; Pão Sovado), Pão de Alho, Pão de Mel, Pão de Queijo,
    Arroz à Grega, Arroz Carreteiro, Bolinho, Bolo, Brigadeiro, Broa, Broinha, Brownie, Chineque, Chipa, Chocotone,
    Churros, Colomba, Coxinha, Croissant, Croquete, Cuca, Cueca Virada, Donut, Empada|empadinha, Empadão, Empanada,
    Enroladinho, Esfiha|esfirra, Feijão Tropeiro, Folhado, Mousse, Muffin, Pamonha, Panetone, Pastel, Pavê, Quiche,
    Quindim, Risole, Rocambole, Rosca, Salada, Salada de Frutas, Salgado, Salpicão, Sanduíche, Grissini, Sonho, Suspiro, Torrada,
    Torta, Tortilha|tortilla|wrap`,
  grains: `
    Arroz, Aveia|aveia em flocos, Canjica|milho canjica, Canjiquinha|quirera|quirerinha|xerem, Cereal,
    Cereal Matinal|corn flakes, Cevadinha, Chia|semente de chia, Farelo, Farelo de Aveia, Fava, Feijão, Gergelim,
    Granola, Grão-de-Bico, Lentilha, Linhaça|semente de linhaca, Milho, Milho de Pipoca, Mingau, Proteína de Soja,
    Quinoa, Risoto, Semente, Soja, Trigo para Quibe`,
  pasta: `
    Macarrão (Macarrão Espaguete|espaguete|massa espaguete; Macarrão Parafuso|massa parafuso|fusilli;
    Macarrão Penne|penne|massa penne; Macarrão Ave-Maria; Macarrão Padre-Nosso; Macarrão Conchinha;
    Macarrão Fettuccine|fettuccine; Macarrão Gravata|farfalle|macarrao farfalle; Macarrão Rigatoni; Macarrão Cabelo de Anjo),
    Canelone, Capeletti|capelete, Macarrão Instantâneo|miojo|lamen|massa instantanea, Massa, Massa Folhada,
    Massa para Lasanha|macarrao lasanha, Massa para Pastel, Massa para Pizza, Nhoque|gnocchi, Ravióli, Rondelli, Talharim,
    Yakisoba`,
  pantry: `
    Açúcar, Açúcar de Confeiteiro, Adoçante, Alcaparra, Ameixa Seca, Amido de Milho|amido, Azeite|azeite de oliva,
    Azeite de Dendê, Azeitona, Banha, Bicarbonato de Sódio|bicarbonato, Cereja em Calda, Champignon|cogumelo champignon,
    Coco Ralado|coco r|coco ral|coco flocos, Corante, Creme de Cebola, Cuscuz, Damasco, Emulsificante, Ervilha, Essência,
    Extrato de Tomate, Farinha, Farinha de Amêndoa, Farinha de Arroz, Farinha de Aveia, Farinha de Coco,
    Farinha de Linhaça, Farinha de Mandioca, Farinha de Milho, Farinha de Rosca, Farinha de Trigo|trigo, Farinha Láctea,
    Farinha Panko|panko, Farofa, Fécula, Feijoada, Fermento, Fermento Biológico, Figo em Calda,
    Flocão|flocao de milho|flocos de milho, Flocão de Arroz, Frutas Cristalizadas, Fubá, Glucose, Gordura Vegetal,
    Leite de Coco, Mel, Melado, Milho Verde|milho em conserva|milho lata|milho sache, Mistura para Bolo|massa para bolo,
    Mistura para Pão de Queijo, Molho de Tomate,
    Óleo (Óleo de Algodão; Óleo de Canola; Óleo de Girassol; Óleo de Milho; Óleo de Soja), Óleo Composto, Óleo de Coco,
    Palmito, Passata, Pepino em Conserva|picles, Pêssego em Calda, Abacaxi em Calda, Polenta, Polpa de Tomate, Polvilho,
    Purê, Sagu, Sal, Sal Grosso, Seleta de Legumes|seleta|dueto, Sopa|sopao,
    Tapioca|goma de tapioca|goma de mandioca|massa de tapioca, Tomate Pelado|tomate pelati, Tomate Seco, Uva Passa`,
  condiments: `
    Açafrão, Alho em Pó, Alho Frito, Alho Triturado|alho picado|pasta de alho, Amaciante de Carne, Anis, Caldo, Canela,
    Chimichurri, Colorau|colorifico, Cominho, Cravo, Cúrcuma, Curry, Erva-Doce, Ervas Finas, Gengibre em Pó, Ketchup,
    Lemon Pepper, Louro|folha de louro, Maionese, Manjerona, Molho, Molho Barbecue, Molho Branco, Molho de Alho,
    Molho de Pimenta, Molho Inglês, Molho para Salada, Molho Pesto|pesto, Molho Shoyu|shoyu|molho de soja, Mostarda,
    Noz-Moscada, Orégano, Páprica, Pimenta, Pimenta Biquinho, Pimenta Calabresa, Pimenta-do-Reino, Tempero|condimento,
    Vinagre`,
  coffee: `
    Achocolatado (Achocolatado em Pó), Cacau em Pó, Café|po de cafe, Café em Cápsula|capsula de cafe, Café em Grãos,
    Café Solúvel, Cappuccino, Chá (Chá Mate), Chocolate em Pó, Erva-Mate|erva terere|erva chimarrao,
    Filtro de Café|filtro de papel|coador de papel`,
  snacks: `
    Amêndoa, Amendoim, Avelã, Barra de Cereal|barrinha de cereal|cereal em barra, Barra de Frutas, Barra de Proteína,
    Batata Chips|batata frita|batata ondulada, Batata Palha,
    Biscoito|bolacha (Biscoito Água e Sal; Biscoito Amanteigado; Biscoito Champanhe; Biscoito Cream Cracker|cream cracker;
    Biscoito de Polvilho; Biscoito Maisena; Biscoito Maria; Biscoito Recheado; Biscoito Wafer|wafer;
    Cookie|biscoito cookie; Rosquinha; Sequilho|biscoito sequilho), Castanha (Castanha de Caju; Castanha-do-Pará),
    Mix de Castanhas|mix nuts, Nozes, Pipoca|popcorn|pop corn, Pipoca de Micro-ondas|pipoca microondas, Pipoca Doce, Pistache,
    Salgadinho, Snack, Torresmo`,
  sweets: `
    Alfajor, Arroz Doce, Bala|jujuba, Bananada|bananinha, Bombom, Calda, Chiclete|goma de mascar|chicle,
    Chocolate|barra de chocolate|tablete, Cobertura, Cocada, Compota, Confeito, Creme de Avelã, Doce, Doce de Leite|dc leite,
    Drops, Gelatina, Geleia, Geleia de Mocotó, Goiabada, Granulado|chocolate granulado, Maria-Mole, Marmelada,
    Marshmallow, Ovo de Páscoa, Paçoca|pacoquinha, Pasta de Amendoim, Pastilha, Pé de Moça, Pé de Moleque,
    Pingo de Leite, Pirulito, Pudim, Rapadura, Sobremesa, Torrone, Trufa`,
  frozen: `
    Açaí, Almôndega, Batata Pré-Frita|batata congelada|batata palito, Empanado|nuggets|steak|chicken, Escondidinho,
    Geladinho, Gelo, Hambúrguer, Lasanha, Panqueca, Picolé, Pizza, Polpa de Fruta|polpa, Quibe, Sorvete,
    Strogonoff|estrogonofe, Tirinha de Frango|tiras de frango|iscas de frango`,
  beverages: `
    Água de Coco, Água Mineral|agua, Água Saborizada, Água Tônica|tonica, Bebida, Chá Gelado|ice tea,
    Energético|bebida energetica|energy drink, Groselha, Isotônico, Kombucha, Néctar, Refresco,
    Refresco em Pó|suco em po, Refrigerante|bebida gaseificada|soda limonada, Suco`,
  alcohol: `
    Aperitivo, Cachaça|aguardente|pinga|caninha, Catuaba, Cerveja, Chope|chopp, Conhaque, Coquetel, Espumante|champanhe,
    Frisante, Gin, Licor, Rum, Saquê, Sidra, Tequila, Uísque|whisky, Vermute, Vinho, Vodca|vodka`,
};
