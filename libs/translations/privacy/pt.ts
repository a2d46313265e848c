import type { privacyEn } from "./en";

export const privacyPt: typeof privacyEn = {
  export: {
    title: "Exportar meus dados",
    introduction:
      "Receba um arquivo ZIP com tudo o que o Notinha guarda sobre você.",
    spreadsheet: "Planilha das suas compras",
    spreadsheetDetail: "Todos os itens das suas notas, em CSV",
    photos: "Fotos das suas notas",
    photosDetail: "Cada uma com o que foi lido nela",
    records: "Todo o resto",
    recordsDetail: "Perfil, listas, alertas e plano, em JSON",
    footnote: "Atenção: as fotos podem mostrar o seu CPF.",
    start: "Exportar",
    preparing: "Juntando seus dados…",
    progress: "{{exportedReceiptCount}} de {{totalReceiptCount}} notas",
    keepOpen: "Deixe esta tela aberta até terminar.",
    ready: "Seu arquivo está pronto",
    missingPhotos_one: "1 foto não pôde ser baixada. O arquivo diz qual.",
    missingPhotos_other:
      "{{count}} fotos não puderam ser baixadas. O arquivo diz quais.",
    share: "Salvar ou compartilhar",
    failed: "A exportação não terminou",
  },
  deletion: {
    title: "Excluir conta",
    deleted: "Apagamos de vez",
    deletedDetail:
      "Seu perfil, suas notas, fotos, listas, alertas e o Premium que você ganhou.",
    sharedList: "A lista “{{name}}” também some",
    sharedListDetail: "Inclusive para {{names}}.",
    unnamedMember: "um membro sem nome",
    kept: "Os preços compartilhados ficam",
    keptDetail:
      "Eles seguem ajudando outras pessoas, sem nenhuma ligação com você.",
    subscription: "Cancele a assinatura na loja",
    subscriptionDetail: {
      appStore:
        "Excluir a conta não interrompe a cobrança. No iPhone, abra Ajustes › seu nome › Assinaturas.",
      googlePlay:
        "Excluir a conta não interrompe a cobrança. Na Play Store, abra seu perfil › Pagamentos e assinaturas.",
    },
    manageSubscription: "Abrir minhas assinaturas",
    exportFirst: "Exportar meus dados antes",
    confirmationWord: "EXCLUIR",
    confirmationLabel: "Digite {{word}} para confirmar",
    confirm: "Excluir minha conta",
    done: "Sua conta foi excluída",
  },
};
