import type { PackSize, ProductCategory } from "../product";
import { FOOD_KINDS } from "./food-kinds";
import { NON_FOOD_KINDS } from "./non-food-kinds";

/**
 * The names of goods, without brand, flavour or size. Entries are separated by commas, `|` adds another name for an
 * entry, and parentheses hold its narrower kinds, separated by semicolons. A description has a kind when it has all of
 * its words, so "Leite de Coco" outranks "Leite". Stored lists hold these labels, so a label must not change.
 */
export const KINDS_BY_CATEGORY: Record<
  Exclude<ProductCategory, "other">,
  string
> = { ...FOOD_KINDS, ...NON_FOOD_KINDS };

/** The goods of these categories are loose: sold by weight or by the piece, without a brand. */
export const LOOSE_CATEGORIES: ProductCategory[] = ["produce", "meat", "fish"];

/** Kinds that are loose or packaged against the rule of their category. */
export const IS_LOOSE_BY_KIND = new Map([
  ["Pão Francês", true],
  ["Atum", false],
  ["Chester", false],
  ["Kani", false],
  ["Linguiça", false],
  ["Linguiça Toscana", false],
  ["Sardinha", false],
  ["Tender", false],
]);

/** Nouns that say too little for one product to replace another. */
export const VAGUE_KINDS = new Set(["Bebida", "Creme"]);

/** Nouns that are a kind only with a variant: "Molho Picante" is one, but any sauce does not replace another. */
export const KINDS_NEEDING_VARIANT = new Set(["Farinha", "Molho"]);

/** Nouns that name a class of goods, with the categories of its members, one of which may follow: "BEB NECTAR", "DOCE PACOCA". */
export const CATEGORIES_BY_CLASS_NOUN = new Map<string, ProductCategory[]>([
  ["Bebida", ["beverages", "alcohol", "dairy", "coffee"]],
  ["Carne", ["meat"]],
  ["Doce", ["sweets"]],
  ["Filé", ["meat", "fish"]],
  ["Massa", ["pasta"]],
  ["Peixe", ["fish"]],
  ["Salgado", ["bakery"]],
  ["Tempero", ["condiments"]],
]);

/** Packaged kinds that come in no flavours. */
export const UNFLAVORED_KINDS = new Set(
  `Açúcar, Arroz, Farinha de Trigo, Feijão, Fubá, Óleo de Soja, Ovo, Papel Higiênico, Sal`.split(
    ", ",
  ),
);

/** Nouns that begin the names of unrelated goods, as in "Creme de Parafina", so that another noun leaves the kind in doubt. */
export const GENERIC_KINDS = new Set(
  `Água Mineral, Bife, Calda, Carne, Cera, Cereal, Doce, Espetinho, Extrato de Tomate, Farinha, Filé, Frango, Leite, Massa, Milho, Óleo, Ovo,
  Pano, Pastilha, Peixe, Sal, Salgado, Soja`.split(/,\s+/),
);

/** Kinds that, like fruit, are also the flavour, the scent or an ingredient of many branded goods. */
export const FLAVOR_KINDS = new Set(
  `Beijinho, Brigadeiro, Calda, Castanha de Caju, Castanha-do-Pará, Chantilly, Chia, Churros, Cloro, Frutas Secas,
  Gergelim, Pão de Alho, Peito de Peru, Pepperoni, Perfume, Sal, Salada de Frutas, Soja, Torta`.split(
    /,\s+/,
  ),
);

/** The categories whose goods are often described by their brand and flavour alone. */
export const FLAVORED_CATEGORIES: ProductCategory[] = [
  "beverages",
  "dairy",
  "snacks",
  "sweets",
];

/** The variant that a kind has when its description names none. */
export const DEFAULT_VARIANTS = new Map([["Arroz", "Branco"]]);

