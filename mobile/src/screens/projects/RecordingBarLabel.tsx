import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RecordingDot } from '../../components/RecordingDot';
import { Row } from '../../components/Stack';
import type { ProjectListItem } from '../../database/projectRepository';
import { useFormatters } from '../../hooks/useFormatters';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import type { RecorderActivity } from '../../store/recordingSlice';
import { selectRouteTotals } from '../../track/routeSummary';

const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface RecordingBarLabelProps {
  project: ProjectListItem;
  today: string;
  activity: RecorderActivity;
}

/** The only part of the home tabs that renders on a new fix. */
export function RecordingBarLabel({
  project,
  today,
  activity,
}: RecordingBarLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const totals = selectRouteTotals(useRouteSummary(project.id).data, today);
  const distance = formatDistance(totals?.lengthM ?? 0);
  return (
    <>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
        {project.name}
      </AppText>
      <Row gap="xs">
        {activity === 'recording' ? (
          <RecordingDot />
        ) : (
          <Icon icon={activity === 'stalled' ? TriangleAlert : Pause} color="warning" size={14} />
        )}
        <AppText
          variant="captionStrong"
          color={activity === 'recording' ? 'primary' : 'warning'}
          isNumeric
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {activity === 'stalled'
            ? t('projects.recordingBar.stalled')
            : `${t(`common.status.${activity}`)} · ${t('projects.recordingBar.today', { distance })}`}
        </AppText>
      </Row>
    </>
  );
}
