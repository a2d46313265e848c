/** The usual weight, in grams, of one piece, bunch or tray of a kind that stores may sell by weight. A variety of produce has its broader kind's. */
const PIECE_WEIGHTS = `
  Abacate 600, Abacaxi 1500, Abóbora 2000, Abobrinha 300, Acelga 900, Agrião 200, Alface 300, Alho 50, Alho-Poró 250,
  Ameixa 70, Baguete 250, Banana 120, Banana da Terra 250, Batata 170, Batata Baroa 120, Batata Doce 300,
  Berinjela 300, Beterraba 180, Bife 150, Bisteca 180, Bolo 600, Brócolis 400, Caju 100, Caqui 150, Cará 300,
  Carambola 90, Cebola 150, Cebolinha 80, Cenoura 130, Cheiro-Verde 100, Chuchu 300, Coco 700, Coentro 80, Couve 250,
  Couve-Flor 700, Coxa de Frango 130, Coxa e Sobrecoxa 300, Croissant 70, Espiga de Milho 250, Espinafre 250, Figo 60,
  Filé de Frango 200, Filé de Peito 250, Filé de Tilápia 130, Frango 2200, Gengibre 100, Goiaba 170, Inhame 150,
  Jiló 50, Kiwi 90, Laranja 180, Limão 90, Linguiça 100, Maçã 150, Maçã Verde 170, Mamão 900, Mamão Formosa 1600,
  Mamão Papaia 500, Mandioca 500, Manga 450, Maracujá 180, Melancia 8000, Melão 1600, Morango 250, Nabo 250,
  Nectarina 110, Paio 180, Pão 50, Pão Doce 60, Pão Francês 50, Pão de Queijo 40,
  Hambúrguer 56, Pão de Hambúrguer 50, Pão de Hot Dog 50, Peito de Frango 600, Peixe 500,
  Pepino 220, Pera 170, Pêssego 120, Picanha 1200, Pimentão 180, Pitaia 400, Repolho 1300, Rúcula 150, Salsa 80,
  Salsicha 50, Sobrecoxa 170, Sonho 80, Tangerina 150, Tomate 130, Uva 500`;

export const PIECE_GRAMS_BY_KIND = new Map(
  PIECE_WEIGHTS.split(",").map((entry) => {
    const words = entry.trim().split(" ");
    return [words.slice(0, -1).join(" "), Number(words.at(-1))];
  }),
);

/** The weight of one fruit, of the kinds whose piece is a tray. */
export const BERRY_GRAMS_BY_KIND = new Map([
  ["Morango", 20],
  ["Tomate Cereja", 12],
]);
