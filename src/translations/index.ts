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

const translate = words.getFixedT("en");
const lookUp = translate as (key: string, values?: object) => string;
const known = new Map<string, string>();

/** Rows repeat a few phrases, and i18next is slow to find one. None that is kept holds a student's text. */
export const t = ((key: string, values?: { count?: number }) => {
  if (values && Object.keys(values).join() !== "count") return lookUp(key, values);
  const phrase = `${key} ${values?.count}`;
  if (!known.has(phrase)) known.set(phrase, lookUp(key, values));
  return known.get(phrase);
}) as typeof translate;
