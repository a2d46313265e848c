import fc from "fast-check";

import {
  buildFreeTextItem,
  buildKindSubject,
  buildList,
  buildProductSubject,
} from "@/test/support/list-factories";

import { createFreeTextSubject } from "../free-text";
import { getItemId, itemContentSchema, mergeAllItems } from "../list-item";
import { formatListText } from "../list-text";
import {
  applySuggestion,
  keepAsText,
  replaceSubject,
} from "../replace-subject";
import {
  createTypedItems,
  getSearchText,
  parseFreeTextItem,
} from "../typed-items";
import { NO_HABITS, type PurchaseHabits } from "../usual-purchase";

function createItem(text: string, habits: Partial<PurchaseHabits> = {}) {
  const [item] = createTypedItems(text, { ...NO_HABITS, ...habits });
  if (!item) throw new Error(`"${text}" gave no item`);
  return item;
}

function buildPackedKind(kind: string, grams: number) {
  return buildKindSubject(kind, { size: { amount: grams, unit: "g" } });
}

test.each([
  ["2 leites", "anyBrand:leite integral:1000ml", 2],
  ["leite desnatado", "anyBrand:leite desnatado:1000ml", 1],
  ["arroz", "anyBrand:arroz branco:5000g", 1],
  ["2 arroz integral 1kg", "anyBrand:arroz integral:1000g", 2],
  ["coca 2l", "anyBrand:refrigerante cola:2000ml", 1],
  ["1 fardo de cerveja", "anyBrand:cerveja:350ml", 12],
  ["sabão", "anyBrand:sabao em po:800g", 1],
  ["2 shampoos", "anyBrand:shampoo:un", 2],
  ["10 pão francês", "anyBrand:pao frances:un", 10],
  ["pão", "anyBrand:pao frances:un", 6],
  ["2 pão de forma", "anyBrand:pao de forma:un", 2],
  ["tomate", "anyBrand:tomate:kg", 1],
  ["mussarela 300g", "anyBrand:queijo mussarela:kg", 0.3],
  ["mussarela 200", "anyBrand:queijo mussarela:kg", 0.2],
  ["2 café 250", "anyBrand:cafe:250g", 2],
  ["coca 600", "anyBrand:refrigerante cola:600ml", 1],
  ["2 bandejas de morango", "anyBrand:morango:kg", 0.5],
  ["meia dúzia de ovos", "anyBrand:ovo:un", 6],
  ["1 bandeja com 30 ovos", "anyBrand:ovo:un", 30],
  ["2 papel higiênico", "anyBrand:papel higienico:12un", 2],
  ["papel higiênico 16 rolos", "anyBrand:papel higienico:16un", 1],
  ["2 papel higiênico 4 rolos", "anyBrand:papel higienico:4un", 2],
  ["8 pães de hambúrguer", "anyBrand:pao de hamburguer:8un", 1],
  ["2 pão de hambúrguer", "anyBrand:pao de hamburguer:200g", 2],
  ["queijo prato", "anyBrand:queijo prato:kg", 0.3],
  ["espaguete", "anyBrand:macarrao espaguete:500g", 1],
  ["20 morangos", "anyBrand:morango:kg", 0.4],
  ["6 latas de coca", "anyBrand:refrigerante cola:350ml", 6],
  ["2 galões de água", "anyBrand:agua mineral:20000ml", 2],
  ["1 caixa de cerveja", "anyBrand:cerveja:350ml", 12],
  ["1 caixa de leite c/ 12", "anyBrand:leite integral:1000ml", 12],
  ["cartela de ovos", "anyBrand:ovo:un", 30],
  ["6 toddynhos", "anyBrand:achocolatado:200ml", 6],
  ["arroz integral", "anyBrand:arroz integral:1000g", 1],
  ["leite sem lactose", "anyBrand:leite zero lactose:1000ml", 1],
  ["2 xícaras de açúcar", "anyBrand:acucar:1000g", 1],
  ["2 camisetas", "text:camisetas", 2],
  ["dipirona 500mg", "text:dipirona 500mg", 1],
  ["frutas", "text:frutas", 1],
])("%s adds %s, times %d", (text, itemId, qty) => {
  const item = createItem(text);

  expect([getItemId(item.subject), item.qty]).toEqual([itemId, qty]);
});

