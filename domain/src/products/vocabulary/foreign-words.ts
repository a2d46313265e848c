import { singularizeWord } from "../../search/word-similarity";

/** English and Spanish words on imported goods and in product lines, after the Portuguese word that they mean. */
const FOREIGN_WORDS = `
  abacaxi=pineapple/pina acucar=sugar/azucar agua=water alho=garlic/ajo ameixa=plum/ciruela amendoa=almond/almendra
  amendoim=peanut amido=starch/almidon arroz=rice atum=tuna/atun aveia=oat/avena avela=hazelnut/avellana
  azeitona=olive/aceituna bala=candy barra=bar batata=potato baunilha=vanilla/vainilla bebida=drink/beverage
  biscoito=biscuit/galleta bolo=cake branco=white/blanco/blanca cacau=cocoa/cacao cafe=coffee caju=cashew
  canela=cinnamon carne=beef/meat cebola=onion/cebolla cenoura=carrot/zanahoria cereja=cherry/cereza cerveja=beer/cerveza
  cha=tea coco=coconut condensado=condensed condicionador=conditioner/acondicionador creme=crema desnatado=skimmed/descremada
  doce=sweet/dulce ervilha=pea/arveja farinha=flour/harina feijao=bean/frijol framboesa=raspberry/frambuesa
  frango=chicken/pollo fruta=fruit galinha=gallina geleia=jam/mermelada gengibre=ginger/jengibre goiaba=guava/guayaba
  instantaneo=instant integral=whole/integrale laranja=orange/naranja leite=milk/leche limao=lemon/lime/limon linguica=sausage maca=apple/manzana
  macarrao=noodle/fideo maionese=mayonnaise/mayonesa mandioca=cassava/manioc manga=mango manteiga=butter/mantequilla
  maracuja=passion/maracuya mel=honey/miel melancia=watermelon/sandia menta=mint milho=corn/choclo molho=sauce
  morango=strawberry/frutilla/fresa mostarda=mustard/mostaza oleo=oil/aceite ovo=egg/huevo pao=bread pentear=peinar pessego=peach/durazno
  pimenta=pepper po=powder presunto=ham/jamon queijo=cheese/queso recheado=filled/relleno/rellena
  sabonete=soap/jabon sabor=flavor/flavour sal=salt sardinha=sardine/sardina soja=soy sorvete=helado suco=juice/jugo
  tempero=seasoning tomate=tomato trigo=wheat uva=grape verde=green vinagre=vinegar vinho=wine/vino zero=cero`;

const TRANSLATIONS = new Map(
  FOREIGN_WORDS.trim()
    .split(/\s+/)
    .flatMap((entry) => {
      const [translation = "", words = ""] = entry.split("=");
      return words.split("/").map((word) => [word, translation] as const);
    }),
);

/** Returns the Portuguese for a singular, normalised word, or the word itself. */
export function translateTerm(term: string): string {
  return TRANSLATIONS.get(term) ?? term;
}

export function isForeignWord(normalizedWord: string): boolean {
  return TRANSLATIONS.has(singularizeWord(normalizedWord));
}
