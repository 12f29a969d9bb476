import { canChangeStatus, type ProjectStatus } from '@ovoo/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { useIsRecordingOnDevice } from '../../hooks/useIsRecordingOnDevice';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';
import type { ProjectDayProps } from '../map/useProjectDay';
import { ActionTile } from './ActionTile';

export function RouteActions({
  status,
  projectDay: { projectId, localDate },
}: ProjectDayProps & { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const controls = useRecordingControls(projectId);
  const isRecording = useIsRecordingOnDevice(projectId);

  function renderMainAction(): ReactElement {
    if (status === 'ended') {
      return (
        <ActionTile
          icon={ChartColumn}
          variant="primary"
          label={t('projectDetail.viewSummary')}
          onPress={() => navigation.navigate('TourSummary', { projectId })}
        />
      );
    }
    return isRecording ? (
      <ActionTile
        icon={Pause}
        variant="primary"
        label={t('projectDetail.controls.pause')}
        isDisabled={controls.isToggleDisabled}
        onPress={controls.pauseRecording}
      />
    ) : (
      <ActionTile
        icon={Play}
        variant="primary"
        label={t(`projectDetail.controls.${status === 'draft' ? 'start' : 'resume'}`)}
        isDisabled={controls.isToggleDisabled}
        onPress={controls.startRecording}
      />
    );
  }

  return (
    <Row isWrapping style={styles.actions}>
      {renderMainAction()}
      {canChangeStatus(status, 'ended') && (
        <ActionTile
          icon={CircleStop}
          label={t('projectDetail.controls.stop')}
          onPress={controls.stopRecording}
        />
      )}
      <ActionTile
        icon={MapPinPlus}
        label={t('pins.addPin')}
        onPress={() => navigation.navigate('PinEditor', { projectId, localDate })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
