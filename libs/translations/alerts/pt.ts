import type { alertsEn } from "./en";

export const alertsPt: typeof alertsEn = {
  title: "Alertas",
  lists: "Listas",
  recentTriggers: "Avisos recentes",
  conditionLabel: {
    belowThreshold: "Avisar abaixo de",
    anyDrop: "Avisar sobre",
  },
  anyDrop: "Qualquer queda",
  anyItemDrop: "Qualquer item que baixar",
  bestPrice: "Menor preço",
  noPrice: "Sem preço atual por perto",
  paused: "Pausado",
  reached: "Chegou no seu preço",
  toggle: "Alerta de {{name}}",
  footnote:
    "Acompanhamos os mercados num raio de {{radius}} km e avisamos no máximo uma vez por dia por produto.",
  viewProduct: "Ver produto",
  viewList: "Abrir lista",
  edit: "Editar alerta",
  delete: "Excluir alerta",
  deleteTitle: "Excluir este alerta?",
  deleteMessage: "Você deixa de receber avisos de queda de preço de {{name}}.",
  lapsed: {
    title: "Alertas pausados",
    message: "Eles voltam sozinhos quando você tiver o Premium de novo.",
    action: "Ver planos",
  },
  empty: {
    title: "Nenhum alerta ainda",
    message:
      "Abra um produto, toque em Criar alerta e a gente avisa quando o preço baixar.",
    action: "Buscar produto",
  },
  form: {
    title: "Criar alerta",
    notifyWhen: "Avisar quando",
    belowThreshold: "Ficar abaixo de um preço",
    belowThresholdDetail: "Você escolhe quanto",
    anyDrop: "Tiver qualquer queda",
    anyDropDetail: "Abaixo do menor preço por perto",
    threshold: "Preço",
    thresholdInvalid: "Digite um preço, como 4,99.",
    alreadyBelow: "Já está mais barato que isso por perto.",
    suggestion: "−{{percent}}%",
    suggestionLabel: "{{price}}, {{percent}}% abaixo do menor preço por perto",
    save: "Salvar alerta",
    saved: "Alerta salvo",
  },
  listSwitch: {
    title: "Avisar quando baixar",
    subtitle: "Qualquer item da lista, perto de você",
  },
  errors: {
    alertLimitReached:
      "Você já tem 100 alertas, que é o limite. Exclua um para criar outro.",
  },
};
