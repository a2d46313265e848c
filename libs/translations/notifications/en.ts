export const notificationsEn = {
  title: "Notifications",
  channelName: "Receipts, prices and lists",
  unread: "New",
  earlier: "Earlier",
  unreadCount_one: "Notifications, 1 unread",
  unreadCount_other: "Notifications, {{count}} unread",
  empty: {
    title: "Nothing new",
    message:
      "Receipts that are ready, price drops and list invitations show up here.",
    action: "Scan a receipt",
  },
  permission: {
    title: "Notifications are off",
    message: "You only see them in the app.",
    enable: "Turn on",
  },
};
