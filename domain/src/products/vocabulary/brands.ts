/**
 * Brands that stand for one kind of product, so that a description may name no kind. A brand is recognised only when
 * it is printed in full, with or without spaces, or as an abbreviation after `|`.
 */
export const BRANDS_BY_KIND: Record<string, string> = {
  Absorvente: "Always, Carefree, Intimus, Sempre Livre, Sym",
  Achocolatado:
    "Chocomilk, Italakinho, Nescau, Ovomaltine, Pirakids, Toddy, Toddynho",
  Adoçante: "Adocyl, Assugrin, Finn, Stevita, Zero-Cal",
  "Água de Coco": "Kero Coco",
  "Água Mineral":
    "Bonafont, Ibirá, Indaiá, Lindoya, Minalba, Perrier, Pureza Vital, São Lourenço",
  "Água Sanitária": "Brilux, Qboa, Super Cândida, Super Globo",
  Amaciante: "Amacitel, Baby Soft, Comfort, Downy, Fofo, Mon Bijou",
  "Aparelho de Barbear": "Mach3, Prestobarba|prestob",
  Azeite: "Borges, Carbonell, Cocinero, Filippo Berio",
  Bala: "7 Belo, Butter Toffees, Docile, Fini, Freegells, Fruittella, Halls, Haribo, Mentos, Skittles, Tic Tac, Dadinho, Gomets, Icekiss",
  "Barra de Cereal": "Nutry",
  "Batata Chips": "Lay's, Pringles, Ruffles, Sensações, Stax",
  Biscoito: `
    Belvita, Bono, Calipso, Chocolícia, Club Social, Negresco, Nikito, Oreo, Passatempo, Pit Stop, Salclic, Tostines, Trakinas, Treloso, Triunfo,
    Amori, Bocadinho, Chocooky, Tortinhas, Tortini, Tucs`,
  Bisnaguinha: "Bisnaguito",
  Bolinho: "Ana Maria",
  Bombom:
    "Bon o Bon, Ferrero Rocher, Ouro Branco, Raffaello, Serenata de Amor, Sonho de Valsa",
  Cachaça: "Pirassununga, Pitú, Sagatiba, Velho Barreiro, Ypióca",
  Café: "3 Corações|tres coracoes|3 cor|3c, Baggio, Caboclo, Café do Ponto, L'Or, Melitta, Orfeu, Pilão",
  "Café em Cápsula": "Dolce Gusto, Nespresso",
  "Café Solúvel": "Nescafé",
  "Cereal Infantil": "Arrozina, Cremogema, Mucilon, Neston",
  "Cereal Matinal": "Cheerios, Froot Loops, Snow Flakes, Sucrilhos",
  Cerveja: `
    Amstel, Baden Baden, Beck's, Bohemia, Brahma, Budweiser|budw, Caracu, Corona, Devassa, Eisenbahn,
    Estrella Galicia, Heineken, Itaipava, Kaiser, Lokal, Michelob, Petra, Praya, Schin, Serramalte, Skol,
    Spaten, Stella Artois|stella, Therezópolis`,
  "Chá Mate": "Matte Leão",
  Chiclete:
    "Big Big, Bubbaloo, Chiclets, Plutonita, Trident, Buzzy, Clorets, Poosh",
  Chocolate: `
    5Star, Alpino, Baton, Bis, Charge, Chokito, Diamante Negro, Galak, Hershey's, Kinder, KitKat, Lacta, Laka, Lindt,
    Lollo, M&M's|m m, Milka, Neugebauer, Snickers, Suflair, Talento, Toblerone, Trento, Twix,
    Bib's, Moranguete, Stikadinho, Tortuguita`,
  "Cream Cheese": "Philadelphia",
  "Creme de Avelã": "Nutella",
  "Creme Dental": "Close-Up, Colgate, Elmex, Sensodyne, Sorriso, Tandy",
  "Creme para Assaduras": "Bepantol, Desitin, Hipoglós",
  Curativo: "Band-Aid",
  Desinfetante:
    "Harpic, Kalipto, Lysoform, Lysol, Pinho Bril, Pinho Sol, Sanol",
  Desodorante: "Axe, Herbíssimo, Old Spice, Rexona, Tabu",
  Detergente: "Limpol",
  Energético: "Baly, Burn, Flying Horse, Monster, Red Bull, Reign, TNT",
  "Enxaguante Bucal": "Cepacol, Plax",
  Esmalte: "Colorama, Impala, Risqué",
  Esponja: "Esfrebom",
  "Esponja de Aço": "Bombril, Assolan",
  Espumante: "Chandon",
  "Fórmula Infantil":
    "Aptamil, Enfamil, Milnutri, NAN, Nanlac, Nestogeno, Nestonutri",
  Fralda: "Babysec, Bigfral, Huggies, MamyPoko, Pampers, Plenitud, Pom Pom",
  Gin: "Beefeater, Gordon's, Tanqueray",
  Inseticida: "Baygon, Detefon, Mat Inset, Mortein, Raid, SBP, Jimo",
  Iogurte: "Activia, Corpus, Danio, Danoninho, Pense Zero, YoPRO",
  Isotônico: "Gatorade, Marathon, Powerade",
  "Lava-Roupas": "Ariel, Brilhante, Omo, Surf, Tixan, Vida Macia",
  "Leite Fermentado": "Actimel, Batavito, Chamyto, Yakult",
  Limpador: "Ajax, Azulim, Casa & Perfume, Cif, Mr. Músculo, Uau, Veja",
  "Macarrão Instantâneo": "Cup Noodles, Nissin",
  Maionese: "Hellmann's",
  Margarina: "Becel, Claybom, Cremosy, Deline, Doriana, Primor, Qualy",
  "Molho de Tomate": "Pomarola, Salsaretti, Tarantella",
  Odorizador: "Air Wick, Bom Ar, Glade",
  Paçoca: "Paçoquita",
  "Papel Higiênico": "Duetto, Mimmo",
  "Papel-Toalha": "Snob",
  "Petit Suisse": "Chambinho",
  Pilha: "Duracell, Energizer, Rayovac",
  Preservativo: "Jontex, Olla, Prudence",
  "Protetor Solar": "Cenoura & Bronze, Sundown",
  Ração:
    "Cat Chow, Dog Chow, Foster, Friskies, Kitekat, Pedigree, Purina, Special Cat, Special Dog, Whiskas, GranPlus",
  "Queijo Processado": "Polenguinho",
  "Refresco em Pó": "Clight, Frisco, Ki-Suco, Mid, Tang, Trink",
  Refrigerante: `
    Coca-Cola|coca, Convenção, Dolly, Fanta, Fruki, H2OH, Itubaína, Kuat, Mate Couro, Mineirinho, Pepsi, Schweppes,
    Sprite, Sukita, Cini, Guarapan, Refriko, São Geraldo`,
  Repelente: "Exposis, Repelex, Autan",
  "Saco de Lixo": "Dover-Roll, Embalixo",
  Sabonete: "Albany, Francis, Lux, Phebo, Protex, Lifebuoy",
  Salgadinho: `
    Baconzitos, Cebolitos, Cheetos, Doritos, Eqlibri, Fandangos, Fofura, Pingo d'Ouro, Pippo's, Stiksy, Torcida,
    Yokitos, Mitbit, Pipoteca, Skiny`,
  Shampoo: "Darling, Elseve, Head & Shoulders, Pantene, Seda, TRESemmé",
  "Sobremesa Láctea": "Chandelle, Danette",
  Sorvete: "Ben & Jerry's, Cornetto, Häagen-Dazs, Jundiá, Kibon, Magnum",
  Suco: "AdeS, Dafruta, Del Valle|d valle|del vale, Do Bem, Kapo, Maguary, Prats, Su Fresh, Tampico, Tial",
  Tempero: "Ajinomoto, Fondor, Knorr, Maggi, Sazón",
  Tintura: "Cor & Ton, Koleston, Maxton, Nutrisse",
  Tortilha: "Rap10",
  Uísque:
    "Ballantine's, Chivas, Jack Daniel's, Johnnie Walker|j walker, Old Parr, White Horse",
  Vinho:
    "Casillero del Diablo, Chalise, Concha y Toro, Mioranza, Pérgola, Quinta do Morgado, Salton, Sangue de Boi",
  Vodca: "Absolut, Askov, Orloff, Smirnoff",
};

