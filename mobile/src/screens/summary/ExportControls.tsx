import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import type { ExportRequest } from '../../export/ExportService';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';

interface ExportControlsProps {
  request: ExportRequest;
  isDisabled: boolean;
}

export function ExportControls({ request, isDisabled }: ExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  const [startExport, isExporting] = useAsyncAction(() => {
    abortControllerRef.current = new AbortController();
    setPercent(0);
    return services.exports.shareExport(request, {
      signal: abortControllerRef.current.signal,
      onProgress: fraction => setPercent(Math.floor(fraction * 100)),
    });
  });

  // The share sheet must not open after the user has left the screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  if (!isExporting) {
    return (
      <Button
        icon={Share}
        label={t('summary.export.submit')}
        isDisabled={isDisabled}
        onPress={startExport}
      />
    );
  }
  return (
    <Row gap="lg">
      <Column isFlexible gap="sm">
        <ValueRow label={t('summary.export.running')} value={`${percent}%`} />
        <ProgressBar label={t('summary.export.running')} fraction={percent / 100} />
      </Column>
      <Button
        variant="surface"
        label={t('common.cancel')}
        onPress={() => abortControllerRef.current?.abort()}
      />
    </Row>
  );
}
