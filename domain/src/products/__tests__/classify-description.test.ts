import { classifyDescription } from "../classify-description";

test.each([
  "SERTRALINA 50MG",
  "SERTRALINA CX",
  "TESTE GRAVIDEZ",
  "FORMULA MANIP JOANA",
  "LACTO PURGA 6 COMP",
  "LEITE MAGN PHILLIPS ORIG 120ML",
  "DORFLEX C/10",
  "PRESERV JONTEX C/3",
  "FRALDA GERIATRICA G",
  "CHA VERDE 500MG 60 CAPS",
  "Tadalafila",
])("%s is a health item", (text) => {
  expect(classifyDescription(text)).toMatchObject({
    isHealthItem: true,
    isGroceryKind: false,
  });
});

test.each([
  "CAFE CAPS 3 CORACOES 10 CAPS",
  "ABSOR INTIMUS SUAVE C/8",
  "QUEIJO MINAS MG KG",
  "LEITE PO NINHO VIT AD 400G",
  "DETERG YPE 500ML",
  "MACA LILI SACOLA 1KG",
])("%s is a grocery kind", (text) => {
  expect(classifyDescription(text)).toMatchObject({
    isHealthItem: false,
    isFee: false,
    isGroceryKind: true,
  });
});

test.each([
  "Taxa de Servico 10%",
  "TX ENTREGA",
  "SACOLA PLASTICA 40X50",
  "COUVERT ARTISTICO",
  "CASCO DE GARRAFA 600",
])("%s is a fee", (text) => {
  expect(classifyDescription(text)).toMatchObject({
    isFee: true,
    isGroceryKind: false,
  });
});

test.each(["ACJCHR UNIFO HEFIHAOO 18G", "ALW PLT NO UL AB C8", "X", "4412 09"])(
  "%s is illegible",
  (text) => {
    expect(classifyDescription(text).isIllegible).toBe(true);
  },
);

test.each(["ARR CMLL LF T1 5KG", "GRAMPO C 1000", "BOXER MICROFIBRA LUP"])(
  "%s is legible",
  (text) => {
    expect(classifyDescription(text).isIllegible).toBe(false);
  },
);

test.each([
  ["LEITE INT 12X1L", 12],
  ["CERV SKOL 350ML C/12", 12],
  ["LEITE INT 1L FD 12", 12],
  ["OVO BCO C/30", 30],
  ["LEITE INT 1L", null],
])("%s has a pieceCount of %s", (text, pieceCount) => {
  expect(classifyDescription(text).pieceCount).toBe(pieceCount);
});
