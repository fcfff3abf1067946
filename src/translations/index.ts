import "./pluralRules";
import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const words = createInstance();

void words.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup, so escaping would only garble "R&D".
  interpolation: { escapeValue: false },
});

export const t = words.getFixedT("en");
