import { canChangeStatus, type ProjectStatus } from '@ovoo/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useDeviceServices } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';
import { useIsRecordingOnDevice } from '../map/useLatestFix';
import { ActionTile } from './ActionTile';
import type { ProjectDayProps } from '../map/useProjectDay';

const DOUBLE_TAP_INTERVAL_MS = 500;

export function RouteActions({
  status,
  projectDay: { projectId, localDate },
}: ProjectDayProps & { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const controls = useRecordingControls(projectId);
  const isRecording = useIsRecordingOnDevice(projectId);
  const { timers } = useDeviceServices();
  const [isPauseDisabled, setIsPauseDisabled] = useState(false);

  // Pause replaces Start at the same position, so the second tap of a double tap would pause.
  function startRecording(): void {
    setIsPauseDisabled(true);
    timers.scheduleTimeout(() => setIsPauseDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    controls.startRecording();
  }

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
        isDisabled={isPauseDisabled}
        onPress={controls.pauseRecording}
      />
    ) : (
      <ActionTile
        icon={Play}
        variant="primary"
        label={t(`projectDetail.controls.${status === 'draft' ? 'start' : 'resume'}`)}
        isDisabled={controls.isStarting}
        onPress={startRecording}
      />
    );
  }

  return (
    <Row isWrapping style={styles.actions}>
      {renderMainAction()}
      {canChangeStatus(status, 'ended') && (
        <ActionTile
          icon={Square}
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
