import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { ja } from './locales/ja';

const resources = { en: { translation: en }, ja: { translation: ja } };

/** The first of the user's languages that the app speaks. */
export const languageFor = (locales) =>
  locales.map((locale) => locale.languageCode).find((code) => code in resources) ?? 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: languageFor(getLocales()),
  fallbackLng: 'en',
  // Text is never HTML here, and what a user wrote is never read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const t = (key, values) => i18n.t(key, values);
