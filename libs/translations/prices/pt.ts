import type { pricesEn } from "./en";

export const pricesPt: typeof pricesEn = {
  stalePrice: "preço antigo",
  discount: "{{amount}} de desconto no caixa",
  scanReceipt: "Escanear nota",
  widenRadius: "Aumentar o raio",
  seeOnMap: "Ver no mapa",
  directions: "Como chegar",
  commonSearches: {
    rice: "Arroz",
    beans: "Feijão",
    milk: "Leite",
    coffee: "Café",
    eggs: "Ovos",
    chicken: "Frango",
    oil: "Óleo",
    sugar: "Açúcar",
  },
  search: {
    placeholder: "Nome ou código",
    scanBarcode: "Ler código de barras",
    recent: "Buscas recentes",
    clearRecent: "Limpar buscas recentes",
    drops: "Baixou perto de você",
    drop: "Caiu {{amount}}",
    nearby: "Perto de você",
    notNearby: "Sem preço atual por perto",
    related: "Produtos relacionados",
    noPrice: "Sem preço em até {{radius}}",
    startTitle: "O que você procura?",
    startMessage:
      "Busque um produto para comparar o preço nos mercados perto de você.",
    emptyTitle: "Nenhum resultado para “{{query}}”",
    emptyMessage:
      "Tente com menos palavras ou escaneie uma nota que tenha esse produto.",
    unknownBarcodeTitle: "Nenhum produto com este código",
    unknownBarcodeMessage:
      "Nem toda nota traz o código de barras. Tente buscar pelo nome do produto.",
  },
  product: {
    from: "a partir de {{price}}",
    share: "Compartilhar",
    shareMessage:
      "{{product}} por {{price}} ({{store}}). Compare preços no Notinha: {{url}}",
    shareMessageWithoutPrice: "{{product}}. Compare preços no Notinha: {{url}}",
    addToList: "Pôr na lista",
    setAlert: "Criar alerta",
    editAlert: "Editar alerta",
    showAll: "Ver os {{storeCount}} mercados",
    showFewer: "Ver menos",
    openStore: "Ver mercado",
    noCurrentPrice: "Nenhum preço dos últimos 7 dias. Estes podem ter mudado.",
    pricesNote: "Em até {{radius}}. Toque no preço para mais opções.",
    emptyTitle: "Ainda sem preços por perto",
    emptyMessage:
      "Ninguém compartilhou o preço deste produto em até {{radius}}.",
    equivalents: "Opções mais em conta",
    pricedEquivalents: "Opções com preço atual",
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
    stable: "Estável em {{period}}",
    spanDays_one: "{{count}} dia",
    spanDays_other: "{{count}} dias",
    spanMonths: "{{count}} meses",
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
    emptyMessage:
      "Comprou aqui? Escaneie sua nota e compartilhe os primeiros preços.",
    noMatchMessage: "Ninguém compartilhou o preço desse produto aqui ainda.",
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
    outcomes: {
      recorded: "Valeu! Vamos conferir este preço.",
      alreadyReported: "Você já denunciou este preço.",
      alreadyReviewed:
        "A moderação conferiu sua denúncia e manteve este preço.",
      notShown: "Este preço não aparece mais no app.",
    },
  },
  nameReport: {
    title: "Denunciar este nome",
    subjectTypes: { store: "Mercado", product: "Produto" },
    reasons: {
      wrongName: "O nome está errado",
      offensive: "É ofensivo",
      personalData: "Mostra dados pessoais",
      other: "Outro motivo",
    },
    note: "A denúncia é anônima. A moderação confere o nome e corrige se precisar.",
    sent: "Valeu! Vamos conferir este nome.",
  },
  errors: {
    tooManyReports:
      "Você já enviou muitas denúncias hoje. Tente de novo amanhã.",
  },
};
