import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '../services/api/generated';
import { en } from './en';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, vi: { translation: vi } },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