/** The variants that nearly every product of a kind and of its narrower kinds has, and that a description may therefore omit. */
export const USUAL_VARIANTS_BY_KIND = new Map([
  ["Achocolatado em Pó", ["Chocolate"]],
  ["Achocolatado", ["Chocolate"]],
  ["Água de Coco", ["Integral"]],
  ["Alface", ["Verde"]],
  ["Alho", ["Branco", "Roxo"]],
  ["Almôndega", ["Bovino", "Carne"]],
  ["Amaciante", ["Concentrado"]],
  ["Aveia", ["Integral", "Flocos"]],
  ["Azeitona", ["Verde"]],
  ["Bacon", ["Defumado"]],
  ["Batata", ["Branco"]],
  ["Bisteca", ["Suíno"]],
  ["Canjica", ["Milho"]],
  ["Carne", ["Bovino"]],
  ["Cebola", ["Amarelo", "Branco"]],
  ["Chiclete", ["Zero"]],
  ["Chocolate", ["Leite"]],
  ["Chocotone", ["Chocolate"]],
  ["Confeito", ["Chocolate", "Leite"]],
  ["Desodorante", ["Feminino"]],
  ["Empanado", ["Frango"]],
  ["Ervilha", ["Verde"]],
  ["Farofa", ["Mandioca", "Temperado"]],
  ["Fermento Biológico", ["Seco"]],
  ["Fiambre", ["Bovino"]],
  ["Fórmula Infantil", ["Infantil"]],
  ["Frango", ["Frango"]],
  ["Granola", ["Integral"]],
  ["Hambúrguer", ["Bovino", "Carne"]],
  ["Inseticida", ["Aerossol"]],
  ["Iogurte", ["Integral"]],
  ["Leite Condensado", ["Integral", "Semidesnatado"]],
  ["Leite em Pó", ["Integral"]],
  ["Leite Fermentado", ["Desnatado"]],
  ["Limão", ["Verde"]],
  ["Linguiça", ["Cozido", "Suíno"]],
  ["Lombo", ["Suíno"]],
  ["Manteiga", ["Primeira"]],
  ["Melão", ["Amarelo"]],
  ["Mostarda", ["Amarelo"]],
  ["Odorizador", ["Aerossol"]],
  ["Ovo de Páscoa", ["Chocolate", "Leite"]],
  ["Papel Higiênico", ["Neutro"]],
  ["Papinha", ["Infantil"]],
  ["Pasta de Amendoim", ["Integral"]],
  ["Pernil", ["Suíno"]],
  ["Presunto", ["Cozido"]],
  ["Protetor Diário", ["Sem Abas"]],
  ["Refrigerante", ["Com Gás"]],
  ["Repolho", ["Branco", "Verde"]],
  ["Sabonete", ["Suave"]],
  ["Salgadinho", ["Assado", "Milho"]],
  ["Sardinha", ["Óleo"]],
  ["Spray Fixador", ["Aerossol"]],
  ["Suco", ["Tinto"]],
  ["Tomate", ["Vermelho"]],
]);

/** Kinds whose pack always holds several pieces, so that a count beside the weight never means several packs. */
export const KINDS_SOLD_IN_PIECES = new Set(
  `Adoçante, Bisnaguinha, Café em Cápsula, Caldo, Chá, Chá Mate, Chiclete, Esponja de Aço, Flan, Hambúrguer, Iogurte,
  Leite Fermentado, Massa para Pizza, Pão de Hambúrguer, Pão de Hot Dog, Petit Suisse, Sabão em Barra, Salsicha,
  Sobremesa Láctea, Tempero`.split(/,\s+/),
);

/** Variants that name their kind when nothing else does, as in "Guaraná Antarctica". */
export const KINDS_BY_VARIANT = new Map([
  ["Guaraná", "Refrigerante"],
  ["Calabresa", "Linguiça"],
  ["Cheddar", "Queijo"],
  ["Grego", "Iogurte"],
  ["Parboilizado", "Arroz"],
  ["Sêmola", "Macarrão"],
  ["Extra Virgem", "Azeite"],
  ["Puro Malte", "Cerveja"],
  ["Cabernet Sauvignon", "Vinho"],
  ["Carménère", "Vinho"],
  ["Chardonnay", "Vinho"],
  ["Malbec", "Vinho"],
  ["Merlot", "Vinho"],
  ["Sauvignon Blanc", "Vinho"],
  ["Pinot Noir", "Vinho"],
  ["Tinto", "Vinho"],
  ["Brut", "Espumante"],
  ["Roll-on", "Desodorante"],
]);

/** Kinds that come as a powder and as a liquid, which the unit of the size tells apart. */
export const KINDS_BY_SIZE_UNIT = new Map<
  string,
  Partial<Record<PackSize["unit"], string>>
>([
  ["Achocolatado", { g: "Achocolatado em Pó" }],
  ["Sabão", { ml: "Sabão Líquido" }],
  ["Sabonete", { ml: "Sabonete Líquido" }],
  ["Lava-Roupas", { g: "Sabão em Pó", ml: "Sabão Líquido" }],
  ["Refresco", { g: "Refresco em Pó" }],
  ["Suco", { g: "Refresco em Pó" }],
]);

