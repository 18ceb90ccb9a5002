// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { getLocales, type Locale } from "expo-localization";
import { use as registerPlugin } from "i18next";
import { getI18n, initReactI18next } from "react-i18next";

import { type Language, LANGUAGES } from "@/constants/settingsOptions";

import en from "./en";
import ko from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's languages that the app has, or else English. */
export function selectLanguage(locales: Locale[]): Language {
  const matches = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return matches[0] ?? "en";
}

export function initializeI18n(): void {
  void registerPlugin(initReactI18next).init({
    resources: { en: { translation: en }, ko: { translation: ko } },
    lng: selectLanguage(getLocales()),
    // React renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
}

/** `changeLanguage` renders every text again, even when it is given the current language. */
export function applyLanguage(language: Language): void {
  const i18n = getI18n();
  if (i18n.language !== language) {
    void i18n.changeLanguage(language);
  }
}
