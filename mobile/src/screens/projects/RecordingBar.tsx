import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RecordingDot } from '../../components/RecordingDot';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { useGetProjectQuery, useGetResumableProjectIdQuery } from '../../store/projectApi';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { selectRouteTotals } from '../../track/routeSummary';

const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface ProjectBarProps {
  projectId: string;
  today: string;
  isRecording: boolean;
  isStalled: boolean;
}

/** The only part of the home tabs that renders on a new fix. */
function RecordingStatus({
  projectId,
  today,
  isRecording,
  isStalled,
}: ProjectBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const totals = selectRouteTotals(useRouteSummary(projectId).data, today);
  const statusText = [
    t(`common.status.${isRecording ? 'recording' : 'paused'}`),
    t('projects.recordingBar.today', { distance: formatDistance(totals?.lengthM ?? 0) }),
  ].join(' · ');
  const isActive = isRecording && !isStalled;
  return (
    <Row gap="xs">
      {isActive ? (
        <RecordingDot />
      ) : (
        <Icon icon={isStalled ? TriangleAlert : Pause} color="warning" size={14} />
      )}
      <AppText
        variant="captionStrong"
        color={isActive ? 'primary' : 'warning'}
        isNumeric
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
        {isStalled ? t('projects.recordingBar.stalled') : statusText}
      </AppText>
    </Row>
  );
}

function ProjectBar(props: ProjectBarProps): ReactElement | null {
  const { projectId, isRecording, isStalled } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { currentData: project } = useGetProjectQuery(projectId);
  const openProject = (): void => navigation.navigate('ProjectDetail', { projectId });
  const { startRecording, pauseRecording, isStarting } = useRecordingControls(
    projectId,
    openProject,
  );
  if (!project) return null;
  return (
    <Row style={[styles.bar, isRecording && !isStalled ? styles.active : styles.inactive]}>
      <Touchable onPress={openProject} style={styles.summary}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {project.name}
        </AppText>
        <RecordingStatus {...props} />
      </Touchable>
      {isRecording ? (
        <IconButton
          icon={Pause}
          variant="primary"
          label={t('projects.recordingBar.pause')}
          onPress={pauseRecording}
        />
      ) : (
        <IconButton
          icon={Play}
          variant="primary"
          label={t('projects.recordingBar.resume')}
          isDisabled={isStarting}
          onPress={startRecording}
        />
      )}
    </Row>
  );
}

/** Shows the project that this phone records, or else one that is paused within its tour dates. */
export function RecordingBar(): ReactElement | null {
  const today = useToday();
  const recordingProjectId = useAppSelector(state => state.recording.projectId);
  const isStalled = useAppSelector(state => state.recording.stall !== null);
  const { data: resumableProjectId } = useGetResumableProjectIdQuery(today);
  const projectId = recordingProjectId ?? resumableProjectId;
  if (!projectId) return null;
  return (
    <ProjectBar
      projectId={projectId}
      today={today}
      isRecording={recordingProjectId !== null}
      isStalled={isStalled}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    padding: 6,
    borderRadius: RADII.map,
    boxShadow: shadows.floating,
  },
  active: { backgroundColor: colors.primaryContainer },
  inactive: { backgroundColor: colors.warningContainer },
  summary: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: SPACING.lg },
}));
