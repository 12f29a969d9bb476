import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../components/Dialog';
import { useAsyncAction } from './useAsyncAction';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useUserServices } from './useServices';

interface RecordingControls {
  /** Also resumes. Asks before it pauses another project. */
  startRecording: () => void;
  pauseRecording: () => void;
  /** Asks first, and offers Pause instead. */
  stopRecording: () => void;
  isStarting: boolean;
  /** Pause and Resume share one button, so the second tap of a double tap would undo the first. */
  isToggleDisabled: boolean;
}

export function useRecordingControls(
  projectId: string,
  onLocationProblem?: () => void,
): RecordingControls {
  const { t } = useTranslation();
  const { recorder, projects } = useUserServices();
  const { showConfirmation, showDialog } = useDialogs();
  const [isGuarded, startGuard] = useDoubleTapGuard();

  const [startRecording, isStarting] = useAsyncAction(async () => {
    startGuard();
    let result = await recorder.start(projectId);
    if (result.status === 'other_project_recording') {
      const otherProject = await projects.findProject(result.projectId);
      const shouldPause = await showConfirmation({
        title: t('projectDetail.pauseOtherDialog.title'),
        message: t('projectDetail.pauseOtherDialog.message', { name: otherProject?.name }),
        confirmLabel: t('projectDetail.pauseOtherDialog.confirm'),
      });
      if (!shouldPause) return;
      await recorder.pause(result.projectId);
      result = await recorder.start(projectId);
    }
    if (result.status === 'location_problem') onLocationProblem?.();
  });

  const [pauseRecording] = useAsyncAction(() => {
    startGuard();
    return recorder.pause(projectId);
  });

  const [stopRecording] = useAsyncAction(async () => {
    const canPause = recorder.getState().projectId === projectId;
    const command = await showDialog({
      title: t('projectDetail.stopDialog.title'),
      message: compact([
        t('projectDetail.stopDialog.message'),
        canPause && t('projectDetail.stopDialog.pauseAdvice'),
      ]).join(' '),
      actions: [
        ...(canPause
          ? ([{ value: 'pause', label: t('projectDetail.controls.pause') }] as const)
          : []),
        { value: 'stop', label: t('projectDetail.controls.stop'), variant: 'danger' },
      ],
    });
    if (command) await recorder[command](projectId);
  });

  return {
    startRecording,
    pauseRecording,
    stopRecording,
    isStarting,
    isToggleDisabled: isStarting || isGuarded,
  };
}
