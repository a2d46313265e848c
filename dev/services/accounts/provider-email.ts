import { createDevAtom } from "../../dev-store";

/** The verified e-mail address in the tokens of the Google and Apple stand-ins. */
export const providerEmailAtom = createDevAtom(
  "provider-email",
  "gabriela@notinha.test",
);
