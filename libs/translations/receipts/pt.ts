import type { receiptsEn } from "./en";

export const receiptsPt: typeof receiptsEn = {
  title: "Minhas notas",
  receipt: "Nota",
  tabs: { pending: "Pendentes", published: "Publicadas" },
  scanReceipt: "Escanear nota",
  empty: {
    pendingTitle: "Nada pendente",
    pendingMessage: "As notas que você escaneia ficam aqui até você revisar.",
    publishedTitle: "Nenhuma nota publicada",
    publishedMessage:
      "Publique uma nota para ver o que estava mais barato por perto e ajudar a vizinhança.",
  },
  search: {
    placeholder: "Mercado, data ou total",
    emptyTitle: "Nenhuma nota com “{{query}}”",
    emptyMessage: "Tente o nome do mercado, a rua, um mês ou o total.",
  },
  newReceipt: "Nota nova",
  unknownStore: "Mercado a confirmar",
  itemCount_one: "{{count}} item",
  itemCount_other: "{{count}} itens",
  photoCount_one: "{{count}} foto",
  photoCount_other: "{{count}} fotos",
  sharedCount_one: "{{count}} preço publicado",
  sharedCount_other: "{{count}} preços publicados",
  private: "Só você vê",
  privateReasons: {
    fee: "Taxa ou sacola, só você vê",
    tokenPrice: "Preço simbólico, só você vê",
    illegible: "Ilegível, toque para corrigir",
    health: "Item de saúde, só você vê",
    unknownKind: "Pode ser pessoal, só você vê",
    privateBefore: "Só você vê, como antes",
    notGrocer: "Só você vê",
  },
  privateNotes: {
    health: {
      title: "Itens de saúde ficam só com você",
      message: "Se quiser, compartilhe um por um.",
    },
    pharmacy: {
      title: "Compras de farmácia ficam só com você",
      message:
        "Só itens comuns de higiene, limpeza e mercado começam compartilhados.",
    },
    unknownKind: {
      title: "Alguns itens ficam só com você",
      message:
        "Esta nota pode não ser de mercado, então só itens comuns de mercado, higiene e limpeza começam compartilhados.",
    },
    notGrocer: {
      title: "Esta nota não é de mercado",
      message: "Ela fica só com você e entra nos seus gastos.",
    },
  },
  status: {
    waitingForConnection: "Aguardando conexão",
    retrying: "Na fila, nova tentativa em breve",
    uploading: "Na fila, enviando",
    queued: "Na fila",
    rejected: "Não enviada",
    processing: "Lendo a nota…",
    ready: "Pronta para revisar",
    failed: "Tentar de novo",
    seeReason: "Ver motivo",
    notCounted: "Não conta para a meta",
  },
  processingMessage:
    "Leva poucos segundos. Pode sair, a gente avisa quando ficar pronta.",
  failures: {
    unreadable: {
      title: "Não deu para ler",
      summary: "foto tremida ou escura",
      message:
        "Estique a nota num lugar bem iluminado, enquadre tudo e segure firme o celular.",
    },
    notReceipt: {
      title: "Não parece uma nota",
      summary: "nenhum item",
      message:
        "Não achamos compras nesta foto. Use a nota que lista os produtos, não o comprovante do cartão.",
    },
    summaryOnly: {
      title: "Nota sem os itens",
      summary: "só o resumo",
      message:
        "Esta nota só mostra o total. Na próxima compra, peça no caixa a nota completa, com os itens.",
    },
    itemsMissing: {
      title: "Os itens não estão na foto",
      summary: "só o QR code",
      message:
        "A foto mostra só o fim da nota. Adicione uma foto da parte que lista os produtos.",
    },
    tooManyLines: {
      title: "Itens demais",
      summary: "acima do limite",
      message:
        "Esta nota passa do limite de {{maxLineCount}} itens que conseguimos ler.",
    },
    duplicate: {
      title: "Nota já enviada",
      summary: "repetida",
      message:
        "Esta nota já foi enviada, por isso não conta para a sua meta do mês.",
    },
    processingError: {
      title: "A leitura falhou",
      summary: "problema nosso",
      message: "O problema foi nosso, e a sua foto continua guardada.",
    },
  },
  seeOriginal: "Ver a que você enviou antes",
  readAgain: "Ler de novo",
  scanAnotherReceipt: "Escanear outra nota",
  takeAnotherPhoto: "Tirar outra foto",
  notFound: {
    title: "Esta nota não existe mais",
    message: "Ela foi descartada ou é de outra conta.",
  },
  discard: {
    action: "Descartar",
    title: "Descartar esta nota?",
    message: "A foto e tudo o que foi lido nela serão apagados.",
    done: "Nota descartada",
  },
  delete: {
    action: "Apagar nota",
    title: "Apagar esta nota?",
    message:
      "A foto e os preços compartilhados serão apagados. Ela sai dos seus gastos e da meta deste mês.",
    done: "Nota apagada",
  },
  photo: {
    strip: "Este item na foto",
    view: "Ver foto",
    label: "Foto da nota",
    zoomIn: "Aproximar",
    zoomOut: "Afastar",
  },
  review: {
    title: "Revisar nota",
    sharePrices: "Compartilhar preços",
    shareOn: "Sem seu nome e sem a foto",
    shareOff: "Esta nota fica só com você",
    shareEachLine: "Escolha abaixo, item por item",
    share: "Compartilhar",
    shareLine: "Compartilhar {{productName}}",
    questions_one: "Confirme {{count}} item",
    questions_other: "Confirme {{count}} itens",
    isThisProduct: "É este produto?",
    isOneOfTheseProducts: "É um destes?",
    otherProduct: "Outro",
    correct: "Corrigir",
    lines: "Itens lidos · toque para editar",
    discount: "{{amount}} de desconto",
    addLine: "Adicionar item",
    publish_one: "Publicar {{count}} preço",
    publish_other: "Publicar {{count}} preços",
    publishPrivately: "Guardar só para mim",
    matchesTotal_one: "{{count}} item bate com o total",
    matchesTotal_other: "{{count}} itens batem com o total",
    belowTotal: "Faltam {{amount}} para o total",
    aboveTotal: "{{amount}} acima do total",
    totalUnread: "Total não lido; soma dos itens",
    staleTitle: "Esta compra tem mais de 7 dias",
    staleMessage:
      "Os preços aparecem como antigos e não contam para achar o mais barato.",
    fragmentTitle: "Esta nota não conta para a meta do mês",
    fragmentMessage: "Para contar, a foto precisa mostrar o final da nota.",
    alreadyCountedMessage: "Ela já contou em um mês anterior.",
    replacesPartTitle: "Você já publicou uma parte desta nota",
    replacesPartMessage: "Esta entra no lugar dela, e nada conta duas vezes.",
    missingSectionTitle: "Faltou um pedaço da nota",
    missingSectionMessage:
      "Fotografe os itens que faltam ou publique só estes.",
  },
  doubts: {
    reading: {
      question: "O preço está certo?",
      hint: "Leitura incerta. Confira para compartilhar.",
      confirm: "Está certo",
    },
    case: {
      question: "É o preço de uma unidade?",
      hint: "Se foi caixa fechada, corrija a quantidade e o preço de cada uma.",
      confirm: "Sim, de uma",
    },
  },
  blockers: {
    dateMissing: "Não deu para ler a data da compra.",
    purchaseDateInFuture: "A data da compra está no futuro.",
    purchaseDateOutsideKeyMonth: "Esta nota foi emitida em outro mês.",
    linesMissing: "Adicione pelo menos um item ou descarte a nota.",
  },
  line: {
    editTitle: "Editar item",
    addTitle: "Adicionar item",
    printed: "Na nota",
    product: "Produto",
    productInvalid: "Digite o nome do produto.",
    linkedProduct: "Comparado com os preços deste produto em outros mercados.",
    newProduct: "Escolha uma sugestão ou mantenha o nome para criar o produto.",
    suggestions: "Sugestões",
    quantity: "Quantidade",
    quantityInvalid: "Digite uma quantidade como 2 ou 0,350.",
    unitPrice: { un: "Preço unitário", kg: "Preço do kg", l: "Preço do litro" },
    unitPriceInvalid: "Digite um preço como 4,99.",
    units: { un: "Unidade", kg: "Quilo", l: "Litro" },
    total: "Total do item",
    remove: "Remover",
    removed: "Item removido",
  },
  date: {
    title: "Data da compra",
    choose: "Escolher data",
    label: "Data da compra: {{date}}",
    confirm: "Usar {{date}}",
    keyMonth: "Pela chave de acesso, a nota foi emitida em {{month}}.",
  },
  store: {
    change: "Trocar",
    changeLabel: "Trocar mercado",
    choose: "Escolher",
    chooseLabel: "Escolher mercado",
    missingTitle: "Onde foi a compra?",
    missingMessage: "Não deu para ler o mercado",
    pickerTitle: "Qual mercado?",
    searchPlaceholder: "Nome do mercado ou rua",
    nearby: "Por perto",
    results: "Resultados",
    emptyTitle: "Nenhum mercado encontrado",
    emptyMessage:
      "Adicione o seu. Ele entra no mapa quando você compartilhar um preço.",
    add: "Adicionar mercado",
    newTitle: "Novo mercado",
    edit: "Editar nome ou endereço",
    name: "Nome do mercado",
    nameInvalid: "Digite o nome do mercado.",
    address: "Endereço",
    addressPlaceholder: "Rua, número e bairro",
    addressInvalid: "Use no máximo 200 caracteres.",
    city: "Cidade",
    cityInvalid: "Escolha uma cidade da lista.",
    changed: "Mercado corrigido",
    unchanged: "O mercado já estava assim",
    editTitle: "Corrigir mercado",
    nameOptional: "Opcional",
    typedHint:
      "Um nome ou endereço diferente do que está na nota aparece só para você, até outra pessoa ou a moderação confirmar.",
    namePending:
      "Salvo para você. Os outros vão ver quando outra pessoa ou a moderação confirmar.",
    otherTaxId:
      "Esta nota é de outro CNPJ, então o nome e o local do mercado não mudaram.",
  },
  pin: {
    place: "Marcar no mapa",
    adjust: "Ajustar local",
    confirmed: "Local confirmado",
    title: "Onde fica o mercado?",
    hint: "Arraste o mapa até o pino ficar na entrada do mercado.",
    locationUnavailable:
      "Não deu para achar você. Arraste o mapa até o mercado.",
    locationImprecise:
      "Não deu para achar sua localização exata. Marque o mercado no mapa.",
    atStore: "Estou no mercado agora",
    locating: "Procurando você…",
    outsideCity:
      "Esse ponto fica longe demais de {{cityName}}, a cidade do mercado.",
    locked: "O local não mudou, porque já foi confirmado.",
    useMyLocation: "Usar minha localização",
    confirm: "O mercado fica aqui",
    zoomIn: "Aproxime para marcar o local",
  },
  published: {
    thanks: "Nota publicada. Valeu!",
    sharedMessage_one: "{{count}} preço já ajuda quem compra por perto.",
    sharedMessage_other: "{{count}} preços já ajudam quem compra por perto.",
    staleMessage_one: "{{count}} preço foi compartilhado, marcado como antigo.",
    staleMessage_other:
      "{{count}} preços foram compartilhados, marcados como antigos.",
    privateMessage:
      "Nenhum preço foi compartilhado. A nota entra nos seus gastos.",
    items: "Itens",
    editLine: "Editar {{productName}}",
    sharePrice: "Compartilhar este preço",
    lineSaved: "Item salvo",
    seeOnMap: "Ver no mapa",
    createList: "Criar lista",
  },
  errors: {
    pinOutsideCity:
      "O pino está longe demais da cidade do mercado. Ajuste o local.",
    receiptStatusConflict: "Esta nota mudou depois que você abriu.",
    duplicateReceipt: "Esta nota já foi enviada.",
    purchaseDateInFuture: "A data da compra não pode estar no futuro.",
    purchaseDateOutsideKeyMonth:
      "A data precisa ser do mês em que a nota foi emitida.",
  },
};
