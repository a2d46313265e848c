import type { pricesEn } from "./en";

export const pricesPt: typeof pricesEn = {
  stalePrice: "preço antigo",
  discount: "{{amount}} de desconto no caixa",
  scanReceipt: "Escanear nota",
  widenRadius: "Aumentar o raio",
  seeOnMap: "Ver no mapa",
  directions: "Como chegar",
  search: {
    placeholder: "Nome ou código de barras",
    scanBarcode: "Ler código de barras",
    recent: "Buscas recentes",
    clearRecent: "Limpar buscas recentes",
    drops: "Baixou perto de você",
    previousPrice: "era {{price}}",
    nearby: "Perto de você",
    notNearby: "Sem preço atual por perto",
    noPrice: "Sem preço em até {{radius}}",
    startTitle: "O que você procura?",
    startMessage:
      "Busque um produto para comparar o preço nos mercados perto de você.",
    emptyTitle: "Nada para “{{query}}”",
    emptyMessage:
      "Tente com menos palavras. Um produto aparece aqui assim que alguém compartilha uma nota com ele.",
    unknownBarcodeTitle: "Nenhum produto com este código",
    unknownBarcodeMessage:
      "Nem toda nota traz o código de barras. Tente buscar pelo nome do produto.",
  },
  product: {
    from: "a partir de {{price}}",
    share: "Compartilhar",
    shareMessage:
      "{{product}}: {{price}} em {{store}}. Compare preços no Notinha: {{url}}",
    shareMessageWithoutPrice: "{{product}}. Compare preços no Notinha: {{url}}",
    addToList: "Pôr na lista",
    setAlert: "Criar alerta",
    editAlert: "Editar alerta",
    showAll: "Ver {{storeCount}} mercados",
    showFewer: "Ver menos",
    openStore: "Ver mercado",
    noCurrentPrice: "Nenhum preço dos últimos 7 dias. Estes podem ter mudado.",
    pricesNote:
      "Em até {{radius}}. Toque em um preço para ver o mercado ou avisar de um erro.",
    emptyTitle: "Ainda sem preços por perto",
    emptyMessage: "Ninguém compartilhou este produto em até {{radius}}.",
    equivalents: "Opções mais em conta",
    equivalentsNote: {
      un: "O mesmo tipo de produto, comparado por unidade.",
      kg: "O mesmo tipo de produto, comparado por quilo.",
      l: "O mesmo tipo de produto, comparado por litro.",
    },
  },
  history: {
    title: "Histórico",
    periods: { days30: "30 dias", days90: "90 dias", days365: "1 ano" },
    change: "{{percent}}% em {{period}}",
    fell: "Caiu {{percent}}% em {{period}}",
    rose: "Subiu {{percent}}% em {{period}}",
    stable: "Estável",
    point_one: "{{date}} · {{count}} mercado",
    point_other: "{{date}} · mediana de {{count}} mercados",
    summary:
      "Preço mediano por dia em {{period}}. Mínimo de {{lowest}}, máximo de {{highest}}, e o último foi {{latest}} em {{date}}.",
    empty: "Nenhum preço neste período.",
  },
  store: {
    searchPlaceholder: "Buscar neste mercado",
    latestPrices: "Últimos preços",
    olderPrices: "Há mais de 7 dias",
    approximateLocation: "Localização aproximada",
    emptyTitle: "Ainda sem preços",
    emptyMessage: "Comprou aqui? Escaneie sua nota e inaugure a lista.",
    noMatchMessage: "Ninguém compartilhou esse produto neste mercado ainda.",
  },
  report: {
    title: "Denunciar este preço",
    question: "O que está errado?",
    reasons: {
      wrongPrice: "O preço está errado",
      wrongProduct: "É outro produto",
      wrongStore: "É de outro mercado",
      other: "Outro motivo",
    },
    note: "A denúncia é anônima. Um preço denunciado por três pessoas fica oculto até a moderação conferir.",
    send: "Enviar denúncia",
    sent: "Valeu! Vamos conferir este preço.",
  },
  errors: {
    tooManyReports:
      "Você já enviou muitas denúncias hoje. Tente de novo amanhã.",
  },
};
