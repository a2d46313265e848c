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
    clusterFrom: "{{storeCount}} mercados, a partir de {{price}}",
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
