import type { comparisonEn } from "./en";

export const comparisonPt: typeof comparisonEn = {
  changeRadius: "Mudar o raio",
  scanReceipt: "Escanear nota",
  seeItems: "Ver item por item",
  shopAt: "Comprar no {{storeName}}",
  shopAtBest: "Comprar no indicado",
  shopHere: "Comprar aqui",
  coverage: "{{pricedItemCount}}/{{itemCount}}",
  coverageLabel: "{{pricedItemCount}}/{{itemCount}} itens",
  itemCount_one: "{{count}} item",
  itemCount_other: "{{count}} itens",
  partOfList: "Para {{count}} dos {{itemCount}} itens da lista",
  views: { estimate: "Estimativa", current: "Preços da semana" },
  scope: {
    all: "Tudo, com {{count}} no carrinho",
    remaining: "Só o que falta ({{count}})",
  },
  current: {
    saving: "Você economiza",
    partialSaving: "Economia nestes itens",
    complete: "Têm a lista toda",
    completeForPart_one: "Têm o item comparado",
    completeForPart_other: "Têm os {{count}} itens comparados",
    partial: "Faltam preços",
    partialTotal: "parcial",
    sameTotal: "mesmo total",
    noCompleteStoreTitle: "Nenhum mercado tem todos os preços",
    noCompleteStoreMessage:
      "Os totais abaixo são parciais. A estimativa completa o que falta.",
    noPricesTitle: "Sem preços desta semana",
    noPricesMessage:
      "Ninguém compartilhou o preço desses itens em até {{radiusKm}} km nos últimos 7 dias.",
    basis: "Preços dos últimos 7 dias, em até {{radiusKm}} km.",
    savingBasis:
      "A economia é em relação ao mercado mais caro que tem todos os itens comparados.",
  },
  estimate: {
    best: "Deve sair mais em conta",
    onlyStore: "O único com preços suficientes",
    range: "Entre {{min}} e {{max}}",
    belowTypical: "Abaixo do típico",
    currentCount_one: "{{count}} preço da semana",
    currentCount_other: "{{count}} preços da semana",
    olderCount_one: "{{count}} antigo",
    olderCount_other: "{{count}} antigos",
    olderCount_first_one: "{{count}} preço antigo",
    olderCount_first_other: "{{count}} preços antigos",
    estimatedCount_one: "{{count}} estimado",
    estimatedCount_other: "{{count}} estimados",
    estimatedCount_first_one: "{{count}} preço estimado",
    estimatedCount_first_other: "{{count}} preços estimados",
    alike: "quase igual",
    uncertain: "incerto",
    fewPrices: "Poucos preços para recomendar",
    noReliableStoreTitle: "Poucos preços para indicar um mercado",
    noReliableStoreMessage:
      "Os totais abaixo são só uma ideia. Cada nota escaneada por perto melhora a conta.",
    noPricesTitle: "Ainda sem base para estimar",
    noPricesMessage:
      "Ninguém compartilhou o preço desses itens em até {{radiusKm}} km nos últimos 2 meses.",
    unpricedNote: "Fora dos totais. As faixas deixam uma margem.",
    unpricedTitle_one: "{{count}} item sem preço por perto",
    unpricedTitle_other: "{{count}} itens sem preço por perto",
    basis:
      "Estimativa com os preços dos últimos 2 meses em até {{radiusKm}} km, as outras lojas de cada rede e o nível de preço de cada mercado. Um item que não foi visto em um mercado pode estar em falta lá. A contagem, como 18/24, diz quantos foram vistos.",
    ownBasis:
      "Estimativa com as suas compras dos últimos 2 meses em até {{radiusKm}} km. Só você vê.",
    ownBasisTitle: "Pelas suas compras",
    ownBasisMessage:
      "Faltam preços compartilhados desses itens por perto, então usamos o que você pagou.",
  },
  pair: {
    title: "Em 2 mercados: {{price}}",
    saving: "Economize {{price}} com {{firstName}} e {{secondName}}",
    completes: "Todos os itens comparados com {{firstName}} e {{secondName}}",
    partial:
      "Parcial: {{pricedItemCount}} de {{itemCount}} itens com {{firstName}} e {{secondName}}",
  },
  excluded: {
    title: "Fora da comparação",
    count_one: "{{count}} item ficou de fora",
    count_other: "{{count}} itens ficaram de fora",
    chooseProduct: "Escolher produto para comparar",
  },
  freeText: {
    title_one: "{{count}} item em texto pode ser comparado",
    title_other: "{{count}} itens em texto podem ser comparados",
    include: "Incluir",
    included_one: "{{count}} item incluído",
    included_other: "{{count}} itens incluídos",
  },
  noPricesTitle: "Ainda sem preços por perto",
  noPricesMessage:
    "Ninguém compartilhou esses itens em até {{radiusKm}} km nos últimos 2 meses, então não dá para estimar.",
  noProductsTitle: "Ainda não há o que comparar",
  noProductsMessage:
    "Texto livre não tem preço. Escolha um produto para um item.",
  premiumTitle: "Descubra onde a lista toda sai mais barata",
  premiumMessage: "A comparação faz parte do Premium.",
  premiumAction: "Conhecer o Premium",
  preview: {
    title: "Sua lista “{{listName}}”",
    saving: "Um mercado deve sair {{price}} abaixo do típico",
    noSaving: "Hoje há pouco a economizar nela",
    basis_one:
      "{{storeCount}} mercados em até {{radiusKm}} km, com preço para o item. O Premium mostra a ordem.",
    basis_other:
      "{{storeCount}} mercados em até {{radiusKm}} km, com preços para {{pricedItemCount}} de {{count}} itens. O Premium mostra a ordem.",
    fewPricesTitle: "Ainda há poucos preços para comparar",
    fewPricesMessage:
      "Hoje o Premium não conseguiria comparar mercados para ela em até {{radiusKm}} km. Cada nota escaneada ajuda.",
  },
  breakdown: {
    title: "Item por item",
    pairTitle: "O que comprar em cada um",
    total: "Total",
    estimatedTotal: "Total estimado",
    partialTotal: "Total parcial",
    items: "Itens",
    buyAt: "{{storeName}}: o que comprar",
    missing: { current: "Sem preço recente", estimate: "Sem preço por perto" },
  },
  sources: {
    current: "visto {{age}}",
    older: "estava {{price}} {{age}}",
    chain: "estimado por outras lojas da rede",
    level: "estimado pelo nível de preço do mercado",
  },
};