test.each([
  ["café pilão", "Pilão"],
  ["banana bem madura", "bem madura"],
  ["tomate (para molho)", "para molho"],
  ["saco de lixo 50l", "50 L"],
  ["dipirona (obs: genérico)", "genérico"],
  ["pilha aaa", "AAA"],
  ["queijo da serra", "da serra"],
  ["assucar para festa", "para festa"],
  ["sabonete da Lia", "da Lia"],
  ["suco grande 2l", "grande"],
  ["leite obs: 2 da Ana", "2 da Ana"],
])("%s keeps “%s” as its note", (text, note) => {
  expect(createItem(text).note).toBe(note);
});

test.each([
  ["5 reais de pão", "pão", "5 reais"],
  ["cinco reais de pão", "pão", "cinco reais"],
  ["R$ 10 de carne moída", "carne moída", "R$ 10"],
  ["10 conto de queijo", "queijo", "10 conto"],
  ["1 real de bala", "bala", "1 real"],
  ["café até 20 reais", "café", "até 20 reais"],
  ["tomate R$ 7,99/kg", "tomate", "R$ 7,99/kg"],
  ["2 leites, R$ 4,99 cada", "2 leites", "R$ 4,99 cada"],
  ["pão (obs.: 5 reais)", "pão", "5 reais"],
])("%s is %s with the note “%s”", (text, plainText, note) => {
  const { subject, qty } = createItem(plainText);

  expect(createTypedItems(text, NO_HABITS)).toMatchObject([
    { subject, qty, note },
  ]);
});

test("each item of a row keeps its own amount of money", () => {
  const items = createTypedItems("5 reais de pão e R$ 10 de queijo", NO_HABITS);

  expect(items.map(({ note }) => note)).toEqual(["5 reais", "R$ 10"]);
});

test.each([
  ["arroz R$ 20 feijão R$ 8", 2],
  ["arroz feijão leite 20 reais", 3],
  ["feijão preto e carioca R$ 8", 2],
  ["arroz\n2 pilas\nfeijão", 3],
])("%j holds %d items", (text, itemCount) => {
  expect(createTypedItems(text, NO_HABITS)).toHaveLength(itemCount);
});

test("free text keeps its amount of money", () => {
  expect(createItem("30 reais de figurinha")).toMatchObject({
    subject: { freeText: "30 reais de figurinha" },
    qty: 1,
  });
});

test("what is bought nearby comes before the vocabulary's default", () => {
  const blackBeans = buildPackedKind("Feijão Preto", 500);

  const item = createItem("feijão", { nearby: [blackBeans] });

  expect(item.subject).toMatchObject({
    kind: "Feijão Preto",
    size: blackBeans.size,
  });
});

test("the user's own purchase comes before what is bought nearby", () => {
  const item = createItem("arroz", {
    own: [{ ...buildPackedKind("Arroz Parboilizado", 1_000), qty: 2 }],
    nearby: [buildPackedKind("Arroz Branco", 5_000)],
  });

  expect(item.subject).toMatchObject({
    kind: "Arroz Parboilizado",
    size: { amount: 1_000 },
  });
});

test("a diet variant that the user buys is the default", () => {
  const own = [{ ...buildKindSubject("Leite Integral Zero Lactose"), qty: 6 }];

  expect(createItem("leite", { own }).subject).toMatchObject({
    kind: "Leite Integral Zero Lactose",
  });
});

test("a written variant is never replaced by a habit", () => {
  const own = [{ ...buildPackedKind("Feijão Preto", 1_000), qty: 1 }];

  expect(createItem("feijão carioca", { own }).subject).toMatchObject({
    kind: "Feijão Carioca",
  });
});

