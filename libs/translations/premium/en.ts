export const premiumEn = {
  premium: "Premium",
  paywall: {
    title: "Pay less for the same shopping",
    subscriberTitle: "You have Premium",
    restore: "Restore",
    smartList: "Smart list",
    smartListDetail: "Where your whole list costs least",
    priceAlerts: "Price alerts",
    priceAlertsDetail: "Know the moment a price drops",
    plans: "Plans",
    earnIt: "Or earn it for free",
    subscribe: {
      annual: "Subscribe for {{price}} a year",
      monthly: "Subscribe for {{price}} a month",
    },
    change: {
      annual: "Switch to annual: {{price}} a year",
      monthly: "Switch to monthly: {{price}} a month",
    },
    renewalTerms:
      "Renews automatically until you cancel in your app store, at least 24 hours before renewal.",
    terms: "Terms",
    privacy: "Privacy",
    manage: "Manage subscription",
    welcome: "Premium is on",
    rewardOverlap:
      "A month you earn runs alongside a subscription. It doesn't extend it or pause its charges.",
  },
  plan: {
    annual: "Annual",
    monthly: "Monthly",
    perMonth: "per month",
    pricePerMonth: "{{price}} per month",
    saving: "−{{percent}}%",
  },
  outcome: {
    active: { title: "Purchase confirmed", message: "Your Premium is active." },
    pending: {
      title: "Waiting for your payment",
      message:
        "Premium starts as soon as the store confirms it. You can leave this screen.",
    },
    cancelled: { title: "Purchase cancelled", message: "You weren't charged." },
    expired: {
      title: "That subscription has ended",
      message: "Choose a plan to have Premium again.",
    },
    none: {
      title: "Nothing to restore",
      message: "This store account has no active subscription.",
    },
  },
  status: {
    free: "Free plan",
    freeDetail: "See what Premium adds",
    annual: "Premium annual",
    monthly: "Premium monthly",
    reward: "Premium, earned with receipts",
    renewsOn: "Renews on {{date}}",
    activeUntil: "Active until {{date}}",
    unknown: "Couldn't load your plan",
  },
  reward: {
    progress: "{{receiptCount}}/{{goal}} this month",
    remaining_one: "1 receipt to go",
    remaining_other: "{{count}} receipts to go",
    start: "Earn a free month",
    goalDetail:
      "Publish {{goal}} receipts in {{month}} and get Premium for {{nextMonth}}.",
    deadlineDetail_one:
      "Publish 1 more receipt by {{deadline}} to earn Premium for {{nextMonth}}.",
    deadlineDetail_other:
      "Publish {{count}} more receipts by {{deadline}} to earn Premium for {{nextMonth}}.",
    earned: "Goal reached",
    earnedDetail:
      "Your Premium runs from {{nextMonth}} 1 to {{nextMonth}} {{nextMonthLastDay}}.",
    subscriberDetail:
      "You have Premium in {{nextMonth}} even if you cancel. Your subscription keeps charging until you cancel it in the store.",
    celebration: "{{nextMonth}} is on us!",
    celebrationDetail:
      "That's {{goal}} receipts this month. Thanks for helping your neighbours save.",
    unknown: "Couldn't load your progress",
  },
  errors: {
    purchaseInvalid:
      "We couldn't verify that purchase. Try Restore in a moment.",
    purchaseOfAnotherUser:
      "That subscription belongs to another Notinha account. Sign in with that account to use it.",
    purchaseRefused:
      "The store declined the purchase. Check your payment method and try again.",
    purchaseUnconfirmed:
      "We couldn't confirm your purchase yet. Tap Restore when you're online. You won't be charged again.",
    storeUnavailable: "The app store isn't responding. Try again in a moment.",
  },
};
