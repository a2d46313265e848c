import type { spendingEn } from "./en";

export const spendingPt: typeof spendingEn = {
  title: "Meus gastos",
  spentIn: "Gastos em {{month}}",
  receipts: "Notas",
  average: "Média por nota",
  moreThan: "{{amount}} a mais que em {{month}}",
  lessThan: "{{amount}} a menos que em {{month}}",
  byMonth: "Mês a mês",
  byCategory: "Por categoria",
  footnote:
    "Somamos as notas que você publicou, inclusive os itens privados. Só você vê.",
  summaryEmpty: "Por mês e categoria, a partir das suas notas",
  emptyTitle: "Veja para onde vai o seu dinheiro",
  emptyMessage:
    "Publique uma nota e os seus gastos aparecem aqui, por mês e categoria.",
  savings: {
    title: "Quanto dava para economizar",
    headline: "Comprando cada item onde estava mais barato",
    cheaperCount_one: "{{count}} item custava menos em até {{radiusKm}} km",
    cheaperCount_other: "{{count}} itens custavam menos em até {{radiusKm}} km",
    itemSavings: "{{amount}} a menos",
    priceInstead: "{{price}} em vez de {{paidPrice}}",
    showAll: "Ver todos os {{itemCount}}",
    nothingCheaperTitle: "Boa compra!",
    nothingCheaperMessage:
      "Nada do que comparamos estava mais barato por perto naquela semana.",
    tooLittleDataTitle: "Poucos preços para comparar",
    tooLittleDataMessage:
      "Os mercados por perto tinham poucos preços destes produtos naquela semana. Cada nota compartilhada melhora isso.",
    coverage:
      "Comparamos {{comparedCount}} de {{productCount}} produtos, com preços da semana da compra. Só você vê.",
  },
};
