import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import type { ProjectListItem } from '../../database/projectRepository';
import { useIsRecordingOnDevice } from '../../hooks/useIsRecordingOnDevice';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { SPACING } from '../../theme';
import { LocationBanner } from '../projectDetail/LocationBanner';

/** Location is read only while recording, so Resume is the only source of a current position. */
export function ResumePrompt({ project }: { project: ProjectListItem }): ReactElement | null {
  const { t } = useTranslation();
  const { startRecording, isStarting } = useRecordingControls(project.id);
  const isRecording = useIsRecordingOnDevice(project.id);
  if (isRecording || project.status === 'draft' || project.status === 'ended') return null;
  return (
    <>
      <Row isWrapping>
        <AppText variant="caption" color="textSecondary" style={styles.message}>
          {t('pins.position.resumeHint')}
        </AppText>
        <Button
          icon={Play}
          variant="surface"
          isCompact
          label={t('projectDetail.controls.resume')}
          isLoading={isStarting}
          onPress={startRecording}
        />
      </Row>
      <LocationBanner projectId={project.id} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: 140, paddingLeft: SPACING.xs },
});
