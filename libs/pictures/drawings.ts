import {
  drawBag,
  drawBottle,
  drawBox,
  drawEllipse,
  drawHalvedFruit,
  drawJug,
  drawLine,
  drawPath,
  drawRectangle,
  drawTub,
} from "./drawing-shapes";

const WHITE = "#F4F4F4";
const CREAM = "#F3E3C3";
const YELLOW = "#FFD43B";
const ORANGE = "#FF822D";
const RED = "#F8312F";
const PINK = "#FF8FA8";
const PURPLE = "#8D65C5";
const BLUE = "#0084CE";
const SKY = "#AEDDFF";
const GREEN = "#44911B";
const LIME = "#86D72F";
const TAN = "#F3AD61";
const BROWN = "#7D4533";
const GRAY = "#D3D3D3";

/** The Brazilian staples that Fluent Emoji lacks: their kinds, separated by commas, and their SVG elements. */
export const DRAWINGS_BY_KINDS: Record<string, string | string[]> = {
  "Açúcar, Açúcar de Confeiteiro": drawBag({
    body: SKY,
    label: WHITE,
    accent: BLUE,
  }),
  "Farinha, Farinha de Trigo, Amido de Milho": drawBag({
    body: CREAM,
    label: WHITE,
    accent: "#D3883E",
  }),
  "Farinha de Mandioca, Farofa, Polvilho, Tapioca": drawBag({
    body: TAN,
    label: WHITE,
    accent: BROWN,
  }),
  "Fubá, Flocão, Cuscuz, Farinha de Milho": drawBag({
    body: YELLOW,
    label: WHITE,
    accent: ORANGE,
  }),
  "Salgadinho, Batata Chips": drawBag({
    body: RED,
    label: YELLOW,
    accent: ORANGE,
  }),
  Óleo: drawBottle({ body: YELLOW, label: WHITE, accent: ORANGE }),
  Azeite: drawBottle({ body: "#5C7A29", label: CREAM, accent: BROWN }),
  Vinagre: drawBottle({ body: CREAM, label: LIME, accent: GREEN }),
  Ketchup: drawBottle({ body: RED, label: WHITE, accent: GREEN }),
  Mostarda: drawBottle({ body: "#F9C23C", label: RED, accent: BROWN }),
  Refrigerante: drawBottle({ body: BROWN, label: RED, accent: GRAY }),
  "Água Mineral, Água Tônica, Água Saborizada": drawBottle({
    body: SKY,
    label: WHITE,
    accent: BLUE,
  }),
  Detergente: drawBottle({ body: LIME, label: WHITE, accent: BLUE }),
  "Água Sanitária, Alvejante, Cloro": drawJug({
    body: GREEN,
    label: WHITE,
    accent: RED,
  }),
  "Amaciante, Sabão Líquido, Lava-Roupas": drawJug({
    body: SKY,
    label: WHITE,
    accent: PINK,
  }),
  "Desinfetante, Limpador, Limpa-Pisos": drawJug({
    body: PURPLE,
    label: WHITE,
    accent: LIME,
  }),
  "Sabão em Pó, Sabão": drawBox({ body: BLUE, label: WHITE, accent: RED }),
  "Leite Condensado, Creme de Leite": drawBox({
    body: CREAM,
    label: WHITE,
    accent: BLUE,
  }),
  "Iogurte, Bebida Láctea, Petit Suisse": drawTub({
    body: PINK,
    label: WHITE,
    accent: RED,
  }),
  "Requeijão, Cream Cheese, Nata": drawTub({
    body: CREAM,
    label: WHITE,
    accent: BLUE,
  }),
  Maionese: drawTub({ body: CREAM, label: YELLOW, accent: BLUE }),
  "Doce de Leite": drawTub({ body: "#D3883E", label: CREAM, accent: BROWN }),
  Mamão: drawHalvedFruit("#C3C82F", ORANGE, "#433B3B"),
  Maracujá: drawHalvedFruit("#F9C23C", "#FFE08A", BROWN),
  Goiaba: drawHalvedFruit(LIME, PINK, CREAM),
  "Pão Francês": [
    drawPath(
      "#D3883E",
      "M2 19C2 11 8 7 16 7s14 4 14 12c0 5-6 7-14 7S2 24 2 19",
    ),
    drawPath(
      TAN,
      "M2.3 17C3 11 9 7 16 7s13 4 13.7 10c-2 4-7 5.5-13.7 5.5S4 21 2.3 17",
    ),
    drawPath("#FFE3B3", "M7 15c4-5 14-5 18 0c-5 2.5-13 2.5-18 0"),
  ],
  "Pão de Queijo, Mistura para Pão de Queijo": [
    drawEllipse("#F0B24A", 16, 11, 7),
    drawEllipse("#F9C23C", 9, 21, 7),
    drawEllipse("#FFD983", 23, 21, 7),
    drawLine(
      "#D3883E",
      1.4,
      "M14 8h.1M18 10h.1M7 19h.1M10 23h.1M22 18h.1M25 22h.1",
    ),
  ],
  Mandioca: [
    drawPath(BROWN, "M3 29c2-8 9-18 17-25l8 8C21 20 11 27 3 29"),
    drawPath(CREAM, "M20.5 4.5c3-3 10 4 7 7s-10-4-7-7"),
    drawLine("#A56953", 1.2, "M14 13l4 4M10 19l3 3"),
  ],
  Abóbora: [
    drawRectangle(GREEN, 14.5, 3, 3, 7, 1),
    drawEllipse("#E8681A", 16, 18.5, 14, 10.5),
    drawEllipse(ORANGE, 16, 18.5, 9.5, 10.5),
    drawEllipse("#FFA14F", 16, 18.5, 4, 10.5),
  ],
  Beterraba: [
    drawEllipse(GREEN, 12.5, 6.5, 2.8, 4.5),
    drawEllipse(LIME, 19, 6.5, 2.8, 4.5),
    drawPath(
      "#9B1B52",
      "M16 10c6 0 10 4 10 8s-6 7-10 12c-4-5-10-8-10-12s4-8 10-8",
    ),
    drawLine("#C9477F", 1.2, "M10 17q1-3 4-3.5"),
  ],
  Repolho: [
    drawEllipse("#C3EF8C", 16, 16, 12),
    drawPath(LIME, "M3 12c9 0 15 7 14 17C8 29 3 22 3 12"),
    drawPath("#5FB327", "M29 12c-9 0-15 7-14 17c9 0 14-7 14-17"),
  ],
  Chuchu: [
    drawPath("#B5DB6B", "M16 3c5 0 6 5 8 10s4 16-8 16S6 18 8 13s3-10 8-10"),
    drawLine("#7FB53A", 1.2, "M16 9v19M12.5 11q-3 9-1 15M19.5 11q3 9 1 15"),
  ],
  "Couve-Flor": [
    drawEllipse(CREAM, 16, 10, 7),
    drawEllipse(CREAM, 9, 15, 6),
    drawEllipse(CREAM, 23, 15, 6),
    drawEllipse("#FBF1DC", 16, 17, 7),
    drawPath(GREEN, "M2 16c8 0 13 5 14 13C8 29 3 24 2 16"),
    drawPath(LIME, "M30 16c-8 0-13 5-14 13c8 0 13-5 14-13"),
  ],
  "Linguiça, Paio": [
    drawLine("#C8493C", 8, "M7 8C5 20 13 27 25 24"),
    drawLine("#EE8070", 1.4, "M7 12q0 6 4 9"),
  ],
  "Presunto, Apresuntado, Peito de Peru, Blanquet": [
    drawRectangle("#E9738C", 8, 5, 21, 18, 5),
    drawRectangle(PINK, 3, 9, 22, 18, 5),
    drawLine("#FFD0DA", 1.4, "M8 15q4-2 7 0M12 21q4-2 8 0"),
  ],
  "Mortadela, Salame, Salaminho, Pepperoni": [
    drawEllipse("#C8493C", 16, 16, 13),
    drawEllipse("#F08A8A", 16, 16, 11.3),
    drawLine(
      WHITE,
      2.4,
      "M12 11h.1M20 12h.1M16 17h.1M10 19h.1M21 20h.1M15 23h.1",
    ),
  ],
  "Creme Dental": [
    drawPath(SKY, "M7 3h18l-5 21h-8z"),
    drawPath(RED, "M8.9 11h14.2l-1.4 6H10.3z"),
    drawRectangle(BLUE, 12.5, 24, 7, 5.5, 1),
  ],
  Desodorante: [
    drawRectangle(GRAY, 11, 2, 10, 10, 4),
    drawRectangle(BLUE, 10, 9, 12, 21, 2),
    drawRectangle(WHITE, 10, 16, 12, 7),
  ],
  Fralda: [
    drawPath(SKY, "M3 8h26v6c-5 1-7 4-8 11c-3 2-7 2-10 0c-1-7-3-10-8-11z"),
    drawRectangle(BLUE, 3, 7, 26, 4, 1),
    drawEllipse(YELLOW, 16, 17, 2.5),
  ],
};
