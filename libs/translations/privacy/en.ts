export const privacyEn = {
  export: {
    title: "Export my data",
    introduction:
      "Get one ZIP file with everything that Notinha holds about you.",
    spreadsheet: "Purchases spreadsheet",
    spreadsheetDetail: "Every item on your receipts, as CSV",
    photos: "Your receipt photos",
    photosDetail: "Each beside what was read from it",
    records: "Everything else",
    recordsDetail: "Profile, lists, alerts and plan, as JSON",
    footnote: "Take care: the photos can show your CPF.",
    start: "Export",
    preparing: "Gathering your data…",
    progress: "{{exportedReceiptCount}} of {{totalReceiptCount}} receipts",
    keepOpen: "Keep this screen open until it finishes.",
    ready: "Your file is ready",
    missingPhotos_one: "1 photo could not be downloaded. The file says which.",
    missingPhotos_other:
      "{{count}} photos could not be downloaded. The file says which.",
    share: "Save or share",
    failed: "The export did not finish",
  },
  deletion: {
    title: "Delete account",
    deleted: "Deleted for good",
    deletedDetail:
      "Your profile, receipts, photos, own lists, alerts and any Premium that you earned.",
    sharedList: "The list “{{name}}” goes too",
    sharedListDetail: "Also for {{names}}.",
    unnamedMember: "a member without a name",
    kept: "The prices you shared stay",
    keptDetail: "They keep helping other shoppers, with no link to you.",
    subscription: "Cancel your subscription in the store",
    subscriptionDetail: {
      appStore:
        "Deleting the account does not stop the charges. On your iPhone, open Settings › your name › Subscriptions.",
      googlePlay:
        "Deleting the account does not stop the charges. In the Play Store, open your profile › Payments & subscriptions.",
    },
    manageSubscription: "Open my subscriptions",
    exportFirst: "Export my data first",
    confirmationWord: "DELETE",
    confirmationLabel: "Type {{word}} to confirm",
    confirm: "Delete my account",
    done: "Your account was deleted",
  },
};
