export const accountsEn = {
  appName: "Notinha",
  signIn: {
    tagline:
      "Photograph your grocery receipt and find out where your shopping costs less.",
    apple: "Continue with Apple",
    google: "Continue with Google",
    email: "Continue with e-mail",
    phone: "Use phone",
    passkey: "Use passkey",
    action: "Sign in",
    endedTitle: "Please sign in again",
    endedMessage:
      "Your session ended, for example because your password was changed. Unsent receipts and edits are still on this phone.",
    legalNotice:
      "Your photos are never public. By continuing, you accept the <terms>Terms</terms> and the <privacy>Privacy Policy</privacy>.",
  },
  email: {
    title: "What's your e-mail?",
    message:
      "We'll send you a code to sign in. If you're new here, it creates your account.",
    label: "E-mail",
    placeholder: "you@example.com",
    invalid: "Enter an e-mail like you@example.com.",
    usePassword: "Use a password",
  },
  phone: {
    title: "What's your number?",
    message:
      "We'll text you a code to sign in. If you're new here, it creates your account.",
    label: "Mobile number",
    invalid: "Enter a Brazilian mobile number with its area code.",
  },
  code: {
    title: "Enter the code",
    sentBy: {
      email:
        "We sent a 6-digit code to {{address}}. If you don't see it, check your spam folder.",
      phone: "We texted a 6-digit code to {{address}}.",
    },
    label: "Code",
    send: "Send code",
    resend: "Send a new code",
    resendIn: "Send a new code in {{remainingSeconds}} s",
  },
  password: {
    title: "Your password",
    message: "Sign in with your e-mail and password.",
    label: "Password",
    missing: "Enter your password.",
    show: "Show password",
    hide: "Hide password",
    createOrReset: "Create or reset a password",
  },
  newPassword: {
    title: "Choose a password",
    message:
      "We'll send a code to confirm your e-mail, then save the password.",
    label: "New password",
    lengthRule: "Use at least {{minLength}} characters.",
  },
  city: {
    firstTitle: "Where do you shop?",
    firstMessage:
      "We'll show stores and prices around there. You can change it later.",
    title: "Home city",
    search: "Search for a city",
    capitals: "State capitals",
    noResults: "No city by that name",
    noResultsHint: "Check the spelling, or try a city nearby.",
  },
  location: {
    use: "Use my location",
    optional: "Optional, and only while you use the app",
    deniedTitle: "Location is off",
    deniedWithCity: "Showing prices around {{city}}.",
    deniedWithoutCity: "Pick a city below. Everything works without it.",
    settings: "Settings",
  },
  radius: {
    title: "Radius",
    value: "{{radiusKm}} km",
    message: "Applies to the map, comparisons and alerts",
  },
  me: {
    addName: "Add your name",
    editName: "Edit name",
    receipts: "My receipts",
    summary: {
      spent: "Spent in {{month}}",
      ownInflation: "Your inflation",
      inflation_one: "Your inflation in 1 month",
      inflation_other: "Your inflation in {{count}} months",
      notYet: "Not yet",
      shared: "Prices shared",
    },
    purchases: "My purchases",
    alerts: "Alerts",
    nearby: "Nearby",
    locationNote:
      "We keep your location to about 100 m, for the map and your alerts, and erase it when you turn this off.",
    sharing: "Sharing",
    defaultShare: "Share prices by default",
    sharingNote:
      "Shared prices never show your name or your photo. You can change each receipt before publishing.",
    notifyMe: "Notify me",
    notificationToggles: {
      receiptReady: "Receipt ready",
      priceDrop: "Price drops",
      listInvite: "List invites",
    },
    app: "App",
    account: "Account",
    exportData: "Export my data",
    deleteAccount: "Delete account",
    help: "Help and contact",
    about: "About",
    privacy: "Privacy policy",
    terms: "Terms of use",
    version: "Notinha {{version}}",
  },
  name: {
    title: "Your name",
    label: "Name",
    hint: "Only the people on your shared lists see it.",
    tooLong: "Use at most {{maxLength}} characters.",
  },
  language: {
    title: "Language",
    system: "Automatic",
    pt: "Português",
    en: "English",
    note: "Automatic follows your phone. E-mails and notifications use the same language.",
  },
  appearance: {
    title: "Appearance",
    system: "Automatic",
    light: "Light",
    dark: "Dark",
    note: "Automatic follows your phone.",
  },
  passkeys: {
    title: "Passkeys",
    emptyTitle: "Sign in with a touch",
    emptyMessage:
      "A passkey uses your face, fingerprint or screen lock, so there's no code to wait for.",
    add: "Add a passkey",
    added: "Passkey added",
    createdOn: "Added on {{date}}",
    lastUsed: "Last used: {{time}}",
    neverUsed: "Not used yet",
    remove: "Remove",
    removeLabel: "Remove the passkey added on {{date}}",
    removeTitle: "Remove this passkey?",
    removeMessage:
      "It will no longer sign you in. You can also delete it from your phone's password manager.",
    note: "Passkeys stay in your phone's password manager. Notinha never sees your face or fingerprint.",
  },
  credits: {
    title: "Data credits",
    message:
      "Prices come from the receipts that shoppers share. Notinha also builds on these.",
    cities: "Cities · CC BY 4.0",
    mapTiles: "Map tiles",
    mapData: "Map data and store locations · ODbL",
    addresses: "Neighbourhoods and postal codes · ODbL",
    products: "Product names, where imported · ODbL",
    pictures: "Pictures · MIT",
    icons: "Icons · Apache 2.0",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your receipts and lists stay in your account, and are removed from this phone.",
    lossIntroduction: "If you sign out now, you lose:",
    losses: {
      scans_one: "1 receipt that hasn't been sent",
      scans_other: "{{count}} receipts that haven't been sent",
      listEdits_one: "1 list change that hasn't been sent",
      listEdits_other: "{{count}} list changes that haven't been sent",
      drafts_one: "your edits to 1 receipt in review",
      drafts_other: "your edits to {{count}} receipts in review",
      settings_one: "1 setting that hasn't been sent",
      settings_other: "{{count}} settings that haven't been sent",
    },
  },
  errors: {
    codeIncorrect: "That code isn't right. Check it and try again.",
    codeExpired: "That code has expired. Ask for a new one.",
    codeAttemptsExceeded: "Too many wrong codes. Ask for a new one.",
    codeDeliveryFailed:
      "We can't send codes right now. The problem is on our side: try again in a few minutes, or sign in another way.",
    codeRecipientRefused:
      "That address doesn't accept messages. Check what you entered.",
    accountDeleted: "This account was deleted.",
    credentialsInvalid: "That e-mail and password don't match.",
    providerFailed: "That sign-in didn't finish. Try again or use another way.",
    passkeyRejected: "The passkey didn't work. Try again or use another way.",
    passkeyNeedsBiometrics:
      "Passkeys need Face ID or Touch ID. Turn one on in Settings, or sign in another way.",
    passkeyLimitReached:
      "You have the most passkeys allowed. Remove one first.",
    passkeyUnavailable:
      "To add a passkey, first sign in with a code sent to your e-mail.",
    locationUnavailable:
      "We couldn't find your location. Check that it's on, or pick a city.",
    locationOutsideBrazil: "Notinha only covers Brazil. Pick a city instead.",
  },
};
