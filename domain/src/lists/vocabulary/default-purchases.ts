import { type PackSize, packSizeSchema } from "../../products/product";

/**
 * What a household buys when its list only names a kind. An entry is a kind, with the variant that most people mean,
 * and a size. The first entry that a written kind includes applies, and its size serves that kind's other variants too.
 */
const DEFAULT_PACKS = `
  Achocolatado em Pó 400 g, Açúcar 1000 g, Água Mineral 1500 ml, Água Sanitária 2000 ml, Álcool 1000 ml,
  Amido de Milho 200 g, Arroz Branco 5000 g, Arroz Arbóreo 500 g, Arroz Integral 1000 g,
  Azeite 500 ml, Café 500 g, Cerveja 350 ml, Creme de Leite 200 g,
  Detergente 500 ml, Farinha de Mandioca 500 g, Farinha de Trigo 1000 g, Feijão Carioca 1000 g, Flocão 500 g, Fubá 500 g,
  Leite Integral 1000 ml, Leite Condensado 395 g, Leite de Coco 200 ml, Leite em Pó 400 g, Lentilha 500 g,
  Macarrão 500 g, Manteiga 200 g, Margarina 500 g, Milho de Pipoca 400 g, Molho de Tomate 300 g, Óleo de Soja 900 ml,
  Óleo de Canola 900 ml, Óleo de Girassol 900 ml, Óleo de Milho 900 ml,
  Pão de Hambúrguer 200 g, Pão de Hot Dog 200 g, Pão de Queijo 400 g,
  Papel Higiênico 12 un, Refrigerante 2000 ml, Sabão em Pó 800 g, Sal 1000 g, Suco 1000 ml, Tapioca 500 g, Vinagre 750 ml,
  Vinho 750 ml`;

/** The same for goods that are weighed or counted. Other loose goods default to one kilogram. */
const DEFAULT_AMOUNTS = `
  Abacate 1 un, Abacaxi 1 un, Acelga 1 un, Agrião 1 un, Aipo 1 un, Alecrim 1 un, Alface 1 un, Alho 200 g, Alho-Poró 1 un,
  Almeirão 1 un, Apresuntado 200 g, Bacon 250 g, Berinjela 500 g, Beterraba 500 g, Brócolis 1 un, Camarão 400 g,
  Cebolinha 1 un, Cheiro-Verde 1 un, Chicória 1 un, Coco 1 un, Coentro 1 un, Cogumelo 200 g, Couve 1 un, Couve-Flor 1 un,
  Escarola 1 un, Espinafre 1 un, Gengibre 100 g, Hortelã 1 un, Jiló 500 g, Kiwi 500 g, Limão 500 g, Linguiça 1000 g,
  Mamão 1 un, Manjericão 1 un, Melancia 4000 g, Melão 1 un, Morango 250 g, Mortadela 200 g, Ovo 12 un,
  Pão Francês 6 un, Peito de Peru 200 g, Pepino 500 g, Pimentão 2 un, Presunto 200 g, Queijo Mussarela 300 g,
  Quiabo 500 g, Repolho 1 un, Rúcula 1 un, Salsa 1 un, Salsicha 500 g, Tomilho 1 un, Uva 500 g, Vagem 500 g,
  Amora 125 g, Aspargo 250 g, Cereja 250 g, Framboesa 125 g, Mirtilo 125 g, Pimenta de Cheiro 100 g,
  Rabanete 250 g, Tomate 1000 g, Tomate Cereja 250 g`;

/** Names that hardly a product has alone, with the kind that most people mean. */
export const DEFAULT_KINDS = new Map([
  ["Farinha", "Farinha de Trigo"],
  ["Lava-Roupas", "Sabão em Pó"],
  ["Massa", "Macarrão"],
  ["Molho", "Molho de Tomate"],
  ["Pipoca", "Milho de Pipoca"],
  ["Sabão", "Sabão em Pó"],
]);

export type DefaultPurchase = { kind: string; size: PackSize };

function parsePurchases(text: string): DefaultPurchase[] {
  return text.split(",").map((entry) => {
    const words = entry.trim().split(" ");
    const size = packSizeSchema.parse({
      amount: Number(words.at(-2)),
      unit: words.at(-1),
    });
    return { kind: words.slice(0, -2).join(" "), size };
  });
}

export const DEFAULT_PACK_PURCHASES = parsePurchases(DEFAULT_PACKS);
export const DEFAULT_LOOSE_PURCHASES = parsePurchases(DEFAULT_AMOUNTS);
