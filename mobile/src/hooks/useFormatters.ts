import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocale } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useDeviceServices } from './useServices';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { clock } = useDeviceServices();
  const locale = getLocale(i18n);
  return useMemo(() => createFormatters(locale, clock), [locale, clock]);
}
