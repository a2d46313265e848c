import { createDevAtom } from "../../switches";

/** The address that the Google and Apple stand-ins vouch for. */
export const providerEmailAtom = createDevAtom(
  "provider-email",
  "gabriela@notinha.test",
);
