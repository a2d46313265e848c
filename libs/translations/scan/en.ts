export const scanEn = {
  myReceipts: "My receipts",
  myReceiptsPending: "My receipts, {{pendingCount}} pending",
  takePhoto: "Take photo",
  addPhoto: "Add a photo",
  gallery: "Choose from gallery",
  captions: { gallery: "Gallery", longReceipt: "Long receipt" },
  torchOn: "Turn on the torch",
  torchOff: "Turn off the torch",
  hints: {
    frame: "Fit the whole receipt in the frame",
    qrCodeFound: "Receipt QR code found",
    checking: "Checking the photo…",
    longFirst: "Start at the top of the receipt",
    longNext: "Move down, overlapping a little",
    extension:
      "Photograph the missing part, overlapping a little. The review will start over.",
    longFull: "That's the limit of {{maxCount}} photos",
  },
  long: {
    start: "Long receipt",
    stop: "Back to a single photo",
    removePhoto: "Remove photo {{position}}",
    send_one: "Send {{count}} photo",
    send_other: "Send {{count}} photos as one receipt",
    removeTitle: "Remove this photo?",
    remove: "Remove",
    discardTitle_one: "Discard this photo?",
    discardTitle_other: "Discard these photos?",
    unsent_one: "It hasn't been sent yet.",
    unsent_other: "They haven't been sent yet.",
    discard: "Discard",
  },
  blurry: {
    title: "This photo looks blurry",
    someTitle_one: "One photo looks blurry",
    someTitle_other: "{{count}} photos look blurry",
    message:
      "We may not be able to read every price. Hold the phone still, in good light, and try again.",
    useAnyway: "Use anyway",
    retake: "Try another",
    sendOthers: "Only the sharp ones",
  },
  permission: {
    receiptTitle: "Photograph your receipt",
    receiptMessage:
      "We read the prices for you, so there's nothing to type. Your photos are never public.",
    barcodeTitle: "Scan a barcode",
    barcodeMessage: "Point the camera at a pack to find the product.",
    allow: "Continue",
    deniedTitle: "The camera is off",
    receiptDenied:
      "Allow the camera in Settings, or choose a photo from your gallery.",
    barcodeDenied: "Allow the camera in Settings, or type the product's name.",
    failedTitle: "The camera didn't start",
    failedMessage: "Close other apps that use it and try again.",
  },
  barcodeHint: "Point at the barcode",
  photosLeftOut_one: "One photo was left out. {{causes}}",
  photosLeftOut_other: "{{count}} photos were left out. {{causes}}",
  captureFailed: "The photo couldn't be taken. Try again.",
  errors: {
    imageFormatUnsupported:
      "Only JPEG and HEIC photos are accepted. Photograph the receipt with the camera.",
    imageTooSmall:
      "This photo is too small to read. Its shorter side needs at least 800 pixels.",
    imageFileTooLarge: "This photo is larger than 10 MB. Choose a smaller one.",
    imageTooManyPixels:
      "This photo has more than 50 megapixels. Choose a smaller one.",
    imageCorrupt: "This photo is damaged and can't be opened. Take another.",
    imageMissing: "The photo didn't reach us. Try sending it again.",
    uploadLimitReached:
      "You've reached today's limit of photos. Try again tomorrow.",
  },
};
