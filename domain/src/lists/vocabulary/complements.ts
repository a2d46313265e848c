function createKindSet(labels: string): Set<string> {
  return new Set(labels.trim().split(/,\s+/));
}

/** Kinds that stay what they are whatever follows "de": "Chá de Boldo", "Vela de Aniversário". */
export const KINDS_WITH_ANY_COMPLEMENT = createKindSet(`
  Absorvente, Amaciante, Aparelho de Barbear, Azeite, Bala, Biscoito, Bolo, Bombom, Caldo, Carvão, Cerveja, Chá, Chocolate, Condicionador,
  Creme Dental, Desinfetante, Desodorante, Detergente, Esponja, Feijão, Gelatina, Geleia, Guardanapo, Hambúrguer, Iogurte,
  Lâmpada, Lasanha, Limpador, Luva, Linguiça, Macarrão, Macarrão Instantâneo, Mistura para Bolo, Papel Higiênico, Patê, Picolé, Pilha,
  Pizza, Polpa de Fruta, Ração, Refresco em Pó, Refrigerante, Sabão em Barra, Sabão em Pó, Sabão Líquido, Sabonete,
  Saco de Lixo, Salgadinho, Shampoo, Sopa, Sorvete, Suco, Tempero, Torta, Vassoura, Vela, Vinagre, Vinho`);

/** Kinds whose name also begins the names of unrelated things: "Massa Corrida", "Bateria do Carro", "Água Raz". */
export const AMBIGUOUS_KINDS = createKindSet(`
  Água Mineral, Bateria, Bebida, Cera, Cobertura, Copo, Creme, Doce, Espeto, Filé, Loção, Massa, Molho, Óleo,
  Pastilha, Removedor, Rosca, Semente, Toalha`);
