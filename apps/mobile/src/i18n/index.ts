import type { Language } from "@hailstep/domain";
import { memoize, once } from "es-toolkit";
import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";
import { useSettings } from "../stores/Settings";
import { en } from "./locales/en";
import { es } from "./locales/es";

/** A text, or its `one` and `other` forms, which `count` chooses between. */
type Leaf = string | { other: string };
type Paths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends Leaf
    ? Key
    : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = Paths<typeof en>;
type Values = Record<string, string | number>;

const i18n = new I18n({ en, es });
const phoneLanguage = once((): Language =>
  getLocales()[0]?.languageCode === "es" ? "es" : "en",
);

export function currentLanguage(): Language {
  const { language } = useSettings.getState();
  return language === "system" ? phoneLanguage() : language;
}

/** A look-up is slow without a JIT, and a map or a list repeats it for each row. */
const plainTexts = memoize((locale: Language) =>
  memoize((key: TextKey): string => i18n.t(key, { locale })),
);

export function t(key: TextKey, values?: Values): string {
  const locale = currentLanguage();
  return values ? i18n.t(key, { ...values, locale }) : plainTexts(locale)(key);
}

export function hasCode(code: string): boolean {
  return Object.hasOwn(en.codes, code);
}

/** Words a refusal's reason, a change's notice or a field's error. */
export function tCode(code: string, values?: Values): string {
  return t(`codes.${hasCode(code) ? code : "invalid"}` as TextKey, values);
}