test("ten rolls are half a kilogram of a bread that is weighed", () => {
  const bread = {
    type: "product",
    productId: "bread",
    name: "Pão Francês",
    category: "bakery",
    unit: "kg",
  } as const;

  expect(replaceSubject(createItem("10 pão francês"), bread).qty).toBe(0.5);
});

test.each([
  ["café serra al", undefined],
  ["20 reais de café", "20 reais"],
  ["café serra alta (obs.: para a vó)", "para a vó"],
])("a suggestion for %s leaves the note %p", (text, note) => {
  const coffee = {
    ...buildProductSubject("coffee"),
    name: "Café Serra Alta 500 g",
  };

  expect(applySuggestion(createItem(text), coffee).note).toBe(note);
});

describe("free text", () => {
  function parseText(text: string, qty = 1) {
    return parseFreeTextItem({ ...buildFreeTextItem(text), qty }, NO_HABITS);
  }

  test("is searched for without its amount", () => {
    expect(getSearchText(createFreeTextSubject("2 kg de batata"))).toBe(
      "batata",
    );
  });

  test.each([
    ["2 kg de batata", 1, "anyBrand:batata:kg", 2],
    ["meio quilo de batata", 1, "anyBrand:batata:kg", 0.5],
    ["batata", 3, "anyBrand:batata:un", 3],
  ])("“%s” times %d is read as %s times %d", (text, qty, itemId, expected) => {
    const items = parseText(text, qty);

    expect(items.map((item) => [getItemId(item.subject), item.qty])).toEqual([
      [itemId, expected],
    ]);
  });

  test("keeps its note and its check when it is read", () => {
    const item = {
      ...buildFreeTextItem("picanha"),
      note: "magra",
      checked: true,
    };

    expect(parseFreeTextItem(item, NO_HABITS)).toMatchObject([
      { subject: { kind: "Picanha" }, note: "magra", checked: true },
    ]);
  });

  test("is not read when a part of it is not understood", () => {
    expect(parseText("arroz, presente da Ana")).toEqual([]);
  });
});

test("keeping an item as text restores what was typed", () => {
  expect(keepAsText(createItem("2 leites"))).toMatchObject({
    subject: { freeText: "2 leites" },
    qty: 1,
  });
});

test("a row past the length limit loses no word", () => {
  const text = "lembrete 🍞".repeat(30);

  const items = createTypedItems(text, NO_HABITS);

  expect(
    items
      .map(({ subject }) => "freeText" in subject && subject.freeText)
      .join(" "),
  ).toBe(text);
});

test("a list that is copied as text and pasted has the same items", () => {
  const text =
    "2 leites\n[x] 10 pães\n1,5 kg de tomate (bem maduro)\nsuco de uva\n2 papel higiênico\novos\n3 camisetas\nálcool 70\n10 fatias de presunto\n8 rolos de papel higiênico\ncortina (obs: 2 m)";
  const list = buildList(createTypedItems(text, NO_HABITS));

  const pastedItems = createTypedItems(formatListText(list), NO_HABITS);

  expect(pastedItems).toHaveLength(list.items.length);
  for (const {
    id,
    editedAt,
    checkedAt,
    checkedBy,
    typedText,
    ...content
  } of list.items)
    expect(pastedItems).toContainEqual(expect.objectContaining(content));
});

test("any text gives only items that the server accepts", () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(
      ..."arroz ovos leite pão de e , ( ) - \n kg g ml x dúzia meio fardo com 0 1/0 0,0001 999999 2 c/ :".split(
        " ",
      ),
    ),
    fc.string({ unit: "grapheme", maxLength: 6 }),
  );

  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 10 }), (words) => {
      for (const item of mergeAllItems(
        [],
        createTypedItems(words.join(" "), NO_HABITS),
      ))
        itemContentSchema.parse(item);
    }),
    { seed: 15, numRuns: 500 },
  );
});
