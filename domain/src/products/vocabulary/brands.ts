/**
 * Brands that stand for one kind of product, so that a description may name no kind. A brand is recognised only when
 * it is printed in full, with or without spaces, or as an abbreviation after `|`.
 */
export const BRANDS_BY_KIND: Record<string, string> = {
  Absorvente: "Always, Intimus, Sempre Livre",
  Achocolatado: "Nescau, Toddy, Toddynho, Ovomaltine",
  Adoçante: "Adocyl, Finn, Zero-Cal",
  "Água Mineral": "Bonafont, Indaiá, Minalba, Lindoya",
  "Água Sanitária": "Qboa",
  Amaciante: "Comfort, Downy, Fofo, Mon Bijou",
  Bala: "Fini, Halls, Mentos, Tic Tac",
  "Batata Chips": "Ruffles, Lay's, Pringles",
  Biscoito: "Oreo, Passatempo, Trakinas, Negresco, Club Social, Bono, Belvita",
  Bombom: "Sonho de Valsa, Ouro Branco, Serenata de Amor, Ferrero Rocher",
  Cachaça: "Pitú, Ypióca, Velho Barreiro",
  Café: "Pilão, Melitta, 3 Corações|tres coracoes|3 cor|3c, Caboclo, Café do Ponto",
  "Café em Cápsula": "Dolce Gusto, Nespresso",
  "Café Solúvel": "Nescafé",
  "Cereal Infantil": "Mucilon",
  "Cereal Matinal": "Sucrilhos, Snow Flakes",
  Cerveja:
    "Amstel, Bohemia, Brahma, Budweiser, Corona, Devassa, Eisenbahn, Heineken, Itaipava, Kaiser, Skol, Spaten, Stella Artois",
  "Chá Mate": "Matte Leão",
  Chiclete: "Trident, Bubbaloo",
  Chocolate:
    "Baton, Bis, Diamante Negro, Hershey's, Kinder, KitKat, Lacta, Laka, Lindt, M&M's, Snickers, Talento, Twix",
  "Creme de Avelã": "Nutella",
  "Creme Dental": "Close-Up, Colgate, Sensodyne, Sorriso",
  Desinfetante: "Pinho Sol, Lysoform",
  Desodorante: "Rexona, Axe",
  Detergente: "Limpol",
  Energético: "Red Bull, Monster, TNT, Baly",
  "Esponja de Aço": "Bombril, Assolan",
  "Fórmula Infantil": "Aptamil, NAN, Nestogeno",
  Fralda: "Pampers, Huggies, Pom Pom",
  Inseticida: "Baygon, Raid, SBP",
  Iogurte: "Activia, Danoninho",
  Isotônico: "Gatorade, Powerade",
  "Leite Fermentado": "Yakult, Chamyto",
  Limpador: "Veja, Ajax, Cif, Mr. Músculo",
  "Macarrão Instantâneo": "Nissin, Cup Noodles",
  Maionese: "Hellmann's",
  Margarina: "Qualy, Doriana, Becel, Claybom",
  "Molho de Tomate": "Pomarola, Tarantella",
  Ração: "Pedigree, Whiskas, Friskies, Dog Chow",
  "Refresco em Pó": "Tang, Clight, Frisco",
  Refrigerante:
    "Coca-Cola|coca, Fanta, Pepsi, Sprite, Sukita, Kuat, Schweppes, H2OH, Dolly, Itubaína",
  "Lava-Roupas": "Omo, Ariel, Tixan, Brilhante",
  Sabonete: "Lux, Protex, Francis, Phebo",
  Salgadinho: "Cheetos, Doritos, Fandangos, Cebolitos, Torcida",
  Shampoo: "Pantene, Seda, Elseve, TRESemmé",
  Sorvete: "Kibon",
  Suco: "Del Valle, Maguary, Dafruta, Kapo, AdeS",
  Tempero: "Sazón, Knorr, Maggi",
};

/** Brands of several kinds of product. */
export const OTHER_BRANDS = `
  Adria, Andorinha, Antarctica|antartica, Arcor, Arisco, Aurora, Aviação, Aymoré, Barilla, Batavo, Bauducco, Betânia, Bom Gosto,
  Broto Legal, Camil, Camponesa, Caravelas, Carrefour, Castelo, Cemil, Cepêra, Cisne, Coco do Vale, Copacol, Coqueiro, Crystal, Da Barra,
  Danone, Dona Benta|d benta, Dori, Dove, Dr. Oetker|d oetker|oetker, Ducoco, Elefante, Elegê, Elma Chips, Fleischmann, Forno de Minas,
  Fortaleza, Friboi, Frimesa, Fugini, Gallo, Garoto, Gillette, Gomes da Costa|gomes costa|g costa, Granado, Heinz, Hemmer, Isabela, Italac,
  Itambé, Jasmine, Johnson's, Jussara, Kicaldo, Kitano, Leão, Líder, Linea, Listerine, Liza, Mabel, Mãe Terra, Mais Coco, Maratá, Marilan,
  Massa Leve, Minuano, Moça, Mococa, Molico, Monange, Namorado, Natural One, Nesfit, Nestlé, Neve, Ninho, Nivea, Nutrella, Nutry, Oderich,
  Olé, Oral-B, Palmolive, Panco, Parmalat, Perdigão, Personal, Pif Paf, Piracanjuba, Piraquê, Plusvita, Polenghi, Porto Alegre, Prato Fino,
  Predilecta, Président, Pullman, Quaker, Qualitá, Quatá, Quero, Renata, Richester, Rosa Branca, Royal, Sadia, Sakura, Salon Line,
  Santa Amália, Santa Clara, Santa Helena, Scotch-Brite, Seara, Seven Boys, Sinhá, Skala, Sococo, Soya, Swift, Tio João|t joao,
  Tio Urbano, Tirol, Tirolez, União, Urbano, Vanish, Verde Campo, Vigor, Vilma, Visconti, Vitao, Vitarella, Wickbold, Yoki, Ypê, Zaeli`;

/** Soft drinks whose brand stands for their flavour. */
export const FLAVORS_BY_BRAND = new Map([
  ["Coca-Cola", "Cola"],
  ["Pepsi", "Cola"],
  ["Sprite", "Limão"],
  ["Kuat", "Guaraná"],
  ["Itubaína", "Tutti-Frutti"],
]);
