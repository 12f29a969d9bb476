import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { useGetProjectQuery } from '../../store/projectApi';
import { useGetCurrentProjectIdQuery } from '../../store/recordingApi';
import { selectRecorderActivity } from '../../store/recordingSlice';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { RecordingBarLabel } from './RecordingBarLabel';

function ProjectBar({
  projectId,
  today,
}: {
  projectId: string;
  today: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const activity = useAppSelector(selectRecorderActivity);
  const { currentData: project } = useGetProjectQuery(projectId);
  const openProject = (): void => navigation.navigate('ProjectDetail', { projectId });
  const controls = useRecordingControls(projectId, openProject);
  const isPaused = activity === 'paused';
  if (!project) return null;
  return (
    <Row style={[styles.bar, activity === 'recording' ? styles.active : styles.inactive]}>
      <Touchable onPress={openProject} style={styles.summary}>
        <RecordingBarLabel project={project} today={today} activity={activity} />
      </Touchable>
      <IconButton
        icon={isPaused ? Play : Pause}
        variant="primary"
        label={t(`projectDetail.controls.${isPaused ? 'resume' : 'pause'}`)}
        isDisabled={controls.isToggleDisabled}
        onPress={isPaused ? controls.startRecording : controls.pauseRecording}
      />
    </Row>
  );
}

export function RecordingBar(): ReactElement | null {
  const today = useToday();
  const { data: projectId } = useGetCurrentProjectIdQuery(today);
  return projectId ? <ProjectBar projectId={projectId} today={today} /> : null;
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
