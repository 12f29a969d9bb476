import { DEFAULT_LOCALE, localeSchema, type Locale } from '@ovoo/core';
import { createInstance, type i18n as I18n } from 'i18next';
import { getTranslations, type Translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

function parseLocale(languageCode: string): Locale {
  return localeSchema.safeParse(languageCode).data ?? DEFAULT_LOCALE;
}

/** `storedLocale` is null on first launch. */
export function selectInitialLocale(
  storedLocale: string | null,
  deviceLanguageCode: string,
): Locale {
  return parseLocale(storedLocale ?? deviceLanguageCode);
}

export function getLocale(i18n: I18n): Locale {
  return parseLocale(i18n.language);
}

/** The resources are bundled, so the instance is ready when this function returns. */
export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    resources: {
      ko: { translation: getTranslations('ko') },
      mn: { translation: getTranslations('mn') },
    },
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
