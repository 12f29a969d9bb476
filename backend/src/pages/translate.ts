import { MAX_FILE_BYTES, MAX_PROJECT_NAME_LENGTH, MAX_TITLE_LENGTH, type Locale } from '@ovoo/core';
import { createInstance } from 'i18next';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../security/credential.schemas';
import { accountTranslations } from './translations/accounts';
import { auditTranslations } from './translations/audit';
import { consoleTranslations } from './translations/console';
import { deletionTranslations } from './translations/deletion-requests';
import { errorTranslations } from './translations/errors';
import { hostedTranslations } from './translations/hosted';
import { projectTranslations } from './translations/projects';

export function getTranslations(locale: Locale): object {
  return {
    ...hostedTranslations[locale],
    ...errorTranslations[locale],
    ...consoleTranslations[locale],
    ...accountTranslations[locale],
    ...projectTranslations[locale],
    ...deletionTranslations[locale],
    ...auditTranslations[locale],
  };
}

const i18next = createInstance();
void i18next.init({
  initAsync: false,
  fallbackLng: false,
  resources: {
    ko: { translation: getTranslations('ko') },
    mn: { translation: getTranslations('mn') },
  },
  interpolation: {
    // Handlebars escapes the whole translated string.
    escapeValue: false,
    defaultVariables: {
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      maxDisplayNameLength: MAX_DISPLAY_NAME_LENGTH,
      maxProjectNameLength: MAX_PROJECT_NAME_LENGTH,
      maxTitleLength: MAX_TITLE_LENGTH,
      maxFileMegabytes: MAX_FILE_BYTES / 1024 ** 2,
    },
  },
});

export function translateKey(locale: Locale, key: string, values: object = {}): string {
  return i18next.t(key, { lng: locale, defaultValue: key, ...values });
}
