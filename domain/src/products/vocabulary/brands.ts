import { FOOD_BRANDS_BY_KINDS } from "./food-brands";
import { NON_FOOD_BRANDS_BY_KINDS } from "./non-food-brands";

/**
 * Brands that stand for one kind of product, so that a description may name no kind. Brands are separated by commas, are
 * read with or without their spaces, and `|` adds an abbreviation.
 */
export const BRANDS_BY_KIND: Record<string, string> = {
  Absorvente: "Always, Carefree, Intimus, Ladysoft, Sempre Livre|s livre, Sym",
  Açaí: "Frooty",
  Achocolatado: `
    Apti Power, Chocolatto, Chocoleite, Chocomilk, Italakinho, Mocoquinha, Nescau, Nesquik, Ovomaltine, Pirakids,
    Quatazinho, Toddy, Toddynho`,
  Adoçante: "Adocyl, Assugrin, Finn, Stevita, Zero-Cal",
  "Água de Coco": "Kero Coco",
  "Água Mineral": `
    Acquíssima, Água da Pedra, Bonafont, Ibirá, Indaiá, Lindoya, Minalba, Perrier, Pureza Vital, Santa Joana,
    São Lourenço`,
  "Água Sanitária": "Brilux, Qboa, Super Cândida, Super Globo",
  Amaciante: "Amacitel, Baby Soft, Comfort, Downy, Fofo, Mon Bijou",
  Amendoim: "Amíndus, Crokíssimo, Grelhaditos, Mendorato, Pettiz",
  "Amido de Milho": "Duryea",
  "Aparelho de Barbear": "Mach3, Prestobarba|prestob, Probak, Ultragrip",
  Aperitivo: "Aperol, Campari, Jurupinga",
  "Areia para Gatos": "Pipicat",
  Azeite: "Borges, Carbonell, Cocinero, Filippo Berio",
  Bala: `
    7 Belo|7belo, Butter Toffees|butter toffee, Dadinho, Docile, Fini, Freegells, Fruittella, Gomets, Gomutcho, Halls,
    Haribo, Icekiss, Jubes, Lilith, Mentos, Pietrobon, Skittles, Tic Tac`,
  "Barra de Cereal": "Nutry",
  "Barra de Frutas": "Supino",
  "Batata Chips": "Lay's, Pringles, Ruffles, Sensações, Stax",
  "Batata Pré-Frita": "Bem Brasil, McCain, Smiles",
  "Bebida de Soja": "Sollys",
  "Bebida Ice":
    "51 Ice|ice 51, Keep Cooler, Skol Beats, Smirnoff Ice|smirn ice|smirnof ice",
  "Bebida Láctea": "Shefinha",
  "Bebida Vegetal": "A Tal da Castanha, Almond Breeze, NotMilk",
  Bifinho: "Doguitos",
  Biscoito: `
    Amori, Belvita, Bocadinho, Bono, Calipso, Choco Biscuit, Chocolícia, Chocooky, Club Social|clube social|club soc,
    Crocantíssimo, Danix, Escureto, Gulosos, Minueto, Negresco, Nikito, Oreo, Passatempo, Piraquê, Pit Stop,
    Recheadinho, Salclic, Teens, Tortinhas, Tortini, Tostines, Trakinas, Treloso, Triunfo, Tucs`,
  Bisnaguinha: "Bisnaguito",
  Bolinho: "Ana Maria, Bebezinho",
  Bombom:
    "Amandita, Bon o Bon, Ferrero Rocher, Lindor, Ouro Branco, Raffaello, Serenata de Amor, Sonho de Valsa",
  Cachaça: "Matuta, Pirassununga, Pitú, Sagatiba, Velho Barreiro, Ypióca",
  Café: `
    3 Corações|tres coracoes|tres cor|3 cor|3 cora|3 corac|3corac|3c, Baggio, Caboclo, Café do Ponto,  L'Or,
    Melitta, Orfeu, Pilão`,
  "Café em Cápsula":
    "Dolce Gusto|d gusto|d gust=Nescafé Dolce Gusto|nescafe dolce|nescafe dolce g|nescafe d gusto|nescafe d gust, Nespresso",
  "Café Solúvel": "Nescafé",
  "Cereal Infantil": "Arrozina, Cremogema, Mucilon, Neston",
  "Cereal Matinal": "Cheerios, Corn Sugar, Froot Loops, Snow Flakes, Sucrilhos",
  Cerveja: `
    Amstel, Baden Baden, Beck's, Bohemia, Brahma, Budweiser|budw, Caracu, Colorado, Corona, Devassa, Eisenbahn,
    Estrella Galicia, Glacial, Heineken|heinek, Itaipava, Kaiser, Lagunitas, Lokal, Michelob, Patagonia, Petra, Praya,
    Schin, Serramalte, Skol, Spaten, Stella Artois|stella|stel art, Therezópolis`,
  Chá: "Desinchá",
  "Chá Mate": "Matte Leão",
  Chiclete: `
    Big Big, Bubbaloo|bubaloo, Buzzy, Chiclets, Clorets, Danclets, Flics, Plutonita, Poosh, Topline, Trident`,
  Chinelo: "Havaianas|hav, Rider",
  Chocolate: `
    5Star, Alpino, Baton, Bib's, Bis, Charge, Chocotrio, Chokito, Diamante Negro, Galak, Hershey's|hershey, Kinder,
    Kinder Ovo, KitKat|k kat, Lacta, Laka, Lindt, Lollo, M&M's|m m, Milka, Moranguete, Neugebauer, Prestígio, Sensação,
    Snickers, Stikadinho, Suflair, Talento, Toblerone, Tortuguita, Trento, Twix`,
  Cigarro: "Chesterfield, Dunhill, Lucky Strike, Marlboro, Rothmans",
  Confeito: "Disqueti",
  Conhaque: "Domecq, Dreher",
  "Cream Cheese": "Philadelphia",
  "Creme de Avelã": "Ducrem, Nutella",
  "Creme Dental": "Close-Up, Colgate, Elmex, Sensodyne, Sorriso, Tandy",
  "Creme para Assaduras": "Bepantol, Desitin, Hipoglós",
  Curativo: "Band-Aid",
  Desinfetante:
    "Harpic, Kalipto, Lysoform, Lysol, Pinho Bril, Pinho Sol, Sanol",
  Desodorante: "Above, Axe, Herbíssimo, Old Spice, Rexona, Tabu",
  Detergente: "Limpol",
  Empanado: "Auroggets, Chikenitos, Tekitos",
  Energético: "Baly, Burn, Flying Horse, Monster, Red Bull, Reign, TNT",
  "Enxaguante Bucal": "Cepacol, Colgate Plax, Listerine, Periogard, Plax",
  Esmalte: "Colorama, Impala, Risqué",
  Esponja: "Esfrebom",
  "Esponja de Aço": "Assolan, Bombril",
  Espumante: "Chandon",
  "Extrato de Tomate": "Elefante",
  Flocão: "Milharina",
  "Fórmula Infantil":
    "Aptamil, Aptanutri, Enfamil, Milnutri, NAN, Nanlac, Nestogeno, Nestonutri, Similac",
  Fralda: "Babysec, Bigfral, Huggies, MamyPoko, Pampers, Plenitud, Pom Pom",
  Gin: "Beefeater, Gordon's, Tanqueray",
  Hambúrguer: "Texas Burger",
  Inseticida: "Baygon, Detefon, Jimo, K-Othrine, Mat Inset, Mortein, Raid, SBP",
  Iogurte: "Activia, Corpus, Danio, Danoninho, Ninho Soleil, Pense Zero, YoPRO",
  Isotônico: "Gatorade, Ironage, Marathon, Powerade",
  "Lava-Roupas": "Ariel, Brilhante, Omo, Surf, Tixan, Vida Macia, Woolite",
  "Leite Condensado": "Moça",
  "Leite Fermentado": "Actimel, Batavito, Chamyto, Yakult",
  Licor: "Amarula, Baileys, Jägermeister",

  Limpador:
    "Ajax, Azulim, Casa & Perfume|casa e perfume, Cif, Mr. Músculo|mr musc, Uau, Veja, X-14",
  "Macarrão Instantâneo": "Cup Noodles, Nissin",
  Maionese: "Hellmann's",
  Margarina: "Becel, Claybom, Cremosy, Deline, Doriana, Primor, Qualy",
  "Molho de Tomate": "Pomarola, Salsaretti, Tarantella",
  Néctar: "Nutrinéctar",
  Odorizador: "Air Wick, Bom Ar, Glade, Puro Ar",
  Paçoca: "Paçoquita",
  "Pano Multiuso": "Duramax, Perfex",
  "Papel Higiênico": "Duetto, Mimmo, Neve",
  "Papel-Toalha": "Snob",
  "Passa-Roupas": "Passe Bem",
  "Pasta de Amendoim": "Amendocrem, Dr. Peanut",
  Petisco: "Biscrok, Dentastix, Dreamies",
  "Petit Suisse": "Chambinho",
  Pilha: "Duracell, Energizer, Rayovac",
  Pirulito: "Chupa Chups",
  "Polpa de Fruta": "Polpanorte",
  Preservativo: "Jontex, Olla, Prudence",
  "Protetor Solar": "Anthelios, Cenoura & Bronze, Sundown",
  "Queijo Processado": "Polenguinho",
  Ração: `
    Cat Chow, Dog Chow, Foster, Friskies, Golden Special, GranPlus, Guabi, Kitekat, Magnus, Monello, N&D, Pedigree,
    Premier Pet, Pro Plan, Purina, Qualidy, Quatree, Royal Canin|r canin, Sheba, Special Cat, Special Dog, Whiskas`,
  "Refresco em Pó": "Clight, Frisco, Ki-Suco, Mid, Tang, Trink",
  Refrigerante: `
    Cini, Coca-Cola|coca|c cola, Convenção, Dolly, Fanta, Fruki, Guarapan, H2OH|h2o, Itubaína, Kuat, Mate Couro,
    Mineirinho, Pepsi, Refriko, São Geraldo, Schweppes, Sprite, Sukita`,
  Repelente: "Autan, Exposis, Off Family, Off Kids, Repelex",
  Rum: "Bacardi, Montilla",
  Sabonete:
    "Albany, Dettol, Even, Francis, Lifebuoy, Lux, Phebo, Protex, Senador",
  "Sabonete Íntimo": "Dermacyd",
  "Saco de Lixo": "Dover-Roll, Embalixo",
  Salame: "Salamitos",
  Salgadinho: `
    Baconzitos, Cebolitos, Cheetos, Doritos, Eqlibri, Fabitos, Fandangos, Fofura, Kró, Miliopã, Mitbit,
    Pingo d'Ouro|pingo de ouro, Pipoteca, Pippo's, PopCorners, Skiny, Stiksy, Takis, Torcida, Yokitos`,
  Sanduíche: "Hot Hit",
  Saponáceo: "Radium",
  Semente: "Feltrin",
  Shampoo: `
    Clear Men, Darling, Elseve, Fructis, Head & Shoulders|head e shoulders|h shoulders, Pantene, Seda, TRESemmé`,
  Sidra: "Cereser",
  "Sobremesa Láctea": "Chandelle, Danette",
  Sorvete: `
    Bacio di Latte, Ben & Jerry's, Cornetto, Cremosíssimo, Häagen-Dazs, Jundiá, Kibon, La Basque, Magnum`,
  Suco: `
    AdeS, Dafruta, Del Valle|d valle|del vale|dvalle, Do Bem, Kapo, Maguary,  Prats, Skinka, Soyos,
    Su Fresh, Tampico, Tanjal, Tial`,
  Suplemento: "Sustagen",
  Talco: "Tenys Pé",
  Tempero: "Ajinomoto, Fondor, Knorr, Maggi, Sazón",
  Tintura: "Biocolor, Casting, Cor & Ton, Imédia, Koleston, Maxton, Nutrisse",
  "Tira-Manchas": "Semorin, Vanish",
  Torrada: "Magic Toast",
  Tortilha: "Rap 10",
  Uísque: `
    Ballantine's, Black Label, Chivas, Jack Daniel's|j daniel|j daniels, Johnnie Walker|j walker, Natu Nobilis,
    Old Parr, Passport, Red Label, White Horse`,
  Vermute: "Cinzano, Martini",
  Vinho: `
    Almadén, Cantina da Serra, Casal Garcia, Casillero del Diablo, Chalise, Chilano, Concha y Toro, Dom Bosco,
    Gato Negro, Marcus James, Mioranza, Pérgola, Periquita, Quinta do Morgado|q morgado, Salton, Sangue de Boi,
    Santa Carolina, Tarapacá`,
  Vodca: "Absolut, Askov, Balalaika, Kislla, Orloff, Smirnoff",
};

/**
 * Brands of several kinds. A brand may stand in several entries, and in `BRANDS_BY_KIND` too. A noun means the one kind
 * of its brand that it begins, so list all that share a first word, or none: "MOLHO FUGINI" is tomato sauce.
 */
export const BRANDS_BY_KINDS: Record<string, string> = {
  ...FOOD_BRANDS_BY_KINDS,
  ...NON_FOOD_BRANDS_BY_KINDS,
};

/** Brands that say nothing of the kind, such as the chains' own. */
export const OTHER_BRANDS = `
  3M, Bom Gosto, Bom Sabor, Bulnez, Buriti, Carrefour|crf|crfo, Dona Elza, Great Value, Manamel, Member's Mark,
  Nutribom, Qualitá, Quero Mais, Santa Rita, Taeq, Tia Rosa, Tramontina`;

/** Soft drinks whose brand stands for their flavour. */
export const FLAVORS_BY_BRAND = new Map([
  ["Coca-Cola", "Cola"],
  ["Pepsi", "Cola"],
  ["Sprite", "Limão"],
  ["Kuat", "Guaraná"],
  ["Guarapan", "Maçã"],
  ["H2OH", "Limão"],
  ["Itubaína", "Tutti-Frutti"],
]);
