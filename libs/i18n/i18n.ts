// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { RESOURCES } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: "pt",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});
