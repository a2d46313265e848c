function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Normalised words of the aisles and headings that people divide a list by. Most kinds among them are plural. */
export const SECTION_WORDS = createWordSet(`
  acompanhamentos acougue alcoolicas alimentacao alimenticios alimentos animais aves banheiro basica basicas basicos
  bazar bebe bebidas beleza cafe carboidratos carnes casa cereais cesta churrasco comida comidas condimentos congelados conservas
  cozinha cuidados derivados descartaveis despensa dispensa diversos doces domestica embutidos enlatados especiarias
  essenciais extras farinaceos farmacia feira folhas frescos frios fruta frutas geladeira geral gorduras graos guloseimas higiene
  horti hortalicas hortifruti hortifrutti hortifrutigranjeiros fruti industrializados ingredientes lanches laticinios
  lavanderia kit legumes leguminosas limpesa limpeza manha mantimentos massas materiais material matinais mercearia mistura molhos nao
  oleaginosas oleos outros ovos padaria paes peixaria peixes pereciveis perfumaria pessoais pessoal pet pets petiscos
  produtos proteinas sacolao secos snacks sobremesas temperos utensilios utilidades vegetais verduras`);

/** Section words that are an item when they stand alone. */
export const ITEM_SECTION_WORDS = createWordSet("cafe ovos paes");

/** Normalised words of titles, table headers and the talk around a list in a chat. */
export const TALK_WORDS = createWordSet(`
  a agora ai amanha amor anota anotado aqui as atacadao bem beijo beijos bj bjs blz boa bom categoria certo coisas com custo estimado orcamento
  compra comprar compras compre da das de dia do dos e ei entao esquece esqueca essa esse esta etc falta faltam faltando fazer
  favor filha filho gente hoje isso item itens la lembrar lista listinha mae mais me mensal mercado mes meu midia minha
  na nao no noite nome o obg obrigada obrigado oculta oi ok ola os pai para passa pf pfv pode por pra preciso precisa
  precisamos preco pro produto qtd qtde quantidade que quero queria realizar se segue semana semanal so subtotal
  supermercado ta tarde tem total traz trazer tudo unidade unit unitario valeu valor vc voce
  segunda terca quarta quinta sexta sabado domingo`);
