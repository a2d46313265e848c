/** Brands of food and drink, after the kinds that they make. brands.ts describes the notation. */
export const FOOD_BRANDS_BY_KINDS: Record<string, string> = {
  "Leite, Leite em Pó, Leite Condensado, Creme de Leite, Manteiga, Requeijão, Queijo, Bebida Láctea, Iogurte, Sobremesa Láctea": `
    Aurora, Batavo, Betânia, Camponesa, CCGL, Cemil, Cooper, Cotochés, Dália, Damare, Elegê, Embaré, Frimesa, Glória,
    Ibituruna, Italac, Itambé, Jussara, Languiru, Leco, Leitbom, Leitíssimo, Líder, Manacá, Marajoara, Mococa, Nestlé,
    Parmalat, Piá, Piracanjuba, Porto Alegre, Quatá, Santa Clara|s clara|sta clara, Shefa, Terra Viva, Tirol, Triângulo,
    Valedourado, Veneza, Xandô`,
  "Leite, Leite em Pó, Composto Lácteo, Iogurte": "Molico, Ninho",

  "Iogurte, Bebida Láctea, Leite, Leite Fermentado, Requeijão, Queijo, Sobremesa Láctea": `
    Atilatte, Canto de Minas, Carolina, Danone, Frutap, Frutilac, Isis, Paulista, Trevo, Unibaby,
    Verde Campo|v campo|vd campo, Vida Veg, Vigor, Yorgus`,
  "Queijo, Requeijão, Manteiga, Ricota, Cream Cheese": `
    Aviação, Bom Destino, Crioulo, Cruzília, Danúbio, Davaca, Deale, Faixa Azul, Friolack, Galbani, Gran Mestri,
    Ipanema, Itacolomy, Lac Lélo, Lactowal, Levitare, Natville, Poços de Caldas|pocos caldas|pocos cald|pocos, Polenghi,
    Président, Regina, Roseli, Scala, Stefanello, Tirolez, Tourinho, Três Marias`,
  Margarina: "Amorela, Delícia,  Soya, Vigor",
  "Linguiça, Salsicha, Presunto, Apresuntado, Mortadela, Salame, Bacon, Peito de Peru, Peito de Frango, Hambúrguer, Empanado, Lasanha, Pizza, Frango": `
    Alegra, Aurora, Bordon, Ceratti, Copacol, Excelsior, Frimesa, Lebon, Marba, Pamplona, Perdigão, Perdix, Pif Paf,
    Prieto, Rezende, Sadia, Saudali, Seara, Sulita, Swift`,
  "Peito de Frango, Filé de Peito, Coxa de Frango, Sobrecoxa, Frango": `
    Ad'oro, Agrosul, Ave Serra, C.Vale, Canção, Frangosul, Friato, Korin, Natto, Super Frango`,
  Carne: "Friboi, Frigol, Masterboi, Maturatta, Minerva",
  "Atum, Sardinha, Patê": `
    Coqueiro, Gomes da Costa|gomes costa|g costa|gdc, Pescador, Robinson Crusoe`,
  Ovo: "Avine, Mantiqueira, Naturovos",
  "Arroz, Feijão": `
    Biju, Blue Ville, Broto Legal, Caldo Bom, Caldo Nobre, Camil, Codil, Combrasil, Emoções, Guacira, Josapar, Kicaldo,
    Máximo, Meu Biju, Namorado, Pantera, Pilecco, Prato Fino, Rampinelli, Sepé, Solito, Tio João|t joao, Tio Jorge,
    Tio Urbano, Turquesa, Urbano`,
  Açúcar:
    "Alto Alegre|a alegre, Caravelas, Da Barra, Guarani, Itamarati, Petribu, União",
  Sal: "Cisne, Lebre, Norsal",
  "Óleo de Soja": "Coamo, Cocamar, Concórdia, Soya, Vila Velha, Vitaliv",
  Óleo: "Bunge, Liza, Mazola, Purilev,  Sinhá",
  "Azeite, Azeitona": `
    Andorinha, Gallo, La Pastina, La Violetera, Mastroiani, O-Live, Raiola, Rivoli, Uniagro, Vale Fértil`,
  Vinagre: "Belmont, Castelo, Minhoto, Rosani, Toscano",
  "Farinha de Trigo, Mistura para Bolo, Fermento": `
    Anaconda, Boa Sorte, Dona Benta|d benta, Finna, Nita, Orquídea, Rosa Branca, Venturelli`,
  "Macarrão, Macarrão Parafuso, Massa para Lasanha, Biscoito": `
    Adria, Amália, Barilla, Basilar, Brandini, Casaredo, Dallas, De Cecco, Divella, Dona Benta, Fortaleza, Galo,
    Germani, Isabela, Liane, Mosmann, Ninfa, Orquídea, Paganini, Parati, Petybon, Pilar, Piraquê, Renata,
    Santa Amália|s amalia|sta amalia, Selmi, Tivva, Todeschini, Vilma, Vitarella`,
  "Biscoito, Biscoito Recheado, Torrada": `
    Aymoré, Bauducco, Belive, Capricche, Cory, Itamaraty, Krokero, Mabel, Marilan, Nazinha, Nesfit, Panco, Prodasa,
    Rancheiro, Richester, Santa Edwiges|sta edwiges, Schär, Vitao, Zabet, Zezé`,
  "Pão de Forma, Bisnaguinha, Panetone, Torrada": `
    Bimbo, Nutrella, Plusvita, Pullman, Seven Boys|s boys, Visconti, Wickbold|w bold`,
  "Pão de Queijo, Pão de Alho, Massa":
    "Forno de Minas, Massa Leve, Santa Massa",
  "Molho de Tomate, Extrato de Tomate, Milho Verde, Ervilha, Maionese, Ketchup, Mostarda": `
    Bonare, Etti, Fugini, Goiás Verde, Oderich, Olé, Palmeiron, Pramesa, Predilecta, Quero, Só Fruta, Stella d'Oro,
    Tambaú`,
  "Molho, Ketchup, Mostarda, Maionese, Azeitona":
    "Arisco, Cepêra, D'Ajuda, Heinz, Hemmer, Mrs Taste",
  "Molho, Molho Shoyu": "Hinomoto, Karui, Kenko, Sakura",
  "Milho Verde, Ervilha": "Bonduelle, Vapza",
  "Tempero, Caldo, Sopa": "Arisco, Knorr, Maggi, Sabor Ami, Vono",
  "Tempero, Orégano, Canela, Colorau, Páprica, Bicarbonato de Sódio, Salsa Desidratada, Manjericão Desidratado, Alecrim Desidratado": `
    BR Spices, Chinezinho, Fritz & Frida|fritz e frida, Hikari, Kinino, Kisabor, Kitano, Kodilar, MasterFoods, Ponzan,
    Siamar, Stival, Zaeli`,
  "Farofa, Fubá, Flocão, Polvilho, Pipoca, Amendoim, Batata Palha, Tapioca, Farinha": `
    Amafil, Da Terrinha|terrinha, Dona Clara|d clara, Kimilho, Pachá, Pinduca, Sinhá, Vitamilho, Yoki`,
  "Gelatina, Fermento, Mistura para Bolo, Pudim, Chá": `
    Apti, Bretzke, Dr. Oetker|d oetker|oetker, Fleischmann, Itaiquara, Lowçucar, Neilar, Qualimax, Royal`,
  "Leite de Coco, Coco Ralado, Água de Coco, Óleo de Coco": `
    Coco do Vale, Copra, Ducoco, Mais Coco, Menina, Qualicoco, Sococo`,
  "Aveia, Granola, Barra de Cereal, Cereal Matinal, Biscoito": `
    Alcafoods, Da Magrinha, Grings, Jasmine, Kellogg's, Kobber, Mãe Terra, Naturale, Nestlé,  Quaker, Ritter,
    Tia Sônia, Vitalin`,
  "Café, Café em Cápsula, Cappuccino, Filtro de Café": `
    3 Corações, Bom Jesus, Brigitta, Caboclo, Iguaçu, Kimimo, L'Or, Maratá, Melitta, Pacaembu, Petinho, Pilão,
    Pimpinela, Santa Clara, São Braz, Starbucks`,
  "Chá, Erva-Mate": "Barão, Leão, Lipton, Madrugada, Twinings",
  "Chocolate, Bombom, Ovo de Páscoa": `
    Arcor, Cacau Show, Dengo, Ferrero, Garoto, Harald, Kopenhagen, Lacta, Mavalério, Nestlé, Sicao, Tortuguita`,
  "Bala, Amendoim, Paçoca": `
    Agtal, Amendupã, DaColônia, Diploko, Dori, Florestal, Jazam, Montevérgine, Peccin, Riclan, Santa Helena`,
  Geleia:
    "Bom Princípio, Casa Madeira, Flormel, Homemade, Linea, Petry, Queensberry, Ritter",
  "Doce de Leite": "Mu-Mu, Viçosa",
  "Salgadinho, Batata Palha, Batata Chips":
    "Elma Chips|elma, Fritex, Frito-Lay",
  "Sorvete, Picolé":
    "Frisabor, Frosty, Fruttare, Kibon, Marvi, Paviloche, Sorvebom, Yopa",
  "Suco, Néctar": `
    Aliança, Campo Largo, Garibaldi, Jandaia, Maratá, Natural One, Naturalle, Serigy, Superbom`,
  "Bebida de Soja": "AdeS, Mais Vita",
  "Água Mineral": "Bioleve, Crystal",
  "Cerveja, Refrigerante": "Antarctica|antartica|antarc|antart, Schin",
  Cerveja: "Conti, Império",
  "Massa para Pastel, Massa para Pizza, Capeletti, Ravióli, Massa":
    "Mezzani, Romanha",
  "Bolo, Bolinho, Panetone": "Casa Suíça, Suavipan",
  "Polpa de Fruta, Açaí": "Brasfrut, De Marchi, Polpanorte",
  "Peixe, Camarão": "Costa Sul, Frescatto, Qualimar",
  "Barra de Proteína, Barra de Castanhas, Barra de Frutas":
    "Banana Brasil, Nutrata, Pinati",
  "Whey Protein, Creatina, Barra de Proteína":
    "Atlhetica, Dux, Integralmédica, Max Titanium",
  "Café em Cápsula": "Nescafé",
  "Vinho, Espumante": "Freixenet, Perini, Saint Germain|st germain",
  "Pepino em Conserva, Champignon, Palmito":
    "Bom Princípio, Cepêra, Hemmer, La Violetera, Mastroiani, Petry, Raiola, Rivoli, Vale Fértil",
};
