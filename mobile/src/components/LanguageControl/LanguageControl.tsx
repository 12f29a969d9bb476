import { LOCALES, type Locale } from '@ovoo/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppServices } from '../../hooks/useServices';
import { getLocale } from '../../i18n/createI18n';
import { SegmentedControl } from '../SegmentedControl';

export function LanguageControl(): ReactElement {
  const { t, i18n } = useTranslation();
  const services = useAppServices();
  const showError = useErrorToast();
  return (
    <SegmentedControl<Locale>
      label={t('common.language.label')}
      options={LOCALES.map(locale => ({ value: locale, label: t(`common.language.${locale}`) }))}
      selectedValue={getLocale(i18n)}
      onSelect={locale => void services.setLocale(locale).catch(showError)}
    />
  );
}
