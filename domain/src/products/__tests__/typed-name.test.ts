import { agreesWithPrint } from "../typed-name";

test.each([
  ["Leite Integral Piracanjuba 1 L", "LTE INT PIRAC 1L"],
  ["Sal Maré Branca 1 kg", "SAL MARE BRANCA 1KG"],
])("%s agrees with %s", (name, rawText) => {
  expect(agreesWithPrint(name, rawText)).toBe(true);
});

test.each([
  ["completes an unknown word", "Doce Bobalhão 500 g", "DOCE BOB 500G"],
  ["adds a size", "Arroz Camil 5 kg", "ARROZ CAMIL"],
  ["adds packs", "Leite Italac 12 x 1 L", "LEITE ITALAC 1L"],
  ["adds a number", "Arroz Camil 999990000", "ARROZ CAMIL"],
  ["adds a symbol", "Arroz Camil 💩", "ARROZ CAMIL"],
])("a name that %s does not agree", (_case, name, rawText) => {
  expect(agreesWithPrint(name, rawText)).toBe(false);
});
