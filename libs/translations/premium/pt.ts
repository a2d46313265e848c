import type { premiumEn } from "./en";

export const premiumPt: typeof premiumEn = {
  premium: "Premium",
  paywall: {
    title: "Pague menos pela mesma compra",
    subscriberTitle: "Você é Premium",
    restore: "Restaurar",
    smartList: "Lista inteligente",
    smartListDetail: "Onde a lista toda sai mais barata",
    priceAlerts: "Alertas de preço",
    priceAlertsDetail: "Saiba na hora quando baixar",
    plans: "Planos",
    earnIt: "Ou ganhe de graça",
    subscribe: {
      annual: "Assinar por {{price}} ao ano",
      monthly: "Assinar por {{price}} ao mês",
    },
    change: {
      annual: "Mudar para o anual: {{price}} por ano",
      monthly: "Mudar para o mensal: {{price}} por mês",
    },
    renewalTerms:
      "Renovação automática. Cancele quando quiser na loja de apps, até 24 horas antes de renovar.",
    terms: "Termos",
    privacy: "Privacidade",
    manage: "Gerenciar assinatura",
    welcome: "Premium ativado",
    rewardOverlap:
      "O mês que você ganha não se soma à assinatura nem pausa a cobrança.",
  },
  plan: {
    annual: "Anual",
    monthly: "Mensal",
    perMonth: "por mês",
    pricePerMonth: "{{price}} por mês",
    saving: "−{{percent}}%",
  },
  outcome: {
    active: { title: "Compra confirmada", message: "Seu Premium está ativo." },
    pending: {
      title: "Aguardando o pagamento",
      message:
        "O Premium começa assim que a loja confirmar. Pode sair desta tela.",
    },
    cancelled: { title: "Compra cancelada", message: "Nada foi cobrado." },
    expired: {
      title: "Essa assinatura terminou",
      message: "Escolha um plano para voltar ao Premium.",
    },
    none: {
      title: "Nada para restaurar",
      message: "Esta conta da loja não tem assinatura ativa.",
    },
  },
  status: {
    free: "Plano grátis",
    freeDetail: "Conheça as vantagens do Premium",
    annual: "Premium anual",
    monthly: "Premium mensal",
    reward: "Premium ganho com notas",
    renewsOn: "Renova em {{date}}",
    activeUntil: "Ativo até {{date}}",
    unknown: "Não deu para carregar seu plano",
  },
  reward: {
    progress: "{{receiptCount}}/{{goal}} neste mês",
    remaining_one: "Falta 1 nota",
    remaining_other: "Faltam {{count}} notas",
    start: "Ganhe um mês grátis",
    goalDetail:
      "Publique {{goal}} notas em {{month}} e ganhe o Premium de {{nextMonth}}.",
    deadlineDetail_one:
      "Publique mais 1 nota até {{deadline}} para ganhar o Premium de {{nextMonth}}.",
    deadlineDetail_other:
      "Publique mais {{count}} notas até {{deadline}} para ganhar o Premium de {{nextMonth}}.",
    earned: "Meta batida",
    earnedDetail:
      "Seu Premium vale de 1º a {{nextMonthLastDay}} de {{nextMonth}}.",
    subscriberDetail:
      "Você tem Premium em {{nextMonth}} mesmo se cancelar. A assinatura continua sendo cobrada até você cancelar na loja.",
    celebration: "{{nextMonth}} é por nossa conta!",
    celebrationDetail:
      "Foram {{goal}} notas neste mês. Obrigado por ajudar a vizinhança a economizar.",
    unknown: "Não deu para carregar seu progresso",
  },
  errors: {
    purchaseInvalid:
      "Não conseguimos validar essa compra. Tente Restaurar daqui a pouco.",
    purchaseOfAnotherUser:
      "Essa assinatura é de outra conta do Notinha. Entre com ela para usar.",
    purchaseRefused:
      "A loja recusou a compra. Confira a forma de pagamento e tente de novo.",
    purchaseUnconfirmed:
      "Ainda não conseguimos confirmar sua compra. Toque em Restaurar quando tiver internet. Não haverá nova cobrança.",
    storeUnavailable:
      "A loja de apps não está respondendo. Tente de novo daqui a pouco.",
  },
};
