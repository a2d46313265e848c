import { parseQrPayload } from "../qr-payload";

const ACCESS_KEY = "35270111222333000181650010000123451123456798";
const URL = "https://nfce.example/consulta";
const KEY_ONLY = {
  accessKey: ACCESS_KEY,
  purchaseDate: null,
  purchaseTime: null,
  totalCents: null,
};

it.each([
  ["version 2", `${URL}?p=${ACCESS_KEY}|2|1|1|0A1B2C`, {}],
  ["version 3 with encoded pipes", `${URL}?p=${ACCESS_KEY}%7C3%7C1`, {}],
  [
    "contingency",
    `${URL}?p=${ACCESS_KEY}|3|1|08|12.30|2|12345678909|c2ln`,
    { purchaseDate: "2027-01-08", totalCents: 1230 },
  ],
  [
    "version 1",
    `${URL}?chNFe=${ACCESS_KEY}&cDest=12345678909&vNF=12.30`,
    { totalCents: 1230 },
  ],
  [
    "SAT",
    `${ACCESS_KEY}|20270108094012|12.30|12345678909|c2ln`,
    { purchaseDate: "2027-01-08", purchaseTime: "09:40:12", totalCents: 1230 },
  ],
])("returns the fields of a %s payload, and no CPF", (_, payload, fields) => {
  expect(parseQrPayload(payload)).toEqual({ ...KEY_ONLY, ...fields });
});

it("ignores a total that exceeds the safe integers", () => {
  const payload = `${URL}?chNFe=${ACCESS_KEY}&vNF=${"9".repeat(20)}.00`;
  expect(parseQrPayload(payload)).toEqual(KEY_ONLY);
});

it("returns null for a code without an access key", () => {
  expect(parseQrPayload("https://loja.example/promocao")).toBeNull();
});
