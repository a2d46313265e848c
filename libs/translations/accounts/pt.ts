import type { accountsEn } from "./en";

export const accountsPt: typeof accountsEn = {
  appName: "Notinha",
  signIn: {
    tagline:
      "Fotografe a nota do mercado e descubra onde a sua compra sai mais barata.",
    apple: "Continuar com a Apple",
    google: "Continuar com o Google",
    email: "Continuar com e-mail",
    phone: "Usar celular",
    passkey: "Usar passkey",
    action: "Entrar",
    endedTitle: "Entre de novo",
    endedMessage:
      "Sua sessão terminou, por exemplo porque a senha foi trocada. As notas e alterações não enviadas continuam neste celular.",
    legalNotice:
      "Suas fotos nunca são públicas. Ao continuar, você aceita os <terms>Termos</terms> e a <privacy>Política de Privacidade</privacy>.",
  },
  email: {
    title: "Qual é o seu e-mail?",
    message:
      "Vamos enviar um código para você entrar. Se for a sua primeira vez, a conta é criada na hora.",
    label: "E-mail",
    placeholder: "voce@exemplo.com",
    invalid: "Digite um e-mail como voce@exemplo.com.",
    usePassword: "Entrar com senha",
  },
  phone: {
    title: "Qual é o seu celular?",
    message:
      "Vamos enviar um código por SMS. Se for a sua primeira vez, a conta é criada na hora.",
    label: "Celular com DDD",
    invalid: "Digite um celular do Brasil, com DDD.",
  },
  code: {
    title: "Digite o código",
    sentBy: {
      email:
        "Enviamos um código de 6 dígitos para {{address}}. Se não chegar, confira a caixa de spam.",
      phone: "Enviamos um código de 6 dígitos por SMS para {{address}}.",
    },
    label: "Código",
    send: "Enviar código",
    resend: "Enviar outro código",
    resendIn: "Enviar outro código em {{remainingSeconds}} s",
  },
  password: {
    title: "Sua senha",
    message: "Entre com seu e-mail e sua senha.",
    label: "Senha",
    missing: "Digite sua senha.",
    show: "Mostrar senha",
    hide: "Ocultar senha",
    createOrReset: "Criar ou redefinir senha",
  },
  newPassword: {
    title: "Escolha uma senha",
    message: "Para salvar a senha, vamos confirmar o seu e-mail com um código.",
    label: "Nova senha",
    lengthRule: "Use pelo menos {{minLength}} caracteres.",
  },
  city: {
    firstTitle: "Onde você compra?",
    firstMessage:
      "Vamos mostrar mercados e preços da região. Dá para trocar depois.",
    title: "Minha cidade",
    search: "Buscar cidade",
    capitals: "Capitais",
    noResults: "Nenhuma cidade encontrada",
    noResultsHint: "Confira o nome ou tente uma cidade vizinha.",
  },
  location: {
    use: "Usar minha localização",
    optional: "Opcional, e só enquanto você usa o app",
    deniedTitle: "Localização desativada",
    deniedWithCity: "Mostrando preços perto de {{city}}.",
    deniedWithoutCity:
      "Escolha uma cidade abaixo. O app funciona sem a localização.",
    settings: "Ativar",
  },
  radius: {
    title: "Raio de busca",
    value: "{{radiusKm}} km",
    message: "Vale para o mapa, as comparações e os alertas",
  },
  me: {
    addName: "Adicione seu nome",
    editName: "Editar nome",
    receipts: "Minhas notas",
    summary: {
      spent: "Gastos em {{month}}",
      ownInflation: "Sua inflação",
      inflation_one: "Sua inflação em 1 mês",
      inflation_other: "Sua inflação em {{count}} meses",
      notYet: "Ainda não",
      shared: "Preços compartilhados",
    },
    purchases: "Minhas compras",
    alerts: "Alertas",
    nearby: "Por perto",
    locationNote:
      "Guardamos sua localização com precisão de cerca de 100 m, para o mapa e os alertas, e apagamos quando você desliga.",
    sharing: "Compartilhamento",
    defaultShare: "Compartilhar preços",
    sharingNote:
      "É o padrão das suas notas, e dá para mudar em cada uma. Os preços nunca mostram seu nome nem a foto.",
    notifyMe: "Notificações",
    notificationToggles: {
      receiptReady: "Nota pronta",
      priceDrop: "Queda de preço",
      listInvite: "Convites para listas",
    },
    app: "App",
    account: "Conta",
    exportData: "Exportar meus dados",
    deleteAccount: "Excluir conta",
    help: "Ajuda e contato",
    about: "Sobre",
    privacy: "Política de privacidade",
    terms: "Termos de uso",
    version: "Notinha {{version}}",
  },
  name: {
    title: "Seu nome",
    label: "Nome",
    hint: "Aparece só para quem compartilha listas com você.",
    tooLong: "Use no máximo {{maxLength}} caracteres.",
  },
  language: {
    title: "Idioma",
    system: "Automático",
    pt: "Português",
    en: "English",
    note: "O automático segue o celular. E-mails e notificações usam o mesmo idioma.",
  },
  appearance: {
    title: "Aparência",
    system: "Automática",
    light: "Clara",
    dark: "Escura",
    note: "A automática segue o celular.",
  },
  passkeys: {
    title: "Passkeys",
    emptyTitle: "Entre com um toque",
    emptyMessage:
      "A passkey usa seu rosto, sua digital ou o bloqueio de tela. Sem esperar código.",
    add: "Adicionar passkey",
    added: "Passkey adicionada",
    createdOn: "Criada em {{date}}",
    lastUsed: "Último uso: {{time}}",
    neverUsed: "Ainda não usada",
    remove: "Remover",
    removeLabel: "Remover a passkey criada em {{date}}",
    removeTitle: "Remover esta passkey?",
    removeMessage:
      "Ela deixa de servir para entrar. Você também pode apagá-la do gerenciador de senhas do celular.",
    note: "As passkeys ficam no gerenciador de senhas do celular. O Notinha nunca vê seu rosto nem sua digital.",
  },
  credits: {
    title: "Créditos dos dados",
    message:
      "Os preços vêm das notas que as pessoas compartilham. O Notinha também conta com estas fontes.",
    cities: "Cidades · CC BY 4.0",
    mapTiles: "Imagens do mapa",
    mapData: "Dados do mapa e locais de mercados · ODbL",
    addresses: "Bairros e CEPs · ODbL",
    products: "Nomes de produtos, quando importados · ODbL",
    pictures: "Figuras · MIT",
    icons: "Ícones · Apache 2.0",
  },
  signOut: {
    action: "Sair",
    title: "Sair da conta?",
    message:
      "Suas notas e listas ficam guardadas na sua conta, para quando você voltar.",
    lossIntroduction: "Se sair agora, você perde:",
    losses: {
      scans_one: "1 nota ainda não enviada",
      scans_other: "{{count}} notas ainda não enviadas",
      listEdits_one: "1 alteração de lista ainda não enviada",
      listEdits_other: "{{count}} alterações de lista ainda não enviadas",
      drafts_one: "o que você editou em 1 nota em revisão",
      drafts_other: "o que você editou em {{count}} notas em revisão",
      settings_one: "1 ajuste ainda não enviado",
      settings_other: "{{count}} ajustes ainda não enviados",
    },
  },
  errors: {
    codeIncorrect: "Código incorreto. Confira e tente de novo.",
    codeExpired: "Este código expirou. Peça outro.",
    codeAttemptsExceeded: "Você errou o código muitas vezes. Peça outro.",
    codeDeliveryFailed:
      "Não conseguimos enviar códigos agora. O problema é nosso: tente em alguns minutos ou entre de outro jeito.",
    codeRecipientRefused:
      "Esse endereço não aceita mensagens. Confira o que você digitou.",
    accountDeleted: "Esta conta foi excluída.",
    credentialsInvalid: "E-mail ou senha incorretos.",
    providerFailed: "Não deu para entrar. Tente de novo ou use outra opção.",
    passkeyRejected:
      "A passkey não funcionou. Tente de novo ou use outra opção.",
    passkeyNeedsBiometrics:
      "As chaves de acesso precisam de Face ID ou Touch ID. Ative um deles nos Ajustes ou entre de outro jeito.",
    passkeyLimitReached: "Você chegou ao limite de passkeys. Remova uma antes.",
    passkeyUnavailable:
      "Para criar uma passkey, entre antes com um código enviado para o seu e-mail.",
    locationUnavailable:
      "Não achamos sua localização. Veja se ela está ligada ou escolha uma cidade.",
    locationOutsideBrazil:
      "O Notinha só funciona no Brasil. Escolha uma cidade.",
  },
};
