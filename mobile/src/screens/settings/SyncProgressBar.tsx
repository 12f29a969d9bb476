import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';

/** The stage and progress of the running sync cycle. */
export function SyncProgressBar(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { progress, transfer } = useAppSelector(state => state.sync);
  const label = t(progress ? `settings.sync.stages.${progress.stage}` : 'settings.sync.running');
  const fileFraction = transfer ? transfer.transferredBytes / transfer.totalBytes : 0;
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="caption">{label}</AppText>
        </Column>
        {totalCount > 0 && (
          <AppText variant="captionStrong" isNumeric>
            {`${formatCount(completedCount)} / ${formatCount(totalCount)}`}
          </AppText>
        )}
      </Row>
      <ProgressBar
        label={label}
        fraction={totalCount && (completedCount + fileFraction) / totalCount}
      />
    </Column>
  );
}
