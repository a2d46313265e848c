const en = {
  title: "Delete your account",
  introduction:
    "You can delete your Notinha account in the app, under Me › Delete account, or here.",
  deleted:
    "We delete your profile, receipts, photos, own lists, alerts and notifications. This starts at once and cannot be undone.",
  kept: "The prices you shared stay, with no link to you.",
  subscription:
    "Deleting the account does not cancel a subscription. Cancel it in the App Store or on Google Play, under Subscriptions.",
  addressLabel: "Your account's e-mail or mobile number",
  sendCode: "Send me a code",
  codeLabel: "Enter the code that we sent to",
  confirm: "Delete my account permanently",
  done: "Done. If there was an account for this address, it has been deleted.",
  errors: {
    invalidAddress: "Check the e-mail or mobile number.",
    codeIncorrect: "That code is not right. Check it and try again.",
    codeExpired: "That code no longer works. Ask for a new one.",
    rateLimited: "Too many attempts. Try again later.",
    codeDeliveryFailed: "We could not send the code. Try again in a moment.",
  },
};

export type DeletionPageTexts = typeof en;

const pt: DeletionPageTexts = {
  title: "Excluir sua conta",
  introduction:
    "Você pode excluir sua conta do Notinha no app, em Eu › Excluir conta, ou por aqui.",
  deleted:
    "Apagamos seu perfil, suas notas, fotos, listas, alertas e notificações. A exclusão começa na hora e não pode ser desfeita.",
  kept: "Os preços que você compartilhou continuam no app, sem nenhuma ligação com você.",
  subscription:
    "Excluir a conta não cancela a assinatura. Cancele na App Store ou no Google Play, em Assinaturas.",
  addressLabel: "E-mail ou celular da sua conta",
  sendCode: "Receber código",
  codeLabel: "Digite o código que enviamos para",
  confirm: "Excluir minha conta de vez",
  done: "Pronto. Se havia uma conta com esse contato, ela foi excluída.",
  errors: {
    invalidAddress: "Confira o e-mail ou o celular.",
    codeIncorrect: "Esse código não confere. Tente de novo.",
    codeExpired: "Esse código não vale mais. Peça um novo.",
    rateLimited: "Muitas tentativas. Tente de novo mais tarde.",
    codeDeliveryFailed:
      "Não conseguimos enviar o código. Tente de novo daqui a pouco.",
  },
};

export const DELETION_PAGE_TEXTS = { en, pt };
