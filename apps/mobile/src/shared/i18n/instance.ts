import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'en' ? 'en' : 'ar',
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
