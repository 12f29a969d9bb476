import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

const MIN_REPORTED_GAP_LENGTH_M = 100;

export function GapNote({ gapLengthM = 0 }: { gapLengthM?: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (gapLengthM < MIN_REPORTED_GAP_LENGTH_M) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('summary.gapDistance', { distance: formatDistance(gapLengthM) })}
    </AppText>
  );
}