/** Distinct kinds whose names stores use for one product. Kinds that one brand sells in one size do not belong here. */
export const INTERCHANGEABLE_KINDS = [
  ["Suco", "Néctar", "Refresco", "Refresco em Pó", "Bebida", "Bebida de Soja"],
  ["Iogurte", "Leite Fermentado", "Bebida Láctea"],
  ["Achocolatado", "Bebida Láctea"],
  ["Leite em Pó", "Composto Lácteo", "Fórmula Infantil"],
  ["Lava-Roupas", "Sabão em Pó", "Sabão Líquido"],
  ["Cerveja", "Chope"],
  ["Macarrão", "Massa"],
  ["Macarrão Instantâneo", "Talharim"],
  ["Farinha de Mandioca", "Farofa"],
  ["Água Mineral", "Água Saborizada"],
  ["Milho de Pipoca", "Pipoca", "Pipoca de Micro-ondas"],
  ["Cereal", "Cereal Matinal", "Barra de Cereal"],
  ["Chocolate", "Bombom", "Confeito"],
  ["Alvejante", "Tira-Manchas"],
  ["Aromatizador", "Odorizador"],
  ["Bala", "Pastilha", "Drops", "Gelatina"],
  ["Barra de Cereal", "Barra de Castanhas", "Barra de Frutas"],
  ["Batata Chips", "Salgadinho", "Snack", "Chips"],
  ["Bebida de Soja", "Leite de Soja"],
  ["Bebida Vegetal", "Leite Vegetal"],
  ["Bolo", "Bolinho"],
  ["Bolo", "Mistura para Bolo"],
  ["Caldo", "Tempero"],
  ["Cereal Infantil", "Mingau"],
  ["Chá", "Chá Mate", "Chá Gelado"],
  ["Chinelo", "Sandália"],
  ["Creme de Tratamento", "Máscara Capilar"],
  ["Inseticida", "Repelente"],
  ["Iogurte", "Petit Suisse", "Sobremesa Láctea", "Sobremesa", "Flan"],
  ["Limpador", "Saponáceo"],
  ["Margarina", "Creme Vegetal"],
  ["Bebida Láctea", "Cappuccino"],
  ["Empanado", "Tirinha de Frango"],
  ["Espumante", "Sidra"],
  ["Queijo Parmesão", "Queijo Parmesão Ralado", "Queijo Ralado"],
  ["Picolé", "Sorvete"],
  ["Ração", "Petisco", "Bifinho"],
  ["Sabão", "Sabão em Barra", "Sabão de Coco"],
];

/** The variants that a staple comes in, which three letters or their initials are enough to name. */
export const TYPICAL_VARIANTS = new Map([
  ["Açúcar", ["Cristal", "Refinado", "Demerara", "Mascavo"]],
  ["Absorvente", ["Com Abas", "Sem Abas", "Noturno", "Suave"]],
  ["Água Mineral", ["Com Gás", "Sem Gás"]],
  ["Arroz", ["Branco", "Parboilizado", "Integral"]],
  ["Azeite", ["Extra Virgem", "Virgem"]],
  ["Azeitona", ["Verde", "Preto", "Com Caroço", "Sem Caroço", "Fatiado"]],
  ["Cebola", ["Branco", "Amarelo", "Roxo"]],
  ["Desinfetante", ["Lavanda", "Eucalipto", "Pinho", "Floral"]],
  ["Desodorante", ["Aerossol", "Roll-on"]],
  ["Detergente", ["Neutro", "Limão", "Coco", "Maçã"]],
  ["Feijão", ["Carioca", "Preto", "Branco", "Fradinho"]],
  ["Iogurte", ["Grego", "Desnatado", "Morango"]],
  ["Leite", ["Integral", "Desnatado", "Semidesnatado"]],
  ["Leite Condensado", ["Integral", "Semidesnatado"]],
  ["Leite em Pó", ["Integral", "Desnatado"]],
  ["Linguiça", ["Calabresa", "Defumado", "Suíno"]],
  ["Ovo", ["Branco", "Vermelho", "Caipira"]],
  ["Papel Higiênico", ["Folha Dupla", "Folha Simples", "Folha Tripla"]],
  ["Páprica", ["Defumado", "Picante"]],
  ["Pimentão", ["Verde", "Vermelho", "Amarelo"]],
  ["Sal", ["Refinado"]],
  ["Suco", ["Laranja", "Uva", "Maracujá", "Pêssego", "Goiaba", "Caju"]],
  ["Vinho", ["Tinto", "Branco", "Seco", "Suave"]],
]);

/** Kinds that are also named by what they are made of, which stays their flavour: "Leite de Amêndoa". */
export const KINDS_NAMED_BY_INGREDIENT = new Set([
  "Bebida Vegetal",
  "Essência",
  "Leite Vegetal",
  "Xarope de Fruta",
]);

/** Kinds whose flavour follows "de", as in "Suco de Uva". */
export const KINDS_NAMED_BY_FLAVOR = new Set(
  `Bala Bolo Caldo Chá Doce Gelatina Geleia Iogurte Lasanha Néctar Patê Picolé Pizza Pudim Refresco Sopa Sorvete Suco
  Torta Vinagre`.split(/\s+/),
);
