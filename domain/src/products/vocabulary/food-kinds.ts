/** Food and drink. kinds.ts describes the notation. */
export const FOOD_KINDS = {
  produce: `
    Abacate, Abacaxi,
    Abóbora|jerimum|jerimun (Abóbora Cabotiá|abobora japonesa|cabotia|abobora kabotia|abobora cabotcha;
    Abóbora Moranga|moranga; Abóbora Paulista; Abóbora Menina), Abobrinha|abobora italia|abobora italiana, Acelga,
    Acerola, Agrião, Aipo|salsão, Alcachofra, Alecrim, Alface (Alface Americana; Alface Crespa; Alface Lisa;
    Alface Mimosa; Alface Romana), Alfavaca, Alho, Alho-Poró|alho porro, Almeirão, Ameixa, Amora, Aspargo, Atemoia,
    Avocado, Banana (Banana Maçã; Banana Nanica|banana caturra|banana dagua; Banana Prata; Banana Ouro; Banana Pacovan),
    Banana da Terra|banana comprida, Batata|batata inglesa|batata lavada|batata monalisa|batatinha (Batata Asterix;
    Batata Rosada; Batata Bolinha), Batata Baroa|mandioquinha|batata salsa, Batata Doce, Batata Yacon,
    Berinjela|beringela, Bertalha, Beterraba, Brócolis, Broto de Alfafa, Broto de Feijão|moyashi, Cajá, Caju, Caqui,
    Cará, Carambola, Catalonha, Caxi, Cebola, Cebolinha, Cenoura, Cereja, Chalota|echalota,
    Cheiro-Verde|salsa e cebolinha, Chicória, Chuchu|xuxu, Coco, Coentro, Cogumelo (Shimeji|cogumelo shimeji;
    Shitake|cogumelo shitake), Couve|couve manteiga, Couve-Flor, Cupuaçu, Endívia, Ervilha Torta, Escarola,
    Espiga de Milho|milho espiga|milho verde espiga, Espinafre, Figo, Framboesa, Gengibre, Goiaba, Graviola, Hortelã,
    Inhame, Jabuticaba, Jaca, Jambu, Jenipapo, Jiló, Kiwi, Laranja|laranja suco (Laranja Bahia; Laranja Lima;
    Laranja Pera; Laranja Seleta), Lichia, Lima da Pérsia, Limão|limao tahiti|limao taiti (Limão Siciliano;
    Limão Galego), Maçã (Maçã Argentina; Maçã Fuji; Maçã Gala; Maçã Verde), Mamão (Mamão Formosa;
    Mamão Papaia|mamao papaya|mamao havai), Mandioca|aipim|macaxeira, Manga (Manga Espada; Manga Palmer; Manga Rosa;
    Manga Tommy|manga tomy), Manjericão, Maracujá, Maxixe, Melancia, Melão (Melão Cantaloupe; Melão Orange;
    Melão Pele de Sapo), Mirtilo|blueberry, Morango, Nabo, Nectarina, Nêspera, Ora-pro-Nóbis, Pepino (Pepino Japonês),
    Pequi, Pera (Pera Portuguesa; Pera Williams), Pêssego, Physalis, Pimenta de Cheiro, Pimenta Dedo-de-Moça, Pimentão,
    Pinha|fruta do conde, Pinhão, Pitaia|pitaya, Pitanga, Quiabo, Rabanete, Radicchio|radite|radiche, Repolho, Romã,
    Rúcula, Salsa|salsinha, Sálvia, Sapoti, Seriguela, Taioba, Tâmara, Tamarindo,
    Tangerina|mexerica|bergamota|ponkan|ponca|poncan|pokan|pocan|murcote|murcott|morgote|mexirica,
    Tomate|tomate salada (Tomate Cereja|tomatinho; Tomate Grape|tomatinho grape|sweet grape;
    Tomate Italiano|tomate saladete; Tomate Caqui), Tomilho, Umbu, Uva (Uva Crimson; Uva Ísis; Uva Itália; Uva Niágara;
    Uva Red Globe; Uva Rubi; Uva Thompson; Uva Vitória), Vagem`,
  meat: `
    Barriga Suína, Bisteca, Bucho|dobradinha, Carne (Acém; Agulha Bovina; Bananinha Bovina; Alcatra; Bife;
    Capa de Filé|capa contra file; Carne Moída|moida|guisado; Chuleta; Contrafilé|contra file|bife chorizo; Costela;
    Coxão Duro|cha de fora|coxao de fora|posta vermelha; Coxão Mole|cha de dentro|coxao de dentro; Cupim;
    Entrecôte|ancho; Filé Mignon|mignon|file migno; Fraldinha|vazio; Lagarto|posta branca|tatu bovino; Maminha; Músculo;
    Ossobuco; Paleta; Patinho; Peito Bovino|ponta de peito|maca de peito; Picanha; Ponta de Agulha), Carne de Sol,
    Carne Seca|charque|jerked|jerked beef|jaba, Carpaccio, Carré, Chester|ave fiesta, Copa Lombo,
    Coração de Frango|coracao|coracao de galinha|coracaozinho, Cordeiro|carneiro, Costelinha, Espetinho, Fígado, Filé,
    Frango|galeto (Asa de Frango|asa|asa de galinha; Coxa de Frango|coxa|coxa de galinha;
    Coxa e Sobrecoxa|coxa sobrecoxa frango|file coxa sobrecoxa;
    Coxinha da Asa|coxinha asa frango|coxa asa|drumet|drumete; Filé de Frango;
    Filé de Peito|frango file peito|file peito frango; Filezinho|filezinho peito; Frango a Passarinho;
    Meio da Asa|tulipa|tulipa frango|meio asa frango; Peito de Frango|frango peito;
    Sassami|sasami|file sassami|filezinho sassami|file sassami frango|filezinho sassami frango;
    Sobrecoxa|frango sobrecoxa|file sobrecoxa), Frango Assado, Galinha, Joelho de Porco|joelho suino, Língua Bovina,
    Linguiça|linguicinha (Linguiça Toscana|toscana), Lombo|lombinho, Mocotó, Moela, Orelha de Porco|orelha suina,
    Panceta|pancetta, Pé de Frango|pe galinha, Pé de Porco|pe suino, Pernil, Peru, Rabada|rabo bovino, Rabo Suíno,
    Sobrepaleta, Suã, Tender, Toucinho`,
  fish: `
    Peixe (Cação; Corvina; Dourada; Filé de Merluza|merluza file; Filé de Panga; Filé de Peixe; Filé de Pescada;
    Filé de Polaca; Filé de Salmão|salmao file; Filé de Tilápia|tilapia file; Merluza; Anchova; Badejo; Cavalinha;
    Linguado; Pacu; Panga; Polaca; Robalo; Pescada; Pintado; Pirarucu; Salmão; Tainha; Tambaqui; Tilápia; Truta), Atum,
    Bacalhau, Camarão, Caranguejo, Kani, Lula, Marisco, Mexilhão, Polvo, Sardinha, Siri`,
  deli: `
    Apresuntado, Bacon, Blanquet, Burrata, Chouriço, Copa Fatiada|copa defumada|copa curada, Fiambre, Lombo Canadense,
    Mascarpone, Morcela|morcilha, Mortadela, Paio, Pastrami, Patê, Peito de Peru|pto peru, Pepperoni|peperone|peperoni,
    Presunto, Queijo (Queijo Brie; Queijo Camembert; Queijo Canastra; Queijo Coalho|coalho; Queijo Colonial;
    Queijo Cottage|cottage; Queijo do Reino; Queijo Emmental; Queijo Estepe; Queijo Gorgonzola|gorgonzola; Queijo Gouda;
    Queijo Gruyère; Queijo Manteiga; Queijo Meia Cura; Queijo Minas;
    Queijo Minas Frescal|queijo frescal|minas frescal|frescal; Queijo Minas Padrão|queijo padrao|minas padrao;
    Queijo Mussarela|mussarela; Queijo Parmesão|parmesao; Queijo Prato; Queijo Processado; Queijo Provolone|provolone),
    Queijo Ralado (Queijo Parmesão Ralado|parmesao ralado), Ricota|queijo ricota, Rosbife, Salame, Salaminho,
    Salsicha|vina, Salsichão, Tofu`,
  dairy: `
    Bebida de Soja|suco de soja|alimento de soja, Bebida Láctea,
    Bebida Vegetal|bebida base coco|bebida de amendoa|bebida de aveia|bebida de arroz|bebida de castanha,
    Chantilly|creme chantilly|chanty|chantymix|chantmix, Coalhada, Composto Lácteo,
    Cream Cheese|queijo cream cheese|cheese cream|creme cheese, Creme Culinário, Creme de Leite, Creme de Queijo,
    Creme de Ricota, Creme Vegetal, Flan, Iogurte|polpa iogurte, Kefir, Leite, Leite Condensado, Leite de Cabra,
    Leite de Soja, Leite em Pó|leite instantaneo, Leite Fermentado|fermentado,
    Leite Vegetal|leite de amendoa|leite de aveia|leite de castanha, Manteiga, Margarina,
    Mistura Láctea|mistura condensada, Nata, Petit Suisse|queijo petit suisse|queijo petit|petit,
    Requeijão|mistura requeijao|queijo requeijao, Sobremesa Láctea`,
  eggs: "Ovo|ovo de galinha, Ovo de Codorna",
  bakery: `
    Arroz à Grega, Arroz Carreteiro, Beijinho, Bolinha de Queijo, Bolinho, Bolo, Brigadeiro, Broa, Broinha, Brownie,
    Bruschetta, Calzone, Canja, Cheesecake, Chineque, Chipa, Chocotone, Churros, Colomba|bolo de pascoa, Coxinha,
    Croissant, Croquete, Cuca, Cueca Virada, Cupcake, Curau, Donut, Empada|empadinha, Empadão, Empanada,
    Enroladinho|enrolado, Esfiha|esfirra, Feijão Tropeiro, Focaccia, Folhado, Grissini, Mousse, Muffin, Pamonha,
    Panetone, Pão|paozinho (Baguete|pao baguete; Bisnaguinha|bisnaga|pao bisnaguinha; Pão Australiano;
    Pão Brioche|brioche; Pão Caseiro; Pão Ciabatta|ciabatta; Pão de Batata; Pão de Centeio; Pão de Forma;
    Pão de Hambúrguer; Pão de Hot Dog|pao cachorro quente|pao hotdog|pao dog|pao dogao; Pão de Leite; Pão de Milho;
    Pão Doce; Pão Francês|pao de sal|cacetinho|pao cacetinho|pao carioquinha|pao careca; Pão Italiano;
    Pão Sírio|pao arabe; Pão Sovado), Pão de Alho, Pão de Mel, Pão de Queijo, Pastel, Pavê, Petit Four, Petit Gâteau,
    Pretzel, Queijadinha, Quiche, Quindim, Risole|risoli|rissole, Rocambole, Rosca, Salada, Salada de Frutas, Salgado,
    Salpicão, Sanduíche, Sonho, Sushi|uramaki|hossomaki|niguiri|temaki, Suspiro|merengue, Tabule, Torrada|torradinha,
    Torta|torteleta, Tortilha|tortilla|wrap|massa tortilha|pao tortilha, Waffle`,
  grains: `
    Amaranto, Arroz, Aveia|aveia em flocos|flocos de aveia, Canjica|milho canjica, Canjiquinha|quirera|quirerinha|xerem,
    Cereal, Cereal Matinal|corn flakes|flocos de milho com acucar, Cevadinha, Chia|semente de chia, Farelo,
    Farelo de Aveia|aveia farelo, Fava, Feijão, Gergelim, Granola, Grão-de-Bico, Lentilha, Linhaça|semente de linhaca,
    Milho, Milho de Pipoca, Mingau, Proteína de Soja|proteina texturizada|carne de soja|pts, Quinoa, Risoto, Semente,
    Soja, Trigo para Quibe`,
  pasta: `
    Canelone|canelloni, Capeletti|capelete|cappelletti|capeleti,
    Macarrão|massa alimenticia|massa com ovos|massa de semola|massa grano duro (Macarrão Espaguete|espaguete|massa espaguete;
    Macarrão Parafuso|massa parafuso|parafuso macarrao|fusilli; Macarrão Penne|penne|massa penne; Macarrão Ave-Maria;
    Macarrão Padre-Nosso; Macarrão Conchinha; Macarrão Fettuccine|fettuccine|fettuccini;
    Macarrão Gravata|farfalle|macarrao farfalle; Macarrão Rigatoni; Macarrão Cabelo de Anjo),
    Macarrão Instantâneo|miojo|lamen|macarrao lamen|macarrao miojo|massa instantanea, Massa, Massa Folhada,
    Massa para Lasanha|macarrao lasanha|lasanha massa, Massa para Pastel, Massa para Pizza, Nhoque|gnocchi, Ravióli,
    Rondelli|rondele|rondelle, Talharim, Tortellini, Yakisoba`,
  pantry: `
    Abacaxi em Calda, Açúcar, Açúcar de Confeiteiro|glacucar|acucar impalpavel, Adoçante, Alcaparra, Alga|nori,
    Ameixa em Calda, Ameixa Seca|ameixa sem caroco|ameixa preta seca, Amido de Milho|amido, Azeite|azeite de oliva,
    Azeite de Dendê, Azeitona, Banha, Bicarbonato de Sódio|bicarbonato, Carne em Conserva, Cereja em Calda,
    Champignon|cogumelo champignon|cogumelo em conserva, Chucrute, Coco Ralado|coco r|coco ral|coco flocos, Corante,
    Creme de Cebola, Cuscuz|cuscus|couscous, Damasco, Emulsificante, Ervilha,
    Essência|aroma artificial|aroma de baunilha, Extrato de Tomate|extrato, Farinha, Farinha de Amêndoa,
    Farinha de Arroz, Farinha de Aveia, Farinha de Banana, Farinha de Chia, Farinha de Coco, Farinha de Linhaça,
    Farinha de Mandioca, Farinha de Milho, Farinha de Rosca, Farinha de Trigo|trigo, Farinha Láctea,
    Farinha Panko|panko, Farofa, Fécula (Fécula de Batata; Fécula de Mandioca), Feijoada, Fermento|po royal,
    Fermento Biológico|fermento instantaneo|fermento seco, Figo em Calda, Flocão|flocao de milho|flocos de milho,
    Flocão de Arroz, Frutas Cristalizadas, Frutas Secas|mix de frutas, Fubá, Funghi, Glucose, Gordura Vegetal,
    Homus|hommus, Leite de Coco, Mel, Melado, Milho Verde|milho em conserva|milho lata|milho sache,
    Mistura para Bolo|massa para bolo|mistura para brownie, Mistura para Pão, Mistura para Pão de Queijo,
    Molho de Tomate, Óleo (Óleo de Algodão; Óleo de Canola; Óleo de Girassol; Óleo de Milho; Óleo de Soja),
    Óleo Composto, Óleo de Coco, Palmito, Passata, Pasta Americana, Pepino em Conserva|picles, Pêssego em Calda,
    Polenta|polentina, Polpa de Tomate, Polvilho, Purê, Sagu, Sal, Sal Grosso|sal de parrilla|sal parrila,
    Seleta de Legumes|seleta|dueto, Sopa|sopao, Tahine,
    Tapioca|goma de tapioca|goma de mandioca|goma hidratada|goma fresca|massa de tapioca, Tomate Pelado|tomate pelati,
    Tomate Seco, Tremoço, Tucupi, Banana Passa, Uva Passa|passas`,
  condiments: `
    Açafrão, Alecrim Desidratado, Alho em Pó, Alho Frito, Alho Triturado|alho picado|pasta de alho, Amaciante de Carne,
    Anis, Caldo, Canela, Cardamomo, Cebola em Pó|cebola desidratada, Chimichurri,
    Coentro em Pó|coentro moido|coentro em grao, Colorau|colorifico, Cominho, Cravo, Cúrcuma, Curry, Erva-Doce|funcho,
    Ervas Finas, Gengibre em Pó, Ketchup, Lemon Pepper, Louro|folha de louro, Maionese, Manjericão Desidratado,
    Manjerona, Missô, Molho, Molho Agridoce, Molho Barbecue|barbecue, Molho Branco, Molho de Alho, Molho de Pimenta,
    Molho Inglês, Molho Madeira, Molho para Salada, Molho Pesto|pesto, Molho Rosé, Molho Shoyu|shoyu|molho de soja,
    Molho Tarê, Molho Teriyaki, Mostarda, Noz-Moscada, Orégano, Páprica, Pimenta, Pimenta Biquinho, Pimenta Calabresa,
    Pimenta-do-Reino, Salsa Desidratada, Tempero|condimento|especiaria, Vinagre, Vinagrete, Wasabi`,
  coffee: `
    Achocolatado (Achocolatado em Pó), Cacau em Pó|cacau 100|cacau alcalino, Café|po de cafe,
    Café em Cápsula|capsula de cafe, Café em Grãos, Café Solúvel, Cappuccino|mistura cappuccino|cafe cappuccino, Cevada,
    Chá (Chá Mate), Chocolate em Pó, Erva-Mate|erva terere|erva chimarrao,
    Filtro de Café|filtro de papel|coador de papel|filtro 102|filtro 103`,
  snacks: `
    Amêndoa, Amendoim, Avelã, Barra de Castanhas|barra nuts, Barra de Cereal|barrinha de cereal|cereal em barra,
    Barra de Frutas, Barra de Proteína|barrinha de proteina|barra proteica|barra protein|barra whey,
    Batata Chips|batata frita|batata ondulada|chips de batata, Batata Palha|palha batata,
    Biscoito|bolacha (Biscoito Água e Sal; Biscoito Amanteigado; Biscoito Champanhe;
    Biscoito Cream Cracker|cream cracker|biscoito cracker; Biscoito de Polvilho|peta; Biscoito Maisena; Biscoito Maria;
    Biscoito Recheado|biscoito recheio|recheado biscoito; Biscoito Wafer|wafer; Cookie|biscoito cookie; Rosquinha;
    Sequilho|biscoito sequilho), Castanha (Castanha de Caju; Castanha-do-Pará|castanha do brasil), Chips, Macadâmia,
    Mix de Castanhas|mix nuts|mix de nozes, Nozes, Pipoca|pipoquinha|popcorn|pop corn,
    Pipoca de Micro-ondas|pipoca microondas, Pipoca Doce, Pistache, Salgadinho, Snack, Torresmo|pururuca`,
  sweets: `
    Alfajor, Ambrosia, Arroz Doce, Bala|jujuba|gelatina bala, Bananada|bananinha, Bombom, Calda,
    Chiclete|goma de mascar|chicle, Chocolate|barra de chocolate|tablete, Cobertura, Cocada, Compota, Confeito,
    Creme de Avelã, Doce|docinho, Doce de Abóbora, Doce de Leite|dc leite, Drops, Fondant, Gelatina|po gelatina,
    Geleia|chimia|schmier, Geleia de Mocotó, Goiabada|doce de goiaba, Goiabinha, Granulado|chocolate granulado,
    Mandolate, Maria-Mole, Marmelada, Marrom Glacê, Marshmallow, Ovo de Páscoa|pascoa ovo, Paçoca|pacoquinha,
    Pasta de Amendoim, Pastilha, Pé de Moça, Pé de Moleque, Pingo de Leite, Pirulito, Pudim, Rapadura, Sobremesa,
    Torrone, Trufa`,
  frozen: `
    Açaí, Almôndega, Anéis de Cebola, Batata Pré-Frita|batata congelada|batata palito|batata frita congelada,
    Empanado|chicken empanado (Nuggets|chicken nuggets; Steak de Frango|steak), Escondidinho,
    Geladinho|gelinho|sacole, Gelo, Hambúrguer|chicken hamburguer, Hot Pocket, Lasanha, Medalhão de Frango, Panqueca,
    Picolé, Pizza, Polpa de Fruta|polpa, Quibe, Sorvete|gelato|sorbet|sundae, Strogonoff|estrogonofe,
    Tirinha de Frango|tiras de frango|iscas de frango`,
  beverages: `
    Água de Coco, Água Mineral|agua, Água Saborizada, Água Tônica|tonica|refrigerante tonica, Bebida,
    Chá Gelado|ice tea, Energético|bebida energetica|energy drink, Groselha, Isotônico|bebida isotonica|repositor,
    Kombucha, Néctar, Refresco, Refresco em Pó|suco em po|po para refresco,
    Refrigerante|bebida gaseificada|soda limonada, Suco|bebida de fruta,
    Xarope de Fruta|xarope de guarana|xarope de groselha`,
  alcohol: `
    Aperitivo, Bebida Ice|bebida alcoolica|vodka ice, Cachaça|aguardente|pinga|caninha, Catuaba, Cerveja, Chope|chopp,
    Conhaque, Coquetel, Espumante|champanhe|prosecco|vinho espumante, Frisante|lambrusco, Gin, Licor, Rum, Sangria,
    Saquê|sake, Sidra, Tequila, Uísque|whisky, Vermute, Vinho, Vodca|vodka`,
};
