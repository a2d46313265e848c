/** The narrower kinds that a shopper accepts after writing only the wider one. "Banana da Terra" is not among the bananas. */
const VARIETIES_BY_FAMILY = {
  Abóbora: "Abóbora Cabotiá",
  Achocolatado: "Achocolatado em Pó",
  Alface: "Alface Americana, Alface Crespa",
  Banana: "Banana Maçã, Banana Nanica, Banana Prata",
  Batata: "Batata Asterix",
  Biscoito:
    "Biscoito Água e Sal, Biscoito Amanteigado, Biscoito Cream Cracker, Biscoito Maisena, Biscoito Maria, Biscoito Recheado, Biscoito Wafer",
  Carne: "Acém, Coxão Duro, Coxão Mole, Músculo, Paleta, Patinho",
  Cereal: "Cereal Matinal",
  Chá: "Chá Mate",
  Frango:
    "Coxa de Frango, Coxa e Sobrecoxa, Filé de Frango, Filé de Peito, Peito de Frango, Sobrecoxa",
  Laranja: "Laranja Bahia, Laranja Lima, Laranja Pera",
  Limpador: "Limpador Multiuso",
  Linguiça: "Linguiça Toscana",
  Maçã: "Maçã Fuji, Maçã Gala",
  Macarrão: "Macarrão Espaguete, Macarrão Parafuso, Macarrão Penne",
  Mamão: "Mamão Formosa, Mamão Papaia",
  Manga: "Manga Palmer, Manga Tommy",
  Óleo: "Óleo de Canola, Óleo de Girassol, Óleo de Milho, Óleo de Soja",
  Peixe:
    "Filé de Merluza, Filé de Peixe, Filé de Tilápia, Merluza, Pescada, Tilápia",
  Pepino: "Pepino Japonês",
  Queijo:
    "Queijo Minas, Queijo Minas Frescal, Queijo Minas Padrão, Queijo Mussarela, Queijo Prato",
  Tomate: "Tomate Italiano",
};

export const FAMILIES_BY_VARIETY = new Map(
  Object.entries(VARIETIES_BY_FAMILY).flatMap(([family, varieties]) =>
    varieties.split(", ").map((variety) => [variety, family] as const),
  ),
);
