// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES } from '@rebond/functions/domain/profile';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { translationBundles } from './translationBundles';

const FALLBACK_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: {},
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

for (const bundle of translationBundles) {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, 'translation', bundle[language], true);
  }
}

/** `preference` is a language, or 'system' to follow the phone. */
export function applyLanguage(preference) {
  const phoneLanguage = findBestLanguageTag(LANGUAGES)?.languageTag ?? FALLBACK_LANGUAGE;
  i18n.changeLanguage(preference === 'system' ? phoneLanguage : preference);
}
