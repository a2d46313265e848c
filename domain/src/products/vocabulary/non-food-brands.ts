/** Brands of everything but food and drink, after the kinds that they make. brands.ts describes the notation. */
export const NON_FOOD_BRANDS_BY_KINDS: Record<string, string> = {
  "Detergente, Lava-Roupas, Sabão em Pó, Sabão Líquido, Sabão, Sabão em Barra,  Amaciante, Desinfetante, Água Sanitária, Limpador, Esponja": `
    Aquafast, Assim, Atol, Barbarex, Bem-Te-Vi|btv, Brilux, Girando Sol|girando s|girando, Gota Limpa, Limpebem,
    Minuano, Saif, Triex, Urca, Ypê, Zavaski, Zupp`,
  "Sabão em Pó, Sabão Líquido": "Ala, Ariel, Brilhante, Omo, Surf, Tixan",
  "Água Sanitária, Desinfetante": "Clorito, Dragão, Olimpo",
  "Gel Sanitário, Pastilha Sanitária, Pedra Sanitária, Limpador":
    "Harpic, Pato",
  "Limpador, Cera, Lustra-Móveis":
    "Brilho Fácil, Coala, Destac, Ingleza, Poliflor, Vim",
  Detergente: "Finish",
  Álcool: "Asseptgel, Coperalcool, Zulu",
  "Esponja, Pano, Pano Multiuso, Flanela, Luva, Vassoura, Rodo, Escova de Lavar": `
    Alklin, Bettanin|bett, Brilhus, Esfrelux, Flash Limp, Limppano, Noviça, Panosul,
    Scotch-Brite|s brite|scot brite|sc brite, Tinindo`,
  "Escova Dental, Escova de Lavar, Vassoura": "Condor",
  "Papel Higiênico": `
    Cotton, Fofinho, Mili, Mirafiori, Neve, Paloma, Personal, Santher, Sublime, Velud`,
  "Papel-Toalha, Guardanapo": "Kitchen, Mascot, Scott, Yuri",
  "Lenço de Papel": "Kleenex, Softy's",
  "Papel-Alumínio, Papel-Manteiga, Filme PVC, Saco para Alimentos":
    "Boreda, Bompack, Wyda",
  "Copo Descartável, Prato Descartável":
    "Copaza, Copobras, Coposul, Cristalcopo, Strawplast",
  "Palito de Dente, Fósforo, Prendedor": "Fiat Lux, Gina, Paraná",
  "Creme Dental, Escova Dental, Fio Dental, Enxaguante Bucal": `
    Bitufo, Close-Up, Colgate, Curaprox, Dentalclean, Dentil, Kess, Oral-B, Powerdent, Sensodyne, Sorriso`,
  "Sabonete, Sabonete Líquido, Desodorante, Hidratante, Shampoo, Condicionador, Creme para Pentear": `
    Avon, Davene, Dove, Eudora, Flor de Ypê|flor ype, Giovanna Baby, Monange, Muriel, Neutrogena, Nivea, Paixão,
    Palmolive, Rexona`,
  "Sabonete, Sabonete Líquido, Shampoo, Condicionador, Talco":
    "Baruel, Granado, Johnson's, Lillo, Trá Lá Lá, Xuxinha",
  "Shampoo, Condicionador, Creme para Pentear, Creme de Tratamento, Máscara Capilar, Tintura": `
    Bio Extratus, Dabelle, Elseve, Embelleze, Garnier, Haskell, Inoar, Kanechom, Kolene, L'Oréal, Natuhair, Neutrox,
    Niely, Novex, Pantene, Salon Line|s line, Seda, Skafe, Skala, Tok Bothânico, TRESemmé`,
  "Aparelho de Barbear, Espuma de Barbear, Lâmina de Barbear, Desodorante": `
    Bic, Bozzano, Gillette, Mach3, Prestobarba`,
  "Fralda, Lenço Umedecido, Creme para Assaduras": `
    Babysec, Cremer, Huggies, Pampers, Piquitucho, Pom Pom, Turma da Mônica`,
  "Algodão, Hastes Flexíveis": "Apolo, Cottonbaby, Topz",
  Sandália: "Cartago, Havaianas, Ipanema",
  Pilha: "Panasonic",
  "Pote Plástico": "Plasútil, Plasvale, Sanremo",
  "Acetona, Água Oxigenada": "Beira Alta, Farmax",
  Aromatizador: "Aromasil",
  "Chupeta, Mamadeira": "Kuka, Lillo, Lolly",
  "Limpador Multiuso": "Uau, Veja, Ypê",
  "Assadeira, Copo, Taça, Tigela": "Duralex, Marinex, Nadir",
  "Passa-Roupas": "Comfort",
};
