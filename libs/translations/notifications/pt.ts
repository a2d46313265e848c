import type { notificationsEn } from "./en";

export const notificationsPt: typeof notificationsEn = {
  title: "Notificações",
  channelName: "Notas, preços e listas",
  unread: "Novas",
  earlier: "Anteriores",
  unreadCount_one: "Notificações, 1 não lida",
  unreadCount_other: "Notificações, {{count}} não lidas",
  empty: {
    title: "Nada de novo",
    message:
      "Notas prontas, quedas de preço e convites para listas aparecem aqui.",
    action: "Escanear nota",
  },
  permission: {
    title: "Notificações desligadas",
    message: "Elas só aparecem dentro do app.",
    enable: "Ativar",
  },
};