/** Brands of several kinds of product. */
export const OTHER_BRANDS = `
  Adria, Alegra, Alto Alegre, Amafil, Anaconda, Andorinha, Antarctica|antartica, Apti, Arcor, Arisco, Aurora, Aviação,
  Avon, Aymoré, Barilla, Baruel, Batavo, Bauducco, Betânia, Bettanin, Bic, Bimbo, Bio Extratus, Bioleve, Bom Gosto, Bonare,
  Bonduelle, Bordon, Bozzano, Broto Legal, Bunge, Cacau Show, Caldo Bom, Camil, Campo Largo, Camponesa, Caravelas,
  Carrefour, Castelo, Cemil, Cepêra, Ceratti, Chinezinho, Cisne, Coamo, Coco do Vale, Combrasil, Condor, Conti,
  Copacol, Coperalcool, Copra, Coqueiro, Cotochés, Cremer, Crystal, Da Barra, Dabelle, Dallas, Danone, Danúbio, Davaca,
  Davene, Dona Benta|d benta, Dona Clara, Dona Elza, Dori, Dove, Dr. Oetker|d oetker|oetker, Ducoco, Elefante, Elegê,
  Elma Chips, Embaré, Embelleze, Eudora, Excelsior, Faixa Azul, Fiat Lux, Finna, Fleischmann, Flormel, Forno de Minas,
  Fortaleza, Friboi, Frimesa, Fritex, Fruttare, Fugini, Galbani, Gallo, Garnier, Garoto, Gillette, Girando Sol,
  Goiás Verde, Gomes da Costa|gomes costa|g costa, Granado, Guarani, Harald, Heinz, Hemmer, Hikari, Ipanema, Isabela,
  Itaiquara, Italac, Itambé, Jandaia, Jasmine, Johnson's, Josapar, Jussara, Kellogg's, Kicaldo, Kisabor, Kitano,
  Kleenex, Kopenhagen, Korin, L'Oréal, La Violetera, Leão, Lebre, Leitbom, Liane, Líder, Lillo, Limppano, Linea,
  Listerine, Liza, Mabel, Mãe Terra, Mais Coco, Mantiqueira, Maratá, Marba, Marilan, Massa Leve, Maturatta, Mavalério,
  Mazola, McCain, Mili, Minuano, Moça, Mococa, Molico, Monange, Montevérgine, Namorado, Natural One, Nesfit, Nestlé,
  Neutrogena, Neutrox, Neve, Niely, Ninfa, Ninho, Nita, Nivea, Novex, Nutrata, Nutrella, Oderich, Olé, Oral-B,
  Palmeiron, Palmolive, Pamplona, Panco, Parati, Parmalat, Peccin, Perdigão, Perfex, Personal, Petybon, Pif Paf,
  Pinduca, Piracanjuba, Piraquê, Plusvita, Poços de Caldas, Polenghi, Porto Alegre, Prato Fino, Predilecta, Président,
  Pullman, Quaker, Qualimax, Qualitá, Quatá, Queensberry, Quero, Regina, Renata, Rezende, Richester, Ritter,
  Rosa Branca, Royal, Sadia, Sakura, Salon Line, Sanremo, Santa Amália, Santa Clara, Santa Helena, Santa Massa,
  Santher, Saudali, Scala, Scotch-Brite, Scott, Seara, Selmi, Seven Boys, Shefa, Siamar, Sinhá, Skala, Sococo, Soya,
  Sulita, Superbom, Swift, Taeq, Tambaú, Tia Sônia, Tio João|t joao, Tio Jorge, Tio Urbano, Tirol, Tirolez, Todeschini,
  Tramontina, União, Urbano, Urca, Vale Fértil, Vanish, Vapza, Verde Campo, Vigor, Vilma, Visconti, Vitalin, Vitamilho,
  Vitao, Vitarella, Vono, Wickbold, Wyda, Yoki, Yopa, Yorgus, Ypê, Zaeli, Zezé, Zulu,
  Alklin, Barão, Bom Jesus, Bom Princípio, Bom Sabor, Brilhus, Buriti, Carolina, CCGL, Florestal,
  Frangosul, Friato, Frutap, Garibaldi, Guacira, Ibituruna, Itamaraty, Jazam, Languiru, Leco, Manamel, Marvi,
  Member's Mark, Minhoto, Naturalle, Nutribom, Piá, Pilar, Plasútil, Prieto, Quero Mais, Santa Rita, Sepé, Só Fruta,
  Stival, Tia Rosa, Trevo, Unibaby, Veneza, Xandô`;

/** Soft drinks whose brand stands for their flavour. */
export const FLAVORS_BY_BRAND = new Map([
  ["Coca-Cola", "Cola"],
  ["Pepsi", "Cola"],
  ["Sprite", "Limão"],
  ["Kuat", "Guaraná"],
  ["Itubaína", "Tutti-Frutti"],
]);
