import type { purchasesEn } from "./en";

export const purchasesPt: typeof purchasesEn = {
  title: "Minhas compras",
  tabs: { products: "Produtos", spending: "Gastos", stores: "Mercados" },
  search: "Buscar no que você comprou",
  everything: "Tudo o que você comprou",
  allCategories: "Tudo",
  packCount_one: "{{count}} unidade",
  packCount_other: "{{count}} unidades",
  youPaid: "Você pagou",
  allPurchases: "Ver as {{purchaseCount}} compras",
  unknownStore: "Mercado",
  empty: {
    title: "Lembre quanto você pagou",
    message:
      "Publique uma nota, mesmo com todos os itens privados, e veja o que subiu, o que está acabando e para onde vai o seu dinheiro. Só você vê.",
  },
  noResults: {
    title: "Não está nas suas compras",
    message: "Nenhuma das suas notas publicadas tem “{{query}}”.",
  },
  inflation: {
    title_one: "A sua cesta em 1 mês",
    title_other: "A sua cesta em {{count}} meses",
    basis: "{{productCount}} produtos que você comprou mais de uma vez",
    pendingTitle: "A sua inflação vem aí",
    pendingMessage:
      "Ela aparece quando você comprar de novo {{productCount}} produtos, pelo menos quatro semanas depois.",
  },
  changes: {
    title: "Mudou desde a última compra",
    previous: "era {{price}} em {{date}}",
    showAll: "Ver todos os {{changeCount}}",
  },
  due: {
    title: "Costuma acabar agora",
    everyDays_one: "todo dia",
    everyDays_other: "a cada {{count}} dias",
    everyWeeks_one: "toda semana",
    everyWeeks_other: "a cada {{count}} semanas",
    add: "Pôr {{name}} na lista",
    addAll: "Pôr os {{itemCount}} na lista",
  },
  stores: {
    title: "Últimos 12 meses",
    receiptCount_one: "1 nota",
    receiptCount_other: "{{count}} notas",
  },
  product: {
    lastPaid: "Última compra {{age}}",
    range: "De {{lowest}} a {{highest}} em {{purchaseCount}} compras",
    nearby: "Preços por perto",
    addToList: "Pôr na lista",
    missingTitle: "Não está mais nas suas compras",
    missingMessage: "A nota foi corrigida ou excluída.",
  },
};
