import type { scanEn } from "./en";

export const scanPt: typeof scanEn = {
  myReceipts: "Minhas notas",
  myReceiptsPending: "Minhas notas, pendentes: {{pendingCount}}",
  takePhoto: "Tirar foto",
  addPhoto: "Adicionar foto",
  gallery: "Escolher da galeria",
  captions: { gallery: "Galeria", longReceipt: "Nota longa" },
  torchOn: "Ligar a lanterna",
  torchOff: "Desligar a lanterna",
  hints: {
    frame: "Enquadre a nota inteira",
    qrCodeFound: "QR code da nota encontrado",
    checking: "Conferindo a foto…",
    longFirst: "Comece pelo topo da nota",
    longNext: "Desça, repetindo as últimas linhas",
    extension:
      "Fotografe a parte que falta, repetindo algumas linhas. A revisão vai recomeçar.",
    longFull: "O limite é de {{maxCount}} fotos",
  },
  long: {
    start: "Nota longa",
    stop: "Voltar para uma foto só",
    removePhoto: "Remover a foto {{position}}",
    send_one: "Enviar {{count}} foto",
    send_other: "Enviar {{count}} fotos como uma nota",
    removeTitle: "Remover esta foto?",
    remove: "Remover",
    discardTitle_one: "Descartar esta foto?",
    discardTitle_other: "Descartar estas fotos?",
    unsent_one: "Ela ainda não foi enviada.",
    unsent_other: "Elas ainda não foram enviadas.",
    discard: "Descartar",
  },
  blurry: {
    title: "A foto parece tremida",
    someTitle_one: "Uma foto parece tremida",
    someTitle_other: "{{count}} fotos parecem tremidas",
    message:
      "Talvez não dê para ler todos os preços. Segure firme o celular, com boa luz, e tente de novo.",
    useAnyway: "Usar assim mesmo",
    retake: "Tentar outra",
    sendOthers: "Só as nítidas",
  },
  permission: {
    receiptTitle: "Fotografe a sua nota",
    receiptMessage:
      "A gente lê os preços e você não digita nada. Suas fotos nunca são públicas.",
    barcodeTitle: "Leia um código de barras",
    barcodeMessage: "Aponte a câmera para a embalagem e ache o produto.",
    allow: "Continuar",
    deniedTitle: "A câmera está bloqueada",
    receiptDenied:
      "Libere a câmera nas configurações do celular ou escolha uma foto da galeria.",
    barcodeDenied:
      "Libere a câmera nas configurações do celular ou digite o nome do produto.",
    failedTitle: "A câmera não abriu",
    failedMessage: "Feche outros apps que usam a câmera e tente de novo.",
  },
  barcodeHint: "Aponte para o código de barras",
  photosLeftOut_one: "Uma foto ficou de fora. {{causes}}",
  photosLeftOut_other: "{{count}} fotos ficaram de fora. {{causes}}",
  captureFailed: "Não deu para tirar a foto. Tente de novo.",
  errors: {
    imageFormatUnsupported:
      "Só aceitamos fotos JPEG e HEIC. Fotografe a nota com a câmera.",
    imageTooSmall:
      "A foto é pequena demais para ler. O lado menor precisa de pelo menos 800 pixels.",
    imageFileTooLarge: "A foto tem mais de 10 MB. Escolha uma menor.",
    imageTooManyPixels: "A foto tem mais de 50 megapixels. Escolha uma menor.",
    imageCorrupt: "A foto está danificada e não abre. Tire outra.",
    imageMissing: "A foto não chegou até nós. Tente enviar de novo.",
    uploadLimitReached: "Você chegou ao limite de fotos de hoje. Tente amanhã.",
  },
};
