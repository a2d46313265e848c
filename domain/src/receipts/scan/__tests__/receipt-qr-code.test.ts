import {
  createAccessKey,
  createCnpj,
} from "@/dev/receipt-generator/identifiers";

import { isReceiptQrCode } from "../receipt-qr-code";

const accessKey = createAccessKey(createCnpj(1), "2027-03-20", 1);

test.each([
  ["an NFC-e URL", `https://sefaz.example/qrcode?p=${accessKey}|3|1`],
  ["a SAT payload", `CFe${accessKey}|20270320094012|187.42||c2lnbmF0dXJl`],
  [
    "a key with an alphanumeric CNPJ",
    `?p=${createAccessKey("12ABC34501DE35", "2027-03-20", 1)}|3|1`,
  ],
])("%s is a receipt's code", (_description, payload) => {
  expect(isReceiptQrCode(payload)).toBe(true);
});

test.each([
  ["an advertisement", "https://loja.example/ofertas"],
  ["44 digits that are no access key", "1".repeat(44)],
])("%s is not a receipt's code", (_description, payload) => {
  expect(isReceiptQrCode(payload)).toBe(false);
});
