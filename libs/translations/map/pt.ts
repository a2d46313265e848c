import type { mapEn } from "./en";

export const mapPt: typeof mapEn = {
  filterPlaceholder: "Onde está mais barato?",
  filterLabel: "Filtrar o mapa por produto",
  unloadedFilter: "Filtro de produto",
  clearFilter: "Tirar o filtro de produto",
  radiusLabel: "Raio: {{radius}}",
  cityLabel: "Cidade: {{city}}",
  searchLabel: "Comparar preços: {{label}}",
  nearMe: "Perto de mim",
  useMyLocation: "Usar minha localização",
  yourLocation: "Sua localização",
  pin: {
    approximate: "localização aproximada",
    dayCount: "{{dayCount}} d",
    cluster: "{{storeCount}} mercados",
    clusterLevel: "{{storeCount}} mercados, o mais em conta: {{level}}",
    clusterFrom: "{{storeCount}} mercados, a partir de {{price}}",
  },
  levels: {
    title: "Mais em conta por perto",
    summary_one:
      "{{count, number}} mercado em até {{radius}}, frente ao preço típico",
    summary_other:
      "{{count, number}} mercados em até {{radius}}, frente ao preço típico",
    explanation:
      "Cada mercado em até {{radius}}, comparado ao preço típico dos mesmos produtos.",
    below: "{{percent}}% abaixo do preço típico",
    typical: "Perto do preço típico",
    above: "{{percent}}% acima do preço típico",
    priceCount_one: "{{count, number}} preço",
    priceCount_other: "{{count, number}} preços",
    basis_one: "Em {{count, number}} produto que outros mercados também vendem",
    basis_other:
      "Em {{count, number}} produtos que outros mercados também vendem",
    allCategories_one: "Ver a categoria",
    allCategories_other: "Ver as {{count}} categorias",
    tooFewPrices: "Poucos preços para comparar",
  },
  kind: {
    title: "{{kind}}, qualquer marca",
    message: "O menor preço de cada mercado",
    per: { kg: "por kg", l: "por litro", un: "por unidade" },
  },
  storeResults: { title: "Mercados", showMore: "Mais mercados" },
  notLoaded: {
    title: "Não carregado",
    message: "Os mercados e os preços desta área precisam de internet.",
  },
  summary: {
    title_one: "{{count, number}} mercado em até {{radius}}",
    title_other: "{{count, number}} mercados em até {{radius}}",
    message: "Escolha um produto para comparar.",
  },
  cheapest: {
    belowAverage: "{{amount}} abaixo da média",
    seen: "visto {{age}}",
  },
  empty: {
    title: "Ainda sem mercados em {{city}}",
    titleNearMe: "Ainda sem mercados perto de você",
    message:
      "Ninguém compartilhou uma nota em até {{radius}}. Escaneie a sua e coloque o primeiro mercado no mapa.",
  },
  noCurrentPrice: {
    title: "Sem preço atual por perto",
    message: "Ninguém viu este produto em até {{radius}} nos últimos 7 dias.",
  },
  sameLocation: "Mercados neste ponto",
  attribution: {
    mapbox: "© Mapbox",
    openStreetMap: "© OpenStreetMap",
    improve: "Melhorar este mapa",
  },
  errors: {},
};
