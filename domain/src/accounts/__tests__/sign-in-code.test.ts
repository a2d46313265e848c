import {
  extractCode,
  formatPhoneNumber,
  phoneNumberSchema,
} from "../sign-in-code";

test.each([
  "41998765432",
  "(41) 99876-5432",
  "41 9 9876 5432",
  "041 99876-5432",
  "0 15 41 99876-5432",
  "+55 (41) 99876-5432",
  "5541998765432",
])("reads the phone number %s", (text) => {
  expect(phoneNumberSchema.parse(text)).toBe("+5541998765432");
});

test("takes a leading 55 as the area code when it is one", () => {
  expect(phoneNumberSchema.parse("55 99876-5432")).toBe("+5555998765432");
});

test.each([
  ["no area code", "99876-5432"],
  ["a landline", "(41) 3322-1100"],
  ["an unknown area code", "(20) 99876-5432"],
  ["another country", "+351 912 345 678"],
  ["no digits", ""],
])("refuses a phone number with %s", (_description, text) => {
  expect(phoneNumberSchema.safeParse(text).success).toBe(false);
});

test("shows a phone number in the national form", () => {
  expect(formatPhoneNumber("+5541998765432")).toBe("(41) 99876-5432");
});

test.each([
  ["48", "48"],
  ["482 913", "482913"],
  ["4829135", "482913"],
  ["Vale por 10 minutos: 482913.", "482913"],
])("extracts from %s the code %s", (text, code) => {
  expect(extractCode(text)).toBe(code);
});
