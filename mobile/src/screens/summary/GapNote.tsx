import { MIN_REPORTED_GAP_LENGTH_M } from '@ovoo/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

interface GapNoteProps extends AppTextProps {
  gapLengthM?: number;
}

export function GapNote({ gapLengthM = 0, ...textProps }: GapNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (gapLengthM < MIN_REPORTED_GAP_LENGTH_M) return null;
  return (
    <AppText variant="caption" color="textSecondary" isNumeric {...textProps}>
      {t('summary.gapDistance', { distance: formatDistance(gapLengthM) })}
    </AppText>
  );
}
